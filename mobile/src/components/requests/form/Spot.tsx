import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SpotName } from '@/hooks/requests/form/values';
import { SpotsContext } from '@/hooks/useScrollToSpot';

/** Where the page scrolls to when this field is faulty, or is to be edited. */
export function Spot({ name, children }: { name: SpotName; children: ReactNode }) {
  const spots = use(SpotsContext);
  return (
    <View collapsable={false} ref={(view) => void spots?.set(name, view)} className="gap-8">
      {children}
    </View>
  );
}
