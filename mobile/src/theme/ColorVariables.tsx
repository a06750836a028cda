import { colorVariables, type ColorScheme } from '@dental/domain/look/palette';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ColorVariables({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <View className="flex-1 bg-page" style={vars(colorVariables(scheme))}>
      {children}
    </View>
  );
}
