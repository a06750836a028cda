import fs from 'node:fs';
import { inRoot, npm } from './run.mjs';
import { fingerprintOf, makeIfStale } from './stale.mjs';

export const applyPatches = () => npm(['exec', '--no', '--', 'patch-package', '--error-on-fail']);

export const install = () =>
  makeIfStale('node_modules', fingerprintOf(['package-lock.json', 'patches']), () => {
    console.log('Installing libraries…');
    const command = fs.existsSync(inRoot('node_modules/.package-lock.json'))
      ? ['install', '--no-save']
      : ['ci'];
    npm([...command, '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error']);
    applyPatches();
  });
