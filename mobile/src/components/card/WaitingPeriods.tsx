import { formatDate } from '@dental/domain/input/dates';
import { procedureStanding } from '@dental/domain/rules/benefits';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useBenefits, usePlanCoverage } from '@/hooks/coverage';
import { useToday } from '@/hooks/useToday';
import { CARD_WORDS as words } from '@/locales/card';

/** The waiting periods that still run, if any. */
export function WaitingPeriods({ memberId }: { memberId: string }) {
  const coverage = usePlanCoverage().data;
  const benefits = useBenefits(memberId).data;
  const today = useToday();
  if (!coverage || !benefits) return null;
  const ends = coverage.flatMap((item) => procedureStanding(item, benefits, today).availableFrom ?? []);
  const lastEnd = ends.sort().at(-1);
  if (!lastEnd) return null;
  return (
    <RowGroup>
      <ListRow
        icon={Hourglass}
        tone="warning"
        title={words.waitingCount(ends.length)}
        detail={words.waitingEnds(formatDate(lastEnd))}
        onPress={() => router.push('/coverage')}
      />
    </RowGroup>
  );
}
