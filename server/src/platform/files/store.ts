import fs from 'node:fs/promises';
import path from 'node:path';
import { UPLOADS_PATH } from '@dental/domain/rules/attachments';

/** Two characters of the name make a subfolder, so that no folder grows huge. */
export function pathOf(filesDir: string, url: string) {
  const name = url.slice(UPLOADS_PATH.length);
  return path.join(filesDir, name.slice(0, 2), name);
}

async function syncFolder(folder: string) {
  // Windows cannot sync a folder, and needs no such thing.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Returns once the bytes and the name are on disk. */
export async function storeFile(filesDir: string, url: string, bytes: Uint8Array) {
  const file = pathOf(filesDir, url);
  const isNewFolder = await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await fs.writeFile(file, bytes, { flush: true, mode: 0o600 });
  await syncFolder(path.dirname(file));
  if (isNewFolder) await syncFolder(filesDir);
}

export const removeFile = (filesDir: string, url: string) => fs.rm(pathOf(filesDir, url), { force: true });
