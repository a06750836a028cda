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
export const MAX_ROWS_NAMED = 100;

/** `POST /staff/imports/:kind`, with the multipart field `file`, for administrators. */
export const importParams = z.object({ kind: z.enum(IMPORT_KINDS) });
export const importQuery = z.strictObject({
  dryRun: z.stringbool().default(false),
  /** Lets a blank cell clear the stored value. */
  clearBlanks: z.stringbool().default(false),
  /** Refuses a file that would clear any value, as a new address or a member's return does. */
  neverClear: z.stringbool().default(false),
});
export type ImportChoices = Partial<z.output<typeof importQuery>>;

/** The code of that refusal. */
export const WOULD_CLEAR = 'would_clear';

/** For one column, the stored records whose value... */
const fieldCounts = z.object({
  field: z.string(),
  /** becomes another */
  changed: z.number(),
  /** is erased */
  cleared: z.number(),
  /** stays, and would be erased with `clearBlanks` */
  blank: z.number(),
  /** stays, since the member typed it in the app */
  own: z.number(),
});
export type FieldCounts = z.infer<typeof fieldCounts>;

export const importReport = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** Stored records that the file does not list. They stay as they are. */
  omitted: z.number(),
  /** Members who get a last day in the plan. Absent when there are none, like the next two. */
  ended: z.number().optional(),
  /** Providers that "near me" cannot find. */
  withoutCoordinates: z.number().optional(),
  /** Treatments whose status stays, since an agent or a later file has spoken since. */
  outdated: z.number().optional(),
  /** The first `MAX_ROWS_NAMED` of those counted as `ended`. */
  ending: z.array(z.object({ id: z.string(), name: z.string(), endedOn: z.string() })),
  fields: z.array(fieldCounts),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReport>;

const rowFault = z.object({
  /** Only when several sheets were read. */
  sheet: z.string().optional(),
  /** The number that a spreadsheet shows. */
  row: z.number(),
  /** The header as the file spells it, or as the template does when the file lacks it. */
  column: z.string(),
  field: z.string().optional(),
  message: z.string(),
});
export type RowFault = z.infer<typeof rowFault>;

export const importRefusal = errorBody.extend({ rows: z.array(rowFault).optional() });
export type ImportRefusal = z.infer<typeof importRefusal>;

/** `total` is unknown while the file is being read. */
const importProgress = z.object({
  stage: z.enum(['reading', 'checking', 'saving']),
  done: z.number(),
  total: z.number().optional(),
});
export type ImportProgress = z.infer<typeof importProgress>;

/** `GET /staff/imports/last`. One that is not running and has no report saved nothing. Dry runs leave no trace. */
export const lastImport = z
  .object({
    id: z.string(),
    kind: z.enum(IMPORT_KINDS),
    fileName: z.string(),
    staffName: z.string(),
    startedAt: z.string(),
    isRunning: z.boolean(),
    /** Known only to the server that runs it. */
    progress: importProgress.optional(),
    report: importReport.nullable(),
    refusal: importRefusal.nullable(),
  })
  .nullable();
export type LastImport = z.infer<typeof lastImport>;

/** A caller that accepts this type gets 200 at once, then one event a line. The last is a report or a refusal. */
export const IMPORT_EVENTS_TYPE = 'application/x-ndjson';
export type ImportEvent =
  { progress: ImportProgress } | { report: ImportReport } | { refusal: ImportRefusal };
