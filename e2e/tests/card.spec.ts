import { formatDate } from '@dental/domain/input/dates';
import { formatCardNumber } from '@dental/domain/input/display';
import { cardOf, expectAccessible, openTab, scanQr, shown, swipeLeft } from '../support/app';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';

const membershipOf = async (apiAs, cpf = LOGINS.holder) => (await apiAs(cpf)).post('/session/match', { cpf });
const chipOf = (page, person) =>
  page.getByRole('radio', { name: (person.socialName ?? person.name).split(' ')[0] });

test('acceptance check 1: a holder with one dependent gets two swipeable cards', async ({ page, apiAs }) => {
  const { plan, beneficiaries } = await membershipOf(apiAs);
  const [holder, dependent] = beneficiaries;
  await signInToApp(page);
  await page.getByRole('button', { name: 'Open the card' }).click();

  await expect(page.getByRole('group', { name: /^Card of/ })).toHaveCount(2);
  for (const person of beneficiaries) {
    for (const text of [
      plan.name,
      'Group',
      formatDate(person.validUntil),
      formatCardNumber(person.cardNumber),
    ]) {
      await expect(cardOf(page, person)).toContainText(text);
    }
  }
  await expect(cardOf(page, dependent)).not.toBeInViewport();
  await swipeLeft(page, cardOf(page, holder));
  await expect(cardOf(page, dependent)).toBeInViewport({ ratio: 1 });
  await expect(chipOf(page, dependent)).toBeChecked();

  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: 'Open the card' })).toContainText(
    formatCardNumber(dependent.cardNumber),
  );
  await chipOf(page, holder).click();
  await openTab(page, 'Card');
  await expect(cardOf(page, holder)).toBeInViewport({ ratio: 1 });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the QR code scans, and the screens are accessible, in ${colorScheme}`, async ({ page, apiAs }) => {
    const [holder, dependent] = (await membershipOf(apiAs)).beneficiaries;
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/app/');
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeInViewport();
    await expectAccessible(page);
    await signInToApp(page);
    await expectAccessible(page);

    await openTab(page, 'Card');
    await expect.poll(() => scanQr(page)).toBe(holder.cardNumber);
    await expectAccessible(page);
    await chipOf(page, dependent).click();
    await cardOf(page, dependent).click();
    await expect(page).toHaveURL(/card-qr/);
    await expect.poll(() => scanQr(page)).toBe(dependent.cardNumber);
    await expectAccessible(page);

    for (const [path, text] of [
      ['card-details', 'Disque ANS'],
      ['coverage', 'Reimbursement left'],
    ]) {
      await page.goto(`/app/${path}`);
      await expect(shown(page, text)).toBeVisible();
      await expectAccessible(page);
    }
  });
}

test('the card works by keyboard, copies its number and shows the regulator’s fields', async ({
  page,
  context,
  apiAs,
}) => {
  const { beneficiaries, contract, member } = await membershipOf(apiAs);
  const dependent = beneficiaries[1];
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInToApp(page);
  await page.getByRole('tab', { name: 'Card' }).press('Enter');
  await expect(cardOf(page, member)).toBeVisible();
  await chipOf(page, dependent).press('Space');
  await expect(cardOf(page, dependent)).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Copy number' }).press('Enter');
  await expect(shown(page, 'Number copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(dependent.cardNumber);

  await page.getByRole('button', { name: 'Details' }).press('Enter');
  for (const text of [
    formatDate(dependent.birthDate),
    dependent.holderName,
    contract.companyName,
    '0800 701 9656',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test('a suspension reaches an open card by itself, and so does its end', async ({ page, apiAs }) => {
  const { contract, member } = await membershipOf(apiAs, LOGINS.otherFamily);
  const admin = await apiAs(LOGINS.admin);
  const setStatus = (status) => {
    const buffer = Buffer.from(
      `id,segment,planId,status\n${contract.id},group,${contract.planId},${status}\n`,
    );
    return admin.upload({ name: 'contracts.csv', mimeType: 'text/csv', buffer }, '/staff/imports/contracts');
  };
  await signInToApp(page, LOGINS.otherFamily);
  await openTab(page, 'Card');
  await expect(page.getByRole('group', { name: /^Card of/ })).toHaveCount(3);
  await expect(cardOf(page, member)).not.toContainText('Not valid');

  await setStatus('suspended');
  await expect(cardOf(page, member)).toContainText('Not validThe contract is suspended.');
  await setStatus('active');
  await expect(cardOf(page, member)).not.toContainText('Not valid');
});
