import { randomUUID } from 'node:crypto';
import type { StaffAccount } from '@dental/domain/wire/staff';
import { and, eq, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { only, type Db } from '../database';
import { passwords, users } from '../schema/auth';
import { members } from '../schema/members';

type User = typeof users.$inferInsert;

export async function storePassword(tx: Db, userId: string, hash: string) {
  await tx
    .insert(passwords)
    .values({ id: randomUUID(), userId, accountId: userId, providerId: 'credential', password: hash })
    .onConflictDoUpdate({ target: passwords.userId, set: { password: hash, updatedAt: new Date() } });
}

/** Gives the id of the CPF's account, which it makes if need be. */
export async function ensureMemberAccount(tx: Db, account: Pick<User, 'cpf' | 'email'>) {
  const rows = await tx
    .insert(users)
    .values({ id: randomUUID(), name: '', ...account })
    .onConflictDoUpdate({ target: users.email, set: { updatedAt: new Date() } })
    .returning({ id: users.id });
  return only(rows).id;
}

/** A member's CPF, and their account's id once they have one. */
export async function findMemberLogin(db: Db, memberId: string) {
  const [login] = await db
    .select({ cpf: members.cpf, userId: users.id })
    .from(members)
    .leftJoin(users, eq(users.cpf, members.cpf))
    .where(eq(members.id, memberId));
  return login;
}

/** False when its e-mail is taken. */
export const insertStaff = async (tx: Db, account: User) =>
  (await tx.insert(users).values(account).onConflictDoNothing().returning({ id: users.id })).length > 0;

export async function updateStaff(tx: Db, id: string, changes: Partial<User>) {
  await tx.update(users).set(changes).where(eq(users.id, id));
}

const selectStaff = (db: Db, where?: SQL) =>
  db
    .select({
      id: users.id,
      name: users.name,
      email: sql<string>`${users.staffEmail}`,
      role: sql<StaffAccount['role']>`${users.role}`,
      disabled: users.disabled,
    })
    .from(users)
    .where(and(isNotNull(users.staffEmail), where));

export const listStaff = (db: Db) =>
  selectStaff(db).orderBy(users.disabled, sql`${users.name} collate "und-x-icu"`);

export const findStaff = async (db: Db, id: string) => (await selectStaff(db, eq(users.id, id)))[0];

export const findStaffByEmail = async (db: Db, email: string) =>
  (await selectStaff(db, eq(users.staffEmail, email)))[0];

export const lockStaff = (tx: Db, ids: string[]) =>
  selectStaff(tx, inArray(users.id, ids)).orderBy(users.id).for('no key update');

export const readTotpSecret = async (db: Db, id: string) =>
  only(await db.select().from(users).where(eq(users.id, id))).totpSecret;

/** A code works once: false unless its step comes after the last one used. */
export async function spendTotpStep(db: Db, id: string, step: number) {
  const spent = await db
    .update(users)
    .set({ lastTotpStep: step })
    .where(and(eq(users.id, id), lt(users.lastTotpStep, step)))
    .returning({ id: users.id });
  return spent.length > 0;
}
