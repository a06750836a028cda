import { is, sql, type SQL } from 'drizzle-orm';
import { PgCustomColumn, type PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Selection = Record<string, PgColumn | SQL>;

function selectAsJson<Fields extends Selection>(toJson: SQL, fields: Fields, source: SQL) {
  const entries = Object.entries(fields);
  const named = entries.map(([name, field]) => sql`${field} as ${sql.identifier(name)}`);
  const custom = entries.flatMap(([name, field]) => (is(field, PgCustomColumn) ? { name, field } : []));
  return {
    json: sql`(select ${toJson} from (select ${sql.join(named, sql`, `)} ${source}) fields)`,
    toRow(row: Record<string, unknown>) {
      for (const { name, field } of custom) row[name] &&= field.mapFromDriverValue(row[name]);
      return row as SelectResultFields<Fields>;
    },
  };
}

/**
 * Selects many fields as one JSON value, for hot reads: the driver and Drizzle spend more on a few cells than
 * `JSON.parse` does on a row. They are the statement's own, unless `source` gives a `from` and `where` of one row.
 * An expression's own `mapWith` is not applied.
 */
export function asOneValue<Fields extends Selection>(fields: Fields, source = sql``) {
  const { json, toRow } = selectAsJson(sql`to_json(fields)`, fields, source);
  return json.mapWith(toRow);
}

/** The same for all the rows of `source`, in its order. */
export function asOneList<Fields extends Selection>(fields: Fields, source: SQL) {
  const { json, toRow } = selectAsJson(sql`coalesce(json_agg(fields), '[]')`, fields, source);
  return json.mapWith((rows: Record<string, unknown>[]) => rows.map(toRow));
}
