import { expectAccessible, shown, waitUntilStored } from '../support/app';
import { receiptPhoto, smallPdf } from '../support/files';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { decide, fileRequest, fillings } from '../support/refundApi';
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
  await openSignedIn(page, cpf);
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
  await waitUntilStored(page, 2);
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
  const { unreadCount } = await holder.get('/notifications/latest');
  await page.goto('/app/');
  await button(page, 'Dismiss notification').click();
  await expect(bell(page)).toHaveText(String(unreadCount));

  await bell(page).click();
  await expectAccessible(page);
  await expect(rowOf(page, 'Clínica da Ausência')).toContainText('Unread');
  await waitUntilStored(page, 2);
  await context.setOffline(true);
  await rowOf(page, 'Clínica da Ausência').click();
  await expect(page).toHaveURL(new RegExp(request.id));
  await page.waitForFunction(
    (count) => localStorage['cache.requests'].includes(`"unreadCount":${count}`),
    unreadCount - 1,
  );
  await page.goto('/app/');
  await expect(bell(page)).toHaveText(String(unreadCount - 1));
  await context.setOffline(false);
  await expect
    .poll(async () => (await holder.get('/notifications/latest')).unreadCount)
    .toBe(unreadCount - 1);
});

test('with notifications switched off, only the list tells', async ({ page, apiAs }) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const request = await fileRequest(holder, 'Clínica do Silêncio');
  await holder.patch(`/members/${request.memberId}`, { notifyEnabled: false });
  await signInAndListen(page);
  await decide(agent, request, { status: 'in_review' });
  const { items, unreadCount } = await holder.get('/notifications/latest');
  const { id: noticeId } = items.find(({ refId }) => refId === request.id);
  await expect(bell(page)).toHaveText(String(unreadCount));
  await page.waitForFunction((id) => localStorage['push.seen.v1'].includes(id), noticeId);
  await expect(push(page)).toHaveCount(0);
  await holder.patch(`/members/${request.memberId}`, { notifyEnabled: true });
});

test('a request is one row and a decision one notice, and opening it or "mark all read" reads them', async ({
  page,
  apiAs,
}) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  await decide(agent, await fileRequest(holder, 'Clínica Antiga', { memberId: 'rafael' }), MISSING);
  const request = await fileRequest(holder, 'Clínica Recente', fillings(37));
  await signInAndListen(page);
  await bell(page).click();
  await expect(rowOf(page, 'Clínica Recente')).toContainText('Submitted');
  const inReview = await decide(agent, request, { status: 'in_review' });
  await expect(rowOf(page, 'Clínica Recente')).toContainText('In review');
  await decide(agent, inReview, { status: 'approved', approvedBRL: 40 });
  expect(await push(page).textContent()).toContain('approved');
  const [toast, arrow] = await Promise.all([push(page).boundingBox(), button(page, 'Back').boundingBox()]);
  expect(toast.y).toBeGreaterThan(arrow.y + arrow.height);

  await expect(rowOf(page, 'Clínica Recente')).toHaveText(/R\$.40,00.*Marina.*Approved.*Unread/);
  await expect(rowOf(page, 'Refund').first()).toHaveText(
    /Rafael.*Clínica Antiga.*Documents needed.*Needs you/,
  );

  const unread = async () =>
    (await holder.get('/notifications')).items.filter(({ read }) => !read).map(({ refId }) => refId);
  await page.goto(`/app/requests/${request.id}`);
  await expect.poll(unread).not.toContain(request.id);
  await page.goto('/app/notifications');
  await button(page, 'Mark all read').click();
  await expect(rowOf(page, 'Unread')).toHaveCount(0);
  await expect.poll(unread).toEqual([]);
});
