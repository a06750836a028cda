import type { Language } from '@dental/domain/text/language';
import type { ChangedSubject, ClientEvents, ServerEvents } from '@dental/domain/wire/socket';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import type { Caller } from '../callers';

const MAX_EVENT_BYTES = 32 * 1024;

export type SocketData = { caller: Caller; language: Language };
export type Io = Server<ClientEvents, ServerEvents, Record<string, never>, SocketData>;

/** A member's room: their chat, and all else that is theirs alone. */
export const memberRoom = (memberId: string) => `chat:${memberId}`;
export const STAFF_ROOM = 'staff';

/** The live line to open apps and consoles. On PostgreSQL it spans every process on that database. */
export function createHub(pool: Pool | undefined, errorHandler: (error: Error) => void) {
  const io: Io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    ...(pool && { adapter: createAdapter(pool, { errorHandler }) }),
  });

  /** Call after the commit. An app that misses it reads everything again on reconnecting. */
  function announce(rooms: string[], subjects: ChangedSubject[]) {
    // No room at all would mean everyone.
    if (rooms.length) io.to(rooms).emit('changed', subjects);
  }

  // A command never listens, and `io.close` fails on a server that did not.
  const close = async () => (io.engine ? io.close() : io.sockets.adapter.close());

  return { io, announce, close };
}

export type Hub = ReturnType<typeof createHub>;
