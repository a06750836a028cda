import { formatDate } from '@dental/domain/input/dates';
import { invoicePdf } from '../../server/test/receipts/papers';
import * as staff from '../support/console';
import { doublePress } from '../support/doublePress';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS } from '../support/fixtures';
import { decide, familyOf, fileRequest, fillings } from '../support/refundApi';
import { button, daysFromToday, field } from '../support/refundForm';

const { AMOUNT, approve, background, confirm, decisionCard, expectSaved, openRequest, tableRows, test } =
  staff;

const stored = (holder, { id }) => holder.get(`/requests/${id}`);

test("above the estimate needs a justification, and above an agent's limit an administrator", async ({
  desk,
  holder,
  openConsole,
}) => {
  const WHY = 'Rede indisponível na cidade.';
  const request = await fileRequest(holder, 'Clínica Cara', { ...fillings(11), amountBRL: 2500 });
  await openRequest(desk, request.protocol);
  await field(desk, AMOUNT).fill('181');
  await field(desk, 'Reason').fill('Tabela.');
  await approve(desk);
  await expect(field(desk, 'Justification')).toHaveAccessibleDescription(/Write a justification/);

  await field(desk, AMOUNT).fill('2.500');
  await field(desk, 'Justification').fill(WHY);
  await desk.keyboard.press('Control+Enter');
  await expect(decisionCard(desk)).toContainText('Above R$ 2.000,00, an administrator approves.');
  await button(desk, 'Refer').click();
  await confirm(desk, 'Refer');
  await expect(decisionCard(desk)).toContainText('Referred to the administrators.');
  expect(await stored(holder, request)).toMatchObject({ status: 'submitted' });

  const admin = await openConsole(LOGINS.admin);
  await button(admin, /^For administrators \d+$/).click();
  await expect(tableRows(admin).filter({ hasNotText: 'Awaits an administrator' })).toHaveCount(0);
  await tableRows(admin).filter({ hasText: request.protocol }).getByRole('link').click();
  await expect(background(admin)).toContainText(`Proposal: Approve R$ 2.500,00 ${WHY}`);
  await field(admin, AMOUNT).fill('2.500');
  await field(admin, 'Justification').fill('Confirmado com a rede.');
  await approve(admin);
  await expect(background(admin)).toContainText('Confirmado com a rede.');
  expect(JSON.stringify(await stored(holder, request))).not.toMatch(/Confirmado|indisponível/);
  await staff.openSection(admin, 'Audit log');
  await expect(tableRows(admin).filter({ hasText: 'Confirmado com a rede.' })).toContainText(
    request.protocol,
  );
});

test('a double click on "Next request" decides nothing on the next one', async ({ desk, holder }) => {
  const first = await fileRequest(holder, 'Clínica Ligeira', fillings(12));
  const second = await fileRequest(holder, 'Clínica Ligeira', fillings(13));
  await openRequest(desk, first.protocol, 'Ligeira');
  await approve(desk);
  await expectSaved(desk, 'Approved');
  // Both buttons on one spot, as some height of window and of request puts them.
  await desk.evaluate(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(
      '[aria-label=Decision] :is([type=submit], button:has(.lucide-arrow-right)) { position: fixed; inset: 50% 20% auto 60%; z-index: 9 }',
    );
    document.adoptedStyleSheets = [sheet];
  });
  await doublePress(
    decisionCard(desk).getByRole('button', { name: 'Next request' }),
    button(desk, /^Approve/),
  );
  await expect(desk).toHaveTitle(new RegExp(second.protocol));
  await field(desk, 'Note to the member (optional)').fill('Começamos hoje.');
  await button(desk, 'Only start the review').click();
  await expectSaved(desk, 'In review');
  await expect(field(desk, 'Note to the member (optional)')).toHaveValue('');
  expect((await stored(holder, second)).history.at(-1)).toMatchObject({
    status: 'in_review',
    note: 'Começamos hoje.',
  });
});

test('what bears on the money is in sight without scrolling', async ({ desk, holder, agent }) => {
  const care = { ...fillings(14), amountBRL: 300 };
  const approval = { status: 'approved', approvedBRL: 120, reason: 'Tabela.' };
  const earlier = await fileRequest(holder, 'Outra Clínica', fillings(14));
  await decide(agent, await fileRequest(holder, 'Clínica Prevista', { ...care, type: 'prior' }), approval);
  const request = await fileRequest(holder, 'Clínica Prevista', { ...care, serviceDate: daysFromToday(0) });
  await decide(agent, request, { status: 'pending_docs', pendingDocuments: ['Laudo', 'Radiografia'] });
  await holder.post(`/requests/${request.id}/documents`, {
    id: crypto.randomUUID(),
    attachmentUrls: [(await holder.upload(await receiptPhoto('laudo.jpg'))).url],
    statement: 'Não foi feita radiografia.',
  });
  await holder.post(`/requests/${request.id}/payout`, { pixKey: LOGINS.otherFamily, pixKeyType: 'cpf' });

  await openRequest(desk, request.protocol);
  const entry = (label) =>
    background(desk)
      .locator('div')
      .filter({ hasText: new RegExp(`^${label}`) });
  await expect(entry('Prior request')).toContainText('R$ 120,00 of R$ 300,00');
  await expect(entry('Same teeth')).toContainText(
    new RegExp(`${formatDate(earlier.serviceDate)} · Restauração.*\\(14\\).*40,00`),
  );
  await expect(entry('New files')).toContainText('Image 2');
  await expect(entry('Statement')).toContainText('Não foi feita radiografia.');
  const marks = [/payout data was changed after filing/, /Pix key is someone else's CPF/];
  for (const part of [background(desk), ...marks.map((text) => desk.getByText(text))]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await expect(button(desk, 'Image 2 new')).toHaveAttribute('aria-pressed', 'true');
  await expect(field(desk, AMOUNT)).toHaveValue('120,00');
  await expect(decisionCard(desk)).toContainText('approved in the prior request');

  await button(desk, 'Fill in the CPF or CNPJ').click();
  await field(desk, 'CPF or CNPJ').fill('12.ABC.345/01DE-36');
  await confirm(desk, 'Save');
  await expect(field(desk, 'CPF or CNPJ')).toHaveAttribute('aria-invalid', 'true');
  await field(desk, 'CPF or CNPJ').fill('12.ABC.345/01DE-35');
  await confirm(desk, 'Save');
  await expect(desk.getByRole('dialog')).toBeHidden();
  // "Approve" lies under "Save", where a quick click would be half of a double one.
  await button(desk, /^Approve/).press('Enter');
  await expectSaved(desk, 'Partly approved');
  expect(await stored(holder, request)).toMatchObject({ approvedBRL: 120, providerTaxId: '12ABC34501DE35' });
});

test('"Next" keeps to the search, and passes over what a colleague has open', async ({
  desk,
  holder,
  openConsole,
}) => {
  const filed = [];
  for (const dentist of ['Clínica Vizinha', 'Clínica Vizinha', 'Clínica Alheia', 'Clínica Vizinha']) {
    filed.push(await fileRequest(holder, dentist));
  }
  const [first, taken, , last] = filed;
  const colleague = await openConsole(LOGINS.admin);
  await Promise.all([colleague.waitForResponse('**/viewing'), openRequest(colleague, taken.protocol)]);

  await desk.getByRole('searchbox').fill('vizinha');
  await expect(tableRows(desk)).toHaveText([/Submitted/, /has it open/, /Submitted/]);
  await openRequest(desk, first.protocol, 'vizinha');
  await button(desk, 'Next request').click();
  await expect(desk).toHaveTitle(new RegExp(last.protocol));
});

test("search finds a protocol's end, a pasted protocol, the payee and the dentist", async ({
  desk,
  holder,
}) => {
  const [, dependent] = (await familyOf(holder)).beneficiaries;
  const { protocol } = await fileRequest(holder, 'Dra. Íris Procurada', { memberId: dependent.id });
  for (const typed of [protocol.slice(-6), `Protocolo ${protocol}`, LOGINS.holder, 'iris procurada']) {
    await desk.getByRole('searchbox').fill('ninguém assim');
    await expect(desk.getByText('Nothing found')).toBeVisible();
    await desk.getByRole('searchbox').fill(typed);
    await expect(tableRows(desk).filter({ hasText: protocol })).toBeVisible();
  }
});

test('a decision whose reply was lost is reported as saved', async ({ desk, holder }) => {
  const loseReplies = (times) =>
    desk.route('**/status', (route) => route.fetch().then(() => route.abort()), { times });
  for (const [tooth, times] of [
    [21, 1],
    [22, 2],
  ]) {
    const request = await fileRequest(holder, 'Clínica Sem Sinal', fillings(tooth));
    await openRequest(desk, request.protocol);
    await button(desk, 'Only start the review').click();
    await expectSaved(desk, 'In review');
    await loseReplies(times);
    await button(desk, /^Approve/).press('Enter');
    if (times > 1) {
      await expect(desk.getByRole('alert')).toContainText('may have saved it');
      await approve(desk);
    }
    await expectSaved(desk, 'Approved');
    expect((await stored(holder, request)).history).toHaveLength(3);
  }
});

test('an administrator corrects an amount until it is in a batch, and after it is left out', async ({
  desk,
  holder,
  agent,
  openConsole,
}) => {
  const filed = await fileRequest(holder, 'Clínica do Engano', fillings(23));
  const request = await decide(agent, filed, { status: 'approved', approvedBRL: 40 });
  await openRequest(desk, request.protocol);
  await expect(button(desk, 'Correct the amount')).toHaveCount(0);

  const admin = await openConsole(LOGINS.admin);
  await staff.createBatch(admin);
  await admin.getByRole('link', { name: request.protocol }).click();
  await expect(decisionCard(admin).getByRole('button')).toHaveText(['Mark as returned']);
  await admin.getByRole('link', { name: /paid with batch/ }).click();
  const row = tableRows(admin).filter({ hasText: request.protocol });
  await row.getByRole('button', { name: 'Leave out' }).click();
  await confirm(admin, 'Leave out');
  await expect(row).toContainText('Left out');

  await row.getByRole('link').click();
  await button(admin, 'Correct the amount').click();
  await field(admin, AMOUNT).fill('0');
  await confirm(admin, 'Correct to');
  await expect(field(admin, 'Reason')).toBeFocused();
  await field(admin, 'Reason').fill('O recibo é de outra pessoa.');
  await confirm(admin, 'Correct to');
  await expectSaved(admin, 'Nothing to pay');
  await expect(staff.historyCard(admin)).toContainText('From R$ 40,00 to R$ 0,00.');
  expect(await stored(holder, request)).toMatchObject({ approvedBRL: 0, paymentState: null });
});

test('an administrator puts right a return that was marked by mistake', async ({
  holder,
  agent,
  openConsole,
}) => {
  const filed = await fileRequest(holder, 'Clínica do Extrato', fillings(24));
  const approved = await decide(agent, filed, { status: 'approved', approvedBRL: 40 });
  const { id, version } = await decide(agent, approved, { status: 'paid' });
  await agent.post(`/staff/requests/${id}/returned`, { version, reason: 'Conta encerrada' });

  const admin = await openConsole(LOGINS.admin);
  await openRequest(admin, filed.protocol);
  await button(admin, 'The money arrived').click();
  await field(admin, 'Justification').fill('Consta no extrato.');
  await confirm(admin, 'Mark as paid');
  await expectSaved(admin, 'Paid');
});

test('the review holds a request against its receipt, and tells a reused invoice from a shared one', async ({
  desk,
  holder,
}) => {
  const [, dependent] = (await familyOf(holder)).beneficiaries;
  async function fileInvoice(patient, changes) {
    const buffer = await invoicePdf({ serial: 424242, patient });
    const { url } = await holder.upload({ name: 'nota.pdf', mimeType: 'application/pdf', buffer });
    await expect.poll(async () => (await holder.raw.get(`${url}/reading`)).status()).toBe(200);
    return fileRequest(holder, 'Clínica Dente de Leão', { attachmentUrls: [url], ...changes });
  }
  await fileInvoice('Marina', { ...fillings(31), amountBRL: 111 });
  await fileInvoice('Rafael', { ...fillings(32), amountBRL: 122, memberId: dependent.id });
  const request = await fileInvoice('M. Teles', { ...fillings(33), amountBRL: 930 });

  await openRequest(desk, request.protocol);
  await expect(desk.getByText('PDF 1 is for R$ 390,00; the request says R$ 930,00.')).toBeInViewport();
  const reuse = desk.getByRole('listitem').filter({ hasText: 'The same invoice was used in' });
  await expect(reuse.getByRole('link')).toContainText(['111,00']);
  await expect(background(desk)).toContainText(
    new RegExp(`Same receipt, another person${dependent.name}.*122,00`),
  );
  await button(desk, 'Fill in the CPF or CNPJ').click();
  await expect(field(desk, 'CPF or CNPJ')).toHaveValue('11.222.333/0001-81');
});
