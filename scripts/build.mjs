import { build, PART_NAMES } from './lib/build.mjs';
import { install } from './lib/install.mjs';

const names = process.argv.slice(2);
const unknown = names.find((name) => !PART_NAMES.includes(name));
if (unknown) {
  console.error(`There is no part named "${unknown}". The parts are: ${PART_NAMES.join(', ')}.`);
  process.exit(2);
}

await install();
await build(names.length ? names : PART_NAMES);
