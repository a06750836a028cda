import { toReais } from '@dental/domain/input/money';
import { lastMove } from '@dental/domain/rules/requestActions';
import { DECIDED_STATUSES, DROPPED_STATUSES } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest, RequestLine } from '@dental/domain/wire/requests';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../database';
import { reaisOrNull } from '../members';
import { asOneList } from '../oneValue';
import { END_OF_TIME, instantKey, PAGE_LIMIT, readCursor, toPage } from '../paging';
import { CASE_IDS, requests, setOf, type StoredLine } from '../schema/requests';
import { sharedRead } from '../sharedRead';
import { EVERYONE, preparedInScope, requestInScope, requestListedUnder, type Scope } from '../visibility';

const linkedRefundId = sql<string | null>`case when requests.type = 'prior' then (
  select refund.id from requests refund
  where refund.prior_request_id = any(${CASE_IDS}) and refund.status not in ${setOf(DROPPED_STATUSES)} limit 1
) end`;

const reanalyses = sql<ReimbursementRequest['reanalyses'] | null>`case
  when requests.status in ${setOf(DECIDED_STATUSES)} then (
    select json_agg(json_build_object(
      'id', later.id, 'protocol', later.protocol, 'status', later.status, 'approvedBRL', later.approved_centavos / 100.0
    ) order by later.created_at, later.protocol)
    from requests later where later.reanalysis_of = requests.id
  ) end`;

export const REQUEST_COLUMNS = { ...getTableColumns(requests), linkedRefundId, reanalyses };
const { fingerprint, holderId, terms, staffNotes, approvedOn, ...SHOWN_COLUMNS } = REQUEST_COLUMNS;

export type RequestRow = typeof requests.$inferSelect & {
  linkedRefundId: string | null;
  reanalyses: ReimbursementRequest['reanalyses'] | null;
};

const toLine = (line: StoredLine): RequestLine => ({
  estimatedBRL: reaisOrNull(line.estimatedCentavos),
  approvedBRL: reaisOrNull(line.approvedCentavos),
  ...line,
});

const NO_PAYOUT = { bank: null, pixKey: null, pixKeyType: null };

// New fields come first: Node 20 takes several times as long to add them after a leading spread.
export const toRequest = (
  row: Pick<RequestRow, keyof typeof SHOWN_COLUMNS>,
  scope: Scope,
): ReimbursementRequest => ({
  amountBRL: toReais(row.amountCentavos),
  estimatedBRL: reaisOrNull(row.estimatedCentavos),
  approvedBRL: reaisOrNull(row.approvedCentavos),
  pendingDocuments: lastMove(row)?.pendingDocuments ?? [],
  ...row,
  ...(scope === EVERYONE || scope === row.filedBy ? undefined : NO_PAYOUT),
  lines: row.lines.map(toLine),
  reanalyses: row.reanalyses ?? [],
});

const { placeholder } = sql;

const selectRequest = preparedInScope('request', (db, _visible, visibleRequest) =>
  db
    .select(REQUEST_COLUMNS)
    .from(requests)
    .where(and(eq(requests.id, placeholder('id')), visibleRequest)),
);

export const findRequest = async (db: Db, scope: Scope, id: string): Promise<RequestRow | undefined> =>
  (await selectRequest(db, scope, { id }))[0];

/**
 * Whoever acts on any request of one family or filer takes a turn, so each sees what the last did to the cap,
 * the prior request, the receipt and the reanalyses. The row's own lock keeps a batch away. The request is read
 * after both, by a statement that sees what was committed while they waited.
 */
export async function lockRequest(tx: Db, scope: Scope, id: string) {
  const wanted = and(eq(requests.id, id), requestInScope(scope));
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('requests of a person'), turn) from (
    select distinct hashtext(unnest(array[member_id, filed_by, holder_id])) as turn from requests where ${wanted} order by 1
  ) turns`);
  await tx.select({ id: requests.id }).from(requests).where(wanted).for('no key update');
  return findRequest(tx, scope, id);
}

const readList = sharedRead('member_requests', ({ text }) =>
  asOneList(
    SHOWN_COLUMNS,
    sql`from ${requests}
      where ${requestListedUnder(text('viewer'), text('memberId'))}
        and (requests.created_at, requests.id) < (${text('createdAt')}::timestamptz, ${text('id')}::uuid)
      order by requests.created_at desc, requests.id desc limit ${sql.raw(String(PAGE_LIMIT))}`,
  ),
);

const LIST_KEY = z.tuple([instantKey, z.guid()]);
const LIST_START = [END_OF_TIME, 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

export async function listRequests(db: Db, viewer: string, memberId: string, cursor: string | undefined) {
  const [createdAt, id] = readCursor(cursor, LIST_KEY) ?? LIST_START;
  const rows = await readList(db, { viewer, memberId, createdAt, id });
  return toPage(
    rows ?? [],
    (row) => [row.createdAt, row.id],
    (row) => toRequest(row, viewer),
  );
}
