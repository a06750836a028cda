import { EARTH_RADIUS_KM, type Position } from '@dental/domain/rules/distance';
import { SEARCH_RADIUS_KM } from '@dental/domain/rules/limits';
import { and, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../database';
import { PAGE_LIMIT, readCursor, textKey, toPage } from '../paging';
import { providers } from '../schema/network';
import { isActive, position, SHOWN, toProvider } from './providers';

/** The search radius as a straight line through the unit sphere. */
const RADIUS_CHORD = 2 * Math.sin(SEARCH_RADIUS_KM / EARTH_RADIUS_KM / 2);

/** A place with more providers than this in reach is crowded. */
const CROWD = 500;

const pointAt = ({ lat, lng }: Position) => sql`public.unit_vector(${lat}, ${lng})`;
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

export async function nearestFirst(
  db: Db,
  filter: SQL | undefined,
  origin: Position,
  cursor: string | undefined,
) {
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
