import { dayOf } from '@dental/domain/input/dates';
import type { Benefits } from '@dental/domain/rules/benefits';
import { estimate } from '@dental/domain/rules/estimate';
import type { Coverage } from '@dental/domain/wire/coverage';
import type { Review } from '@dental/domain/wire/staffRequests';
import type { Staff } from '../../platform/callers';
import type { Context } from '../context';
import { recordAudit } from '../../db/audit';
import { listCoverage, listUsage } from '../../db/coverage';
import type { Db } from '../../db/database';
import { findMemberFile } from '../../db/members';
import { listFlags } from '../../db/requests/flags';
import { findRequest, toRequest, type RequestRow } from '../../db/requests/read';
import { EVERYONE } from '../../db/visibility';
import { found } from '../../platform/refusal';

/** The day whose plan year a request counts in: its service date or, for a prior request, its approval. */
export const countingDay = (request: RequestRow, today: string) =>
  request.serviceDate ?? request.approvedOn ?? today;

/** The beneficiary's plan, and what they have used of it apart from this request. */
export async function groundsOf(db: Db, request: RequestRow) {
  const file = found(await findMemberFile(db, EVERYONE, request.memberId));
  const benefits: Benefits = {
    coverageStart: file.member.coverageStart,
    capBRL: file.plan.reimbursementCapBRL,
    usage: await listUsage(db, request.memberId, request.id),
  };
  return { ...file, benefits };
}

/** A code that the plan has since dropped is its own name. */
export const proceduresOf = ({ procedureCodes }: RequestRow, coverage: Coverage[]) =>
  procedureCodes.map((code) => {
    const item = coverage.find(({ procedureCode }) => procedureCode === code);
    return { code, name: item?.name ?? code, referenceValueBRL: item?.referenceValueBRL ?? null };
  });

export async function reviewRequest({ db, now }: Context, staff: Staff, id: string): Promise<Review> {
  const row = found(await findRequest(db, EVERYONE, id));
  const [{ benefits, ...file }, flags] = await Promise.all([
    groundsOf(db, row),
    listFlags(db, row),
    recordAudit(db, staff, now(), { action: 'request.view', memberId: row.memberId, target: row.protocol }),
  ]);
  const coverage = await listCoverage(db, file.plan.id);
  const request = toRequest(row, EVERYONE);
  return {
    ...file,
    request,
    procedures: proceduresOf(row, coverage),
    estimate: estimate({ ...request, date: countingDay(row, dayOf(now())) }, coverage, benefits),
    flags,
    batchNumber: row.batchNumber,
  };
}
