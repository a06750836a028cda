import fs from 'node:fs';
import { build } from './lib/build.mjs';
import { applyPatches, install } from './lib/install.mjs';
import { ROOT } from './lib/run.mjs';

// npm runs this after an install in a checkout, and before it packs one: for `npm pack`, or to install
// it from a git URL. Only a package needs the build.
const { npm_command: command = '', INIT_CWD: caller = ROOT } = process.env;
const isPacking = ['pack', 'publish'].includes(command) || !fs.realpathSync(caller).startsWith(ROOT);

if (isPacking) {
  await install();
  await build();
} else {
  applyPatches();
}
