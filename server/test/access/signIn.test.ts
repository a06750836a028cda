import { formatCpf } from '@dental/domain/input/display';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { hashOfToken } from '../../src/auth/hashes';
import { signIn } from '../../src/cli/signIn';
import { tokens } from '../../src/db/schema/auth';
import { createMemberAccount } from '../../src/auth/accounts';
import { forgetExpired } from '../../src/auth/identity';
import { addFamily, CPFS, makeStorage, PASSWORD, startLive } from './install';
import { APP_REQUEST, connect, nextEvent, VERIFIER, visit } from './visitors';

const LOGIN = { cpf: '000.000.101-54', password: PASSWORD };
let storage, server;

beforeAll(async () => {
  storage = await makeStorage();
  server = await startLive({ ...storage.settings, LOGIN_FAILURES_PER_ADDRESS: '25' });
  await addFamily(server.context);
  await createMemberAccount(server.context, LOGIN);
});
beforeEach(() => void server.pass(16));
afterAll(() => server.close().then(storage.remove));

const exchange = (code, codeVerifier = VERIFIER) =>
  server.call('POST /session/token', null, { code, codeVerifier, redirectUri: APP_REQUEST.redirectUri });

test('a code gives a token for a year, once, and only with its verifier', async () => {
  const { headers } = await visit(server, 'authorize', LOGIN);
  const returned = Object.fromEntries(new URL(headers.get('location')).searchParams);
  expect(returned).toEqual({ code: expect.any(String), state: APP_REQUEST.state });
  expect(headers.has('set-cookie')).toBe(false);

  expect((await exchange(returned.code, 'w'.repeat(43))).status).toBe(401);
  const { body } = await exchange(returned.code);
  expect(body.cpf).toBe(CPFS.holder);
  expect(Math.round((Date.parse(body.expiresAt) - Date.now()) / 86_400_000)).toBe(365);
  expect(JSON.stringify(await server.context.db.select().from(tokens))).not.toContain(body.token);

  expect((await exchange(returned.code)).status).toBe(401);
  expect((await server.call('DELETE /session', body.token)).status).toBe(401);
});

test('sign-out ends that token and its socket, and no other', async () => {
  const [phone, tablet] = [
    await signIn(server.url, CPFS.holder, PASSWORD),
    await signIn(server.url, LOGIN.cpf, PASSWORD),
  ];
  const ended = nextEvent(await connect(server, phone), 'disconnect');
  expect((await server.call('DELETE /session', phone)).status).toBe(204);
  expect(await ended).toBe('io server disconnect');
  await expect(connect(server, phone)).rejects.toThrow('unauthorized');
  await forgetExpired(server.context);
  expect((await connect(server, tablet)).connected).toBe(true);
});

test("a token's hash ends that token, and never stands for it", async () => {
  const token = await signIn(server.url, CPFS.holder, PASSWORD);
  const tokenHash = hashOfToken(token);
  const revoke = async (body) => (await server.call('POST /session/revocations', undefined, body)).status;
  expect((await server.call('GET /notifications', tokenHash)).status).toBe(401);
  expect(await revoke({ tokenHash: hashOfToken('no such token') })).toBe(204);
  expect(await revoke({ tokenHash: '%' })).toBe(422);

  const ended = nextEvent(await connect(server, token), 'disconnect');
  expect(await revoke({ tokenHash })).toBe(204);
  expect(await ended).toBe('io server disconnect');
  expect((await server.call('GET /notifications', token)).status).toBe(401);
});

test.each([
  'https://elsewhere.example.test/app/signed-in',
  'https://app.example.test/app/signed-in/../x',
  'http://localhost:8081/signed-in',
  'other://signed-in',
])('a sign-in does not return to %s', async (redirectUri) => {
  const { status, headers } = await visit(server, 'authorize', LOGIN, { redirectUri });
  expect([status, headers.get('location')]).toEqual([422, null]);
});

test('the web app is an allowed return', async () => {
  const redirectUri = 'https://app.example.test/app/signed-in';
  expect((await visit(server, 'authorize', LOGIN, { redirectUri })).headers.get('location')).toContain(
    `${redirectUri}?code=`,
  );
});

test("none of better-auth's routes is served", async () => {
  const routes = [
    'POST /sign-in/email',
    'POST /sign-in/email-otp',
    'POST /sign-up/email',
    'POST /update-user',
    'POST /is-username-available',
    'POST /oauth2/token',
    'GET /oauth2/authorize',
    'GET /get-session',
  ];
  for (const prefix of ['', '/api/auth', '/session'])
    for (const route of routes)
      expect((await server.call(route.replace(' ', ` ${prefix}`))).status).toBe(404);
});

test('a customer and a stranger are refused, then locked out, alike', async () => {
  async function answersFor(cpf) {
    const answers = [];
    for (let tries = 0; tries < 11; tries++) {
      const { status, html } = await visit(server, 'authorize', { cpf, password: 'wrong' });
      answers.push({ status, html: html.replace(formatCpf(cpf), '') });
    }
    return answers;
  }
  const answers = await answersFor(CPFS.holder);
  expect(answers.map(({ status }) => status)).toEqual([...Array(10).fill(401), 429]);
  expect(await answersFor(CPFS.stranger)).toEqual(answers);
  expect((await visit(server, 'authorize', LOGIN, { address: '203.0.113.2' })).status).toBe(429);
  server.pass(16);
  expect((await visit(server, 'authorize', LOGIN)).status).toBe(303);
});

test('guesses sent together stop at the limit, and then at the limit of their address', async () => {
  const guesses = await Promise.all(
    Array.from({ length: 25 }, () => visit(server, 'authorize', { cpf: CPFS.stranger, password: 'x' })),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await visit(server, 'authorize', LOGIN)).status).toBe(429);
  expect((await visit(server, 'authorize', LOGIN, { address: '203.0.113.2' })).status).toBe(303);
});

test('typed text and settings stay text, and a password is never sent back', async () => {
  const { status, html } = await visit(server, 'authorize', { cpf: '"><b>', password: PASSWORD });
  expect(status).toBe(422);
  expect(html).toContain('Check the 11 digits');
  expect(html).not.toContain('<b>');
  expect(html).not.toContain(PASSWORD);
});

test('pages and data carry their content policies', async () => {
  const page = Object.fromEntries((await visit(server, 'authorize')).headers);
  expect(page['content-security-policy']).toMatch(/default-src 'none'.*form-action 'self' dentalmember:/);
  expect(page).toMatchObject({ 'cache-control': 'no-store', 'x-frame-options': 'DENY' });
  expect(page).not.toHaveProperty('cross-origin-opener-policy');
  for (const site of ['app', 'console'])
    expect((await server.call(`GET /${site}/`)).headers.get('content-security-policy')).toContain(
      "script-src 'self';",
    );
  expect(Object.fromEntries((await server.call('GET /health')).headers)).toMatchObject({
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
    'strict-transport-security': 'max-age=31536000',
  });
});

test('the log holds no personal data', async () => {
  const token = await signIn(server.url, LOGIN.cpf, PASSWORD);
  await server.call(`GET /nowhere/${CPFS.holder}?q=${CPFS.holder}`, token);
  const err = new Error(`Failed query\nparams: ${CPFS.holder}`);
  server.context.log.error({ err });
  server.api.log.error({ err }, err.message);
  expect(server.logged.map((line) => JSON.parse(line).msg)).toEqual(
    expect.arrayContaining(['member sign-in', 'request', 'failure']),
  );
  for (const secret of [CPFS.holder, LOGIN.cpf, PASSWORD, token, '203.0.113'])
    expect(server.logged.join()).not.toContain(secret);
});

test('a token ends after a year', async () => {
  const token = await signIn(server.url, LOGIN.cpf, PASSWORD);
  server.pass(366 * 24 * 60);
  expect((await server.call('DELETE /session', token)).status).toBe(401);
});
