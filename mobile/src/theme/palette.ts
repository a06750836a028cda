import { PALETTES, type ColorScheme, type Tone } from '@dental/domain/look/palette';
import { createContext, use } from 'react';

export type AnyTone = Tone | 'neutral';

export const SchemeContext = createContext<ColorScheme>('light');

/** The colours in force, for what takes no class name. */
export const usePalette = () => PALETTES[use(SchemeContext)];

export const TINT_CLASSES: Record<AnyTone, string> = {
  neutral: 'bg-line',
  brand: 'bg-brand-tint',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  alert: 'bg-alert-tint',
};

export const inkOf = (tone: AnyTone) => (tone === 'neutral' ? 'ink' : tone);
