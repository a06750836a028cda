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
});
export type Usage = z.infer<typeof usage>;
