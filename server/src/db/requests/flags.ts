import { isDeepStrictEqual } from 'node:util';
import type { Flag } from '@dental/domain/wire/staffRequests';
import { and, desc, eq, inArray, lt, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../database';
import { members } from '../schema/members';
import { attachments, requests } from '../schema/requests';
import { uploads } from '../schema/uploads';
import type { RequestRow } from './read';

const MAX_FLAGS_OF_A_KIND = 5;

const other = { requestId: requests.id, protocol: requests.protocol };

/** Any other request that was not withdrawn. A prior request and its refund rightly share their papers. */
const unrelatedTo = (request: RequestRow) =>
  and(
    ne(requests.id, request.id),
    ne(requests.status, 'cancelled'),
    sql`${requests.id} is distinct from ${request.priorRequestId}`,
    sql`${requests.priorRequestId} is distinct from ${request.id}`,
  );

function withSameFile(db: Db, request: RequestRow) {
  const twins = alias(uploads, 'twins');
  return db
    .selectDistinct(other)
    .from(uploads)
    .innerJoin(twins, eq(twins.sha256, uploads.sha256))
    .innerJoin(attachments, eq(attachments.url, twins.url))
    .innerJoin(requests, eq(requests.id, attachments.requestId))
    .where(and(inArray(uploads.url, request.attachmentUrls), unrelatedTo(request)))
    .orderBy(desc(requests.protocol))
    .limit(MAX_FLAGS_OF_A_KIND);
}

function withSameService(db: Db, request: RequestRow) {
  if (!request.serviceDate) return [];
  const sameProcedure = sql`${requests.procedureCodes} ?| ${sql.param(request.procedureCodes)}::text[]`;
  return db
    .select(other)
    .from(requests)
    .where(
      and(
        eq(requests.memberId, request.memberId),
        eq(requests.serviceDate, request.serviceDate),
        sameProcedure,
        unrelatedTo(request),
      ),
    )
    .limit(MAX_FLAGS_OF_A_KIND);
}

/** The filer's last approved request, or else their first, if it was to be paid elsewhere. Filing twice hides no change. */
async function withOtherPayout(db: Db, { filedBy, createdAt, bank, pixKey }: RequestRow) {
  const family = db
    .select({ id: members.id })
    .from(members)
    .where(or(eq(members.id, filedBy), eq(members.holderId, filedBy)));
  const previous = await db
    .select({ ...other, bank: requests.bank, pixKey: requests.pixKey })
    .from(requests)
    .where(
      and(
        inArray(requests.memberId, family),
        eq(requests.filedBy, filedBy),
        lt(requests.createdAt, createdAt),
        ne(requests.status, 'cancelled'),
      ),
    )
    .orderBy(
      sql`case when ${requests.approvedOn} is not null then ${requests.createdAt} end desc nulls last`,
      requests.createdAt,
    )
    .limit(1);
  return previous.filter((earlier) => earlier.pixKey !== pixKey || !isDeepStrictEqual(earlier.bank, bank));
}

export async function listFlags(db: Db, request: RequestRow): Promise<Flag[]> {
  const flagged = (kind: Flag['kind'], rows: Omit<Flag, 'kind'>[]) =>
    rows.map(({ requestId, protocol }) => ({ kind, requestId, protocol }));
  return [
    ...flagged('same_file', await withSameFile(db, request)),
    ...flagged('same_service', await withSameService(db, request)),
    ...flagged('payout_changed', await withOtherPayout(db, request)),
  ];
}
