import type { ClientEvents, ServerEvents, SocketAuth } from '@dental/domain/wire/socket';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { LANGUAGE } from '@/locales/language';
import { currentToken, expireSession } from '@/stores/session';

const RETRY_MS = 3000;

export const useConnection = create<'opening' | 'open' | 'lost'>(() => 'opening');

// WebSocket alone needs no sticky sessions in front of two servers.
export const socket: Socket<ServerEvents, ClientEvents> = io({
  autoConnect: false,
  transports: ['websocket'],
});

/** Holds a connection under this token, until the returned function is called. */
export function connect(token: string) {
  let retry: number | undefined;
  socket.auth = { token, language: LANGUAGE } satisfies SocketAuth;
  useConnection.setState('opening');
  socket.on('connect', () => useConnection.setState('open'));
  socket.on('disconnect', (reason) => {
    useConnection.setState('lost');
    // Socket.IO does not retry when the server hangs up. Asking again tells whether the sign-in has ended.
    if (reason === 'io server disconnect' && token === currentToken()) socket.connect();
  });
  socket.on('connect_error', ({ message }) => {
    useConnection.setState('lost');
    if (message === 'unauthorized') expireSession(token);
    else if (!socket.active) retry = window.setTimeout(() => socket.connect(), RETRY_MS);
  });
  socket.connect();

  return () => {
    clearTimeout(retry);
    socket.off().disconnect();
  };
}
