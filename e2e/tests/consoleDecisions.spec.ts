import { formatAmount, toCentavos } from '@dental/domain/input/money';
import {
  AMOUNT,
  approve,
  confirm,
  decisionCard,
  expectSaved,
  historyCard,
  openRequest,
  test,
} from '../support/console';
import { receiptPhoto, smallPdf } from '../support/files';
import { expect, LOGINS, PASSWORD } from '../support/fixtures';
import { decide, fileRequest, fillings } from '../support/refundApi';
import { button, field } from '../support/refundForm';

const choose = (desk, name) => desk.getByRole('radio', { name }).check();
const stored = (holder, { id }) => holder.get(`/requests/${id}`);

test('opening a request changes nothing, and one click approves its estimate', async ({
  desk,
  holder,
  agent,
}) => {
  const request = await fileRequest(holder, 'Clínica da Estimativa', { ...fillings(11), amountBRL: 900 });
  const { estimate } = await agent.get(`/staff/requests/${request.id}`);
  await openRequest(desk, request.protocol);
  await expect(field(desk, AMOUNT)).toHaveValue(formatAmount(estimate.figure.centavos));
  await expect(desk.getByRole('region', { name: 'Payout' })).toContainText('004455-X');
  expect(await stored(holder, request)).toEqual(request);

  await approve(desk);
  await expectSaved(desk, 'Partly approved');
  const approved = await stored(holder, request);
  expect(toCentavos(approved.approvedBRL)).toBe(estimate.figure.centavos);
  expect(approved.reason).toContain('reference value');
  expect(approved.history.map(({ status }) => status)).toEqual(['submitted', 'in_review', 'approved']);
  await expect(historyCard(desk).getByRole('listitem').first()).toContainText(
    (await agent.get('/staff/session')).name,
  );

  await button(desk, 'Mark as paid').click();
  await confirm(desk, 'Mark as paid');
  await expectSaved(desk, 'Paid');
  expect((await stored(holder, request)).status).toBe('paid');
});

test('a faulty approval is refused at its field, and nothing is sent', async ({ desk, holder }) => {
  const request = await fileRequest(holder, 'Clínica dos Limites', { amountBRL: 900 });
  await openRequest(desk, request.protocol);
  for (const [typed, problem] of [
    ['0', /above zero/],
    ['1,850', /two decimals/],
    ['900,01', /no more than the amount asked/],
  ]) {
    await field(desk, AMOUNT).fill(typed);
    await approve(desk);
    await expect(field(desk, AMOUNT)).toHaveAccessibleDescription(problem);
  }
  await field(desk, AMOUNT).fill('R$ 19,99');
  await approve(desk);
  await expect(field(desk, 'Reason')).toHaveAccessibleDescription(/why the amount is lower/);
  expect(await stored(holder, request)).toEqual(request);

  await field(desk, 'Reason').fill('Só a consulta tem recibo.');
  await approve(desk);
  await expectSaved(desk, 'Partly approved');
  expect(await stored(holder, request)).toMatchObject({
    approvedBRL: 19.99,
    reason: 'Só a consulta tem recibo.',
  });
});

test('an approval over the cap is refused at its field', async ({ openConsole, holder }) => {
  const desk = await openConsole(LOGINS.admin);
  const request = await fileRequest(holder, 'Clínica do Teto', { amountBRL: 50_000 });
  await openRequest(desk, request.protocol);
  await field(desk, AMOUNT).fill('50.000');
  await field(desk, 'Justification').fill('Ordem judicial.');
  await approve(desk);
  await expect(field(desk, AMOUNT)).toHaveAccessibleDescription(/over the beneficiary's yearly cap/);
  await field(desk, AMOUNT).fill('1');
  await field(desk, 'Reason').fill('Teto anual.');
  await approve(desk);
  await expectSaved(desk, 'Partly approved');
});

test('missing documents are listed by click and by hand', async ({ desk, holder }) => {
  const request = await fileRequest(holder, 'Clínica dos Papéis');
  await openRequest(desk, request.protocol);
  await choose(desk, 'Ask for documents');
  await button(desk, 'Ask for documents').click();
  await expect(field(desk, 'Missing documents')).toHaveAccessibleDescription('List every missing document.');
  await field(desk, 'Missing documents').fill('  Foto da prótese \n\n');
  for (const name of ['Report', 'Proof of payment', 'Report']) await button(desk, name).click();
  await button(desk, 'Ask for documents').click();
  await expectSaved(desk, 'Documents needed');
  expect((await stored(holder, request)).pendingDocuments).toEqual(['Foto da prótese', 'Proof of payment']);
});

test('a denial needs its own reason, which outlasts an ended sign-in', async ({ desk, holder }) => {
  const request = await fileRequest(holder, 'Clínica da Negativa', { amountBRL: 900 });
  await openRequest(desk, request.protocol);
  await button(desk, 'Only start the review').click();
  await expectSaved(desk, 'In review');
  await choose(desk, 'Deny');
  await button(desk, 'Deny request').click();
  await expect(field(desk, 'Reason')).toHaveAccessibleDescription(/why it is denied/);
  await field(desk, 'Reason').fill('Cláusula 7: <b>estética</b>.');

  await desk.route('**/status', (route) => route.fulfill({ status: 401, json: {} }), { times: 1 });
  await button(desk, 'Deny request').click();
  await expect(desk.getByText('Your session ended.')).toBeVisible();
  await desk.getByLabel('E-mail').fill(LOGINS.agent);
  await desk.getByLabel('Password').fill(PASSWORD);
  await button(desk, 'Sign in').click();
  await button(desk, 'Deny request').click();
  await expect(decisionCard(desk)).toContainText('Cláusula 7: <b>estética</b>.');
  await expectSaved(desk, 'Denied');
  expect(await stored(holder, request)).toMatchObject({ status: 'denied', approvedBRL: null });
});

test('a stale decision says what changed, and keeps what was typed', async ({ desk, holder, agent }) => {
  const taken = await fileRequest(holder, 'Clínica da Disputa');
  await openRequest(desk, taken.protocol);
  await choose(desk, 'Deny');
  await field(desk, 'Reason').fill('Recibo de outra pessoa.');
  await decide(agent, taken, { status: 'in_review' });
  await button(desk, 'Deny request').click();
  await expect(desk.getByRole('alert')).toContainText(/This request changed.*In review/);
  await button(desk, 'Deny request').click();
  await expectSaved(desk, 'Denied');
  expect((await stored(holder, taken)).reason).toBe('Recibo de outra pessoa.');

  const cancelled = await fileRequest(holder, 'Clínica da Desistência');
  await openRequest(desk, cancelled.protocol);
  await field(desk, 'Note to the member (optional)').fill('Pagamos na sexta.');
  await holder.post(`/requests/${cancelled.id}/cancel`);
  await approve(desk);
  await expect(desk.getByRole('alert')).toContainText('Cancelled');
  await expect(field(desk, 'What you had typed')).toHaveValue('Pagamos na sexta.');
  expect((await stored(holder, cancelled)).status).toBe('cancelled');
});

test('files show beside the data, and a flag leads to the other request', async ({ desk, holder }) => {
  const refusals = [];
  desk.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && refusals.push(message.text()),
  );
  const photo = await receiptPhoto('receipt.jpg');
  const urlsOf = (...files) => Promise.all(files.map(async (file) => (await holder.upload(file)).url));
  const first = await fileRequest(holder, 'Clínica do Eco', { attachmentUrls: await urlsOf(photo) });
  const second = await fileRequest(holder, 'Clínica do Eco', {
    attachmentUrls: await urlsOf(photo, smallPdf('report.pdf')),
  });
  await openRequest(desk, second.protocol);

  const image = desk.getByRole('img', { name: 'Image 1' });
  await expect(image).toHaveJSProperty('naturalHeight', 400);
  const { width } = await image.boundingBox();
  await button(desk, 'Zoom in').click();
  expect((await image.boundingBox()).width).toBeCloseTo(width * 1.5, 0);
  await button(desk, 'PDF 2').click();
  await expect(desk.locator('iframe[title="PDF 2"]')).toHaveAttribute('src', /^blob:/);

  await field(desk, AMOUNT).fill('12,34');
  await desk.getByRole('listitem').filter({ hasText: 'The same file was sent in' }).getByRole('link').click();
  await expect(desk).toHaveURL(new RegExp(first.id));
  await expect(field(desk, AMOUNT)).toHaveValue('40,00');
  await desk.goBack();
  await expect(field(desk, AMOUNT)).toHaveValue('12,34');
  expect(refusals).toEqual([]);
});
