import fs from 'node:fs';
import path from 'node:path';
import { dayOf } from '@dental/domain/input/dates';
import lockfile from 'proper-lockfile';
import { build } from '../../scripts/lib/build.mjs';
import { fingerprintOf, makeIfStale } from '../../scripts/lib/stale.mjs';
import { DemoServer, SEEDED_DIR } from './demoServer';
import { freePort } from '../../scripts/lib/freePort.mjs';

/** Builds only the server, which takes a second. `npm run build` makes the app and the console. */
export default async function seedOnce() {
  await build(['server']);
  // The demo's dates count from today.
  const fingerprint = fingerprintOf(
    ['server/src', 'server/migrations', 'domain/src'],
    dayOf(Date.now()) + process.env.E2E_COMMAND,
  );
  // The browser's tests and the phones' share one seed, and may start together.
  fs.mkdirSync(path.dirname(SEEDED_DIR), { recursive: true });
  const unlock = await lockfile.lock(SEEDED_DIR, {
    realpath: false,
    stale: 60_000,
    retries: { retries: 300, maxTimeout: 1000 },
  });
  await makeIfStale(SEEDED_DIR, fingerprint, async () => {
    const server = new DemoServer(await freePort(), SEEDED_DIR);
    await server.remove();
    await server.start();
    await server.stop();
  }).finally(unlock);
}
