import { cva, type VariantProps } from 'class-variance-authority';
import { useState } from 'react';
import { View, type PressableProps } from 'react-native';
import { inkOf, tint, usePalette, type AnyTone } from '@/theme/palette';
import { classes } from '@/utils/classes';
import { Icon, type Glyph } from './Icon';
import { Ripple } from './motion';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const look = cva('min-h-48 justify-center overflow-hidden rounded-control px-16 py-8', {
  variants: {
    tone: {
      neutral: 'border-field-line bg-ink',
      brand: 'border-brand bg-brand',
      accent: 'border-accent bg-accent',
      success: 'border-success bg-success',
      warning: 'border-warning bg-warning',
      alert: 'border-alert bg-alert',
    },
    // After the tone, whose fill these replace.
    variant: { solid: '', soft: '', outline: 'border bg-transparent', ghost: 'bg-transparent' },
    disabled: { true: 'opacity-50', false: 'active:opacity-80' },
  },
});

export type ButtonProps = Omit<PressableProps, 'children' | 'style'> & {
  label: string;
  variant?: VariantProps<typeof look>['variant'];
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
        look({ variant, tone, disabled: Boolean(disabled) }),
        variant === 'soft' && tint({ tone }),
        className,
      )}
      {...props}
    >
      {touch.count > 0 && <Ripple key={touch.count} x={touch.x} y={touch.y} color={palette[labelTone]} />}
      <View className="pointer-events-none flex-row items-center justify-center gap-8">
        {isBusy && <Spinner color={palette[labelTone]} />}
        {!isBusy && icon && <Icon icon={icon} tone={labelTone} />}
        <Text variant="strong" tone={labelTone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
