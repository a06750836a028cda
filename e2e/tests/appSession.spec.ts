import { formatCardNumber } from '@dental/domain/input/display';
import { openTab, shown, storedText, waitUntilStored } from '../support/app';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';

const signInButton = (page) => page.getByRole('button', { name: 'Sign in', exact: true });
const storedToken = (page) => page.evaluate(() => JSON.parse(localStorage['credentials.v1']).token);
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));
const signedWith = (token) => ({ headers: { authorization: `Bearer ${token}` } });

async function signOut(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(signInButton(page)).toBeVisible();
}

test('signed out, a member’s screen leads to sign-in, and so does an answer that nobody asked for', async ({
  page,
}) => {
  for (const path of ['card', 'coverage', 'no-such-page', 'signed-in?code=made-up&state=made-up']) {
    await page.goto(`/app/${path}`);
    await expect(signInButton(page)).toBeVisible();
  }
  await expect(page.getByRole('alert')).toContainText('Could not finish signing in');
});

test('an account with no member gets "Plan not found" and phones to call', async ({ page }) => {
  await signInToApp(page, LOGINS.noMember);
  await expect(page.getByRole('heading', { name: 'Plan not found' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call / })).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);

  await page.getByRole('button', { name: 'Sign in with another CPF' }).click();
  await signInToApp(page, LOGINS.suspended);
  await expect(page.getByRole('button', { name: 'Open the card' })).toContainText('Not valid');
});

test('sign-out works offline, leaves nothing, and revokes the token once it can', async ({
  page,
  context,
  request,
}) => {
  await signInToApp(page);
  await waitUntilStored(page, 2);
  const token = await storedToken(page);
  await context.setOffline(true);
  await signOut(page);
  await expect.poll(() => storedKeys(page)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(async () => (await request.get('/notifications', signedWith(token))).status()).toBe(401);
});

test('a revoked sign-in ends in an open app, and the next account sees nothing of it', async ({
  page,
  request,
  apiAs,
}) => {
  const { beneficiaries } = await (await apiAs(LOGINS.holder)).post('/session/match', { cpf: LOGINS.holder });
  await signInToApp(page);
  await waitUntilStored(page, 2);
  await page.getByRole('radio').last().click();
  await openTab(page, 'Card');

  await request.delete('/session', signedWith(await storedToken(page)));
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await expect.poll(async () => (await storedKeys(page)).join()).not.toMatch(/cache|credentials/);

  await signInToApp(page, LOGINS.noReimbursement);
  await waitUntilStored(page, 1);
  await openTab(page, 'Card');
  await expect(shown(page, 'Individual')).toBeVisible();
  for (const { name, cardNumber } of beneficiaries) {
    await expect(page.locator('body')).not.toContainText(formatCardNumber(cardNumber));
    expect(await storedText(page)).not.toContain(name);
  }
});

const DAMAGES = {
  'an unreadable card': () => localStorage.setItem('cache.card', '{"clientState":'),
  'an unreadable token': () => localStorage.setItem('credentials.v1', '\u0000'),
  'a token left from an earlier install': () =>
    Object.keys(localStorage).forEach((key) => key === 'credentials.v1' || localStorage.removeItem(key)),
};

for (const [name, damage] of Object.entries(DAMAGES)) {
  test(`${name} leads to sign-in, which then works`, async ({ page }) => {
    await signInToApp(page);
    await waitUntilStored(page, 2);
    // A page on the same origin, where no running app can write over the damage.
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.evaluate(damage);
    await signInToApp(page);
    await expect(page.getByRole('button', { name: 'Open the card' })).toBeVisible();
  });
}

test('storage that refuses every call leads to sign-in', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unreadable');
    };
  });
  await page.goto('/app/card');
  await expect(signInButton(page)).toBeVisible();
});
