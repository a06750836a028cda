import { z } from 'zod';
import { errorBody } from './common';

/** In the order in which a first load needs them. */
export const IMPORT_KINDS = [
  'plans',
  'coverage',
  'contracts',
  'members',
  'providers',
  'treatments',
  'glossary',
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_MB = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_FAULTS_NAMED = 100;

/** `POST /staff/imports/:kind`, with the multipart field `file`, for administrators. */
export const importParams = z.object({ kind: z.enum(IMPORT_KINDS) });
export const importQuery = z.strictObject({ dryRun: z.stringbool().default(false) });

export const importCounts = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** Providers that "near me" cannot find. Absent when there are none. */
  withoutCoordinates: z.number().optional(),
  /** Treatments, among the unchanged, whose row is older than what is stored. Absent when there are none. */
  outdated: z.number().optional(),
});
export type ImportReport = z.infer<typeof importCounts> & { ignoredColumns: string[] };

/** `row` is the number that a spreadsheet shows; `column` is the header as the file spells it. */
const rowFault = z.object({ row: z.number(), column: z.string(), message: z.string() });
export type RowFault = z.infer<typeof rowFault>;

export const importRefusal = errorBody.extend({ rows: z.array(rowFault).optional() });
export type ImportRefusal = z.infer<typeof importRefusal>;

/** `total` is unknown while the file is being read. */
export type ImportProgress = { stage: 'reading' | 'checking' | 'saving'; done: number; total?: number };

/** A caller that accepts this type gets 200 at once, then one event a line. The last is a report or a refusal. */
export const IMPORT_EVENTS_TYPE = 'application/x-ndjson';
export type ImportEvent =
  { progress: ImportProgress } | { report: ImportReport } | { refusal: ImportRefusal };
