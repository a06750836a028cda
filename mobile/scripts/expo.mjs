import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const APP_FOLDER = fileURLToPath(new URL('..', import.meta.url));

/** Runs Expo's command line, with no call to Expo's servers. */
export const runExpo = (args, env = {}, cwd = APP_FOLDER) =>
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
