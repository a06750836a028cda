import type { NewRating } from '@dental/domain/wire/network';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { only, type Db } from './database';
import { providers, ratings } from './schema/network';

export async function findRating(db: Db, memberId: string, providerId: string) {
  const rows = await db
    .select()
    .from(ratings)
    .where(and(eq(ratings.memberId, memberId), eq(ratings.providerId, providerId)));
  return rows[0];
}

/** The provider of each pair whose member has rated them. */
export async function ratedAmong(db: Db, pairs: { memberId: string; providerId: string }[]) {
  if (!pairs.length) return [];
  const each = (field: 'memberId' | 'providerId') =>
    sql`${sql.param(pairs.map((pair) => pair[field]))}::text[]`;
  const rows = await db
    .select({ providerId: ratings.providerId })
    .from(ratings)
    .where(
      sql`(provider_id, member_id) in (select * from unnest(${each('providerId')}, ${each('memberId')}))`,
    );
  return rows.map(({ providerId }) => providerId);
}

/** A rating counts while its member has a completed treatment with the provider. */
export async function recountRatings(tx: Db, providerIds: string[]) {
  if (!providerIds.length) return;
  const named = inArray(providers.id, providerIds);
  // Counts take turns, so each sees every rating and treatment saved before it.
  await tx
    .select({ id: providers.id })
    .from(providers)
    .where(named)
    .orderBy(providers.id)
    .for('no key update');
  await tx.execute(sql`
    update providers set (rating_avg, rating_count) = (
      select coalesce(round(avg(stars), 1), 0), count(*) from ratings
      where ratings.provider_id = providers.id and exists (
        select from treatments
        where (member_id, provider_id, status) = (ratings.member_id, ratings.provider_id, 'completed')
      )
    ) where ${named}`);
}

export function saveRating(
  db: Db,
  memberId: string,
  { providerId, stars, comment }: NewRating,
  createdAt: string,
) {
  const opinion = { stars, comment: comment ?? null };
  return db.transaction(async (tx) => {
    const saved = await tx
      .insert(ratings)
      .values({ memberId, providerId, createdAt, ...opinion })
      .onConflictDoUpdate({ target: [ratings.providerId, ratings.memberId], set: opinion })
      .returning();
    await recountRatings(tx, [providerId]);
    return only(saved);
  });
}
