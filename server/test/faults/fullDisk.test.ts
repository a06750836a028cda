import fs from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';
import { startDemo } from '../members/demoServer';
import { isPostgres } from './serverProcess';

// Mounting a small disk takes privileges, so here the file system only says that it is full.

const { context, holder } = await startDemo({
  LOG_LEVEL: 'silent',
  ...(!isPostgres && { DATABASE_URL: '' }),
});

const storedFiles = () =>
  fs.readdirSync(context.config.dataDir, { recursive: true }).filter((name) => /^scratch|\.pdf$/.test(name));
const FULL = { status: 507, body: { code: 'storage_full' } };

afterEach(() => vi.restoreAllMocks());

test.each(['scratch-', 'files'])(
  'an upload that fills the disk in %s leaves nothing behind',
  async (place) => {
    const before = storedFiles();
    const { writeFile } = fs.promises;
    vi.spyOn(fs.promises, 'writeFile').mockImplementation(async (file, ...rest) => {
      if (!file.includes(place)) return writeFile(file, ...rest);
      await writeFile(file, '%PD');
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
    expect(await holder.upload()).toMatchObject(FULL);
    expect(storedFiles()).toEqual(before);
    vi.restoreAllMocks();
    expect((await holder.upload()).status).toBe(201);
  },
);

test.skipIf(isPostgres)('the embedded database serves reads alone until there is room again', async () => {
  const refund = await holder.refund();
  const before = storedFiles();
  vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 100, bsize: 4096 });
  expect(await holder.call('POST /requests', refund)).toMatchObject(FULL);
  expect(await holder.upload()).toMatchObject(FULL);
  expect(storedFiles()).toEqual(before);
  expect((await holder.call('GET /members/marina/requests')).status).toBe(200);
  vi.restoreAllMocks();
  expect((await holder.call('POST /requests', refund)).status).toBe(201);
});
