import type { Position } from '@dental/domain/rules/distance';
import type { ProviderQuery } from '@dental/domain/wire/network';
import { and, asc, desc, eq, inArray, max, min, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { only, type Db } from '../database';
import { PAGE_LIMIT, readCursor, textKey, toPage } from '../paging';
import { providers } from '../schema/network';
import { holdsWords } from '../search';
import { isNear, nearestFirst } from './nearest';
import { isActive, searchCity, searchName, searchSpecialties, SHOWN, toProvider } from './providers';

const isInCity = (city: string) => sql`${searchCity} = public.fold(${city})`;

/** The first and last state that have a provider in a city of this name. */
export const statesOfCity = async (db: Db, city: string) =>
  only(
    await db
      .select({ first: min(providers.uf), last: max(providers.uf) })
      .from(providers)
      .where(and(isActive, isInCity(city))),
  );

/** No CEP shares more of its start with `cep` than one of its two neighbours in order. */
async function sharesLongestPrefix(db: Db, filter: SQL | undefined, cep: string) {
  const ordered = sql`${providers.cep} collate "C"`;
  const neighbour = (side: SQL, order: SQL) =>
    db.select({ cep: providers.cep }).from(providers).where(and(filter, side)).orderBy(order).limit(1);
  const neighbours = await Promise.all([
    neighbour(sql`${ordered} >= ${cep}`, asc(ordered)),
    neighbour(sql`${ordered} < ${cep}`, desc(ordered)),
  ]);
  let prefix = cep;
  while (prefix && !neighbours.flat().some((row) => row.cep?.startsWith(prefix)))
    prefix = prefix.slice(0, -1);
  return prefix ? sql`${ordered} between ${prefix.padEnd(8, '0')} and ${prefix.padEnd(8, '9')}` : sql`false`;
}

async function byName(
  db: Db,
  filter: SQL | undefined,
  origin: Position | undefined,
  { cep, cursor }: ProviderQuery,
) {
  const after = readCursor(cursor, z.tuple([textKey, textKey]));
  // A CEP has few providers, yet the planner may walk every name to find them. No index fits `concat`.
  const name = sql`${cep ? sql`concat(${searchName})` : searchName} collate "C"`;
  // The ids come from a name index alone, so a long walk along it reads no provider.
  const ids = db
    .select({ id: providers.id })
    .from(providers)
    .where(and(filter, after && sql`(${name}, ${providers.id}) > (${after[0]}, ${after[1]})`))
    .orderBy(name, providers.id)
    .limit(PAGE_LIMIT);
  const rows = await db
    .select({ ...SHOWN, searchName })
    .from(providers)
    .where(inArray(providers.id, ids))
    .orderBy(name, providers.id);
  return toPage(
    rows,
    (row) => [row.searchName, row.id],
    (row) => toProvider(row, origin),
  );
}

export async function searchProviders(db: Db, query: ProviderQuery) {
  const { lat, lng, specialty, q, city, uf, cep, sort, cursor } = query;
  const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const wanted = and(
    isActive,
    specialty ? sql`${searchSpecialties} @> array[public.fold(${specialty})]` : undefined,
    q ? holdsWords(searchName, q) : undefined,
    city ? isInCity(city) : undefined,
    uf && eq(providers.uf, uf),
  );
  const isByDistance = origin && sort !== 'name';
  const near = origin && (cep || !isByDistance) ? and(wanted, await isNear(db, origin)) : wanted;
  const filter = cep ? and(near, await sharesLongestPrefix(db, near, cep)) : near;
  return isByDistance ? nearestFirst(db, filter, origin, cursor) : byName(db, filter, origin, query);
}
