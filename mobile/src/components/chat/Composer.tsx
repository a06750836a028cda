import { MAX_MESSAGE_LENGTH } from '@dental/domain/rules/limits';
import type { ChatMessage } from '@dental/domain/wire/chat';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, Platform, View } from 'react-native';
import { failureMessage } from '@/api/failure';
import { SourceButtons } from '@/components/attachments/SourceButtons';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { FieldNote } from '@/components/ui/FieldNote';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsChatConnected } from '@/hooks/chat/signals';
import { useComposer } from '@/hooks/chat/useComposer';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { usePalette } from '@/theme/palette';

// From one line to five. A phone grows a text box by itself, and a browser needs `fieldSizing`.
const GROWING = {
  minHeight: 0,
  maxHeight: 128,
  lineHeight: 22,
  ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
};

export function Composer({ onSent }: { onSent: (message: ChatMessage) => void }) {
  const palette = usePalette();
  const isConnected = useIsChatConnected();
  const { text, type, attachment, isReady, send, isSending, error } = useComposer(onSent);
  const fileName = attachment.file && (attachment.file.label ?? ATTACHMENT_WORDS.photo);

  return (
    <>
      {!isConnected && <Banner tone="warning" icon={WifiOff} title={WORDS.disconnected} />}
      <FieldNote
        hint={attachment.isPreparing ? ATTACHMENT_WORDS.preparing : undefined}
        error={attachment.problem ?? (error && isReady ? failureMessage(error) : undefined)}
      />
      {attachment.isChoosing && (
        <SourceButtons onPick={attachment.pick} disabled={attachment.isPreparing || isSending} />
      )}
      {fileName && (
        <View className="flex-row items-center gap-8 rounded-card border border-line bg-card pl-12">
          <Icon icon={Paperclip} tone="brand" />
          <Text variant="label" numberOfLines={1} className="flex-1">
            {fileName}
          </Text>
          <IconButton
            icon={X}
            tone="muted"
            label={ATTACHMENT_WORDS.remove(fileName)}
            disabled={isSending}
            onPress={attachment.remove}
          />
        </View>
      )}
      <View className="-ml-12 flex-row items-end gap-4">
        <IconButton
          icon={Paperclip}
          tone="brand"
          label={WORDS.attach}
          aria-expanded={attachment.isChoosing}
          onPress={attachment.toggleSources}
        />
        <Field
          isLabelHidden
          multiline
          style={GROWING}
          label={WORDS.message}
          placeholder={WORDS.message}
          className="mr-4 flex-1"
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={type}
        />
        {isSending ? (
          <ActivityIndicator aria-label={WORDS.sending} color={palette.brand} className="size-48" />
        ) : (
          <IconButton
            icon={SendHorizontal}
            tone="on-fill"
            label={WORDS.send}
            className="bg-brand"
            disabled={!isReady || !isConnected}
            onPress={send}
          />
        )}
      </View>
    </>
  );
}
