import type { ProviderDetail } from '@dental/domain/wire/network';
import { router } from 'expo-router';
import { CallButton } from '@/components/app/CallButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldNote } from '@/components/ui/FieldNote';
import { ValueRow } from '@/components/ui/ValueRow';
import { NETWORK_WORDS, RATING_WORDS } from '@/locales/network';
import { addressLines } from '@/utils/places';
import { ratingHint } from './ratingHint';
import { RatingSummary } from './RatingSummary';

export function ProviderDetails({ provider }: { provider: ProviderDetail }) {
  const { id, phone, canRate, myRating } = provider;
  const hint = ratingHint(provider);
  return (
    <>
      {!provider.active && <Banner tone="warning" message={NETWORK_WORDS.inactive} />}
      <Card>
        <ValueRow label={NETWORK_WORDS.specialties} value={provider.specialties.join(', ')} />
        <ValueRow label={NETWORK_WORDS.address} value={addressLines(provider)} />
        {phone ? <CallButton phone={phone} /> : null}
      </Card>
      <Card title={RATING_WORDS.title}>
        <RatingSummary provider={provider} />
        {myRating && (
          <ValueRow
            label={RATING_WORDS.yours}
            value={[RATING_WORDS.stars(myRating.stars), myRating.comment].filter(Boolean).join('\n')}
          />
        )}
        <Button
          label={RATING_WORDS.rate}
          variant="soft"
          disabled={!canRate}
          accessibilityHint={hint}
          onPress={() => router.push({ pathname: '/providers/[id]/rate', params: { id } })}
        />
        <FieldNote hint={hint} />
      </Card>
    </>
  );
}
