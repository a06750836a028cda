import path from 'node:path';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Logger } from 'pino';
import { createBackground, type Background } from '../platform/background';
import type { Config } from '../platform/config';
import type { Database, Db } from '../db/database';
import { openDatabase } from '../db/open';
import { createLog } from '../platform/log';
import { openHub, type Hub } from '../platform/hub';

/** What every service works with. */
export type Context = {
  config: Config;
  db: Db;
  database: Database;
  hub: Hub;
  log: Logger;
  background: Background;
  outbox: { isOpen: boolean; oneAtATime: LimitFunction };
  filesDir: string;
  now: () => Date;
};

export type OpenContext = Context & { close: () => Promise<void> };

export const filesDirOf = ({ dataDir }: Config) => path.join(dataDir, 'files');

export async function openContext(config: Config, now = () => new Date()): Promise<OpenContext> {
  const log = createLog(config);
  const onError = (err: unknown) => log.error({ err }, 'database');
  const database = await openDatabase(config, onError);
  const hub = await openHub(database.pool, onError);
  const background = createBackground((err) => log.error({ err }, 'background work failed'));
  const close = async () => {
    await background.finish();
    await hub.close();
    await database.close();
  };
  return {
    config,
    db: database.db,
    database,
    hub,
    log,
    background,
    outbox: { isOpen: false, oneAtATime: pLimit(1) },
    filesDir: filesDirOf(config),
    now,
    close,
  };
}
