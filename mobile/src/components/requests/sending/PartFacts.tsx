import { ValueRow } from '@/components/ui/ValueRow';
import { PARTS, type Part } from '@/hooks/requests/form/values';
import { FILING_WORDS } from '@/locales/requests/filing';
import type { PayoutFacts, ServiceFacts } from '@/stores/drafts/facts';
import { useDescription } from '../useDescription';

type PartFactsProps = { facts: ServiceFacts; payout?: PayoutFacts | null; parts?: readonly Part[] };

export function PartFacts({ facts, payout, parts = PARTS }: PartFactsProps) {
  const description = useDescription(facts, payout);
  return parts.map((part) => (
    <ValueRow key={part} label={FILING_WORDS.parts[part]} value={description[part]} />
  ));
}
