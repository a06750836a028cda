import { z } from 'zod';
import type { Estimate } from '../rules/estimate';
import { MAX_PENDING_DOCUMENTS } from '../rules/limits';
import { REQUEST_STATUSES } from '../rules/requestStatus';
import { pageOf, plainDate, searchQuery, timestamp } from './common';
import * as field from './fields';
import { contract, member, plan } from './members';
import { reimbursementRequest } from './requests';

const { optional } = field;

/**
 * `GET /staff/requests`, earliest due date first. `status` is a comma-separated list, and all statuses when absent.
 * `q` is a protocol, a CPF or part of a name.
 */
export const queueQuery = searchQuery.extend({
  status: optional(
    z
      .string()
      .transform((list) => [...new Set(list.split(','))])
      .pipe(z.array(z.enum(REQUEST_STATUSES))),
  ),
});
export type QueueQuery = z.output<typeof queueQuery>;

export const queueItem = reimbursementRequest
  .pick({
    id: true,
    protocol: true,
    type: true,
    status: true,
    amountBRL: true,
    dueDate: true,
    createdAt: true,
  })
  .extend({ memberName: z.string() });
export type QueueItem = z.infer<typeof queueItem>;

const estimate = z.object({
  figure: z.object({ centavos: z.number(), limitedBy: z.enum(['amount', 'reference', 'cap']) }).nullable(),
  referenceCentavos: z.number().nullable(),
  capLeftCentavos: z.number().nullable(),
  warnings: z.array(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('waiting'), procedure: z.string(), availableFrom: plainDate }),
      z.object({
        kind: z.literal('yearly_limit'),
        procedure: z.string(),
        timesUsed: z.number(),
        yearlyLimit: z.number(),
      }),
    ]),
  ),
}) satisfies z.ZodType<Estimate>;

/** Something to look at before deciding, with the other request that it concerns. */
export const flag = z.object({
  kind: z.enum(['same_file', 'same_service', 'payout_changed']),
  requestId: z.string(),
  protocol: z.string(),
});
export type Flag = z.infer<typeof flag>;

/** `GET /staff/requests/:id`. The estimate leaves this request's own use of the plan out. */
export const review = z.object({
  request: reimbursementRequest,
  member,
  contract,
  plan,
  procedures: z.array(
    z.object({ code: z.string(), name: z.string(), referenceValueBRL: z.number().nullable() }),
  ),
  estimate,
  flags: z.array(flag),
  /** A refund in a batch is paid with its batch, never alone. */
  batchNumber: z.number().nullable(),
});
export type Review = z.infer<typeof review>;

/** `POST /staff/requests/:id/status`. What each status needs is in `rules/decision`. The member reads `note`. */
export const decision = z.object({
  version: z.int32(),
  status: z.enum(REQUEST_STATUSES),
  approvedBRL: optional(field.amountBRL),
  reason: optional(field.text(2000)),
  note: optional(field.text(2000)),
  pendingDocuments: optional(z.array(field.requiredText(200)).max(MAX_PENDING_DOCUMENTS)),
});
export type Decision = z.output<typeof decision>;

/**
 * `POST /staff/batches` gathers approved refunds that are in no batch. `GET /staff/batches/:number/spreadsheet`
 * is its xlsx file, and `POST /staff/batches/:number/paid` marks it and its refunds paid.
 */
export const batch = z.object({
  number: z.number(),
  count: z.number(),
  totalBRL: z.number(),
  createdAt: timestamp,
  paidAt: timestamp.nullable(),
});
export type Batch = z.infer<typeof batch>;

/** `GET /staff/batches`, newest first. `waiting` is the approved refunds that are in no batch. */
export const batchPage = pageOf(batch).extend({ waiting: batch.pick({ count: true, totalBRL: true }) });
export type BatchPage = z.infer<typeof batchPage>;
