import type { RequestType } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useBeneficiary } from '@/hooks/members';
import type { Answers } from '@/stores/drafts/format';
import { useDraft } from '@/stores/drafts/store';
import { usePromisedBRL, useRequest, useStoredPayout } from '../queries';
import { answersIn } from './draft';
import { answersOf, blankAnswers, payoutOf, type RequestValues } from './values';

/** What a new draft is made from: an approved prior request, a request to repeat, or neither. */
export type Origin = { type: RequestType; priorId?: string; repeatedId?: string };
export type Opening = { values: RequestValues; copied: Partial<Answers> };

const refundOf = (prior: ReimbursementRequest, amountBRL: number | null): Partial<Answers> => ({
  ...answersOf({ ...prior, amountBRL }),
  type: 'refund',
  priorRequestId: prior.id,
});

const repeatOf = (request: ReimbursementRequest): Partial<Answers> => ({
  ...answersOf({ ...request, serviceDate: null }),
  type: request.type,
});

/** What the form starts with. Undefined until that is read. */
export function useOpening(id: string, { type, priorId, repeatedId }: Origin): Opening | undefined {
  const beneficiary = useBeneficiary();
  const draft = useDraft(id);
  const payout = useStoredPayout(id);
  const { data: earlier, isFetching } = useRequest(priorId ?? repeatedId);
  const promisedBRL = usePromisedBRL(priorId);
  if (payout === undefined) return undefined;
  if (draft?.kind === 'request') {
    return { values: { ...answersIn(draft), ...(payout ?? payoutOf()) }, copied: draft.copied };
  }
  if (!earlier && isFetching) return undefined;
  const copied = earlier ? (priorId ? refundOf(earlier, promisedBRL) : repeatOf(earlier)) : {};
  return { values: { ...blankAnswers(type, beneficiary.id), ...copied, ...payoutOf() }, copied };
}
