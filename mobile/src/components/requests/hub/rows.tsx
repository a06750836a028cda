import { formatMoney, formatReais, parseMoney, sumOf } from '@dental/domain/input/money';
import type { Line } from '@dental/domain/rules/lines';
import { liveReanalysis } from '@dental/domain/rules/requestActions';
import { isOverdue, standingOf, whoActsNext } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useProcedures } from '@/hooks/requests/form/lines';
import { useBeneficiaryName } from '@/hooks/requests/names';
import { useToday } from '@/hooks/useToday';
import { FOLLOW_UP_WORDS } from '@/locales/requests/followUps';
import { HUB_WORDS } from '@/locales/requests/hub';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import type { Draft } from '@/stores/drafts/format';
import { useDraftState } from '@/stores/transfers';
import { formatDay } from '@/utils/instants';
import { routeOfDraft, routeOfRequest } from '@/utils/routes';
import { dueLineOf, lookOfDraft, lookOfStatus, type StatusLook } from '../statusLooks';
import { countedName } from '../useDescription';

type RowProps = {
  look: StatusLook;
  title: string;
  lines?: Line[];
  amount?: string;
  /** What was asked, where the amount is less. */
  outOf?: string;
  details: (string | false | undefined)[];
  alert?: string;
  onPress: () => void;
};

function Row({ look, title, lines = [], amount, outOf, details, alert, onPress }: RowProps) {
  const procedures = useProcedures(lines).map(countedName).join(', ');
  return (
    <Card onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-8">
        <StatusChip {...look} />
        <View className="ml-auto items-end">
          {amount ? <Text variant="strong">{amount}</Text> : null}
          {outOf ? (
            <Text variant="caption" tone="muted">
              {HUB_WORDS.outOf(outOf)}
            </Text>
          ) : null}
        </View>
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
  const { amountBRL, approvedBRL, providerName } = request;
  const grantedBRL = sumOf(request.reanalyses.map((each) => each.approvedBRL ?? 0));
  const isAwaited = whoActsNext(request) === 'agent' && !isLate;
  return (
    <Row
      look={lookOfStatus(standingOf(request))}
      title={request.reanalysisOf ? `${FOLLOW_UP_WORDS.reanalysis.name} · ${providerName}` : providerName}
      lines={request.lines}
      amount={formatReais(approvedBRL ?? amountBRL)}
      outOf={approvedBRL !== null && approvedBRL < amountBRL ? formatReais(amountBRL) : undefined}
      details={[
        name,
        isAwaited ? dueLineOf(request) : formatDay(request.createdAt),
        liveReanalysis(request) && HUB_WORDS.inReanalysis,
        grantedBRL > 0 && TRACKING_WORDS.granted(formatReais(grantedBRL)),
      ]}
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
          ? `${FOLLOW_UP_WORDS[draft.kind].name} · ${draft.providerName}`
          : draft.answers.providerName.trim() || SENDING_WORDS.untitled
      }
      lines={answers?.lines}
      amount={centavos ? formatMoney(centavos) : undefined}
      details={[name, formatDay(draft.updatedAt)]}
      alert={draft.refusal?.message}
      onPress={() => router.push(routeOfDraft(draft))}
    />
  );
}
