import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { usePalette } from '@/theme/palette';

/** Without a label it is decoration. The native indicator reads no `aria-` name. */
export function Spinner({ label, ...props }: ActivityIndicatorProps & { label?: string }) {
  return (
    <ActivityIndicator
      accessible={Boolean(label)}
      accessibilityLabel={label}
      aria-hidden={!label}
      color={usePalette().brand}
      {...props}
    />
  );
}
