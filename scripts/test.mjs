import { build } from './lib/build.mjs';
import { installChromium } from './lib/chromium.mjs';
import { install } from './lib/install.mjs';
import { npm } from './lib/run.mjs';

await install();
installChromium();
await build();
npm(['test', '--workspaces', '--if-present']);
