import { readFile } from 'node:fs/promises';
import { expectAccessible, openTab, shown, waitUntilStored } from '../support/app';
import { receiptPhoto, smallPdf } from '../support/files';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { decide, familyOf, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';

const { button, rowOf } = form;
const DAY_MS = 86_400_000;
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

async function openRequest(page, { id }, cpf?) {
  await signInToApp(page, cpf);
  await page.goto(`/app/requests/${id}`);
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

test('a change missed while away is announced on return, and the list opens it', async ({ page, apiAs }) => {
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
  await rowOf(page, 'Unread').first().click();
  await expect(page).toHaveURL(new RegExp(request.id));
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

test('an open request follows the agent to a partial approval and its payment, and reads offline', async ({
  page,
  server,
  apiAs,
}) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const request = await fileRequest(holder, 'Clínica Parcial');
  await openRequest(page, request);
  await expect(shown(page, /^We have your request/)).toBeVisible();
  const approved = await decide(agent, request, {
    status: 'approved',
    approvedBRL: 19.99,
    reason: 'Valor de tabela.',
  });
  for (const text of [/^R\$\s40,00$/, /^R\$\s19,99$/, 'Why it is lower', 'Valor de tabela.', /^Payment by/]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await decide(agent, approved, { status: 'paid' });
  await expect(shown(page, 'The payment has been made.')).toBeVisible();

  await waitUntilStored(page, 2);
  await page.waitForFunction(
    (id) => new RegExp(`${id}[^{]*"status":"paid"`).test(localStorage['cache.requests']),
    request.id,
  );
  await server.stop();
  await page.reload();
  await expect(shown(page, 'The payment has been made.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Document 1' })).toHaveJSProperty('naturalWidth', 300);
});

test('a denial gives its reason and the way to re-analysis, and saves as a PDF', async ({
  page,
  context,
  apiAs,
}) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const request = await decide(agent, await fileRequest(holder, 'Clínica Negada'), {
    status: 'denied',
    reason: 'Recibo sem CRO.',
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openRequest(page, request);
  await expect(shown(page, 'Recibo sem CRO.')).toBeVisible();
  await expect(shown(page, /right to ask the ouvidoria/)).toBeVisible();
  await expect(button(page, /^Ouvidoria: [\d(]/)).toBeVisible();
  await expect(button(page, 'Cancel request')).toHaveCount(0);

  await button(page, 'Copy protocol number').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(request.protocol);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save as PDF').click()]);
  expect(download.suggestedFilename()).toBe(`${request.protocol}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a late request says so, and a submitted one can be cancelled', async ({ page, apiAs }) => {
  const holder = await apiAs(LOGINS.holder);
  const request = await fileRequest(holder, 'Clínica Desistida');
  await page.clock.install({ time: Date.now() + 32 * DAY_MS });
  await openRequest(page, request);
  await expect(shown(page, /^The due date passed/)).toBeVisible();
  await expect(button(page, 'Contact support')).toBeVisible();

  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, /^This request was cancelled/)).toBeVisible();
  expect(await holder.get(`/requests/${request.id}`)).toMatchObject({ status: 'cancelled' });
});

test('an approved prior request becomes one prefilled, linked refund', async ({ page, apiAs }) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const filed = await fileRequest(holder, 'Clínica Prevista', { type: 'prior', teeth: [36] });
  const prior = await decide(agent, filed, { status: 'approved', approvedBRL: 40 });
  await openRequest(page, prior);
  await button(page, 'Ask for the refund').click();
  await form.field(page, 'Service date').fill(form.daysFromToday(0));
  for (const step of ['Dentist', 'Procedures', 'Documents']) await form.continueTo(page, step);
  await form.attach(page, [await receiptPhoto('receipt.jpg')]);
  for (const step of ['Payout', 'Review']) await form.continueTo(page, step);
  await form.submitForProtocol(page);
  await button(page, 'Follow the request').click();
  await button(page, 'See the prior request').click();
  await expect(button(page, 'See the refund')).toBeVisible();
  await expect(button(page, 'Ask for the refund')).toHaveCount(0);

  const { procedureCodes, teeth, amountBRL, bank } = prior;
  const [refund] = await requestsFor(holder, 'Clínica Prevista');
  expect(refund).toMatchObject({
    type: 'refund',
    priorRequestId: prior.id,
    procedureCodes,
    teeth,
    amountBRL,
    bank,
  });
});

test("a dependent sees only their own requests, and never the holder's payout data", async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const [, dependent] = (await familyOf(holder)).beneficiaries;
  const holders = await fileRequest(holder, 'Clínica da Titular');
  await fileRequest(holder, 'Clínica do Dependente', { memberId: dependent.id });
  await signInToApp(page, LOGINS.dependent);
  await openTab(page, 'Reimbursement');
  await expect(rowOf(page, 'Clínica do Dependente')).toBeVisible();
  await expect(rowOf(page, 'Clínica da Titular')).toHaveCount(0);
  await rowOf(page, 'Clínica do Dependente').click();
  await expect(shown(page, 'Details')).toBeVisible();
  await expect(page.getByText('004455')).toHaveCount(0);

  await page.goto(`/app/requests/${holders.id}`);
  await expect(shown(page, 'Could not load this')).toBeVisible();
});
