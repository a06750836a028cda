import fs from 'node:fs';
import path from 'node:path';
import { build } from './lib/build.mjs';
import { applyPatches, install } from './lib/install.mjs';
import { ROOT } from './lib/run.mjs';

// npm runs this after an install in a checkout, and before it packs one: for `npm pack`, or to install
// it from a git URL. Only a package needs the build.
const { npm_command: command = '', INIT_CWD: caller = ROOT, npm_config_install_links: copies } = process.env;
const isGlobal = process.env.npm_config_global === 'true';
const isPacking =
  isGlobal || ['pack', 'publish'].includes(command) || !fs.realpathSync(caller).startsWith(ROOT);

// npm would report success, and leave a link to the clone that it then deletes.
if (isGlobal && copies !== 'true' && path.basename(ROOT).startsWith('git-clone')) {
  console.error('To install from a git URL with --global, add --install-links.');
  process.exit(1);
}

if (isPacking) {
  await install();
  await build();
} else {
  await applyPatches();
}
