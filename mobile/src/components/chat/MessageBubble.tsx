import type { ChatMessage } from '@dental/domain/wire/chat';
import { cva } from 'class-variance-authority';
import { View } from 'react-native';
import { Thumbnail } from '@/components/attachments/Thumbnail';
import { Text } from '@/components/ui/Text';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { classes } from '@/utils/classes';
import { formatTime } from '@/utils/instants';

export const bubbleLook = cva('max-w-[85%] gap-4 rounded-overlay px-12 py-8', {
  variants: {
    sender: {
      member: 'self-end rounded-br-control bg-brand-tint',
      agent: 'self-start rounded-bl-control border border-line bg-card',
    },
  },
});

export function MessageBubble({ message }: { message: ChatMessage }) {
  const { sender, text, attachmentUrl, sentAt, read } = message;
  const isMine = sender === 'member';
  const time = formatTime(sentAt);
  return (
    <View testID="message" className={bubbleLook({ sender })}>
      {attachmentUrl && (
        <View className="pt-4">
          <Thumbnail file={{ url: attachmentUrl }} label={WORDS.attachment} size={128} />
        </View>
      )}
      {text ? <Text selectable>{text}</Text> : null}
      <Text variant="caption" tone="muted" className={classes(isMine && 'text-right')}>
        {isMine ? `${time} · ${read ? WORDS.read : WORDS.sent}` : `${WORDS.agent} · ${time}`}
      </Text>
    </View>
  );
}
