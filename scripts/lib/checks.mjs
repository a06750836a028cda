import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import pLimit from 'p-limit';
import { build } from './build.mjs';
import { ROOT } from './run.mjs';

const CORES = os.availableParallelism();
const HALF = Math.ceil(CORES / 2);

/** Each check's command, the longest first. `needsSites` waits for the app's and the console's builds. */
const CHECKS = {
  browser: { command: `npm test -w e2e -- --workers=${CORES}`, needsSites: true },
  server: { command: `npm test -w server -- --maxWorkers=${HALF}` },
  postgres: { command: `node scripts/testOnPostgres.mjs --maxWorkers=${HALF}` },
  // Two runs of Metro would write over each other's styles.
  native: {
    command: 'npm run -s export:native -w mobile && npm run -s test:native -w e2e',
    needsSites: true,
  },
  mobile: { command: 'npm test -w mobile -- --maxWorkers=1' },
  package: { command: 'node scripts/testPackage.mjs', needsSites: true },
  lint: { command: 'npm run -s lint' },
  types: { command: 'npm run -s typecheck' },
  domain: { command: 'npm test -w domain -- --maxWorkers=1 --no-isolate' },
};

export const CHECK_NAMES = Object.keys(CHECKS);

/** The checks fill the cores already, so V8's helper threads only add work. */
const env = { NODE_OPTIONS: '--v8-pool-size=1 --max-semi-space-size=64', ...process.env };

/** Prints the command's output in one piece when it ends. Gives whether it passed. */
async function attempt(name, command) {
  const startedAt = performance.now();
  const child = spawn(command, { cwd: ROOT, env, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (bytes) => output.push(bytes));
  const [code] = await once(child, 'close');
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  console.log(`== ${name}: ${code === 0 ? 'passed' : 'FAILED'} in ${seconds} s\n${Buffer.concat(output)}`);
  return code === 0;
}

/** Builds once, and runs the named checks side by side. Gives the names of those that failed. */
export async function runChecks(names) {
  await build(['server']);
  const chosen = Object.entries(CHECKS).filter(([name]) => names.includes(name));
  console.log(`Running side by side: ${names.join(', ')}. Each prints when it ends.`);
  const sites = chosen.some(([, { needsSites }]) => needsSites) && attempt('build', 'node scripts/build.mjs');
  const limited = pLimit(HALF + 1);
  const passed = await limited.map(
    chosen,
    async ([name, { command, needsSites }]) => (!needsSites || (await sites)) && attempt(name, command),
  );
  return chosen.filter((_check, index) => !passed[index]).map(([name]) => name);
}
