import { expectAccessible } from '../support/app';
import { expect, test } from '../support/fixtures';
import { signInToTab } from '../support/screens';

const middleOf = async (control) => {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
};

test('a sheet outlives the double tap that opened it, and closes when dragged down', async ({ page }) => {
  await signInToTab(page, 'Network');
  const sheet = page.getByRole('dialog', { name: 'Specialty' });
  const title = sheet.getByRole('heading', { name: 'Specialty' });
  await page.mouse.dblclick(...(await middleOf(page.getByRole('button', { name: /Specialty/ }))));
  await expect(title).toBeVisible();
  await expectAccessible(page);

  const [x, y] = await middleOf(title);
  await page.mouse.down();
  await page.mouse.move(x, y + 60, { steps: 6 });
  await expect.poll(async () => (await title.boundingBox()).y).toBeGreaterThan(y);
  await page.mouse.move(x, 840, { steps: 6 });
  await page.mouse.up();
  await expect(sheet).toBeHidden();
});

test("the tabs stay clear of a phone's home bar", async ({ page }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } });
  await signInToTab(page, 'Card');
  const { y, height } = await page.getByRole('tablist').boundingBox();
  expect(y + height).toBe(844 - 34);
});
