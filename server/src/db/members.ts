import { toReais } from '@dental/domain/input/money';
import type { ContactCorrection, ContactField, Plan, ProfileChange } from '@dental/domain/wire/members';
import { and, asc, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { only, prepared, type Db } from './database';
import { members } from './schema/members';
import { contracts, plans } from './schema/plans';
import { preparedInScope, seenBy, type Scope } from './visibility';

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
  const wirePlan: Plan = { reimbursementCapBRL: reaisOrNull(plan.capCentavos), ...plan };
  return { member: { holderName, ...member }, contract, plan: wirePlan };
}

const selectFile = preparedInScope('member_file', (db, visible) =>
  selectFiles(db).where(and(eq(members.id, sql.placeholder('id')), visible(members.id))),
);

/** A member with their contract and plan. */
export const findMemberFile = async (db: Db, scope: Scope, id: string) =>
  (await selectFile(db, scope, { id })).map(toFile)[0];

const familyStatement = prepared((db) => {
  const viewer = sql.placeholder('viewer');
  return selectFiles(db)
    .where(and(or(eq(members.id, viewer), eq(members.holderId, viewer)), seenBy(viewer, members.id)))
    .orderBy(desc(eq(members.id, viewer)), asc(members.birthDate), asc(members.id))
    .prepare('family');
});

/** Everyone whom `seenBy` lets the viewer see, the viewer first. */
export const listFamily = async (db: Db, viewer: string) =>
  (await familyStatement(db).execute({ viewer })).map(toFile);

/** Makes whoever else would edit this member wait for the transaction's end. */
export async function lockMember(tx: Db, id: string) {
  return only(await tx.select().from(members).where(eq(members.id, id)).for('no key update'));
}

export async function wouldChange(db: Db, id: string, change: ProfileChange) {
  const stored = only(await db.select().from(members).where(eq(members.id, id)));
  return (Object.keys(change) as (keyof ProfileChange)[]).some((field) => change[field] !== stored[field]);
}

export type MemberChange = ContactCorrection & Omit<ProfileChange, ContactField>;

export async function updateProfile(tx: Db, id: string, change: MemberChange, editedFields: string[]) {
  await tx
    .update(members)
    .set({ ...change, editedFields })
    .where(eq(members.id, id));
}
