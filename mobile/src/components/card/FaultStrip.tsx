import { formatDate } from '@dental/domain/input/dates';
import { coverageEndOf } from '@dental/domain/rules/benefits';
import type { Member } from '@dental/domain/wire/members';
import Ban from 'lucide-react-native/icons/ban';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { useCardFault } from '@/hooks/members';
import { CARD_WORDS as words } from '@/locales/card';
import { CARD_FAULT_FILL } from '@/theme/card';

function useFaultReason(person: Member) {
  const fault = useCardFault(person);
  const day = (fault === 'notStarted' && person.coverageStart) || coverageEndOf(person);
  return fault && words.faults[fault](formatDate(day));
}

/** "Not valid" and why, across the top of a card. A valid card has none. */
export function FaultStrip({ person }: { person: Member }) {
  const reason = useFaultReason(person);
  if (!reason) return null;
  return (
    <LiveRegion
      accessible
      className="flex-row items-center gap-12 px-16 py-8"
      style={{ backgroundColor: CARD_FAULT_FILL }}
    >
      <Icon icon={Ban} size={24} tone="white" />
      <View className="flex-1">
        <Text variant="strong" tone="white">
          {words.notValid}
        </Text>
        <Text variant="note" tone="white">
          {reason}
        </Text>
      </View>
    </LiveRegion>
  );
}

/** The same, on a page. */
export function FaultBanner({ person }: { person: Member }) {
  const reason = useFaultReason(person);
  return reason ? <Banner tone="alert" icon={Ban} title={words.notValid} message={reason} /> : null;
}
