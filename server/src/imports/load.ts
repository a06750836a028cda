import { columnsOf } from '@dental/domain/imports/columns';
import { FIELD_FATES } from '@dental/domain/text/imports';
import type { ImportProgress, ImportReport } from '@dental/domain/wire/imports';
import * as records from '../db/imports/records';
import { BATCH_ROWS, Batches } from './batches';
import { changeOf, fatesOf, isChange, pairUp } from './changes';
import type { Faults } from './faults';
import { LOADERS } from './loaders';
import { valuesOf, type Change, type Loader, type Pair, type Run } from './loaders/loader';
import { readFile } from './reading';
import type { Row } from './reading/rows.worker';
import { wouldClear } from './refusals';

export type OnProgress = (progress: ImportProgress) => void;

type ChangingRow = Row & { isNew: boolean };

const needsSaving = (loader: Loader, change: Change) => isChange(change) || loader.leavesTrace?.(change);

function tally(report: ImportReport, loader: Loader, change: Change, run: Run) {
  let isUpdate = false;
  for (const [name, fate] of fatesOf(loader, change, run)) {
    // What is no column, such as a treatment's history, is bookkeeping.
    const counts = report.fields.find(({ field }) => field === (loader.columnOf?.[name] ?? name));
    if (!counts) continue;
    counts[fate] += 1;
    isUpdate ||= name in change.changes;
  }
  report[!change.stored ? 'created' : isUpdate ? 'updated' : 'unchanged'] += 1;
  if (change.stored) report.omitted -= 1;
  loader.tally?.(change, report);
}

/** A file cut inside its last cell looks whole, unless the record holds the rest. */
function checkEnd({ place, values, stored, openField }: Pair, faults: Faults) {
  if (!openField) return;
  const [given, whole] = [values[openField], stored?.[openField]];
  if (typeof given === 'string' && typeof whole === 'string' && whole !== given && whole.startsWith(given))
    faults.add(place, openField, 'cell.cutShort', given);
}

/**
 * Reads a file, checks every row against the records, and finds those that change one. Only imports write what is
 * checked, so this takes no lock, and no transaction, which would hold the embedded database.
 */
export async function check(file: string, run: Run, onProgress: OnProgress) {
  const { db, kind } = run;
  const loader = LOADERS[kind]();
  const { rows, faults, ignored } = await readFile(kind, file, (done) =>
    onProgress({ stage: 'reading', done }),
  );
  if (loader.note) for await (const batch of rows) for (const { values } of batch) loader.note(values);

  const report: ImportReport = {
    created: 0,
    updated: 0,
    unchanged: 0,
    omitted: await records.countRecords(db, kind),
    ending: [],
    fields: columnsOf(kind).map(({ field }) => ({ field, changed: 0, cleared: 0, blank: 0, own: 0 })),
    ...ignored,
  };
  const [first, later] = [new Batches<ChangingRow>(), new Batches<ChangingRow>()];
  const withRecords = async (batch: Row[]) =>
    pairUp(batch, await records.listRecords(db, kind, valuesOf(batch, 'id')));
  function plan(pair: Pair) {
    const { place, values } = pair;
    const change = changeOf(loader, pair, run);
    tally(report, loader, change, run);
    if (needsSaving(loader, change))
      (loader.goesFirst?.(values) ? first : later).add({ place, values, isNew: !pair.stored });
    return change;
  }

  let done = 0;
  for await (const batch of rows) {
    if (faults.isFull) break;
    const pairs = await withRecords(batch);
    for (const pair of pairs) checkEnd(pair, faults);
    await loader.check?.(pairs, { ...run, faults });
    const changes = faults.found.length ? [] : pairs.map(plan);
    const implied = await loader.impliedRows?.(changes, run);
    if (implied?.length) (await withRecords(implied)).forEach(plan);
    onProgress({ stage: 'checking', done: (done += batch.length), total: rows.size });
  }
  faults.refuseIfAny();
  report.fields = report.fields.filter((counts) => FIELD_FATES.some((fate) => counts[fate]));
  if (run.neverClear && report.fields.some(({ cleared }) => cleared)) throw wouldClear(kind, report);
  return { report, changing: [first, later] };
}

/** Locks and writes only the rows that `check` found. Gives the ids for the loader's `announce`. */
export async function save(changing: Batches<ChangingRow>[], run: Run, onProgress: OnProgress) {
  const { db, kind } = run;
  const loader = LOADERS[kind]();
  const total = changing.reduce((sum, { size }) => sum + size, 0);
  const affected = new Batches<string>();
  let done = 0;
  for (const group of changing) {
    for await (const batch of group) {
      const storedIds = valuesOf(
        batch.filter(({ isNew }) => !isNew),
        'id',
      );
      // Read again under a lock: a member or an agent may have changed the record since it was compared.
      const locked = pairUp(batch, await records.lockRecords(db, kind, storedIds));
      const changes = locked
        .map((pair) => changeOf(loader, pair, run))
        .filter((change) => needsSaving(loader, change));
      const created = changes.filter(({ stored }) => !stored).map((change) => change.changes);
      const updated = changes.filter((change) => change.stored && isChange(change));
      await records.insertRecords(db, kind, created);
      await records.updateRecords(db, kind, updated);
      for (const id of new Set(await loader.afterSave?.(changes, run))) affected.add(id);
      onProgress({ stage: 'saving', done: (done += batch.length), total });
    }
  }
  // Searches would otherwise be planned for the table as it was.
  if (total > BATCH_ROWS) await records.refreshStatistics(db, kind);
  return affected;
}
