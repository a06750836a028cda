import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MB } from '@dental/domain/rules/limits';
import type { NewMessage } from '@dental/domain/wire/chat';
import { uploadFile } from '@/api/chat';
import { TIMEOUT_MS } from '@/api/client';
import { CHAT_WORDS } from '@/locales/chat';
import { COMMON_WORDS } from '@/locales/common';
import { changeReply, replyTo, type Outgoing } from '@/stores/replies';
import { addMessage } from './liveUpdates';
import { socket } from './socket';

const uploads = new WeakMap<File, Promise<string>>();

/** A file starts on its way when it is attached, and goes again only after a failure. */
function urlOf(file: File) {
  const upload = uploads.get(file) ?? uploadFile(file);
  uploads.set(file, upload);
  upload.catch(() => uploads.delete(file));
  return upload;
}

export function attachFile(memberId: string, file: File) {
  if (file.size > MAX_UPLOAD_BYTES)
    return changeReply(memberId, { fileProblem: CHAT_WORDS.tooLarge(MAX_UPLOAD_MB) });
  changeReply(memberId, { file, fileProblem: undefined });
  urlOf(file).catch(({ message }: Error) => {
    if (replyTo(memberId).file === file) changeReply(memberId, { file: undefined, fileProblem: message });
  });
}

async function emitMessage(message: NewMessage) {
  const unreachable = { error: { message: COMMON_WORDS.unreachable } };
  // A closed socket would keep the message for its next connection, which may be another agent's.
  const result = socket.connected
    ? await socket
        .timeout(TIMEOUT_MS)
        .emitWithAck('message:send', message)
        .catch(() => unreachable)
    : unreachable;
  if ('error' in result) throw new Error(result.error.message);
  return result.message;
}

export const dropOutgoing = (memberId: string, { id }: Outgoing) =>
  changeReply(memberId, { outgoing: replyTo(memberId).outgoing.filter((other) => other.id !== id) });

/** A message keeps its id through every try, so it is stored once. */
export function deliver(memberId: string, message: Outgoing) {
  const { id, text, file } = message;
  const report = (problem?: string) =>
    changeReply(memberId, {
      outgoing: replyTo(memberId).outgoing.map((other) => (other.id === id ? { ...other, problem } : other)),
    });
  report();
  Promise.resolve(file && urlOf(file))
    .then((attachmentUrl) => emitMessage({ id, memberId, text, attachmentUrl }))
    .then((stored) => {
      addMessage(stored);
      dropOutgoing(memberId, message);
    })
    .catch((error: Error) => report(error.message));
}

/** Empties the box at once, so that what is typed next is another message. */
export function sendReply(memberId: string) {
  const { text, file, outgoing } = replyTo(memberId);
  const message = { id: crypto.randomUUID(), text, file };
  changeReply(memberId, {
    text: '',
    file: undefined,
    fileProblem: undefined,
    outgoing: [...outgoing, message],
  });
  deliver(memberId, message);
}

/** Returns a message that failed to the box. */
export function takeBack(memberId: string, message: Outgoing) {
  const { text, file } = replyTo(memberId);
  changeReply(memberId, { text: `${message.text}\n${text}`.trim(), file: message.file ?? file });
  dropOutgoing(memberId, message);
}
