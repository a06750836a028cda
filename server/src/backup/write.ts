import fs from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import { withAdvisoryLock } from '../db/advisoryLock';
import type { Database, Db } from '../db/database';
import { dumpRows, lastMigration, usedSequences } from '../db/dump';
import { tableNames } from '../db/tables';
import { FILES_LOCK } from '../db/uploads';
import type { Config } from '../platform/config';
import { syncFolder } from '../platform/disk';
import { inScratchFolder } from '../platform/scratch';
import { filesDirOf } from '../services/context';
import { checkFiles, type FileOptions } from './files';
import { FILES_FOLDER, FORMAT, MANIFEST_FILE, secretCheckOf, tableFile, type Manifest } from './manifest';

/** Gives the count of rows. */
async function writeTable(tx: Db, table: string, file: string) {
  await fs.writeFile(file, '');
  let count = 0;
  for await (const lines of dumpRows(tx, table)) {
    await fs.appendFile(file, `${lines.join('\n')}\n`);
    count += lines.length;
  }
  return count;
}

/** One snapshot of every table, whatever the servers write meanwhile. */
const writeTables = (db: Db, folder: string) =>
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
async function pack(folder: string, names: string[], archive: string) {
  const partial = `${archive}.partial`;
  try {
    const options = { cwd: folder, follow: true, portable: true, strict: true, gzip: { level: 1 } };
    await fs.writeFile(partial, tar.create(options, names), { mode: 0o600, flush: true });
    await fs.rename(partial, archive);
    await syncFolder(path.dirname(archive));
  } finally {
    await fs.rm(partial, { force: true });
  }
}

/** A file is stored before its row and never changes, so with the sweep kept out the snapshot's files are all there. */
export const writeBackup = (database: Database, config: Config, archive: string, options: FileOptions) =>
  withAdvisoryLock(database, FILES_LOCK, (db) =>
    inScratchFolder(config.dataDir, async (folder) => {
      await fs.mkdir(path.join(folder, 'tables'));
      const manifest: Manifest = {
        format: FORMAT,
        createdAt: new Date().toISOString(),
        mode: config.mode,
        secretCheck: secretCheckOf(config.secret),
        ...(await writeTables(db, folder)),
      };
      await fs.writeFile(path.join(folder, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
      await fs.symlink(filesDirOf(config), path.join(folder, FILES_FOLDER), 'junction');
      const files = await checkFiles(folder, options);
      await pack(folder, [MANIFEST_FILE, 'tables', ...files.sound], archive);
      return { manifest, files };
    }),
  );
