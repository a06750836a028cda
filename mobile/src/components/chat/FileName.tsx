import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ReadyFile } from '@/device/pickers/prepare';
import { ATTACHMENT_WORDS } from '@/locales/attachments';

export const labelOf = ({ label }: ReadyFile) => label ?? ATTACHMENT_WORDS.photo;

export function FileName({ file }: { file: ReadyFile }) {
  return (
    <View className="shrink flex-row items-center gap-8">
      <Icon icon={Paperclip} tone="brand" />
      <Text variant="label" numberOfLines={1} className="shrink">
        {labelOf(file)}
      </Text>
    </View>
  );
}
