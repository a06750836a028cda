import { sql } from 'drizzle-orm';
import type { Db } from './database';

/** The names of the product's tables, as the database knows them. */
export async function tableNames(db: Db) {
  const tables = await db
    .select({ name: sql<string>`tablename::text` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = current_schema()`)
    .orderBy(sql`1`);
  return tables.map(({ name }) => name);
}

export const listOfNames = (names: string[]) =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
