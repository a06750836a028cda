import { io } from 'socket.io-client';
import { confirm, openSection, test } from '../support/console';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { button, field } from '../support/refundForm';
import { tapLine } from '../support/socketLine';

const bubbles = (desk) => desk.getByRole('log').getByRole('listitem');

const phoneOf = (server, { token }) =>
  io(server.url, { auth: { token }, transports: ['websocket'], reconnection: false });

test('chat: typing, read state, attachments, and a lost connection', async ({
  openConsole,
  apiAs,
  server,
}) => {
  const [desk, api] = await Promise.all([openConsole(), apiAs(LOGINS.noReimbursement)]);
  const { member } = await familyOf(api, LOGINS.noReimbursement);
  const phone = phoneOf(server, api);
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
  const messages = bubbles(desk);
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
  await expect(desk.getByRole('img', { name: 'Image 1' })).toHaveJSProperty('naturalHeight', 400);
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

test('on a slow link, a file and each message stay apart and go once, through a look elsewhere', async ({
  desk,
  holder,
}) => {
  const line = await tapLine(desk);
  await desk.goto('/console/chats/marina');
  async function lookElsewhere() {
    await openSection(desk, 'Members');
    await expect(desk.getByRole('log')).toBeHidden();
    await desk.goBack();
  }
  await desk.locator('input[type=file]').setInputFiles(await receiptPhoto('guia.jpg'));
  await lookElsewhere();
  await expect(desk.getByText('guia.jpg')).toBeVisible();
  await button(desk, 'Send').click();
  await expect(button(desk, 'Open the attachment')).toBeVisible();

  line.stall();
  await field(desk, 'Message').pressSequentially('2\n3 no máximo\n');
  await lookElsewhere();
  await expect(bubbles(desk)).toHaveText([/Sent$/, /: 2Sending…$/, /: 3 no máximoSending…$/]);
  await expect(field(desk, 'Message')).toBeEmpty();
  line.resume();
  await expect(bubbles(desk)).toHaveText([/Sent$/, /Sent$/, /Sent$/]);

  line.stall();
  await field(desk, 'Message').pressSequentially('Perdida\n');
  await line.hangUp();
  await button(desk, 'Send again').click();
  await expect(bubbles(desk).last()).toHaveText(/Perdida.*Sent$/);
  const { items } = await holder.get('/chat/messages');
  expect(items.map(({ text }) => text)).toEqual(['Perdida', '3 no máximo', '2', '']);
});

test('a message that arrives while the agent is scrolled up stays unread', async ({
  desk,
  apiAs,
  server,
}) => {
  const api = await apiAs(LOGINS.suspended);
  const phone = phoneOf(server, api);
  const say = (text) => phone.emitWithAck('message:send', { text });
  const isRead = async () => (await api.get('/chat/messages')).items[0].read;
  await say('Uma linha\n'.repeat(60));
  await desk.goto('/console/chats/celia');
  await expect.poll(isRead).toBe(true);

  await desk.getByRole('log').hover();
  await desk.mouse.wheel(0, -400);
  await expect(bubbles(desk).last().getByRole('paragraph').last()).not.toBeInViewport();
  await say('Alô?');
  await expect(button(desk, 'New message')).toBeVisible();
  // A socket's events are handled in order, so a mark of reading would be stored before this is heard.
  const heardTyping = new Promise((resolve) => phone.once('typing', resolve));
  await field(desk, 'Message').fill('Um momento');
  await heardTyping;
  expect(await isRead()).toBe(false);

  await button(desk, 'New message').click();
  await expect.poll(isRead).toBe(true);
  await expect(button(desk, 'New message')).toBeHidden();
  phone.close();
});

test('a chat with a child who has no account warns, and leads to the holder', async ({ desk }) => {
  const warning = desk.getByText(/^This person has no account/);
  await desk.goto('/console/chats/theo');
  await expect(warning).toBeVisible();
  await field(desk, 'Message').fill('Olá');
  await button(desk, 'Send').click();
  await expect(bubbles(desk)).toHaveText([/Not delivered$/]);

  await desk.getByRole('link', { name: /^Write to the holder, João/ }).click();
  await expect(desk).toHaveURL(/chats\/joao$/);
  await expect(desk.getByText('No messages yet')).toBeVisible();
  await expect(warning).toBeHidden();
});
