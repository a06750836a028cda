import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import { TONE_CLASSES, type AnyTone } from '@/theme/tones';

type StatusChipProps = { label: string; tone: AnyTone; icon: LucideIcon };

export const StatusChip = ({ label, tone, icon: Icon }: StatusChipProps) => (
  <span
    className={clsx(
      'inline-flex items-baseline gap-4 rounded-sheet text-left xs:whitespace-nowrap bg-[--tint] px-8 py-4 align-middle text-caption font-semibold text-[--tone]',
      TONE_CLASSES[tone],
    )}
  >
    <Icon className="self-center" />
    {label}
  </span>
);
