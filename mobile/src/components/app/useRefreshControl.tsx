import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { usePalette } from '@/theme/palette';

/** Pull to refresh, which spins only for the member's own pull. A browser has no such gesture. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  const refresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette.brand}
      colors={[palette.brand]}
    />
  );
}
