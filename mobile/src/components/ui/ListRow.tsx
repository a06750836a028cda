import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import type { AnyTone } from '@/theme/palette';
import { scaleThatFits } from '@/theme/textScale';
import { classes } from '@/utils/classes';
import { Icon, IconTile, type Glyph } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ROW = 'min-h-48 flex-row items-center gap-12 px-16 py-12';
/** What the page, the row and its arrow take from the title's width, with and without an icon. */
const MARGINS_PT = { withIcon: 150, plain: 98 };

type ListRowProps = Omit<PressableProps, 'children'> & {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: AnyTone;
  /** Takes the place of the arrow that a row with `onPress` has. */
  trailing?: ReactNode;
  /** Drawn under the detail. */
  children?: ReactNode;
};

export function ListRow({
  title,
  detail,
  icon,
  tone,
  trailing,
  children,
  className,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-2">
        <Text
          className="font-medium"
          maxFontSizeMultiplier={scaleThatFits(title, 'body', MARGINS_PT[icon ? 'withIcon' : 'plain'])}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="note" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (props.onPress && <Icon icon={ChevronRight} tone="muted" />)}
    </>
  );
  return props.onPress ? (
    <Pressable role="button" className={classes(ROW, 'active:bg-brand-tint', className)} {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={classes(ROW, className)}>{content}</View>
  );
}
