import fs from 'node:fs/promises';
import path from 'node:path';
import { UPLOADS_PATH } from '@dental/domain/rules/attachments';
import { syncFolder } from '../disk';

/** Two characters of the name make a subfolder, so that no folder grows huge. */
export function pathOf(filesDir: string, url: string) {
  const name = url.slice(UPLOADS_PATH.length);
  return path.join(filesDir, name.slice(0, 2), name);
}

/** Copies `source`, and returns once the bytes and the name are on disk. */
export async function storeFile(filesDir: string, url: string, source: string) {
  const file = pathOf(filesDir, url);
  const isNewFolder = await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await fs.writeFile(file, await fs.readFile(source), { flush: true, mode: 0o600 });
  await syncFolder(path.dirname(file));
  if (isNewFolder) await syncFolder(filesDir);
}

export const removeFile = (filesDir: string, url: string) => fs.rm(pathOf(filesDir, url), { force: true });
