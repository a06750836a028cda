import type { Database } from './database';

/** Processes on one PostgreSQL do `work` one at a time. An embedded database has only one process. */
export async function withAdvisoryLock<Result>(
  { pool }: Pick<Database, 'pool'>,
  name: string,
  work: () => Promise<Result>,
) {
  const client = await pool?.connect();
  try {
    await client?.query('select pg_advisory_lock(hashtext($1))', [`dental-member ${name}`]);
    return await work();
  } finally {
    // The lock ends with its connection.
    client?.release(true);
  }
}
