import { byClosenessTo, rangesOfState } from '@dental/domain/rules/cep';
import { PAGE_SIZE } from '@dental/domain/rules/limits';
import { and, asc, between, desc, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../database';
import { PAGE_LIMIT, readCursor, textKey, toPage } from '../paging';
import { providers } from '../schema/network';
import { SHOWN, toProvider } from './providers';

const orderedCep = sql<string>`${providers.cep} collate "C"`;

/** A place in the order of CEPs: a CEP and a provider's id. */
const mark = z.tuple([textKey, textKey]);
type Mark = z.infer<typeof mark>;

/** By a provider's CEP, and by the state in their address if it has one. */
export function isInStateOf(cep: string) {
  const ranges = rangesOfState(cep);
  const [lowest, highest] = [ranges.at(0), ranges.at(-1)];
  if (!lowest || !highest) return sql`false`;
  const isInRange = or(...ranges.map(({ first, last }) => between(orderedCep, first, last)));
  // The span ends a walk along the index. The planner cannot see into `coalesce`, and so counts the state only once.
  return and(
    between(orderedCep, lowest.first, highest.last),
    sql`coalesce(${isInRange} and ${providers.uf} = ${lowest.uf}, true)`,
  );
}

/** Closeness falls away on both sides of a CEP, so a page merges two walks along the index. Its cursor marks both. */
export async function closestCepFirst(
  db: Db,
  filter: SQL | undefined,
  cep: string,
  cursor: string | undefined,
) {
  const start: Mark = [cep, ''];
  const [above, below] = readCursor(cursor, z.tuple([mark, mark])) ?? [start, start];
  const walk = (beyond: SQL, [fromCep, fromId]: Mark, direction: typeof asc) =>
    db
      .select({ ...SHOWN, cep: orderedCep })
      .from(providers)
      .where(and(filter, sql`(${orderedCep}, ${providers.id}) ${beyond} (${fromCep}, ${fromId})`))
      .orderBy(direction(orderedCep), direction(providers.id))
      .limit(PAGE_LIMIT);
  const [higher, lower] = await Promise.all([walk(sql`>`, above, asc), walk(sql`<`, below, desc)]);

  const compare = byClosenessTo(cep);
  const rows = [...higher, ...lower].sort((one, other) => compare(one.cep, other.cep));
  const listed = new Set(rows.slice(0, PAGE_SIZE));
  function reached(side: typeof rows, from: Mark) {
    const last = side.findLast((row) => listed.has(row));
    return last ? [last.cep, last.id] : from;
  }
  return toPage(
    rows,
    () => [reached(higher, above), reached(lower, below)],
    (row) => toProvider(row),
  );
}
