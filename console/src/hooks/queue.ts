import { DECIDABLE_STATUSES } from '@dental/domain/rules/requestStatus';
import { useMutation } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router';
import { KEYS } from '@/api/keys';
import { readQueue, takeNextRequest, type QueueFilter } from '@/api/requests';
import { useSearches, type QueueView } from '@/stores/work';
import { requestPath } from '@/utils/paths';
import { useIsAdmin } from './session';
import { usePages } from './usePages';

const TO_DECIDE: QueueFilter = { statuses: DECIDABLE_STATUSES };
const FOR_ADMIN: QueueFilter = { ...TO_DECIDE, waitsFor: 'admin' };

function filterOf(view: QueueView): QueueFilter {
  if (view === 'toDecide') return TO_DECIDE;
  if (view === 'forAdmin') return FOR_ADMIN;
  return view === 'all' ? {} : { statuses: [view] };
}

/** A search looks in every status, until the agent narrows it. */
export const searchQueue = (queue: string) => useSearches.setState({ queue, queueView: null });

export const chooseQueueView = (queueView: QueueView) => useSearches.setState({ queueView });

function useQueueChoice() {
  const { queue: search, queueView } = useSearches();
  const view = queueView ?? (search ? 'all' : 'toDecide');
  return { search, view, filter: { ...filterOf(view), search } };
}

const useQueuePages = (filter: QueueFilter, enabled = true) =>
  usePages(KEYS.queue(filter), (cursor) => readQueue(filter, cursor), { enabled });

export function useQueue() {
  const { search, view, filter } = useQueueChoice();
  return { search, view, pages: useQueuePages(filter) };
}

/** How many requests wait for this administrator, as "3" or "50+". Null when none does. */
export function useAdminBacklog() {
  const { items, query } = useQueuePages(FOR_ADMIN, useIsAdmin());
  return items.length ? `${items.length}${query.hasNextPage ? '+' : ''}` : null;
}

const RUN_ENDED = 'runEnded';

export const useHasRunEnded = () => useLocation().state === RUN_ENDED;

/** Opens the following request of the queue's search that no colleague has open. */
export function useNextRequest(currentId: string) {
  const navigate = useNavigate();
  const { filter } = useQueueChoice();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => takeNextRequest(filter, currentId) });
  const open = ({ id }: { id: string | null }) =>
    id ? navigate(requestPath(id)) : navigate('/requests', { state: RUN_ENDED });
  return { go: () => isPending || mutate(undefined, { onSuccess: open }), isPending, error };
}
