import { View } from 'react-native';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-4 overflow-hidden rounded-pill bg-line"
    >
      <View className="h-4 rounded-pill bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
