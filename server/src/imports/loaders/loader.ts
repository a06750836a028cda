import type { ImportProblem } from '@dental/domain/imports/problems';
import type { ImportReport } from '@dental/domain/wire/imports';
import type { ChangedSubject } from '@dental/domain/wire/socket';
import { or, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { members } from '../../db/schema/members';
import { isAmong, type KeyedTable } from '../records';
import type { Faults } from '../faults';
import type { Numbered } from '../reading/rows';

/** A row beside the record that has its id, if any. */
export type Pair<Values, Stored> = Numbered<Values> & { stored: Stored | undefined };

/** One import, as a loader sees it. While it saves, `db` is its transaction. */
export type Saving = { db: Db; now: string };
export type Checking = Saving & { faults: Faults; idsInFile: Pick<Set<string>, 'has'> };

/** How one kind of row becomes a record. Each step gets a batch of rows. */
export type Loader<Values, Table extends KeyedTable, Stored = Table['$inferSelect']> = {
  table: Table;
  /** Unique columns that never change. Merely setting one would hold up every new row that refers to the record. */
  fixedColumns?: string[];
  /** Sees every row of the file before any is checked. */
  note?(values: Values): void;
  /** Names what the rows get wrong about each other and about the records. Writes nothing. */
  check?(pairs: Pair<Values, Stored>[], run: Checking): Promise<void>;
  /** The fields to store. Every row of a file names the same ones; an undefined one stays as it is. */
  toRecord(values: Values, stored: Stored | undefined): Partial<Stored>;
  /** Rows that others refer to, and that must be saved before them. */
  goesFirst?(values: Values): boolean;
  /** A further count of the report, which this row adds to. */
  countedAs?(
    pair: Pair<Values, Stored>,
  ): Extract<keyof ImportReport, 'withoutCoordinates' | 'outdated'> | undefined;
  /** Runs on what was just saved, and gives the members whose open apps should read `subjects` again. */
  afterSave?(pairs: Pair<Values, Stored>[], run: Saving): Promise<string[]>;
  subjects?: ChangedSubject[];
  /** After any change, every open app reads `subjects` again. */
  concernsEveryone?: boolean;
};

export const idsOf = (pairs: Numbered<{ id: string }>[]) => pairs.map(({ values }) => values.id);

/** Names each row whose `field` is the id of nothing in `table`. */
export async function checkReferences<Field extends string>(
  pairs: Numbered<Record<NoInfer<Field>, string>>[],
  { db, faults }: Checking,
  [field, table, problem]: [Field, KeyedTable, ImportProblem],
) {
  const wanted = [...new Set(pairs.map(({ values }) => values[field]))];
  const found = await db.select({ id: table.id }).from(table).where(isAmong(table.id, wanted));
  const known = new Set(found.map(({ id }) => id));
  for (const { row, values } of pairs)
    if (!known.has(values[field])) faults.add(row, field, problem, values[field]);
}

/** The members who match any condition, with their holders. */
export async function membersAndHolders(db: Db, ...conditions: SQL[]) {
  const found = await db
    .select({ id: members.id, holderId: members.holderId })
    .from(members)
    .where(or(...conditions));
  return found.flatMap(({ id, holderId }) => (holderId ? [id, holderId] : id));
}
