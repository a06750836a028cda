import SearchX from 'lucide-react-native/icons/search-x';
import { ListPage } from '@/components/app/ListPage';
import { whenOpened } from '@/components/app/whenOpened';
import { ProviderCard } from '@/components/network/ProviderCard';
import { SearchFilters } from '@/components/network/SearchFilters';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useProviderSearch } from '@/hooks/network/useProviderSearch';
import { NETWORK_WORDS as WORDS } from '@/locales/network';

function NetworkScreen() {
  const search = useProviderSearch();
  const { results, placeError } = search;
  return (
    <ListPage
      eyebrow={WORDS.eyebrow}
      title={WORDS.title}
      updatedAt={results.dataUpdatedAt}
      // Half a CEP, or a city that needs its state, is no search: the field says so, and nothing spins.
      query={placeError ? { ...results, data: null } : results}
      items={search.providers}
      keyOf={({ id }) => id}
      renderItem={(provider) => <ProviderCard provider={provider} />}
      empty={
        <>
          {!placeError && (
            <EmptyState icon={SearchX} title={WORDS.empty} message={WORDS.emptyHint}>
              <Button
                label={search.isNarrowed ? WORDS.clearFilters : WORDS.searchEverywhere}
                variant="soft"
                onPress={search.widen}
              />
            </EmptyState>
          )}
        </>
      }
    >
      <SearchFilters search={search} />
    </ListPage>
  );
}

export default whenOpened(NetworkScreen);
