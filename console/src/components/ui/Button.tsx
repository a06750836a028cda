import clsx from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { TONE_CLASSES, type AnyTone } from '@/theme/tones';

const VARIANTS = {
  solid: 'bg-[--tone] text-on-fill hover:brightness-90 dark:hover:brightness-110',
  soft: 'bg-[--tint] text-[--tone] hover:shadow-[inset_0_0_0_1px_var(--tone)]',
  outline: 'border border-field-line text-[--tone] hover:bg-[--tint]',
  ghost: 'text-[--tone] hover:bg-[--tint]',
};

type Look = { variant?: keyof typeof VARIANTS; tone?: AnyTone };

/** A button's classes, for a link that should look like one. */
export const buttonLook = ({ variant = 'solid', tone = 'brand' }: Look, padding = 'px-16') =>
  clsx(
    'inline-flex min-h-48 min-w-48 items-center justify-center gap-8 rounded-control py-4 font-semibold md:min-h-40 md:min-w-40',
    'transition-colors duration-100 active:opacity-70 disabled:pointer-events-none disabled:opacity-50',
    padding,
    VARIANTS[variant],
    TONE_CLASSES[tone],
  );

export type ButtonProps = ComponentProps<'button'> &
  Look & {
    label: string;
    icon?: LucideIcon;
    isLabelHidden?: boolean;
    /** Shows a spinner and takes no second press, while keeping the keyboard's focus. */
    isBusy?: boolean;
  };

export function Button(props: ButtonProps) {
  const { label, icon: Icon, isLabelHidden, isBusy, variant, tone, className, onClick, ...rest } = props;
  return (
    <button
      type="button"
      aria-busy={isBusy}
      title={isLabelHidden ? label : undefined}
      className={clsx(
        buttonLook({ variant, tone }, isLabelHidden ? 'relative shrink-0' : undefined),
        className,
      )}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {isBusy ? (
        <LoaderCircle className="motion-safe:animate-spin" />
      ) : (
        Icon && <Icon className={clsx(!isLabelHidden && 'max-xs:hidden')} />
      )}
      <span className={clsx(isLabelHidden && 'sr-only')}>{label}</span>
    </button>
  );
}

export const IconButton = (props: ButtonProps) => (
  <Button variant="ghost" tone="neutral" isLabelHidden {...props} />
);
