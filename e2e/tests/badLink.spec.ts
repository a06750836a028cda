import { randomUUID } from 'node:crypto';
import { openTab, ownAnswer, shown, storedText } from '../support/app';
import { smallPdf } from '../support/files';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { expectSentOnce, signOut } from '../support/outbox';
import { decide, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';

const { button, rowOf } = form;

// Playwright cannot step into calls that pass a service worker.
test.use({ serviceWorkers: 'block' });
const filing = (url) => url.pathname === '/requests';

async function loseReply(route) {
  await route.fetch();
  await route.abort();
}

test('a reply lost after the commit closes the item to edits, and doubles nothing', async ({
  page,
  apiAs,
}) => {
  await openSignedIn(page);
  await form.fillRefund(page, 'Clínica Sem Resposta');
  const aboutRequests = (url) => /^\/(requests|changes)/.test(url.pathname);
  await page.route(aboutRequests, loseReply);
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
  await openSignedIn(page);
  const cleared = `/uploads/${randomUUID()}.jpg`;
  await page.route('**/uploads', (route) => route.fulfill(ownAnswer(201, { url: cleared })), {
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
  await openSignedIn(page);
  let isBusy = true;
  await page.route(filing, async (route) => {
    if (isBusy) return route.fulfill(ownAnswer(429, { code: 'too_often', message: 'Too often' }));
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

  await openSignedIn(page, LOGINS.otherFamily);
  await openTab(page, 'Reimbursement');
  await expect(button(page, 'New')).toBeVisible();
  await expect(shown(page, /Clínica (Primeira|Segunda)/)).toHaveCount(0);
  await signOut(page);
  const holder = await apiAs(LOGINS.holder);
  expect((await Promise.all(dentists.map((dentist) => requestsFor(holder, dentist)))).flat()).toHaveLength(1);

  await openSignedIn(page);
  await openTab(page, 'Reimbursement');
  for (const dentist of dentists) await expectSentOnce(page, holder, dentist);
});

test('documents whose reply was lost are added once', async ({ page, apiAs }) => {
  const holder = await apiAs(LOGINS.holder);
  const missing = { status: 'pending_docs', pendingDocuments: ['Laudo'] };
  const { id } = await decide(
    await apiAs(LOGINS.agent),
    await fileRequest(holder, 'Clínica do Laudo'),
    missing,
  );
  await openSignedIn(page);
  await page.goto(`/app/requests/${id}`);
  await button(page, 'Add document').click();
  await form.attach(page, [smallPdf('report.pdf')]);
  await page.route((url) => url.pathname === `/requests/${id}/documents`, loseReply);
  await button(page, 'Send documents').click();
  await page
    .getByRole('dialog', { name: 'Documents sent' })
    .getByRole('button', { name: 'Follow the request' })
    .click();
  await expect(button(page, /^Open Document \d$/)).toHaveCount(2);
  const { history } = await holder.get(`/requests/${id}`);
  expect(history.filter((event) => event.roundId)).toHaveLength(1);
});
