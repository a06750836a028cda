import type { PlainDate } from '../input/dates';
import { apportion, sumOf, toCentavos } from '../input/money';
import { capLeft, procedureStanding, type Benefits, type ProcedureTerms } from './benefits';
import type { Cause } from './causes';
import type { Line } from './lines';
import type { RequestType } from './requestStatus';
import {
  careOf,
  foreseenBy,
  isSameCare,
  matchingPriorId,
  refundedCare,
  toothOf,
  type Visit,
} from './sameCare';

export type EstimateWarning =
  | { kind: 'waiting'; procedure: string; availableFrom: PlainDate }
  | { kind: 'yearly_limit'; procedure: string; timesUsed: number; yearlyLimit: number };

export type EstimatedLine = Line & {
  name: string;
  referenceCentavos: number | null;
  /** The most that the plan gives this line, whatever was asked. Null, as `centavos`, is "to be assessed". */
  ceilingCentavos: number | null;
  centavos: number | null;
  cause: Cause;
};

export type Estimate = {
  /** The lines' sum. Null is "to be assessed": a line has no reference value. */
  figure: { centavos: number; limitedBy: Cause } | null;
  lines: EstimatedLine[];
  referenceCentavos: number | null;
  capLeftCentavos: number | null;
  /** The prior request that a refund is, or will be, linked to. */
  priorRequestId: string | null;
  /** The days and counts behind the causes `waiting` and `yearly_limit`. */
  warnings: EstimateWarning[];
};

export type Claim = Visit & {
  type: RequestType;
  amountBRL: number;
  /** What requests for other people have left of a receipt that they share. */
  receiptLeftCentavos?: number | null;
};

function coverFault({ coverageStart, coverageEnd }: Benefits, date: PlainDate) {
  if (coverageStart && date < coverageStart) return 'before_cover';
  return coverageEnd && date > coverageEnd ? 'after_cover' : null;
}

/** What was approved before for each line's care: by refunds, and by paid and unpaid prior requests. */
function approvedBefore(claim: Claim, { usage }: Benefits) {
  const refunded = refundedCare(claim, usage);
  const priors = usage.map((use) => ({ isPaid: use.prior?.isPaid, foreseen: foreseenBy(use, claim) }));
  return (at: number) => ({
    refunded: toCentavos(refunded[at]?.approvedBRL ?? 0),
    promised: priors.flatMap(({ foreseen }) => foreseen[at]?.approvedBRL ?? []).map(toCentavos),
    isPriorPaid: priors.some(({ isPaid, foreseen }) => isPaid && foreseen[at]?.approvedBRL),
  });
}

type Ceiling = [centavos: number | null, cause: Cause];

function valueLeft(
  type: RequestType,
  reference: number | null,
  refunded: number,
  promised: number[],
): Ceiling {
  const isPromised = type === 'refund' && promised.length > 0;
  const value = isPromised
    ? Math.min(sumOf(promised), Math.max(reference ?? Infinity, ...promised))
    : reference;
  if (value === null) return [null, 'unassessed'];
  // Refunds are made out of what was promised, so to another prior request the two count once.
  const taken = isPromised ? refunded : Math.max(refunded, sumOf(promised));
  return taken ? [Math.max(0, value - taken), 'same_care'] : [value, isPromised ? 'prior' : 'reference'];
}

function ceilingsOf(claim: Claim, terms: ProcedureTerms[], benefits: Benefits) {
  const before = approvedBefore(claim, benefits);
  const asked = careOf(claim);
  const newCodes: string[] = [];
  const warnings = new Map<string, EstimateWarning>();

  const lines = asked.map((care, at) => {
    const { procedureCode, tooth } = care;
    const item = terms.find((listed) => listed.procedureCode === procedureCode);
    const { name = procedureCode, yearlyLimit = null, referenceValueBRL = null } = item ?? {};
    const { availableFrom, timesUsed = 0 } = item ? procedureStanding(item, benefits, claim.date) : {};
    const referenceCentavos = referenceValueBRL === null ? null : toCentavos(referenceValueBRL);
    const { refunded, promised, isPriorPaid } = before(at);
    const warn = (warning: EstimateWarning) => warnings.set(procedureCode, warning) && warning.kind;

    function exclusion() {
      const fault = coverFault(benefits, claim.date);
      if (fault) return fault;
      if (availableFrom) return warn({ kind: 'waiting', procedure: name, availableFrom });
      // What the plan counts by the year, such as bite-wing X-rays, may be done several times in one visit.
      const isCounted = yearlyLimit !== null && !toothOf(care);
      if (!isCounted && asked.slice(0, at).some((other) => isSameCare(care, other))) return 'same_care';
      if (refunded || isPriorPaid) return null;
      newCodes.push(procedureCode);
      const times = timesUsed + newCodes.filter((code) => code === procedureCode).length;
      if (yearlyLimit === null || times <= yearlyLimit) return null;
      return warn({ kind: 'yearly_limit', procedure: name, timesUsed, yearlyLimit });
    }

    const excluded = isPriorPaid && claim.type === 'refund' ? 'prior_paid' : exclusion();
    const [ceilingCentavos, cause]: Ceiling = excluded
      ? [0, excluded]
      : valueLeft(claim.type, referenceCentavos, refunded, promised);
    return { procedureCode, tooth, name, referenceCentavos, ceilingCentavos, cause };
  });
  return { lines, warnings: [...warnings.values()] };
}

const totalOf = (amounts: (number | null)[]) =>
  amounts.every((each) => each !== null) ? sumOf(amounts) : null;

/** What should come back: each line's ceiling, all cut in proportion to the amount asked, the cap and the receipt. */
export function estimate(claim: Claim, terms: ProcedureTerms[], benefits: Benefits): Estimate {
  const { lines: ceilings, warnings } = ceilingsOf(claim, terms, benefits);
  const weights = ceilings.map((line) => line.ceilingCentavos ?? 0);
  const capLeftCentavos = capLeft(benefits, claim.date);
  const limits: { centavos: number; cause: Cause | null }[] = [
    { centavos: toCentavos(claim.amountBRL), cause: 'amount' },
    { centavos: sumOf(weights), cause: null },
    { centavos: capLeftCentavos ?? Infinity, cause: 'cap' },
    { centavos: claim.receiptLeftCentavos ?? Infinity, cause: 'receipt' },
  ];
  const least = limits.reduce((lowest, limit) => (limit.centavos < lowest.centavos ? limit : lowest));
  const shares = apportion(least.centavos, weights);
  const lines = ceilings.map((line, at) => ({
    ...line,
    centavos: line.ceilingCentavos && (shares[at] ?? 0),
    cause: (line.ceilingCentavos && least.cause) || line.cause,
  }));

  const centavos = totalOf(lines.map((line) => line.centavos));
  const limitedBy = least.cause ?? lines.find(({ cause }) => cause !== 'reference')?.cause ?? 'reference';
  return {
    figure: centavos === null ? null : { centavos, limitedBy },
    lines,
    referenceCentavos: totalOf(lines.map((line) => line.referenceCentavos)),
    capLeftCentavos,
    priorRequestId:
      claim.type === 'refund' ? (claim.priorRequestId ?? matchingPriorId(claim, benefits.usage)) : null,
    warnings,
  };
}
