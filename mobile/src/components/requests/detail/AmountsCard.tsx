import { formatMoney, formatReais } from '@dental/domain/input/money';
import { awardedCentavos } from '@dental/domain/rules/requestActions';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text, type TextTone } from '@/components/ui/Text';
import { TRACKING_WORDS as WORDS } from '@/locales/requests/tracking';
import { Lines } from './Lines';

function Amount({ label, reais, tone }: { label: string; reais: number | null; tone?: TextTone }) {
  if (reais === null) return null;
  return (
    <View accessible className="max-w-full grow">
      <Text variant="note" tone="muted">
        {label}
      </Text>
      <Text variant="strong" tone={tone}>
        {formatReais(reais)}
      </Text>
    </View>
  );
}

/** What was asked, estimated and approved, and why they differ. */
export function AmountsCard({ request, children }: { request: ReimbursementRequest; children: ReactNode }) {
  const { amountBRL, estimatedBRL, approvedBRL, reanalysisOf, reanalyses } = request;
  return (
    <Card role="group" aria-label={WORDS.amounts.title}>
      <View className="flex-row flex-wrap gap-8">
        <Amount label={reanalysisOf ? WORDS.amounts.contested : WORDS.amounts.asked} reais={amountBRL} />
        <Amount label={WORDS.amounts.estimated} reais={estimatedBRL} />
        <Amount label={WORDS.amounts.approved} reais={approvedBRL} tone={approvedBRL ? 'success' : 'ink'} />
      </View>
      {reanalyses.some((each) => each.approvedBRL) && (
        <Text variant="label" tone="success">
          {WORDS.withReanalysis(formatMoney(awardedCentavos(request)))}
        </Text>
      )}
      <Lines request={request} />
      {children}
    </Card>
  );
}
