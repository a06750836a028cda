import { TYPING_EVERY_MS } from '@dental/domain/rules/chat';
import { useRef } from 'react';
import { attachFile, sendReply } from '@/services/replies';
import { socket, useConnection } from '@/services/socket';
import { changeReply, useReplyTo } from '@/stores/replies';

export function useReply(memberId: string, onSend: () => void) {
  const { text, file, fileProblem } = useReplyTo(memberId);
  const isConnected = useConnection() === 'open';
  const signalledAt = useRef(0);

  function type(typed: string) {
    changeReply(memberId, { text: typed });
    if (!isConnected || Date.now() - signalledAt.current < TYPING_EVERY_MS) return;
    signalledAt.current = Date.now();
    socket.emit('typing', { memberId });
  }

  const canSend = isConnected && Boolean(text.trim() || file);

  function send() {
    if (!canSend) return;
    sendReply(memberId);
    onSend();
  }

  return {
    text,
    type,
    file,
    fileProblem,
    attach: (picked: File) => attachFile(memberId, picked),
    detach: () => changeReply(memberId, { file: undefined }),
    canSend,
    send,
  };
}
