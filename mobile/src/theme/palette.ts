import { PALETTES, type ColorScheme, type Tone } from '@dental/domain/look/palette';
import { cva } from 'class-variance-authority';
import { createContext, use } from 'react';

export type AnyTone = Tone | 'neutral';

export const SchemeContext = createContext<ColorScheme>('light');

/** The colours in force, for what takes no class name. */
export const usePalette = () => PALETTES[use(SchemeContext)];

export const tint = cva('', {
  variants: {
    tone: {
      neutral: 'bg-line',
      brand: 'bg-brand-tint',
      accent: 'bg-accent-tint',
      success: 'bg-success-tint',
      warning: 'bg-warning-tint',
      alert: 'bg-alert-tint',
    } satisfies Record<AnyTone, string>,
  },
});

export const inkOf = (tone: AnyTone) => (tone === 'neutral' ? 'ink' : tone);
