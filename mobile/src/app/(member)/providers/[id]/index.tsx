import { useLocalSearchParams } from 'expo-router';
import { Page } from '@/components/app/Page';
import { ProviderDetails } from '@/components/network/ProviderDetails';
import { Loaded } from '@/components/ui/States';
import { useProvider } from '@/hooks/network/providers';
import { NETWORK_WORDS as WORDS } from '@/locales/network';

export default function ProviderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProvider(id);
  const { data } = query;
  return (
    <Page
      eyebrow={data && WORDS.type[data.type]}
      title={data?.name ?? WORDS.eyebrow}
      hint={data?.cro ?? undefined}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(provider) => <ProviderDetails provider={provider} />}</Loaded>
    </Page>
  );
}
