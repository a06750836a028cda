import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { hasCode } from './errorCodes';
import { inScratchFolder } from './scratch';

// The holder listens on a socket, which the system answers for as long as the process exists, even suspended or
// blocked, and from another container too. A heartbeat on the disk speaks to those who cannot reach that socket.

const STALE_MS = 20_000;
const RETRY_MS = 500;
/** macOS's limit. Past it, Node cuts the path short without a word. */
const MAX_SOCKET_PATH_BYTES = 103;

function atSocketOf<Result>(folder: string, work: (address: string) => Promise<Result>) {
  if (process.platform === 'win32')
    return work(`\\\\.\\pipe\\${createHash('sha256').update(folder).digest('hex')}`);
  const address = `${folder}.socket`;
  if (Buffer.byteLength(address) <= MAX_SOCKET_PATH_BYTES) return work(address);
  return inScratchFolder(os.tmpdir(), async (scratch) => {
    await fs.symlink(path.dirname(folder), path.join(scratch, 'at'));
    return work(path.join(scratch, 'at', path.basename(address)));
  });
}

async function isListenedOn(address: string) {
  const probe = net.connect(address);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return !hasCode(error, 'ENOENT', 'ECONNREFUSED');
  } finally {
    probe.destroy();
  }
}

/** Waits long enough for a crash's heartbeat to go stale, or for a server that is stopping to stop. */
async function takeHeartbeat(folder: string) {
  for (let waited = 0; waited <= STALE_MS + 4 * RETRY_MS; waited += RETRY_MS) {
    try {
      if (!(await atSocketOf(folder, isListenedOn)))
        return await lockfile.lock(folder, { stale: STALE_MS, update: 2000, realpath: false });
    } catch (error) {
      if (!hasCode(error, 'ELOCKED')) throw error;
    }
    await setTimeout(RETRY_MS);
  }
  throw new Error(`Another process is using ${folder}. Stop it first.`);
}

/** Keeps every other process out of a folder, and gives the function that lets them in again. */
export async function lockFolder(folder: string, onError: (error: unknown) => void) {
  const stopHeartbeat = await takeHeartbeat(folder);
  const presence = net.createServer((probe) => probe.destroy()).unref();
  // Some file systems hold no sockets, and there the heartbeat stands alone.
  await atSocketOf(folder, async (address) => {
    await fs.rm(address, { force: true });
    await once(presence.listen({ path: address, writableAll: true }), 'listening');
  }).catch(onError);
  return async () => {
    presence.close();
    await stopHeartbeat();
  };
}
