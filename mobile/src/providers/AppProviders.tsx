import { QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { DoubleTapShield } from '@/components/ui/DoubleTapShield';
import { serverData } from '@/services/serverData';
import { useThemeChoice } from '@/stores/theme';
import { ColorVariables } from '@/theme/ColorVariables';
import { navigationThemeOf } from '@/theme/navigation';
import { SchemeContext } from '@/theme/palette';

export function AppProviders({ children }: { children: ReactNode }) {
  const choice = useThemeChoice();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? deviceScheme : choice;

  // The keyboard, the pickers and the tab bar follow too. The web has no such call.
  useEffect(() => Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice), [choice]);

  return (
    <SchemeContext value={scheme}>
      <ColorVariables scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeProvider value={navigationThemeOf(scheme)}>
          <QueryClientProvider client={serverData}>{children}</QueryClientProvider>
        </ThemeProvider>
        <DoubleTapShield />
      </ColorVariables>
    </SchemeContext>
  );
}
