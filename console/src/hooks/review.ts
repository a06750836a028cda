import { canMove, movesFrom } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest, RequestEvent } from '@dental/domain/wire/requests';
import { VIEWING_SECONDS, type Review } from '@dental/domain/wire/staffRequests';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { hasStatus } from '@/api/client';
import { KEYS } from '@/api/keys';
import { actOn, endViewing, markViewing, readReview, type Action } from '@/api/requests';
import { refreshRequests } from '@/services/liveUpdates';
import { serverData } from '@/services/serverData';
import { decisionDrafts } from '@/stores/work';

const reviewQuery = (id: string) => ({ queryKey: KEYS.review(id), queryFn: () => readReview(id), gcTime: 0 });

const POLL_MS = 3000;

/** Read when it is opened, after each action and while a reading or a mail is under way. A decision answers the version on screen. */
export const useReview = (id: string) =>
  useQuery({
    ...reviewQuery(id),
    refetchInterval: ({ state: { data } }) =>
      (data?.receipt.isReading || data?.mail?.state === 'waiting') && POLL_MS,
  });

export const needsOpening = ({ status }: ReimbursementRequest) => canMove(status, 'in_review', 'agent');

const DECISIONS = ['approved', 'pending_docs', 'denied'] as const;

/** A request that is only submitted is offered the decisions of one in review, and passes through it. */
export function decisionsFor(request: ReimbursementRequest) {
  const moves = movesFrom(needsOpening(request) ? 'in_review' : request.status, 'agent');
  return DECISIONS.filter((status) => moves.includes(status));
}

/** Keeps colleagues' "Next" away from an undecided request, for as long as its tab is in sight. */
export function useViewing(request: ReimbursementRequest) {
  const { id } = request;
  const isUndecided = decisionsFor(request).length > 0;
  useQuery({
    queryKey: KEYS.viewing(id),
    queryFn: () => markViewing(id).then(() => null),
    enabled: isUndecided,
    refetchInterval: (VIEWING_SECONDS * 1000) / 3,
    refetchOnWindowFocus: true,
    gcTime: 0,
  });
  // A mark that cannot be ended runs out by itself.
  useEffect(() => (isUndecided ? () => void endViewing(id).catch(() => {}) : undefined), [id, isUndecided]);
}

/** Sends what staff do to a request. `overtakenBy` is what others did to it when it refused. */
export function useActing(request: ReimbursementRequest) {
  const { id } = request;
  const [overtakenBy, setOvertakenBy] = useState<RequestEvent[]>([]);

  async function send(action: Action) {
    const isDecision = action.route === 'status' && action.body.status !== 'in_review';
    let seen = request;
    const step = async (next: Action) => {
      seen = await actOn(seen, next);
      serverData.setQueryData<Review>(KEYS.review(id), (review) => review && { ...review, request: seen });
    };
    setOvertakenBy([]);
    try {
      if (isDecision && needsOpening(request)) await step({ route: 'status', body: { status: 'in_review' } });
      await step(action);
      if (isDecision) decisionDrafts.delete(id);
      void serverData.invalidateQueries({ queryKey: KEYS.review(id) });
    } catch (error) {
      // A refusal may come from another agent's approval using up the cap, so the estimate is read again too.
      if (hasStatus(error, 409) || hasStatus(error, 422)) {
        const fresh = await serverData.fetchQuery(reviewQuery(id));
        setOvertakenBy(fresh.request.history.slice(seen.history.length));
      }
      throw error;
    }
  }

  return { ...useMutation({ mutationFn: send, onSettled: refreshRequests }), overtakenBy };
}

export type Acting = ReturnType<typeof useActing>;
