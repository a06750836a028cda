import History from 'lucide-react-native/icons/history';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** Fills a step in from the last request, in one tap. */
export function Offer(props: { title: string; detail?: string; onPress: () => void }) {
  return (
    <RowGroup>
      <ListRow icon={History} trailing={false} {...props} />
    </RowGroup>
  );
}
