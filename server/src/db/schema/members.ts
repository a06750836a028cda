import { sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { contracts } from './plans';

export const addressColumns = () => ({
  cep: text(),
  street: text(),
  number: text(),
  complement: text(),
  district: text(),
  city: text(),
  uf: text(),
});

/** As the domain's `cardKey`. */
export const cardKeyOf = (cardNumber: SQLWrapper) =>
  sql`ltrim(upper(translate(${cardNumber}, ' ./-', '')), '0')`;

export const members = pgTable(
  'members',
  {
    id: text().primaryKey(),
    cpf: text().notNull().unique(),
    name: text().notNull(),
    socialName: text(),
    birthDate: date().notNull(),
    role: text({ enum: ['holder', 'dependent'] }).notNull(),
    holderId: text().references((): AnyPgColumn => members.id),
    contractId: text()
      .notNull()
      .references(() => contracts.id),
    cardNumber: text().notNull(),
    cns: text(),
    coverageStart: date(),
    validUntil: date().notNull(),
    endedOn: date(),
    ...addressColumns(),
    email: text(),
    mobile: text(),
    /** The contact fields that the member changed, which an import leaves alone. */
    editedFields: text().array().notNull().default([]),
    notifyEnabled: boolean().notNull().default(true),
    pushToken: text(),
    searchName: text().generatedAlwaysAs(sql`public.fold(name || coalesce(' ' || social_name, ''))`),
  },
  (table) => [
    index('members_holder').on(table.holderId),
    index('members_contract').on(table.contractId),
    index('members_card_key').on(cardKeyOf(sql`card_number`)),
    index('members_name').on(sql`search_name collate "C"`, table.id),
    index('members_search').using('gin', table.searchName.op('gin_trgm_ops')),
  ],
);
