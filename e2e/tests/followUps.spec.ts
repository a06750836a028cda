import { expectAccessible, shown } from '../support/app';
import { openSection, tableRows, test } from '../support/console';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS } from '../support/fixtures';
import { goOffline } from '../support/outbox';
import { decide, fileRequest, fillings } from '../support/refundApi';
import { attach, button, field } from '../support/refundForm';
import { pastSteps, radio, signInToRequest } from '../support/screens';

test("a statement answers for a document, beside the agent's note, and the chat opens with the protocol", async ({
  page,
  holder,
  agent,
  desk,
}) => {
  const [NOTE, STATEMENT] = ['Pode ser a panorâmica.', 'Não foi feita radiografia.'];
  const request = await decide(agent, await fileRequest(holder, 'Clínica Sem Raio X'), {
    status: 'pending_docs',
    pendingDocuments: ['Radiografia'],
    note: NOTE,
  });
  await signInToRequest(page, request);
  await expect(shown(page, NOTE)).toBeInViewport();
  await button(page, 'Add document').click();
  await button(page, 'Send documents').click();
  await expect(shown(page, 'Attach a document or write a statement.')).toBeInViewport();
  await expect(shown(page, NOTE)).toBeVisible();
  await field(page, 'Written statement').fill(STATEMENT);
  await button(page, 'Send documents').click();
  await button(page, 'Follow the request').click();
  await expect(pastSteps(page).last()).toContainText(new RegExp(`In review.*${STATEMENT}`, 's'));

  await button(page, 'Talk about this request').click();
  await expect(page.getByRole('textbox')).toHaveValue(`About protocol ${request.protocol}: `);
  await button(page, 'Send').click();
  await openSection(desk, 'Chats');
  await desk.getByRole('link', { name: request.protocol }).click();
  await desk.getByRole('link', { name: request.protocol, exact: true }).click();
  await expect(tableRows(desk)).toHaveText([/Clínica Sem Raio X/]);
});

test('a denial is contested with no signal, and its reanalysis is filed once', async ({
  page,
  holder,
  agent,
}) => {
  const filed = await fileRequest(holder, 'Clínica Negada', fillings(11));
  await signInToRequest(page, await decide(agent, filed, { status: 'denied', reason: 'Recibo sem CRO.' }));
  await button(page, 'Ask for reanalysis').click();
  await goOffline(page);
  await field(page, 'Why do you disagree?').fill('Segue o recibo com o CRO.');
  await attach(page, [await receiptPhoto('novo.jpg')]);
  await expectAccessible(page);
  await button(page, 'Send for reanalysis').click();
  await button(page, 'Got it').click();
  await expect(button(page, 'Reanalysis: waiting to send')).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(page, 'The decision is under reanalysis.')).toBeVisible({ timeout: 90_000 });
  const [reanalysis, ...doubles] = (await holder.get(`/requests/${filed.id}`)).reanalyses;
  expect(doubles).toEqual([]);
  expect((await holder.get(`/requests/${reanalysis.id}`)).attachmentUrls).toHaveLength(2);
});

test('the member reads a correction, and changes payout data until the batch', async ({
  page,
  holder,
  apiAs,
}) => {
  const admin = await apiAs(LOGINS.admin);
  const filed = await fileRequest(holder, 'Clínica do Engano', fillings(12));
  const { id, version } = await decide(admin, filed, { status: 'approved', approvedBRL: 40 });
  await admin.post(`/staff/requests/${id}/correction`, {
    version,
    approvedBRL: 4,
    reason: 'O recibo é de R$ 4.',
  });
  await signInToRequest(page, filed);
  await expect(shown(page, 'From R$ 40,00 to R$ 4,00. O recibo é de R$ 4.').first()).toBeInViewport();

  await button(page, 'Change payout details').click();
  await radio(page, 'Pix to my CPF').click();
  await expectAccessible(page);
  await button(page, 'Save new details').click();
  await expect(pastSteps(page).last()).toContainText('Payout details changed');
  expect(await holder.get(`/requests/${id}`)).toMatchObject({ bank: null, pixKey: '00000010154' });

  await button(page, 'Change payout details').click();
  await admin.post('/staff/batches');
  await expect(shown(page, /only until the payment goes to the bank/)).toBeVisible();
  await expect(button(page, 'Save new details')).toHaveCount(0);
});
