import { coverageEndOf, type Benefits } from '@dental/domain/rules/benefits';
import type { Coverage, Usage } from '@dental/domain/wire/coverage';
import { useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { readKept } from '@/services/kept/changes';
import { useMembership } from './members';

/** The family shares one plan, and so one list of procedures. */
export const usePlanCoverage = () => useQuery({ queryKey: KEYS.coverage, queryFn: readKept<Coverage[]> });

/** What the rules on caps, limits and waiting periods need to know of one beneficiary. */
export function useBenefits(memberId: string) {
  const { plan, beneficiaries } = useMembership();
  const person = beneficiaries.find(({ id }) => id === memberId);
  const cover = {
    coverageStart: person?.coverageStart ?? null,
    coverageEnd: person && coverageEndOf(person),
  };
  return useQuery({
    queryKey: KEYS.usage(memberId),
    queryFn: readKept<Usage[]>,
    select: (usage): Benefits => ({ ...cover, capBRL: plan.reimbursementCapBRL, usage }),
  });
}
