import type { RequestType } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { useBeneficiary, useMembership } from '@/hooks/members';
import { payoutFacts } from '@/services/outbox/filing';
import { LAST_PAYOUT, readPayout } from '@/stores/drafts/payouts';
import { useDraft } from '@/stores/drafts/store';
import { useRequests } from '../queries';
import { answersFromPrior, blankAnswers, payoutOf, type RequestValues } from './values';

/** Null when there is none, or secure storage cannot be read: the member then types it again. */
function useStoredPayout(id: string) {
  const account = useMembership().member.id;
  const queryFn = () => readPayout(account, id).catch(() => null);
  return useQuery({ queryKey: KEYS.payout(id), queryFn, gcTime: 0 }).data;
}

const hasPayout = (request: ReimbursementRequest) => Boolean(request.bank ?? request.pixKey);

/** What a repeat request is offered. Only the member's own payout data counts. */
export function useLastUsed() {
  const account = useMembership().member.id;
  const requests = useRequests().data ?? [];
  const stored = useStoredPayout(LAST_PAYOUT);
  // The offline copy of the list holds no payout data.
  const onServer = requests.find((request) => request.filedBy === account && hasPayout(request));
  return { dentist: requests[0], payout: onServer ?? (stored && payoutFacts(stored)) };
}

export type Opening = { type?: RequestType; priorId?: string };

/** What the form starts with: its draft, an approved prior request, or nothing. Undefined until that is read. */
export function useOpeningValues(
  id: string,
  { type = 'refund', priorId }: Opening,
): RequestValues | undefined {
  const account = useMembership().member.id;
  const beneficiary = useBeneficiary();
  const draft = useDraft(id);
  const payout = useStoredPayout(id);
  const requests = useRequests();
  if (payout === undefined) return undefined;
  if (draft?.kind === 'request') return { ...draft.answers, ...(payout ?? payoutOf()) };

  if (priorId && requests.isLoading) return undefined;
  const prior = requests.data?.find((request) => request.id === priorId);
  if (!prior) return { ...blankAnswers(type, beneficiary.id), ...payoutOf() };
  return { ...answersFromPrior(prior), ...payoutOf(prior.filedBy === account ? prior : undefined) };
}
