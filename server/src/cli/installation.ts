import fs from 'node:fs';
import path from 'node:path';
import type { Config, Mode } from '../platform/config';
import type { Context, OpenContext } from '../services/context';
import { claimDatabase, finishSeeding, isSeeded, startSeeding } from '../db/installation';
import { withAdvisoryLock } from '../db/advisoryLock';

const WRONG_DATA: Record<Mode, string> = {
  serve: 'was made by the demo, whose logins are public. Real data needs a new one',
  demo: 'holds real data, and the demo would add public logins to it. The demo needs a new one',
};

const markOf = (dataDir: string) => path.join(dataDir, 'mode');

/** Whether the demo or a real installation made a data folder. A new folder has no mode. */
export const modeOfFolder = (dataDir: string) =>
  fs.existsSync(markOf(dataDir)) ? (fs.readFileSync(markOf(dataDir), 'utf8').trim() as Mode) : undefined;

export function checkFolder(dataDir: string, mode: Mode) {
  if ((modeOfFolder(dataDir) ?? mode) === mode) return;
  throw new Error(`The folder ${dataDir} ${WRONG_DATA[mode]}: set DATA_DIR.`);
}

export function markFolder({ dataDir, mode }: Pick<Config, 'dataDir' | 'mode'>) {
  if (modeOfFolder(dataDir)) return;
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  fs.writeFileSync(markOf(dataDir), mode, { flush: true });
}

const postgresMarkOf = ({ dataDir }: Config) => path.join(dataDir, 'uses-postgres');

/** If so, an embedded database in the folder is a leftover. */
export const usesPostgres = (config: Config) => fs.existsSync(postgresMarkOf(config));

export function markDatabaseKind(config: Config) {
  if (config.databaseUrl?.startsWith('postgres')) fs.writeFileSync(postgresMarkOf(config), '');
  else fs.rmSync(postgresMarkOf(config), { force: true });
}

/** Marks a new database and folder as this mode's, and refuses the other mode's. */
export async function claimData({ db, config: { mode, dataDir, databaseUrl } }: Context) {
  if ((await claimDatabase(db, mode)) !== mode) {
    throw new Error(`This database ${WRONG_DATA[mode]}: set ${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'}.`);
  }
  markFolder({ dataDir, mode });
}

/** For a database that the demo has claimed. What a killed run left half made is cleared first. */
export const seedOnce = (context: OpenContext, seed: (context: OpenContext) => Promise<unknown>) =>
  withAdvisoryLock(context.database, 'demo seed', async (db) => {
    if (await isSeeded(db)) return;
    await startSeeding(db);
    await seed(context);
    await finishSeeding(db);
  });
