import type { Benefits } from '@dental/domain/rules/benefits';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { getCoverage, getUsage } from '@/api/coverage';
import { KEYS } from '@/api/keys';
import { useMembership } from './members';

export const coverageQuery = (memberId: string) =>
  queryOptions({ queryKey: KEYS.coverage(memberId), queryFn: () => getCoverage(memberId) });

export const usageQuery = (memberId: string) =>
  queryOptions({ queryKey: KEYS.usage(memberId), queryFn: () => getUsage(memberId) });

export const useCoverage = (memberId: string) => useQuery(coverageQuery(memberId));

/** What the rules on caps, limits and waiting periods need to know of one beneficiary. */
export function useBenefits(memberId: string) {
  const { plan, beneficiaries } = useMembership();
  const coverageStart = beneficiaries.find(({ id }) => id === memberId)?.coverageStart ?? null;
  return useQuery({
    ...usageQuery(memberId),
    select: (usage): Benefits => ({ coverageStart, capBRL: plan.reimbursementCapBRL, usage }),
  });
}
