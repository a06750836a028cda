import type { Page } from '@playwright/test';

const COUNT = `{
  window.effort = { taps: 0, characters: 0 };
  addEventListener('pointerdown', () => effort.taps++, true);
  addEventListener('input', (event) => (effort.characters += event.data?.length ?? 0), true);
}`;

/** Counts, in the page itself, what the member does from now on. Choosing in the system's picker is a tap too. */
export async function countEffort(page: Page) {
  let choices = 0;
  page.on('filechooser', () => choices++);
  await page.evaluate(COUNT);
  return async () => {
    const { taps, characters } = await page.evaluate<{ taps: number; characters: number }>('effort');
    return { taps: taps + choices, characters };
  };
}
