import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 300_000,
    hookTimeout: 300_000,
    // The demo prints its mail.
    silent: 'passed-only',
    globalSetup: 'test/setup.ts',
    // Each file has its own database and server. Loading the libraries again for each would take most of the run.
    isolate: false,
  },
});
