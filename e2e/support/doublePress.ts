import type { Locator } from '@playwright/test';

const GAP_MS = 300;

/**
 * Two presses on one spot, as a hand makes them, however busy the page is. With `successor`, the second is held
 * back until that shows, and still bears the time at which the hand made it.
 */
export async function doublePress(control: Locator, successor?: Locator) {
  await control.click({ trial: true });
  const spot = await control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const page = control.page();
  const devtools = await page.context().newCDPSession(page);
  const pressAt = (ms: number) =>
    (['mousePressed', 'mouseReleased'] as const).map((type) =>
      devtools.send('Input.dispatchMouseEvent', {
        type,
        button: 'left',
        clickCount: 1,
        timestamp: ms / 1000,
        ...spot,
      }),
    );
  const start = Date.now();
  const first = pressAt(start);
  await (successor?.waitFor() ?? page.waitForTimeout(GAP_MS));
  await Promise.all([...first, ...pressAt(start + GAP_MS)]);
}
