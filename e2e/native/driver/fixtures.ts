import fs from 'node:fs';
import vm from 'node:vm';
import { bundleOf } from '../../../mobile/scripts/nativeBundles.mjs';
import { expect, test as base } from '../../support/fixtures';
import type { Phone, Platform } from '../host/phone';
import { startProcess } from '../host/process';
import { App } from './app';

const scripts: Partial<Record<Platform, vm.Script>> = {};

const compile = (filename: string) => new vm.Script(fs.readFileSync(filename, 'utf8'), { filename });

type Fixtures = {
  /** Ends the app if it runs, and starts it cold. A fault in any run fails the test. */
  launch: (phone: Phone) => App;
};

export const test = base.extend<Fixtures>({
  launch: async ({ server: _running }, use) => {
    const runs: App[] = [];
    await use((phone) => {
      runs.at(-1)?.end();
      const bundle = (scripts[phone.platform] ??= compile(bundleOf(phone.platform)));
      const app = new App(startProcess(phone, bundle));
      runs.push(app);
      return app;
    });
    runs.at(-1)?.end();
    expect(runs.flatMap(({ faults }) => faults)).toEqual([]);
  },
});
