import { isSamePayout } from '@dental/domain/rules/payout';
import { useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { getKnownPayouts } from '@/api/payouts';
import { useMembership } from '@/hooks/members';
import { useIsOffline } from '@/stores/connectivity';
import { payoutFacts, type PayoutFacts } from '@/stores/drafts/facts';
import { LAST_PAYOUT, removePayout, savePayout } from '@/stores/drafts/payouts';
import { useRequests, useStoredPayout } from '../queries';
import { payoutOf } from './values';

/** The keychain's copy follows the server, so that it holds no returned data when there is no connection. */
async function readKnownPayouts(account: string) {
  const known = await getKnownPayouts();
  if (known.suggested) void savePayout(account, LAST_PAYOUT, payoutOf(known.suggested));
  else if (known.returned.length) void removePayout(account, LAST_PAYOUT);
  return known;
}

/** The payout data that a new request starts with, and what the bank has returned. */
export function useKnownPayouts() {
  const account = useMembership().member.id;
  const stored = useStoredPayout(LAST_PAYOUT);
  const isOffline = useIsOffline();
  const hasOpenReturn = useRequests().data?.some(
    ({ filedBy, paymentState }) => filedBy === account && paymentState === 'returned',
  );
  const { data: known, isError } = useQuery({
    queryKey: KEYS.payout('known'),
    queryFn: () => readKnownPayouts(account),
    gcTime: 0,
  });

  // With no word from the server, a returned payment is laid to the data that was used last.
  const returned = known?.returned ?? (hasOpenReturn && stored ? [payoutFacts(stored)] : []);
  const fallback = (isOffline || isError) && !hasOpenReturn ? stored : null;
  return {
    usual: known ? known.suggested && payoutOf(known.suggested) : fallback,
    wasReturned: (payout: PayoutFacts) => returned.some((other) => isSamePayout(payout, other)),
  };
}
