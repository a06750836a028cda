import { PALETTES, type ColorScheme } from '@dental/domain/look/palette';
import { DefaultTheme } from 'expo-router';

/** What stacks and native tabs paint behind a screen. */
export function navigationThemeOf(scheme: ColorScheme) {
  const { brand, page, card, ink, line, alert } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: brand, background: page, card, text: ink, border: line, notification: alert },
  };
}

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };
