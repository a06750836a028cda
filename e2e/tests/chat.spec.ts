import type { ChatMessage } from '@dental/domain/wire/chat';
import type { Page } from '@playwright/test';
import { io } from 'socket.io-client';
import { expectAccessible, shown, waitUntilStored } from '../support/app';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, openSignedIn, test as base } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { attach, button, chooseFiles, field } from '../support/refundForm';
import { signInToTile } from '../support/screens';
import { tapLine } from '../support/socketLine';

type Support = {
  say: (text: string) => Promise<unknown>;
  signal: (event: 'typing' | 'read') => void;
  heard: string[];
  stored: () => Promise<ChatMessage[]>;
};

/** An agent's socket, in the holder's chat. */
const test = base.extend<{ support: Support }>({
  support: async ({ server, apiAs }, use) => {
    const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
    const memberId = (await familyOf(holder)).member.id;
    const socket = io(server.url, { transports: ['websocket'], auth: { token: agent.token } });
    const heard: string[] = [];
    socket.onAny((event) => heard.push(event));
    await use({
      say: (text) => socket.emitWithAck('message:send', { memberId, text }),
      signal: (event) => socket.emit(event, { memberId }),
      heard,
      stored: async () => (await holder.get('/chat/messages')).items,
    });
    socket.close();
  },
});

/** Newest first. */
const messages = (page: Page) => page.getByTestId('message');
const outgoing = (page: Page) => page.getByTestId('outgoing');

async function openChat(page: Page) {
  await signInToTile(page, 'Contact');
  await button(page, 'Start chat').click();
}

async function send(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
  await expect(messages(page).first()).toContainText(text);
}

async function leaveAndReturn(page: Page) {
  await button(page, 'Back').click();
  await expect(field(page, 'Message')).toBeHidden();
  await button(page, 'Start chat').click();
}

test("acceptance check 11: an agent's message appears in the open chat with no refresh", async ({
  page,
  support,
}) => {
  await openChat(page);
  await send(page, 'Bom dia');
  // With the history out of reach, only the socket can bring the reply. The benchmark times it.
  await page.route('**/chat/messages*', () => undefined);
  await support.say('Bom dia! <b>Como</b> posso ajudar?');
  await expect(messages(page).first()).toContainText('Bom dia! <b>Como</b> posso ajudar?');
  await expectAccessible(page);
});

test('typing and read state travel both ways', async ({ page, support }) => {
  await openChat(page);
  await send(page, 'Meu plano cobre canal?');
  await expect(messages(page).first()).toContainText(/canal\?.*Sent$/);
  await expect.poll(() => support.heard).toContain('typing');

  support.signal('read');
  support.signal('typing');
  await expect(shown(page, 'Support is typing…')).toBeVisible();
  await expect(messages(page).first()).toContainText(/Read$/);
  await support.say('Cobre, sim.');
  await expect(shown(page, 'Support is typing…')).toBeHidden();
  await expect
    .poll(async () => (await support.stored())[0])
    .toMatchObject({ text: 'Cobre, sim.', read: true });
});

test('"No connection" keeps the text, and reconnecting leaves no gap or double', async ({
  page,
  support,
}) => {
  const line = await tapLine(page);
  await openChat(page);
  await send(page, 'Antes da queda');
  line.isDown = true;
  await line.hangUp();
  await field(page, 'Message').fill('Escrita sem sinal');
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  // More than a page goes by.
  const missed = Array.from({ length: 55 }, (_, index) => `Resposta ${index}.`);
  for (const text of missed) await support.say(text);
  line.isDown = false;
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');

  const newestFirst = ['Antes da queda', ...missed, 'Escrita sem sinal'].reverse();
  await page.getByTestId('thread').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    const texts = await messages(page).allTextContents();
    expect(texts.slice(0, newestFirst.length)).toEqual(
      newestFirst.map((text) => expect.stringContaining(text)),
    );
  }).toPass({ intervals: [200], timeout: 60_000 });
});

test('a message whose answer was lost is confirmed by the thread', async ({ page, support }) => {
  const line = await tapLine(page);
  const copies = async () => (await support.stored()).filter(({ text }) => text === 'Só uma vez').length;
  await openChat(page);
  await send(page, 'Olá');
  line.isDeaf = true;
  await field(page, 'Message').fill('Só uma vez');
  await button(page, 'Send').click();
  await expect.poll(copies).toBe(1);
  line.isDeaf = false;
  await line.hangUp();

  await expect(messages(page).filter({ hasText: 'Só uma vez' })).toHaveCount(1);
  await expect(outgoing(page)).toHaveCount(0);
  expect(await copies()).toBe(1);
});

test('a file and a slow send outlast the screen, and each message goes once', async ({ page, support }) => {
  const line = await tapLine(page);
  await openChat(page);
  await button(page, 'Attach a file').click();
  await attach(page, [await receiptPhoto('guia.jpg')]);
  await field(page, 'Message').fill('Segue a guia');
  await leaveAndReturn(page);
  await expect(button(page, 'Remove guia.jpg')).toBeVisible();
  await expect(button(page, 'Send')).toBeEnabled();

  line.stall();
  await Promise.all([page.waitForResponse('**/uploads'), button(page, 'Send').click()]);
  await field(page, 'Message').fill('Obrigada');
  await button(page, 'Send').click();
  await leaveAndReturn(page);
  await expect(outgoing(page)).toHaveText(['guia.jpgSegue a guiaSending…', 'ObrigadaSending…']);
  await expect(button(page, 'Send')).toBeDisabled();

  await line.hangUp();
  await expect(shown(page, /^Sending was not confirmed/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Edit').last().click();
  await expect(field(page, 'Message')).toHaveValue('Obrigada');
  await button(page, 'Send again').click();
  await expect(outgoing(page)).toHaveCount(0);
  const stored = await support.stored();
  expect(stored[0]).toMatchObject({ text: 'Segue a guia', attachmentUrl: expect.any(String) });
  expect(stored.filter(({ text }) => text === 'Segue a guia')).toHaveLength(1);
});

test('a message that arrives while the member is scrolled up stays unread', async ({ page, support }) => {
  const isRead = async () => (await support.stored())[0]?.read;
  await support.say('Uma linha\n'.repeat(60));
  await openChat(page);
  await expect.poll(isRead).toBe(true);
  await page.getByTestId('thread').hover();
  await page.mouse.wheel(0, -400);
  await expect(
    messages(page)
      .first()
      .getByText(/^Support ·/),
  ).not.toBeInViewport();

  await support.say('Ainda está aí?');
  await expect(button(page, 'New message')).toBeVisible();
  // A socket's events are handled in order, so a mark of reading would be stored before this is heard.
  await field(page, 'Message').fill('Um momento');
  await expect.poll(() => support.heard).toContain('typing');
  expect(await isRead()).toBe(false);

  await button(page, 'New message').click();
  await expect.poll(isRead).toBe(true);
  await expect(button(page, 'New message')).toBeHidden();
});

test('an attachment survives a failed upload, and a wrong kind is named', async ({ page, support }) => {
  await openChat(page);
  await button(page, 'Attach a file').click();
  await chooseFiles(page, [{ name: 'notas.txt', mimeType: 'text/plain', buffer: Buffer.from('oi') }]);
  await expect(shown(page, 'Only JPEG, PNG or PDF is accepted.')).toBeVisible();
  await attach(page, [await receiptPhoto('recibo.jpg')]);
  await page.route('**/uploads', (route) => route.abort(), { times: 1 });
  await button(page, 'Send').click();
  await expect(shown(page, /^No connection to the server/)).toBeVisible();

  await button(page, 'Send again').click();
  await expect(outgoing(page)).toHaveCount(0);
  await messages(page).first().getByRole('button', { name: 'Open Attachment' }).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Attachment' })).toBeVisible();
  expect((await support.stored())[0]?.attachmentUrl).toMatch(/^\/uploads\/.*\.jpg$/);
});

test('a reply to a closed chat notifies, and a tap opens it', async ({ page, support }) => {
  await openSignedIn(page);
  await waitUntilStored(page, 2);
  await support.say('Tenho uma novidade.');
  await page.getByRole('alert', { name: 'Notifications' }).getByRole('button').first().click();
  await expect(messages(page).first()).toContainText('Tenho uma novidade.');
});
