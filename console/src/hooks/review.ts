import { canMove, movesFrom } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest, RequestEvent } from '@dental/domain/wire/requests';
import type { Decision, Review } from '@dental/domain/wire/staffRequests';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { hasStatus } from '@/api/client';
import { KEYS } from '@/api/keys';
import { moveRequest, readReview } from '@/api/requests';
import { refreshRequests } from '@/services/liveUpdates';
import { serverData } from '@/services/serverData';
import { decisionDrafts } from '@/stores/work';

const reviewQuery = (id: string) => ({ queryKey: KEYS.review(id), queryFn: () => readReview(id), gcTime: 0 });

/** Read once each time it is opened. The version on screen is the one that a decision answers. */
export const useReview = (id: string) => useQuery(reviewQuery(id));

export type Move = Omit<Decision, 'version'>;

export const needsOpening = ({ status }: ReimbursementRequest) => canMove(status, 'in_review', 'agent');

const DECISIONS = ['approved', 'pending_docs', 'denied'] as const;

/** A request that is only submitted is offered the decisions of one in review, and passes through it. */
export function decisionsFor(request: ReimbursementRequest) {
  const moves = movesFrom(needsOpening(request) ? 'in_review' : request.status, 'agent');
  return DECISIONS.filter((status) => moves.includes(status));
}

/** Sends an agent's moves. `overtakenBy` is what others did to the request when it refused one. */
export function useMove(request: ReimbursementRequest) {
  const { id } = request;
  const [overtakenBy, setOvertakenBy] = useState<RequestEvent[]>([]);

  async function send(move: Move) {
    let seen = request;
    const step = async (next: Move) => {
      seen = await moveRequest(id, { ...next, version: seen.version });
      serverData.setQueryData<Review>(KEYS.review(id), (review) => review && { ...review, request: seen });
    };
    setOvertakenBy([]);
    try {
      if (needsOpening(request) && move.status !== 'in_review') await step({ status: 'in_review' });
      await step(move);
      if (move.status !== 'in_review') decisionDrafts.delete(id);
    } catch (error) {
      // A refusal may come from another agent's approval using up the cap, so the estimate is read again too.
      if (hasStatus(error, 409) || hasStatus(error, 422)) {
        const fresh = await serverData.fetchQuery(reviewQuery(id));
        setOvertakenBy(fresh.request.history.slice(seen.history.length));
      }
      throw error;
    }
  }

  return { mutation: useMutation({ mutationFn: send, onSettled: refreshRequests }), overtakenBy };
}

export type StatusChange = ReturnType<typeof useMove>['mutation'];
