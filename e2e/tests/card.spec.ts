import { addDays, formatDate } from '@dental/domain/input/dates';
import { formatCardNumber } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { cardOf, expectAccessible, openTab, scanQr, shown, swipeLeft, tabTo } from '../support/app';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { signInToTab, signInToTile } from '../support/screens';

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

test('the card reads in order to a screen reader', async ({ page, apiAs }) => {
  const { member, plan } = await membershipOf(apiAs);
  await signInToTab(page, 'Card');
  await expect(page.getByRole('main')).toMatchAriaSnapshot(`
    - heading "Card" [level=1]
    - radiogroup "Beneficiary":
      - radio "Marina" [checked]
      - radio "Rafael"
    - region "Card":
      - group "Card of ${member.name}":
        - /children: equal
        - text: /^${plan.name} .+ ANS.\\d{6} Holder$/
        - heading "${member.name}" [level=2]
        - text: ${formatCardNumber(member.cardNumber)} Contract Group Valid until ${formatDate(member.validUntil)}
        - img "QR code of ${member.name}"
      - group /^Card of Rafael/
    - button "Show QR code"
    - button "Copy number"
    - button "Details"
    - text: /^Last checked/
  `);
});

test('the keyboard alone switches the card, shows its QR code, copies its number and opens its details', async ({
  page,
  context,
  apiAs,
}) => {
  const { beneficiaries, contract } = await membershipOf(apiAs);
  const dependent = beneficiaries[1];
  const press = async (name) => {
    await tabTo(page.getByRole('button', { name }));
    await page.keyboard.press('Enter');
  };
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInToApp(page);
  await press('Open the card');
  await expect(cardOf(page, dependent)).toBeVisible();
  await tabTo(chipOf(page, dependent));
  await page.keyboard.press('Space');
  await expect(cardOf(page, dependent)).toBeInViewport({ ratio: 1 });

  await press('Show QR code');
  await expect(page.getByRole('heading', { name: dependent.name, level: 1 })).toBeVisible();
  await press('Close');
  await press('Copy number');
  await expect(shown(page, 'Number copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(dependent.cardNumber);

  await press('Details');
  for (const text of [
    formatDate(dependent.birthDate),
    dependent.holderName,
    contract.companyName,
    '0800 701 9656',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test('coverage says what can be done now, and what comes back', async ({ page, apiAs }) => {
  const { member } = await membershipOf(apiAs, LOGINS.otherFamily);
  const { items } = await (await apiAs(LOGINS.otherFamily)).get(`/members/${member.id}/coverage`);
  const awaited = items.find((item) => item.waitingDays > 100 && item.reimbursable);
  await signInToTile(page, 'Coverage', LOGINS.otherFamily);
  await expect(page.getByRole('main')).toContainText('Reimbursement leftR$ 10.000,00');

  await page.getByRole('searchbox').fill(awaited.procedureCode);
  await expect(page.getByRole('article')).toContainText(
    `Available from ${formatDate(addDays(member.coverageStart, awaited.waitingDays))}`,
  );
  await expect(page.getByRole('article')).toContainText(
    `Reimbursable up to ${formatReais(awaited.referenceValueBRL)}`,
  );

  await page.getByRole('searchbox').fill('consulta odontologica inicial');
  await expect(page.getByRole('article')).toContainText(/1 of \d used this year/);
  await page.getByRole('radio', { name: 'Théo' }).click();
  await expect(page.getByRole('article')).toContainText(/0 of \d used this year/);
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
