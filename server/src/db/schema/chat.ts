import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';
import { uploads } from './uploads';

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey(),
    position: bigserial({ mode: 'number' }),
    memberId: text()
      .notNull()
      .references(() => members.id),
    sender: text({ enum: ['member', 'agent'] }).notNull(),
    text: text().notNull(),
    attachmentUrl: text().references(() => uploads.url),
    read: boolean().notNull().default(false),
    sentAt: instant().notNull(),
  },
  (table) => [
    index('chat_messages_member').on(table.memberId, table.position),
    index('chat_messages_attachment')
      .on(table.attachmentUrl)
      .where(sql`attachment_url is not null`),
  ],
);

/** One rising key for the inbox: unanswered chats lie below zero, oldest first; the rest above, newest first. */
export const inboxRank = sql<number>`coalesce(date_part('epoch', waiting_since at time zone 'UTC') - 1e11, 1e11 - date_part('epoch', last_at at time zone 'UTC'))`;

/** One row a chat, so that the inbox reads no messages. */
export const chats = pgTable(
  'chats',
  {
    memberId: text()
      .primaryKey()
      .references(() => members.id),
    lastText: text().notNull(),
    lastAt: instant().notNull(),
    /** The first message that no agent has answered. */
    waitingSince: instant(),
  },
  (table) => [index('chats_inbox').on(inboxRank, table.memberId)],
);
