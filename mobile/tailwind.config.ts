import { tailwindTheme } from '../domain/src/look/tailwind';
import nativewind from 'nativewind/preset';

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: tailwindTheme,
};
