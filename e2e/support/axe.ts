import fs from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const SOURCE = fs.readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** A document gets axe once, as loading it costs more than a look. The only frame is the browser's own PDF viewer. */
export async function violationsOn(page: Page) {
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(SOURCE);
  return page.evaluate(
    async () => (await axe.run({ iframes: false, resultTypes: ['violations'] })).violations,
  );
}
