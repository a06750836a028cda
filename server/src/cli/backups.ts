import fs from 'node:fs';
import { checkFiles, type CheckedFiles, type FileOptions } from '../backup/files';
import { secretCheckOf, type Manifest } from '../backup/manifest';
import { checkIsNew, copyFiles, loadTables, migrationsUpTo, unpackBackup } from '../backup/read';
import { writeBackup } from '../backup/write';
import { modeOfDatabase } from '../db/installation';
import { connectDatabase, hasEmbeddedDatabase, openDatabase } from '../db/open';
import { readConfig } from '../platform/config';
import { inScratchFolder } from '../platform/scratch';
import { filesDirOf } from '../services/context';
import { explain } from './explain';
import { checkFolder, markDatabaseKind, markFolder, modeOfFolder, usesPostgres } from './installation';
import { dataFolder } from './task';

const warn = (error: unknown) => console.error(explain(error));

const contents = ({ tables }: Manifest, { sound }: CheckedFiles) =>
  `${tables.members} members, ${tables.requests} requests and ${sound.length} files`;

const listSkipped = ({ faults }: CheckedFiles) => faults.forEach((fault) => warn(`Skipped: ${fault}`));

/** Creates and migrates nothing, so that a wrong setting cannot end in a backup of nothing. */
export async function backUp(archive: string, options: FileOptions) {
  if (fs.existsSync(archive)) throw new Error(`${archive} exists already. Choose another name.`);
  const mode = modeOfFolder(dataFolder());
  if (!mode) throw new Error(`There is no data in ${dataFolder()}: set DATA_DIR.`);
  const config = readConfig(process.env, mode);
  const elsewhere = new Error(
    `The records that go with ${config.dataDir} are in another database: set DATABASE_URL as the server has it.`,
  );
  if (!config.databaseUrl && (usesPostgres(config) || !hasEmbeddedDatabase(config))) throw elsewhere;
  const database = await connectDatabase(config, warn);
  try {
    if ((await modeOfDatabase(database.db)) !== mode) throw elsewhere;
    const { manifest, files } = await writeBackup(database, config, archive, options);
    listSkipped(files);
    console.log(`Wrote ${archive}: ${contents(manifest, files)}.`);
  } finally {
    await database.close();
  }
}

export const restore = (archive: string, options: FileOptions) =>
  inScratchFolder(dataFolder(), async (folder) => {
    const manifest = await unpackBackup(archive, folder);
    const config = readConfig(process.env, manifest.mode);
    checkFolder(config.dataDir, config.mode);
    const migrations = await migrationsUpTo(manifest, folder);
    const files = await checkFiles(folder, options);
    const { db, runLong, close } = await openDatabase(config, warn, migrations);
    try {
      await checkIsNew(db, manifest);
      // Files first: a cut restore then leaves a database that is still new, and can be run again.
      await copyFiles(folder, files.sound, filesDirOf(config));
      await runLong((db) => loadTables(db, manifest, folder));
      markFolder(config);
      markDatabaseKind(config);
    } finally {
      await close();
    }
    listSkipped(files);
    console.log(`Restored ${contents(manifest, files)}, as of ${manifest.createdAt}.`);
    if (manifest.secretCheck !== secretCheckOf(config.secret)) {
      console.error(
        "AUTH_SECRET is not the backup's, so staff's authenticator codes will fail. Set the old one, or run `admin reset` for each of them.",
      );
    }
  });
