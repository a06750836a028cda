import { toReais } from '@dental/domain/input/money';
import { REQUEST_STATUSES } from '@dental/domain/rules/requestStatus';
import type { QueueQuery } from '@dental/domain/wire/staffRequests';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../database';
import { shownName } from '../members';
import { isOfMembersFound } from '../memberSearch';
import { PAGE_LIMIT, readCursor, textKey, toPage } from '../paging';
import { members } from '../schema/members';
import { requests } from '../schema/requests';
import { asNumber } from '../search';

const PROTOCOL_LENGTH = 20;

async function matching(db: Db, query: string) {
  const number = asNumber(query);
  return number?.length === PROTOCOL_LENGTH
    ? eq(requests.protocol, number)
    : isOfMembersFound(db, requests.memberId, query);
}

export async function listQueue(db: Db, { status: statuses = [...REQUEST_STATUSES], q, cursor }: QueueQuery) {
  const after = readCursor(cursor, z.tuple([z.iso.date(), textKey]));
  const { id, protocol, type, status, amountCentavos, dueDate, createdAt } = requests;
  // The index is in due order within one status, so each status gives its first page and those are merged.
  const wanted = sql`unnest(${sql.param(statuses)}::text[]) wanted`;
  const firstRows = db
    .select({
      id,
      protocol,
      type,
      status,
      amountCentavos,
      dueDate,
      createdAt,
      memberName: shownName(members).as('member_name'),
    })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .where(
      and(
        sql`${status} = wanted`,
        q ? await matching(db, q) : undefined,
        after && sql`(${dueDate}, ${protocol}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(dueDate, protocol)
    .limit(PAGE_LIMIT)
    .as('queued');
  const rows = await db
    .select()
    .from(wanted)
    .crossJoinLateral(firstRows)
    .orderBy(firstRows.dueDate, firstRows.protocol)
    .limit(PAGE_LIMIT);
  return toPage(
    rows,
    ({ queued }) => [queued.dueDate, queued.protocol],
    ({ queued: row }) => ({ ...row, amountBRL: toReais(row.amountCentavos) }),
  );
}
