export type ColorScheme = 'light' | 'dark';

/** The brand's own teal. Too light for text: for decoration, large icons and tints. */
export const TEAL = '#0a9e91';

const TINT_SOURCES = {
  brand: TEAL,
  accent: '#1d4ed8',
  success: '#16a34a',
  warning: '#d97706',
  alert: '#ef4444',
};

export type Tone = keyof typeof TINT_SOURCES;

const tints = (alphaHex: string) =>
  Object.fromEntries(
    Object.entries(TINT_SOURCES).map(([tone, color]) => [`${tone}-tint`, color + alphaHex]),
  ) as Record<`${Tone}-tint`, string>;

const light = {
  page: '#ffffff',
  recessed: '#fbfbfb',
  card: '#ffffff',
  ink: '#18181b',
  muted: '#66666f',
  line: '#e4e4e7',
  'field-line': '#91919c',
  brand: '#08786e',
  accent: '#1d4ed8',
  success: '#117b38',
  warning: '#a25904',
  alert: '#d01212',
  'on-fill': '#ffffff',
  scrim: '#18181b73',
  ...tints('1f'), // 12%
};

type Palette = Record<keyof typeof light, string>;

const dark: Palette = {
  page: '#0b0f10',
  recessed: '#0f1517',
  card: '#111827',
  ink: '#e5e7eb',
  muted: '#9ca3af',
  line: '#27303a',
  'field-line': '#506685',
  brand: '#0aa597',
  accent: '#6286ea',
  success: '#17a94d',
  warning: '#dc7906',
  alert: '#f15b5b',
  'on-fill': '#0b0f10',
  scrim: '#000000a6',
  ...tints('2e'), // 18%
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

/** A palette as `--role` variables, for a style sheet or for NativeWind's `vars`. */
export const colorVariables = (scheme: ColorScheme): Record<string, string> =>
  Object.fromEntries(Object.entries(PALETTES[scheme]).map(([role, color]) => [`--${role}`, color]));
