import { formatCpf } from '@dental/domain/input/display';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { checkMailServer } from '../../src/services/mail';
import { addFamily, CPFS, makeStorage, PASSWORD, startLive } from './install';
import { flushMail, startMailServer } from './surroundings';
import { APP_REQUEST, connect, follow, nextEvent, signInNewStaff, VERIFIER, visit } from './visitors';

const NOT_ON_FILE = /your plan may not be on file[^]*tel:08001234567[^]*tel:1130001000/;

const smtp = await startMailServer();
const { inbox, refusals } = smtp;
let storage, server;

beforeAll(async () => {
  storage = await makeStorage();
  server = await startLive({ ...storage.settings, SMTP_URL: smtp.url });
  await addFamily(server.context);
});
beforeEach(() => void server.pass(16));
afterAll(async () => {
  await server.close().then(storage.remove);
  smtp.close();
});

async function askForCode(cpf) {
  const page = await visit(server, 'first-access', { cpf });
  await flushMail(server.context);
  return { ...page, mail: inbox.pop() };
}
const setPassword = (cpf, code, password = PASSWORD) => visit(server, 'password', { cpf, code, password });

test('a mailed code makes the account, once, and for that CPF alone', async () => {
  const { mail } = await askForCode('000.000.101-54');
  expect(mail.to).toBe('casa@example.test');
  expect((await setPassword(CPFS.ownAddress, mail.code)).status).toBe(422);
  const common = ['senha123', 'Senha@123', 'Mudar@2027', '1q2w3e4r', 'Flamengo10', 'Deus é fiel'];
  for (const weak of ['curta', '🦷🪥🦷🪥', CPFS.holder, 'aaaaaaaa', ...common])
    expect((await setPassword(CPFS.holder, mail.code, weak)).status, weak).toBe(422);
  expect((await setPassword(CPFS.holder, ` ${mail.code} `)).status).toBe(303);
  expect((await setPassword(CPFS.holder, mail.code, 'outra senha')).status).toBe(422);
  expect(await signIn(server.url, CPFS.holder, PASSWORD)).toBeTruthy();
});

test("only a member's own address gets mail, and the page tells no one apart", async () => {
  const [pages, mailed] = [new Set(), {}];
  for (const [who, cpf] of Object.entries(CPFS)) {
    const { mail, ...asked } = await askForCode(cpf);
    const { html } = await follow(server, asked);
    expect(html).toContain(`value="${formatCpf(cpf)}"`);
    pages.add(html.replace(formatCpf(cpf), '').replace(/ticket=\w+/, ''));
    if (mail) mailed[who] = mail.to;
  }
  expect(mailed).toEqual({ holder: 'casa@example.test', ownAddress: 'eu@example.test' });
  expect([...pages]).toEqual([expect.stringMatching(NOT_ON_FILE)]);
});

test('a failed sign-in says to all alike that the plan may not be on file', async () => {
  expect((await visit(server, 'authorize')).html).not.toMatch(NOT_ON_FILE);
  for (const cpf of [CPFS.holder, CPFS.stranger])
    expect((await visit(server, 'authorize', { cpf, password: 'not this one' })).html).toMatch(NOT_ON_FILE);
});

test('reloading the code page mails nothing, and its address does not show the CPF', async () => {
  const asked = await askForCode(CPFS.holder);
  expect(asked.headers.get('location')).not.toContain(CPFS.holder);
  await follow(server, asked);
  await follow(server, asked);
  await flushMail(server.context);
  expect(inbox).toEqual([]);
  expect((await setPassword(CPFS.holder, asked.mail.code)).status).toBe(303);
});

test('the longest password that can be set also signs in', async () => {
  const longest = '🦷🪥'.repeat(64);
  const { code } = (await askForCode(CPFS.holder)).mail;
  expect((await setPassword(CPFS.holder, code, `${longest}!`)).status).toBe(422);
  expect((await setPassword(CPFS.holder, code, longest)).status).toBe(303);
  expect(await signIn(server.url, CPFS.holder, longest)).toBeTruthy();
});

test('a reset ends the old password, every token and socket, and a code not yet exchanged', async () => {
  const cpf = CPFS.ownAddress;
  const { headers } = await setPassword(cpf, (await askForCode(cpf)).mail.code);
  const token = await signIn(server.url, cpf, PASSWORD);
  const ended = nextEvent(await connect(server, token), 'disconnect');

  expect((await setPassword(cpf, (await askForCode(cpf)).mail.code, 'outra senha')).status).toBe(303);

  expect(await ended).toBe('io server disconnect');
  expect((await server.call('DELETE /session', token)).status).toBe(401);
  const code = new URL(headers.get('location')).searchParams.get('code');
  const pending = { code, codeVerifier: VERIFIER, redirectUri: APP_REQUEST.redirectUri };
  expect((await server.call('POST /session/token', null, pending)).status).toBe(401);
  await expect(signIn(server.url, cpf, PASSWORD)).rejects.toThrow('Wrong CPF or password');
});

test('a code ends with the next one, or after 15 minutes', async () => {
  const [first, second] = [await askForCode(CPFS.holder), await askForCode(CPFS.holder)];
  expect((await setPassword(CPFS.holder, first.mail.code)).status).toBe(422);
  server.pass(15);
  expect((await setPassword(CPFS.holder, second.mail.code)).status).toBe(422);
});

test('mail that is put off is sent again, and a refusal is logged without the address', async () => {
  refusals.push(451);
  expect((await askForCode(CPFS.holder)).mail).toBeUndefined();
  await expect.poll(() => inbox, { timeout: 60_000 }).toHaveLength(1);
  expect((await setPassword(CPFS.holder, inbox.pop().code)).status).toBe(303);

  refusals.push(550);
  await askForCode(CPFS.holder);
  expect(server.logged.join()).toMatch(/"smtpStatus":550.*mail not sent/);
  expect(server.logged.join()).not.toContain('casa@');
});

test('a start tries the mail server, and logs only a failure', async () => {
  const { context, logged } = server;
  await checkMailServer(context);
  expect(logged.join()).not.toContain('SMTP_URL');
  await checkMailServer({
    ...context,
    config: { ...context.config, smtpUrl: `${smtp.url}?requireTLS=true` },
  });
  expect(logged.at(-1)).toContain('SMTP_URL');
});

test('mails and guesses are limited', async () => {
  await askForCode(CPFS.holder);
  await askForCode(CPFS.holder);
  const { mail } = await askForCode(CPFS.holder);
  expect(await askForCode(CPFS.holder)).toMatchObject({ status: 429, mail: undefined });
  for (let guess = 0; guess < 10; guess++) await setPassword(CPFS.holder, String(guess));
  expect((await setPassword(CPFS.holder, mail.code)).status).toBe(429);
});

test('an agent lets in a member with no address, and can sign them out', async () => {
  const agent = await signInNewStaff(server, 'agent');
  const { body } = await server.call('POST /staff/members/noAddress/access-code', agent.token);
  expect((await setPassword(CPFS.noAddress, body.code)).status).toBe(303);
  const token = await signIn(server.url, CPFS.noAddress, PASSWORD);
  expect((await server.call('POST /staff/members/holder/access-code', token)).status).toBe(403);
  expect((await server.call('POST /staff/members/nobody/access-code', agent.token)).status).toBe(404);

  expect((await server.call('POST /staff/members/noAddress/sign-out', agent.token)).status).toBe(204);
  expect((await server.call('DELETE /session', token)).status).toBe(401);
});

test("ending sign-ins ends the mailed code and the agent's", async () => {
  const agent = await signInNewStaff(server, 'agent');
  const { mail } = await askForCode(CPFS.holder);
  const { body } = await server.call('POST /staff/members/holder/access-code', agent.token);
  await server.call('POST /staff/members/holder/sign-out', agent.token);
  for (const { code } of [mail, body]) expect((await setPassword(CPFS.holder, code)).status).toBe(422);
});
