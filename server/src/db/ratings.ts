import type { NewRating } from '@dental/domain/wire/network';
import { and, eq, sql } from 'drizzle-orm';
import { only, type Db } from './database';
import { providers, ratings } from './schema/network';

export async function findRating(db: Db, memberId: string, providerId: string) {
  const rows = await db
    .select()
    .from(ratings)
    .where(and(eq(ratings.memberId, memberId), eq(ratings.providerId, providerId)));
  return rows[0];
}

export function saveRating(
  db: Db,
  memberId: string,
  { providerId, stars, comment }: NewRating,
  createdAt: string,
) {
  const provider = eq(providers.id, providerId);
  const opinion = { stars, comment: comment ?? null };
  return db.transaction(async (tx) => {
    // Raters take turns, so each mean is taken over every rating before it.
    await tx.select({ id: providers.id }).from(providers).where(provider).for('no key update');
    const saved = await tx
      .insert(ratings)
      .values({ memberId, providerId, createdAt, ...opinion })
      .onConflictDoUpdate({ target: [ratings.providerId, ratings.memberId], set: opinion })
      .returning();
    const given = sql`from ratings where provider_id = ${providerId}`;
    await tx
      .update(providers)
      .set({
        ratingAvg: sql`(select round(avg(stars), 1) ${given})`,
        ratingCount: sql`(select count(*) ${given})`,
      })
      .where(provider);
    return only(saved);
  });
}
