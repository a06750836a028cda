import { apportion, sumOf, toCentavos } from '../input/money';
import type { ProblemKey } from '../text/problems';
import type { Decision } from '../wire/staffRequests';
import type { Cause } from './causes';
import type { Estimate } from './estimate';

type Field = 'approvedBRL' | 'lines' | 'reason' | 'justification' | 'pendingDocuments';
type DecisionProblems = Partial<Record<Field, ProblemKey>>;

/** An approval, or the correction of one. */
export type Award = Pick<Decision, 'approvedBRL' | 'lines' | 'reason' | 'justification'>;

/** A review is one. */
type Case = { request: { amountBRL: number }; estimate: Estimate };

/** A total alone follows the estimate. What is over goes to the lines with no value, or else to all alike. */
function sharesOf({ approvedBRL = 0, lines }: Award, estimate: Estimate) {
  if (lines) return lines.map((line) => toCentavos(line.approvedBRL));
  const estimated = estimate.lines.map((line) => line.centavos ?? 0);
  const within = Math.min(toCentavos(approvedBRL), sumOf(estimated));
  const takers = estimate.lines.map(({ centavos, cause }) =>
    Number(estimate.figure ? cause !== 'prior_paid' : centavos === null),
  );
  const over = apportion(toCentavos(approvedBRL) - within, takers);
  return apportion(within, estimated).map((share, at) => share + (over[at] ?? 0));
}

/** What an award gives each line, and why. */
export function awardedLines(award: Award, { request, estimate }: Case) {
  const shares = sharesOf(award, estimate);
  return estimate.lines.map((line, at) => {
    const approvedCentavos = shares[at] ?? 0;
    const otherwise: Cause = award.approvedBRL === request.amountBRL ? 'amount' : 'decision';
    const cause = approvedCentavos === line.centavos ? line.cause : otherwise;
    return { approvedCentavos, cause, reason: award.lines?.[at]?.reason };
  });
}

export const isAboveEstimate = ({ approvedBRL = 0, lines = [] }: Award, estimate: Estimate) =>
  toCentavos(approvedBRL) > (estimate.figure?.centavos ?? Infinity) ||
  lines.some((line, at) => toCentavos(line.approvedBRL) > (estimate.lines[at]?.ceilingCentavos ?? Infinity));

/** What the member reads about the whole: the reason given, or else those of the lines. */
export const reasonOf = ({ reason, lines = [] }: Award) =>
  reason || [...new Set(lines.flatMap((line) => line.reason || []))].join('\n') || null;

/** A member is owed a reason for every centavo not paid, and the insurer one for every centavo over the estimate. */
export function awardProblems(award: Award, { request, estimate }: Case): DecisionProblems {
  const { approvedBRL = 0, lines } = award;
  if (approvedBRL > request.amountBRL) return { approvedBRL: 'approved.aboveAsked' };
  const shares = sharesOf(award, estimate);
  if (lines && (lines.length !== estimate.lines.length || sumOf(shares) !== toCentavos(approvedBRL)))
    return { lines: 'approved.lines' };
  const payable = shares.filter((_, at) => estimate.lines[at]?.cause !== 'prior_paid');
  if (sumOf(payable) < toCentavos(approvedBRL)) return { approvedBRL: 'approved.priorPaid' };
  return {
    ...(approvedBRL < request.amountBRL && !reasonOf(award) && { reason: 'reason.partial' }),
    ...(isAboveEstimate(award, estimate) &&
      !award.justification && { justification: 'justification.required' }),
  };
}

/** What a move lacks whatever the request, or null. */
export function moveProblems(decision: Omit<Decision, 'version'>): DecisionProblems | null {
  const { status, approvedBRL, reason, pendingDocuments } = decision;
  if (status === 'pending_docs' && !pendingDocuments?.length)
    return { pendingDocuments: 'pendingDocuments.required' };
  if (status === 'denied' && !reason) return { reason: 'reason.denial' };
  return status === 'approved' && !approvedBRL ? { approvedBRL: 'amount.positive' } : null;
}

/** What an agent's decision lacks, by field. */
export const decisionProblems = (decision: Omit<Decision, 'version'>, review: Case): DecisionProblems =>
  moveProblems(decision) ?? (decision.status === 'approved' ? awardProblems(decision, review) : {});

/** Why only an administrator may make this decision, or null when an agent may. */
export function administratorMatter(
  { status, approvedBRL = 0 }: Pick<Decision, 'status' | 'approvedBRL'>,
  { request, agentLimitBRL }: { request: { reanalysisOf: string | null }; agentLimitBRL: number },
) {
  if (request.reanalysisOf && (status === 'approved' || status === 'denied')) return 'reanalysis';
  return status === 'approved' && approvedBRL > agentLimitBRL ? 'over_limit' : null;
}
