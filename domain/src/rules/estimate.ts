import type { PlainDate } from '../input/dates';
import { toCentavos } from '../input/money';
import type { Coverage } from '../wire/coverage';
import { capLeft, procedureStanding, type Benefits } from './benefits';

export type EstimateLimit = 'amount' | 'reference' | 'cap';

export type EstimateWarning =
  | { kind: 'waiting'; procedure: string; availableFrom: PlainDate }
  | { kind: 'yearly_limit'; procedure: string; timesUsed: number; yearlyLimit: number };

export type Estimate = {
  /** Null is "to be assessed": a procedure has no reference value. */
  figure: { centavos: number; limitedBy: EstimateLimit } | null;
  referenceCentavos: number | null;
  capLeftCentavos: number | null;
  /** They warn the member and flag the agent, and block nothing. */
  warnings: EstimateWarning[];
};

/** `date` is a refund's service date, and today for a prior request. */
type Claim = { procedureCodes: string[]; amountBRL: number; date: PlainDate };

function referenceTotal(items: (Coverage | undefined)[]) {
  let total = 0;
  for (const item of items) {
    if (item?.referenceValueBRL == null) return null;
    total += toCentavos(item.referenceValueBRL);
  }
  return total;
}

function warningsFor(item: Coverage, claim: Claim, benefits: Benefits) {
  const { availableFrom, timesUsed } = procedureStanding(item, benefits, claim.date);
  const { name: procedure, yearlyLimit } = item;
  const timesAsked = claim.procedureCodes.filter((code) => code === item.procedureCode).length;
  const warnings: EstimateWarning[] = [];
  if (availableFrom) warnings.push({ kind: 'waiting', procedure, availableFrom });
  if (yearlyLimit !== null && timesUsed + timesAsked > yearlyLimit) {
    warnings.push({ kind: 'yearly_limit', procedure, timesUsed, yearlyLimit });
  }
  return warnings;
}

/** What should come back: the least of the amount paid, the reference values and what is left of the cap. */
export function estimate(claim: Claim, coverage: Coverage[], benefits: Benefits): Estimate {
  const items = claim.procedureCodes.map((code) => coverage.find((item) => item.procedureCode === code));
  const referenceCentavos = referenceTotal(items);
  const capLeftCentavos = capLeft(benefits, claim.date);
  const warnings = [...new Set(items)].flatMap((item) => (item ? warningsFor(item, claim, benefits) : []));
  if (referenceCentavos === null) return { figure: null, referenceCentavos, capLeftCentavos, warnings };

  const amount = toCentavos(claim.amountBRL);
  const centavos = Math.min(amount, referenceCentavos, capLeftCentavos ?? Infinity);
  const limitedBy = centavos === amount ? 'amount' : centavos === referenceCentavos ? 'reference' : 'cap';
  return { figure: { centavos, limitedBy }, referenceCentavos, capLeftCentavos, warnings };
}
