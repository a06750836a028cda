import os from 'node:os';
import { CHROMIUM } from './chromium.mjs';
import { PGBOUNCER } from './pgbouncer.mjs';
import { POSTGRES } from './postgres.mjs';

const CORES = os.availableParallelism();
const HALF = Math.ceil(CORES / 2);

export const CHECKS_AT_ONCE = HALF + 1;

/**
 * In the order that they start: the short ones last, to fill the cores that the long ones leave.
 * `needsSites` waits for the app's and the console's builds.
 */
export const CHECKS = {
  // Two runs of Metro would write over each other's styles.
  native: {
    command: 'npm run -s export:native -w mobile && npm run -s test:native -w e2e',
    needsSites: true,
  },
  server: { command: `npm test -w server -- --maxWorkers=${HALF}` },
  postgres: {
    command: `node scripts/testOnPostgres.mjs --maxWorkers=${HALF}`,
    programs: [POSTGRES, PGBOUNCER],
  },
  browser: { command: `npm test -w e2e -- --workers=${CORES}`, programs: [CHROMIUM], needsSites: true },
  mobile: { command: 'npm test -w mobile -- --maxWorkers=1' },
  package: { command: 'node scripts/testPackage.mjs', programs: [CHROMIUM], needsSites: true },
  lint: { command: 'npm run -s lint' },
  types: { command: 'npm run -s typecheck' },
  domain: { command: 'npm test -w domain -- --maxWorkers=1 --no-isolate' },
};
