import { dayOf } from '@dental/domain/input/dates';
import { visibleText } from '@dental/domain/input/pasted';
import { localized, type Language } from '@dental/domain/text/language';
import type { ImportKind, ImportProgress, LastImport } from '@dental/domain/wire/imports';
import { recordAudit } from '../db/audit';
import type { Db } from '../db/database';
import {
  asOnlyImport,
  endLastImport,
  findLastImport,
  isImportLocked,
  replaceLastImport,
} from '../db/imports/last';
import { check, save, type OnProgress } from '../imports/load';
import { LOADERS } from '../imports/loaders';
import type { Run } from '../imports/loaders/loader';
import { importRunning } from '../imports/refusals';
import type { Author } from '../platform/callers';
import { Refusal } from '../platform/refusal';
import type { Context } from './context';

const MAX_FILE_NAME_LENGTH = 200;

export type ImportOrder = {
  kind: ImportKind;
  /** Its path. */
  file: string;
  /** What its sender calls it. */
  fileName: string;
  dryRun: boolean;
  clearBlanks: boolean;
  neverClear?: boolean;
  by: Author;
  onProgress?: OnProgress;
};

function runOf({ db, now }: Context, { kind, clearBlanks, neverClear }: ImportOrder): Run {
  const at = now();
  return { db, kind, clearBlanks, neverClear, now: at.toISOString(), today: dayOf(at) };
}

/** `longLink` is free of the bounds that an ordinary statement and transaction have. */
async function checkAndSave(context: Context, longLink: Db, order: ImportOrder, onProgress: OnProgress) {
  const { kind, file, by } = order;
  const fileName = [...visibleText(order.fileName)].slice(0, MAX_FILE_NAME_LENGTH).join('');
  const run = runOf(context, order);
  await replaceLastImport(context.db, { kind, fileName, staffName: by.name, startedAt: run.now });
  const { report, changing } = await check(file, run, onProgress).catch(async (error) => {
    if (error instanceof Refusal)
      await endLastImport(context.db, { refusal: localized(error.body('pt'), error.body('en')) });
    throw error;
  });

  const affected = await longLink.transaction(async (db) => {
    const details = { fileName, created: report.created, updated: report.updated };
    await recordAudit(db, by, context.now(), { action: 'import.run', target: kind, details });
    await endLastImport(db, { report });
    return save(changing, { ...run, db }, onProgress);
  });
  const loader = LOADERS[kind]();
  for await (const ids of affected) loader.announce?.(context, ids);
  return report;
}

type Running = { dryRun: boolean; progress?: ImportProgress };
const runningHere = new WeakMap<Context, Running>();

/** All of a file's rows, or none. One at a time, which also bounds the memory that imports take. */
export async function importFile(context: Context, order: ImportOrder) {
  const { file, dryRun } = order;
  if (runningHere.has(context)) throw importRunning();
  const running: Running = { dryRun };
  runningHere.set(context, running);
  function onProgress(progress: ImportProgress) {
    running.progress = progress;
    order.onProgress?.(progress);
  }
  try {
    return dryRun
      ? (await check(file, runOf(context, order), onProgress)).report
      : await asOnlyImport(context.database, (db) => checkAndSave(context, db, order, onProgress));
  } finally {
    runningHere.delete(context);
  }
}

/** The running import or else the last one, from any server or command on this database. */
export async function readLastImport(context: Context, language: Language): Promise<LastImport> {
  const isImporting = async () => runningHere.get(context)?.dryRun === false || isImportLocked(context.db);
  // Asked on both sides of the read, or one that starts or ends just then would look dead.
  const wasImporting = await isImporting();
  const last = await findLastImport(context.db);
  if (!last) return null;
  const isRunning = !last.report && !last.refusal && (wasImporting || (await isImporting()));
  const progress = isRunning ? runningHere.get(context)?.progress : undefined;
  return { ...last, isRunning, progress, refusal: last.refusal?.[language] ?? null };
}
