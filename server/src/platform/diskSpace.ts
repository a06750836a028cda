import fs from 'node:fs';

/** Fails as a write to a full disk does, unless `bytes` are free. */
export function requireRoom(folder: string, bytes: number) {
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize < bytes)
    throw Object.assign(new Error(`The disk that holds ${folder} is full.`), { code: 'ENOSPC' });
}
