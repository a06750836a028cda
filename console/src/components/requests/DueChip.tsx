import { daysBetween } from '@dental/domain/input/dates';
import { isOverdue, whoActsNext } from '@dental/domain/rules/requestStatus';
import type { QueueItem } from '@dental/domain/wire/staffRequests';
import { Clock, TriangleAlert } from 'lucide-react';
import { StatusChip } from '@/components/ui/StatusChip';
import { QUEUE_WORDS } from '@/locales/queue';

const SOON_DAYS = 3;

type DueChipProps = { request: Pick<QueueItem, 'status' | 'paymentState' | 'dueDate'>; today: string };

/** Marks a request that is late, or about to be. */
export function DueChip({ request, today }: DueChipProps) {
  const daysLeft = daysBetween(today, request.dueDate);
  if (isOverdue(request, today))
    return <StatusChip label={QUEUE_WORDS.overdue(-daysLeft)} tone="alert" icon={TriangleAlert} />;
  const isSoon = whoActsNext(request) === 'agent' && daysLeft <= SOON_DAYS;
  return isSoon && <StatusChip label={QUEUE_WORDS.dueIn(daysLeft)} tone="warning" icon={Clock} />;
}
