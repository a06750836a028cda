import { TYPE_SCALE } from '@dental/domain/look/scales';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { inkOf, tint, usePalette, type AnyTone } from '@/theme/palette';
import { useTextScale } from '@/theme/textScale';
import type { TextTone } from './Text';

/** Import each by its own path, `lucide-react-native/icons/house`: the package's root bundles them all. */
export type Glyph = LucideIcon;

type IconProps = { icon: Glyph; size?: number; tone?: TextTone; isFilled?: boolean };

/** Decoration: the words beside it carry the meaning. */
export function Icon({ icon: Drawing, size = 20, tone = 'ink', isFilled }: IconProps) {
  const palette = usePalette();
  const color = tone === 'white' || tone === 'black' ? tone : palette[tone];
  return (
    <Drawing
      aria-hidden
      size={size}
      color={color}
      fill={isFilled ? color : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}

/** An icon centred on the first line of the text beside it, at any text size. */
export function LineIcon({ beside, ...props }: IconProps & { beside: 'label' | 'body' }) {
  return (
    <View className="justify-center" style={{ height: TYPE_SCALE[beside].line * useTextScale() }}>
      <Icon {...props} />
    </View>
  );
}

/** An icon on a tinted square, which leads a row or a tile. */
export function IconTile({ icon, tone = 'brand' }: { icon: Glyph; tone?: AnyTone }) {
  return (
    <View className={tint({ tone, className: 'size-40 items-center justify-center rounded-card' })}>
      <Icon icon={icon} size={22} tone={inkOf(tone)} />
    </View>
  );
}
