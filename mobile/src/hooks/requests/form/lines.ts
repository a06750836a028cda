import type { Line } from '@dental/domain/rules/lines';
import { countEach } from '@dental/domain/text/countEach';
import { usePlanCoverage } from '@/hooks/coverage';
import { namesOf } from '@/utils/procedureNames';

export const teethOf = (lines: Line[], code: string | null) =>
  lines.flatMap(({ procedureCode, tooth }) => (procedureCode === code && tooth ? tooth : []));

export const withOneMore = (lines: Line[], procedureCode: string) => [
  ...lines,
  { procedureCode, tooth: null },
];

export function withOneLess(lines: Line[], code: string) {
  const last = lines.findLastIndex((line) => line.procedureCode === code);
  return lines.filter((_, index) => index !== last);
}

export const without = (lines: Line[], code: string) => lines.filter((line) => line.procedureCode !== code);

/** The procedure becomes one line a tooth, where it stood. */
export function withTeeth(lines: Line[], procedureCode: string, teeth: number[]) {
  if (teeth.join() === teethOf(lines, procedureCode).join()) return lines;
  const first = lines.findIndex((line) => line.procedureCode === procedureCode);
  const own = (teeth.length ? [...new Set(teeth)] : [null]).map((tooth) => ({ procedureCode, tooth }));
  return [...lines.slice(0, first), ...own, ...without(lines.slice(first), procedureCode)];
}

/** Each procedure once, with its names, count and teeth. A filed line keeps the name that it was filed under. */
export function useProcedures(lines: (Line & { name?: string })[]) {
  const coverage = usePlanCoverage().data;
  return countEach(lines.map((line) => line.procedureCode)).map(({ item: code, count }) => {
    const item = coverage?.find(({ procedureCode }) => procedureCode === code);
    const name = lines.find((line) => line.procedureCode === code)?.name ?? item?.name ?? code;
    return {
      ...namesOf({ procedureCode: code, name }),
      code,
      count,
      teeth: teethOf(lines, code),
      bar: coverage && !item?.reimbursable ? (item ? 'networkOnly' : 'notInPlan') : null,
    } as const;
  });
}

export type ChosenProcedure = ReturnType<typeof useProcedures>[number];
