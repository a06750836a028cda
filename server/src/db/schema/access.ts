import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Tries at signing in, counted in the database so that every server sees them. */
export const attempts = pgTable('attempts', {
  /** A keyed hash of the account or address. */
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Codes for first access and reset. Asking for one by mail leaves an agent's code alone. */
export const accessCodes = pgTable(
  'access_codes',
  {
    cpf: text().notNull(),
    source: text({ enum: ['mail', 'agent'] }).notNull(),
    hash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cpf, table.source] })],
);
