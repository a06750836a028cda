import { expectAccessible, shown, waitUntilStored } from '../support/app';
import { receiptPhoto, smallPdf } from '../support/files';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { decide, fileRequest } from '../support/refundApi';
import * as form from '../support/refundForm';

const { button, rowOf } = form;
const MISSING = {
  status: 'pending_docs',
  pendingDocuments: ['Radiografia final', 'Comprovante de pagamento'],
} as const;

const push = (page) => page.getByRole('alert', { name: 'Notifications' });
const bell = (page) => button(page, /^Notifications/);

/** What is in the list at sign-in is no news, so a change must come after the app has read it. */
async function signInAndListen(page, cpf?) {
  await signInToApp(page, cpf);
  await page.waitForFunction(() => localStorage['push.seen.v1']);
}

test('acceptance check 5: pending_docs sends a push, which opens the request with "Add document"', async ({
  page,
  context,
  apiAs,
}) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const request = await decide(agent, await fileRequest(holder, 'Clínica Pendente'), { status: 'in_review' });
  await signInAndListen(page);
  await decide(agent, request, MISSING);
  await expect(push(page)).toBeVisible();
  await expect(push(page)).not.toContainText(/Radiografia|Clínica/);
  await expect(button(page, /2 documents are missing.*Clínica Pendente/)).toBeVisible();
  await push(page).getByRole('button').first().click();
  await expect(page).toHaveURL(new RegExp(request.id));
  await expect(shown(page, 'Radiografia final')).toBeVisible();
  await expect(shown(page, /the request is due on \d\d\/\d\d\/\d{4}/)).toBeVisible();
  await expect.poll(async () => (await holder.get('/notifications')).items[0].read).toBe(true);
  await expectAccessible(page);

  // The documents wait in the queue like a request, and return it to review.
  await context.setOffline(true);
  await button(page, 'Add document').click();
  await form.attach(page, [await receiptPhoto('x-ray.jpg'), smallPdf('proof.pdf')]);
  await button(page, 'Send documents').click();
  await button(page, 'Got it').click();
  await expect(button(page, 'Documents: waiting to send')).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, /^We are reviewing your request/)).toBeVisible();
  await expect(button(page, /^Open Document \d$/)).toHaveCount(3);
  expect(await holder.get(`/requests/${request.id}`)).toMatchObject({ status: 'in_review' });
});

test('a change missed while away is announced on return, and stays read when opened offline', async ({
  page,
  context,
  apiAs,
}) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const request = await fileRequest(holder, 'Clínica da Ausência');
  await signInAndListen(page);
  await page.goto('/health');
  await decide(agent, request, { status: 'in_review' });
  const { unreadCount } = await holder.get('/notifications');
  await page.goto('/app/');
  await button(page, 'Dismiss notification').click();
  await expect(bell(page)).toHaveText(String(unreadCount));

  await bell(page).click();
  await expectAccessible(page);
  await expect(rowOf(page, 'Unread').first()).toContainText('Clínica da Ausência');
  await waitUntilStored(page, 2);
  await context.setOffline(true);
  await rowOf(page, 'Unread').first().click();
  await expect(page).toHaveURL(new RegExp(request.id));
  await page.waitForFunction(
    (count) => localStorage['cache.requests'].includes(`"unreadCount":${count}`),
    unreadCount - 1,
  );
  await page.goto('/app/');
  await expect(bell(page)).toHaveText(String(unreadCount - 1));
  await context.setOffline(false);
  await expect.poll(async () => (await holder.get('/notifications')).unreadCount).toBe(unreadCount - 1);
});

test('with notifications switched off, only the list tells', async ({ page, apiAs }) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const request = await fileRequest(holder, 'Clínica do Silêncio');
  await holder.patch(`/members/${request.memberId}`, { notifyEnabled: false });
  await signInAndListen(page);
  await decide(agent, request, { status: 'in_review' });
  const { items, unreadCount } = await holder.get('/notifications');
  await expect(bell(page)).toHaveText(String(unreadCount));
  await page.waitForFunction((id) => localStorage['push.seen.v1'].includes(id), items[0].id);
  await expect(push(page)).toHaveCount(0);
  await holder.patch(`/members/${request.memberId}`, { notifyEnabled: true });
});
