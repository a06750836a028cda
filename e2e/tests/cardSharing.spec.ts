import fs from 'node:fs/promises';
import { formatDate } from '@dental/domain/input/dates';
import { formatCpf } from '@dental/domain/input/display';
import sharp from 'sharp';
import { qrIn, waitUntilStored } from '../support/app';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { button } from '../support/refundForm';
import { radio, signInToTab } from '../support/screens';

/** Whether the picture has the red "Not valid" strip at its top. */
async function hasFaultStrip(picture) {
  const { width } = await sharp(picture).metadata();
  const [red, green] = await sharp(picture)
    .extract({ left: width - 120, top: 60, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > 2 * green;
}

test("offline, a dependent's card goes to the share sheet as a picture that scans", async ({
  page,
  context,
  apiAs,
}) => {
  const dependent = (await familyOf(await apiAs(LOGINS.holder))).beneficiaries[1];
  await page.addInitScript(() => {
    navigator.share = async ({ files: [file] }) => {
      window.shared = { type: file.type, bytes: new Uint8Array(await file.arrayBuffer()) };
    };
  });
  await openSignedIn(page);
  await waitUntilStored(page, 2);
  await context.setOffline(true);
  await page.goto('/app/card');
  await radio(page, 'Rafael').click();
  await button(page, 'Share').click();
  await button(page, 'Send picture').click();

  const { type, bytes } = await (await page.waitForFunction(() => window.shared)).jsonValue();
  expect(type).toBe('image/png');
  expect(await qrIn(bytes)).toBe(dependent.cardNumber);
  expect(await hasFaultStrip(bytes)).toBe(false);
  // As a messenger passes it on.
  expect(await qrIn(await sharp(bytes).resize(600).jpeg({ quality: 50 }).toBuffer())).toBe(
    dependent.cardNumber,
  );
  const preview = page.getByRole('main');
  await expect(preview).toContainText(`Valid until${formatDate(dependent.validUntil)}Last checked`);
  await expect(preview).not.toContainText(new RegExp(`${dependent.cpf}|${formatCpf(dependent.cpf)}`));
});

test('a card that is not valid says so in its picture, which a browser with no share sheet saves', async ({
  page,
}) => {
  await signInToTab(page, 'Card', LOGINS.suspended);
  await button(page, 'Share').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Send picture').click()]);
  expect(await hasFaultStrip(await fs.readFile(await download.path()))).toBe(true);
});
