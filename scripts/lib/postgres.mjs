import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { freePort } from './freePort.mjs';
import { findProgram } from './programs.mjs';

/** Debian keeps each version's programs here, off the PATH. */
const DEBIAN_HOME = '/usr/lib/postgresql';

function findPgCtl() {
  const versions = fs.existsSync(DEBIAN_HOME) ? fs.readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  return findProgram(
    'pg_ctl',
    versions.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
  );
}

export const POSTGRES = { name: 'postgresql', find: findPgCtl };

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A new PostgreSQL on loopback, removed when this process ends. Gives its URL, or nothing where none is installed. */
export async function startScratchPostgres(settings) {
  const program = findPgCtl();
  if (!program) return undefined;

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dental-postgres-'));
  const user = unprivilegedUser();
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const pgCtl = (...args) => execFileSync(program, ['-D', folder, ...args], { ...user, cwd: folder });
  process.on('exit', () => {
    if (fs.existsSync(path.join(folder, 'postmaster.pid'))) pgCtl('stop', '-m', 'immediate');
    fs.rmSync(folder, { recursive: true });
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

  const port = await freePort();
  const all = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=200',
    ...settings,
  ];
  pgCtl('initdb', '-o', '-U postgres -A trust -E UTF8 --locale=C.UTF-8 --no-sync');
  pgCtl('start', '-l', 'log', '-o', all.map((setting) => `-c ${setting}`).join(' '));
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}
