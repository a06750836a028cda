import { View } from 'react-native';
import { inkOf, tint, type AnyTone } from '@/theme/palette';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export function StatusChip({ label, tone, icon }: { label: string; tone: AnyTone; icon?: Glyph }) {
  return (
    <View
      className={tint({
        tone,
        className: 'max-w-full flex-row items-center gap-4 self-start rounded-overlay px-8 py-4',
      })}
    >
      {icon && <Icon icon={icon} size={14} tone={inkOf(tone)} />}
      <Text variant="caption" tone={inkOf(tone)} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
