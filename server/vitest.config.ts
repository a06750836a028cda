import { defineConfig } from 'vitest/config';

const SHARED = {
  testTimeout: 300_000,
  hookTimeout: 300_000,
  // Each file has its own database and server. Loading the libraries again for each would take most of the run.
  isolate: false,
};

/** Starts a worker of its own from the source, as `npm run dev` starts the server's. */
const WORKER_TEST = 'test/platform/worker.test.ts';

export default defineConfig({
  test: {
    // The demo prints its mail.
    silent: 'passed-only',
    globalSetup: 'test/setup.ts',
    projects: [
      {
        test: {
          ...SHARED,
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: [WORKER_TEST],
          setupFiles: 'test/builtWorkers.ts',
        },
      },
      { test: { ...SHARED, name: 'worker', include: [WORKER_TEST] } },
    ],
  },
});
