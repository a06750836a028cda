import { TYPING_EVERY_MS } from '@dental/domain/rules/chat';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MB } from '@dental/domain/rules/limits';
import type { NewMessage } from '@dental/domain/wire/chat';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { uploadFile } from '@/api/chat';
import { TIMEOUT_MS } from '@/api/client';
import { CHAT_WORDS } from '@/locales/chat';
import { COMMON_WORDS } from '@/locales/common';
import { addMessage } from '@/services/liveUpdates';
import { socket, useConnection } from '@/services/socket';
import { replyDrafts } from '@/stores/work';

async function deliver(message: NewMessage) {
  const result = await socket
    .timeout(TIMEOUT_MS)
    .emitWithAck('message:send', message)
    .catch(() => ({ error: { message: COMMON_WORDS.unreachable } }));
  if ('error' in result) throw new Error(result.error.message);
  addMessage(result.message);
}

async function attach(file: File) {
  if (file.size > MAX_UPLOAD_BYTES) throw new Error(CHAT_WORDS.tooLarge(MAX_UPLOAD_MB));
  return { name: file.name, url: await uploadFile(file) };
}

/** An agent's reply. It stays as typed until the server has it. */
export function useReply(memberId: string) {
  const [text, setText] = useState(replyDrafts.get(memberId) ?? '');
  const isConnected = useConnection() === 'open';
  const signalledAt = useRef(0);
  const attachment = useMutation({ mutationFn: attach });
  const delivery = useMutation({ mutationFn: deliver });

  const keep = (typed: string) => {
    setText(typed);
    replyDrafts.set(memberId, typed);
  };

  function type(typed: string) {
    keep(typed);
    if (!isConnected || Date.now() - signalledAt.current < TYPING_EVERY_MS) return;
    signalledAt.current = Date.now();
    socket.emit('typing', { memberId });
  }

  const attachmentUrl = attachment.data?.url;
  const canSend = isConnected && !attachment.isPending && Boolean(text.trim() || attachmentUrl);

  function send() {
    if (!canSend || delivery.isPending) return;
    // The same words sent again after a failure keep their id, so they are stored once.
    const failed = delivery.isError ? delivery.variables : undefined;
    const isResend = failed?.text === text && failed.attachmentUrl === attachmentUrl;
    const message = isResend ? failed : { id: crypto.randomUUID(), memberId, text, attachmentUrl };
    const clear = () => {
      // Whatever was typed while it travelled is the start of the next message.
      keep((replyDrafts.get(memberId) ?? '').replace(text, ''));
      attachment.reset();
    };
    delivery.mutateAsync(message).then(clear, () => {});
  }

  return { text, type, attachment, delivery, canSend, send };
}
