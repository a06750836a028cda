import type { ImportRow } from '@dental/domain/imports/rows';
import type { ImportKind, ImportReport } from '@dental/domain/wire/imports';
import type { Author } from '../platform/callers';
import type { Context } from './context';
import { recordAudit } from '../db/audit';
import { withAdvisoryLock } from '../db/advisoryLock';
import { BATCH_ROWS, Batches } from '../imports/batches';
import { Faults } from '../imports/faults';
import { importRunning } from '../imports/refusals';
import { compare, save, type OnProgress } from '../imports/load';
import { LOADERS } from '../imports/loaders';
import { readRows, type Numbered } from '../imports/reading/rows';
import { APPS_ROOM, memberRoom } from '../platform/hub';

export type ImportOrder<Kind = ImportKind> = {
  kind: Kind;
  /** Its path. */
  file: string;
  dryRun: boolean;
  by: Author;
  onProgress?: OnProgress;
};

type Order<Kind> = Required<ImportOrder<Kind>>;

/** Only imports write what is checked, so this needs no transaction, which would hold the embedded database. */
async function check<Kind extends ImportKind>({ db, now }: Context, { kind, file, onProgress }: Order<Kind>) {
  const loader = LOADERS[kind]();
  const faults = new Faults();
  const rows = new Batches<Numbered<ImportRow<Kind>>>();
  const { idsInFile, ignoredColumns } = await readRows(kind, file, faults, (row) => {
    rows.add(row);
    loader.note?.(row.values);
    if (rows.size % BATCH_ROWS === 0) onProgress({ stage: 'reading', done: rows.size });
  });
  const run = { db, now: now().toISOString(), faults, idsInFile };
  const { counts, changes } = await compare(loader, run, rows, onProgress);
  faults.refuseIfAny();
  return { report: { ...counts, ignoredColumns }, changes };
}

async function checkAndSave<Kind extends ImportKind>(
  context: Context,
  order: Order<Kind>,
): Promise<ImportReport> {
  const { kind, by, onProgress } = order;
  const { report, changes } = await check(context, order);
  if (order.dryRun) return report;

  const loader = LOADERS[kind]();
  const now = context.now();
  const affected = await context.db.transaction(async (db) => {
    const target = `${kind}: +${report.created} ~${report.updated} =${report.unchanged}`;
    await recordAudit(db, by, now, { action: 'import.run', target });
    return save(loader, { db, now: now.toISOString() }, changes, onProgress);
  });
  const tell = (rooms: string[]) => context.hub.announce(rooms, loader.subjects ?? []);
  if (loader.concernsEveryone && report.created + report.updated) tell([APPS_ROOM]);
  for await (const memberIds of affected) tell(memberIds.map(memberRoom));
  return report;
}

const importing = new WeakSet<Context>();

/** All of a file's rows, or none. One at a time, which also bounds the memory that imports take. */
export async function importFile(context: Context, order: ImportOrder) {
  if (importing.has(context)) throw importRunning();
  importing.add(context);
  try {
    return await withAdvisoryLock(context.database, 'import', () =>
      checkAndSave(context, { onProgress: () => undefined, ...order }),
    );
  } finally {
    importing.delete(context);
  }
}
