import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { LARGEST_SCALE, scaleThatFits } from '@/theme/textScale';

const look = cva('', {
  variants: {
    variant: {
      caption: 'text-caption',
      label: 'text-label font-medium',
      /** A label's size, for running text. */
      note: 'text-label',
      body: 'text-body',
      strong: 'text-body font-semibold',
      heading: 'text-heading font-semibold',
      headline: 'text-headline font-semibold',
      title: 'text-title font-bold',
    },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      brand: 'text-brand',
      accent: 'text-accent',
      success: 'text-success',
      warning: 'text-warning',
      alert: 'text-alert',
      'on-fill': 'text-on-fill',
      white: 'text-white',
      black: 'text-black',
    },
  },
});

type Variant = NonNullable<VariantProps<typeof look>['variant']>;

const HEADING_LEVELS: Partial<Record<Variant, number>> = { title: 1, heading: 2 };

/** A page's padding and a card's, on both sides. */
const MARGINS_PT = 72;

function largestScaleOf(variant: Variant, children: ReactNode) {
  const text = typeof children === 'string' ? children : '';
  if (variant === 'strong') return scaleThatFits(text, 'body', MARGINS_PT);
  const isLarge = variant === 'heading' || variant === 'headline' || variant === 'title';
  return isLarge ? scaleThatFits(text, variant, MARGINS_PT) : LARGEST_SCALE;
}

export type TextTone = NonNullable<VariantProps<typeof look>['tone']>;
export type TextProps = NativeTextProps & { variant?: Variant; tone?: TextTone };

/** `title` and `heading` are headings to a screen reader; `role="none"` makes them plain. */
export function Text({ variant = 'body', tone = 'ink', className, role, ...props }: TextProps) {
  const level = role ? undefined : HEADING_LEVELS[variant];
  return (
    <NativeText
      role={level ? 'heading' : role}
      aria-level={level ?? (role === 'heading' ? 2 : undefined)}
      maxFontSizeMultiplier={largestScaleOf(variant, props.children)}
      className={look({ variant, tone, className })}
      {...props}
    />
  );
}
