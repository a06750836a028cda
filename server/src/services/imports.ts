import { MAX_IMPORT_BYTES, type ImportKind, type ImportReport } from '@dental/domain/wire/imports';
import { sql } from 'drizzle-orm';
import type { Staff } from '../callers';
import type { Context } from '../context';
import { recordAudit } from '../db/audit';
import { only, type Db } from '../db/database';
import { BATCH_ROWS, batchesOf } from '../imports/batches';
import { Faults, importRunning, tooBig } from '../imports/faults';
import { compare, save, type OnProgress } from '../imports/load';
import { LOADERS } from '../imports/loaders';
import { readRows } from '../imports/reading/rows';
import { memberRoom } from '../sockets/hub';

export type ImportOrder<Kind = ImportKind> = {
  kind: Kind;
  file: Buffer;
  dryRun: boolean;
  by: Pick<Staff, 'id' | 'name'>;
  onProgress?: OnProgress;
};

/** Two imports would each check against records that the other is changing. */
async function lockImports(tx: Db) {
  const lock = sql`pg_try_advisory_xact_lock(hashtext('dental-member import')) as lock(is_ours)`;
  if (!only(await tx.select({ isOurs: sql<boolean>`is_ours` }).from(lock)).isOurs) throw importRunning();
}

async function run<Kind extends ImportKind>(
  context: Context,
  order: ImportOrder<Kind>,
): Promise<ImportReport> {
  const { kind, dryRun, by, onProgress = () => undefined } = order;
  const faults = new Faults();
  const { rows: file, ignoredColumns } = await readRows(kind, order.file, faults, (done) => {
    if (done % BATCH_ROWS === 0) onProgress({ stage: 'reading', done });
  });
  faults.refuseIfAny();

  const loader = LOADERS[kind]();
  const { counts, affected } = await context.db.transaction(async (tx) => {
    await lockImports(tx);
    const now = context.now();
    const job = { tx, now: now.toISOString(), faults, file };
    const { counts, changes } = await compare(loader, job, onProgress);
    faults.refuseIfAny();
    if (dryRun) return { counts, affected: [] };
    const target = `${kind}: +${counts.created} ~${counts.updated} =${counts.unchanged}`;
    await recordAudit(tx, by, now, { action: 'import.run', target });
    return { counts, affected: await save(loader, job, changes, onProgress) };
  });

  for await (const memberIds of batchesOf(affected)) {
    context.hub.announce(memberIds.map(memberRoom), loader.subjects ?? []);
  }
  return { ...counts, ignoredColumns };
}

const importing = new WeakSet<Context>();

/** All of a file's rows, or none. One at a time, which also bounds the memory that imports take. */
export async function importFile(context: Context, order: ImportOrder) {
  if (order.file.length > MAX_IMPORT_BYTES) throw tooBig();
  if (importing.has(context)) throw importRunning();
  importing.add(context);
  try {
    return await run(context, order);
  } finally {
    importing.delete(context);
  }
}
