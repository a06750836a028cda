import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const uploads = pgTable(
  'uploads',
  {
    url: text().primaryKey(),
    /** See `uploaderOf`: a member or a member of staff. */
    uploader: text().notNull(),
    /** Of the bytes as they arrived. */
    sha256: text().notNull(),
    size: integer().notNull(),
    createdAt: instant().notNull(),
    /** Of the file on disk. Files stored by version 0.1 have none. */
    storedSha256: text(),
  },
  (table) => [
    index('uploads_uploader').on(table.uploader, table.createdAt),
    index('uploads_content').on(table.sha256),
  ],
);
