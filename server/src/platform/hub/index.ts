import { EventEmitter } from 'node:events';
import { channelOf } from '@dental/domain/rules/chat';
import type { Language } from '@dental/domain/text/language';
import type { ChangedSubject, ClientEvents, ServerEvents } from '@dental/domain/wire/socket';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import type { Caller } from '../callers';
import { createAnnouncer } from './announcer';
import { createPacer } from './pacer';
import { openRelay } from './relay';

const MAX_EVENT_BYTES = 32 * 1024;
/** News for more apps than one family has open goes out in turns. */
const MOST_TOLD_AT_ONCE = 10;
/** The time that one returning app is given to connect and to ask what changed. */
const RETURN_MS = 8;
const LONGEST_SPREAD_MS = 60_000;

type SocketData = { caller: Caller; language: Language };
type Io = Server<ClientEvents, ServerEvents, Record<string, (message: unknown) => void>, SocketData>;

/** A member's room: their chat, and all else that is theirs alone. */
export const memberRoom = channelOf;
export const STAFF_ROOM = 'staff';
/** These two exist so that a revocation finds its sockets. */
export const userRoom = (userId: string) => `user:${userId}`;
export const tokenRoom = (tokenHash: string) => `token:${tokenHash}`;

/** The live line to open apps and consoles. On PostgreSQL it spans every process on that database. */
export async function openHub(pool: Pool | undefined, onError: (error: unknown) => void) {
  const io: Io = new Server({ serveClient: false, maxHttpBufferSize: MAX_EVENT_BYTES });

  /** Clients come back by themselves, show their token again and ask what changed. */
  const dropConnections = () => io.sockets.sockets.forEach((socket) => socket.conn.close());

  const relay = pool && (await openRelay(io, pool, { onError, onGap: dropConnections }));

  const here = new EventEmitter();
  /** A message on a topic reaches its subscribers in every process, this one included. */
  const topic = <Message>(name: string) => ({
    publish(message: Message) {
      here.emit(name, message);
      if (relay) io.serverSideEmit(name, message);
    },
    subscribe(listener: (message: Message) => void) {
      here.on(name, listener);
      io.on(name, (message) => listener(message as Message));
    },
  });

  const pacer = createPacer();

  function announceHere(rooms: string[], subjects: ChangedSubject[]) {
    const ids = rooms.flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]);
    let apps = 0;
    for (const socket of ids.flatMap((id) => io.sockets.sockets.get(id) ?? [])) {
      const tell = () => socket.emit('changed', subjects);
      if (socket.data.caller.kind === 'staff' || ++apps <= MOST_TOLD_AT_ONCE) tell();
      else void pacer.nextTurn().then(tell);
    }
  }

  const news = topic<Parameters<typeof announceHere>>('changed');
  news.subscribe((message) => announceHere(...message));
  const { announce, flush } = createAnnouncer((...message) => news.publish(message));

  const connectedMembers = () =>
    [...io.sockets.sockets.values()].flatMap(
      ({ data: { caller } }) => (caller.kind === 'account' && caller.memberId) || [],
    );

  const spreadMs = () => Math.min(LONGEST_SPREAD_MS, io.engine.clientsCount * RETURN_MS);

  async function close() {
    flush();
    pacer.stop();
    await relay?.close();
  }

  return { io, announce, announceHere, topic, nextTurn: pacer.nextTurn, connectedMembers, spreadMs, close };
}

export type Hub = Awaited<ReturnType<typeof openHub>>;
