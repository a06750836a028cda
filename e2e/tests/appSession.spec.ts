import { formatCardNumber } from '@dental/domain/input/display';
import { expectAccessible, openTab, shown, storedText, waitUntilStored } from '../support/app';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';

const signInButton = (page) => page.getByRole('button', { name: 'Sign in', exact: true });
const storedToken = (page) => page.evaluate(() => JSON.parse(localStorage['credentials.v1']).token);
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));
const signedWith = (token) => ({ headers: { authorization: `Bearer ${token}` } });
const statusWith = async (request, token) =>
  (await request.get('/notifications', signedWith(token))).status();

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
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sign in with another CPF' }).click();
  await signInToApp(page, LOGINS.suspended);
  await expect(page.getByRole('button', { name: 'Open the card' })).toContainText('Not valid');
});

test('sign-out works offline, leaves nothing usable, and revokes the token at a later start', async ({
  page,
  context,
  request,
}) => {
  await signInToApp(page);
  await waitUntilStored(page, 2);
  const token = await storedToken(page);
  await context.setOffline(true);
  await signOut(page);
  await expect.poll(() => storedKeys(page)).toEqual([expect.stringContaining('device.revocation')]);
  expect(await storedText(page)).not.toContain(token);
  await page.close();

  await context.setOffline(false);
  expect(await statusWith(request, token)).toBe(200);
  const reopened = await context.newPage();
  await reopened.goto('/app/');
  await expect.poll(() => statusWith(request, token)).toBe(401);
  await expect.poll(() => storedKeys(reopened)).toEqual([]);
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

/** Runs on a page of the same origin, where no running app can write over it. */
async function damageStorage(page, damage) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(damage);
}

const DAMAGES = {
  'an unreadable card': () => localStorage.setItem('cache.card', '{"clientState":'),
  'an unreadable token': () => localStorage.setItem('credentials.v1', '\u0000'),
  'a token left from an earlier install': () =>
    Object.keys(localStorage).forEach((key) => key === 'credentials.v1' || localStorage.removeItem(key)),
};

for (const [name, damage] of Object.entries(DAMAGES)) {
  test(`${name} leads to sign-in, which then works`, async ({ page, request }) => {
    await signInToApp(page);
    await waitUntilStored(page, 2);
    const token = await storedToken(page);
    await damageStorage(page, damage);
    const isTokenLeft = (await storedText(page)).includes(token);
    await signInToApp(page);
    await expect(page.getByRole('button', { name: 'Open the card' })).toBeVisible();
    if (isTokenLeft) await expect.poll(() => statusWith(request, token)).toBe(401);
  });
}

test('a screen that crashes leaves the way to the card, and signing in again mends its data', async ({
  page,
}) => {
  await signInToApp(page);
  await waitUntilStored(page, 2);
  await damageStorage(page, () => {
    localStorage['cache.glossary'] = localStorage['cache.glossary'].replaceAll('"term":', '"lost":');
  });
  await page.goto('/app/glossary');
  await expect(page.getByRole('heading', { name: 'This screen did not open' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Open the card' })).toBeVisible();

  await page.getByRole('button', { name: 'Dictionary' }).click();
  await page.getByRole('button', { name: 'Sign in again' }).click();
  await signInToApp(page);
  await page.getByRole('button', { name: 'Dictionary' }).click();
  await expect(shown(page, 'Abscesso')).toBeVisible();
});

test('storage that refuses every call leads to sign-in', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unreadable');
    };
  });
  await page.goto('/app/card');
  await expect(signInButton(page)).toBeVisible();
});
