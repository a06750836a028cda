import { formatMoney } from '@dental/domain/input/money';
import { estimate } from '@dental/domain/rules/estimate';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useBenefits } from '@/hooks/coverage';
import { usePlanCoverage } from '@/hooks/requests/queries';
import { useToday } from '@/hooks/useToday';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import type { ServiceFacts } from '@/stores/drafts/facts';

/** What should come back, and what limits it. It waits for a procedure and an amount. */
export function EstimateCard({ facts }: { facts: ServiceFacts }) {
  const words = ESTIMATE_WORDS[LANGUAGE];
  const today = useToday();
  const coverage = usePlanCoverage().data;
  const benefits = useBenefits(facts.memberId);
  if (!coverage || !facts.procedureCodes.length || !facts.amountBRL || benefits.isLoading) return null;
  if (!benefits.data) return <Banner tone="neutral" message={FILING_WORDS.noEstimate} />;

  const claim = { ...facts, date: facts.serviceDate ?? today };
  const { figure, capLeftCentavos, warnings } = estimate(claim, coverage, benefits.data);
  const explanation = [
    figure ? words.limitedBy[figure.limitedBy] : FILING_WORDS.noReference,
    capLeftCentavos !== null && words.capLeft(capLeftCentavos),
  ];
  return (
    <View className="gap-8">
      <View accessible role="status" aria-live="polite" className="gap-4 rounded-card bg-brand-tint p-16">
        <Text variant="label" tone="brand">
          {FILING_WORDS.estimate}
        </Text>
        <Text variant="headline">{figure ? formatMoney(figure.centavos) : words.toBeAssessed}</Text>
        <Text variant="note">{explanation.filter(Boolean).join(' ')}</Text>
        <Text variant="caption">{FILING_WORDS.estimateCaveat}</Text>
      </View>
      {warnings.length > 0 && (
        <Banner
          tone="warning"
          message={[...warnings.map(words.warning), FILING_WORDS.warningCaveat].join('\n')}
        />
      )}
    </View>
  );
}
