import { z } from 'zod';
import { parseCro, parseTaxId, parseTooth, splitTeeth } from '../input/identifiers';
import { CAUSES } from '../rules/causes';
import { MAX_MESSAGE_LENGTH, MAX_PROCEDURES } from '../rules/limits';
import { EVENT_KINDS, PAYMENT_STATES, REQUEST_STATUSES, REQUEST_TYPES } from '../rules/requestStatus';
import { plainDate, timestamp } from './common';
import * as field from './fields';
import { checkedPayout, payout, payoutFields, refuse } from './payout';

const { optional, parsed, problem } = field;

const MAX_TEETH = 52;

const procedureCode = field.requiredText(20);
const tooth = z.union([z.number(), z.string()]).transform(String).pipe(parsed(parseTooth, 'tooth.invalid'));

/** Each item may be a list as it was typed, such as `16-26-36`. */
const teeth = z.preprocess(
  (given: (number | string)[]) =>
    [given].flat().flatMap<unknown>((item) => (typeof item === 'string' ? splitTeeth(item) : [item])),
  z.array(tooth).max(MAX_TEETH),
);

const proceduresOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item, problem('procedures.required'))
    .min(1, problem('procedures.required'))
    .max(MAX_PROCEDURES, problem('procedures.tooMany'));

export const providerTaxId = parsed(parseTaxId, 'taxId.invalid');

/** The fields of a new request, one by one, for a form that checks a step at a time. */
export const requestFields = {
  id: field.clientId,
  memberId: field.recordId,
  type: z.enum(REQUEST_TYPES),
  providerName: field.requiredText(200),
  providerCro: parsed(parseCro, 'cro.invalid'),
  providerTaxId: optional(providerTaxId),
  lines: proceduresOf(z.object({ procedureCode, tooth: optional(tooth) })),
  procedureCodes: proceduresOf(procedureCode),
  teeth: optional(teeth),
  serviceDate: optional(field.date),
  amountBRL: field.amountBRL,
  ...payoutFields,
  priorRequestId: optional(field.clientId),
  attachmentUrls: field.attachmentsOf(field.uploadUrl),
};

const givenRequest = z.object({
  ...requestFields,
  lines: optional(requestFields.lines),
  procedureCodes: optional(requestFields.procedureCodes),
});

function checkedClaim(request: z.output<typeof givenRequest>, context: z.RefinementCtx) {
  const { type, lines } = request;
  const procedureCodes = lines?.map((line) => line.procedureCode) ?? request.procedureCodes;
  if (!procedureCodes) return refuse(context, 'procedureCodes', 'procedures.required');
  if (type === 'refund' && !request.serviceDate)
    return refuse(context, 'serviceDate', 'serviceDate.required');
  if (type === 'prior' && request.priorRequestId) return refuse(context, 'priorRequestId', 'prior.unusable');
  return {
    ...request,
    procedureCodes,
    teeth: lines?.flatMap((line) => line.tooth ?? []) ?? request.teeth,
    serviceDate: type === 'refund' ? request.serviceDate : undefined,
  };
}

/**
 * `POST /requests`, with `lines` or with `procedureCodes` and `teeth`. The rules that need the day or the plan are
 * in `rules/filing`.
 */
export const newRequest = givenRequest
  .transform(checkedClaim)
  .transform((request, context) => ({ ...request, ...checkedPayout(request, context) }));
export type NewRequest = z.output<typeof newRequest>;

/** The same with its CRO and payout data left as sent, since a resend may be older than today's parsers. */
export const resentRequest = givenRequest
  .extend({ providerCro: z.string(), bank: optional(payout.shape.bank.unwrap()) })
  .transform(checkedClaim);

/** Files that may be none. */
const anyAttachments = z
  .preprocess(
    (urls?: string[] | null) => (urls?.length === 0 ? undefined : urls),
    optional(requestFields.attachmentUrls),
  )
  .optional();

/** `POST /requests/:id/documents`: files, a written statement, or both. `id` names this round of documents. */
export const documentRound = z
  .object({
    id: field.clientId,
    attachmentUrls: anyAttachments,
    statement: optional(field.text(MAX_MESSAGE_LENGTH)),
  })
  .refine(({ attachmentUrls, statement }) => attachmentUrls ?? statement, {
    path: ['attachmentUrls'],
    message: problem('answer.required'),
  });
export type DocumentRound = z.output<typeof documentRound>;

/** `POST /requests/:id/reanalysis`. `id` is the new request's. */
export const newReanalysis = z.object({
  id: field.clientId,
  statement: field.requiredText(MAX_MESSAGE_LENGTH),
  attachmentUrls: anyAttachments,
});
export type NewReanalysis = z.output<typeof newReanalysis>;

const status = z.enum(REQUEST_STATUSES);

const requestEvent = z.object({
  /** The status after the event. */
  status,
  /** Absent on a move. */
  kind: z.enum(EVENT_KINDS).optional(),
  at: timestamp,
  /** The agent's note, or the reason for a correction or a returned payment. */
  note: z.string().nullable(),
  actor: z.enum(['member', 'agent']),
  actorName: z.string(),
  /** What the agent asked for, on `pending_docs`. */
  pendingDocuments: z.array(z.string()).optional(),
  /** The round of documents that caused this event: it tells a phone that the round arrived. */
  roundId: z.string().optional(),
  /** The member's own words, in a round of documents or at the start of a reanalysis. */
  statement: z.string().optional(),
  /** A correction's amounts. */
  fromBRL: z.number().optional(),
  toBRL: z.number().optional(),
});
export type RequestEvent = z.infer<typeof requestEvent>;

const requestLine = z.object({
  procedureCode: z.string(),
  tooth: z.number().nullable(),
  /** As the plan named it at filing. */
  name: z.string(),
  estimatedBRL: z.number().nullable(),
  approvedBRL: z.number().nullable(),
  /** What set the approved amount or, before there is one, the estimate. Null on a request that kept neither. */
  cause: z.enum(CAUSES).nullable(),
  /** The agent's words on this line. */
  reason: z.string().optional(),
});
export type RequestLine = z.infer<typeof requestLine>;

/** `GET /requests/:id` and `/members/:id/requests` (newest first). `GET /requests/:id/pdf` is its printout. */
export const reimbursementRequest = z.object({
  id: z.string(),
  protocol: z.string(),
  version: z.number(),
  memberId: z.string(),
  /** The member who filed it, and who is paid: the beneficiary or their holder. */
  filedBy: z.string(),
  type: z.enum(REQUEST_TYPES),
  status,
  providerName: z.string(),
  providerCro: z.string(),
  providerTaxId: z.string().nullable(),
  lines: z.array(requestLine),
  procedureCodes: z.array(z.string()),
  teeth: z.array(z.number()),
  serviceDate: plainDate.nullable(),
  /** What was asked. On a reanalysis, the difference that it can award. */
  amountBRL: z.number(),
  /** The estimate at filing. Null where it was to be assessed, or was not kept. */
  estimatedBRL: z.number().nullable(),
  /** All three are null for any member but the filer. */
  ...payout.shape,
  attachmentUrls: z.array(z.string()),
  approvedBRL: z.number().nullable(),
  reason: z.string().nullable(),
  /** Null while no money is due. A returned payment leaves the status `approved`, and its reason in the history. */
  paymentState: z.enum(PAYMENT_STATES).nullable(),
  pendingDocuments: z.array(z.string()),
  priorRequestId: z.string().nullable(),
  /** On a prior request, the live refund made from it. */
  linkedRefundId: z.string().nullable(),
  reanalysisOf: z.string().nullable(),
  /** Those asked about this request, oldest first. */
  reanalyses: z.array(
    z.object({ id: z.string(), protocol: z.string(), status, approvedBRL: z.number().nullable() }),
  ),
  history: z.array(requestEvent),
  dueDate: plainDate,
  createdAt: timestamp,
});
export type ReimbursementRequest = z.infer<typeof reimbursementRequest>;
