import { scanQr } from '../support/app';
import { confirm, openSection, tableRows } from '../support/console';
import { expect, LOGINS, PASSWORD, signInToConsole, test } from '../support/fixtures';
import { button, field } from '../support/refundForm';

const EMAIL = 'nova.atendente@example.test';

test('an administrator adds an agent, who is signed out the moment they are disabled or renewed', async ({
  openConsole,
  page,
}) => {
  const admin = await openConsole(LOGINS.admin);
  await openSection(admin, 'Staff');
  await button(admin, 'Add a person').click();
  await field(admin, 'Name').fill('Nova Atendente');
  await field(admin, 'E-mail').fill(LOGINS.agent);
  await confirm(admin, 'Create account');
  await expect(admin.getByRole('alert')).toContainText(/e-mail/i);
  await field(admin, 'E-mail').fill(EMAIL);
  await confirm(admin, 'Create account');

  const dialog = admin.getByRole('dialog', { name: 'Account created for Nova Atendente' });
  await expect(dialog).toBeVisible();
  for (const key of ['Escape', 'Escape']) await admin.keyboard.press(key);
  const [password, secret] = await dialog.getByRole('definition').allInnerTexts();
  expect(await scanQr(dialog.getByRole('img', { name: /authenticator/ }))).toMatch(
    new RegExp(`^otpauth://totp/.*secret=${secret}`),
  );
  await confirm(admin, 'I have handed them over');

  await signInToConsole(page, EMAIL, password);
  await page.goto('/console/accounts');
  await expect(page.getByRole('heading', { name: 'Requests' })).toBeVisible();

  const row = tableRows(admin).filter({ hasText: EMAIL });
  await row.getByRole('button', { name: 'Disable' }).click();
  await confirm(admin, 'Disable');
  await expect(page.getByText('Your session ended.')).toBeVisible();
  await row.getByRole('button', { name: 'Enable' }).click();
  await expect(row).toContainText('Active');
  await signInToConsole(page, EMAIL, password);

  await row.getByRole('button', { name: 'Renew access' }).click();
  await confirm(admin, 'Renew access');
  await expect(page.getByText('Your session ended.')).toBeVisible();
  const renewed = admin
    .getByRole('dialog', { name: 'New access for Nova Atendente' })
    .getByRole('definition');
  await expect(renewed.last()).not.toHaveText(secret);
  await signInToConsole(page, EMAIL, await renewed.first().innerText());
});

test('sign-in names a wrong password, and asks for a code when the server does', async ({ page }) => {
  await page.goto('/console/batches');
  await field(page, 'E-mail').fill(LOGINS.agent);
  await page.getByLabel('Password').fill('not-the-password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'Authenticator code')).toHaveCount(0);

  // The demo asks for no code, so this answer stands in for a live server's.
  const json = { code: 'invalid', message: 'Check the fields.', fields: { totp: 'Wrong code.' } };
  await page.route('**/staff/session', (route) =>
    route.request().postDataJSON().totp === '123456'
      ? route.continue()
      : route.fulfill({ status: 422, json }),
  );
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Authenticator code')).toBeFocused();
  await page.keyboard.type('000000\n');
  await expect(field(page, 'Authenticator code')).toHaveAccessibleDescription('Wrong code.');
  await field(page, 'Authenticator code').fill('123456');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Payments' })).toBeVisible();
});

test('signing out revokes the token', async ({ openConsole }) => {
  const desk = await openConsole();
  const [call] = await Promise.all([
    desk.waitForRequest((request) => request.method() === 'DELETE'),
    button(desk, 'Sign out').click(),
  ]);
  await call.response();
  const headers = { authorization: call.headers().authorization };
  expect((await desk.request.get('/staff/requests', { headers })).status()).toBe(401);
  await desk.reload();
  await expect(button(desk, 'Sign in')).toBeVisible();
});
