import fs from 'node:fs';
import path from 'node:path';
import { getTableName, sql } from 'drizzle-orm';
import type { Config, Mode } from '../platform/config';
import type { Context, OpenContext } from '../services/context';
import { only } from '../db/database';
import { installation } from '../db/schema/installation';
import { members } from '../db/schema/members';
import { listOfNames, tableNames } from '../db/tables';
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

/** Marks a new database and folder as this mode's, and refuses the other mode's. */
export async function claimData({ db, config: { mode, dataDir, databaseUrl } }: Context) {
  const hasMembers = (await db.select({ id: members.id }).from(members).limit(1)).length > 0;
  await db
    .insert(installation)
    .values({ mode: hasMembers ? 'serve' : mode })
    .onConflictDoNothing();
  if (only(await db.select().from(installation)).mode !== mode) {
    throw new Error(`This database ${WRONG_DATA[mode]}: set ${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'}.`);
  }
  markFolder({ dataDir, mode });
}

/** For a database that the demo has claimed. What a killed run left half made is cleared first. */
export const seedOnce = (context: OpenContext, seed: (context: OpenContext) => Promise<unknown>) =>
  withAdvisoryLock(context.database, 'demo seed', async () => {
    const { db } = context;
    if (only(await db.select().from(installation)).isSeeded) return;
    const tables = (await tableNames(db)).filter((name) => name !== getTableName(installation));
    await db.execute(sql`truncate ${listOfNames(tables)} restart identity`);
    await seed(context);
    await db.update(installation).set({ isSeeded: true });
  });
