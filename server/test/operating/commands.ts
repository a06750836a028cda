import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { LIVE_SETTINGS, makeStorage } from '../access/install';

const MAIN = path.join(import.meta.dirname, '../../src/cli/main.ts');

export const command = (settings, ...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { ...LIVE_SETTINGS, ...settings },
  });

/** On disk, as a command is another process. */
export async function newInstall({ isEmbedded = !process.env.TEST_DATABASE_URL } = {}) {
  const { settings, remove } = await makeStorage();
  onTestFinished(remove);
  return isEmbedded ? { DATA_DIR: settings.DATA_DIR } : settings;
}
