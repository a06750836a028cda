import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { LIVE_SETTINGS } from '../access/install';
import { newStorage } from '../storage';

/** No test's process lives long enough to repay optimizing the embedded database's code. */
export const MAIN = ['--liftoff-only', path.join(import.meta.dirname, '../../../dist/server/main.js')];

export const command = (settings, ...args) =>
  promisify(execFile)(process.execPath, [...MAIN, ...args], {
    env: { ...LIVE_SETTINGS, ...settings },
  });

export async function newInstall({ isEmbedded = !process.env.TEST_DATABASE_URL, from = newStorage } = {}) {
  const { settings, remove } = await from();
  onTestFinished(remove);
  return isEmbedded ? { DATA_DIR: settings.DATA_DIR } : settings;
}
