import fs from 'node:fs/promises';
import path from 'node:path';

const PREFIX = 'scratch-';
const ABANDONED_AFTER_MS = 2 * 24 * 3_600_000;

const remove = (folder: string) => fs.rm(folder, { recursive: true, force: true });

/** In the data folder, which is private and has room for the data. */
export async function inScratchFolder<Result>(dataDir: string, work: (folder: string) => Promise<Result>) {
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
  const folder = await fs.mkdtemp(path.join(dataDir, PREFIX));
  try {
    return await work(folder);
  } finally {
    await remove(folder);
  }
}

/** What a killed import, backup or restore left behind. A younger folder may be another process's. */
export async function sweepScratchFolders(dataDir: string, now: Date) {
  for (const name of await fs.readdir(dataDir)) {
    const folder = path.join(dataDir, name);
    if (name.startsWith(PREFIX) && now.getTime() - (await fs.stat(folder)).mtimeMs > ABANDONED_AFTER_MS)
      await remove(folder);
  }
}
