import { coverageQuery, usageQuery } from '@/hooks/coverage';
import { glossaryQuery } from '@/hooks/glossary';
import { insurerQuery, membershipQuery } from '@/hooks/members';
import { treatmentsQuery } from '@/hooks/treatments';
import { startAccountWork } from '@/services/accountWork';
import { followServer } from '@/services/liveUpdates';
import { familyRequestsQuery } from '@/services/requestCache';
import { serverData } from '@/services/serverData';
import { currentAccountId } from '@/stores/session';

/** Reads what must open offline for the whole family, whether or not its screen was ever opened. */
async function keepOffline(accountId: string) {
  await Promise.all([serverData.prefetchQuery(membershipQuery), serverData.prefetchQuery(insurerQuery)]);
  if (currentAccountId() !== accountId) return;
  void serverData.prefetchQuery(glossaryQuery);
  const beneficiaries = serverData.getQueryData(membershipQuery.queryKey)?.beneficiaries ?? [];
  void serverData.prefetchInfiniteQuery(familyRequestsQuery(beneficiaries));
  for (const { id } of beneficiaries) {
    void serverData.prefetchQuery(coverageQuery(id));
    void serverData.prefetchQuery(usageQuery(id));
    void serverData.prefetchQuery(treatmentsQuery(id));
  }
}

/** What runs while a member is signed in. */
export function startMemberServices(accountId: string) {
  const stops = [followServer(() => keepOffline(accountId)), startAccountWork(accountId)];
  return () => stops.forEach((stop) => stop());
}
