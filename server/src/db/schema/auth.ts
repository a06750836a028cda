import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

// better-auth's tables, with the columns that its password and code flows use. It reads and writes `Date`s.

const moment = () => timestamp({ withTimezone: true, precision: 3 });

const record = () => ({
  id: text().primaryKey(),
  createdAt: moment().notNull().defaultNow(),
  updatedAt: moment().notNull().defaultNow(),
});

const owner = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Someone who can sign in: with a CPF, or as staff. */
export const users = pgTable(
  'auth_users',
  {
    ...record(),
    name: text().notNull(),
    /** A made-up login address. No mail goes to it. */
    email: text().notNull().unique(),
    emailVerified: boolean().notNull().default(false),
    cpf: text().unique(),
    staffEmail: text().unique(),
    role: text({ enum: ['agent', 'admin'] }),
    disabled: boolean().notNull().default(false),
    /** Encrypted with the server's secret. */
    totpSecret: text(),
    lastTotpStep: integer().notNull().default(0),
  },
  () => [check('auth_users_kind', sql`(cpf is null) <> (role is null)`)],
);

export const passwords = pgTable('auth_passwords', {
  ...record(),
  userId: owner().unique(),
  accountId: text().notNull(),
  providerId: text().notNull(),
  password: text().notNull(),
});

/** Lasts from the password to the code exchange. Its cookie never leaves the server. */
export const logins = pgTable(
  'auth_logins',
  {
    ...record(),
    userId: owner(),
    token: text().notNull().unique(),
    expiresAt: moment().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index('auth_logins_user').on(table.userId)],
);

export const authorizationCodes = pgTable(
  'auth_codes',
  { ...record(), identifier: text().notNull(), value: text().notNull(), expiresAt: moment().notNull() },
  (table) => [index('auth_codes_identifier').on(table.identifier)],
);

export const clients = pgTable('auth_clients', {
  clientId: text().primaryKey(),
  skipConsent: boolean().notNull(),
  tokenEndpointAuthMethod: text().notNull(),
});

/** Members' and staff's bearer tokens, by their SHA-256. */
export const tokens = pgTable(
  'auth_tokens',
  {
    ...record(),
    token: text().notNull().unique(),
    userId: owner(),
    clientId: text().notNull(),
    sessionId: text().references(() => logins.id, { onDelete: 'set null' }),
    authorizationCodeId: text(),
    scopes: text().array(),
    expiresAt: moment().notNull(),
    confirmation: jsonb(),
  },
  (table) => [
    index('auth_tokens_user').on(table.userId),
    index('auth_tokens_login').on(table.sessionId),
    index('auth_tokens_code').on(table.authorizationCodeId),
  ],
);
