import type { Receipt } from '@dental/domain/receipts/read';
import { boolean, date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { uploads } from './uploads';

/** What was understood of an upload. Its text is kept nowhere. */
export const receiptReadings = pgTable(
  'receipt_readings',
  {
    url: text()
      .primaryKey()
      .references(() => uploads.url, { onDelete: 'cascade' }),
    /** The member whose family and plan it was read with, and whose hourly limit it counts against. */
    readFor: text().notNull(),
    readAt: instant().notNull(),
    providerName: text(),
    providerTaxId: text(),
    providerCro: text(),
    serial: text(),
    serviceDate: date(),
    amountCentavos: integer(),
    memberId: text(),
    patientIds: jsonb().$type<string[]>().notNull().default([]),
    strangerCpf: text(),
    lines: jsonb().$type<Receipt['lines']>().notNull().default([]),
    teeth: jsonb().$type<number[]>().notNull().default([]),
    suggestedCodes: jsonb().$type<string[]>().notNull().default([]),
    isCancelled: boolean().notNull().default(false),
    needsPassword: boolean().notNull().default(false),
  },
  (table) => [
    index('receipt_readings_member').on(table.readFor, table.readAt),
    index('receipt_readings_invoice').on(table.providerTaxId, table.serial),
  ],
);
