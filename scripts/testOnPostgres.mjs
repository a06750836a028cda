import { install } from './lib/install.mjs';
import { newestNode } from './lib/newestNode.mjs';
import { PGBOUNCER } from './lib/pgbouncer.mjs';
import { POSTGRES, startScratchPostgres } from './lib/postgres.mjs';
import { run } from './lib/run.mjs';

await install([POSTGRES, PGBOUNCER]);
const url = await startScratchPostgres(['fsync=off']);
if (!url) throw new Error('These tests need PostgreSQL 15 or later, with pg_ctl on the PATH.');
// The embedded pass runs on the Node at hand, which in CI is the oldest supported.
const node = await newestNode();
await run(node, ['--version']);
await run(node, ['node_modules/vitest/vitest.mjs', 'run', '--root', 'server', ...process.argv.slice(2)], {
  TEST_DATABASE_URL: url,
});
