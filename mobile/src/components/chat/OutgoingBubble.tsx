import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldNote } from '@/components/ui/FieldNote';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useIsChatConnected } from '@/hooks/chat/signals';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { takeBack } from '@/services/chat';
import type { Outgoing } from '@/stores/chat';
import { FileName } from './FileName';
import { bubbleLook } from './MessageBubble';

export function OutgoingBubble({ message, onResend }: { message: Outgoing; onResend: () => void }) {
  const { text, file, problem } = message;
  const isConnected = useIsChatConnected();
  return (
    <View testID="outgoing" className="gap-4 py-4">
      <View className={bubbleLook({ sender: 'member' })}>
        {file && <FileName file={file} />}
        {text ? <Text>{text}</Text> : null}
        {!problem && (
          <View className="flex-row items-center justify-end gap-4">
            <Spinner className="scale-75" />
            <Text variant="caption" tone="muted">
              {WORDS.sending}
            </Text>
          </View>
        )}
      </View>
      <FieldNote error={problem} />
      {problem ? (
        <View className="flex-row flex-wrap justify-end gap-8">
          <Button label={WORDS.edit} variant="ghost" onPress={() => takeBack(message)} />
          <Button label={WORDS.resend} variant="soft" disabled={!isConnected} onPress={onResend} />
        </View>
      ) : null}
    </View>
  );
}
