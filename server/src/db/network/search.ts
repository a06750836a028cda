import type { Position } from '@dental/domain/rules/distance';
import type { ProviderQuery } from '@dental/domain/wire/network';
import { and, eq, inArray, max, min, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { only, type Db } from '../database';
import { PAGE_LIMIT, readCursor, textKey, toPage } from '../paging';
import { providers } from '../schema/network';
import { holdsWords } from '../search';
import { closestCepFirst, isInStateOf } from './byCep';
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

async function byName(
  db: Db,
  filter: SQL | undefined,
  origin: Position | undefined,
  cursor: string | undefined,
) {
  const after = readCursor(cursor, z.tuple([textKey, textKey]));
  const name = sql`${searchName} collate "C"`;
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
  const narrowing = and(
    specialty ? sql`${searchSpecialties} @> array[public.fold(${specialty})]` : undefined,
    q ? holdsWords(searchName, q) : undefined,
    city ? isInCity(city) : undefined,
    uf && eq(providers.uf, uf),
    cep ? isInStateOf(cep) : undefined,
  );
  if (sort !== 'name' && origin) return nearestFirst(db, narrowing, origin, cursor);
  const wanted = and(isActive, narrowing);
  if (sort !== 'name' && cep) return closestCepFirst(db, wanted, cep, cursor);
  return byName(db, and(wanted, origin && (await isNear(db, origin))), origin, cursor);
}
