import { useSession } from './session';

export type DecisionDraft = {
  status: 'approved' | 'pending_docs' | 'denied';
  amount: string;
  reason: string;
  note: string;
  /** One missing document a line. */
  documents: string;
};

// What an agent has typed and not sent. It stays in memory through a look at another page or an expired sign-in.
export const decisionDrafts = new Map<string, DecisionDraft>();
export const replyDrafts = new Map<string, string>();

let authorId = useSession.getState().grant?.account.id;

useSession.subscribe(({ grant, hasExpired }) => {
  if (hasExpired || grant?.account.id === authorId) return;
  authorId = grant?.account.id;
  decisionDrafts.clear();
  replyDrafts.clear();
});
