import { dayOf } from '@dental/domain/input/dates';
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
  await makeIfStale(SEEDED_DIR, fingerprint, async () => {
    const server = new DemoServer(await freePort(), SEEDED_DIR);
    await server.remove();
    await server.start();
    await server.stop();
  });
}
