import { channelOf } from '@dental/domain/rules/chat';
import type { Language } from '@dental/domain/text/language';
import type { ClientEvents, ServerEvents } from '@dental/domain/wire/socket';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import type { Caller } from '../callers';
import { createAnnouncer } from './announcer';
import { openRelay } from './relay';

const MAX_EVENT_BYTES = 32 * 1024;

type SocketData = { caller: Caller; language: Language };
type Io = Server<ClientEvents, ServerEvents, Record<string, never>, SocketData>;

/** A member's room: their chat, and all else that is theirs alone. */
export const memberRoom = channelOf;
export const STAFF_ROOM = 'staff';
export const APPS_ROOM = 'apps';
/** These two exist so that a revocation finds its sockets. */
export const userRoom = (userId: string) => `user:${userId}`;
export const tokenRoom = (tokenHash: string) => `token:${tokenHash}`;

/** The live line to open apps and consoles. On PostgreSQL it spans every process on that database. */
export async function openHub(pool: Pool | undefined, onError: (error: unknown) => void) {
  const io: Io = new Server({ serveClient: false, maxHttpBufferSize: MAX_EVENT_BYTES });

  /** Clients come back by themselves, show their token again and read everything again. */
  const dropConnections = () => io.sockets.sockets.forEach((socket) => socket.conn.close());

  const relay = pool && (await openRelay(io, pool, { onError, onGap: dropConnections }));

  const { announce, flush } = createAnnouncer((rooms, subjects) => io.to(rooms).emit('changed', subjects));

  async function close() {
    flush();
    await relay?.close();
  }

  return { io, announce, close };
}

export type Hub = Awaited<ReturnType<typeof openHub>>;
