import { ListPage } from '@/components/app/ListPage';
import { whenOpened } from '@/components/app/whenOpened';
import { NoProviders } from '@/components/network/NoProviders';
import { ProviderCard } from '@/components/network/ProviderCard';
import { SearchFilters } from '@/components/network/SearchFilters';
import { Banner } from '@/components/ui/Banner';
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
      renderItem={(provider) => (
        <ProviderCard provider={provider} isElsewhere={search.isElsewhere(provider)} />
      )}
      empty={<NoProviders search={search} />}
    >
      <SearchFilters search={search} />
      {search.notice && <Banner message={search.notice} />}
    </ListPage>
  );
}

export default whenOpened(NetworkScreen);
