import { sql, type SQL } from 'drizzle-orm';
import { only, type Db } from '../db/database';

// Tables are read from the database and not from the schema's code, so that a new one is never left out.

export const rowsOf = async <Row>(db: Db, query: SQL) => ((await db.execute(query)) as { rows: Row[] }).rows;

/** A table's columns, without those that the database computes. */
export async function storedColumns(db: Db, table: string) {
  const columns = await rowsOf<{ name: string }>(
    db,
    sql`select attname as name from pg_attribute
        where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  return columns.map(({ name }) => name);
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

export const foreignKeys = (db: Db) =>
  rowsOf<{ drop: string; add: string }>(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
               format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace`,
  );
