import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { startProxy } from './proxy';
import { isPostgres, lastingStorage } from './serverProcess';

test.runIf(isPostgres).each(['begin', 'select 1', 'commit'])(
  'connections cut at "%s" all go back to the pool',
  async (statement) => {
    const { settings } = await lastingStorage();
    const line = await startProxy(settings.DATABASE_URL);
    const { db, pool, close } = await openDatabase({ databaseUrl: line.url }, () => undefined);
    const transact = () => db.transaction((tx) => tx.execute(sql`select 1`));

    line.cutsAt = (chunk) => chunk.includes(statement);
    for (let cuts = 0; cuts <= pool.options.max; cuts++) await expect(transact()).rejects.toThrow();
    line.cutsAt = () => false;

    expect((await transact()).rowCount).toBe(1);
    expect(pool.totalCount).toBe(pool.idleCount);
    await close();
  },
);
