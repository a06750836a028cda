import { is, sql, type SQL } from 'drizzle-orm';
import { PgCustomColumn, type PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Selects many fields as one JSON value, for hot reads: the driver and Drizzle spend more on a few cells than
 * `JSON.parse` does on a row. They are the statement's own, unless `source` gives a `from` and `where` of one row.
 * An expression's own `mapWith` is not applied.
 */
export function asOneValue<Fields extends Record<string, PgColumn | SQL>>(fields: Fields, source = sql``) {
  const entries = Object.entries(fields);
  const named = entries.map(([name, field]) => sql`${field} as ${sql.identifier(name)}`);
  const custom = entries.flatMap(([name, field]) => (is(field, PgCustomColumn) ? { name, field } : []));
  return sql`(select to_json(fields) from (select ${sql.join(named, sql`, `)} ${source}) fields)`.mapWith(
    (row) => {
      for (const { name, field } of custom) row[name] &&= field.mapFromDriverValue(row[name]);
      return row as SelectResultFields<Fields>;
    },
  );
}
