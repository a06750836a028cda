import { View, type ViewProps } from 'react-native';

/** Its changes are read aloud. Fabric drops a view that draws nothing, its region with it, unless told not to. */
export function LiveRegion({ role = 'status', ...props }: ViewProps & { role?: 'status' | 'alert' }) {
  return (
    <View role={role} aria-live={role === 'alert' ? 'assertive' : 'polite'} collapsable={false} {...props} />
  );
}
