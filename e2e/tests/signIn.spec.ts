import { openTab, shown } from '../support/app';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { fileRequest } from '../support/refundApi';
import { button } from '../support/refundForm';
import { openLoginPopup, submitLogin } from '../support/signIn';

const cardTab = (page) => page.getByRole('tab', { name: 'Card' });

test('a link to a request survives signing in, also after a sign-in that was ended', async ({
  page,
  apiAs,
}) => {
  const { id } = await fileRequest(await apiAs(LOGINS.holder), 'Dra. do Link');
  async function openLink() {
    await page.goto(`/app/requests/${id}`);
    await signInToApp(page);
    await expect(page).toHaveURL(`/app/requests/${id}`);
    await expect(shown(page, /Dra\. do Link/).first()).toBeVisible();
  }
  await openLink();
  await button(page, 'Back').click();
  await expect(cardTab(page)).toBeVisible();

  await page.goto('about:blank');
  await (await apiAs(LOGINS.agent)).post('/staff/members/marina/sign-out');
  await openLink();
});

test('every tab on the sign-in screen is signed in, whichever began first', async ({ page, context }) => {
  const [busy, idle] = [await context.newPage(), await context.newPage()];
  const first = await openLoginPopup(page);
  const second = await openLoginPopup(busy);
  await idle.goto('/app/');
  await expect(button(idle, 'Sign in')).toBeVisible();

  await submitLogin(first);

  for (const tab of [page, busy, idle]) {
    await openTab(tab, 'Profile');
    await expect(shown(tab, /^Sign-in codes go here/)).toBeVisible();
  }
  await expect.poll(() => second.isClosed()).toBe(true);
});
