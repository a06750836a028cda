import { EARTH_RADIUS_KM, type Position } from '@dental/domain/rules/distance';
import { SEARCH_RADIUS_KM } from '@dental/domain/rules/limits';
import { and, isNotNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { only, prepared, type Db } from '../database';
import { asOneList } from '../oneValue';
import { PAGE_LIMIT, readCursor, textKey, toPage } from '../paging';
import { providers } from '../schema/network';
import { isActive, position, SHOWN, toProvider } from './providers';

/** The search radius as a straight line through the unit sphere. */
const RADIUS_CHORD = 2 * Math.sin(SEARCH_RADIUS_KM / EARTH_RADIUS_KM / 2);

/** A place with more providers than this in reach is crowded. */
const CROWD = 500;

const NEAREST_KEY = z.tuple([z.number(), textKey]);

const pointAt = ({ lat, lng }: Record<keyof Position, number | Placeholder>) =>
  sql`public.unit_vector(${lat}, ${lng})`;
const chordTo = (origin: Position) => sql<number>`(${position} <-> ${pointAt(origin)})`;

const isInReach = (origin: Position) => sql`${chordTo(origin)} <= ${RADIUS_CHORD}`;

/** The same, with a box that the index can serve. In a crowded place it is quicker to walk the names without one. */
export async function isNear(db: Db, origin: Position) {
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

function selectNearest(db: Db, filter: SQL | undefined, chord: SQL) {
  const limit = sql.raw(String(PAGE_LIMIT));
  // The index orders by distance alone. Taking the ties too lets the id order providers in one building.
  const nearest = sql`(
    select *, ${chord} as chord from ${providers} where ${and(isActive, isNotNull(position), filter)}
    order by chord fetch first ${limit} rows with ties
  ) providers`;
  // The radius comes last: the planner expects few providers within it, and would read a whole city's.
  const page = sql`from ${nearest} where chord <= ${RADIUS_CHORD} order by chord, ${providers.id} limit ${limit}`;
  return db
    .select({ rows: asOneList({ ...SHOWN, chord: sql<number>`chord` }, page) })
    .from(sql`(select) once`);
}

/** What the network screen opens with. The subquery works the origin out once, and not for each provider. */
const firstPageStatement = prepared((db) => {
  const origin = pointAt({ lat: sql.placeholder('lat'), lng: sql.placeholder('lng') });
  return selectNearest(db, undefined, sql`${position} <-> (select ${origin})`).prepare('nearest_providers');
});

export async function nearestFirst(
  db: Db,
  filter: SQL | undefined,
  origin: Position,
  cursor: string | undefined,
) {
  const after = readCursor(cursor, NEAREST_KEY);
  const chord = chordTo(origin);
  const remaining = and(
    filter,
    after && sql`(${chord}, ${providers.id}) > (${after[0]}::float8, ${after[1]})`,
  );
  return toPage(
    only(await (remaining ? selectNearest(db, remaining, chord) : firstPageStatement(db).execute(origin)))
      .rows,
    (row) => [row.chord, row.id],
    (row) => toProvider(row, origin),
  );
}
