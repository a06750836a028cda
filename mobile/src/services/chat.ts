import { TYPING_EVERY_MS } from '@dental/domain/rules/chat';
import type { NewMessage } from '@dental/domain/wire/chat';
import { failureMessage, ServerFailure } from '@/api/failure';
import { uploadFile } from '@/api/uploads';
import { REQUEST_TIMEOUT_MS } from '@/constants/server';
import { newId } from '@/device/ids';
import { CHAT_WORDS } from '@/locales/chat';
import { changeOutgoing, dropOutgoing, keepChatFile, useUnsentChat, type Outgoing } from '@/stores/chat';
import { CHAT_FIELD, keepUnsentText, useUnsentTexts } from '@/stores/unsentText';
import { socket } from './socket';

/** Gives the stored message, or rejects with a `ServerFailure`. */
async function emitMessage(message: NewMessage) {
  const unconfirmed = { error: { code: 'timeout', message: CHAT_WORDS.unconfirmed } };
  // A closed socket would keep the message for its next connection, which may be another member's.
  const result = socket.connected
    ? await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck('message:send', message)
        .catch(() => unconfirmed)
    : unconfirmed;
  if ('error' in result) throw new ServerFailure(null, result.error);
  return result.message;
}

/** Gives the stored message, or nothing when it failed. It keeps its id through every try, so it is stored once. */
export async function deliver({ id, text, file, attachmentUrl }: Outgoing) {
  changeOutgoing(id, { problem: undefined });
  try {
    if (file) attachmentUrl ??= await uploadFile(file);
    const stored = await emitMessage({ id, text, attachmentUrl });
    dropOutgoing(id);
    return stored;
  } catch (error) {
    changeOutgoing(id, { attachmentUrl, problem: failureMessage(error) });
  }
}

const typedText = () => useUnsentTexts.getState()[CHAT_FIELD] ?? '';

/** Empties the box at once, so that what is typed next is another message, and a second press sends nothing. */
export async function sendTyped() {
  const { file, outgoing } = useUnsentChat.getState();
  const message = { id: newId(), text: typedText().trim(), file };
  if (!message.text && !file) return;
  keepUnsentText(CHAT_FIELD, '');
  useUnsentChat.setState({ file: null, outgoing: [...outgoing, message] });
  return deliver(message);
}

/** Returns a message that failed to the box. */
export function takeBack({ id, text, file }: Outgoing) {
  keepUnsentText(CHAT_FIELD, `${text}\n${typedText()}`.trim());
  if (file) keepChatFile(file);
  dropOutgoing(id);
}

let typingSentAt = 0;

export function signalTyping() {
  if (!socket.connected || Date.now() - typingSentAt < TYPING_EVERY_MS) return;
  typingSentAt = Date.now();
  socket.emit('typing');
}
