import { formatDate } from '@dental/domain/input/dates';
import { formatMoney, toCentavos } from '@dental/domain/input/money';
import { capLeft, type Benefits } from '@dental/domain/rules/benefits';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/hooks/members';
import { renewalOf } from '@/hooks/useCoverageSearch';
import { useToday } from '@/hooks/useToday';
import { COVERAGE_WORDS as words } from '@/locales/coverage';

export function CapSummary({ benefits }: { benefits: Benefits }) {
  const { plan } = useMembership();
  const today = useToday();
  const left = capLeft(benefits, today);
  if (!plan.reimbursementCovered) return <Banner title={words.noReimbursement} message={words.networkOnly} />;
  if (left === null) return <Banner tone="brand" message={words.noCap} />;

  const cap = toCentavos(benefits.capBRL ?? 0);
  const renewal = renewalOf(benefits, today);
  return (
    <Card accessible>
      <View>
        <Text variant="label" tone="muted">
          {words.capTitle}
        </Text>
        <Text variant="headline" tone="brand">
          {formatMoney(left)}
        </Text>
        <Text variant="note" tone="muted">
          {words.capOf(formatMoney(cap), formatDate(renewal))}
        </Text>
      </View>
      <View className="h-8 flex-row overflow-hidden rounded-pill bg-line">
        <View className="rounded-pill bg-brand" style={{ flexGrow: left }} />
        <View style={{ flexGrow: cap - left }} />
      </View>
    </Card>
  );
}
