import type { ChatMessage } from '@dental/domain/wire/chat';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { uploadFile } from '@/api/uploads';
import { newId } from '@/device/ids';
import type { ReadyFile } from '@/device/pickers/prepare';
import { sendMessage, signalTyping } from '@/services/chat';
import { CHAT_FIELD, keepUnsentText, useUnsentTexts } from '@/stores/unsentText';
import { useChatFile } from './useChatFile';

type Content = { text: string; file: ReadyFile | null };
type Attempt = Content & { id: string; attachmentUrl?: string };

export function useComposer(onSent: (message: ChatMessage) => void) {
  const text = useUnsentTexts((texts) => texts[CHAT_FIELD] ?? '');
  const attachment = useChatFile();
  // The same content is sent again under the same id, so a lost answer never doubles it.
  const unconfirmed = useRef<Attempt | null>(null);

  const sending = useMutation({
    async mutationFn(content: Content) {
      const last = unconfirmed.current;
      const isResend = last?.text === content.text && last.file === content.file;
      const attempt = isResend ? last : { ...content, id: newId(), attachmentUrl: undefined };
      unconfirmed.current = attempt;
      if (attempt.file && !attempt.attachmentUrl) attempt.attachmentUrl = await uploadFile(attempt.file);
      return sendMessage({ id: attempt.id, text: attempt.text, attachmentUrl: attempt.attachmentUrl });
    },
    onSuccess(message, sent) {
      unconfirmed.current = null;
      onSent(message);
      attachment.remove();
      // What was typed while the message travelled stays in the box.
      const typed = useUnsentTexts.getState()[CHAT_FIELD] ?? '';
      if (typed.startsWith(sent.text)) keepUnsentText(CHAT_FIELD, typed.slice(sent.text.length).trimStart());
    },
  });

  return {
    text,
    attachment,
    type(typed: string) {
      keepUnsentText(CHAT_FIELD, typed);
      signalTyping();
    },
    isReady: (text.trim() !== '' || attachment.file !== null) && !attachment.isPreparing,
    send: () => sending.mutate({ text, file: attachment.file }),
    isSending: sending.isPending,
    error: sending.error,
  };
}
