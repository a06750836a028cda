import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { listOfNames } from '../db/tables';

export type KeyedTable = PgTable & { id: PgColumn };

/** One parameter, however many values. */
export const isAmong = (column: Column, values: string[]) =>
  sql`${column} = any(${sql.param(values)}::text[])`;

/** Inserts or replaces whole records, sent as one parameter. Only the fields that they name are written. */
export async function saveRecords(
  tx: Db,
  table: KeyedTable,
  records: Record<string, unknown>[],
  fixed: string[] = [],
) {
  const fields = Object.keys(getTableColumns(table)).filter((field) => records[0]?.[field] !== undefined);
  if (!fields.length) return;
  const names = fields.map(toSnakeCase);
  const rows = records.map((record) =>
    Object.fromEntries(fields.map((field, at) => [names[at], record[field]])),
  );
  const updates = names
    .filter((name) => name !== 'id' && !fixed.includes(name))
    .map((name) => sql`${sql.identifier(name)} = excluded.${sql.identifier(name)}`);
  await tx.execute(sql`
    insert into ${table} (${listOfNames(names)})
    select ${listOfNames(names)} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::jsonb)
    on conflict (id) do update set ${sql.join(updates, sql`, `)}`);
}
