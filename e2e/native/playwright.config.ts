import { defineConfig } from '@playwright/test';
import { inRoot } from '../../scripts/lib/run.mjs';

export default defineConfig({
  // The browser's tests may run at the same time.
  outputDir: inRoot('.cache/native/results'),
  globalSetup: '../support/seedOnce.ts',
  workers: 1,
  timeout: 180_000,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
});
