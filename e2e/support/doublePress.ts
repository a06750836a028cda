import type { Locator } from '@playwright/test';

const GAP_MS = 300;

/** Two presses on one spot, as a hand makes them. They are sent by the clock, however busy the page is. */
export async function doublePress(control: Locator) {
  await control.click({ trial: true });
  const spot = await control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const devtools = await control.page().context().newCDPSession(control.page());
  const press = (clickCount: number) =>
    (['mousePressed', 'mouseReleased'] as const).map((type) =>
      devtools.send('Input.dispatchMouseEvent', { type, button: 'left', clickCount, ...spot }),
    );
  const first = press(1);
  await control.page().waitForTimeout(GAP_MS);
  await Promise.all([...first, ...press(2)]);
}
