import { violationsOn } from '../support/axe';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { openLoginPopup } from '../support/signIn';

const NEW_PASSWORD = 'um sorriso novo';

const APP_REQUEST = new URLSearchParams({
  redirectUri: 'dentalmember://signed-in',
  codeChallenge: 'c'.repeat(43),
  state: 'state',
});

async function savePassword(popup, code, password = NEW_PASSWORD) {
  await popup.getByLabel('Code').fill(code);
  await popup.getByLabel('New password').fill(password);
  await popup.getByRole('button', { name: 'Save and sign in' }).click({ noWaitAfter: true });
}

const cardTab = (page) => page.getByRole('tab', { name: 'Card' });

test('a mailed code sets a password, signs in, and signs the other phone out', async ({
  page,
  browser,
  server,
}) => {
  const otherPhone = await browser.newPage({ baseURL: server.url });
  await signInToApp(otherPhone, LOGINS.otherFamily);
  await expect(cardTab(otherPhone)).toBeVisible();

  const popup = await openLoginPopup(page);
  await popup.getByLabel('CPF').pressSequentially('00000010316');
  await popup.getByRole('link', { name: 'Forgot my password' }).click();
  await expect(popup.getByLabel('CPF')).toHaveValue(LOGINS.otherFamily);
  await popup.getByRole('button', { name: 'Send code' }).click();
  const printedCode = () => server.codesMailedTo('joao@example.test')[0];
  await expect.poll(printedCode).toBeTruthy();
  await expect(popup.getByText('your plan may not be on file')).toBeVisible();
  await popup.reload();

  await savePassword(popup, '00000000');
  await expect(popup.getByLabel('Code')).toHaveAccessibleDescription(/wrong, expired or already used/);
  await expect(popup.getByLabel('CPF')).toHaveValue(LOGINS.otherFamily);
  await savePassword(popup, printedCode(), 'senha123');
  await expect(popup.getByLabel('New password')).toHaveAccessibleDescription(/too common/);
  await savePassword(popup, printedCode());

  await expect(cardTab(page)).toBeVisible();
  await expect(otherPhone.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await signInToApp(otherPhone, LOGINS.otherFamily, NEW_PASSWORD);
  await otherPhone.close();
});

test("a dependent's first access takes the code that an agent reads out", async ({ page, apiAs }) => {
  const holder = await apiAs(LOGINS.holder);
  const { beneficiaries } = await holder.post('/session/match', { cpf: LOGINS.holder });
  const dependent = beneficiaries[1];
  const { code } = await (await apiAs(LOGINS.agent)).post(`/staff/members/${dependent.id}/access-code`);

  const popup = await openLoginPopup(page);
  await popup.getByRole('link', { name: 'First access' }).click();
  await popup.getByRole('link', { name: 'I already have a code' }).click();
  await popup.getByLabel('CPF').fill(LOGINS.dependent);
  await savePassword(popup, code);

  await expect(cardTab(page)).toBeVisible();
});

test("the CPF's mask takes a paste, and an edit in its middle", async ({ page }) => {
  await page.goto(`/session/authorize?${APP_REQUEST}`);
  const cpf = page.getByLabel('CPF');
  await cpf.fill('\u202a000 000 991\u201154\u202c');
  await expect(cpf).toHaveValue('000.000.991-54');
  for (const key of [...Array(4).fill('ArrowLeft'), 'Backspace', 'Backspace', '1', '0'])
    await page.keyboard.press(key);
  await expect(cpf).toHaveValue(LOGINS.holder);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the login pages pass axe and fit a small phone at 200% text, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    async function check() {
      expect(await violationsOn(page)).toEqual([]);
      const width = await page.evaluate(() => {
        document.documentElement.style.fontSize = '200%';
        return document.documentElement.scrollWidth;
      });
      expect(width).toBe(320);
    }

    for (const path of ['authorize', 'first-access', 'password', 'confirm-email', 'confirm-email/code']) {
      await page.goto(`/session/${path}?${APP_REQUEST}`);
      await check();
    }
    await page.goto(`/session/authorize?${APP_REQUEST}`);
    await page.getByLabel('CPF').fill(LOGINS.suspended);
    await page.getByLabel('Password').fill('not the password');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText('Wrong CPF or password.');
    await check();

    await page.goto('/session/authorize');
    await expect(page.getByRole('alert')).toContainText('did not come from the app');
    await check();
  });
}
