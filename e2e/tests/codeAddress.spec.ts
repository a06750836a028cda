import { expectAccessible, shown } from '../support/app';
import { confirm, openSection, tableRows } from '../support/console';
import { expect, LOGINS, PASSWORD, test } from '../support/fixtures';
import { button, field } from '../support/refundForm';
import { heading, signInToTab } from '../support/screens';
import { openLoginPopup } from '../support/signIn';

async function askForCode(browser, server, cpf) {
  const page = await browser.newPage({ baseURL: server.url });
  const popup = await openLoginPopup(page);
  await popup.getByRole('link', { name: 'Forgot my password' }).click();
  await popup.getByLabel('CPF').fill(cpf);
  await button(popup, 'Send code').click();
  await expect(heading(popup, 'No code came?')).toBeVisible();
  await page.close();
}

test('a new e-mail is saved at once, and gets codes only after the password and its own mailbox', async ({
  page,
  browser,
  server,
}) => {
  await signInToTab(page, 'Profile');
  await expect(shown(page, /^Sign-in codes go here/)).toBeVisible();
  await field(page, 'E-mail').fill('nova@example.test');
  await button(page, 'Save').click();
  await expect(shown(page, /no address gets the codes/)).toBeVisible();
  await expectAccessible(page);
  await askForCode(browser, server, LOGINS.holder);

  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Confirm e-mail').click()]);
  await popup.getByLabel('CPF').fill(LOGINS.holder);
  await popup.getByLabel('Password').fill(PASSWORD);
  await button(popup, 'Send code').click();
  await expect(popup.getByText('We sent a code to nova@example.test')).toBeVisible();
  await popup.reload();
  const mailed = () => server.codesMailedTo('nova@example.test');
  await expect.poll(mailed).toHaveLength(1);
  await popup.getByLabel('Code').fill(mailed()[0]);
  await button(popup, 'Confirm e-mail').click();
  await expect(heading(popup, 'E-mail confirmed')).toBeVisible();
  await popup.close();

  await expect(shown(page, /^Sign-in codes go here/)).toBeVisible();
  await askForCode(browser, server, LOGINS.holder);
  await expect.poll(mailed).toHaveLength(2);
  expect(server.codesMailedTo('marina@example.test')).toEqual([]);
});

test("staff undo a thief's e-mail, and the audit log shows it and leads to the member", async ({
  openConsole,
  apiAs,
  browser,
  server,
}) => {
  await (await apiAs(LOGINS.otherFamily)).patch('/members/joao', { email: 'thief@example.test' });
  const desk = await openConsole(LOGINS.admin);
  await desk.goto('/console/members/joao');
  const access = desk.getByRole('region', { name: 'App access' });
  await expect(access.getByRole('definition')).toHaveText('None');

  await button(desk, 'Correct contact data').click();
  await field(desk, 'E-mail').fill('joao@example.test');
  await field(desk, 'Mobile').clear();
  await field(desk, 'CEP').fill('0402202');
  await confirm(desk, 'Save');
  await expect(field(desk, 'CEP')).toHaveAccessibleDescription(/8 digits/);
  await field(desk, 'CEP').fill('04022020');
  await confirm(desk, 'Save');
  await expect(desk.getByRole('region', { name: 'Personal data' })).toContainText('04022-020');

  await button(desk, 'Change e-mail for codes').click();
  await field(desk, 'E-mail for codes').fill('joao@example.test');
  await confirm(desk, 'Save');
  await expect(access.getByRole('definition')).toHaveText('joao@example.test');
  await askForCode(browser, server, LOGINS.otherFamily);
  await expect.poll(() => server.codesMailedTo('joao@example.test')).toHaveLength(1);

  await openSection(desk, 'Audit log');
  const entry = tableRows(desk).filter({ hasText: 'Corrected contact data' });
  await expect(entry).toContainText('E-mail: thief@example.test → joao@example.test');
  await expect(entry).toContainText(/Mobile: \d+ → —/);
  await entry.getByRole('link').click();
  await expect(access).toBeVisible();
});
