import type { RequestStatus } from '@dental/domain/rules/requestStatus';
import { useMutation } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router';
import { KEYS } from '@/api/keys';
import { readQueue, type QueueFilter } from '@/api/requests';
import { useSearches, type QueueView } from '@/stores/work';
import { requestPath } from '@/utils/paths';
import { usePages } from './usePages';

function statusesOf(view: QueueView): RequestStatus[] | undefined {
  if (view === 'all') return undefined;
  return view === 'toDecide' ? ['submitted', 'in_review'] : [view];
}

/** A search looks in every status, until the agent narrows it. */
export const searchQueue = (queue: string) => useSearches.setState({ queue, queueView: null });

export const chooseQueueView = (queueView: QueueView) => useSearches.setState({ queueView });

export function useQueue() {
  const { queue: search, queueView } = useSearches();
  const view = queueView ?? (search ? 'all' : 'toDecide');
  const filter = { statuses: statusesOf(view), search };
  return { search, view, pages: usePages(KEYS.queue(filter), (cursor) => readQueue(filter, cursor)) };
}

async function firstBeyond(passed: string[], filter: QueueFilter, cursor?: string): Promise<string | null> {
  const { items, nextCursor } = await readQueue(filter, cursor);
  const next = items.find(({ id }) => !passed.includes(id));
  return next?.id ?? (nextCursor && firstBeyond(passed, filter, nextCursor));
}

/** What one page of a run through the queue tells the next. */
type Run = { passed?: string[]; hasEnded?: boolean };

export const useRun = (): Run => useLocation().state ?? {};

/** Opens the most urgent request that this run has not yet shown, from the queue as it is now. */
export function useNextRequest(currentId: string) {
  const navigate = useNavigate();
  const passed = [...(useRun().passed ?? []), currentId];
  const { queueView } = useSearches();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => firstBeyond(passed, { statuses: statusesOf(queueView ?? 'toDecide') }),
  });
  const open = (id: string | null) =>
    navigate(id ? requestPath(id) : '/requests', {
      state: (id ? { passed } : { hasEnded: true }) satisfies Run,
    });
  return { go: () => mutate(undefined, { onSuccess: open }), isPending, error };
}
