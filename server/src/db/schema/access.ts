import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

/** Tries at signing in, counted in the database so that every server sees them. */
export const attempts = pgTable('attempts', {
  /** A keyed hash of the account or address. */
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Codes that set a password or confirm an address. Asking for one by mail leaves an agent's code alone. */
export const accessCodes = pgTable(
  'access_codes',
  {
    cpf: text().notNull(),
    source: text({ enum: ['mail', 'agent', 'confirmation'] }).notNull(),
    hash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cpf, table.source] })],
);

/** Every e-mail address that a member has ever had, and the family they were in at the time. */
export const addressUses = pgTable(
  'address_uses',
  {
    email: text().notNull(),
    memberId: text().notNull(),
    /** The holder's id. */
    familyId: text().notNull(),
    /** Nobody vouches for it: not the insurer's file, staff or the mailbox. */
    isTyped: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.memberId, table.familyId, table.isTyped] })],
);

/** Where codes go, in place of the imported address: one that the member confirmed or staff set, or nowhere. */
export const codeAddresses = pgTable('code_addresses', {
  memberId: text()
    .primaryKey()
    .references(() => members.id),
  email: text(),
});
