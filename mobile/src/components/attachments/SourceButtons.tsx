import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { FileSource } from '@/device/pickers/types';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { classes } from '@/utils/classes';

const SOURCES = [
  ['camera', Camera],
  ['photos', Images],
  ['files', FolderOpen],
] as const;

type SourceButtonsProps = { onPick: (source: FileSource) => void; disabled?: boolean };

/** Keep them out of a sheet: iOS opens no picker while a modal is closing. */
export function SourceButtons({ onPick, disabled }: SourceButtonsProps) {
  return (
    <View className="flex-row flex-wrap gap-8">
      {SOURCES.map(([source, icon]) => (
        <Pressable
          key={source}
          role="button"
          disabled={disabled}
          onPress={() => onPick(source)}
          className={classes(
            'min-w-[30%] grow items-center gap-4 rounded-card bg-brand-tint px-8 py-16',
            disabled ? 'opacity-50' : 'active:opacity-70',
          )}
        >
          <Icon icon={icon} size={24} tone="brand" />
          <Text variant="label" tone="brand">
            {ATTACHMENT_WORDS.source[source]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
