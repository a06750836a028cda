import fs from 'node:fs';
import { installByApt } from './programs.mjs';
import { inRoot, npm } from './run.mjs';
import { fingerprintOf, makeIfStale } from './stale.mjs';

export const applyPatches = () => npm(['exec', '--no', '--', 'patch-package', '--error-on-fail']);

const installLibraries = () =>
  makeIfStale('node_modules', fingerprintOf(['package-lock.json', 'patches']), async () => {
    console.log('Installing libraries…');
    const command = fs.existsSync(inRoot('node_modules/.package-lock.json'))
      ? ['install', '--no-save']
      : ['ci'];
    await npm([
      ...command,
      '--include=dev',
      '--ignore-scripts',
      '--no-audit',
      '--no-fund',
      '--loglevel=error',
    ]);
    await applyPatches();
  });

/** The libraries, and beside them the `programs`. Where apt gave none, a program may `download` itself with a library. */
export async function install(programs = []) {
  await Promise.all([installLibraries(), installByApt(programs)]);
  for (const { find, download } of programs) if (!find()) await download?.();
}
