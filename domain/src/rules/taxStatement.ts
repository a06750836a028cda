/** A tax return can be amended for five years. */
const YEARS_BACK = 5;

/** The years on offer, newest first, and the one that a return made today is about. */
export function taxYears(today: string) {
  const thisYear = Number(today.slice(0, 4));
  return { years: Array.from({ length: YEARS_BACK + 1 }, (_, back) => thisYear - back), usual: thisYear - 1 };
}
