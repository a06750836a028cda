import type { RequestType } from '@dental/domain/rules/requestStatus';
import { useBeneficiary, useMembership } from '@/hooks/members';
import { useDraft } from '@/stores/drafts/store';
import { useRequest, useStoredPayout } from '../queries';
import { answersFromPrior, blankAnswers, payoutOf, type RequestValues } from './values';

export type Opening = { type: RequestType; priorId?: string };

/** What the form starts with: its draft, an approved prior request, or nothing. Undefined until that is read. */
export function useOpeningValues(id: string, { type, priorId }: Opening): RequestValues | undefined {
  const account = useMembership().member.id;
  const beneficiary = useBeneficiary();
  const draft = useDraft(id);
  const payout = useStoredPayout(id);
  const { data: prior, isFetching } = useRequest(priorId);
  if (payout === undefined) return undefined;
  if (draft?.kind === 'request') return { ...draft.answers, ...(payout ?? payoutOf()) };
  if (prior)
    return { ...answersFromPrior(prior), ...payoutOf(prior.filedBy === account ? prior : undefined) };
  return isFetching ? undefined : { ...blankAnswers(type, beneficiary.id), ...payoutOf() };
}
