import { LIVE_PAYMENT_STATES } from '@dental/domain/rules/requestStatus';
import type { Payment, PayoutMark } from '@dental/domain/wire/staffRequests';
import { sql } from 'drizzle-orm';
import { bigserial, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';
import { payoutColumns, requests, setOf } from './requests';

export const batches = pgTable('batches', {
  number: integer().primaryKey(),
  createdAt: instant().notNull(),
  paidAt: instant(),
});

/** One try at paying a request. It keeps the amount and payout data that the bank was given. */
export const payments = pgTable(
  'payments',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    /** Null when it was paid by hand. */
    batchNumber: integer().references(() => batches.number),
    /** The request's filer, as the payout data is theirs. */
    payeeId: text()
      .notNull()
      .references(() => members.id),
    centavos: integer().notNull(),
    ...payoutColumns(),
    marks: text().array().$type<PayoutMark[]>().notNull(),
    state: text().$type<Payment['state']>().notNull(),
    /** Why it was left out or returned. */
    reason: text(),
    createdAt: instant().notNull(),
    /** When it was paid, left out or returned. */
    settledAt: instant(),
  },
  (table) => [
    index('payments_batch').on(table.batchNumber),
    index('payments_payee').on(table.payeeId),
    uniqueIndex('payments_one_live')
      .on(table.requestId)
      .where(sql`state in ${setOf(LIVE_PAYMENT_STATES)}`),
  ],
);
