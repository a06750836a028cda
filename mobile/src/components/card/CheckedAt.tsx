import { formatInstant } from '@dental/domain/input/dates';
import { Text } from '@/components/ui/Text';
import { useCheckedAt } from '@/hooks/members';
import { CARD_WORDS } from '@/locales/card';

export function CheckedAt() {
  return (
    <Text variant="caption" tone="muted" className="pt-4 text-center">
      {CARD_WORDS.checkedAt(formatInstant(useCheckedAt()))}
    </Text>
  );
}
