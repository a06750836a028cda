import { colorVariables } from '@dental/domain/look/palette';
import { tailwindTheme } from '@dental/domain/look/tailwind';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

export default {
  content: ['./index.html', './src/**/*.{ts,tsx}'],
  theme: { ...tailwindTheme, extend: { borderColor: { DEFAULT: 'var(--line)' } } },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': colorVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': colorVariables('dark') },
      }),
    ),
  ],
} satisfies Config;
