import { distanceKm, EARTH_RADIUS_KM, type Position } from '@dental/domain/rules/distance';
import { SEARCH_RADIUS_KM } from '@dental/domain/rules/limits';
import type { Provider, ProviderQuery } from '@dental/domain/wire/network';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  max,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';
import geohash from 'ngeohash';
import { z } from 'zod';
import { only, type Db } from './database';
import { PAGE_LIMIT, readCursor, textKey, toPage } from './paging';
import { providers } from './schema/network';
import { holdsWords } from './search';

const { position, searchName, searchCity, searchSpecialties, ...SHOWN } = getTableColumns(providers);
type ProviderRow = Pick<typeof providers.$inferSelect, keyof typeof SHOWN>;

/** The search radius as a straight line through the unit sphere. */
const RADIUS_CHORD = 2 * Math.sin(SEARCH_RADIUS_KM / EARTH_RADIUS_KM / 2);

/** A place with more providers than this in reach is crowded. */
const CROWD = 500;

const isActive = sql`${providers.active}`;

function toProvider(row: ProviderRow, origin?: Position): Provider {
  const { lat, lng } = row;
  if (lat === null || lng === null) return { ...row, geohash: null };
  const distance = origin && Math.round(distanceKm(origin, { lat, lng }) * 1000) / 1000;
  return Object.assign(row, { geohash: geohash.encode(lat, lng), distanceKm: distance });
}

export async function findProvider(db: Db, id: string) {
  const [row] = await db.select(SHOWN).from(providers).where(eq(providers.id, id));
  return row && toProvider(row);
}

const pointAt = ({ lat, lng }: Position) => sql`public.unit_vector(${lat}, ${lng})`;
const chordTo = (origin: Position) => sql<number>`(${position} <-> ${pointAt(origin)})`;

const isInReach = (origin: Position) => sql`${chordTo(origin)} <= ${RADIUS_CHORD}`;

/** The same, with a box that the index can serve. In a crowded place it is quicker to walk the names without one. */
async function isNear(db: Db, origin: Position) {
  const [farthest] = await db
    .select({ chord: chordTo(origin) })
    .from(providers)
    .where(and(isActive, isNotNull(position)))
    .orderBy(chordTo(origin))
    .offset(CROWD)
    .limit(1);
  const isCrowded = farthest && farthest.chord <= RADIUS_CHORD;
  const isInBox = sql`${position} <@ cube_enlarge(${pointAt(origin)}, ${RADIUS_CHORD}, 3)`;
  return and(isCrowded ? undefined : isInBox, isInReach(origin));
}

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

async function nearestFirst(db: Db, filter: SQL | undefined, origin: Position, cursor: string | undefined) {
  const after = readCursor(cursor, z.tuple([z.number(), textKey]));
  const chord = chordTo(origin);
  const remaining = and(
    filter,
    isNotNull(position),
    after && sql`(${chord}, ${providers.id}) > (${after[0]}::float8, ${after[1]})`,
  );
  // The index orders by distance alone. Taking the ties too lets the id order providers in one building.
  const nearest = sql`(
    select id from ${providers} where ${remaining} order by ${chord} fetch first (${PAGE_LIMIT}::int) rows with ties
  )`;
  // The radius comes last: the planner expects few providers within it, and would read a whole city's.
  const rows = await db
    .select({ ...SHOWN, chord })
    .from(providers)
    .where(and(inArray(providers.id, nearest), isInReach(origin)))
    .orderBy(chord, providers.id)
    .limit(PAGE_LIMIT);
  return toPage(
    rows,
    (row) => [row.chord, row.id],
    (row) => toProvider(row, origin),
  );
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

/** One spelling of each specialty that an active provider has. */
export async function listSpecialties(db: Db) {
  const rows = await db
    .select({ name: sql<string>`max(name collate "C")` })
    .from(sql`(select distinct unnest(specialties) as name from providers where active) names`)
    .groupBy(sql`public.fold(name)`)
    .orderBy(sql`public.fold(name)`);
  return rows.map(({ name }) => name);
}
