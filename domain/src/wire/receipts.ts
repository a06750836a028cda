import { z } from 'zod';
import { plainDate } from './common';

const FILE_FAULTS = ['needsPassword', 'cancelled'] as const;
export const RECEIPT_WARNINGS = [...FILE_FAULTS, 'sameFile', 'alreadyFiled'] as const;

/** `sameFile` and `alreadyFiled` name the earlier request, which is one that the caller may see. */
const receiptWarning = z.object({
  kind: z.enum(RECEIPT_WARNINGS),
  request: z.object({ id: z.string(), protocol: z.string(), memberId: z.string() }).nullable(),
});
export type ReceiptWarning = z.infer<typeof receiptWarning>;

/** `GET /uploads/:name/reading`, which answers 202 until it is read. What is unsure is null or empty. */
export const receiptReading = z.object({
  providerName: z.string().nullable(),
  providerTaxId: z.string().nullable(),
  providerCro: z.string().nullable(),
  serviceDate: plainDate.nullable(),
  amountBRL: z.number().nullable(),
  memberId: z.string().nullable(),
  procedureCodes: z.array(z.string()),
  lines: z.array(z.object({ procedureCode: z.string(), tooth: z.number().nullable() })),
  /** Every tooth named, also where its procedure is unsure. */
  teeth: z.array(z.number()),
  /** The plan's procedures among which the receipt's words do not decide, such as fillings of 1 to 4 faces. */
  suggestedCodes: z.array(z.string()),
  warnings: z.array(receiptWarning),
});
export type ReceiptReading = z.infer<typeof receiptReading>;

/** A request held against its files, for the agent. */
export const receiptCheck = z.object({
  /** Some files are still being read, so there may be more to come. */
  isReading: z.boolean(),
  /** What a file says instead. For `memberId` it is a relative's name, or a stranger's CPF. */
  disagreements: z.array(
    z.object({
      field: z.enum(['amountBRL', 'serviceDate', 'providerTaxId', 'providerCro', 'memberId']),
      url: z.string(),
      read: z.union([z.string(), z.number()]),
    }),
  ),
  faults: z.array(z.object({ kind: z.enum(FILE_FAULTS), url: z.string() })),
  providerTaxId: z.string().nullable(),
});
export type ReceiptCheck = z.infer<typeof receiptCheck>;
