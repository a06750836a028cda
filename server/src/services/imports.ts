import type { ImportRow } from '@dental/domain/imports/rows';
import type { ImportKind, ImportReport } from '@dental/domain/wire/imports';
import type { Author } from '../callers';
import type { Context } from '../context';
import { recordAudit } from '../db/audit';
import { inTurn } from '../db/turns';
import { BATCH_ROWS, Batches } from '../imports/batches';
import { Faults, importRunning } from '../imports/faults';
import { compare, save, type OnProgress } from '../imports/load';
import { LOADERS } from '../imports/loaders';
import { readRows, type Numbered } from '../imports/reading/rows';
import { memberRoom } from '../sockets/hub';

export type ImportOrder<Kind = ImportKind> = {
  kind: Kind;
  /** Its path. */
  file: string;
  dryRun: boolean;
  by: Author;
  onProgress?: OnProgress;
};

async function run<Kind extends ImportKind>(
  context: Context,
  order: ImportOrder<Kind>,
): Promise<ImportReport> {
  const { kind, dryRun, by, onProgress = () => undefined } = order;
  const loader = LOADERS[kind]();
  const faults = new Faults();
  const rows = new Batches<Numbered<ImportRow<Kind>>>();
  const { idsInFile, ignoredColumns } = await readRows(kind, order.file, faults, (row) => {
    rows.add(row);
    loader.note?.(row.values);
    if (rows.size % BATCH_ROWS === 0) onProgress({ stage: 'reading', done: rows.size });
  });

  // Only imports write what is checked. So checking needs no transaction, which would hold the embedded database.
  const now = context.now();
  const job = { db: context.db, now: now.toISOString(), faults, idsInFile };
  const { counts, changes } = await compare(loader, job, rows, onProgress);
  faults.refuseIfAny();
  if (dryRun) return { ...counts, ignoredColumns };

  const affected = await context.db.transaction(async (tx) => {
    const target = `${kind}: +${counts.created} ~${counts.updated} =${counts.unchanged}`;
    await recordAudit(tx, by, now, { action: 'import.run', target });
    return save(loader, { ...job, db: tx }, changes, onProgress);
  });
  for await (const memberIds of affected)
    context.hub.announce(memberIds.map(memberRoom), loader.subjects ?? []);
  return { ...counts, ignoredColumns };
}

const importing = new WeakSet<Context>();

/** All of a file's rows, or none. One at a time, which also bounds the memory that imports take. */
export async function importFile(context: Context, order: ImportOrder) {
  if (importing.has(context)) throw importRunning();
  importing.add(context);
  try {
    return await inTurn(context.database, 'import', () => run(context, order));
  } finally {
    importing.delete(context);
  }
}
