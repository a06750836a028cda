import { cp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runExpo } from './expo.mjs';
import { writeServiceWorker } from './serviceWorker.mjs';

const WEB_PATH = '/app';
// Expo exports only inside its own project.
const exported = fileURLToPath(new URL('../dist/web', import.meta.url));
const served = fileURLToPath(new URL('../../dist/app', import.meta.url));

runExpo(['export', '-p', 'web', '--output-dir', exported, '--max-workers', '2', ...process.argv.slice(2)], {
  APP_WEB_PATH: WEB_PATH,
});
await writeServiceWorker(exported, WEB_PATH);
await rm(served, { recursive: true, force: true });
await cp(exported, served, { recursive: true });
