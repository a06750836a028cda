import { isDeepStrictEqual } from 'node:util';
import type { ImportProgress, ImportReport } from '@dental/domain/wire/imports';
import { sql } from 'drizzle-orm';
import { BATCH_ROWS, batchesOf, isAmong, saveRecords } from './batches';
import type { AnyLoader } from './loaders';
import { idsOf, type Pair, type Run } from './loaders/loader';
import type { Numbered } from './reading/rows';

type Keyed = { id: string };
type Stored = Record<string, unknown>;
export type OnProgress = (progress: ImportProgress) => void;

function storedQuery<Values extends Keyed>(
  { table }: AnyLoader<Values>,
  { tx }: Run<Values>,
  rows: Numbered<Values>[],
) {
  return tx
    .select()
    .from(table)
    .where(isAmong(table.id, idsOf(rows)));
}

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
  run: Run<Values>,
  onProgress: OnProgress,
) {
  const counts: Omit<ImportReport, 'ignoredColumns'> = { created: 0, updated: 0, unchanged: 0 };
  const changes: Numbered<Values>[] = [];
  let done = 0;
  for await (const rows of batchesOf([...run.file.values()])) {
    const pairs = pairUp(rows, await storedQuery(loader, run, rows));
    await loader.check?.(pairs, run);
    for (const pair of pairs) {
      const isChange = changesRecord(loader, pair);
      counts[!pair.stored ? 'created' : isChange ? 'updated' : 'unchanged'] += 1;
      const further = loader.countedAs?.(pair);
      if (further) counts[further] = (counts[further] ?? 0) + 1;
      if (isChange) changes.push({ row: pair.row, values: pair.values });
    }
    onProgress({ stage: 'checking', done: (done += rows.length), total: run.file.size });
  }
  return { counts, changes };
}

/** Gives the members whose open apps should hear of it. */
export async function save<Values extends Keyed>(
  loader: AnyLoader<Values>,
  run: Run<Values>,
  changes: Numbered<Values>[],
  onProgress: OnProgress,
) {
  const rank = ({ values }: Numbered<Values>) => (loader.goesFirst?.(values) ? 0 : 1);
  const affected = new Set<string>();
  let done = 0;
  for await (const rows of batchesOf(changes.sort((one, other) => rank(one) - rank(other)))) {
    // Read again under a lock: a member or an agent may have changed the record since it was compared.
    const locked = pairUp(rows, await storedQuery(loader, run, rows).for('no key update'));
    const pairs = locked.filter((pair) => changesRecord(loader, pair));
    await saveRecords(
      run.tx,
      loader.table,
      pairs.map(({ values, stored }) => loader.toRecord(values, stored)),
    );
    for (const memberId of (await loader.afterSave?.(pairs, run)) ?? []) affected.add(memberId);
    onProgress({ stage: 'saving', done: (done += rows.length), total: changes.length });
  }
  // Searches would otherwise be planned for the table as it was.
  if (changes.length > BATCH_ROWS) await run.tx.execute(sql`analyze ${loader.table}`);
  return [...affected];
}
