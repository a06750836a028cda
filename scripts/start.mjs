import { pathToFileURL } from 'node:url';
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { inRoot } from './lib/run.mjs';

await install();
await build();

// In this process, so that a signal reaches the server itself.
process.argv.splice(2, 0, 'demo');
await import(pathToFileURL(inRoot('dist/server/main.js')).href);
