import type { PixKeyType } from '@dental/domain/input/payout';
import type { RequestStatus, RequestType } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest, RequestEvent } from '@dental/domain/wire/requests';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';
import { uploads } from './uploads';

/** A protocol's last six digits. It cycles, which is safe below a million requests a day. */
export const protocolSequence = pgSequence('protocol_sequence', { maxValue: 999_999, cycle: true });

export const batches = pgTable('batches', {
  number: integer().primaryKey(),
  createdAt: instant().notNull(),
  paidAt: instant(),
});

/** A round of documents keeps its files, so that a resend can be told from a reused id. */
export type StoredEvent = RequestEvent & { roundUrls?: string[] };

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    /** A hash of the content as filed, which tells a resend from a reused id. */
    fingerprint: text().notNull(),
    protocol: text().notNull().unique(),
    version: integer().notNull().default(1),
    memberId: text()
      .notNull()
      .references(() => members.id),
    filedBy: text()
      .notNull()
      .references(() => members.id),
    /** The beneficiary's holder when it was filed. */
    holderId: text(),
    type: text().$type<RequestType>().notNull(),
    status: text().$type<RequestStatus>().notNull(),
    providerName: text().notNull(),
    providerCro: text().notNull(),
    providerTaxId: text(),
    procedureCodes: jsonb().$type<string[]>().notNull(),
    teeth: jsonb().$type<number[]>().notNull(),
    serviceDate: date(),
    amountCentavos: integer().notNull(),
    bank: jsonb().$type<ReimbursementRequest['bank']>(),
    pixKey: text(),
    pixKeyType: text().$type<PixKeyType>(),
    attachmentUrls: jsonb().$type<string[]>().notNull(),
    approvedCentavos: integer(),
    approvedOn: date(),
    reason: text(),
    priorRequestId: uuid().references((): AnyPgColumn => requests.id),
    batchNumber: integer().references(() => batches.number),
    history: jsonb().$type<StoredEvent[]>().notNull(),
    dueDate: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('requests_member').on(table.memberId, table.createdAt, table.id),
    index('requests_filer')
      .on(table.filedBy)
      .where(sql`filed_by <> member_id`),
    index('requests_queue').on(table.status, table.dueDate, table.protocol),
    index('requests_batch')
      .on(table.batchNumber)
      .where(sql`batch_number is not null`),
    uniqueIndex('requests_one_live_refund')
      .on(table.priorRequestId)
      .where(sql`prior_request_id is not null and status not in ('denied', 'cancelled')`),
  ],
);

/** Which requests hold a file. Its foreign key also keeps the sweep from clearing a file as it is attached. */
export const attachments = pgTable(
  'attachments',
  {
    url: text()
      .notNull()
      .references(() => uploads.url),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
  },
  (table) => [primaryKey({ columns: [table.url, table.requestId] })],
);
