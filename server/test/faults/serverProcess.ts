import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { makeStorage } from '../access/install';
import { clientOf, copyOfDemo } from '../members/demoServer';
import { MAIN } from '../operating/commands';
import { freePort } from '../../../scripts/lib/freePort.mjs';

export const isPostgres = Boolean(process.env.TEST_DATABASE_URL);

// Tests that run concurrently pass their own context as `test`.

const untilTheEnd =
  (make) =>
  async (test = { onTestFinished }) => {
    const storage = await make();
    test.onTestFinished(storage.remove);
    return storage;
  };

export const lastingStorage = untilTheEnd(makeStorage);
export const demoStorage = untilTheEnd(copyOfDemo);

/** The built server on the demo's records, as a child process that can be killed and started again. */
export async function serverProcess(settings, test = { onTestFinished }) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = { PATH: process.env.PATH, LOG_LEVEL: 'debug', PORT: port, ...settings };
  let child, ended;
  let isListening = false;
  let output = '';

  /** Resolves once it listens, and rejects if it ends first. */
  function start() {
    child = spawn(process.execPath, [...MAIN, 'demo'], { env });
    isListening = false;
    ended = once(child, 'close');
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    return new Promise((resolve, reject) => {
      child.stdout.on('data', (text) => text.includes('/openapi.json\n') && resolve(undefined));
      ended.then(() => reject(new Error(`The server did not start:\n${output.slice(-2000)}`)));
    }).then(() => (isListening = true));
  }

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function end(signal) {
    expect(isRunning(), `the server ended by itself:\n${output.slice(-2000)}`).toBe(true);
    child.kill(signal);
    return (await ended)[0];
  }

  async function kill() {
    await end('SIGKILL');
    // Spares the wait for the embedded database's lock to go stale.
    const lock = path.join(settings.DATA_DIR, 'database.lock');
    if (fs.existsSync(lock)) fs.utimesSync(lock, 0, 0);
  }

  test.onTestFinished(async () => void (child && isRunning() && (await end('SIGKILL'))));

  return {
    url,
    start,
    kill,
    signal: (name) => child.kill(name),
    isRunning,
    isListening: () => isListening,
    /** A connection that never went back to the pool would keep this from ending. */
    stop: async () => expect(await end('SIGTERM')).toBe(0),
    /** Everything that it printed, but the demo's greeting. */
    log: () => output.replace(/^\n {2}Made-up demo logins[^]*?\/openapi\.json\n/gm, ''),
    /** The most memory that it has held. Linux alone tells. */
    peakMegabytes: () =>
      /VmHWM:\s+(\d+)/.exec(fs.readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1] / 1024,
  };
}

/** A started server on a `demoStorage`, with a client for each of its tokens. */
export async function runningDemo({ settings, tokens }, test?, otherSettings = {}) {
  const server = await serverProcess({ ...settings, ...otherSettings }, test);
  await server.start();
  const clients = Object.entries(tokens).map(([name, token]) => [name, clientOf(server.url, token)]);
  return { ...server, ...Object.fromEntries(clients) };
}
