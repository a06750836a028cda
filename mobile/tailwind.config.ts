import { tailwindTheme } from '../domain/src/look/tailwind';
import nativewind from 'nativewind/preset';

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: tailwindTheme,
  // On a phone these classes need Reanimated, which metro.config.js leaves out of the bundle.
  corePlugins: {
    animation: false,
    transitionProperty: false,
    transitionDuration: false,
    transitionDelay: false,
    transitionTimingFunction: false,
  },
};
