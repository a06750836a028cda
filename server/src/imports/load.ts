import { isDeepStrictEqual } from 'node:util';
import type { ImportProgress, ImportReport } from '@dental/domain/wire/imports';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { BATCH_ROWS, Batches } from './batches';
import type { AnyLoader } from './loaders';
import { idsOf, type Pair, type Checking, type Saving } from './loaders/loader';
import type { Numbered } from './reading/rows';
import { isAmong, saveRecords } from './records';

type Keyed = { id: string };
type Stored = Record<string, unknown>;
export type OnProgress = (progress: ImportProgress) => void;

const storedQuery = <Values extends Keyed>(db: Db, { table }: AnyLoader<Values>, rows: Numbered<Values>[]) =>
  db
    .select()
    .from(table)
    .where(isAmong(table.id, idsOf(rows)));

function pairUp<Values extends Keyed>(rows: Numbered<Values>[], records: Stored[]) {
  const byId = new Map(records.map((record) => [record.id, record]));
  return rows.map(({ row, values }) => ({ row, values, stored: byId.get(values.id) }));
}

const changesRecord = <Values>(loader: AnyLoader<Values>, { values, stored }: Pair<Values, Stored>) =>
  !stored ||
  Object.entries(loader.toRecord(values, stored)).some(
    ([field, value]) => value !== undefined && !isDeepStrictEqual(value, stored[field]),
  );

/** Checks every row against the records, and finds those that change one. It locks and writes nothing. */
export async function compare<Values extends Keyed>(
  loader: AnyLoader<Values>,
  run: Checking,
  file: Batches<Numbered<Values>>,
  onProgress: OnProgress,
) {
  const counts: Omit<ImportReport, 'ignoredColumns'> = { created: 0, updated: 0, unchanged: 0 };
  const [first, later] = [new Batches<Numbered<Values>>(), new Batches<Numbered<Values>>()];
  let done = 0;
  for await (const rows of file) {
    const pairs = pairUp(rows, await storedQuery(run.db, loader, rows));
    await loader.check?.(pairs, run);
    for (const pair of pairs) {
      const { row, values, stored } = pair;
      const isChange = changesRecord(loader, pair);
      counts[!stored ? 'created' : isChange ? 'updated' : 'unchanged'] += 1;
      const further = loader.countedAs?.(pair);
      if (further) counts[further] = (counts[further] ?? 0) + 1;
      if (isChange) (loader.goesFirst?.(values) ? first : later).add({ row, values });
    }
    onProgress({ stage: 'checking', done: (done += rows.length), total: file.size });
  }
  return { counts, changes: [first, later] };
}

/** Gives the members whose open apps should hear of it. */
export async function save<Values extends Keyed>(
  loader: AnyLoader<Values>,
  run: Saving,
  changes: Batches<Numbered<Values>>[],
  onProgress: OnProgress,
) {
  const total = changes.reduce((sum, { size }) => sum + size, 0);
  const affected = new Batches<string>();
  let done = 0;
  for (const group of changes) {
    for await (const rows of group) {
      // Read again under a lock: a member or an agent may have changed the record since it was compared.
      const locked = pairUp(rows, await storedQuery(run.db, loader, rows).for('no key update'));
      const pairs = locked.filter((pair) => changesRecord(loader, pair));
      const records = pairs.map(({ values, stored }) => loader.toRecord(values, stored));
      await saveRecords(run.db, loader.table, records, loader.fixedColumns);
      for (const memberId of new Set(await loader.afterSave?.(pairs, run))) affected.add(memberId);
      onProgress({ stage: 'saving', done: (done += rows.length), total });
    }
  }
  // Searches would otherwise be planned for the table as it was.
  if (total > BATCH_ROWS) await run.db.execute(sql`analyze ${loader.table}`);
  return affected;
}
