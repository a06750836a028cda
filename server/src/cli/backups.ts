import fs from 'node:fs';
import path from 'node:path';
import { secretCheckOf, type Manifest } from '../backup/manifest';
import { checkIsNew, loadTables, migrationsUpTo, unpackBackup } from '../backup/read';
import { writeBackup } from '../backup/write';
import { readConfig } from '../platform/config';
import { filesDirOf } from '../services/context';
import { openDatabase } from '../db/open';
import { inScratchFolder } from '../platform/scratch';
import { checkFolder, markFolder, modeOfFolder } from './installation';
import { dataFolder, runTask } from './task';

const contents = ({ tables }: Manifest) =>
  `${tables.members} members, ${tables.requests} requests and ${tables.uploads} files`;

export async function backUp(archive: string) {
  if (fs.existsSync(archive)) throw new Error(`${archive} exists already. Choose another name.`);
  if (!modeOfFolder(dataFolder())) throw new Error(`There is no data in ${dataFolder()}: set DATA_DIR.`);
  await runTask(async (context) =>
    console.log(`Wrote ${archive}: ${contents(await writeBackup(context, archive))}.`),
  );
}

export const restore = (archive: string) =>
  inScratchFolder(dataFolder(), async (folder) => {
    const manifest = await unpackBackup(archive, folder);
    const config = readConfig(process.env, manifest.mode);
    checkFolder(config.dataDir, config.mode);
    const { db, close } = await openDatabase(config, console.error, await migrationsUpTo(manifest, folder));
    try {
      await checkIsNew(db, manifest);
      // Files first: a cut restore then leaves a database that is still new, and can be run again.
      await fs.promises.cp(path.join(folder, 'files'), filesDirOf(config), {
        recursive: true,
        dereference: true,
      });
      await loadTables(db, manifest, folder);
      markFolder(config);
    } finally {
      await close();
    }
    console.log(`Restored ${contents(manifest)}, as of ${manifest.createdAt}.`);
    if (manifest.secretCheck !== secretCheckOf(config.secret)) {
      console.error(
        "AUTH_SECRET is not the backup's, so staff's authenticator codes will fail. Set the old one, or run `admin reset` for each of them.",
      );
    }
  });
