import type { ChatMessage } from '@dental/domain/wire/chat';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { Ref } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { EmptyState, ErrorState, Loaded, LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { useThread } from '@/hooks/chat/useThread';
import { useClock } from '@/hooks/useToday';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { PAGE_COLUMN } from '@/theme/layout';
import { formatDay } from '@/utils/instants';
import { MessageBubble } from './MessageBubble';
import { OutgoingBubble } from './OutgoingBubble';

type ThreadProps = {
  thread: ReturnType<typeof useThread>;
  onScroll: (scrolledBack: number) => void;
  ref: Ref<FlatList<ChatMessage>>;
};

export function Thread({ thread: { history, messages, outgoing, resend }, onScroll, ref }: ThreadProps) {
  const today = useClock(formatDay);

  if (messages.length === 0 && outgoing.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center">
        <Loaded query={history}>
          {() => <EmptyState icon={MessagesSquare} title={WORDS.empty} message={WORDS.emptyHint} />}
        </Loaded>
      </ScrollView>
    );
  }

  function renderMessage({ item, index }: { item: ChatMessage; index: number }) {
    const day = formatDay(item.sentAt);
    const before = messages[index + 1];
    return (
      <View className="py-4">
        {(!before || formatDay(before.sentAt) !== day) && (
          <Text variant="caption" tone="muted" className="pb-12 pt-8 text-center font-semibold">
            {day === today ? WORDS.today : day}
          </Text>
        )}
        <MessageBubble message={item} />
      </View>
    );
  }

  function olderMessages() {
    if (history.isFetchingNextPage || history.isLoading) return <LoadingState />;
    if (!history.isFetchNextPageError && !history.isLoadingError) return null;
    return (
      <ErrorState error={history.error} onRetry={history.data ? history.fetchNextPage : history.refetch} />
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      testID="thread"
      tabIndex={0}
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={renderMessage}
      initialNumToRender={16}
      contentContainerClassName={`${PAGE_COLUMN} px-16 py-8`}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
      ListHeaderComponent={
        <View>
          {outgoing.map((message) => (
            <OutgoingBubble key={message.id} message={message} onResend={() => resend(message)} />
          ))}
        </View>
      }
      ListFooterComponent={<View>{olderMessages()}</View>}
    />
  );
}
