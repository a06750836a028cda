import { toReais } from '@dental/domain/input/money';
import type { Plan, ProfileChange } from '@dental/domain/wire/members';
import { and, asc, desc, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { only, prepared, type Db } from './database';
import { PAGE_LIMIT, readCursor, textKey, toPage } from './paging';
import { members } from './schema/members';
import { contracts, plans } from './schema/plans';
import { asNumber, holdsWords } from './search';
import { inScope, type Scope } from './visibility';

export const reaisOrNull = (centavos: number | null) => (centavos === null ? null : toReais(centavos));

/** The social name where there is one, as on the card. */
export const shownName = (table: Record<'name' | 'socialName', unknown>) =>
  sql<string>`coalesce(${table.socialName}, ${table.name})`;

const holders = alias(members, 'holders');

const selectFiles = (db: Db) =>
  db
    .select({
      member: getTableColumns(members),
      holderName: shownName(holders),
      contract: contracts,
      plan: plans,
    })
    .from(members)
    .innerJoin(contracts, eq(contracts.id, members.contractId))
    .innerJoin(plans, eq(plans.id, contracts.planId))
    .leftJoin(holders, eq(holders.id, members.holderId));

function toFile({ member, holderName, contract, plan }: Awaited<ReturnType<typeof selectFiles>>[number]) {
  const wirePlan: Plan = { ...plan, reimbursementCapBRL: reaisOrNull(plan.capCentavos) };
  return { member: { ...member, holderName }, contract, plan: wirePlan };
}

/** A member with their contract and plan. */
export async function findMemberFile(db: Db, scope: Scope, id: string) {
  const rows = await selectFiles(db).where(and(eq(members.id, id), inScope(scope, id)));
  return rows.map(toFile)[0];
}

const familyStatement = prepared((db) => {
  const viewer = sql.placeholder('viewer');
  return selectFiles(db)
    .where(or(eq(members.id, viewer), eq(members.holderId, viewer)))
    .orderBy(desc(eq(members.id, viewer)), asc(members.birthDate), asc(members.id))
    .prepare('family');
});

/** Everyone whom `seenBy` lets the viewer see, the viewer first. */
export const listFamily = async (db: Db, viewer: string) =>
  (await familyStatement(db).execute({ viewer })).map(toFile);

/** Makes whoever else would spend this member's cap, or edit them, wait for the transaction's end. */
export async function lockMember(tx: Db, id: string) {
  return only(await tx.select().from(members).where(eq(members.id, id)).for('no key update'));
}

export async function updateProfile(tx: Db, id: string, change: ProfileChange, editedFields: string[]) {
  await tx
    .update(members)
    .set({ ...change, editedFields })
    .where(eq(members.id, id));
}

/** By CPF, card number or part of a name. */
export function memberMatches(query: string) {
  const number = asNumber(query);
  return number === undefined
    ? holdsWords(members.searchName, query)
    : or(eq(members.cpf, number), inArray(members.cardNumber, [number, query]));
}

export async function searchMembers(db: Db, query: string, cursor: string | undefined) {
  const after = readCursor(cursor, z.tuple([textKey, textKey]));
  const rows = await db
    .select()
    .from(members)
    .where(
      and(
        memberMatches(query),
        after && sql`(${members.searchName}, ${members.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(members.searchName, members.id)
    .limit(PAGE_LIMIT);
  return toPage(
    rows,
    (row) => [row.searchName, row.id],
    (row) => row,
  );
}
