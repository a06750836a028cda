import { install } from './lib/install.mjs';
import { startScratchPostgres } from './lib/postgres.mjs';
import { npm } from './lib/run.mjs';

await install();
const url = await startScratchPostgres(['fsync=off']);
if (!url) throw new Error('These tests need PostgreSQL 15 or later, with pg_ctl on the PATH.');
npm(['test', '-w', 'server', '--', ...process.argv.slice(2)], { TEST_DATABASE_URL: url });
