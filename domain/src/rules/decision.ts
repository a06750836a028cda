import type { ProblemKey } from '../text/problems';
import type { Decision } from '../wire/staffRequests';

type DecisionProblems = Partial<Record<'approvedBRL' | 'reason' | 'pendingDocuments', ProblemKey>>;

/** What an agent's decision lacks, by field. A member is owed a reason for every centavo not paid. */
export function decisionProblems(decision: Omit<Decision, 'version'>, askedBRL: number): DecisionProblems {
  const { status, approvedBRL, reason, pendingDocuments } = decision;
  if (status === 'pending_docs' && !pendingDocuments?.length)
    return { pendingDocuments: 'pendingDocuments.required' };
  if (status === 'denied' && !reason) return { reason: 'reason.denial' };
  if (status !== 'approved') return {};
  if (!approvedBRL) return { approvedBRL: 'amount.positive' };
  if (approvedBRL > askedBRL) return { approvedBRL: 'approved.aboveAsked' };
  return approvedBRL < askedBRL && !reason ? { reason: 'reason.partial' } : {};
}
