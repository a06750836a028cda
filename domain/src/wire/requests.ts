import { z } from 'zod';
import { parseCro, parseTaxId, parseTooth } from '../input/identifiers';
import * as payout from '../input/payout';
import { MAX_PROCEDURES } from '../rules/limits';
import { REQUEST_STATUSES, REQUEST_TYPES } from '../rules/requestStatus';
import type { ProblemKey } from '../text/problems';
import { plainDate, timestamp } from './common';
import * as field from './fields';

const { optional, parsed, problem } = field;

const MAX_TEETH = 52;

/** The fields of a new request, one by one, for a form that checks a step at a time. */
export const requestFields = {
  id: field.clientId,
  memberId: field.recordId,
  type: z.enum(REQUEST_TYPES),
  providerName: field.requiredText(200),
  providerCro: parsed(parseCro, 'cro.invalid'),
  providerTaxId: optional(parsed(parseTaxId, 'taxId.invalid')),
  procedureCodes: z
    .array(field.requiredText(20), problem('procedures.required'))
    .min(1, problem('procedures.required'))
    .max(MAX_PROCEDURES, problem('procedures.tooMany')),
  teeth: optional(
    z
      .array(z.union([z.number(), z.string()]).transform(String).pipe(parsed(parseTooth, 'tooth.invalid')))
      .max(MAX_TEETH),
  ),
  serviceDate: optional(field.date),
  amountBRL: field.amountBRL,
  bank: optional(
    z.object({
      code: parsed(payout.parseBankCode, 'bankCode.invalid'),
      branch: parsed(payout.parseBranch, 'branch.invalid'),
      account: parsed(payout.parseAccount, 'account.invalid'),
    }),
  ),
  pixKey: optional(field.text(100)),
  pixKeyType: optional(z.enum(payout.PIX_KEY_TYPES)),
  priorRequestId: optional(field.clientId),
  attachmentUrls: field.attachmentsOf(field.uploadUrl),
};

/** `POST /requests`. The rules that need the day or the plan are in `rules/filing`. */
export const newRequest = z.object(requestFields).transform((request, context) => {
  const refuse = (path: keyof typeof request, message: ProblemKey) => {
    context.issues.push({ code: 'custom', path: [path], message, input: request[path] });
    return z.NEVER;
  };
  const { type, bank, pixKey } = request;
  if (type === 'refund' && !request.serviceDate) return refuse('serviceDate', 'serviceDate.required');
  if (type === 'prior' && request.priorRequestId) return refuse('priorRequestId', 'prior.unusable');
  if (!bank === !pixKey) return refuse('pixKey', bank ? 'payout.both' : 'payout.required');

  const dated = { ...request, serviceDate: type === 'refund' ? request.serviceDate : undefined };
  if (!pixKey) return { ...dated, pixKey: undefined, pixKeyType: undefined };

  const [pixKeyType, otherType] = request.pixKeyType
    ? [request.pixKeyType]
    : payout.possiblePixKeyTypes(pixKey);
  if (otherType) return refuse('pixKeyType', 'pixKey.ambiguous');
  const storedKey = pixKeyType && payout.parsePixKey(pixKeyType, pixKey);
  return storedKey ? { ...dated, pixKey: storedKey, pixKeyType } : refuse('pixKey', 'pixKey.invalid');
});
export type NewRequest = z.output<typeof newRequest>;

/** `POST /requests/:id/documents`. `id` names this round of documents. */
export const documentRound = z.object({ id: field.clientId, attachmentUrls: requestFields.attachmentUrls });
export type DocumentRound = z.output<typeof documentRound>;

const requestEvent = z.object({
  status: z.enum(REQUEST_STATUSES),
  at: timestamp,
  note: z.string().nullable(),
  actor: z.enum(['member', 'agent']),
  actorName: z.string(),
  /** What the agent asked for, on `pending_docs`. */
  pendingDocuments: z.array(z.string()).optional(),
  /** The round of documents that caused this event: it tells a phone that the round arrived. */
  roundId: z.string().optional(),
});
export type RequestEvent = z.infer<typeof requestEvent>;

/** `GET /requests/:id` and `/members/:id/requests` (newest first). `GET /requests/:id/pdf` is its printout. */
export const reimbursementRequest = z.object({
  id: z.string(),
  protocol: z.string(),
  version: z.number(),
  memberId: z.string(),
  /** The member who filed it: the beneficiary or their holder. */
  filedBy: z.string(),
  type: z.enum(REQUEST_TYPES),
  status: z.enum(REQUEST_STATUSES),
  providerName: z.string(),
  providerCro: z.string(),
  providerTaxId: z.string().nullable(),
  procedureCodes: z.array(z.string()),
  teeth: z.array(z.number()),
  serviceDate: plainDate.nullable(),
  amountBRL: z.number(),
  /** All three are null for a dependent when the holder filed. */
  bank: z.object({ code: z.string(), branch: z.string(), account: z.string() }).nullable(),
  pixKey: z.string().nullable(),
  pixKeyType: z.enum(payout.PIX_KEY_TYPES).nullable(),
  attachmentUrls: z.array(z.string()),
  approvedBRL: z.number().nullable(),
  reason: z.string().nullable(),
  pendingDocuments: z.array(z.string()),
  priorRequestId: z.string().nullable(),
  /** On a prior request, the live refund made from it. */
  linkedRefundId: z.string().nullable(),
  history: z.array(requestEvent),
  dueDate: plainDate,
  createdAt: timestamp,
});
export type ReimbursementRequest = z.infer<typeof reimbursementRequest>;
