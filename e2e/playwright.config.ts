import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/lib/chromium.mjs';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/seedOnce.ts',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // CI's checks share the cores. A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // No page lives long enough to repay optimizing its code.
    launchOptions: { executablePath: findChromium(), args: ['--js-flags=--no-maglev --no-turbofan'] },
  },
});
