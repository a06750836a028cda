import { openTab, shown, storedText } from '../support/app';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, openSignedIn, signInToApp, test } from '../support/fixtures';
import { expectSentOnce, goOffline, signOut } from '../support/outbox';
import { decide, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';

const { button, rowOf } = form;

const STORES = { files: ['keyval-store', 'keyval'], vault: ['vault', 'entries'] };

/** One of the app's IndexedDB stores, with each value as text. */
const storedIn = (page, name) =>
  page.evaluate(async ([database, store]) => {
    const result = (call) => new Promise((resolve) => (call.onsuccess = () => resolve(call.result)));
    const entries = (await result(indexedDB.open(database))).transaction(store).objectStore(store);
    const [keys, values] = await Promise.all([result(entries.getAllKeys()), result(entries.getAll())]);
    const textOf = (value) =>
      value.data ? new TextDecoder().decode(value.data) : `extractable: ${value.extractable}`;
    return Object.fromEntries(keys.map((key, index) => [key, textOf(values[index])]));
  }, STORES[name]);

async function queueOffline(page, dentist) {
  await openSignedIn(page);
  await goOffline(page);
  await form.fillRefund(page, dentist);
  await expect(shown(page, 'Estimated refund')).toBeVisible();
  await form.submitToQueue(page);
}

test('a draft survives a reload with its files, and its payout data stays out of plain storage', async ({
  page,
}) => {
  await openSignedIn(page);
  await form.fillRefund(page, 'Clínica do Rascunho');
  await page.reload();
  await expect(shown(page, 'Pix (Phone) (11) 98765-4374')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Document 1' })).toHaveJSProperty('naturalHeight', 400);
  const { key, ...sealed } = await storedIn(page, 'vault');
  expect(key).toBe('extractable: false');
  expect(JSON.stringify(sealed) + (await storedText(page))).not.toMatch(/98765-?4374/);

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedText(page)).not.toContain('Rascunho');
  // What stays is the copy of the server's suggestion, for filing offline.
  await expect
    .poll(async () => Object.keys(await storedIn(page, 'vault')))
    .toEqual(['key', 'payout.marina.last']);
});

test('submitted offline, closed, reopened and reconnected, it arrives once', async ({
  page,
  context,
  apiAs,
}) => {
  await queueOffline(page, 'Clínica Sem Sinal');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/app/reimbursement');
  await expect(rowOf(reopened, 'Clínica Sem Sinal')).toHaveText([/Waiting to send/]);
  await context.setOffline(false);
  await expectSentOnce(reopened, await apiAs(LOGINS.holder), 'Clínica Sem Sinal');
});

test('an upload cut midway is sent again', async ({ page, server, apiAs }) => {
  await openSignedIn(page);
  await form.startRequest(page);
  const link = await page.context().newCDPSession(page);
  const throttle = (uploadThroughput) =>
    link.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await throttle(10_000);
  await form.attach(page, [await receiptPhoto('receipt.jpg', { width: 1200, height: 1600, grain: 20 })]);
  await expect(shown(page, /^Uploading [1-9]\d?%$/)).toBeVisible();
  await form.fillCare(page, 'Clínica Interrompida');
  await form.fillPixKey(page);
  await form.continueTo(page, 'Review');
  await button(page, 'Submit request').click();
  await expect(page.getByRole('dialog', { name: 'Sending…' })).toBeVisible();

  await server.stop('SIGKILL');
  await throttle(-1);
  await page.getByRole('dialog', { name: 'Waiting to send' }).getByRole('button', { name: 'Got it' }).click();
  await server.start();
  await expectSentOnce(page, await apiAs(LOGINS.holder), 'Clínica Interrompida');
});

test('a queued request that is refused becomes a draft with the reason, and blocks no other', async ({
  page,
  context,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const filed = await fileRequest(holder, 'Clínica da Prévia', { type: 'prior' });
  const prior = await decide(await apiAs(LOGINS.agent), filed, { status: 'approved', approvedBRL: 40 });
  await openSignedIn(page);
  await openTab(page, 'Reimbursement');
  await page.getByRole('tab', { name: 'Prior requests' }).click();
  await rowOf(page, 'Clínica da Prévia').click();
  await goOffline(page);
  await button(page, 'Ask for the refund').click();
  await form.addReceiptAndDate(page);
  await form.fillPixKey(page);
  await form.continueTo(page, 'Review');
  await form.submitToQueue(page);
  await button(page, 'Back').click();
  await form.fillRefund(page, 'Clínica Seguinte');
  await form.submitToQueue(page);

  // Meanwhile, from another phone, the prior request gets its one refund.
  await fileRequest(holder, 'Clínica do Outro Telefone', { priorRequestId: prior.id });
  await context.setOffline(false);
  await expectSentOnce(page, holder, 'Clínica Seguinte');
  await expect(rowOf(page, 'Clínica da Prévia')).toContainText('Needs attention');
  await openTab(page, 'Home');
  await button(page, /Could not be sent/).click();
  await expect(page.getByRole('alert')).toContainText(/prior request/i);
  await button(page, 'File without the prior request').click();
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);
  expect(await requestsFor(holder, 'Clínica da Prévia')).toMatchObject([
    { type: 'refund', priorRequestId: null },
    { type: 'prior' },
  ]);
});

test('sign-out says how much is unsent, and erases it only when told to', async ({
  page,
  context,
  apiAs,
}) => {
  await queueOffline(page, 'Clínica da Saída');
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 unsent request will be deleted.');
  await button(page, 'Cancel').click();
  await openTab(page, 'Reimbursement');
  await rowOf(page, 'Clínica da Saída').click();
  await button(page, 'Edit').click();
  await expect(shown(page, 'Pix (Phone) (11) 98765-4374')).toBeVisible();
  await form.submitToQueue(page);

  await signOut(page);
  await expect.poll(() => storedText(page)).not.toContain('draft.');
  await expect.poll(() => storedIn(page, 'files')).toEqual({});
  await expect.poll(async () => Object.keys(await storedIn(page, 'vault'))).toEqual(['key']);
  await context.setOffline(false);
  await signInToApp(page);
  await openTab(page, 'Reimbursement');
  await expect(shown(page, /^R\$/).first()).toBeVisible();
  await expect(rowOf(page, 'Clínica da Saída')).toHaveCount(0);
  expect(await requestsFor(await apiAs(LOGINS.holder), 'Clínica da Saída')).toEqual([]);
});

test('two browser tabs that hold one queue send it once, and keep no draft of it', async ({
  page,
  context,
  apiAs,
}) => {
  await queueOffline(page, 'Clínica das Duas Abas');
  const other = await context.newPage();
  await other.goto('/app/reimbursement');
  await expect(rowOf(other, 'Clínica das Duas Abas')).toHaveText([/Waiting to send/]);

  await context.setOffline(false);
  const holder = await apiAs(LOGINS.holder);
  for (const tab of [page, other]) await expectSentOnce(tab, holder, 'Clínica das Duas Abas');
  await expect.poll(() => storedText(page)).not.toContain('draft.');
});
