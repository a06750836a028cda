import { expectAccessible, openTab, shown } from '../support/app';
import * as staff from '../support/console';
import { expect, LOGINS, openSignedIn } from '../support/fixtures';
import { requestsFor } from '../support/refundApi';
import { button, field, fillRefund, rowOf, submitForProtocol } from '../support/refundForm';
import { heading, pastSteps, radio } from '../support/screens';

const { approve, background, confirm, decisionCard, historyCard, payBatch, tableRows, test } = staff;

const DENTIST = 'Clínica das Três Obturações';
const [BAD_KEY, GOOD_KEY] = ['errada@example.test', 'certa@example.test'];
const CUT = 'A radiografia não mostra o dente 36.';
const PLEA = 'O dente 36 aparece na segunda radiografia.';

const amounts = (page) => page.getByRole('group', { name: 'Amounts' });

test('three fillings are cut on one line, contested, raised, batched, returned, mended and paid', async ({
  page,
  openConsole,
  desk,
  holder,
}) => {
  const admin = await openConsole(LOGINS.admin);
  const rowWith = (text, screen = desk) => tableRows(screen).filter({ hasText: text });

  const protocol = await test.step('the member files three lines', async () => {
    await openSignedIn(page);
    await fillRefund(page, DENTIST, {
      procedure: '85100196',
      teeth: [16, 26, 36],
      amount: '750',
      pixKey: BAD_KEY,
    });
    const given = await submitForProtocol(page);
    await button(page, 'Follow the request').click();
    await expect(amounts(page)).toContainText(/AskedR\$\s750,00EstimatedR\$\s540,00/);
    await expect(amounts(page).getByRole('listitem')).toHaveText(
      [16, 26, 36].map((tooth) => new RegExp(`Tooth ${tooth}.*180,00.*reference value`)),
    );
    return given;
  });

  await test.step('an agent cuts one, and must say why', async () => {
    await staff.openRequest(desk, protocol);
    await desk.getByLabel('Decide line by line').check();
    await desk.getByRole('textbox', { name: /Tooth 36/ }).fill('0');
    await button(desk, /^Approve R\$\s360,00$/).click();
    await expect(field(desk, 'Reason for the cut')).toHaveAccessibleDescription(/why this line is cut/);
    await field(desk, 'Reason for the cut').fill(CUT);
    await expectAccessible(desk);
    await approve(desk);
    await expect(decisionCard(desk)).toContainText('Saved: Partly approved.');

    await expect(pastSteps(page).last()).toContainText('Partly approved');
    await expect(amounts(page)).toContainText(/750,00EstimatedR\$\s540,00ApprovedR\$\s360,00/);
    await expect(amounts(page).getByRole('listitem').last()).toContainText(`Approved R$ 0,00${CUT}`);
    await expectAccessible(page);
  });

  const second = await test.step('the member contests it', async () => {
    await button(page, 'Ask for reanalysis').click();
    await expect(shown(page, /^R\$\s390,00$/)).toBeVisible();
    await button(page, 'Send for reanalysis').click();
    await expect(field(page, 'Why do you disagree?')).toHaveAttribute('aria-invalid', 'true');
    await field(page, 'Why do you disagree?').fill(PLEA);
    await button(page, 'Send for reanalysis').click();
    const given = await page
      .getByRole('dialog')
      .getByText(/^\d{20}$/)
      .innerText();
    expect(given).not.toBe(protocol);
    await button(page, 'Follow the request').click();
    await expect(heading(page, 'Reanalysis')).toBeVisible();
    await expect(pastSteps(page)).toContainText([PLEA]);
    await button(page, 'Back').click();
    await expect(shown(page, 'The decision is under reanalysis.')).toBeVisible();
    await expect(button(page, 'Ask for reanalysis')).toHaveCount(0);
    return given;
  });

  await test.step('an administrator, and no agent, raises it', async () => {
    await staff.openRequest(desk, second);
    await expect(decisionCard(desk)).toContainText('An administrator decides a reanalysis.');
    await expect(button(desk, /^Approve/)).toHaveCount(0);

    await button(admin, /^For administrators \d+$/).click();
    await rowWith(second, admin).getByRole('link').click();
    await expect(background(admin)).toContainText(new RegExp(`360,00 of R\\$\\s750,00.*${CUT}.*${PLEA}`));
    await button(admin, /^Approve R\$\s180,00$/).click();
    await expect(amounts(page)).toContainText('With the reanalysis, R$ 540,00 approved in all.');
  });

  await test.step('both are batched and marked paid, and then the bank returns them', async () => {
    await staff.createBatch(desk);
    await expect(rowWith(protocol)).toContainText(new RegExp(`${BAD_KEY}.*360,00`));
    await expect(rowWith(second)).toContainText('180,00');
    await payBatch(desk);
    await expect(shown(page, 'The payment has been made.')).toBeVisible();
    for (const each of [protocol, second]) {
      await rowWith(each).getByRole('button', { name: 'Mark as returned' }).click();
      await button(desk, 'Pix key not found').click();
      await confirm(desk, 'Mark as returned');
      await expect(rowWith(each)).toContainText('ReturnedPix key not found');
    }
    await expectAccessible(desk);

    await expect(shown(page, /^The bank returned the payment/)).toBeVisible();
    await expect(pastSteps(page)).toContainText([
      'Sent to the bank',
      /returned by the bank.*Pix key not found/,
    ]);
    await expect(shown(page, 'Paid')).toHaveCount(0);
    await page.goto('/app/reimbursement');
    await expect(rowOf(page, DENTIST)).toContainText(['Payment returned', 'Payment returned']);
  });

  await test.step('the member is called from Home, and cannot give the bad key again', async () => {
    await openTab(page, 'Home');
    const calls = page.getByRole('button', { name: new RegExp(`^Payment returned.*${DENTIST}`) });
    for (const left of [2, 1]) {
      await expect(calls).toHaveCount(left);
      await calls.first().click();
      await button(page, 'Give new details').click();
      await radio(page, 'Another Pix key').click();
      await field(page, 'Pix key').fill(BAD_KEY);
      await button(page, 'Save new details').click();
      await expect(field(page, 'Pix key')).toHaveAccessibleDescription(/already returned/);
      await field(page, 'Pix key').fill(GOOD_KEY);
      await button(page, 'Save new details').click();
      await expect(pastSteps(page).last()).toContainText('Payout details changed');
      await expect(shown(page, /the payment comes next\.$/)).toBeVisible();
      await button(page, 'Back').click();
    }
    await expect(calls).toHaveCount(0);
  });

  await test.step('they join the next batch, marked, and are paid once', async () => {
    await staff.createBatch(desk);
    await expect(desk.getByText(/Check the payout data of 2 marked rows/)).toBeVisible();
    await expect(tableRows(desk)).toHaveText(Array(2).fill(new RegExp(`${GOOD_KEY}.*changed after filing`)));
    await expect(desk.locator('main header')).toContainText('R$ 540,00');
    await payBatch(desk);
    await desk.getByRole('link', { name: protocol }).click();
    const story = [
      'Submitted',
      'In review',
      'Partly approved',
      'Sent to the bank',
      'returned',
      'changed',
      'Paid',
    ];
    await expect(historyCard(desk).getByRole('listitem')).toContainText(story.toReversed());
    await staff.openSection(desk, 'Payments');
    await expect(button(desk, 'Create batch')).toBeDisabled();

    await openTab(page, 'Reimbursement');
    await expect(rowOf(page, DENTIST)).toHaveText([/^PaidR\$\s180,00/, /^PaidR\$\s360,00/]);
    await rowOf(page, DENTIST).last().click();
    await expect(pastSteps(page)).toContainText(story);
    expect(await requestsFor(holder, DENTIST)).toMatchObject([
      { protocol: second, status: 'paid', approvedBRL: 180, pixKey: GOOD_KEY },
      { protocol, status: 'paid', approvedBRL: 360, pixKey: GOOD_KEY },
    ]);
  });
});
