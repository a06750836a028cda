import { commonProcedures } from '@dental/domain/procedures/catalogue';
import { searchProcedures } from '@dental/domain/procedures/search';
import type { Coverage } from '@dental/domain/wire/coverage';
import { usePlanCoverage } from '@/hooks/coverage';
import { PROCEDURE_WORDS as words } from '@/locales/requests/procedures';
import { useRequests } from '../queries';

/** A plan may list hundreds, and a search finds the rest. */
const MOST_SHOWN = 50;
const MOST_RECENT = 3;

type Listing = { heading: string; item: Coverage };

const under = (heading: string, items: Coverage[]) => items.map((item): Listing => ({ heading, item }));

/** Each procedure under the first heading that fits it. */
function browse(plan: Coverage[], suggestedCodes: string[], recentCodes: string[]) {
  const withCodes = (codes: string[]) =>
    [...new Set(codes)].flatMap((code) => plan.find((item) => item.procedureCode === code) ?? []);
  const listed = new Set<Coverage>();
  return [
    ...under(words.onReceipt, withCodes(suggestedCodes)),
    ...under(words.recent, withCodes(recentCodes).slice(0, MOST_RECENT)),
    ...under(words.common, commonProcedures(plan.filter((item) => item.reimbursable))),
    ...plan.map((item) => ({ heading: item.category, item })),
  ].filter(({ item }) => !listed.has(item) && listed.add(item));
}

/** What the picker lists: a search's matches, or else the likeliest procedures and then all, under headings. */
export function useProcedureChoices(query: string, suggestedCodes: string[]) {
  const coverage = usePlanCoverage();
  const recentCodes = useRequests().data?.flatMap((request) => request.procedureCodes) ?? [];
  const plan = coverage.data ?? [];
  const all = query.trim()
    ? under('', searchProcedures(plan, query))
    : browse(plan, suggestedCodes, recentCodes);
  const shown = all.slice(0, MOST_SHOWN);
  const sections = [...new Set(shown.map(({ heading }) => heading))].map((heading) => ({
    heading,
    items: shown.flatMap((listing) => (listing.heading === heading ? listing.item : [])),
  }));
  const [first, second] = all;
  const onlyMatch = first?.item.reimbursable && !second ? first.item.procedureCode : null;
  return { coverage, sections, hasMore: all.length > MOST_SHOWN, onlyMatch };
}

export type ProcedureChoices = ReturnType<typeof useProcedureChoices>;
