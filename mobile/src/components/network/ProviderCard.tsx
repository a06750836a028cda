import type { Provider } from '@dental/domain/wire/network';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { NETWORK_WORDS as WORDS } from '@/locales/network';
import { areaLine } from '@/utils/places';
import { RatingSummary } from './RatingSummary';

export function ProviderCard({ provider, isElsewhere }: { provider: Provider; isElsewhere: boolean }) {
  const { id, name, type, specialties, distanceKm } = provider;
  return (
    <Card testID="provider" onPress={() => router.push({ pathname: '/providers/[id]', params: { id } })}>
      <View className="gap-2">
        <Text variant="strong">{name}</Text>
        <Text variant="note">{[WORDS.type[type], specialties.join(', ')].filter(Boolean).join(' · ')}</Text>
        <Text variant="note" tone="muted">
          {areaLine(provider)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-8">
        <RatingSummary provider={provider} />
        {isElsewhere && <StatusChip icon={MapPin} tone="warning" label={WORDS.otherCity} />}
        {distanceKm !== undefined && (
          <StatusChip icon={MapPin} tone="brand" label={WORDS.distance(distanceKm)} />
        )}
      </View>
    </Card>
  );
}
