import { signalTyping } from '@/services/chat';
import { CHAT_FIELD, keepUnsentText, useUnsentTexts } from '@/stores/unsentText';
import { useChatFile } from './useChatFile';

export function useComposer() {
  const text = useUnsentTexts((texts) => texts[CHAT_FIELD] ?? '');
  const attachment = useChatFile();
  return {
    text,
    attachment,
    type(typed: string) {
      keepUnsentText(CHAT_FIELD, typed);
      signalTyping();
    },
    isReady: (text.trim() !== '' || attachment.file !== null) && !attachment.isPreparing,
  };
}
