import { randomUUID } from 'node:crypto';
import { addDays } from '@dental/domain/input/dates';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { daysAgo } from '../members/demoServer';
import { faultsOf, newDentist, outcomeOf, startDesk, statuses, travelTo } from './desk';

const desk = await startDesk();
const { context, holder, dependent, otherHolder, agent, move, inReview, approve, approved, pay } = desk;
const { reviewOf, changeForTest } = desk;

const roundOf = async (client) => ({ id: randomUUID(), attachmentUrls: [(await client.upload()).body.url] });
const askForDocuments = async (changes?) =>
  (await move(await inReview(changes), { status: 'pending_docs', pendingDocuments: ['Laudo'] })).body;

test('a decision needs its amount, its reason and the current version, and records who acted', async () => {
  const request = await inReview({ amountBRL: 100 });
  for (const approvedBRL of [undefined, 0, -1, 100.01, 99.999])
    expect(await faultsOf(move(request, { status: 'approved', approvedBRL }))).toEqual(['approvedBRL']);
  const partial = { status: 'approved', approvedBRL: 99.99 };
  for (const decision of [partial, { status: 'denied' }])
    expect(await faultsOf(move(request, { ...decision, reason: ' ' }))).toEqual(['reason']);
  for (const status of ['paid', 'cancelled', 'submitted'])
    expect((await move(request, { status })).body.code).toBe('illegal_move');
  const explained = { ...partial, reason: 'Tabela.' };
  expect(await move({ ...request, version: 1 }, explained)).toMatchObject({ status: 409 });

  const { body } = await move(request, explained);
  expect(body).toMatchObject({ amountBRL: 100, approvedBRL: 99.99, reason: 'Tabela.' });
  const { name } = (await agent.call('GET /staff/session')).body;
  expect(body.history.map(({ actorName }) => actorName)).toEqual(['Marina Albuquerque Teles', name, name]);
});

test('a status that cannot be notified does not change', async () => {
  const request = await inReview();
  await changeForTest(
    'alter table notifications add constraint refuses_all check (false) not valid',
    'alter table notifications drop constraint refuses_all',
  );
  expect((await approve(request)).status).toBe(500);
  expect((await reviewOf(request)).request).toEqual(request);
});

describe("a cap of R$ 10.000 that renewed 30 days ago, in João's family", async () => {
  const renewal = daysAgo(30);
  const yearBefore = addDays(renewal, -1);
  const start = `${Number(renewal.slice(0, 4)) - 4}${renewal.slice(4)}`;
  await context.db.execute(
    sql`update members set coverage_start = ${start} where id in ('joao', 'livia', 'theo')`,
  );
  const claim = (memberId, amountBRL, changes?) => inReview({ memberId, amountBRL, ...changes }, otherHolder);

  test('counts approved and paid refunds, by beneficiary and by service date', async () => {
    await pay((await approve(await claim('joao', 4000, { serviceDate: renewal }))).body);
    await approve(await claim('joao', 5999.99));
    const over = await claim('joao', 0.02, { serviceDate: daysAgo(1) });
    expect((await reviewOf(over)).estimate.figure).toEqual({ centavos: 1, limitedBy: 'cap' });
    expect(await outcomeOf(approve(over))).toBe('over_cap');
    expect(await outcomeOf(approve(await claim('joao', 0.01)))).toBe('saved');
    expect(await outcomeOf(approve(await claim('joao', 10_000, { serviceDate: yearBefore })))).toBe('saved');
    expect(await outcomeOf(approve(await claim('livia', 10_000)))).toBe('saved');
  });

  test('takes a prior request only when it is paid, in the plan year of its approval', async () => {
    const prior = async () =>
      (await approve(await claim('theo', 6000, { type: 'prior', ...newDentist() }))).body;
    travelTo(yearBefore);
    const [first, second] = [await prior(), await prior()];
    vi.useRealTimers();
    expect([await outcomeOf(pay(first)), await outcomeOf(pay(second))]).toEqual(['saved', 'over_cap']);
    expect(await outcomeOf(pay(await prior()))).toBe('saved');
  });
});

// The embedded database runs one transaction at a time, so there this could not fail.
test.runIf(process.env.TEST_DATABASE_URL)('two approvals at once cannot pass the cap', async () => {
  const large = { memberId: 'rafael', amountBRL: 6000 };
  const both = [await inReview(large), await inReview(large)];
  // An approval is audited after it has read the cap, so this holds both open for as long as they can overlap.
  const gate = new pg.Client(context.config.databaseUrl);
  await gate.connect();
  await gate.query('begin; lock table audit');
  const approvals = statuses(both.map((request) => approve(request)));
  const waiting =
    'select from pg_locks where not granted and database = (select oid from pg_database where datname = current_database())';
  await expect.poll(async () => (await gate.query(waiting)).rowCount, { timeout: 30_000 }).toBe(2);
  await gate.end();
  expect(await approvals).toEqual([200, 422]);
});

test('a yearly limit counts network treatments and refunds', async () => {
  const procedureCodes = ['81000065'];
  const first = await approved({ procedureCodes, serviceDate: daysAgo(3) });
  const second = await inReview({ procedureCodes });
  expect((await reviewOf(first)).estimate.warnings).toEqual([]);
  expect((await reviewOf(second)).estimate).toMatchObject({
    figure: { centavos: 0 },
    warnings: [{ kind: 'yearly_limit', timesUsed: 2 }],
  });
});

test('paying a prior request and linking its refund at once have one winner', async () => {
  const prior = await approved({ type: 'prior', ...newDentist() });
  const refund = await holder.refund({ priorRequestId: prior.id });
  const answers = await Promise.all([holder.call('POST /requests', refund), pay(prior)]);
  expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
});

test('a denied refund frees its prior request, and a paid one holds it for good', async () => {
  const prior = await approved({ type: 'prior', ...newDentist() });
  const priorRequestId = prior.id;
  expect(await faultsOf(holder.file({ priorRequestId, memberId: 'rafael' }))).toEqual(['priorRequestId']);
  await move(await inReview({ priorRequestId }), { status: 'denied', reason: 'Sem recibo.' });
  expect((await pay(await approved({ priorRequestId }))).body.status).toBe('paid');
  expect((await pay(prior)).body.code).toBe('prior_linked');
  expect((await holder.file({ priorRequestId })).body.code).toBe('prior_linked');
});

test("today is São Paulo's, and a resend is answered after its date has grown too old", async () => {
  const [lastNight, tomorrow] = [daysAgo(2), daysAgo(1)];
  const lastDay = await holder.refund({ serviceDate: addDays(lastNight, -365) });
  travelTo(lastNight, '22:00');
  expect(await faultsOf(holder.file({ serviceDate: tomorrow }))).toEqual(['serviceDate']);
  const { body } = await holder.call('POST /requests', lastDay);
  expect(body.protocol.slice(6, 14)).toBe(lastNight.replaceAll('-', ''));
  vi.useRealTimers();
  expect(await holder.call('POST /requests', lastDay)).toMatchObject({ status: 200, body });
});

test('a suspended contract files nothing new, and still resends and answers', async () => {
  const [refund, request] = [await holder.refund(), await askForDocuments()];
  await holder.call('POST /requests', refund);
  const setStatus = (status) => `update contracts set status = '${status}' where id = 'contract-group'`;
  await changeForTest(setStatus('suspended'), setStatus('active'));
  expect((await holder.file()).status).toBe(403);
  expect((await holder.call('POST /requests', refund)).status).toBe(200);
  const answer = await holder.call(`POST /requests/${request.id}/documents`, await roundOf(holder));
  expect(answer.body.status).toBe('in_review');
});

test("a round's resend outlasts the decision, and its id takes no other files", async () => {
  const route = `POST /requests/${(await askForDocuments()).id}/documents`;
  const round = await roundOf(holder);
  const { body: decided } = await approve((await holder.call(route, round)).body);
  expect((await holder.call(route, round)).body).toEqual(decided);
  for (const attachmentUrls of [(await roundOf(holder)).attachmentUrls, []])
    expect((await holder.call(route, { ...round, attachmentUrls })).body.code).toBe('id_reused');
});

test("no answer to a dependent holds the holder's payout data, and each reads their own news", async () => {
  const payout = {
    memberId: 'rafael',
    pixKey: null,
    bank: { code: '341', branch: '1', account: '0707070-X' },
  };
  const [waiting, submitted] = [await askForDocuments(payout), (await holder.file(payout)).body];
  for (const { status, bytes } of [
    await dependent.call('GET /members/rafael/requests'),
    await dependent.call(`POST /requests/${waiting.id}/documents`, await roundOf(dependent)),
    await dependent.call(`GET /requests/${submitted.id}`),
    await dependent.call('GET /notifications'),
  ])
    expect([status, String(bytes)]).toEqual([200, expect.not.stringContaining('0707070')]);

  await approved(payout);
  const newest = async (reader) => (await reader.call('GET /notifications')).body.items[0];
  await holder.call(`POST /notifications/${(await newest(holder)).id}/read`);
  expect([(await newest(holder)).read, (await newest(dependent)).read]).toEqual([true, false]);
});

test('changed payout data stays flagged on a second request, until one is approved', async () => {
  const isFlagged = async (request) =>
    (await reviewOf(request)).flags.some(({ kind }) => kind === 'payout_changed');
  const file = (pixKey) => inReview({ memberId: 'rafael', pixKey }, dependent);
  const first = await file('antiga@example.test');
  expect(await isFlagged(first)).toBe(false);
  await approve(first);
  const changed = [await file('nova@example.test'), await file('nova@example.test')];
  expect([await isFlagged(changed[0]), await isFlagged(changed[1])]).toEqual([true, true]);
  await approve(changed[1]);
  expect(await isFlagged(await file('nova@example.test'))).toBe(false);
});

test('the queue pages through several statuses by due date, and finds a protocol as pasted', async () => {
  const refund = await holder.refund();
  for (let count = 0; count < 50; count++)
    await holder.call('POST /requests', { ...refund, id: randomUUID() });
  const read = async (query) => (await agent.call(`GET /staff/requests?${new URLSearchParams(query)}`)).body;
  const status = 'submitted,in_review';
  const first = await read({ status });
  const items = [...first.items, ...(await read({ status, cursor: first.nextCursor })).items];
  const { rows } = await context.db.execute(
    sql`select protocol from requests where status in ('submitted', 'in_review') order by due_date, protocol`,
  );
  expect(items).toMatchObject(rows);
  expect((await read({ q: items[0].protocol.replace(/\d{4}/g, '$& ') })).items).toEqual([items[0]]);
});
