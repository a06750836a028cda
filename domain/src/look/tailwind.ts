import { PALETTES } from './palette';
import { RADII, SPACING, TYPE_SCALE } from './scales';

const mapEntries = <Value, Result>(
  record: Record<string, Value>,
  map: (value: Value, key: string) => Result,
) => Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value, key)]));

/** The tokens as a Tailwind theme, for the app and the console. A spacing class names its points: `p-16`. */
export const tailwindTheme = {
  spacing: Object.fromEntries(SPACING.map((points) => [points, `${points}px`])),
  borderRadius: mapEntries(RADII, (points) => `${points}px`),
  fontSize: mapEntries(TYPE_SCALE, ({ size, line }): [string, string] => [`${size}px`, `${line}px`]),
  colors: {
    transparent: 'transparent',
    white: '#ffffff',
    black: '#000000',
    ...mapEntries(PALETTES.light, (_color, role) => `var(--${role})`),
  },
};
