import { formatDate, type PlainDate } from '@dental/domain/input/dates';
import { formatReais } from '@dental/domain/input/money';
import type { ProcedureStanding } from '@dental/domain/rules/benefits';
import type { Coverage } from '@dental/domain/wire/coverage';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/hooks/members';
import { COVERAGE_WORDS as words } from '@/locales/coverage';
import { namesOf } from '@/utils/procedureNames';

type ProcedureCardProps = {
  item: Coverage;
  standing: ProcedureStanding;
  isStartKnown: boolean;
  isCardValid: boolean;
  /** When the yearly limits start anew. */
  renewal: PlainDate;
};

/** "Available" is said only where it is certain. */
function Availability({ item, standing, isStartKnown, isCardValid, renewal }: ProcedureCardProps) {
  if (standing.availableFrom) {
    return (
      <StatusChip
        tone="warning"
        icon={Hourglass}
        label={words.availableFrom(formatDate(standing.availableFrom))}
      />
    );
  }
  if (standing.timesLeft === 0)
    return <StatusChip tone="warning" icon={Repeat} label={words.availableAgain(formatDate(renewal))} />;
  const isCertain = isCardValid && (isStartKnown || item.waitingDays === 0);
  return isCertain ? <StatusChip tone="success" icon={Check} label={words.available} /> : null;
}

function Fact({ icon, text }: { icon: Glyph; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-4">
      <Icon icon={icon} size={16} tone="muted" />
      <Text variant="note" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function waitingWords({ item, standing, isStartKnown }: ProcedureCardProps) {
  if (item.waitingDays === 0) return words.noWaiting;
  return isStartKnown && !standing.availableFrom ? words.waitingOver : words.waitingDays(item.waitingDays);
}

const refundWords = ({ referenceValueBRL }: Coverage) =>
  referenceValueBRL === null ? words.reimbursable : words.reimbursableUpTo(formatReais(referenceValueBRL));

export function ProcedureCard(props: ProcedureCardProps) {
  const { item, standing } = props;
  const { title, official } = namesOf(item);
  const isReimbursable = useMembership().plan.reimbursementCovered && item.reimbursable;
  return (
    <Card accessible role="article" testID={`procedure-${item.procedureCode}`}>
      <View className="gap-4">
        <Text variant="strong">{title}</Text>
        {official ? <Text variant="note">{official}</Text> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-4">
          <Text variant="note" tone="muted">
            {words.code(item.procedureCode)}
          </Text>
          <Availability {...props} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-16 gap-y-4 border-t border-line pt-12">
        <Fact icon={Hourglass} text={waitingWords(props)} />
        <Fact
          icon={Repeat}
          text={item.yearlyLimit === null ? words.noLimit : words.used(standing.timesUsed, item.yearlyLimit)}
        />
        <Fact icon={Banknote} text={isReimbursable ? refundWords(item) : words.notReimbursable} />
      </View>
    </Card>
  );
}
