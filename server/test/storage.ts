import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { connectDatabase } from '../src/db/open';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const newName = () => randomBytes(4).toString('hex');
const runPrefix = () => `dental_test_${process.env.TEST_RUN}_`;

export async function askPostgres(text, values?) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

async function removeStorage(name) {
  fs.rmSync(path.join(os.tmpdir(), name), { recursive: true, force: true });
  if (POSTGRES_URL) await askPostgres(`drop database if exists ${name} with (force)`);
}

/** A data folder and its database: PostgreSQL's when TEST_DATABASE_URL is set. Empty, or a copy of `original`. */
export async function newStorage(original?) {
  const name = runPrefix() + newName();
  const DATA_DIR = path.join(os.tmpdir(), name);
  fs.mkdirSync(DATA_DIR, { mode: 0o700 });
  if (original) fs.cpSync(original.settings.DATA_DIR, DATA_DIR, { recursive: true });
  if (POSTGRES_URL) await askPostgres(`create database ${name} template ${original?.name ?? 'template0'}`);
  const database = POSTGRES_URL && {
    DATABASE_URL: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
  };
  return { name, settings: { DATA_DIR, ...database }, remove: () => removeStorage(name) };
}

/** A maker of copies of a storage that `fill` fills once in each test process. A copy comes with what `fill` gave. */
export function copiesOf(fill, makeOriginal = newStorage) {
  let template;
  return async () => {
    template ??= makeOriginal().then(async (original) => ({
      original,
      facts: await fill(original.settings),
    }));
    const { original, facts } = await template;
    return { ...(await newStorage(original)), ...facts };
  };
}

/** A database with no tables. An embedded one takes seconds to make. */
export const blankStorage = copiesOf(async ({ DATA_DIR, DATABASE_URL }) =>
  (await connectDatabase({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL }, console.error)).close(),
);

/** The templates, and whatever a failed test left. */
export const removeRunsStorage = () =>
  Promise.all(
    fs
      .readdirSync(os.tmpdir())
      .filter((name) => name.startsWith(runPrefix()))
      .map(removeStorage),
  );
