import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, type Database } from './database';
import { inTurn } from './turns';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;

export async function openPostgres(
  url: string,
  onError: (error: unknown) => void,
  migrationsFolder: string,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection that only listens would never notice a silent cut.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    // Dates are read as ISO text, whatever the server's own style; compiling a short query costs more than it saves.
    options: '-c DateStyle=ISO -c jit=off',
  });
  // A cut connection emits an error, idle or not, and an unheard one would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  await inTurn({ pool }, 'migrations', () => migrate(drizzle(pool), { migrationsFolder }));
  return { db: drizzle(pool, DRIZZLE_OPTIONS), pool, close: () => pool.end() };
}
