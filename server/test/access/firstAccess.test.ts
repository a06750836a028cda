import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { checkMailServer } from '../../src/services/mail';
import { addFamily, CPFS, makeStorage, PASSWORD, startLive } from './install';
import { startMailServer } from './surroundings';
import { APP_REQUEST, connect, nextEvent, signInNewStaff, VERIFIER, visit } from './visitors';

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
  await server.context.background.finish();
  return { ...page, mail: inbox.pop() };
}
const setPassword = (cpf, code, password = PASSWORD) => visit(server, 'password', { cpf, code, password });

test('a mailed code makes the account, once, and for that CPF alone', async () => {
  const { mail } = await askForCode('000.000.101-54');
  expect(mail.to).toBe('casa@example.test');
  expect((await setPassword(CPFS.ownAddress, mail.code)).status).toBe(422);
  for (const weak of ['curta', CPFS.holder, 'aaaaaaaa'])
    expect((await setPassword(CPFS.holder, mail.code, weak)).status).toBe(422);
  expect((await setPassword(CPFS.holder, ` ${mail.code} `)).status).toBe(303);
  expect((await setPassword(CPFS.holder, mail.code, 'outra senha')).status).toBe(422);
  expect(await signIn(server.url, CPFS.holder, PASSWORD)).toBeTruthy();
});

test("only a member's own address gets mail, and the page tells no one apart", async () => {
  const [pages, mailed] = [new Set(), {}];
  for (const [who, cpf] of Object.entries(CPFS)) {
    const { status, html, mail } = await askForCode(cpf);
    pages.add(status + html.replace(cpf, ''));
    if (mail) mailed[who] = mail.to;
  }
  expect(mailed).toEqual({ holder: 'casa@example.test', ownAddress: 'eu@example.test' });
  expect(pages.size).toBe(1);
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
