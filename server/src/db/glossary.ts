import type { GlossaryTerm } from '@dental/domain/wire/glossary';
import { sql } from 'drizzle-orm';
import type { Db } from './database';
import { glossary } from './schema/glossary';

export const listGlossary = (db: Db) =>
  db
    .select()
    .from(glossary)
    .orderBy(sql`${glossary.term} collate "und-x-icu"`);

export async function fillEmptyGlossary(db: Db, terms: GlossaryTerm[]) {
  if ((await db.$count(glossary)) === 0) await db.insert(glossary).values(terms).onConflictDoNothing();
}
