import type { Tone } from '@dental/domain/look/palette';

export type AnyTone = Tone | 'neutral';

/** Each tone sets the two variables that buttons, chips and banners are painted with. */
export const TONE_CLASSES: Record<AnyTone, string> = {
  brand: '[--tone:var(--brand)] [--tint:var(--brand-tint)]',
  accent: '[--tone:var(--accent)] [--tint:var(--accent-tint)]',
  success: '[--tone:var(--success)] [--tint:var(--success-tint)]',
  warning: '[--tone:var(--warning)] [--tint:var(--warning-tint)]',
  alert: '[--tone:var(--alert)] [--tint:var(--alert-tint)]',
  neutral: '[--tone:var(--ink)] [--tint:var(--line)]',
};
