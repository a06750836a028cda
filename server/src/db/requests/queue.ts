import { toReais } from '@dental/domain/input/money';
import { DECIDABLE_STATUSES, REQUEST_STATUSES, type RequestStatus } from '@dental/domain/rules/requestStatus';
import type { NextQuery, QueueQuery } from '@dental/domain/wire/staffRequests';
import { and, eq, isNull, ne, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Staff } from '../../platform/callers';
import { only, type Db } from '../database';
import { reaisOrNull, shownName } from '../members';
import { dateKey, PAGE_LIMIT, readCursor, textKey, toPage } from '../paging';
import { members } from '../schema/members';
import { requests, setOf } from '../schema/requests';
import { requestMatches } from './search';
import { endViewing, markViewing, openByColleague } from './viewers';

/** Who looks at the queue, and when. */
export type Onlooker = { staff: Staff; at: Date; agentLimitCentavos: number };

const handlingFor = ({ staff, at, agentLimitCentavos }: Onlooker) => ({
  openBy: openByColleague(staff, at),
  waitsForAdmin: sql<boolean>`(requests.status in ${setOf(DECIDABLE_STATUSES)} and (
    requests.reanalysis_of is not null
    or coalesce(requests.estimated_centavos, requests.amount_centavos) > ${agentLimitCentavos}
    or requests.staff_notes @> '[{"kind": "referral"}]'
  ))`,
});

/** Who has a request open, and whether it is for an administrator. */
export const findHandling = async (db: Db, onlooker: Onlooker, id: string) =>
  only(await db.select(handlingFor(onlooker)).from(requests).where(eq(requests.id, id)));

const { id, protocol, type, status, providerName, paymentState, reanalysisOf, dueDate, createdAt } = requests;
const place = sql`(${dueDate}, ${protocol})`;

/** The index is in due order within one status, so each status gives its first rows and those are merged. */
async function firstDue(
  db: Db,
  onlooker: Onlooker,
  statuses: RequestStatus[],
  filter: SQL | undefined,
  most: number,
) {
  const { openBy, waitsForAdmin } = handlingFor(onlooker);
  const firstRows = db
    .select({
      ...{ id, protocol, type, status, providerName, paymentState, reanalysisOf, dueDate, createdAt },
      amountCentavos: requests.amountCentavos,
      approvedCentavos: requests.approvedCentavos,
      memberName: shownName(members).as('member_name'),
      openBy: openBy.as('open_by'),
      waitsForAdmin: waitsForAdmin.as('waits_for_admin'),
    })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .where(and(sql`${status} = wanted`, filter))
    .orderBy(dueDate, protocol)
    .limit(most)
    .as('queued');
  const rows = await db
    .select()
    .from(sql`unnest(${sql.param(statuses)}::text[]) wanted`)
    .crossJoinLateral(firstRows)
    .orderBy(firstRows.dueDate, firstRows.protocol)
    .limit(most);
  return rows.map(({ queued }) => queued);
}

const searchFor = async (db: Db, onlooker: Onlooker, { q, waitsFor }: QueueQuery) =>
  and(q ? await requestMatches(db, q) : undefined, waitsFor && handlingFor(onlooker).waitsForAdmin);

export async function listQueue(db: Db, onlooker: Onlooker, query: QueueQuery) {
  const after = readCursor(query.cursor, z.tuple([dateKey, textKey]));
  const filter = and(
    await searchFor(db, onlooker, query),
    after && sql`${place} > (${after[0]}, ${after[1]})`,
  );
  const statuses = query.status ?? (query.waitsFor ? DECIDABLE_STATUSES : [...REQUEST_STATUSES]);
  return toPage(
    await firstDue(db, onlooker, statuses, filter, PAGE_LIMIT),
    (row) => [row.dueDate, row.protocol],
    (row) => ({
      ...row,
      amountBRL: toReais(row.amountCentavos),
      approvedBRL: reaisOrNull(row.approvedCentavos),
    }),
  );
}

/** Goes on from the request that is being left, and then round to the start. Two agents at once get two requests. */
export async function claimNext(tx: Db, onlooker: Onlooker, { after, ...query }: NextQuery) {
  const { staff, at } = onlooker;
  const { openBy, waitsForAdmin } = handlingFor(onlooker);
  const isFree = and(
    await searchFor(tx, onlooker, query),
    isNull(openBy),
    staff.role === 'admin' || query.waitsFor ? undefined : not(waitsForAdmin),
    after ? ne(id, after) : undefined,
  );
  const first = async (filter: SQL | undefined) =>
    (await firstDue(tx, onlooker, query.status ?? DECIDABLE_STATUSES, filter, 1))[0]?.id;

  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('next request'))`);
  const isLater = sql`${place} > (select due_date, protocol from requests left_now where left_now.id = ${after})`;
  const next = (after && (await first(and(isFree, isLater)))) || (await first(isFree));
  if (after) await endViewing(tx, staff, after, at);
  if (next) await markViewing(tx, staff, next, at);
  return next ?? null;
}
