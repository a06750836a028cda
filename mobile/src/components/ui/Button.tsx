import { useState } from 'react';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import { inkOf, TINT_CLASSES, usePalette, type AnyTone } from '@/theme/palette';
import { classes } from '@/utils/classes';
import { Icon, type Glyph } from './Icon';
import { Ripple } from './Ripple';
import { Text } from './Text';

export type ButtonProps = Omit<PressableProps, 'children' | 'style'> & {
  label: string;
  variant?: 'solid' | 'soft' | 'outline' | 'ghost';
  tone?: AnyTone;
  icon?: Glyph;
  /** Shows a spinner, and takes no second press. */
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'solid',
  tone = 'brand',
  icon,
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const [touch, setTouch] = useState({ count: 0, x: 0, y: 0 });
  const color = palette[inkOf(tone)];
  const labelTone = variant === 'solid' ? 'on-fill' : inkOf(tone);

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPressIn={({ nativeEvent }) =>
        setTouch({ count: touch.count + 1, x: nativeEvent.locationX || 0, y: nativeEvent.locationY || 0 })
      }
      className={classes(
        'min-h-48 justify-center overflow-hidden rounded-control px-16 py-8',
        variant === 'soft' && TINT_CLASSES[tone],
        variant === 'outline' && 'border',
        disabled ? 'opacity-50' : 'active:opacity-80',
        className,
      )}
      style={{
        ...(variant === 'solid' && { backgroundColor: color }),
        borderColor: tone === 'neutral' ? palette['field-line'] : color,
      }}
      {...props}
    >
      {touch.count > 0 && <Ripple key={touch.count} x={touch.x} y={touch.y} color={palette[labelTone]} />}
      <View className="pointer-events-none flex-row items-center justify-center gap-8">
        {isBusy && <ActivityIndicator aria-hidden color={palette[labelTone]} />}
        {!isBusy && icon && <Icon icon={icon} tone={labelTone} />}
        <Text variant="strong" tone={labelTone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
