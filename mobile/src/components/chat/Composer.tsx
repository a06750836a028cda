import { MAX_MESSAGE_LENGTH } from '@dental/domain/rules/limits';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { Platform, View } from 'react-native';
import { SourceButtons } from '@/components/attachments/SourceButtons';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { FieldNote } from '@/components/ui/FieldNote';
import { IconButton } from '@/components/ui/IconButton';
import { useIsChatConnected } from '@/hooks/chat/signals';
import { useComposer } from '@/hooks/chat/useComposer';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { FileName, labelOf } from './FileName';

// From one line to five. A phone grows a text box by itself, and a browser needs `fieldSizing`.
const GROWING = {
  minHeight: 0,
  maxHeight: 128,
  lineHeight: 22,
  ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
};

export function Composer({ onSend }: { onSend: () => void }) {
  const isConnected = useIsChatConnected();
  const { text, type, attachment, isReady } = useComposer();

  return (
    <>
      {!isConnected && <Banner tone="warning" icon={WifiOff} title={WORDS.disconnected} />}
      <FieldNote
        hint={attachment.isPreparing ? ATTACHMENT_WORDS.preparing : undefined}
        error={attachment.problem}
      />
      {attachment.isChoosing && <SourceButtons onPick={attachment.pick} disabled={attachment.isPreparing} />}
      {attachment.file && (
        <View className="flex-row items-center justify-between gap-8 rounded-card border border-line bg-card pl-12">
          <FileName file={attachment.file} />
          <IconButton
            icon={X}
            tone="muted"
            label={ATTACHMENT_WORDS.remove(labelOf(attachment.file))}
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
        <IconButton
          icon={SendHorizontal}
          tone="on-fill"
          label={WORDS.send}
          className="bg-brand"
          disabled={!isReady || !isConnected}
          onPress={onSend}
        />
      </View>
    </>
  );
}
