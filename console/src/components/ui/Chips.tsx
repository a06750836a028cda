import clsx from 'clsx';
import type { ComponentProps, ReactNode } from 'react';

type ChipsProps = {
  label: string;
  /** Scrolls sideways on a narrow screen, where wrapping would fill it. */
  isOneLine?: boolean;
  children: ReactNode;
};

export const Chips = ({ label, isOneLine, children }: ChipsProps) => (
  <div
    role="group"
    aria-label={label}
    className={clsx(
      'flex min-w-0 flex-wrap gap-4',
      isOneLine &&
        'max-md:-mx-16 max-md:-my-4 max-md:flex-nowrap max-md:overflow-x-auto max-md:px-16 max-md:py-4',
    )}
  >
    {children}
  </div>
);

/** A pill that is on or off. */
export const Chip = ({ isOn, ...button }: ComponentProps<'button'> & { isOn: boolean }) => (
  <button
    type="button"
    aria-pressed={isOn}
    className={clsx(
      'inline-flex min-h-48 shrink-0 items-center gap-4 rounded-pill border px-12 font-medium active:opacity-70 md:min-h-32',
      isOn ? 'border-brand bg-brand text-on-fill' : 'hover:bg-line',
    )}
    {...button}
  />
);
