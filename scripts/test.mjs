import { CHECKS } from './lib/checks.mjs';
import { install } from './lib/install.mjs';

const TESTS = ['domain', 'server', 'mobile', 'native', 'browser'];
const ALL = Object.keys(CHECKS);

const given = process.argv.slice(2).flatMap((name) => (name === 'all' ? ALL : name));
const unknown = given.find((name) => !ALL.includes(name));
if (unknown) {
  console.error(`There is no check named "${unknown}". The checks are: ${ALL.join(', ')}, or all.`);
  process.exit(2);
}
const names = ALL.filter((name) => (given.length ? given : TESTS).includes(name));

await install([...new Set(names.flatMap((name) => CHECKS[name].programs ?? []))]);
// It needs a library.
const { runChecks } = await import('./lib/runChecks.mjs');

const failed = await runChecks(names);
console.log(failed.length ? `Failed: ${failed.join(', ')}.` : 'Every check passed.');
process.exitCode = failed.length ? 1 : 0;
