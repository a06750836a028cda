import { randomUUID } from 'node:crypto';
import { OFFLINE_BANNER, openTab, shown, storedText, waitUntilStored } from '../support/app';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { decide, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';

const { button, rowOf } = form;

async function goOffline(page) {
  await waitUntilStored(page, 2);
  await page.context().setOffline(true);
  await expect(shown(page, OFFLINE_BANNER).last()).toBeVisible();
}

async function expectSentOnce(page, holder, dentist) {
  await expect(rowOf(page, dentist)).toHaveText([/Submitted/], { timeout: 90_000 });
  expect(await requestsFor(holder, dentist)).toMatchObject([
    { status: 'submitted', attachmentUrls: [expect.any(String)] },
  ]);
}

async function signOut(page) {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

const storedFiles = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
          keys.onsuccess = () => resolve(keys.result);
        };
      }),
  );

test('a draft survives a reload with its files, and its payout data stays out of plain storage', async ({
  page,
}) => {
  await signInToApp(page);
  await form.fillRefund(page, 'Clínica do Rascunho');
  await page.reload();
  await expect(shown(page, 'Pix (Phone) (11) 98765-4374')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Document 1' })).toHaveJSProperty('naturalWidth', 300);
  const stored = Object.entries(JSON.parse(await storedText(page)));
  expect(stored.filter(([, value]) => /98765-?4374/.test(String(value))).map(([key]) => key)).toEqual([
    expect.stringMatching(/^payout\./),
  ]);

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedText(page)).not.toMatch(/Rascunho|98765-4374/);
});

test('submitted offline, closed, reopened and reconnected, it arrives once', async ({
  page,
  context,
  apiAs,
}) => {
  await signInToApp(page);
  await goOffline(page);
  await form.fillRefund(page, 'Clínica Sem Sinal');
  await expect(shown(page, 'Estimated refund')).toBeVisible();
  await form.submitToQueue(page);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/app/reimbursement');
  await expect(rowOf(reopened, 'Clínica Sem Sinal')).toHaveText([/Waiting to send/]);
  await context.setOffline(false);
  await expectSentOnce(reopened, await apiAs(LOGINS.holder), 'Clínica Sem Sinal');
});

test('an upload cut midway is sent again', async ({ page, server, apiAs }) => {
  await signInToApp(page);
  await form.fillUpToDocuments(page, 'Clínica Interrompida');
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
  await expect(shown(page, /^Uploading… [1-9]\d?%$/)).toBeVisible();
  await form.fillFromDocuments(page);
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
  await signInToApp(page);
  await openTab(page, 'Reimbursement');
  await page.getByRole('tab', { name: 'Prior requests' }).click();
  await rowOf(page, 'Clínica da Prévia').click();
  await goOffline(page);
  await button(page, 'Ask for the refund').click();
  await form.field(page, 'Service date').fill(form.daysFromToday(-1));
  for (const step of ['Dentist', 'Procedures', 'Documents']) await form.continueTo(page, step);
  await form.attach(page, [await receiptPhoto('receipt.jpg')]);
  for (const step of ['Payout', 'Review']) await form.continueTo(page, step);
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
  await button(page, 'Back to review').click();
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
  await signInToApp(page);
  await goOffline(page);
  await form.fillRefund(page, 'Clínica da Saída');
  await form.submitToQueue(page);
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
  await expect.poll(() => storedText(page)).not.toMatch(/draft\.|payout\./);
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await context.setOffline(false);
  await signInToApp(page);
  await openTab(page, 'Reimbursement');
  await expect(shown(page, /^R\$/).first()).toBeVisible();
  await expect(rowOf(page, 'Clínica da Saída')).toHaveCount(0);
  expect(await requestsFor(await apiAs(LOGINS.holder), 'Clínica da Saída')).toEqual([]);
});

test.describe('with a link that misbehaves', () => {
  // Playwright cannot step into calls that pass a service worker.
  test.use({ serviceWorkers: 'block' });
  const filing = (url) => url.pathname === '/requests';

  test('a reply lost after the commit closes the item to edits, and doubles nothing', async ({
    page,
    apiAs,
  }) => {
    await signInToApp(page);
    await form.fillRefund(page, 'Clínica Sem Resposta');
    const aboutRequests = (url) => url.pathname.includes('/requests');
    await page.route(aboutRequests, async (route) => {
      await route.fetch();
      await route.abort();
    });
    await form.submitToQueue(page);
    const holder = await apiAs(LOGINS.holder);
    expect(await requestsFor(holder, 'Clínica Sem Resposta')).toHaveLength(1);

    await rowOf(page, 'Clínica Sem Resposta').click();
    await button(page, 'Edit').click();
    await expect(shown(page, /We do not know yet whether this arrived/)).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await page.goto('/app/reimbursement');
    await expectSentOnce(page, holder, 'Clínica Sem Resposta');
    await expect.poll(() => storedText(page)).not.toContain('draft.');
  });

  test('an upload that the server has cleared away is sent again', async ({ page, apiAs }) => {
    await signInToApp(page);
    const cleared = `/uploads/${randomUUID()}.jpg`;
    await page.route('**/uploads', (route) => route.fulfill({ status: 201, json: { url: cleared } }), {
      times: 1,
    });
    await form.fillRefund(page, 'Clínica Esquecida');
    await form.submitForProtocol(page);
    const [request] = await requestsFor(await apiAs(LOGINS.holder), 'Clínica Esquecida');
    expect(request.attachmentUrls).toEqual([expect.not.stringContaining(cleared)]);
  });

  test('a 401 in mid-queue pauses it for that member, whoever signs in between', async ({
    page,
    server,
    apiAs,
  }) => {
    await signInToApp(page);
    let isBusy = true;
    await page.route(filing, async (route) => {
      if (isBusy) return route.fulfill({ status: 429, json: { code: 'too_often', message: 'Too often' } });
      isBusy = true;
      const response = await route.fetch();
      const headers = { authorization: route.request().headers().authorization };
      await fetch(`${server.url}/session`, { method: 'DELETE', headers });
      await route.fulfill({ response });
    });
    const dentists = ['Clínica Primeira', 'Clínica Segunda'];
    for (const dentist of dentists) {
      await form.fillRefund(page, dentist);
      await form.submitToQueue(page);
    }
    isBusy = false;
    await expect(button(page, 'Sign in')).toBeVisible({ timeout: 90_000 });
    await page.unrouteAll({ behavior: 'wait' });

    await signInToApp(page, LOGINS.otherFamily);
    await openTab(page, 'Reimbursement');
    await expect(button(page, 'New')).toBeVisible();
    await expect(shown(page, /Clínica (Primeira|Segunda)/)).toHaveCount(0);
    await signOut(page);
    const holder = await apiAs(LOGINS.holder);
    expect((await Promise.all(dentists.map((dentist) => requestsFor(holder, dentist)))).flat()).toHaveLength(
      1,
    );

    await signInToApp(page);
    await openTab(page, 'Reimbursement');
    for (const dentist of dentists) await expectSentOnce(page, holder, dentist);
  });
});
