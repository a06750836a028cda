import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { npm } from './lib/run.mjs';

// The main job and the reading of a photo, against the package as an operator installs it.

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'dental-package-'));
process.on('exit', () => fs.rmSync(scratch, { recursive: true }));
const inScratch = (name) => path.join(scratch, name);

await npm(['pack', '--silent', '--pack-destination', scratch]);
const [archive] = fs.readdirSync(scratch);
const quiet = ['--prefer-offline', '--no-audit', '--no-fund', '--loglevel=error'];
await npm(['install', '--global', '--prefix', scratch, ...quiet, inScratch(archive)]);
await npm(['test', '-w', 'e2e', '--', 'mainJob.spec', 'reading.spec', '--output', inScratch('results')], {
  E2E_COMMAND: inScratch('bin/dental-member'),
  E2E_SEEDED_DIR: inScratch('seeded'),
});
