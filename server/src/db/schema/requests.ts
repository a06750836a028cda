import type { PixKeyType } from '@dental/domain/input/payout';
import type { Benefits, ProcedureTerms } from '@dental/domain/rules/benefits';
import {
  DROPPED_STATUSES,
  OPEN_STATUSES,
  type PaymentState,
  type RequestStatus,
  type RequestType,
} from '@dental/domain/rules/requestStatus';
import type { Payout } from '@dental/domain/wire/payout';
import type { RequestEvent, RequestLine } from '@dental/domain/wire/requests';
import type { StaffNote } from '@dental/domain/wire/staffRequests';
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

/** A set of the domain's own words, written into the statement: a partial index cannot serve parameters. */
export const setOf = (words: readonly string[]) => sql`${words}`.inlineParams();

/** A protocol's last six digits. It cycles, which is safe below a million requests a day. */
export const protocolSequence = pgSequence('protocol_sequence', { maxValue: 999_999, cycle: true });

export type StoredEvent = RequestEvent & {
  /** The files that came with it. */
  roundUrls?: string[];
  /** A hash of the staff action that caused it, which tells a resend. */
  actionHash?: string;
};

export type StoredLine = Omit<RequestLine, 'estimatedBRL' | 'approvedBRL'> & {
  estimatedCentavos: number | null;
  approvedCentavos: number | null;
};

/** The plan as it was at filing, as far as it bears on the request. */
export type Terms = Pick<Benefits, 'coverageStart' | 'capBRL'> & {
  planName: string;
  procedures: ProcedureTerms[];
};

export const payoutColumns = () => ({
  bank: jsonb().$type<Payout['bank']>(),
  pixKey: text(),
  pixKeyType: text().$type<PixKeyType>(),
});

/** The dentist's name, CRO and CPF or CNPJ, as searched. */
export const DENTIST_WORDS = sql`public.fold(provider_name || ' ' || provider_cro || coalesce(' ' || provider_tax_id, ''))`;

/** A case is a request with its reanalyses. These are the ids in that of the statement's own `requests` row. */
export const CASE_IDS = sql`coalesce(requests.reanalysis_of, requests.id) || array(
  select later.id from requests later where later.reanalysis_of = coalesce(requests.reanalysis_of, requests.id)
)`;

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    /** A hash of the content as filed, which tells a resend from a reused id. */
    fingerprint: text().notNull(),
    protocol: text().notNull(),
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
    /** These two are as filed. The rules read `lines`. */
    procedureCodes: jsonb().$type<string[]>().notNull(),
    teeth: jsonb().$type<number[]>().notNull(),
    lines: jsonb().$type<StoredLine[]>().notNull(),
    terms: jsonb().$type<Terms>().notNull(),
    serviceDate: date(),
    amountCentavos: integer().notNull(),
    estimatedCentavos: integer(),
    ...payoutColumns(),
    attachmentUrls: jsonb().$type<string[]>().notNull(),
    approvedCentavos: integer(),
    approvedOn: date(),
    reason: text(),
    /** It follows the request's payments, and stands here so that a list needs no join. */
    paymentState: text().$type<PaymentState>(),
    priorRequestId: uuid().references((): AnyPgColumn => requests.id),
    reanalysisOf: uuid().references((): AnyPgColumn => requests.id),
    history: jsonb().$type<StoredEvent[]>().notNull(),
    staffNotes: jsonb().$type<StaffNote[]>().notNull().default([]),
    dueDate: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // Backwards, so that the index that keeps protocols unique also finds their last digits.
    uniqueIndex('requests_protocol').on(sql`reverse(protocol) text_pattern_ops`),
    index('requests_member').on(table.memberId, table.createdAt, table.id),
    index('requests_filer')
      .on(table.filedBy)
      .where(sql`filed_by <> member_id`),
    index('requests_queue').on(table.status, table.dueDate, table.protocol),
    index('requests_dentist').using('gin', sql`${DENTIST_WORDS} gin_trgm_ops`),
    index('requests_approved')
      .on(table.memberId)
      .where(sql`approved_centavos > 0`),
    index('requests_unbatched')
      .on(table.dueDate)
      .where(sql`payment_state = 'waiting'`),
    index('requests_reanalysis')
      .on(table.reanalysisOf)
      .where(sql`reanalysis_of is not null`),
    uniqueIndex('requests_one_live_reanalysis')
      .on(table.reanalysisOf)
      .where(sql`reanalysis_of is not null and status in ${setOf(OPEN_STATUSES)}`),
    uniqueIndex('requests_one_live_refund')
      .on(table.priorRequestId)
      .where(sql`prior_request_id is not null and status not in ${setOf(DROPPED_STATUSES)}`),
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

/** Who has a request open in the console. */
export const requestViewers = pgTable(
  'request_viewers',
  {
    requestId: uuid().notNull(),
    staffId: text().notNull(),
    staffName: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.staffId] })],
);
