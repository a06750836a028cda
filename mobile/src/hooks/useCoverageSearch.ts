import { addDays, type PlainDate } from '@dental/domain/input/dates';
import { searchProcedures } from '@dental/domain/procedures/search';
import { planYear, procedureStanding, type Benefits } from '@dental/domain/rules/benefits';
import { useBenefits, usePlanCoverage } from './coverage';
import { useToday } from './useToday';

// Apart from `coverage`, which the card uses: the search brings the whole table of procedures with it.

export const renewalOf = ({ coverageStart }: Benefits, today: PlainDate) =>
  addDays(planYear(coverageStart, today).to, 1);

/** The plan's procedures by category, or a search's matches with the likeliest first, each with its standing today. */
export function useCoverageSearch(memberId: string, search: string) {
  const coverage = usePlanCoverage();
  const usage = useBenefits(memberId);
  const today = useToday();
  const benefits = usage.data;
  const matches = searchProcedures(coverage.data ?? [], search);
  const rows = benefits
    ? matches.map((item, index) => ({
        item,
        standing: procedureStanding(item, benefits, today),
        renewal: renewalOf(benefits, today),
        heading: search.trim() || item.category === matches[index - 1]?.category ? null : item.category,
      }))
    : [];
  const refetch = () => Promise.all([coverage.refetch(), usage.refetch()]);
  const { data, error, isFetching, dataUpdatedAt } = coverage.data ? usage : coverage;
  return { rows, benefits, query: { data, error, isFetching, dataUpdatedAt, refetch } };
}
