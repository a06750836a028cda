import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, test } from 'vitest';
import { inScratchFolder, sweepScratchFolders } from '../../src/platform/scratch';

test("what a killed task left is swept once it is too old to be another's", () =>
  inScratchFolder(os.tmpdir(), async (dataDir) => {
    for (const name of ['files', 'scratch-left']) fs.mkdirSync(path.join(dataDir, name));
    const sweepAfter = async (days) => {
      await sweepScratchFolders(dataDir, new Date(Date.now() + days * 86_400_000));
      return fs.readdirSync(dataDir);
    };
    expect(await sweepAfter(1)).toEqual(['files', 'scratch-left']);
    expect(await sweepAfter(3)).toEqual(['files']);
  }));
