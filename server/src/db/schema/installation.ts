import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, which keeps made-up records and real ones out of each other's database. */
export const installation = pgTable('installation', {
  isOnlyRow: boolean().primaryKey().default(true),
  mode: text({ enum: ['demo', 'serve'] }).notNull(),
  isSeeded: boolean().notNull().default(false),
});
