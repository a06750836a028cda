import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test as base, type Page } from '@playwright/test';
import { openApi, type ApiClient } from './api';
import { DemoServer } from './demoServer';
import { freePort } from '../../scripts/lib/freePort.mjs';
import { signInToConsole } from './signIn';
import { WarmDemoServer } from './warmDemoServer';

export { expect } from '@playwright/test';
export { openSignedIn } from './keptSignIns';
export { LOGINS, PASSWORD } from './logins';
export { signInToApp, signInToConsole } from './signIn';

type Fixtures = {
  /** Each test file starts on fresh demo data, which its tests share in order. */
  server: DemoServer;
  apiAs: (login: string) => Promise<ApiClient>;
  /** A desktop window of its own, signed in to the console: as the agent, unless an e-mail is given. */
  openConsole: (email?: string) => Promise<Page>;
};

type Worker = { running: { server: DemoServer; testFile?: string } };

export const test = base.extend<Fixtures, Worker>({
  running: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'dental-e2e-'));
      const Server = process.env.E2E_COMMAND ? DemoServer : WarmDemoServer;
      const server = new Server(await freePort(), dataDir);
      await use({ server });
      await server.remove();
    },
    { scope: 'worker' },
  ],

  server: async ({ running }, use, { file }) => {
    await (running.testFile === file ? running.server.start() : running.server.reset());
    running.testFile = file;
    await use(running.server);
  },

  baseURL: ({ server }, use) => use(server.url),

  apiAs: async ({ server }, use) => {
    const clients: ApiClient[] = [];
    await use(async (login) => {
      const client = await openApi(server.url, login);
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map(({ raw }) => raw.dispose()));
  },

  openConsole: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    await use(async (email) => {
      const viewport = { width: 1280, height: 800 };
      const context = await browser.newContext({ baseURL: server.url, viewport, hasTouch: false });
      const page = await context.newPage();
      pages.push(page);
      await signInToConsole(page, email);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
