import { defineConfig } from '@playwright/test';
import { inRoot } from '../../scripts/lib/run.mjs';

// The browser's tests run at the same time, so the two share no folder.
process.env.E2E_SEEDED_DIR = inRoot('.cache/native/seeded');

export default defineConfig({
  outputDir: inRoot('.cache/native/results'),
  globalSetup: '../support/seedOnce.ts',
  workers: 1,
  timeout: 180_000,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
});
