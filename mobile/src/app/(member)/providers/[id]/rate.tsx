import { useLocalSearchParams } from 'expo-router';
import { Page } from '@/components/app/Page';
import { RatingForm } from '@/components/network/RatingForm';
import { ratingHint } from '@/components/network/ratingHint';
import { Banner } from '@/components/ui/Banner';
import { Loaded } from '@/components/ui/States';
import { useProvider } from '@/hooks/network/providers';
import { RATING_WORDS as WORDS } from '@/locales/network';

export default function RateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProvider(id);
  if (query.data?.canRate) return <RatingForm provider={query.data} />;
  return (
    <Page title={WORDS.title} hint={query.data?.name}>
      <Loaded query={query}>{(provider) => <Banner message={ratingHint(provider)} />}</Loaded>
    </Page>
  );
}
