import { getTableName, lt, sql } from 'drizzle-orm';
import type { Mode } from '../platform/config';
import { only, type Db } from './database';
import { installation } from './schema/installation';
import { members } from './schema/members';
import { notifications } from './schema/notifications';
import { listOfNames, tableNames } from './tables';

/** None for a database that no server or command has used. */
export async function modeOfDatabase(db: Db) {
  if (!(await tableNames(db)).includes(getTableName(installation))) return undefined;
  return (await db.select({ mode: installation.mode }).from(installation))[0]?.mode;
}

/** Marks a new database as this mode's, and gives the mode that it has. */
export async function claimDatabase(db: Db, mode: Mode) {
  const hasMembers = (await db.select({ id: members.id }).from(members).limit(1)).length > 0;
  await db
    .insert(installation)
    .values({ mode: hasMembers ? 'serve' : mode })
    .onConflictDoNothing();
  return modeOfDatabase(db);
}

export const isSeeded = async (db: Db) => only(await db.select().from(installation)).isSeeded;

export async function startSeeding(db: Db) {
  const tables = (await tableNames(db)).filter((name) => name !== getTableName(installation));
  await db.execute(sql`truncate ${listOfNames(tables)} restart identity`);
}

export async function markSeededNewsRead(db: Db, before: string) {
  await db.update(notifications).set({ read: true }).where(lt(notifications.createdAt, before));
}

export async function finishSeeding(db: Db) {
  await db.update(installation).set({ isSeeded: true });
}
