import { toReais } from '@dental/domain/input/money';
import { coverageEndOf } from '@dental/domain/rules/benefits';
import { estimate, type Claim, type Estimate } from '@dental/domain/rules/estimate';
import { withheldCentavos } from '@dental/domain/rules/requestActions';
import type { Db } from '../../db/database';
import { findMemberFile } from '../../db/members';
import { findRequest, toRequest, type RequestRow } from '../../db/requests/read';
import type { StoredLine } from '../../db/schema/requests';
import { listUsageBeside } from '../../db/usage';
import { EVERYONE } from '../../db/visibility';
import { found } from '../../platform/refusal';
import { receiptLeft } from './sharedReceipt';

/**
 * A request's estimate as of today: by the terms that it was filed under, against all else that the beneficiary has
 * used. The end of their cover is today's, as the insurer often learns of it late.
 */
export async function assess(db: Db, row: RequestRow, today: string) {
  const file = found(await findMemberFile(db, EVERYONE, row.memberId));
  const contested = row.reanalysisOf && (await findRequest(db, EVERYONE, row.reanalysisOf));
  const original = toRequest(contested || row, EVERYONE);
  const leftByItsCase = withheldCentavos(original) + (row.approvedCentavos ?? 0);
  const claim: Claim = {
    ...row,
    amountBRL: toReais(Math.min(row.amountCentavos, leftByItsCase)),
    date: row.serviceDate ?? row.approvedOn ?? today,
    priorRequestId: original.priorRequestId,
    receiptLeftCentavos: await receiptLeft(db, row),
  };
  const usage = await listUsageBeside(db, row);
  const benefits = { ...row.terms, coverageEnd: coverageEndOf(file.member), usage };
  return {
    ...file,
    claim,
    usage,
    request: toRequest(row, EVERYONE),
    /** The request that a reanalysis contests, or else the request itself. */
    original,
    estimate: estimate(claim, row.terms.procedures, benefits),
  };
}

export type Assessment = Awaited<ReturnType<typeof assess>>;

/** The estimate as a new request keeps it. */
export const keptEstimate = ({ figure, lines }: Estimate) => ({
  estimatedCentavos: figure?.centavos ?? null,
  lines: lines.map(({ procedureCode, tooth, name, centavos, cause }): StoredLine => ({
    procedureCode,
    tooth,
    name,
    estimatedCentavos: centavos,
    approvedCentavos: null,
    cause,
  })),
});
