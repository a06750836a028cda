import type { Socket } from 'node:net';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { keepTalking } from '../platform/heartbeat';
import { withAdvisoryLock } from './advisoryLock';
import { DRIZZLE_OPTIONS, type Database, type Db } from './database';

/** Transactions wait for locks, so they have a pool of their own and never take a link from a read. */
const POOL_SIZES = { statements: 10, transactions: 6 };
const CONNECT_TIMEOUT_MS = 10_000;
/** Longer than a statement may take, so a link that is silent for so long is dead. */
const SILENCE_MS = 15_000;

// Set by statements, as poolers refuse them among the startup parameters.
const SESSION_SETTINGS = [
  // Dates are read as ISO text, whatever the server's own style.
  'DateStyle = ISO',
  // Compiling a short query costs more than it saves.
  'jit = off',
  "lock_timeout = '5s'",
  "statement_timeout = '12s'",
  "idle_in_transaction_session_timeout = '12s'",
  // By default, the advisory locks of a machine that vanished would be held for two hours.
  "idle_session_timeout = '25s'",
];

const LONG_WORK_SETTINGS = [
  "lock_timeout = '30s'",
  "statement_timeout = '1h'",
  "idle_in_transaction_session_timeout = '25s'",
];

const IS_AT_WORK = `select from pg_stat_activity where pid = $1 and
  (state = 'active' and wait_event_type is distinct from 'Client' or state_change > now() - interval '10s')`;

const configure = (link: pg.ClientBase, settings: string[]) =>
  link.query(settings.map((setting) => `set ${setting}`).join(';'));

/** Fails what waits on a link that has gone silent, unless `isAtWork` vouches for it. TCP takes hours to notice. */
function cutWhenSilent(link: pg.ClientBase, isAtWork = async () => false) {
  const socket = (link as pg.Client).connection.stream as Socket;
  socket.removeAllListeners('timeout').setTimeout(SILENCE_MS);
  socket.on('timeout', async () => {
    if (await isAtWork().catch(() => false)) socket.setTimeout(SILENCE_MS);
    else socket.destroy(Object.assign(new Error('The database stopped answering.'), { code: 'ETIMEDOUT' }));
  });
}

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

function openPool(url: string, max: number, onError: (error: unknown) => void) {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    onConnect(link) {
      cutWhenSilent(link);
      return configure(link, SESSION_SETTINGS);
    },
  });
  // A cut connection emits an error, idle or not, and an unheard one would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  reclaimCutConnections(pool);
  return pool;
}

export function openPostgres(url: string, onError: (error: unknown) => void): Database {
  const pool = openPool(url, POOL_SIZES.statements, onError);
  const transactionPool = openPool(url, POOL_SIZES.transactions, onError);
  const transactions = drizzle(transactionPool, DRIZZLE_OPTIONS);

  async function runLong<Result>(work: (db: Db) => Promise<Result>) {
    const link = await pool.connect();
    try {
      await configure(link, LONG_WORK_SETTINGS);
      const [{ pid }] = (await link.query('select pg_backend_pid() as pid')).rows;
      keepTalking(link);
      cutWhenSilent(link, async () => (await pool.query(IS_AT_WORK, [pid])).rowCount === 1);
      return await work(drizzle(link, DRIZZLE_OPTIONS));
    } finally {
      // Its settings and locks end with it.
      link.release(true);
    }
  }

  return {
    db: Object.assign(drizzle(pool, DRIZZLE_OPTIONS), {
      transaction: transactions.transaction.bind(transactions),
    }),
    pool,
    runLong,
    migrate: (migrationsFolder) =>
      withAdvisoryLock({ pool, runLong }, 'migrations', (db) =>
        migrate(db as typeof transactions, { migrationsFolder }),
      ),
    close: async () => void (await Promise.all([pool.end(), transactionPool.end()])),
  };
}
