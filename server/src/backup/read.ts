import fs from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import type { Db } from '../db/database';
import { hasAnyRow, lastMigration, loadDump, loadRows } from '../db/dump';
import { syncFolder, syncTree } from '../platform/disk';
import { isDiskFull } from '../platform/errorCodes';
import { MIGRATIONS_DIR } from '../platform/paths';
import { FILES_FOLDER, FORMAT, linesOf, manifest, MANIFEST_FILE, type Manifest } from './manifest';

const MAX_MANIFEST_BYTES = 1024 * 1024;
/** Each read is unpacked whole in memory, and may grow a thousandfold. */
const READ_BYTES = 64 * 1024;
const JOURNAL_FILE = 'meta/_journal.json';

const fromLaterRelease = () =>
  new Error('A later release made this backup. Install that release to restore it.');

const readJson = async (...parts: string[]) => JSON.parse(await fs.readFile(path.join(...parts), 'utf8'));

export async function unpackBackup(archive: string, folder: string) {
  await fs.access(archive);
  // tar writes a file that shares its bytes with another as a hard link to that one.
  const filter = (_name: string, entry: object) =>
    'type' in entry && ['File', 'Link', 'Directory'].includes(String(entry.type));
  let found;
  try {
    // In step, as a failed extraction would otherwise go on writing into a folder that is being removed.
    tar.extract({
      file: archive,
      cwd: folder,
      sync: true,
      strict: true,
      preserveOwner: false,
      filter,
      maxReadSize: READ_BYTES,
    });
    if ((await fs.stat(path.join(folder, MANIFEST_FILE))).size > MAX_MANIFEST_BYTES)
      throw new Error('Its manifest is too large.');
    found = await readJson(folder, MANIFEST_FILE);
  } catch (cause) {
    if (isDiskFull(cause)) throw cause;
    throw new Error(`${archive} is damaged, or is no backup of this product.`, { cause });
  }
  if (found.format > FORMAT) throw fromLaterRelease();
  return manifest.parse(found);
}

/** This release's migrations, as far as the backup had them. The rest then run on its rows, as in an upgrade. */
export async function migrationsUpTo({ migration }: Manifest, folder: string) {
  const journal: { entries: { when: number }[] } = await readJson(MIGRATIONS_DIR, JOURNAL_FILE);
  if (!journal.entries.some(({ when }) => when === migration)) throw fromLaterRelease();
  const entries = journal.entries.filter(({ when }) => when <= migration);
  const copy = await fs.mkdtemp(path.join(folder, 'migrations-'));
  await fs.cp(MIGRATIONS_DIR, copy, { recursive: true });
  await fs.writeFile(path.join(copy, JOURNAL_FILE), JSON.stringify({ ...journal, entries }));
  return copy;
}

export async function checkIsNew(db: Db, { migration }: Manifest) {
  if ((await lastMigration(db)) === migration && !(await hasAnyRow(db))) return;
  throw new Error(
    'This database is in use, and a restore overwrites nothing. Name a new one in DATA_DIR or DATABASE_URL.',
  );
}

/** Returns once they are on the disk. */
export async function copyFiles(folder: string, names: string[], filesDir: string) {
  await fs.mkdir(filesDir, { recursive: true, mode: 0o700 });
  for (const name of names) {
    const copy = path.join(filesDir, path.relative(FILES_FOLDER, name));
    await fs.mkdir(path.dirname(copy), { recursive: true, mode: 0o700 });
    await fs.copyFile(path.join(folder, name), copy);
  }
  await syncTree(filesDir);
  await syncFolder(path.dirname(filesDir));
}

export const loadTables = (db: Db, { tables, sequences }: Manifest, folder: string) =>
  loadDump(db, sequences, async (tx) => {
    for (const [table, expected] of Object.entries(tables)) {
      const count = await loadRows(tx, table, linesOf(folder, table));
      if (count !== expected)
        throw new Error(`The backup is damaged: ${table} has ${count} of ${expected} rows.`);
    }
  });
