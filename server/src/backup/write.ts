import fs from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import * as tar from 'tar';
import type { Context } from '../services/context';
import type { Db } from '../db/database';
import { listOfNames, tableNames } from '../db/tables';
import { inScratchFolder } from '../platform/scratch';
import { lastMigration, rowsOf, storedColumns, usedSequences } from './catalog';
import { FORMAT, MANIFEST_FILE, secretCheckOf, tableFile, type Manifest } from './manifest';

/** Gives the count of rows. */
async function writeTable(tx: Db, table: string, file: string) {
  const columns = listOfNames(await storedColumns(tx, table));
  await tx.execute(sql`declare dump cursor for
    select to_json(kept)::text as line from (select ${columns} from ${sql.identifier(table)}) kept`);
  await fs.writeFile(file, '');
  let count = 0;
  for (;;) {
    const rows = await rowsOf<{ line: string }>(tx, sql`fetch 2000 from dump`);
    if (!rows.length) break;
    await fs.appendFile(file, rows.map(({ line }) => `${line}\n`).join(''));
    count += rows.length;
  }
  await tx.execute(sql`close dump`);
  return count;
}

/** One snapshot of every table, whatever the servers write meanwhile. */
const writeTables = ({ db }: Context, folder: string) =>
  db.transaction(
    async (tx) => {
      const tables: Manifest['tables'] = {};
      for (const table of await tableNames(tx))
        tables[table] = await writeTable(tx, table, tableFile(folder, table));
      // Sequences stand outside the snapshot. Read last, they are past every number in it.
      return { tables, migration: await lastMigration(tx), sequences: await usedSequences(tx) };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

/** The archive gets its name only when it is whole and on the disk. */
async function pack(folder: string, archive: string) {
  const partial = `${archive}.partial`;
  try {
    const options = { cwd: folder, follow: true, portable: true, gzip: { level: 1 } };
    await fs.writeFile(partial, tar.create(options, [MANIFEST_FILE, 'tables', 'files']), {
      mode: 0o600,
      flush: true,
    });
    await fs.rename(partial, archive);
  } finally {
    await fs.rm(partial, { force: true });
  }
}

export const writeBackup = (context: Context, archive: string) =>
  inScratchFolder(context.config.dataDir, async (folder) => {
    const { config, filesDir, now } = context;
    await fs.mkdir(path.join(folder, 'tables'));
    const manifest: Manifest = {
      format: FORMAT,
      createdAt: now().toISOString(),
      mode: config.mode,
      secretCheck: secretCheckOf(config.secret),
      ...(await writeTables(context, folder)),
    };
    await fs.writeFile(path.join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
    // A file is stored before its row and never changes, so the folder now holds all that the snapshot names.
    await fs.mkdir(filesDir, { recursive: true, mode: 0o700 });
    await fs.symlink(filesDir, path.join(folder, 'files'), 'junction');
    await pack(folder, archive);
    return manifest;
  });
