import type { Provider } from '@dental/domain/wire/network';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RATING_WORDS as WORDS } from '@/locales/network';

export function RatingSummary({ provider: { ratingAvg, ratingCount } }: { provider: Provider }) {
  const isRated = ratingCount > 0;
  return (
    <View className="max-w-full flex-row items-center gap-4">
      <Icon icon={Star} size={16} tone={isRated ? 'warning' : 'muted'} isFilled={isRated} />
      <Text variant="note" tone="muted" className="shrink">
        {isRated && <Text variant="label">{WORDS.average(ratingAvg)} </Text>}
        {isRated ? `(${WORDS.count(ratingCount)})` : WORDS.none}
      </Text>
    </View>
  );
}
