import fs from 'node:fs';

/** The file system's and PostgreSQL's codes for a full disk. */
const DISK_FULL_CODES: unknown[] = ['ENOSPC', 'EDQUOT', '53100'];

export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error &&
  (('code' in error && DISK_FULL_CODES.includes(error.code)) || isDiskFull(error.cause));

/** Fails as a write to a full disk does, unless `bytes` are free. */
export function requireRoom(folder: string, bytes: number) {
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize < bytes)
    throw Object.assign(new Error(`The disk that holds ${folder} is full.`), { code: 'ENOSPC' });
}
