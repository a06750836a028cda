import clsx from 'clsx';
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_CLASSES, type AnyTone } from '@/theme/tones';

const ICONS: Partial<Record<AnyTone, LucideIcon>> = {
  alert: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

type BannerProps = { tone?: AnyTone; title?: string; children?: ReactNode };

export function Banner({ tone = 'accent', title, children }: BannerProps) {
  const Icon = ICONS[tone] ?? Info;
  return (
    <div
      role={tone === 'alert' ? 'alert' : 'status'}
      className={clsx('flex gap-8 rounded-card bg-[--tint] p-12', TONE_CLASSES[tone])}
    >
      <Icon className="mt-[0.07em] text-[--tone] max-xs:hidden" />
      <div className="flex min-w-0 flex-1 flex-col gap-4">
        {title && <p className="font-semibold text-[--tone]">{title}</p>}
        {children}
      </div>
    </div>
  );
}

/** A failed call's message, or nothing. */
export const FailureBanner = ({ error }: { error: Error | null }) =>
  error && <Banner tone="alert">{error.message}</Banner>;
