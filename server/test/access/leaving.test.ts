import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { daysAgo } from '../members/demoServer';
import { addFamily, makeStorage, PASSWORD, startLive } from './install';
import { cpfOf, importPeople, signInAs } from './people';
import { connect, nextEvent, signInNewStaff } from './visitors';

const storage = await makeStorage();
const server = await startLive(storage.settings);
await addFamily(server.context);
const admin = await signInNewStaff(server, 'admin');
afterAll(() => server.close().then(storage.remove));

const load = (people) => importPeople(server, admin, people);

async function join(people) {
  await load(people);
  return Promise.all(Object.keys(people).map((id) => signInAs(server, id)));
}

const match = (client, id) => client.call('POST /session/match', { cpf: cpfOf(id) });
const familyOf = async (client, id) =>
  (await match(client, id)).body.beneficiaries.map((person) => person.id);
const file = (client, memberId, changes?) =>
  client.file({ memberId, procedureCodes: ['81000065'], ...changes });
const itemsAt = async (client, path) => (await client.call(`GET ${path}`)).body.items;
const listed = async (client, id) =>
  (await itemsAt(client, `/members/${id}/requests`)).map((request) => request.id);
const newsOf = async (client, { id }) =>
  (await itemsAt(client, '/notifications')).filter(({ refId }) => refId === id);

/** The statuses of the request and of its file. */
const sightOf = (client, { id, attachmentUrls }) =>
  Promise.all(
    [`/requests/${id}`, attachmentUrls[0]].map(async (path) => (await client.call(`GET ${path}`)).status),
  );

const move = async ({ id, version }, status, more?) =>
  (await server.call(`POST /staff/requests/${id}/status`, admin.token, { version, status, ...more })).body;

test("a holder's view of a dependent lasts through their last day, and no longer", async () => {
  const [holder, dependent] = await join({ ana: {}, beto: { holderId: 'ana', endedOn: daysAgo(0) } });
  expect(await familyOf(holder, 'ana')).toEqual(['ana', 'beto']);
  const [forHim, hisOwn] = [(await file(holder, 'beto')).body, (await file(dependent, 'beto')).body];
  expect(await listed(holder, 'beto')).toEqual([hisOwn.id, forHim.id]);
  expect(await listed(holder, 'ana')).toEqual([]);

  await load({ beto: { holderId: 'ana', endedOn: daysAgo(1) } });

  expect(await familyOf(holder, 'ana')).toEqual(['ana']);
  for (const list of ['treatments', 'coverage', 'usage'])
    expect((await holder.call(`GET /members/beto/${list}`)).status).toBe(404);
  expect((await file(holder, 'beto')).status).toBe(404);
  expect(await sightOf(holder, hisOwn)).toEqual([404, 404]);
  expect(await sightOf(holder, forHim)).toEqual([200, 200]);
  expect(await listed(holder, 'ana')).toEqual([forHim.id]);
  expect(await listed(dependent, 'beto')).toEqual([hisOwn.id, forHim.id]);

  const before = await newsOf(holder, hisOwn);
  await move(hisOwn, 'in_review');
  expect(await newsOf(holder, hisOwn)).toEqual(before);
  expect(await newsOf(dependent, hisOwn)).toHaveLength(2);
});

test('a request stays with its filer and its beneficiary, and a new holder inherits nothing of it', async () => {
  const [former, child, next] = await join({ caio: {}, duda: { holderId: 'caio' }, eva: {} });
  const [forHer, herOwn] = [(await file(former, 'duda')).body, (await file(child, 'duda')).body];

  await load({ duda: { holderId: 'eva' } });

  expect(await familyOf(next, 'eva')).toEqual(['eva', 'duda']);
  expect(await listed(next, 'duda')).toEqual([]);
  for (const request of [forHer, herOwn]) {
    expect(await sightOf(next, request)).toEqual([404, 404]);
    expect((await next.call(`POST /requests/${request.id}/cancel`)).status).toBe(404);
    expect(await sightOf(child, request)).toEqual([200, 200]);
  }
  expect(await sightOf(former, herOwn)).toEqual([404, 404]);

  await move(await move(forHer, 'in_review'), 'pending_docs', { pendingDocuments: ['Raio-X'] });
  expect(await newsOf(next, forHer)).toEqual([]);
  expect(await newsOf(former, forHer)).toHaveLength(3);
  const round = { id: randomUUID(), attachmentUrls: [(await former.upload()).body.url] };
  const answered = await former.call(`POST /requests/${forHer.id}/documents`, round);
  await move(answered.body, 'denied', { reason: 'Sem cobertura.' });
  const contest = { id: randomUUID(), statement: 'Peço que revejam.' };
  const { body: reanalysis } = await former.call(`POST /requests/${forHer.id}/reanalysis`, contest);
  expect(await sightOf(former, reanalysis)).toEqual([200, 200]);
  expect(await sightOf(next, reanalysis)).toEqual([404, 404]);
  expect(await newsOf(next, reanalysis)).toEqual([]);

  const later = (await file(child, 'duda')).body;
  expect(await listed(next, 'duda')).toEqual([later.id]);
  expect(await sightOf(former, later)).toEqual([404, 404]);
});

test("a new holder learns what a dependent has used only as the year's total", async () => {
  const [former, child, next] = await join({ lara: {}, malu: { holderId: 'lara' }, nina: {} });
  const request = (await file(former, 'malu')).body;
  await move(await move(request, 'in_review'), 'approved', { approvedBRL: 19.99 });
  await load({ malu: { holderId: 'nina' } });

  expect(await itemsAt(next, '/members/malu/usage')).toEqual([
    { date: `${request.serviceDate.slice(0, 4)}-01-01`, procedureCodes: ['81000065'], reimbursedBRL: 19.99 },
  ]);
  expect(await itemsAt(child, '/members/malu/usage')).toMatchObject([
    { date: request.serviceDate, providerCro: request.providerCro },
  ]);
});

test('a family that ends together stays together, and claims earlier care but not later', async () => {
  const endedOn = daysAgo(10);
  await load({
    fabi: { endedOn },
    gil: { holderId: 'fabi', endedOn },
    hugo: { holderId: 'fabi', endedOn: daysAgo(11) },
  });
  const holder = await signInAs(server, 'fabi');
  expect((await match(holder, 'fabi')).body.beneficiaries).toMatchObject([
    { id: 'fabi', endedOn },
    { id: 'gil', endedOn },
  ]);

  expect((await file(holder, 'gil', { serviceDate: endedOn })).body).toMatchObject({ estimatedBRL: null });
  expect((await file(holder, 'gil', { serviceDate: daysAgo(9) })).body).toMatchObject({ estimatedBRL: 0 });
});

test('a former member keeps the app for 365 days, and then no plan is found', async () => {
  const [member] = await join({ iris: { endedOn: daysAgo(365) } });
  const request = (await file(member, 'iris', { serviceDate: daysAgo(365) })).body;
  expect(await sightOf(member, request)).toEqual([200, 200]);

  await load({ iris: { endedOn: daysAgo(366) } });
  expect(await match(member, 'iris')).toMatchObject({ status: 404, body: { code: 'plan_not_found' } });
  expect(await sightOf(member, request)).toEqual([403, 403]);

  await load({ iris: { endedOn: daysAgo(-30) } });
  expect(await listed(member, 'iris')).toEqual([request.id]);
});

test("a former member's open socket is closed once the 365 days are over", async () => {
  await join({ joana: { endedOn: daysAgo(365) } });
  const token = await signIn(server.url, cpfOf('joana'), PASSWORD);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const closed = nextEvent(await connect(server, token), 'disconnect');

  server.pass(24 * 60);
  vi.runOnlyPendingTimers();

  expect(await closed).toBe('io server disconnect');
  await expect(connect(server, token)).rejects.toThrow('unauthorized');
  expect((await server.call('POST /session/match', token, { cpf: cpfOf('joana') })).status).toBe(404);
});
