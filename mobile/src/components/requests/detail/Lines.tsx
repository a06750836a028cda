import { formatReais } from '@dental/domain/input/money';
import { DROPPED_STATUSES } from '@dental/domain/rules/requestStatus';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import type { ReimbursementRequest, RequestLine } from '@dental/domain/wire/requests';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { LANGUAGE } from '@/locales/language';
import { PROCEDURE_WORDS } from '@/locales/requests/procedures';
import { TRACKING_WORDS as WORDS } from '@/locales/requests/tracking';
import { namesOf } from '@/utils/procedureNames';

/** An agent's own amount is explained by their words alone. */
const causeOf = ({ cause, reason }: RequestLine) =>
  reason ??
  (cause && cause !== 'amount' && cause !== 'decision' ? ESTIMATE_WORDS[LANGUAGE].limitedBy[cause] : null);

function Line({ line, hasAmounts }: { line: RequestLine; hasAmounts: boolean }) {
  const { tooth, estimatedBRL, approvedBRL } = line;
  const amounts = [
    estimatedBRL !== null &&
      estimatedBRL !== approvedBRL &&
      `${WORDS.amounts.estimated} ${formatReais(estimatedBRL)}`,
    approvedBRL !== null && `${WORDS.amounts.approved} ${formatReais(approvedBRL)}`,
  ].filter(Boolean);
  const { title, official } = namesOf(line);
  const cause = causeOf(line);
  const isCut = approvedBRL !== null && approvedBRL < (estimatedBRL ?? 0);
  return (
    <View role="listitem" accessible className="gap-2 border-t border-line pt-12">
      <Text variant="label" className="font-semibold">
        {[title, tooth && PROCEDURE_WORDS.teeth([tooth])].filter(Boolean).join(' · ')}
      </Text>
      {official && (
        <Text variant="caption" tone="muted">
          {official}
        </Text>
      )}
      {hasAmounts && amounts.length > 0 && <Text variant="note">{amounts.join(' · ')}</Text>}
      {hasAmounts && cause ? (
        <Text variant="note" tone={isCut ? 'warning' : 'muted'}>
          {cause}
        </Text>
      ) : null}
    </View>
  );
}

/** Each line with its amount and its cause, then what the decision says beyond those. */
export function Lines({ request }: { request: ReimbursementRequest }) {
  const { lines, teeth, status, amountBRL, approvedBRL, reason } = request;
  const causes = lines.map(causeOf);
  const unsaid = reason?.split('\n').filter((sentence) => !causes.includes(sentence));
  const unpaired = teeth.filter((tooth) => !lines.some((line) => line.tooth === tooth));
  return (
    <>
      <View role="list" className="gap-12">
        {lines.map((line, at) => (
          <Line key={at} line={line} hasAmounts={!DROPPED_STATUSES.includes(status)} />
        ))}
      </View>
      {unpaired.length > 0 && <Text variant="note">{PROCEDURE_WORDS.teeth(unpaired)}</Text>}
      {approvedBRL !== null && (
        <ValueRow
          label={approvedBRL < amountBRL ? WORDS.difference : WORDS.reason}
          value={unsaid?.join('\n')}
        />
      )}
    </>
  );
}
