import { distanceKm, type Position } from '@dental/domain/rules/distance';
import type { Provider } from '@dental/domain/wire/network';
import { and, count, desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import geohash from 'ngeohash';
import type { Db } from '../database';
import { providers } from '../schema/network';

export const { position, searchName, searchCity, searchSpecialties, ...SHOWN } = getTableColumns(providers);
type ProviderRow = Pick<typeof providers.$inferSelect, keyof typeof SHOWN>;

export const isActive = sql`${providers.active}`;

export function toProvider(row: ProviderRow, origin?: Position): Provider {
  const { lat, lng } = row;
  if (lat === null || lng === null) return { ...row, geohash: null };
  const distance = origin && Math.round(distanceKm(origin, { lat, lng }) * 1000) / 1000;
  return Object.assign(row, { geohash: geohash.encode(lat, lng), distanceKm: distance });
}

export async function findProvider(db: Db, id: string) {
  const [row] = await db.select(SHOWN).from(providers).where(eq(providers.id, id));
  return row && toProvider(row);
}

/** One spelling of each specialty that an active provider has. */
export async function listSpecialties(db: Db) {
  const rows = await db
    .select({ name: sql<string>`max(name collate "C")` })
    .from(sql`(select distinct unnest(specialties) as name from providers where active) names`)
    .groupBy(sql`public.fold(name)`)
    .orderBy(sql`public.fold(name)`);
  return rows.map(({ name }) => name);
}

/** One spelling of each city that has an active provider, those with the most first. */
export const listCities = (db: Db) =>
  db
    .select({
      city: sql<string>`max(city collate "C")`,
      uf: providers.uf,
      folded: sql<string>`${searchCity}`,
    })
    .from(providers)
    .where(and(isActive, isNotNull(searchCity)))
    .groupBy(searchCity, providers.uf)
    .orderBy(desc(count()), searchCity, providers.uf);
