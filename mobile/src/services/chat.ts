import { TYPING_EVERY_MS } from '@dental/domain/rules/chat';
import type { NewMessage } from '@dental/domain/wire/chat';
import { ServerFailure } from '@/api/failure';
import { REQUEST_TIMEOUT_MS } from '@/constants/server';
import { CHAT_WORDS } from '@/locales/chat';
import { socket } from './socket';

/** Gives the stored message, or rejects with a `ServerFailure`. */
export async function sendMessage(message: NewMessage) {
  const result = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('message:send', message)
    .catch(() => ({ error: { code: 'timeout', message: CHAT_WORDS.unconfirmed } }));
  if ('error' in result) throw new ServerFailure(null, result.error);
  return result.message;
}

let typingSentAt = 0;

export function signalTyping() {
  if (!socket.connected || Date.now() - typingSentAt < TYPING_EVERY_MS) return;
  typingSentAt = Date.now();
  socket.emit('typing');
}
