import { procedureStanding, type Benefits } from '@dental/domain/rules/benefits';
import { searchBy } from '@dental/domain/text/search';
import type { Coverage, Usage } from '@dental/domain/wire/coverage';
import { useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { readKept } from '@/services/kept/changes';
import { useMembership } from './members';
import { useToday } from './useToday';

/** The family shares one plan, and so one list of procedures. */
export const usePlanCoverage = () => useQuery({ queryKey: KEYS.coverage, queryFn: readKept<Coverage[]> });

/** What the rules on caps, limits and waiting periods need to know of one beneficiary. */
export function useBenefits(memberId: string) {
  const { plan, beneficiaries } = useMembership();
  const coverageStart = beneficiaries.find(({ id }) => id === memberId)?.coverageStart ?? null;
  return useQuery({
    queryKey: KEYS.usage(memberId),
    queryFn: readKept<Usage[]>,
    select: (usage): Benefits => ({ coverageStart, capBRL: plan.reimbursementCapBRL, usage }),
  });
}

/** The procedures that match a search, each with its standing today. The first of a category carries its heading. */
export function useCoverageSearch(memberId: string, search: string) {
  const coverage = usePlanCoverage();
  const usage = useBenefits(memberId);
  const today = useToday();
  const benefits = usage.data;
  const matches = searchBy(
    coverage.data ?? [],
    search,
    (item) => `${item.name} ${item.procedureCode} ${item.category}`,
  );
  const rows = benefits
    ? matches.map((item, index) => ({
        item,
        standing: procedureStanding(item, benefits, today),
        heading: item.category === matches[index - 1]?.category ? null : item.category,
      }))
    : [];
  const refetch = () => Promise.all([coverage.refetch(), usage.refetch()]);
  const { data, error, isFetching, dataUpdatedAt } = coverage.data ? usage : coverage;
  return { rows, benefits, query: { data, error, isFetching, dataUpdatedAt, refetch } };
}
