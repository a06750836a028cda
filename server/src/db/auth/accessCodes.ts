import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Db } from '../database';
import { accessCodes } from '../schema/access';

type StoredCode = typeof accessCodes.$inferInsert;
export type CodeSource = StoredCode['source'];

/** Replaces the last code from the same source. */
export async function storeCode(db: Db, code: StoredCode) {
  await db
    .insert(accessCodes)
    .values(code)
    .onConflictDoUpdate({ target: [accessCodes.cpf, accessCodes.source], set: code });
}

/** Whether there was such a code, still live. */
export async function deleteLiveCode(tx: Db, cpf: string, hashes: string[], now: Date) {
  const isLive = gt(accessCodes.expiresAt, now.toISOString());
  const deleted = await tx
    .delete(accessCodes)
    .where(and(eq(accessCodes.cpf, cpf), isLive, inArray(accessCodes.hash, hashes)))
    .returning();
  return deleted.length > 0;
}

export async function deleteCodes(tx: Db, cpf: string) {
  await tx.delete(accessCodes).where(eq(accessCodes.cpf, cpf));
}
