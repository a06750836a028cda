import type { ColorScheme } from '@dental/domain/look/palette';
import { create } from 'zustand';
import { keyValue } from '@/device/keyValue';

type ThemeChoice = 'system' | ColorScheme;

const KEY = 'device.theme';

export const useThemeChoice = create<ThemeChoice>(() => 'system');

export function chooseTheme(choice: ThemeChoice) {
  useThemeChoice.setState(choice);
  keyValue.setItem(KEY, choice).catch(() => undefined);
}

export async function restoreTheme() {
  const stored = await keyValue.getItem(KEY).catch(() => null);
  if (stored === 'light' || stored === 'dark') useThemeChoice.setState(stored);
}
