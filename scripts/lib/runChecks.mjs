import { spawn } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { build } from './build.mjs';
import { CHECKS, CHECKS_AT_ONCE } from './checks.mjs';
import { ROOT } from './run.mjs';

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
  console.log(`Running side by side: ${names.join(', ')}. Each prints when it ends.`);
  const sites = names.some((name) => CHECKS[name].needsSites) && attempt('build', 'node scripts/build.mjs');
  const passed = await pLimit(CHECKS_AT_ONCE).map(names, async (name) => {
    const { command, needsSites } = CHECKS[name];
    return (!needsSites || (await sites)) && attempt(name, command);
  });
  return names.filter((_name, index) => !passed[index]);
}
