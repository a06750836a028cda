import { installChromium } from './lib/chromium.mjs';
import { install } from './lib/install.mjs';

const TESTS = ['domain', 'server', 'mobile', 'native', 'browser'];

await install();
// It needs a library.
const { CHECK_NAMES, runChecks } = await import('./lib/checks.mjs');

const names = process.argv.slice(2).flatMap((name) => (name === 'all' ? CHECK_NAMES : name));
const unknown = names.find((name) => !CHECK_NAMES.includes(name));
if (unknown) {
  console.error(`There is no check named "${unknown}". The checks are: ${CHECK_NAMES.join(', ')}, or all.`);
  process.exit(2);
}

installChromium();
const failed = await runChecks(names.length ? names : TESTS);
console.log(failed.length ? `Failed: ${failed.join(', ')}.` : 'Every check passed.');
process.exitCode = failed.length ? 1 : 0;
