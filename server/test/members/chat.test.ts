import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../src/demo/logins';
import { connect, nextEvent } from '../access/visitors';
import { startDemo } from './demoServer';

const { url, holder, dependent, agent } = await startDemo();

const socketOf = async (name) => connect({ url }, await signIn(url, DEMO_LOGINS[name].login, DEMO_PASSWORD));
const textsOf = async (client) =>
  (await client.call('GET /chat/messages')).body.items.map(({ text }) => text);

test("messages keep their order, count once, and go to the sender's own chat", async () => {
  const phone = await socketOf('holder');
  const [one, two] = ['um', 'dois'].map((text) => ({ id: randomUUID(), text, memberId: 'rafael' }));
  const sent = [one, two, one, { ...one, text: 'outro' }].map((message) =>
    phone.emitWithAck('message:send', message),
  );
  expect((await Promise.all(sent)).map(({ error }) => error?.code)).toEqual([
    undefined,
    undefined,
    undefined,
    'id_reused',
  ]);
  expect([await textsOf(holder), await textsOf(dependent)]).toEqual([['dois', 'um'], []]);
});

test("an agent's reply notifies that member alone, until they read the chat", async () => {
  const unreadOf = async (client) =>
    (await client.call('GET /notifications')).body.items.filter(({ kind, read }) => kind === 'chat' && !read)
      .length;
  const [desk, phone] = [await socketOf('agent'), await socketOf('dependent')];
  await desk.emitWithAck('message:send', { memberId: 'rafael', text: 'Bom dia' });
  expect([await unreadOf(dependent), await unreadOf(holder)]).toEqual([1, 0]);
  phone.emit('read', {});
  await nextEvent(desk, 'read');
  expect(await unreadOf(dependent)).toBe(0);
});

test('an agent is told when nobody can read a chat, and who its holder is', async () => {
  const chatOf = async (id) => (await agent.call(`GET /staff/chats/${id}/messages`)).body;
  expect(await chatOf('theo')).toMatchObject({
    hasAccount: false,
    holder: { id: 'joao', name: expect.stringMatching(/^João/) },
  });
  expect(await chatOf('rafael')).toMatchObject({ hasAccount: true, holder: { id: 'marina' } });
  expect(await chatOf('marina')).toMatchObject({ hasAccount: true, holder: null });
  expect(await chatOf('nobody')).toMatchObject({ code: 'not_found' });
});

test('an oversized event ends its socket', async () => {
  const phone = await socketOf('holder');
  expect(await nextEvent(phone.emit('message:send', { text: 'x'.repeat(40_000) }), 'disconnect')).toMatch(
    'transport',
  );
});
