import { spawn } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { freePort } from './freePort.mjs';
import { findProgram } from './programs.mjs';

export const PGBOUNCER = { name: 'pgbouncer', find: () => findProgram('pgbouncer', ['/usr/sbin']) };

/** A PgBouncer in session mode on loopback, in front of a database. Gives nothing where none is installed. */
export async function startPgBouncer(databaseUrl) {
  const program = PGBOUNCER.find();
  if (!program) return undefined;

  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  const login = `user=${decodeURIComponent(username)} ${password && `password=${decodeURIComponent(password)}`}`;
  const ownPort = await freePort();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dental-pgbouncer-'));
  const settings = path.join(folder, 'pgbouncer.ini');
  const lines = [
    '[databases]',
    `* = host=${hostname} port=${port || 5432} ${login}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${ownPort}`,
    'unix_socket_dir =',
    'auth_type = any',
    'pool_mode = session',
    // It refuses to run as root.
    process.getuid?.() === 0 ? 'user = nobody' : '',
  ];
  fs.writeFileSync(settings, lines.join('\n'));
  const child = spawn(program, [settings], { stdio: ['ignore', 'ignore', 'pipe'] });
  let log = '';
  await new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => (log += text).includes('process up') && resolve());
    child.on('close', () => reject(new Error(`PgBouncer did not start:\n${log}`)));
  }).finally(() => fs.rmSync(folder, { recursive: true }));
  return {
    url: `postgres://${username}@127.0.0.1:${ownPort}${pathname}`,
    stop: () => void child.kill('SIGKILL'),
  };
}
