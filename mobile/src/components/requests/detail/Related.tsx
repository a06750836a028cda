import { formatReais } from '@dental/domain/input/money';
import { REQUEST_STATUS_NAMES } from '@dental/domain/text/requests';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LANGUAGE } from '@/locales/language';
import { TRACKING_WORDS as WORDS } from '@/locales/requests/tracking';
import { routeOfRequest } from '@/utils/routes';

/** The ways to the requests that this one is linked with. */
export function Related({ request }: { request: ReimbursementRequest }) {
  const links: { id: string | null; title: string; detail?: string }[] = [
    ...request.reanalyses.map(({ id, status, approvedBRL }) => ({
      id,
      title: WORDS.seeReanalysis,
      detail: approvedBRL
        ? WORDS.granted(formatReais(approvedBRL))
        : REQUEST_STATUS_NAMES[LANGUAGE][approvedBRL === 0 ? 'nothing_due' : status],
    })),
    { id: request.reanalysisOf, title: WORDS.seeContested },
    { id: request.linkedRefundId, title: WORDS.seeRefund },
    { id: request.priorRequestId, title: WORDS.seePrior },
  ];
  const rows = links.flatMap(({ id, ...words }) =>
    id ? <ListRow key={id} icon={Link} {...words} onPress={() => router.push(routeOfRequest(id))} /> : [],
  );
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
