import { ValueRow } from '@/components/ui/ValueRow';
import { PARTS } from '@/hooks/requests/form/values';
import { FILING_WORDS } from '@/locales/requests/filing';
import type { PayoutFacts, ServiceFacts } from '@/stores/drafts/facts';
import { useDescription } from '../useDescription';

export function PartFacts({ facts, payout }: { facts: ServiceFacts; payout?: PayoutFacts | null }) {
  const description = useDescription(facts, payout);
  return PARTS.map((part) => (
    <ValueRow key={part} label={FILING_WORDS.parts[part]} value={description[part]} />
  ));
}
