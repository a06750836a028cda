import { Switch, View } from 'react-native';
import { usePalette } from '@/theme/palette';
import { Text } from './Text';

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <View className="min-h-48 flex-row items-center gap-12">
      <View className="flex-1">
        <Text className="font-medium" onPress={disabled ? undefined : () => onChange(!value)}>
          {label}
        </Text>
        {hint ? (
          <Text variant="note" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch
        // The native switch reads no `aria-` name.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: palette.brand, false: palette['field-line'] }}
        thumbColor="white"
        // The web's own name for the thumb of a switch that is on.
        {...{ activeThumbColor: 'white' }}
      />
    </View>
  );
}
