import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { findFilingFacts } from '../../src/db/requests/filing';
import { listRequests } from '../../src/db/requests/read';
import { sweepUploads } from '../../src/services/uploads';
import { newDentist, startDesk, statuses } from '../agents/desk';
import { daysAgo } from './demoServer';

const desk = await startDesk();
const { context, holder, dependent, noReimbursement, suspended, agent, move, inReview, approved } = desk;

test('resends, even at once, give one request; other content under its id is a conflict', async () => {
  const refund = await holder.refund();
  const answers = await Promise.all([1, 2, 3].map(() => holder.call('POST /requests', refund)));
  expect(await statuses(answers)).toEqual([200, 200, 201]);
  for (const { body } of answers) expect(body).toEqual(answers[0].body);
  expect(answers[0].body).toMatchObject({
    amountBRL: 19.99,
    providerCro: 'CRO-SP 12345',
    dueDate: daysAgo(-30),
  });
  expect(answers[0].body.protocol).toMatch(/^999999\d{14}$/);
  for (const amountBRL of [20, -1])
    expect((await holder.call('POST /requests', { ...refund, amountBRL })).status).toBe(409);
});

test('the filing rules name their cause', async () => {
  const faultsOf = async (changes) => Object.keys((await holder.file(changes)).body.fields ?? {});
  expect(await faultsOf({ serviceDate: daysAgo(365) })).toEqual([]);
  expect(await faultsOf({ serviceDate: daysAgo(366) })).toEqual(['serviceDate']);
  expect(await faultsOf({ serviceDate: daysAgo(-1) })).toEqual(['serviceDate']);
  expect(await faultsOf({ procedureCodes: ['86000098'] })).toEqual(['procedureCodes']);
  expect(await faultsOf({ pixKey: '11987654374' })).toEqual(['pixKeyType']);
  expect((await noReimbursement.file({ memberId: 'dani' })).body.code).toBe('not_covered');
  expect((await suspended.file({ memberId: 'celia' })).body.code).toBe('contract_inactive');
});

test('an agent and a cancelling member cannot both win', async () => {
  const request = (await holder.file()).body;
  const race = [move(request, { status: 'in_review' }), holder.call(`POST /requests/${request.id}/cancel`)];
  expect(await statuses(race)).toEqual([200, 409]);
});

test('a round of documents counts once, and each change notifies the beneficiary and their holder', async () => {
  const request = await inReview({ memberId: 'rafael' });
  expect((await move(request, { status: 'pending_docs' })).status).toBe(422);
  await move(request, { status: 'pending_docs', pendingDocuments: ['Laudo'] });
  const round = { id: randomUUID(), attachmentUrls: [(await holder.upload()).body.url] };
  const send = () => holder.call(`POST /requests/${request.id}/documents`, round);
  for (const { body } of await Promise.all([send(), send()]))
    expect(body).toMatchObject({ status: 'in_review', version: 4 });
  const readStates = async (reader) =>
    (await reader.call('GET /notifications')).body.items
      .filter(({ refId }) => refId === request.id)
      .map(({ read }) => read);
  expect(await readStates(holder)).toEqual([true, false, false, true]);
  expect(await readStates(dependent)).toEqual([false, false, false, false]);
});

test('a prior request has one live refund, and the two are never both paid', async () => {
  const prior = await approved({ type: 'prior', ...newDentist() });
  const link = () => holder.file({ priorRequestId: prior.id });
  const linked = await Promise.all([link(), link()]);
  expect(await statuses(linked)).toEqual([201, 409]);
  expect((await move(prior, { status: 'paid' })).status).toBe(409);
  await holder.call(`POST /requests/${linked.find(({ status }) => status === 201).body.id}/cancel`);
  expect((await move(prior, { status: 'paid' })).status).toBe(200);
  expect((await link()).status).toBe(422);
});

test('a refund is in one batch, and is paid with it once', async () => {
  const refund = await approved();
  expect(await statuses([agent.call('POST /staff/batches'), agent.call('POST /staff/batches')])).toEqual([
    201, 409,
  ]);
  expect((await move(refund, { status: 'paid' })).body.code).toBe('in_batch');
  await Promise.all([agent.call('POST /staff/batches/1/paid'), agent.call('POST /staff/batches/1/paid')]);
  expect((await holder.call(`GET /requests/${refund.id}`)).body).toMatchObject({
    status: 'paid',
    version: 4,
  });
});

test('the agent is told of a repeated file, a repeated service and changed payout data', async () => {
  const { attachmentUrls } = (await holder.file()).body;
  const { id } = (await holder.file({ attachmentUrls, pixKey: 'outra@example.test' })).body;
  const { flags } = (await agent.call(`GET /staff/requests/${id}`)).body;
  expect(new Set(flags.map(({ kind }) => kind))).toEqual(
    new Set(['same_file', 'same_service', 'payout_changed']),
  );
});

test('uploads are judged by content, set upright and stripped', async () => {
  const picture = () => sharp({ create: { width: 400, height: 200, channels: 3, background: 'teal' } });
  const sideways = await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const stored = await sharp(
    (await holder.call(`GET ${(await holder.upload(sideways)).body.url}`)).bytes,
  ).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([200, 400, undefined]);
  const codeOf = async (bytes) => (await holder.upload(bytes)).body.code;
  expect(await codeOf(await picture().webp().toBuffer())).toBe('file_kind');
  expect(await codeOf(sideways.subarray(0, -100))).toBe('file_broken');
  expect(await codeOf(Buffer.from('%PDF-1.4\n1 0 obj'))).toBe('file_broken');
  expect(await codeOf(Buffer.alloc(10 * 1024 * 1024 + 1))).toBe('file_too_large');
});

test('the sweep clears only what is old and unattached', async () => {
  const [attached] = (await holder.file()).body.attachmentUrls;
  const loose = (await holder.upload()).body.url;
  const afterDays = async (days) => {
    await sweepUploads({ ...context, now: () => new Date(daysAgo(-days)) });
    return [(await holder.call(`GET ${attached}`)).status, (await holder.call(`GET ${loose}`)).status];
  };
  expect(await afterDays(29)).toEqual([200, 200]);
  expect(await afterDays(32)).toEqual([200, 404]);
});

test('fields are read as people type them, and a name that shows nothing is none', async () => {
  const bank = { code: '104', branch: '2664-18', account: '013-00012345-6' };
  const typed = { providerCro: 'CRO/SP n.º 12.345', teeth: ['16-26-36'], pixKey: undefined };
  const { body } = await holder.file({ ...typed, bank: { ...bank, branch: 'Ag. 2664\u201318' } });
  expect(body).toMatchObject({ providerCro: 'CRO-SP 12345', teeth: [16, 26, 36], bank });
  expect((await holder.file({ providerName: '\u200b' })).body.fields).toHaveProperty('providerName');
});

test('calls that share a trip to the database each get their own answer, whatever another sends', async () => {
  const planFor = async ([viewer, memberId]) =>
    (await findFilingFacts(context.db, viewer, { memberId, procedureCodes: [], attachmentUrls: [] }))?.plan;
  const asks = [
    ['dani', 'dani'],
    ['dani', 'marina'],
    ['marina', '\0\ud800'],
    ['marina', 'rafael'],
  ];
  expect(await Promise.all(asks.map(planFor))).toMatchObject([
    { reimbursementCovered: false },
    undefined,
    undefined,
    { reimbursementCovered: true },
  ]);
});

test('lists that share a trip to the database each hold what their own viewer may see', async () => {
  const asks = [
    ['marina', 'marina'],
    ['joao', 'marina'],
    ['joao', 'joao'],
    ['joao', '\0'],
  ];
  await desk.otherHolder.file({ memberId: 'joao' });
  const pages = await Promise.all(
    asks.map(([viewer, memberId]) => listRequests(context.db, viewer, memberId, undefined)),
  );
  expect(pages.map(({ items }) => [...new Set(items.map(({ memberId }) => memberId))])).toEqual([
    ['marina'],
    [],
    ['joao'],
    [],
  ]);
});
