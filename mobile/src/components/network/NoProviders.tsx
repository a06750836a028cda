import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import type { ProviderSearch } from '@/hooks/network/useProviderSearch';
import { NETWORK_WORDS as WORDS } from '@/locales/network';

export function NoProviders({ search }: { search: ProviderSearch }) {
  if (search.placeError) return null;
  if (search.cities.length > 1) {
    return (
      <EmptyState icon={MapPin} title={WORDS.whichCity}>
        {search.cities.map((place) => (
          <Button key={place} label={place} variant="soft" onPress={() => search.chooseCity(place)} />
        ))}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={SearchX} title={WORDS.empty} message={WORDS.emptyHint}>
      <Button
        label={search.isNarrowed ? WORDS.clearFilters : WORDS.searchEverywhere}
        variant="soft"
        onPress={search.widen}
      />
    </EmptyState>
  );
}
