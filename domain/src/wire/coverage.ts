import { z } from 'zod';
import { plainDate } from './common';

/** `GET /members/:id/coverage`: the whole plan in one page, by category and name. */
export const coverage = z.object({
  id: z.string(),
  planId: z.string(),
  procedureCode: z.string(),
  name: z.string(),
  category: z.string(),
  waitingDays: z.number(),
  yearlyLimit: z.number().nullable(),
  reimbursable: z.boolean(),
  referenceValueBRL: z.number().nullable(),
});
export type Coverage = z.infer<typeof coverage>;

const line = z.object({ procedureCode: z.string(), tooth: z.number().nullable() });

/** An approved prior request spends nothing until it is paid. */
const priorUse = z.object({
  id: z.string(),
  /** It and its reanalyses make one promise, whichever of them a refund is linked to. */
  caseIds: z.array(z.string()),
  isPaid: z.boolean(),
  refund: z.object({ date: plainDate, lines: z.array(line) }).nullable(),
});

/** `GET /members/:id/usage`, in one page: each request or treatment that counts against a cap or a limit. */
export const usage = z.object({
  date: plainDate,
  procedureCodes: z.array(z.string()),
  reimbursedBRL: z.number(),
  providerCro: z.string().optional(),
  /** The care that this request was the first for, with all that later ones added to it. */
  lines: z.array(line.extend({ approvedBRL: z.number() })).optional(),
  prior: priorUse.optional(),
});
export type Usage = z.infer<typeof usage>;
