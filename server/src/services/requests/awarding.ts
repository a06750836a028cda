import { toCentavos } from '@dental/domain/input/money';
import { awardedLines, awardProblems, reasonOf, type Award } from '@dental/domain/rules/decision';
import { foreseenBy } from '@dental/domain/rules/sameCare';
import type { Db } from '../../db/database';
import type { Changes } from '../../db/requests/events';
import type { RequestRow } from '../../db/requests/read';
import { listLiveRefunds } from '../../db/requests/related';
import type { Staff } from '../../platform/callers';
import { invalid } from '../../platform/refusal';
import type { Assessment } from './assessing';
import { withNote } from './changing';
import { overLimit, priorAlreadyLinked } from './refusals';

// What an approval, its correction and the payment of a prior request must all respect.

/** No justification passes these. */
export function requireWithinLimits({ estimate, claim }: Assessment, centavos: number) {
  const limits = [
    ['difference', toCentavos(claim.amountBRL)],
    ['cap', estimate.capLeftCentavos],
    ['receipt', claim.receiptLeftCentavos],
  ] as const;
  for (const [limit, left] of limits) if (left != null && centavos > left) throw overLimit(limit, left);
}

/** A prior request and a refund for its care are never both paid, linked or not. */
export async function requireNoRefund(tx: Db, { request, original, claim }: Assessment) {
  const caseIds = [original, ...original.reanalyses].map(({ id }) => id);
  const use = {
    ...claim,
    procedureCodes: [],
    reimbursedBRL: 0,
    lines: request.lines.map((line) => ({ ...line, approvedBRL: line.approvedBRL ?? 0 })),
    prior: { id: request.id, caseIds, isPaid: true, refund: null },
  };
  const refunds = await listLiveRefunds(tx, request.memberId);
  if (request.linkedRefundId || refunds.some((refund) => foreseenBy(use, refund).some(Boolean)))
    throw priorAlreadyLinked();
}

export function checkedAward(
  row: RequestRow,
  assessment: Assessment,
  award: Award,
  staff: Staff,
  at: Date,
): Changes {
  const approvedCentavos = toCentavos(award.approvedBRL ?? 0);
  const problems = awardProblems(award, assessment);
  // Nobody is asked to justify an amount that would be refused anyway. Lowering one passes no limit.
  if (!problems.approvedBRL && approvedCentavos > (row.approvedCentavos ?? 0))
    requireWithinLimits(assessment, approvedCentavos);
  if (Object.keys(problems).length) throw invalid(problems);

  const awarded = awardedLines(award, assessment);
  return {
    approvedCentavos,
    lines: row.lines.map((line, place) => ({ ...line, ...awarded[place] })),
    reason: reasonOf(award),
    staffNotes: withNote(row, staff, at, 'justification', award.justification),
  };
}
