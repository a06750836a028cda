import { addDays, formatDate } from '@dental/domain/input/dates';
import { formatCardNumber } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import {
  cardOf,
  expectAccessible,
  openTab,
  scanQr,
  shown,
  storedText,
  swipeLeft,
  tabTo,
  waitUntilStored,
} from '../support/app';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { importRows } from '../support/imports';
import { daysFromToday } from '../support/refundForm';
import { signInToTab, signInToTile } from '../support/screens';

const membershipOf = async (apiAs, cpf = LOGINS.holder) => (await apiAs(cpf)).post('/session/match', { cpf });
const chipOf = (page, person) =>
  page.getByRole('radio', { name: (person.socialName ?? person.name).split(' ')[0] });

test('acceptance check 1: a holder with one dependent gets two swipeable cards', async ({ page, apiAs }) => {
  const { plan, beneficiaries } = await membershipOf(apiAs);
  const [holder, dependent] = beneficiaries;
  await openSignedIn(page);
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
    await openSignedIn(page);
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
  await openSignedIn(page);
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
  const setStatus = (status) => importRows(admin, 'contracts', [{ ...contract, status }]);
  await openSignedIn(page, LOGINS.otherFamily);
  await openTab(page, 'Card');
  await expect(page.getByRole('group', { name: /^Card of/ })).toHaveCount(3);
  await expect(cardOf(page, member)).not.toContainText('Not valid');

  await setStatus('suspended');
  await expect(cardOf(page, member)).toContainText('Not validThe contract is suspended.');
  await setStatus('active');
  await expect(cardOf(page, member)).not.toContainText('Not valid');
});

test('the QR code asked for in the very moment of a swipe is the next person’s', async ({ page, apiAs }) => {
  const [holder, dependent] = (await membershipOf(apiAs)).beneficiaries;
  await signInToTab(page, 'Card');
  await expect(cardOf(page, dependent)).toBeAttached();
  const showQr = await page.getByRole('button', { name: 'Show QR code' }).elementHandle();
  await showQr.evaluate((button) =>
    document.addEventListener('touchend', () => setTimeout(() => button.click()), true),
  );
  await swipeLeft(page, cardOf(page, holder));
  await expect(page).toHaveURL(/card-qr/);
  await expect.poll(() => scanQr(page)).toBe(dependent.cardNumber);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(cardOf(page, dependent)).toBeInViewport({ ratio: 1 });
});

test.describe(() => {
  test.use({ timezoneId: 'America/Manaus' });

  test('in Manaus, the card was checked by the clock of Manaus', async ({ page, context }) => {
    const lateEvening = `${formatDate(daysFromToday(0))} 23:30`;
    await page.clock.setFixedTime(`${daysFromToday(0)}T23:30:00-04:00`);
    await signInToTab(page, 'Card');
    await waitUntilStored(page, 2);
    await context.setOffline(true);
    await expect(shown(page, `Last checked ${lateEvening}`)).toBeVisible();
    await expect(shown(page, `Offline – last updated ${lateEvening}`).last()).toBeVisible();
  });
});

test('three Marias leave the QR code in view, and each card follows its own cover', async ({
  page,
  apiAs,
}) => {
  const { beneficiaries } = await membershipOf(apiAs, LOGINS.otherFamily);
  const admin = await apiAs(LOGINS.admin);
  const marias = ['da Conceição', 'Eduarda', 'Clara'].map((name, at) => ({
    ...beneficiaries[at],
    name: `Maria ${name} Assunção Cavalcanti`,
  }));
  await page.setViewportSize({ width: 320, height: 640 });
  await signInToTab(page, 'Card', LOGINS.otherFamily);
  await importRows(admin, 'members', marias.with(2, { ...marias[2], coverageStart: daysFromToday(1) }));
  await expect(page.getByRole('radio')).toHaveText(['Maria Conceição', 'Maria Eduarda', 'Maria Clara']);
  await expect(cardOf(page, marias[0]).getByRole('img', { name: 'QR code' })).toBeInViewport({ ratio: 1 });
  await expect(cardOf(page, marias[0])).not.toContainText('Not valid');
  await expect(cardOf(page, marias[2])).toContainText(
    `Not validThe cover starts on ${formatDate(daysFromToday(1))}.`,
  );

  const lastDay = daysFromToday(-1);
  await importRows(admin, 'members', [{ ...marias[1], endedOn: lastDay }]);
  await expect(page.getByRole('radio')).toHaveText(['Maria Conceição', 'Maria Clara']);
  await expect.poll(() => storedText(page)).not.toContain(marias[1].id);
  await importRows(admin, 'members', [{ ...marias[0], endedOn: lastDay }]);
  await expect(cardOf(page, marias[0])).toContainText(`Not validThe cover ended on ${formatDate(lastDay)}.`);
});
