import { readFile } from 'node:fs/promises';
import { openTab, shown, waitUntilStored } from '../support/app';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { decide, familyOf, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';
import { signInToRequest } from '../support/screens';

const { button, rowOf } = form;
const DAY_MS = 86_400_000;

test('an open request follows the agent to a partial approval and its payment, and reads offline', async ({
  page,
  server,
  apiAs,
}) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const request = await fileRequest(holder, 'Clínica Parcial');
  await signInToRequest(page, request);
  await expect(shown(page, /^We have your request/)).toBeVisible();
  const approved = await decide(agent, request, {
    status: 'approved',
    approvedBRL: 19.99,
    reason: 'Valor de tabela.',
  });
  await expect(page.getByRole('group', { name: 'Amounts' })).toContainText(
    'AskedR$ 40,00EstimatedR$ 40,00ApprovedR$ 19,99',
  );
  for (const text of ['Why it is lower', 'Valor de tabela.', /^Payment by/]) {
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
  await expect(page.getByRole('img', { name: 'Document 1' })).toHaveJSProperty('naturalHeight', 400);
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
  await signInToRequest(page, request);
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
  await signInToRequest(page, request);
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
  await signInToRequest(page, prior);
  await button(page, 'Ask for the refund').click();
  await form.addReceiptAndDate(page);
  await form.fillPixKey(page);
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);
  await button(page, 'Follow the request').click();
  await button(page, 'See the prior request').click();
  await expect(button(page, 'See the refund')).toBeVisible();
  await expect(button(page, 'Ask for the refund')).toHaveCount(0);

  const { procedureCodes, teeth, amountBRL } = prior;
  const [refund] = await requestsFor(holder, 'Clínica Prevista');
  expect(refund).toMatchObject({
    type: 'refund',
    priorRequestId: prior.id,
    procedureCodes,
    teeth,
    amountBRL,
  });
});

test("a dependent sees only their own requests, and can neither cancel the holder's filing nor see its payout data", async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const [, dependent] = (await familyOf(holder)).beneficiaries;
  const holders = await fileRequest(holder, 'Clínica da Titular');
  await fileRequest(holder, 'Clínica do Dependente', { memberId: dependent.id });
  await openSignedIn(page, LOGINS.dependent);
  await openTab(page, 'Reimbursement');
  await expect(rowOf(page, 'Clínica do Dependente')).toBeVisible();
  await expect(rowOf(page, 'Clínica da Titular')).toHaveCount(0);
  await rowOf(page, 'Clínica do Dependente').click();
  await expect(shown(page, 'Details')).toBeVisible();
  await expect(page.getByText('004455')).toHaveCount(0);
  await expect(button(page, /Cancel request|Change payout details/)).toHaveCount(0);

  await page.goto(`/app/requests/${holders.id}`);
  await expect(shown(page, 'Could not load this')).toBeVisible();
});

test('under a suspended contract, a request past its due date can still be answered', async ({
  page,
  apiAs,
}) => {
  const [holder, admin] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.admin)]);
  const filed = await fileRequest(holder, 'Clínica Suspensa');
  const request = await decide(admin, filed, { status: 'pending_docs', pendingDocuments: ['Laudo'] });
  const { contract } = await familyOf(holder);
  const buffer = Buffer.from(`id,segment,planId,status\n${contract.id},group,${contract.planId},suspended\n`);
  await admin.upload({ name: 'contracts.csv', mimeType: 'text/csv', buffer }, '/staff/imports/contracts');

  await page.clock.install({ time: Date.now() + 32 * DAY_MS });
  await openSignedIn(page);
  await openTab(page, 'Reimbursement');
  await expect(shown(page, 'New requests are blocked')).toBeVisible();
  await expect(button(page, 'New')).toHaveCount(0);
  await rowOf(page, 'Clínica Suspensa').click();
  await expect(shown(page, /^The request was due on/)).toBeVisible();
  await button(page, 'Add document').click();
  await form.attach(page, [await receiptPhoto('report.jpg')]);
  await button(page, 'Send documents').click();
  await expect(page.getByRole('dialog', { name: 'Documents sent' })).toBeVisible();
  expect(await holder.get(`/requests/${request.id}`)).toMatchObject({ status: 'in_review' });
});
