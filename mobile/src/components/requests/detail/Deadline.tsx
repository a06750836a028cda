import { formatDate } from '@dental/domain/input/dates';
import { isOverdue, whoActsNext } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { dueLineOf } from '../statusLooks';
import { SupportButton } from '../SupportButton';

/** By when the next step is due. A request that waits for the member is not the insurer's delay. */
export function Deadline({ request }: { request: ReimbursementRequest }) {
  const today = useToday();
  const actor = whoActsNext(request);
  const date = formatDate(request.dueDate);
  if (!actor || request.paymentState === 'returned') return null;
  if (request.dueDate >= today) {
    return actor === 'agent' ? (
      <Text variant="strong">{dueLineOf(request)}</Text>
    ) : (
      <Text variant="note" tone="muted">
        {TRACKING_WORDS.sendSoon(date)}
      </Text>
    );
  }
  return (
    <>
      {isOverdue(request, today) ? (
        <Banner tone="alert" title={TRACKING_WORDS.overdue} message={TRACKING_WORDS.late(date)} />
      ) : (
        <Banner tone="warning" message={TRACKING_WORDS.lateForDocuments(date)} />
      )}
      <SupportButton />
    </>
  );
}
