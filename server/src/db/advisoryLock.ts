import { sql } from 'drizzle-orm';
import type { Database, Db } from './database';

const keyOf = (name: string) => sql`hashtext(${`dental-member ${name}`})`;

/** Long work that the processes on one PostgreSQL do one at a time. An embedded database has only one process. */
export const withAdvisoryLock = <Result>(
  { pool, runLong }: Pick<Database, 'pool' | 'runLong'>,
  name: string,
  work: (db: Db) => Promise<Result>,
) =>
  runLong(async (db) => {
    if (pool) {
      await db.transaction(async (tx) => {
        await tx.execute(sql`set local lock_timeout = 0`);
        await tx.execute(sql`select pg_advisory_lock(${keyOf(name)})`);
      });
    }
    return work(db);
  });

/** A condition: nobody has this lock, and nobody gets it before the transaction's end. */
export const lockIsFree = (name: string) => sql`(select pg_try_advisory_xact_lock(${keyOf(name)}))`;
