import { sql, type SQL } from 'drizzle-orm';
import { only, type Db } from './database';
import { listOfNames, tableNames } from './tables';

// Tables are read from the database and not from the schema's code, so that a new one is never left out.

const BATCH_ROWS = 1000;

const rowsOf = async <Row>(db: Db, query: SQL) => ((await db.execute(query)) as { rows: Row[] }).rows;

/** A table's columns, without those that the database computes. */
async function storedColumns(db: Db, table: string) {
  const columns = await rowsOf<{ name: string }>(
    db,
    sql`select attname as name from pg_attribute
        where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  return listOfNames(columns.map(({ name }) => name));
}

export async function lastMigration(db: Db) {
  const query = sql`select max(created_at)::float8 as at from drizzle.__drizzle_migrations`;
  return only(await rowsOf<{ at: number }>(db, query)).at;
}

export async function usedSequences(db: Db) {
  const sequences = await rowsOf<{ name: string; value: string }>(
    db,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = current_schema() and last_value is not null`,
  );
  return Object.fromEntries(sequences.map(({ name, value }) => [name, value]));
}

const foreignKeys = (db: Db) =>
  rowsOf<{ drop: string; add: string }>(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
               format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace`,
  );

/** A table's rows as lines of JSON, a batch at a time. */
export async function* dumpRows(tx: Db, table: string) {
  const columns = await storedColumns(tx, table);
  await tx.execute(sql`declare dump cursor for
    select to_json(kept)::text as line from (select ${columns} from ${sql.identifier(table)}) kept`);
  for (;;) {
    const rows = await rowsOf<{ line: string }>(tx, sql`fetch 2000 from dump`);
    if (!rows.length) break;
    yield rows.map(({ line }) => line);
  }
  await tx.execute(sql`close dump`);
}

export async function hasAnyRow(db: Db) {
  for (const table of await tableNames(db))
    if ((await rowsOf(db, sql`select 1 from ${sql.identifier(table)} limit 1`)).length) return true;
  return false;
}

/** Inserts lines of JSON, and gives their count. */
export async function loadRows(tx: Db, name: string, lines: AsyncIterable<string>) {
  const table = sql.identifier(name);
  const columns = await storedColumns(tx, name);
  const batch: string[] = [];
  const flush = () =>
    tx.execute(sql`insert into ${table} (${columns}) select ${columns}
      from jsonb_populate_recordset(null::${table}, ${`[${batch.splice(0).join()}]`}::text::jsonb)`);
  let count = 0;
  for await (const line of lines) {
    count += 1;
    if (batch.push(line) === BATCH_ROWS) await flush();
  }
  await flush();
  return count;
}

/** All or nothing. Foreign keys come back last, so that rows load in any order and are still checked. */
export const loadDump = (db: Db, sequences: Record<string, string>, load: (tx: Db) => Promise<void>) =>
  db.transaction(async (tx) => {
    const keys = await foreignKeys(tx);
    for (const { drop } of keys) await tx.execute(sql.raw(drop));
    await load(tx);
    for (const { add } of keys) await tx.execute(sql.raw(add));
    for (const [name, value] of Object.entries(sequences)) {
      await tx.execute(sql`select setval(quote_ident(${name})::regclass, ${value}::bigint)`);
    }
    await tx.execute(sql`analyze ${listOfNames(await tableNames(tx))}`);
  });
