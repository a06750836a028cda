import { formatDate } from '@dental/domain/input/dates';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCoverageSearch } from '@/hooks/coverage';
import { CARD_WORDS as words } from '@/locales/card';

/** The waiting periods that still run, if any. */
export function WaitingPeriods({ memberId }: { memberId: string }) {
  const ends = useCoverageSearch(memberId, '').rows.flatMap(({ standing }) => standing.availableFrom ?? []);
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
