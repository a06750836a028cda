import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, type Database } from './database';
import { withAdvisoryLock } from './advisoryLock';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;

const SESSION_SETTINGS = [
  // Dates are read as ISO text, whatever the server's own style.
  'DateStyle=ISO',
  // Compiling a short query costs more than it saves.
  'jit=off',
  // By default, the locks of a machine that vanished in mid-transaction would be held for two hours.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
];

/** Drizzle never gives back a connection that was cut at `begin`, so each such cut would shrink the pool for good. */
function reclaimCutConnections(pool: pg.Pool) {
  const borrowed = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (borrowed.has(client)) client.release(true);
      // Its borrower may yet do the same, which the pool would take for a bug.
      client.release = () => undefined;
    }),
  );
}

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
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // A cut connection emits an error, idle or not, and an unheard one would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  reclaimCutConnections(pool);
  await withAdvisoryLock({ pool }, 'migrations', () => migrate(drizzle(pool), { migrationsFolder }));
  return { db: drizzle(pool, DRIZZLE_OPTIONS), pool, close: () => pool.end() };
}
