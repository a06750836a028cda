import type { Localized } from '@dental/domain/text/language';
import type { ImportKind, ImportRefusal, ImportReport } from '@dental/domain/wire/imports';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** One row at most. With neither a report nor a refusal, the import is running or its process died. */
export const lastImport = pgTable('last_import', {
  id: uuid().primaryKey().defaultRandom(),
  kind: text().$type<ImportKind>().notNull(),
  fileName: text().notNull(),
  staffName: text().notNull(),
  startedAt: instant().notNull(),
  report: jsonb().$type<ImportReport>(),
  refusal: jsonb().$type<Localized<ImportRefusal>>(),
});
