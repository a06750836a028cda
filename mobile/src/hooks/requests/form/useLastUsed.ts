import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useMembership } from '@/hooks/members';
import { payoutFacts } from '@/stores/drafts/facts';
import { LAST_PAYOUT } from '@/stores/drafts/payouts';
import { useRequests, useStoredPayout } from '../queries';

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
