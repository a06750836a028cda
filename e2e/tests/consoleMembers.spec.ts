import { io } from 'socket.io-client';
import { confirm, openSection, tableRows } from '../support/console';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, test } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { button, field } from '../support/refundForm';

async function openMember(desk, cpf) {
  await openSection(desk, 'Members');
  await desk.getByRole('searchbox').fill(cpf);
  await button(desk, 'Search').click();
  await tableRows(desk).getByRole('link').click();
  await expect(desk.getByRole('region', { name: 'Personal data' })).toContainText(cpf);
}

test("a treatment's new status reaches the member", async ({ openConsole, apiAs }) => {
  const [desk, holder] = await Promise.all([openConsole(), apiAs(LOGINS.holder)]);
  const { items } = await holder.get(`/members/${(await familyOf(holder)).member.id}/treatments`);
  const index = items.findIndex(({ status }) => status === 'in_progress');
  await openMember(desk, LOGINS.holder);
  const row = tableRows(desk).nth(index);
  await row.getByRole('button', { name: 'Change status' }).click();
  await desk.getByLabel('New status').selectOption('Completed');
  await field(desk, 'Note to the member (optional)').fill('Alta dada.');
  await confirm(desk, 'Save');
  await expect(row).toContainText('Completed');

  const { id } = items[index];
  expect((await holder.get(`/treatments/${id}`)).history.at(-1)).toMatchObject({
    status: 'completed',
    note: 'Alta dada.',
  });
  expect((await holder.get('/notifications')).items[0]).toMatchObject({ kind: 'treatment', refId: id });
});

test('an agent issues an access code and ends sign-ins, and both are audited', async ({
  openConsole,
  apiAs,
}) => {
  const [desk, dependent] = await Promise.all([openConsole(), apiAs(LOGINS.dependent)]);
  const { member } = await familyOf(dependent, LOGINS.dependent);
  await openMember(desk, LOGINS.dependent);
  const [answer] = await Promise.all([
    desk.waitForResponse('**/access-code'),
    button(desk, 'Issue access code').click(),
  ]);
  await expect(desk.getByRole('region', { name: 'App access' })).toContainText((await answer.json()).code);

  await button(desk, 'End sign-ins').click();
  await confirm(desk, 'End sign-ins');
  await expect(desk.getByText('Every sign-in was ended.')).toBeVisible();
  expect((await dependent.raw.get('/notifications')).status()).toBe(401);

  const admin = await openConsole(LOGINS.admin);
  await openSection(admin, 'Audit log');
  await admin.getByRole('searchbox').fill(member.name);
  await expect(tableRows(admin).filter({ hasNotText: member.socialName ?? member.name })).toHaveCount(0);
  await expect(tableRows(admin)).toContainText([
    'Ended sign-ins',
    'Issued an access code',
    'Viewed treatments',
    'Opened the member file',
  ]);
  await expect(tableRows(admin).filter({ hasText: 'Opened the member file' })).toHaveCount(1);
});

test('chat: typing, read state, attachments, and a lost connection', async ({
  openConsole,
  apiAs,
  server,
}) => {
  const [desk, api] = await Promise.all([openConsole(), apiAs(LOGINS.noReimbursement)]);
  const { member } = await familyOf(api, LOGINS.noReimbursement);
  const phone = io(server.url, {
    auth: { token: api.token },
    transports: ['websocket'],
    reconnection: false,
  });
  const newest = async () => (await api.get('/chat/messages')).items[0];
  await openSection(desk, 'Chats');
  await phone.emitWithAck('message:send', { text: 'Tive uma urgência.' });
  const chat = desk
    .getByRole('main')
    .getByRole('link')
    .filter({ hasText: member.socialName ?? member.name })
    .first();
  await expect(chat).toContainText('Unanswered');
  await chat.click();
  const messages = desk.getByRole('log').getByRole('listitem');
  await expect(messages.last()).toContainText('Tive uma urgência.');
  await expect.poll(async () => (await newest()).read).toBe(true);
  await expect(async () => {
    phone.emit('typing');
    await expect(desk.getByText('Typing…')).toBeVisible({ timeout: 1000 });
  }).toPass();

  const picker = desk.locator('input[type=file]');
  await picker.setInputFiles({ name: 'fake.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await expect(desk.getByRole('alert')).toContainText('JPEG');
  await picker.setInputFiles(await receiptPhoto('guia.jpg'));
  await expect(desk.getByText('guia.jpg')).toBeVisible();
  const heardTyping = new Promise((resolve) => phone.once('typing', resolve));
  await field(desk, 'Message').fill('Segue a guia.');
  expect(await heardTyping).toMatchObject({ by: 'agent' });
  await desk.keyboard.press('Enter');
  await expect(messages.last()).toContainText(/Segue a guia\..*Sent/);
  await expect(chat).not.toContainText('Unanswered');
  await expect(api.raw.get((await newest()).attachmentUrl).then((file) => file.status())).resolves.toBe(200);
  phone.emit('read');
  await expect(messages.last()).toContainText('Read');
  await button(desk, 'Open the attachment').click();
  await expect(desk.getByRole('img', { name: 'Image 1' })).toHaveJSProperty('naturalWidth', 300);
  await confirm(desk, 'Close');

  await field(desk, 'Message').fill('Ainda por aqui?');
  await server.stop();
  await expect(desk.getByText('No connection')).toBeVisible();
  await expect(button(desk, 'Send')).toBeDisabled();
  await server.start();
  await button(desk, 'Send').click();
  await expect(field(desk, 'Message')).toBeEmpty();
  await expect(messages).toHaveText([/urgência/, /Segue a guia/, /Ainda por aqui/]);
});
