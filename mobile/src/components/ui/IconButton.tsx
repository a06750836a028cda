import { clsx } from 'clsx';
import { View, type PressableProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Pressable } from './Pressable';
import { Text, type TextTone } from './Text';

type IconButtonProps = Omit<PressableProps, 'children'> & {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  tone?: TextTone;
  badgeCount?: number;
};

export function IconButton({ icon, label, tone, badgeCount = 0, className, ...props }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        'size-48 items-center justify-center rounded-pill active:opacity-60',
        props.disabled === true && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} size={24} tone={tone} />
      {badgeCount > 0 && (
        <View className="absolute right-2 top-4 min-w-[18px] items-center rounded-pill bg-alert px-4 py-[1px]">
          <Text variant="caption" tone="on-fill" className="font-semibold" maxFontSizeMultiplier={1.2}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
