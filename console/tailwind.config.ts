import { colorVariables } from '@dental/domain/look/palette';
import { TYPE_SCALE } from '@dental/domain/look/scales';
import { tailwindTheme } from '@dental/domain/look/tailwind';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

// Type and breakpoints follow the browser's text size, so larger text gets a narrower screen's layout.
const screens = { xs: '16em', sm: '40em', md: '48em', lg: '64em', xl: '80em', '2xl': '96em' };
const fontSize = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([name, { size, line }]): [string, [string, string]] => [
    name,
    [`min(${size / 16}rem, 10vw)`, String(line / size)],
  ]),
);

export default {
  content: ['./index.html', './src/**/*.{ts,tsx}'],
  theme: { ...tailwindTheme, screens, fontSize, extend: { borderColor: { DEFAULT: 'var(--line)' } } },
  plugins: [
    plugin(({ addBase, addVariant }) => {
      addBase({
        ':root': colorVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': colorVariables('dark') },
      });
      addVariant('touch', '@media (pointer: coarse)');
    }),
  ],
} satisfies Config;
