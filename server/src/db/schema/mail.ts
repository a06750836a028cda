import type { MailState, RequestNews } from '@dental/domain/rules/mail';
import { sql } from 'drizzle-orm';
import { bigserial, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { requests } from './requests';

/** Sign-in's mail is stored sealed, as it may hold a code. `version` is the request's, once the news had happened. */
export type MailContent = { sealed: string } | { news: RequestNews; protocol: string; version: number };

/** The outbox. A row is written with the change that it tells of. */
export const mails = pgTable(
  'mails',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    requestId: uuid().references(() => requests.id),
    /** A security mail's address is fixed when it is written. Others go to the filer, as they then wish. */
    recipient: text(),
    content: jsonb().$type<MailContent>().notNull(),
    state: text().$type<MailState>().notNull().default('waiting'),
    attempts: integer().notNull().default(0),
    /** When it may next be tried. A server that is sending it keeps this ahead. */
    dueAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('mails_due')
      .on(table.dueAt)
      .where(sql`state = 'waiting'`),
    index('mails_request').on(table.requestId),
  ],
);
