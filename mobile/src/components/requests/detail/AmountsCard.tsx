import { formatReais } from '@dental/domain/input/money';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text, type TextTone } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { ProtocolRow } from '../ProtocolRow';

function Amount({ label, reais, tone }: { label: string; reais: number; tone?: TextTone }) {
  return (
    <View accessible className="min-w-[40%] max-w-full grow">
      <Text variant="note" tone="muted">
        {label}
      </Text>
      <Text variant="heading" role="none" tone={tone}>
        {formatReais(reais)}
      </Text>
    </View>
  );
}

/** What was asked, what was approved and why they differ, with the protocol number. */
export function AmountsCard({ request }: { request: ReimbursementRequest }) {
  const { amountBRL, approvedBRL, reason, protocol } = request;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-12">
        <Amount label={TRACKING_WORDS.asked} reais={amountBRL} />
        {approvedBRL !== null && (
          <Amount label={TRACKING_WORDS.approved} reais={approvedBRL} tone="success" />
        )}
      </View>
      {approvedBRL !== null && (
        <ValueRow
          label={approvedBRL < amountBRL ? TRACKING_WORDS.difference : TRACKING_WORDS.reason}
          value={reason}
        />
      )}
      <View className="border-t border-line pt-12">
        <ProtocolRow protocol={protocol} />
      </View>
    </Card>
  );
}
