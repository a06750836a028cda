import { parseCpf } from '@dental/domain/input/identifiers';
import { cardKey } from '@dental/domain/rules/card';
import { and, desc, eq, inArray, not, or, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from './database';
import { PAGE_LIMIT, readCursor, textKey, toPage, wholePage } from './paging';
import { cardKeyOf, members } from './schema/members';
import { asNumber, holdsWords, startsWithFirstWord } from './search';

/** By CPF, card number or part of a name. */
export function memberMatches(query: string) {
  const number = parseCpf(query) ?? asNumber(query);
  return number === undefined
    ? holdsWords(members.searchName, query)
    : or(eq(members.cpf, number), eq(cardKeyOf(members.cardNumber), cardKey(number)));
}

const { id, socialName, role, birthDate, searchName } = members;
const LISTED = { id, name: members.name, socialName, role, birthDate, searchName };

const name = sql`${searchName} collate "C"`;

const FEW_MEMBERS = 100;

/**
 * Filters a list that joins `members` on `memberId`. A few members are found once, here. For a common name it is
 * quicker to walk the list until a page is full.
 */
export async function isOfMembersFound(db: Db, memberId: Column, query: string) {
  const found = await db.select({ id }).from(members).where(memberMatches(query)).limit(FEW_MEMBERS);
  const ids = found.map((member) => member.id);
  return ids.length < FEW_MEMBERS ? inArray(memberId, ids) : memberMatches(query);
}

/** The ids come from the name index alone, so a long walk along it reads no member. */
function firstByName(db: Db, filter: SQL | undefined) {
  const ids = db.select({ id }).from(members).where(filter).orderBy(name, id).limit(PAGE_LIMIT);
  return db.select(LISTED).from(members).where(inArray(id, ids)).orderBy(name, id);
}

/** A CPF or a full name matches less than a page, and one look then finds and orders it all. */
async function allIfFew(db: Db, query: string, leads: SQL) {
  const ids = db.select({ id }).from(members).where(memberMatches(query)).limit(PAGE_LIMIT);
  const rows = await db.select(LISTED).from(members).where(inArray(id, ids)).orderBy(desc(leads), name, id);
  return rows.length < PAGE_LIMIT && rows;
}

/** Names that start with the first word come first: they are the likeliest, and the index leads straight to them. */
export async function searchMembers(db: Db, query: string, cursor: string | undefined) {
  const [lastName, lastId, lastGroup = 0] = readCursor(cursor, z.tuple([textKey, textKey, z.int()])) ?? [];
  const leads = startsWithFirstWord(name, query);
  const few = !cursor && (await allIfFew(db, query, leads));
  if (few) return wholePage(few);
  const rows = [];
  for (const [group, filter] of [leads, not(leads)].entries()) {
    if (group < lastGroup || rows.length >= PAGE_LIMIT) continue;
    const after =
      cursor && group === lastGroup ? sql`(${name}, ${id}) > (${lastName}, ${lastId})` : undefined;
    const found = await firstByName(db, and(memberMatches(query), filter, after));
    rows.push(...found.map((member) => ({ member, group })));
  }
  return toPage(
    rows,
    ({ member, group }) => [member.searchName, member.id, group],
    ({ member }) => member,
  );
}
