import { z } from 'zod';
import { CAUSES } from '../rules/causes';
import type { Estimate } from '../rules/estimate';
import { MAX_MESSAGE_LENGTH, MAX_PENDING_DOCUMENTS } from '../rules/limits';
import { MAIL_STATES } from '../rules/mail';
import { REQUEST_STATUSES } from '../rules/requestStatus';
import { pageOf, plainDate, searchQuery, timestamp } from './common';
import * as field from './fields';
import { contract, member, plan } from './members';
import { payout } from './payout';
import { receiptCheck } from './receipts';
import { providerTaxId, reimbursementRequest } from './requests';

const { optional } = field;

/**
 * `GET /staff/requests`, earliest due date first. `status` is a comma-separated list, and all statuses when absent.
 * `q` is a protocol or its last digits, a beneficiary's name or CPF, a payee's CPF, or a dentist's name, CRO or tax id.
 * `waitsFor=admin` keeps to what an administrator is to decide.
 */
export const queueQuery = searchQuery.extend({
  status: optional(
    z
      .string()
      .transform((list) => [...new Set(list.split(','))])
      .pipe(z.array(z.enum(REQUEST_STATUSES))),
  ),
  waitsFor: optional(z.literal('admin')),
});
export type QueueQuery = z.output<typeof queueQuery>;

/**
 * `POST /staff/requests/next` gives the first request of a search that the caller can decide and no colleague has
 * open, and marks it as the caller's. `after` is the request that they are leaving.
 */
export const nextQuery = queueQuery.omit({ cursor: true }).extend({ after: optional(field.clientId) });
export type NextQuery = z.output<typeof nextQuery>;
export const nextRequest = z.object({ id: z.string().nullable() });

/** `PUT /staff/requests/:id/viewing` marks a request as open for this long, and `DELETE` frees it. */
export const VIEWING_SECONDS = 90;

/** The name of a colleague who has the request open. */
const openBy = z.string().nullable();

const { dueDate, lines: requestLines, serviceDate, reason } = reimbursementRequest.shape;

const requestSummary = reimbursementRequest
  .pick({
    id: true,
    protocol: true,
    type: true,
    status: true,
    providerName: true,
    amountBRL: true,
    approvedBRL: true,
    paymentState: true,
    reanalysisOf: true,
    createdAt: true,
  })
  .extend({ memberName: z.string() });

export const queueItem = requestSummary.extend({ dueDate, waitsForAdmin: z.boolean(), openBy });
export type QueueItem = z.infer<typeof queueItem>;

const cause = z.enum(CAUSES);
const centavos = z.number().nullable();

const estimate = z.object({
  figure: z.object({ centavos: z.number(), limitedBy: cause }).nullable(),
  lines: z.array(
    requestLines.element
      .pick({ procedureCode: true, tooth: true, name: true })
      .extend({ referenceCentavos: centavos, ceilingCentavos: centavos, centavos, cause }),
  ),
  referenceCentavos: centavos,
  capLeftCentavos: centavos,
  priorRequestId: z.string().nullable(),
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

/** Enough of another request to know it by. */
const requestBrief = requestSummary.extend({ lines: requestLines, serviceDate, reason });
export type RequestBrief = z.infer<typeof requestBrief>;

/** Payout data that was changed after filing, is a CPF key of someone else, or has had a payment returned. */
export const PAYOUT_MARKS = ['payout_edited', 'foreign_cpf_key', 'payout_returned'] as const;
export type PayoutMark = (typeof PAYOUT_MARKS)[number];

/** Something to look at before deciding. A payout mark concerns the request itself, and has no `other`. */
const flag = z.object({
  kind: z.enum(['same_file', 'same_invoice', 'same_service', 'payout_changed', ...PAYOUT_MARKS]),
  requestId: z.string(),
  protocol: z.string(),
  other: requestBrief.optional(),
});
export type Flag = z.infer<typeof flag>;

/** Words that no member reads. */
const staffNote = z.object({
  kind: z.enum(['justification', 'referral']),
  text: z.string(),
  staffName: z.string(),
  at: timestamp,
});
export type StaffNote = z.infer<typeof staffNote>;

/** `GET /staff/requests/:id`. */
export const review = z.object({
  request: reimbursementRequest,
  member,
  contract,
  /** With the name and cap that the request was filed under. */
  plan,
  filer: z.object({ id: z.string(), name: z.string(), cpf: z.string() }),
  procedures: z.array(
    z.object({ code: z.string(), name: z.string(), referenceValueBRL: z.number().nullable() }),
  ),
  /** By the terms of its filing and what is used of them today, this request's own use left out. */
  estimate,
  flags: z.array(flag),
  /** The prior request that foresaw this care, and the request that a reanalysis contests. */
  prior: requestBrief.nullable(),
  contested: requestBrief.nullable(),
  /** This person's other requests that may be on the same teeth, and the filer's for other people on the same receipt. */
  sameTeeth: z.array(requestBrief),
  sameReceipt: z.array(requestBrief),
  receipt: receiptCheck,
  /** The files of the last round of documents, or those added for a reanalysis. */
  newAttachmentUrls: z.array(z.string()),
  staffNotes: z.array(staffNote),
  /** The filer's last mail, and the version of the request that it tells of. */
  mail: z.object({ state: z.enum(MAIL_STATES), version: z.number() }).nullable(),
  agentLimitBRL: z.number(),
  /** A reanalysis, a request estimated above an agent's limit, or one that an agent referred. */
  waitsForAdmin: z.boolean(),
  openBy,
  /** A refund in a batch is paid with its batch, never alone. */
  batchNumber: z.number().nullable(),
});
export type Review = z.infer<typeof review>;

const words = optional(field.text(MAX_MESSAGE_LENGTH));
export const requiredWords = field.requiredText(MAX_MESSAGE_LENGTH);

/** With an `id`, a resend whose first reply was lost gives 200 and the request, in place of 409. */
const staffAction = z.object({ version: z.int32(), id: optional(field.clientId) });
export type StaffAction = z.output<typeof staffAction>;

/** One for each of the request's lines, in their order. They add up to `approvedBRL`. */
const lines = optional(z.array(z.object({ approvedBRL: field.amountOrNothingBRL, reason: words })));

/** `POST /staff/requests/:id/status`. What each status needs is in `rules/decision`. The member reads `note`. */
export const decision = staffAction.extend({
  status: z.enum(REQUEST_STATUSES),
  approvedBRL: optional(field.amountBRL),
  lines,
  reason: words,
  justification: words,
  note: words,
  pendingDocuments: optional(z.array(field.requiredText(200)).max(MAX_PENDING_DOCUMENTS)),
});
export type Decision = z.output<typeof decision>;

/** `POST /staff/requests/:id/correction`, for administrators. The member reads `reason`. */
export const correction = staffAction.extend({
  approvedBRL: field.amountOrNothingBRL,
  lines,
  reason: requiredWords,
  justification: words,
});
export type Correction = z.output<typeof correction>;

/** `POST /staff/requests/:id/returned`: the bank did not pay it. The member reads `reason`. */
export const paymentReturn = staffAction.extend({ reason: requiredWords });
export type PaymentReturn = z.output<typeof paymentReturn>;

/** `POST /staff/requests/:id/referral` hands an undecided request to the administrators, and gives the request. */
export const referral = z.object({ note: requiredWords });

/** `POST /staff/requests/:id/provider` fills in the dentist's CPF or CNPJ at any time, and gives the request. */
export const providerChange = z.object({ providerTaxId });

/**
 * `POST /staff/batches` gathers the payments that wait. `GET /staff/batches/:number/spreadsheet` is its xlsx file,
 * and `POST /staff/batches/:number/paid` marks it and its payments paid.
 */
export const batch = z.object({
  number: z.number(),
  /** Both leave out the rows that were left out or returned. */
  count: z.number(),
  totalBRL: z.number(),
  returnedCount: z.number(),
  createdAt: timestamp,
  paidAt: timestamp.nullable(),
});
export type Batch = z.infer<typeof batch>;

/** `GET /staff/batches`, newest first. `waiting` is what the next batch would hold. */
export const batchPage = pageOf(batch).extend({ waiting: batch.pick({ count: true, totalBRL: true }) });
export type BatchPage = z.infer<typeof batchPage>;

/** One try at paying a request, with the amount and payout data that it was made with. `version` is the request's. */
const payment = payout.extend({
  id: z.number(),
  requestId: z.string(),
  protocol: z.string(),
  version: z.number(),
  beneficiary: z.string(),
  payee: z.string(),
  payeeCpf: z.string(),
  amountBRL: z.number(),
  state: z.enum(['batched', 'paid', 'left_out', 'returned']),
  reason: z.string().nullable(),
  marks: z.array(z.enum(PAYOUT_MARKS)),
});
export type Payment = z.infer<typeof payment>;

/** `GET /staff/batches/:number`, with all its rows. */
export const batchDetail = batch.extend({ payments: z.array(payment) });
export type BatchDetail = z.infer<typeof batchDetail>;

/** `POST /staff/batches/:number/payments/:id/left-out` gives the batch's detail. The request waits for the next batch. */
export const leavingOut = z.object({ reason: words });
