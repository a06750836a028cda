import { coverageQuery, usageQuery } from '@/hooks/coverage';
import { glossaryQuery } from '@/hooks/glossary';
import { insurerQuery, membershipQuery } from '@/hooks/members';
import { treatmentsQuery } from '@/hooks/treatments';
import { followServer } from '@/services/liveUpdates';
import { serverData } from '@/services/serverData';
import { currentAccountId } from '@/stores/session';

/** Reads what must open offline for the whole family, whether or not its screen was ever opened. */
async function keepOffline(accountId: string) {
  await Promise.all([serverData.prefetchQuery(membershipQuery), serverData.prefetchQuery(insurerQuery)]);
  if (currentAccountId() !== accountId) return;
  void serverData.prefetchQuery(glossaryQuery);
  for (const { id } of serverData.getQueryData(membershipQuery.queryKey)?.beneficiaries ?? []) {
    void serverData.prefetchQuery(coverageQuery(id));
    void serverData.prefetchQuery(usageQuery(id));
    void serverData.prefetchQuery(treatmentsQuery(id));
  }
}

/** What runs while a member is signed in. */
export function startMemberServices(accountId: string) {
  const stops = [followServer(() => keepOffline(accountId))];
  return () => stops.forEach((stop) => stop());
}
