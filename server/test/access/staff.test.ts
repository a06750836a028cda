import { afterAll, beforeAll, expect, test } from 'vitest';
import { renewStaffCredentials } from '../../src/auth/staffAccounts';
import { addFamily, makeStorage, startLive } from './install';
import { totpOf } from './surroundings';
import { connect, nextEvent, signInNewStaff } from './visitors';

let storage, server, admin;

beforeAll(async () => {
  storage = await makeStorage();
  server = await startLive(storage.settings);
  await addFamily(server.context);
  admin = await signInNewStaff(server, 'admin');
});
afterAll(() => server.close().then(storage.remove));

const addAgent = (email) =>
  server.call('POST /staff/accounts', admin.token, { name: 'Bia', email, role: 'agent' });
const signInWith = ({ account, password, totpUri }, changes?) =>
  server.call('POST /staff/session', null, {
    email: account.email,
    password,
    totp: totpOf(totpUri, server.context.now()),
    ...changes,
  });

test('staff need their password and a TOTP code, which works once', async () => {
  const { body: made } = await addAgent('Bia@Example.test');
  expect((await addAgent('bia@example.test')).status).toBe(409);
  expect((await signInWith(made, { password: 'wrong' })).status).toBe(401);
  for (const totp of [undefined, totpOf(made.totpUri, 0)])
    expect(await signInWith(made, { totp })).toMatchObject({
      status: 422,
      body: { fields: { totp: expect.any(String) } },
    });

  const totp = totpOf(made.totpUri, server.context.now());
  const { token } = (await signInWith(made, { totp })).body;
  expect((await server.call('GET /staff/session', token)).body).toEqual(made.account);
  expect((await signInWith(made, { totp })).status).toBe(422);
  for (const route of ['GET /staff/accounts', 'GET /staff/audit', 'DELETE /session'])
    expect((await server.call(route, token)).status).toBe(403);
});

test('disabling an agent ends their token and socket, until they are enabled and sign in again', async () => {
  const { body: made } = await addAgent('caio@example.test');
  const { token } = (await signInWith(made)).body;
  const ended = nextEvent(await connect(server, token), 'disconnect');
  const setDisabled = (id, disabled) => server.call(`PATCH /staff/accounts/${id}`, admin.token, { disabled });

  expect((await setDisabled(made.account.id, true)).body.disabled).toBe(true);
  expect(await ended).toBe('io server disconnect');
  server.pass(1);
  expect((await signInWith(made)).status).toBe(401);

  await setDisabled(made.account.id, false);
  expect((await server.call('GET /staff/session', token)).status).toBe(401);
  expect((await signInWith(made)).status).toBe(200);
  expect((await setDisabled(admin.id, true)).status).toBe(409);
});

test('renewed credentials replace the lost ones', async () => {
  const { body: lost } = await addAgent('davi@example.test');
  const renewed = await renewStaffCredentials(server.context, admin, 'Davi@example.test');
  expect((await signInWith(lost)).status).toBe(401);
  expect((await signInWith(renewed)).status).toBe(200);
  expect((await server.call('GET /staff/audit', admin.token)).body.items[0]).toMatchObject({
    action: 'account.reset',
    target: 'davi@example.test',
  });
});

test("an administrator renews a colleague's credentials while the server runs, and not their own", async () => {
  const { body: lost } = await addAgent('eva@example.test');
  const { token } = (await signInWith(lost)).body;
  const renew = (id, as) => server.call(`POST /staff/accounts/${id}/credentials`, as);
  expect((await renew(admin.id, token)).status).toBe(403);
  expect((await renew(admin.id, admin.token)).status).toBe(409);

  const { body: renewed } = await renew(lost.account.id, admin.token);
  expect((await server.call('GET /staff/session', token)).status).toBe(401);
  expect((await signInWith({ ...renewed, totpUri: lost.totpUri })).status).toBe(422);
  expect((await signInWith(renewed)).status).toBe(200);
});

test('the authenticator address spells a space as %20, and keeps a plus', async () => {
  const { totpUri } = (await addAgent('fabi+mesa@example.test')).body;
  expect(totpUri).toContain(':fabi%2Bmesa%40example.test?');
  expect(totpUri).toContain('&issuer=Sorriso%20%3Cb%3E%20%26%20Cia');
});

test('searches and the chat inbox are audited, and an inbox that refreshes itself only once', async () => {
  const agent = await signInNewStaff(server, 'agent', 'Gil Prado');
  for (const path of ['chats', 'chats', 'members?q=holder'])
    await server.call(`GET /staff/${path}`, agent.token);
  server.pass(16);
  await server.call('GET /staff/chats', agent.token);
  expect((await server.call('GET /staff/audit?q=gil+prado', admin.token)).body.items).toMatchObject([
    { action: 'chat.inbox' },
    { action: 'member.search', target: 'holder' },
    { action: 'chat.inbox' },
  ]);
});

test('the audit log is paged, newest first, and searched by either name or both', async () => {
  const agent = await signInNewStaff(server, 'agent', 'Zé Lima');
  for (let codes = 0; codes < 50; codes++)
    await server.call('POST /staff/members/holder/access-code', agent.token);
  await server.call('POST /staff/members/noAddress/sign-out', agent.token);
  const read = async (query) => (await server.call(`GET /staff/audit?${query}`, admin.token)).body;

  const first = await read('q=ze+lima');
  expect(first.items[0]).toMatchObject({
    staffName: 'Zé Lima',
    action: 'member.sign_out',
    memberName: 'Conceição noAddress',
  });
  expect(await read(`q=ze&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ action: 'member.access_code' }],
    nextCursor: null,
  });
  expect((await read('q=conceicao+noaddress')).items).toHaveLength(1);
  expect((await read('q=noaddress+ze+lima')).items).toMatchObject([{ action: 'member.sign_out' }]);
  expect((await read('q=ze+lima+nobody')).items).toEqual([]);
});

test('a staff token ends after 12 hours', async () => {
  server.pass(12 * 60);
  expect((await server.call('GET /staff/session', admin.token)).status).toBe(401);
});
