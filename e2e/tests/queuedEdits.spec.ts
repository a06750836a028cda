import { randomUUID } from 'node:crypto';
import { formatDate } from '@dental/domain/input/dates';
import { expectAccessible, openTab, shown } from '../support/app';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { expectSentOnce, goOffline } from '../support/outbox';
import { familyOf, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';
import { heading } from '../support/screens';

const { button, field, rowOf } = form;

/** Writes a draft and its payout data as version 1 of the stored format has them. */
const storeFirstVersion = (page, account, draft, payout) =>
  page.evaluate(
    async ([name, record, secret]) => {
      const result = (call) => new Promise((resolve) => (call.onsuccess = () => resolve(call.result)));
      const vault = await result(indexedDB.open('vault'));
      const entries = () => vault.transaction('entries', 'readwrite').objectStore('entries');
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const key = await result(entries().get('key'));
      const data = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        key,
        new TextEncoder().encode(secret),
      );
      await result(entries().put({ version: 1, iv, data }, `payout.${name}`));
      localStorage.setItem(`draft.${name}`, record);
    },
    [`${account}.${draft.id}`, JSON.stringify(draft), JSON.stringify({ version: 1, payout })],
  );

test('drafts of version 1 reopen whole, and a queued one is sent with the body that it was queued with', async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const { member } = await familyOf(holder);
  await openSignedIn(page);
  await form.startWithFiles(page);
  const bank = { code: '341', branch: '0042', account: '00123-4' };
  const serviceDate = form.daysFromToday(-70);

  async function store(providerName, stage, step) {
    const [id, { url }] = [randomUUID(), await holder.upload(await receiptPhoto('old.jpg'))];
    const same = {
      type: 'refund',
      memberId: member.id,
      priorRequestId: null,
      providerName,
      procedureCodes: ['81000030', '85100196'],
    };
    const typed = {
      serviceDate: formatDate(serviceDate),
      providerCro: '9/sp',
      providerTaxId: '',
      teeth: '16, 26 e 36',
      amountBRL: '1.850',
    };
    const files = [{ name: 'old.jpg', label: 'old.jpg', url, refusal: null }];
    const draft = {
      version: 1,
      kind: 'request',
      id,
      updatedAt: 1,
      stage,
      step,
      isPicking: false,
      refusal: null,
      files,
      answers: { ...same, ...typed },
    };
    await storeFirstVersion(page, member.id, draft, { method: 'bank', pixKeyType: null, pixKey: '', bank });
    return {
      ...same,
      id,
      serviceDate,
      providerCro: 'CRO-SP 9',
      teeth: [16, 26, 36],
      amountBRL: 1850,
      bank,
      attachmentUrls: [url],
    };
  }
  const oldBody = await store('Clínica da Fila Antiga', 'in_doubt', 'review');
  await store('Clínica do Rascunho Antigo', 'editing', 'payout');

  await page.goto('/app/reimbursement');
  await expectSentOnce(page, holder, 'Clínica da Fila Antiga');
  expect((await holder.raw.post('/requests', { data: oldBody })).status()).toBe(200);

  await rowOf(page, 'Clínica do Rascunho Antigo').click();
  await expect(button(page, 'Teeth 16, 26, 36')).toBeVisible();
  await expect(field(page, 'Account with check digit')).toHaveValue(bank.account);
  await page.getByRole('radio', { name: 'Savings' }).click();
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);
  expect(await requestsFor(holder, 'Clínica do Rascunho Antigo')).toMatchObject([
    { serviceDate, amountBRL: 1850, bank, lines: [null, 16, 26, 36].map((tooth) => ({ tooth })) },
  ]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('"Edit" says that it leaves the queue, and an edit is not dropped when the first send turns up', async ({
    page,
    apiAs,
  }) => {
    const holder = await apiAs(LOGINS.holder);
    await openSignedIn(page);
    await form.fillRefund(page, 'Clínica Atrasada', { amount: '100' });
    let lateBody;
    let isEdited = false;
    await page.route('**/requests', async (route) => {
      lateBody ??= route.request().postDataJSON();
      if (!isEdited) return route.fulfill({ status: 504, body: 'Gateway Timeout' });
      await holder.post('/requests', lateBody);
      await route.continue();
    });
    await form.submitToQueue(page);
    await rowOf(page, 'Clínica Atrasada').click();
    await expect(async () => {
      await button(page, 'Edit').click({ timeout: 2000 });
      await expect(heading(page, 'Review')).toBeVisible({ timeout: 5000 });
    }).toPass();
    await expect(shown(page, /goes only when you submit it again/)).toBeVisible();
    await button(page, 'Save and exit').click();
    await openTab(page, 'Home');
    await button(page, /Out of the queue/).click();

    await button(page, 'Edit: Amount').click();
    await field(page, 'Amount paid (R$)').fill('200');
    await form.continueTo(page, 'Review');
    isEdited = true;
    await button(page, 'Submit request').click();
    await expect(heading(page, 'An earlier send had arrived')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Cancel it and use my edits').click();
    await form.submitForProtocol(page);
    expect(await requestsFor(holder, 'Clínica Atrasada')).toMatchObject([
      { status: 'submitted', amountBRL: 200 },
      { status: 'cancelled', amountBRL: 100 },
    ]);
  });
});

test('a queued request for a dependent who has left says so', async ({ page, context, apiAs }) => {
  const [, dependent] = (await familyOf(await apiAs(LOGINS.holder))).beneficiaries;
  await openSignedIn(page);
  await goOffline(page);
  await form.fillRefund(page, 'Clínica de Quem Saiu');
  await button(page, 'Edit: Beneficiary').click();
  const people = page.getByRole('radiogroup', { name: 'Beneficiary' }).getByRole('radio');
  await people.last().click();
  await form.continueTo(page, 'Review');
  await form.submitToQueue(page);

  const columns = [
    'id',
    'cpf',
    'name',
    'birthDate',
    'role',
    'holderId',
    'contractId',
    'cardNumber',
    'validUntil',
    'endedOn',
  ];
  const ended = { ...dependent, endedOn: form.daysFromToday(-1) };
  const buffer = Buffer.from(`${columns}\n${columns.map((column) => ended[column])}\n`);
  const multipart = { file: { name: 'members.csv', mimeType: 'text/csv', buffer } };
  await expect(await (await apiAs(LOGINS.admin)).raw.post('/staff/imports/members', { multipart })).toBeOK();

  await context.setOffline(false);
  await expect(rowOf(page, 'Clínica de Quem Saiu')).toContainText('is no longer on your plan');
  await rowOf(page, 'Clínica de Quem Saiu').click();
  await expect(people).toHaveCount(1);
  await expect(field(page, 'Amount paid (R$)')).toHaveValue('R$ 1.850,00');
});
