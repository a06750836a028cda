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

/** `GET /members/:id/usage`, in one page: each request or treatment that counts against a cap or a limit. */
export const usage = z.object({
  date: plainDate,
  procedureCodes: z.array(z.string()),
  reimbursedBRL: z.number(),
  providerCro: z.string().optional(),
  /** The care that this request was the first for, with all that later ones added to it. */
  lines: z
    .array(z.object({ procedureCode: z.string(), tooth: z.number().nullable(), approvedBRL: z.number() }))
    .optional(),
  /** An approved prior request spends nothing until it is paid. `usedOn` is its refund's service date. */
  prior: z.object({ id: z.string(), isPaid: z.boolean(), usedOn: plainDate.nullable() }).optional(),
});
export type Usage = z.infer<typeof usage>;
