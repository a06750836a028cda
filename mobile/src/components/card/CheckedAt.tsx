import { Text, type TextTone } from '@/components/ui/Text';
import { useCheckedAt } from '@/hooks/members';
import { CARD_WORDS } from '@/locales/card';
import { formatInstant } from '@/utils/instants';

export function CheckedAt({ tone = 'muted' }: { tone?: TextTone }) {
  return (
    <Text variant="caption" tone={tone} className="pt-4 text-center">
      {CARD_WORDS.checkedAt(formatInstant(useCheckedAt()))}
    </Text>
  );
}
