import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type ValueRowProps = { label: string; value: string | null | undefined; trailing?: ReactNode };

/** A label over its value. With no value it draws nothing. */
export function ValueRow({ label, value, trailing }: ValueRowProps) {
  if (!value) return null;
  return (
    <View className="flex-row items-center gap-8">
      <View accessible className="flex-1">
        <Text variant="note" tone="muted">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
      {trailing}
    </View>
  );
}
