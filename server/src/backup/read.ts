import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'drizzle-orm';
import * as tar from 'tar';
import type { Db } from '../db/database';
import { listOfNames, tableNames } from '../db/tables';
import { MIGRATIONS_DIR } from '../platform/paths';
import { foreignKeys, lastMigration, rowsOf, storedColumns } from './catalog';
import { FORMAT, manifest, MANIFEST_FILE, tableFile, type Manifest } from './manifest';

const BATCH_ROWS = 1000;
const MAX_MANIFEST_BYTES = 1024 * 1024;
/** Each read is unpacked whole in memory, and may grow a thousandfold. */
const READ_BYTES = 64 * 1024;
const JOURNAL_FILE = 'meta/_journal.json';

const fromLaterRelease = () =>
  new Error('A later release made this backup. Install that release to restore it.');

const readJson = async (...parts: string[]) => JSON.parse(await fs.readFile(path.join(...parts), 'utf8'));

export async function unpackBackup(archive: string, folder: string) {
  await fs.access(archive);
  const filter = (_name: string, entry: object) =>
    'type' in entry && ['File', 'Directory'].includes(String(entry.type));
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
    if ((cause as NodeJS.ErrnoException).code === 'ENOSPC') throw cause;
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
  let isNew = (await lastMigration(db)) === migration;
  for (const table of await tableNames(db)) {
    isNew &&= !(await rowsOf(db, sql`select 1 from ${sql.identifier(table)} limit 1`)).length;
  }
  if (isNew) return;
  throw new Error(
    'This database is in use, and a restore overwrites nothing. Name a new one in DATA_DIR or DATABASE_URL.',
  );
}

async function loadTable(tx: Db, name: string, file: string) {
  const table = sql.identifier(name);
  const columns = listOfNames(await storedColumns(tx, name));
  const batch: string[] = [];
  const flush = () =>
    tx.execute(sql`insert into ${table} (${columns}) select ${columns}
      from jsonb_populate_recordset(null::${table}, ${`[${batch.splice(0).join()}]`}::text::jsonb)`);
  let count = 0;
  for await (const line of createInterface(createReadStream(file))) {
    count += 1;
    if (batch.push(line) === BATCH_ROWS) await flush();
  }
  await flush();
  return count;
}

/** All or nothing. Foreign keys come back last, so that rows load in any order and are still checked. */
export async function loadTables(db: Db, { tables, sequences }: Manifest, folder: string) {
  await db.transaction(async (tx) => {
    const keys = await foreignKeys(tx);
    for (const { drop } of keys) await tx.execute(sql.raw(drop));
    for (const [table, expected] of Object.entries(tables)) {
      const count = await loadTable(tx, table, tableFile(folder, table));
      if (count !== expected)
        throw new Error(`The backup is damaged: ${table} has ${count} of ${expected} rows.`);
    }
    for (const { add } of keys) await tx.execute(sql.raw(add));
    for (const [name, value] of Object.entries(sequences)) {
      await tx.execute(sql`select setval(quote_ident(${name})::regclass, ${value}::bigint)`);
    }
    await tx.execute(sql`analyze ${listOfNames(Object.keys(tables))}`);
  });
}
