import { setImmediate as endOfTurn } from 'node:timers/promises';
import { sql, type SQL } from 'drizzle-orm';
import { prepared, type Db } from './database';

type Ask = Record<string, string | string[] | Date>;

/** One call's values, as the statement sees them. */
const ASKED = {
  text: (name: string) => sql.raw(`(ask ->> '${name}')`),
  list: (name: string) => sql.raw(`array(select jsonb_array_elements_text(ask -> '${name}'))`),
};

/** PostgreSQL refuses JSON that holds these, which would fail the other callers too. */
const storable = (_key: string, value: unknown) =>
  typeof value === 'string' ? value.replace(/[\0\p{Surrogate}]/gu, '\ufffd') : value;

/**
 * A hot read of one value. Calls of the same turn of the event loop share a trip to the database. It starts after all
 * of them have asked, so none gets an answer older than its question.
 */
export function sharedRead<Value>(name: string, build: (asked: typeof ASKED) => SQL<Value>) {
  const readerOf = prepared((db) => {
    const statement = db
      .select({ value: build(ASKED) })
      // A planner that can see the list's length plans the statement anew on every call.
      .from(
        sql`jsonb_array_elements((select ${sql.placeholder('asks')}::text::jsonb)) with ordinality asks (ask, place)`,
      )
      .orderBy(sql`place`)
      .prepare(name);
    const asks: Ask[] = [];
    let rows: ReturnType<typeof statement.execute>;
    return async (ask: Ask) => {
      const place = asks.push(ask) - 1;
      if (!place)
        rows = endOfTurn().then(() => statement.execute({ asks: JSON.stringify(asks.splice(0), storable) }));
      return (await rows)[place]?.value ?? undefined;
    };
  });
  return (db: Db, ask: Ask) => readerOf(db)(ask);
}
