import { sql } from 'drizzle-orm';
import { lockIsFree, withAdvisoryLock } from '../advisoryLock';
import { only, type Database, type Db } from '../database';
import { lastImport } from '../schema/imports';

type Row = typeof lastImport.$inferInsert;

const LOCK = 'import';

export const asOnlyImport = <Result>(database: Database, work: (db: Db) => Promise<Result>) =>
  withAdvisoryLock(database, LOCK, work);

/** The lock ends with its process, so this tells a running import from a dead one. Never true on an embedded database. */
export const isImportLocked = async (db: Db) =>
  !only(await db.select({ isFree: sql<boolean>`is_free` }).from(sql`${lockIsFree(LOCK)} attempt(is_free)`))
    .isFree;

export const replaceLastImport = (db: Db, started: Row) =>
  db.transaction(async (tx) => {
    await tx.delete(lastImport);
    await tx.insert(lastImport).values(started);
  });

/** Pass a report with the transaction that saves the rows, so that it is stored only if they are. */
export const endLastImport = (db: Db, outcome: Pick<Row, 'report' | 'refusal'>) =>
  db.update(lastImport).set(outcome);

export const findLastImport = async (db: Db) => (await db.select().from(lastImport))[0];
