import { toReais } from '@dental/domain/input/money';
import { REQUEST_STATUSES } from '@dental/domain/rules/requestStatus';
import type { QueueQuery } from '@dental/domain/wire/staffRequests';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../database';
import { memberMatches, shownName } from '../members';
import { PAGE_LIMIT, readCursor, textKey, toPage } from '../paging';
import { members } from '../schema/members';
import { requests } from '../schema/requests';
import { asNumber } from '../search';

const PROTOCOL_LENGTH = 20;

function matching(query: string) {
  const number = asNumber(query);
  return number?.length === PROTOCOL_LENGTH ? eq(requests.protocol, number) : memberMatches(query);
}

export async function listQueue(db: Db, { status: statuses = [...REQUEST_STATUSES], q, cursor }: QueueQuery) {
  const after = readCursor(cursor, z.tuple([z.iso.date(), textKey]));
  const { id, protocol, type, status, amountCentavos, dueDate, createdAt } = requests;
  const firstRows = (filter: SQL | undefined) =>
    db
      .select({
        id,
        protocol,
        type,
        status,
        amountCentavos,
        dueDate,
        createdAt,
        memberName: shownName(members),
      })
      .from(requests)
      .innerJoin(members, eq(members.id, requests.memberId))
      .where(and(filter, after && sql`(${dueDate}, ${protocol}) > (${after[0]}, ${after[1]})`))
      .orderBy(dueDate, protocol)
      .limit(PAGE_LIMIT);

  // The index is in due order within one status, so each status gives its first page and those are merged.
  const filters = q ? [and(inArray(status, statuses), matching(q))] : statuses.map((one) => eq(status, one));
  const rows = (await Promise.all(filters.map(firstRows))).flat();
  rows.sort((a, b) => (a.dueDate + a.protocol < b.dueDate + b.protocol ? -1 : 1));
  return toPage(
    rows,
    (row) => [row.dueDate, row.protocol],
    (row) => ({ ...row, amountBRL: toReais(row.amountCentavos) }),
  );
}
