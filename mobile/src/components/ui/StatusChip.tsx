import { View } from 'react-native';
import { inkOf, TINT_CLASSES, type AnyTone } from '@/theme/palette';
import { classes } from '@/utils/classes';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export function StatusChip({ label, tone, icon }: { label: string; tone: AnyTone; icon?: Glyph }) {
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-4 self-start rounded-overlay px-8 py-4',
        TINT_CLASSES[tone],
      )}
    >
      {icon && <Icon icon={icon} size={14} tone={inkOf(tone)} />}
      <Text variant="caption" tone={inkOf(tone)} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
