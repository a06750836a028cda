import type { ClientEvents, ServerEvents, SocketAuth } from '@dental/domain/wire/socket';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '@/constants/server';
import { LANGUAGE } from '@/locales/language';
import { currentAccount } from '@/stores/session';

/** The app's one socket. It is connected while a member is signed in. */
export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
  autoConnect: false,
  // `followServer` does it, as far apart as the server asks.
  reconnection: false,
  transports: ['websocket'],
  auth: (send) => send({ token: currentAccount()?.token ?? '', language: LANGUAGE } satisfies SocketAuth),
});
