import fs from 'node:fs';
import path from 'node:path';
import pLimit from 'p-limit';

const SYNCS_AT_ONCE = 16;

/** Fails as a write to a full disk does, unless `bytes` are free. */
export function requireRoom(folder: string, bytes: number) {
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize < bytes)
    throw Object.assign(new Error(`The disk that holds ${folder} is full.`), { code: 'ENOSPC' });
}

async function sync(name: string, flags: string) {
  const handle = await fs.promises.open(name, flags);
  await handle.sync().finally(() => handle.close());
}

/** Puts a folder's list of names on the disk. Windows cannot, and needs no such thing. */
export const syncFolder = async (folder: string) =>
  void (process.platform !== 'win32' && (await sync(folder, 'r')));

/** Puts all that a folder holds on the disk. */
export async function syncTree(folder: string) {
  const entries = await fs.promises.readdir(folder, { withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  await pLimit(SYNCS_AT_ONCE).map(files, ({ name }) => sync(path.join(folder, name), 'r+'));
  for (const entry of entries) if (entry.isDirectory()) await syncTree(path.join(folder, entry.name));
  await syncFolder(folder);
}
