import { dayOf, formatDate } from '@dental/domain/input/dates';
import { formatMoney, formatReais, parseMoney } from '@dental/domain/input/money';
import { isOverdue, whoActsNext } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useBeneficiaryName, useProcedureNames } from '@/hooks/requests/names';
import { useToday } from '@/hooks/useToday';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import type { Draft } from '@/stores/drafts/format';
import { useDraftState } from '@/stores/transfers';
import { routeOfDraft, routeOfRequest } from '@/utils/routes';
import { dueLineOf, lookOfDraft, lookOfStatus, type StatusLook } from '../statusLooks';

type RowProps = {
  look: StatusLook;
  title: string;
  procedureCodes?: string[];
  amount?: string;
  details: (string | false | undefined)[];
  alert?: string;
  onPress: () => void;
};

function Row({ look, title, procedureCodes = [], amount, details, alert, onPress }: RowProps) {
  const procedures = useProcedureNames(procedureCodes).join(', ');
  return (
    <Card onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-8">
        <StatusChip {...look} />
        {amount ? <Text variant="strong">{amount}</Text> : null}
      </View>
      <View className="gap-2">
        <Text className="font-medium" numberOfLines={2}>
          {title}
        </Text>
        {procedures ? (
          <Text variant="note" numberOfLines={1}>
            {procedures}
          </Text>
        ) : null}
        <Text variant="note" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {alert ? (
          <Text variant="note" tone="alert">
            {alert}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

export function RequestRow({ request }: { request: ReimbursementRequest }) {
  const name = useBeneficiaryName(request.memberId);
  const isLate = isOverdue(request, useToday());
  const isAwaited = whoActsNext(request) === 'agent' && !isLate;
  return (
    <Row
      look={lookOfStatus(request.status)}
      title={request.providerName}
      procedureCodes={request.procedureCodes}
      amount={formatReais(request.approvedBRL ?? request.amountBRL)}
      details={[name, isAwaited ? dueLineOf(request) : formatDate(dayOf(request.createdAt))]}
      alert={isLate ? TRACKING_WORDS.overdue : undefined}
      onPress={() => router.push(routeOfRequest(request.id))}
    />
  );
}

export function DraftRow({ draft }: { draft: Draft }) {
  const answers = draft.kind === 'request' ? draft.answers : undefined;
  const name = useBeneficiaryName(answers?.memberId);
  const centavos = parseMoney(answers?.amountBRL ?? '');
  return (
    <Row
      look={lookOfDraft(useDraftState(draft))}
      title={
        draft.kind !== 'request'
          ? SENDING_WORDS.documentsFor(draft.providerName)
          : draft.answers.providerName.trim() || SENDING_WORDS.untitled
      }
      procedureCodes={answers?.lines.map((line) => line.procedureCode)}
      amount={centavos ? formatMoney(centavos) : undefined}
      details={[name, formatDate(dayOf(draft.updatedAt))]}
      alert={draft.refusal?.message}
      onPress={() => router.push(routeOfDraft(draft))}
    />
  );
}
