import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Server } from 'socket.io';
import { createBackground } from '../background';
import { keepTalking } from '../heartbeat';

type RelayEvents = {
  onError: (error: unknown) => void;
  /** The relay listens again after a cut, and has missed what was sent meanwhile. */
  onGap: () => void;
};

/** PostgreSQL takes less than 8000 bytes, and the adapter's own threshold lets 8000 through. */
const MAX_NOTIFY_BYTES = 7999;

const never = () => new Promise<never>(() => undefined);

/**
 * Carries events between processes through PostgreSQL, and resolves once it listens. After a cut the adapter
 * may ask for two connections, and would hear everything twice, so it borrows through here.
 */
export async function openRelay(io: Pick<Server, 'adapter' | 'sockets'>, pool: Pool, events: RelayEvents) {
  const sending = createBackground(() => undefined);
  let listener: Promise<PoolClient> | undefined;
  let isClosed = false;
  let onListening: () => void;
  const isListening = new Promise<void>((resolve) => (onListening = resolve));

  async function borrow() {
    const client = await pool.connect();
    keepTalking(client);
    const { release } = client;
    // Always destroyed: a connection that listens is of no use to the next borrower.
    client.release = () => {
      client.release = () => undefined;
      listener = undefined;
      release(true);
    };
    return client.once('drain', () => onListening());
  }

  function connect() {
    if (isClosed || listener) return never();
    listener = borrow();
    listener.catch(() => (listener = undefined));
    return listener;
  }

  function query(text: string, values?: unknown[]) {
    const result = pool.query(text, values);
    sending.run(result);
    return result;
  }

  io.adapter(
    createAdapter({ connect, query } as Pool, {
      errorHandler: events.onError,
      payloadThreshold: MAX_NOTIFY_BYTES,
    }),
  );
  await isListening;
  onListening = events.onGap;

  async function close() {
    isClosed = true;
    await io.sockets.adapter.close();
    await sending.finish();
    const client = await listener?.catch(() => undefined);
    client?.removeAllListeners('end').release();
  }
  return { close };
}
