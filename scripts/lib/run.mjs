import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export const inRoot = (...parts) => path.join(ROOT, ...parts);

/** Runs a program in the project's root. Its failure ends this script with the same code. */
export async function run(program, args, env = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    // On Windows npm is a batch file.
    shell: process.platform === 'win32',
  });
  child.on('error', (error) => console.error(`Could not run ${program}: ${error.message}`));
  const [status] = await once(child, 'close').catch(() => []);
  if (status !== 0) process.exit(status ?? 1);
}

// An outer `npm install --global` or `npm pack --dry-run` hands its flags down, and they are not meant for this one.
const OWN_FLAGS = {
  npm_config_global: undefined,
  npm_config_install_links: undefined,
  npm_config_dry_run: undefined,
};

export const npm = (args, env) => run('npm', args, { ...OWN_FLAGS, ...env });
