import type { ChatMessage } from '@dental/domain/wire/chat';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef } from 'react';
import type { FlatList } from 'react-native';
import { PageFrame } from '@/components/app/PageFrame';
import { Composer } from '@/components/chat/Composer';
import { Thread } from '@/components/chat/Thread';
import { Button } from '@/components/ui/Button';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { useIsAgentTyping } from '@/hooks/chat/signals';
import { useReading } from '@/hooks/chat/useReading';
import { useThread } from '@/hooks/chat/useThread';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { PAGE_COLUMN } from '@/theme/layout';

export default function ChatScreen() {
  const thread = useThread();
  const { history, messages } = thread;
  const { hasUnseen, noteScroll } = useReading(messages, history.dataUpdatedAt);
  const isAgentTyping = useIsAgentTyping();
  const list = useRef<FlatList<ChatMessage>>(null);
  const [newest] = messages;
  useAnnouncement(newest?.sender === 'agent' && !newest.read && `${WORDS.agent}: ${newest.text}`);

  const showNewest = () => list.current?.scrollToOffset({ offset: 0 });

  function send() {
    thread.send();
    showNewest();
  }

  return (
    <PageFrame barTitle={WORDS.title} updatedAt={history.dataUpdatedAt} footer={<Composer onSend={send} />}>
      <Thread ref={list} thread={thread} onScroll={noteScroll} />
      <LiveRegion className={`${PAGE_COLUMN} min-h-24 px-16`}>
        {hasUnseen && (
          <Button
            label={WORDS.newMessage}
            icon={ArrowDown}
            variant="soft"
            className="my-4 self-center"
            onPress={showNewest}
          />
        )}
        {isAgentTyping && (
          <Text variant="note" tone="muted">
            {WORDS.typing}
          </Text>
        )}
      </LiveRegion>
    </PageFrame>
  );
}
