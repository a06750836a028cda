import { and, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from './database';
import { PAGE_LIMIT, readCursor, textKey, toPage } from './paging';
import { members } from './schema/members';
import { asNumber, holdsWords, startsWithFirstWord } from './search';

/** By CPF, card number or part of a name. */
export function memberMatches(query: string) {
  const number = asNumber(query);
  return number === undefined
    ? holdsWords(members.searchName, query)
    : or(eq(members.cpf, number), inArray(members.cardNumber, [number, query]));
}

const name = sql`${members.searchName} collate "C"`;

/** The ids come from the name index alone, so a long walk along it reads no member. */
function firstByName(db: Db, filter: SQL | undefined) {
  const ids = db
    .select({ id: members.id })
    .from(members)
    .where(filter)
    .orderBy(name, members.id)
    .limit(PAGE_LIMIT);
  return db.select().from(members).where(inArray(members.id, ids)).orderBy(name, members.id);
}

/** Names that start with the first word come first: they are the likeliest, and the index leads straight to them. */
export async function searchMembers(db: Db, query: string, cursor: string | undefined) {
  const [lastName, lastId, lastGroup = 0] = readCursor(cursor, z.tuple([textKey, textKey, z.int()])) ?? [];
  const leads = startsWithFirstWord(name, query);
  const rows = [];
  for (const [group, filter] of [leads, not(leads)].entries()) {
    if (group < lastGroup || rows.length >= PAGE_LIMIT) continue;
    const after =
      cursor && group === lastGroup ? sql`(${name}, ${members.id}) > (${lastName}, ${lastId})` : undefined;
    const found = await firstByName(db, and(memberMatches(query), filter, after));
    rows.push(...found.map((member) => ({ member, group })));
  }
  return toPage(
    rows,
    ({ member, group }) => [member.searchName, member.id, group],
    ({ member }) => member,
  );
}
