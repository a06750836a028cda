import type { ChatMessage } from '@dental/domain/wire/chat';
import { useRef } from 'react';
import { View, type FlatList } from 'react-native';
import { PageFrame } from '@/components/app/PageFrame';
import { Composer } from '@/components/chat/Composer';
import { Thread } from '@/components/chat/Thread';
import { Text } from '@/components/ui/Text';
import { useIsAgentTyping } from '@/hooks/chat/signals';
import { useThread } from '@/hooks/chat/useThread';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { PAGE_COLUMN } from '@/theme/layout';

export default function ChatScreen() {
  const { history, messages, add } = useThread();
  const isAgentTyping = useIsAgentTyping();
  const list = useRef<FlatList<ChatMessage>>(null);
  const [newest] = messages;
  useAnnouncement(newest?.sender === 'agent' && !newest.read && `${WORDS.agent}: ${newest.text}`);

  function showSent(message: ChatMessage) {
    add(message);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <PageFrame
      barTitle={WORDS.title}
      updatedAt={history.dataUpdatedAt}
      footer={<Composer onSent={showSent} />}
    >
      <Thread ref={list} history={history} messages={messages} />
      <View aria-live="polite" className={`${PAGE_COLUMN} min-h-24 px-16`}>
        {isAgentTyping && (
          <Text variant="note" tone="muted">
            {WORDS.typing}
          </Text>
        )}
      </View>
    </PageFrame>
  );
}
