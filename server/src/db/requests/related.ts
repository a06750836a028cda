import { isPerTooth } from '@dental/domain/rules/lines';
import { isSameDestination } from '@dental/domain/rules/payout';
import { DROPPED_STATUSES } from '@dental/domain/rules/requestStatus';
import { and, desc, eq, lt, ne, not, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../database';
import { shownName } from '../members';
import { holdsSameFile, holdsSameInvoice } from '../receipts';
import { members } from '../schema/members';
import { requests } from '../schema/requests';
import { EVERYONE } from '../visibility';
import { REQUEST_COLUMNS, toRequest, type RequestRow } from './read';

// The other requests that bear on one.

const MAX_OF_A_KIND = 10;

export const isNotWithdrawn = ne(requests.status, 'cancelled');

/** In two halves, as each has its own index. */
export const isFiledBy = (filer: string) =>
  and(eq(requests.filedBy, filer), or(eq(requests.memberId, filer), ne(requests.filedBy, requests.memberId)));

/** A request, its reanalyses and its prior request or refund rightly share their papers. */
function outsideCaseOf(request: RequestRow) {
  const caseId = request.reanalysisOf ?? request.id;
  return and(
    isNotWithdrawn,
    sql`coalesce(${requests.reanalysisOf}, ${requests.id}) not in (
      select coalesce(kin.reanalysis_of, kin.id) from requests own
      join requests kin on kin.id in (own.id, own.prior_request_id) or kin.prior_request_id = own.id
      where kin.member_id = ${request.memberId} and own.id in (${request.id}, ${caseId})
    )`,
  );
}

/** One receipt may cover several of a family, and its filer then asks once for each. */
const isForRelativeOf = ({ filedBy, memberId }: RequestRow) =>
  sql`(${eq(requests.filedBy, filedBy)} and ${ne(requests.memberId, memberId)})`;

/** Any other request with which sharing a document is suspect. */
export const unrelatedTo = (request: RequestRow) =>
  and(outsideCaseOf(request), not(isForRelativeOf(request)));

async function listBriefs(
  db: Db,
  filter: SQL | undefined,
  order = [desc(requests.createdAt)],
  most = MAX_OF_A_KIND,
) {
  const rows = await db
    .select({ ...REQUEST_COLUMNS, memberName: shownName(members) })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .where(filter)
    .orderBy(...order)
    .limit(most);
  return rows.map((row) => ({ ...toRequest(row, EVERYONE), memberName: row.memberName }));
}

export const findBrief = async (db: Db, id: string | null) =>
  id ? ((await listBriefs(db, eq(requests.id, id)))[0] ?? null) : null;

export const withSameFile = (db: Db, request: RequestRow) =>
  listBriefs(db, and(holdsSameFile(db, request.attachmentUrls), unrelatedTo(request)));

/** The same invoice in another file, such as a photo of the printed PDF. */
export const withSameInvoice = (db: Db, request: RequestRow) =>
  listBriefs(
    db,
    and(
      holdsSameInvoice(db, request.attachmentUrls),
      not(holdsSameFile(db, request.attachmentUrls)),
      unrelatedTo(request),
    ),
  );

const holdsSamePaper = (db: Db, urls: string[]) => or(holdsSameFile(db, urls), holdsSameInvoice(db, urls));

export const withSameReceipt = (db: Db, request: RequestRow) =>
  listBriefs(db, and(holdsSamePaper(db, request.attachmentUrls), isNotWithdrawn, isForRelativeOf(request)));

const isLiveRefund = and(eq(requests.type, 'refund'), notInArray(requests.status, DROPPED_STATUSES));

/** The family's other refunds on one of these receipts, whoever filed them. */
export const listRefundsOn = (db: Db, { id, memberId, filedBy, holderId }: RequestRow, urls: string[]) =>
  db
    .select({
      memberId: requests.memberId,
      approvedCentavos: requests.approvedCentavos,
      attachmentUrls: requests.attachmentUrls,
    })
    .from(requests)
    .where(
      and(
        holdsSamePaper(db, urls),
        or(
          eq(requests.filedBy, filedBy),
          eq(sql`coalesce(${requests.holderId}, ${requests.memberId})`, holderId ?? memberId),
        ),
        ne(requests.id, id),
        isLiveRefund,
      ),
    );

export async function withSameService(db: Db, request: RequestRow) {
  if (!request.serviceDate) return [];
  const sameProcedure = sql`${requests.procedureCodes} ?| ${sql.param(request.procedureCodes)}::text[]`;
  const sameVisit = and(
    eq(requests.memberId, request.memberId),
    eq(requests.serviceDate, request.serviceDate),
  );
  return listBriefs(db, and(sameVisit, sameProcedure, outsideCaseOf(request)));
}

/** Where either names no tooth for a procedure that takes one, it may be the same. */
export async function withSameTeeth(db: Db, request: RequestRow) {
  const alike = request.lines
    .filter(({ procedureCode }) => isPerTooth(procedureCode))
    .map(({ procedureCode, tooth }) =>
      JSON.stringify([tooth ? { procedureCode, tooth: null } : { procedureCode }]),
    );
  if (!request.teeth.length && !alike.length) return [];
  const sameTooth = or(
    sql`${requests.teeth} @> any(${sql.param(request.teeth.map(String))}::text[]::jsonb[])`,
    sql`${requests.lines} @> any(${sql.param(alike)}::text[]::jsonb[])`,
  );
  return listBriefs(db, and(eq(requests.memberId, request.memberId), sameTooth, outsideCaseOf(request)));
}

/** The filer's last approved request, or else their first, if it was to be paid elsewhere. Filing twice hides no change. */
export async function withOtherPayout(db: Db, request: RequestRow) {
  const earlier = and(isFiledBy(request.filedBy), lt(requests.createdAt, request.createdAt), isNotWithdrawn);
  const lastApproved = sql`case when ${requests.approvedOn} is not null then ${requests.createdAt} end desc nulls last`;
  const previous = await listBriefs(db, earlier, [lastApproved, sql`${requests.createdAt}`], 1);
  return previous.filter((other) => !isSameDestination(other, request));
}

/** A person's refunds that are or may yet be approved. A reanalysis stands on the prior request of its original. */
export function listLiveRefunds(db: Db, memberId: string) {
  const original = alias(requests, 'original');
  return db
    .select({
      lines: requests.lines,
      date: sql<string>`${requests.serviceDate}`,
      providerCro: requests.providerCro,
      priorRequestId: sql<string | null>`coalesce(${requests.priorRequestId}, ${original.priorRequestId})`,
    })
    .from(requests)
    .leftJoin(original, eq(original.id, requests.reanalysisOf))
    .where(and(eq(requests.memberId, memberId), isLiveRefund));
}
