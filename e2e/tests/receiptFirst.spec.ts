import { formatDate } from '@dental/domain/input/dates';
import { expectAccessible, openTab, shown } from '../support/app';
import { countEffort } from '../support/effort';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { expectSentOnce, goOffline } from '../support/outbox';
import { receiptPdf } from '../support/receipts';
import { familyOf, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';
import { radio } from '../support/screens';

const { button, field, daysFromToday } = form;

const FILLING = '85100196';
const READ = 'We have read the document. Check the details.';

const receiptFor = (patient, changes = {}) =>
  receiptPdf('recibo.pdf', {
    clinic: 'Clínica Sorriso Exemplo Ltda',
    patient,
    date: daysFromToday(-2),
    amount: '750,00',
    services: [16, 26, 36].map((tooth) => `${FILLING} Restauração em resina 1 face, dente ${tooth}`),
    ...changes,
  });

const sentRequest = (page, api) => api.get(`/requests/${new URL(page.url()).searchParams.get('draft')}`);

test('from a PDF that names everything, a first refund takes 7 taps and nothing typed', async ({
  page,
  apiAs,
}) => {
  const filer = await apiAs(LOGINS.dependent);
  const { member } = await familyOf(filer, LOGINS.dependent);
  await openSignedIn(page, LOGINS.dependent);
  const effort = await countEffort(page);

  await form.startWithFiles(page, [await receiptFor(member)]);
  await expect(shown(page, 'Read from the document')).toHaveCount(4);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);
  await radio(page, 'Pix to my CPF').click();
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);

  expect(await effort()).toEqual({ taps: 7, characters: 0 });
  expect(await sentRequest(page, filer)).toMatchObject({
    providerName: 'Clínica Sorriso Exemplo Ltda',
    providerTaxId: '11222333000181',
    providerCro: 'CRO-SP 45678',
    serviceDate: daysFromToday(-2),
    lines: [16, 26, 36].map((tooth) => ({ procedureCode: FILLING, tooth })),
    amountBRL: 750,
    estimatedBRL: 540,
    pixKey: member.cpf,
  });
});

test('a repeat of a cancelled request takes 7 taps, and keeps the tooth that the new receipt omits', async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const lines = [{ procedureCode: '85200158', tooth: 47 }];
  const earlier = await fileRequest(holder, 'Clínica das Parcelas', { providerCro: 'SP 45678', lines });
  await holder.post(`/requests/${earlier.id}/cancel`, {});
  const instalment = { amount: '600,00', services: ['Tratamento endodôntico multirradicular, parcela 2'] };
  await openSignedIn(page);
  const effort = await countEffort(page);

  await openTab(page, 'Reimbursement');
  await form.rowOf(page, 'Clínica das Parcelas').click();
  await button(page, 'Request again').click();
  await form.attach(page, [await receiptFor((await familyOf(holder)).member, instalment)]);
  await expect(shown(page, READ)).toBeVisible();
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);

  expect(await effort()).toEqual({ taps: 7, characters: 0 });
  expect(await sentRequest(page, holder)).toMatchObject({
    providerName: 'Clínica das Parcelas',
    serviceDate: daysFromToday(-2),
    lines,
    amountBRL: 600,
    ...(await holder.get('/payouts')).suggested,
  });
});

test('by hand and offline, a first refund takes 13 taps and 31 characters', async ({
  page,
  context,
  apiAs,
}) => {
  await openSignedIn(page);
  await goOffline(page);
  const effort = await countEffort(page);
  async function type(name, text) {
    await field(page, name).click();
    await page.keyboard.type(text);
  }

  await form.startWithFiles(page);
  await expect(shown(page, /^No connection to read the document/)).toBeVisible();
  await type('Service date', formatDate(daysFromToday(-9)).replaceAll('/', ''));
  await type('Name of the dentist or clinic', 'Clínica à Mão');
  await type('CRO', 'sp12345');
  await button(page, 'Add procedure').click();
  await button(page, /84000198/).click();
  await type('Amount paid (R$)', '250');
  await radio(page, 'Pix to my CPF').click();
  await form.continueTo(page, 'Review');
  await button(page, 'Submit request').click();
  await expect(page.getByRole('dialog', { name: 'Waiting to send' })).toBeVisible();
  expect(await effort()).toEqual({ taps: 13, characters: 31 });

  await button(page, 'Got it').click();
  await context.setOffline(false);
  await expectSentOnce(page, await apiAs(LOGINS.holder), 'Clínica à Mão');
});

test('the same receipt serves another person, with what is left of it; attached anew, it is warned of', async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const { beneficiaries } = await familyOf(holder);
  const clinic = 'Clínica da Família Ltda';
  const shared = { clinic, date: daysFromToday(-4), amount: '260,00', services: ['Consulta odontológica'] };
  const receipt = await receiptFor(beneficiaries[1], shared);
  await openSignedIn(page);
  await form.startWithFiles(page, [receipt]);
  await button(page, 'Edit: Amount').click();
  await field(page, 'Amount paid (R$)').fill('140');
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);

  await button(page, 'Same receipt, another person').click();
  await form.addProcedure(page, '81000030');
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);
  await expect(button(page, 'Same receipt, another person')).toHaveCount(0);
  const [other, own] = await requestsFor(holder, clinic);
  const { attachmentUrls, serviceDate } = own;
  expect(other).toMatchObject({ memberId: beneficiaries[0].id, amountBRL: 120, attachmentUrls, serviceDate });

  await page.goto('/app/');
  await form.startWithFiles(page, [receipt]);
  await expect(shown(page, 'File already sent')).toBeVisible();
  await button(page, 'See the other request').click();
  await expect(shown(page, new RegExp(`${own.protocol}|${other.protocol}`))).toBeVisible();
});

test('a cancelled invoice, and another print of one that was filed, are warned of at the file', async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const { member } = await familyOf(holder);
  const date = daysFromToday(-6);
  const filed = {
    memberId: member.id,
    providerCro: 'SP 45678',
    providerTaxId: '11222333000181',
    serviceDate: date,
    amountBRL: 750,
  };
  await fileRequest(holder, 'Clínica da Segunda Via', filed);
  await openSignedIn(page);
  await form.startWithFiles(page, [await receiptFor(member, { services: ['Situação: Cancelada'] })]);
  await expect(shown(page, 'Cancelled invoice')).toBeVisible();
  await expect(field(page, 'Amount paid (R$)')).toHaveValue('');

  await button(page, 'Remove recibo.pdf').click();
  await form.attach(page, [await receiptFor(member, { date, services: ['85200158 Canal, dente 47'] })]);
  await expect(shown(page, 'Seems already filed')).toBeVisible();
  await expect(shown(page, /X-ray/).first()).toBeVisible();
});

test('where the receipt does not say which filling it was, one tap does', async ({ page, apiAs }) => {
  const holder = await apiAs(LOGINS.holder);
  const vague = { amount: '400,00', services: ['Limpeza', 'Restauração em resina, dente 27'] };
  await openSignedIn(page);
  await form.startWithFiles(page, [await receiptFor((await familyOf(holder)).member, vague)]);
  await button(page, /2 faces/).click();
  await expect(button(page, /3 faces/)).toHaveCount(0);
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);
  expect((await sentRequest(page, holder)).lines).toMatchObject([
    { procedureCode: '84000198', tooth: null },
    { procedureCode: '85100200', tooth: 27 },
  ]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('a slow reading holds nothing up, replaces nothing typed, and leaves with its file', async ({
    page,
    apiAs,
  }) => {
    const { member } = await familyOf(await apiAs(LOGINS.holder));
    await openSignedIn(page);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route('**/reading', (route) => held.then(() => route.continue()));
    await form.startWithFiles(page, [await receiptFor(member)]);
    await expect(shown(page, /^Reading the document/)).toBeVisible();
    await field(page, 'Amount paid (R$)').fill('300');
    await field(page, 'CRO').click();

    release();
    await expect(field(page, 'Service date')).toHaveValue(formatDate(daysFromToday(-2)));
    await expect(field(page, 'Service date')).toHaveAccessibleDescription(/Read from the document/);
    await expect(field(page, 'Amount paid (R$)')).toHaveValue('300');
    await expect(field(page, 'Amount paid (R$)')).not.toHaveAccessibleDescription(/Read from/);
    await expect(field(page, 'CRO')).toHaveValue('');
    await field(page, 'CRO').blur();
    await expect(field(page, 'CRO')).toHaveValue('CRO-SP 45678');

    await button(page, 'Remove recibo.pdf').click();
    await expect(field(page, 'CRO')).toHaveValue('');
    await expect(field(page, 'Amount paid (R$)')).toHaveValue('300');
    await form.attach(page, [await receiptFor(member, { userPassword: '1234' })]);
    await expect(shown(page, 'Needs a password')).toBeVisible();
    await expect(shown(page, 'Ready')).toHaveCount(0);
  });
});
