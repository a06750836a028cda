import { toReais } from '@dental/domain/input/money';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { prepared, type Db } from '../database';
import { reaisOrNull } from '../members';
import { END_OF_TIME, PAGE_LIMIT, readCursor, toPage } from '../paging';
import { requests } from '../schema/requests';
import { EVERYONE, preparedInScope, requestInScope, requestListedUnder, type Scope } from '../visibility';

const linkedRefundId = sql<string | null>`case when requests.type = 'prior' then (
  select refund.id from requests refund
  where refund.prior_request_id = requests.id and refund.status not in ('denied', 'cancelled')
) end`;

const { holderId, ...readColumns } = getTableColumns(requests);
export const REQUEST_COLUMNS = { ...readColumns, linkedRefundId };

export type RequestRow = Omit<typeof requests.$inferSelect, 'holderId'> & { linkedRefundId: string | null };

const NO_PAYOUT = { bank: null, pixKey: null, pixKeyType: null };

export function toRequest(row: RequestRow, scope: Scope): ReimbursementRequest {
  // Payout data is the filer's. A holder may see a dependent's own; nobody else sees a holder's.
  const showsPayout = scope === EVERYONE || row.filedBy === scope || row.filedBy === row.memberId;
  return {
    ...row,
    ...(showsPayout ? undefined : NO_PAYOUT),
    amountBRL: toReais(row.amountCentavos),
    approvedBRL: reaisOrNull(row.approvedCentavos),
    pendingDocuments: row.history.at(-1)?.pendingDocuments ?? [],
  };
}

const { placeholder } = sql;

const selectRequest = preparedInScope('request', (db, _visible, visibleRequest) =>
  db
    .select(REQUEST_COLUMNS)
    .from(requests)
    .where(and(eq(requests.id, placeholder('id')), visibleRequest)),
);

export const findRequest = async (db: Db, scope: Scope, id: string): Promise<RequestRow | undefined> =>
  (await selectRequest(db, scope, { id }))[0];

/** Read in a statement of its own, after the lock: only that sees a refund linked while it waited. */
export async function lockRequest(tx: Db, scope: Scope, id: string) {
  await tx
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.id, id), requestInScope(scope)))
    .for('no key update');
  return findRequest(tx, scope, id);
}

const listStatement = prepared((db) =>
  db
    .select(REQUEST_COLUMNS)
    .from(requests)
    .where(
      and(
        requestListedUnder(placeholder('viewer'), placeholder('memberId')),
        sql`(${requests.createdAt}, ${requests.id}) < (${placeholder('createdAt')}, ${placeholder('id')})`,
      ),
    )
    .orderBy(desc(requests.createdAt), desc(requests.id))
    .limit(PAGE_LIMIT)
    .prepare('member_requests'),
);

const LIST_KEY = z.tuple([z.iso.datetime(), z.guid()]);
const LIST_START = [END_OF_TIME, 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

export async function listRequests(db: Db, viewer: string, memberId: string, cursor: string | undefined) {
  const [createdAt, id] = readCursor(cursor, LIST_KEY) ?? LIST_START;
  const rows = await listStatement(db).execute({ viewer, memberId, createdAt, id });
  return toPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => toRequest(row, viewer),
  );
}
