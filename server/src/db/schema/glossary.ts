import { pgTable, text } from 'drizzle-orm/pg-core';

export const glossary = pgTable('glossary', {
  id: text().primaryKey(),
  term: text().notNull(),
  definition: text().notNull(),
  related: text().array().notNull(),
});
