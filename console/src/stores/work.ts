import type { RequestStatus } from '@dental/domain/rules/requestStatus';
import { create } from 'zustand';
import { forgetReplies } from './replies';
import { useSession } from './session';

// What an agent has typed or chosen, kept through a look at another page or an expired sign-in.
// It names members, so it lives in memory and never in storage or in the address.

/** An approval, or the correction of one. */
export type AwardDraft = {
  isByLine: boolean;
  amount: string;
  lines: { amount: string; reason: string }[];
  reason: string;
  justification: string;
};

export type DecisionDraft = AwardDraft & {
  status: 'approved' | 'pending_docs' | 'denied';
  denial: string;
  /** One missing document a line. */
  documents: string;
  note: string;
};

export const decisionDrafts = new Map<string, DecisionDraft>();

export type QueueView = RequestStatus | 'toDecide' | 'forAdmin' | 'all';

type Searches = { queue: string; queueView: QueueView | null; members: string; audit: string };

export const useSearches = create<Searches>(() => ({ queue: '', queueView: null, members: '', audit: '' }));

let authorId = useSession.getState().grant?.account.id;

useSession.subscribe(({ grant, hasExpired }) => {
  if (!grant && hasExpired) return;
  if (grant?.account.id === authorId) return;
  authorId = grant?.account.id;
  decisionDrafts.clear();
  forgetReplies();
  useSearches.setState(useSearches.getInitialState());
});
