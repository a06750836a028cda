import { runExpo } from './expo.mjs';

runExpo(['start', ...process.argv.slice(2)]);
