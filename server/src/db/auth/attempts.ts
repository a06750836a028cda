import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { only, type Db } from '../database';
import { attempts } from '../schema/access';

/** Gives the key's count with this try. A count that is over starts again, and lasts until `expiresAt`. */
export async function addAttempt(db: Db, key: string, now: Date, expiresAt: Date) {
  const isOver = sql`${attempts.expiresAt} <= ${now.toISOString()}`;
  const rows = await db
    .insert(attempts)
    .values({ key, count: 1, expiresAt: expiresAt.toISOString() })
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded.expires_at else ${attempts.expiresAt} end`,
      },
    })
    .returning();
  return only(rows).count;
}

export async function subtractAttempt(db: Db, key: string) {
  await db
    .update(attempts)
    .set({ count: sql`${attempts.count} - 1` })
    .where(and(eq(attempts.key, key), gt(attempts.count, 0)));
}

export async function deleteAttempts(db: Db, keys: string[]) {
  await db.delete(attempts).where(inArray(attempts.key, keys));
}
