import type { ImportProblem } from '@dental/domain/imports/problems';
import type { ImportRow } from '@dental/domain/imports/rows';
import type { PlainDate } from '@dental/domain/input/dates';
import type { ImportKind, ImportReport } from '@dental/domain/wire/imports';
import type { Db } from '../../db/database';
import { knownIds, type Fields, type Stored } from '../../db/imports/records';
import type { Context } from '../../services/context';
import type { Faults } from '../faults';
import type { Row } from '../reading/rows.worker';

/** A row beside the record that has its id, if any. */
export type Pair<Values = Fields, Record = Fields> = Row<Values> & { stored?: Record };

/** `changes` holds the fields that differ from the stored ones, or the whole of a new record. */
export type Change<Values = Fields, Record = Fields> = Pair<Values, Record> & { changes: Partial<Record> };

/** One import, as a loader sees it. While it saves, `db` is its transaction. */
export type Run = {
  kind: ImportKind;
  db: Db;
  now: string;
  today: PlainDate;
  clearBlanks: boolean;
  neverClear?: boolean;
};
export type Checking = Run & { faults: Faults };

/** How one kind of row becomes a record. */
export type Loader<Values = Fields, Record = Fields> = {
  /** Sees every row of the file before any is checked. */
  note?(values: Row<Partial<Values>>['values']): void;
  /** Names what a batch of rows, faulty ones too, gets wrong about other rows and about the records. */
  check?(pairs: Pair<Partial<Values>, Record>[], run: Checking): Promise<void>;
  /** The fields that no import may change. */
  ownFields?(stored: Record): string[];
  /** The fields to store; an undefined one stays as it is. A blank arrives as null only where it may clear a value. */
  toRecord(values: Values, stored: Record | undefined, run: Run): Partial<Record>;
  /** Rows for the records that the file leaves out, and that change along with these. */
  impliedRows?(changes: Change<Values, Record>[], run: Run): Promise<Row<Partial<Values>>[]>;
  /** The column behind each stored field that has another name. */
  columnOf?: { [field: string]: string };
  /** Rows that others refer to, and that must be saved before them. */
  goesFirst?(values: Values): boolean;
  /** Whether a row that changes nothing must still reach `afterSave`. */
  leavesTrace?(pair: Pair<Values, Record>): boolean;
  /** Adds to the report what only this kind has to say. */
  tally?(change: Change<Values, Record>, report: ImportReport): void;
  /** Runs on a batch that was just saved, and gives the ids that `announce` gets after the commit. */
  afterSave?(changes: Change<Values, Record>[], run: Run): Promise<string[]>;
  announce?(context: Context, ids: string[]): void;
};

export type LoaderOf<Kind extends ImportKind> = Loader<ImportRow<Kind>, Stored<Kind>>;

/** What the rows hold in one column. */
export const valuesOf = <Field extends string>(
  rows: { values: { [Key in NoInfer<Field>]?: string | null } }[],
  field: Field,
) => rows.flatMap(({ values }): string | string[] => values[field] ?? []);

/** Names each row whose `field` is the id of no record of that kind. */
export async function checkReferences<Field extends string>(
  rows: Row<{ [Key in NoInfer<Field>]?: string }>[],
  { db, faults }: Checking,
  [field, kind, problem]: [Field, ImportKind, ImportProblem],
) {
  const known = await knownIds(db, kind, [...new Set(valuesOf(rows, field))]);
  for (const { place, values } of rows)
    if (values[field] && !known.has(values[field])) faults.add(place, field, problem, values[field]);
}
