import { addDays, type PlainDate } from '../input/dates';
import { sumOf, toCentavos, toReais } from '../input/money';
import type { Coverage, Usage } from '../wire/coverage';

/** All that decides what one beneficiary may still use. */
export type Benefits = {
  coverageStart: PlainDate | null;
  coverageEnd?: PlainDate;
  capBRL: number | null;
  usage: Usage[];
};

/** The last day on which care is covered. */
export const coverageEndOf = ({
  validUntil,
  endedOn,
}: {
  validUntil: PlainDate;
  endedOn?: PlainDate | null;
}) => (endedOn && endedOn < validUntil ? endedOn : validUntil);

export type ProcedureTerms = Pick<
  Coverage,
  'procedureCode' | 'name' | 'waitingDays' | 'yearlyLimit' | 'referenceValueBRL'
>;

/** The calendar year in which the plan year of `date` began. */
const firstYearOf = (coverageStart: PlainDate | null, date: PlainDate) =>
  Number(date.slice(0, 4)) - Number(date.slice(5) < (coverageStart?.slice(5) ?? ''));

/** The first and last day of the plan year that holds `date`; the calendar year where no start is known. */
export function planYear(coverageStart: PlainDate | null, date: PlainDate) {
  const [month = 1, day = 1] = coverageStart?.split('-').slice(1).map(Number) ?? [];
  // 29 February rolls over to 1 March in other years.
  const anniversary = (year: number) => new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
  const firstYear = firstYearOf(coverageStart, date);
  return { from: anniversary(firstYear), to: addDays(anniversary(firstYear + 1), -1) };
}

function usageInYear({ coverageStart, usage }: Pick<Benefits, 'coverageStart' | 'usage'>, date: PlainDate) {
  const firstYear = firstYearOf(coverageStart, date);
  return usage.filter((use) => firstYearOf(coverageStart, use.date) === firstYear);
}

const spentIn = (usage: Usage[]) => sumOf(usage.map(({ reimbursedBRL }) => toCentavos(reimbursedBRL)));

/** One entry a plan year, which counts as the uses do and tells none's day, amount or dentist. */
export function yearlyTotals(coverageStart: PlainDate | null, usage: Usage[]): Usage[] {
  const firstDays = new Set(usage.map(({ date }) => planYear(coverageStart, date).from));
  return [...firstDays].map((date) => {
    const inYear = usageInYear({ coverageStart, usage }, date);
    const procedureCodes = inYear.flatMap((use) => use.procedureCodes).sort();
    return { date, procedureCodes, reimbursedBRL: toReais(spentIn(inYear)) };
  });
}

/** Centavos left of the cap in the plan year of `date`; null when the plan has no cap. */
export function capLeft(benefits: Benefits, date: PlainDate): number | null {
  if (benefits.capBRL === null) return null;
  return Math.max(0, toCentavos(benefits.capBRL) - spentIn(usageInYear(benefits, date)));
}

export type ProcedureStanding = {
  /** The day the waiting period ends, while it still runs. Unknown without a coverage start. */
  availableFrom: PlainDate | null;
  timesUsed: number;
  /** Null when the procedure has no yearly limit. */
  timesLeft: number | null;
};

export function procedureStanding(
  item: ProcedureTerms,
  benefits: Benefits,
  date: PlainDate,
): ProcedureStanding {
  const waitEnds = benefits.coverageStart && addDays(benefits.coverageStart, item.waitingDays);
  const timesUsed = usageInYear(benefits, date)
    .flatMap((use) => use.procedureCodes)
    .filter((code) => code === item.procedureCode).length;
  return {
    availableFrom: waitEnds && waitEnds > date ? waitEnds : null,
    timesUsed,
    timesLeft: item.yearlyLimit === null ? null : Math.max(0, item.yearlyLimit - timesUsed),
  };
}
