import { expect, test } from 'vitest';
import { counts, csvOf, dependentOf, openOffice, person } from '../imports/office';

const { send, signInAs, asAdmin } = await openOffice();

const parent = person();
const child = dependentOf(parent, { name: 'Lia Exemplo' });
await send('members', csvOf(parent, child));
const asParent = await signInAs(parent);

let serial = 0;

async function newProvider() {
  const id = `D${++serial}`;
  await send('providers', csvOf({ id, type: 'clinic', name: 'Sorriso' }));
  const read = async () => (await asParent(`GET /providers/${id}`)).body;
  return {
    id,
    read,
    rate: (stars) => asParent('POST /ratings', { providerId: id, stars }),
    mean: () => read().then(({ ratingAvg, ratingCount }) => [ratingAvg, ratingCount]),
  };
}

async function newTreatment(cells) {
  const id = `T${++serial}`;
  const providerId = cells.providerId ?? (await newProvider()).id;
  const row = {
    id,
    memberId: parent.id,
    providerId,
    procedures: '81000030',
    startedAt: '01/03/2025',
    ...cells,
  };
  const sendRow = (changes?) => send('treatments', csvOf({ ...row, ...changes }));
  expect(await sendRow()).toMatchObject(counts(1, 0, 0));
  const read = async () => (await asParent(`GET /treatments/${id}`)).body;
  return {
    sendRow,
    read,
    change: (status, more?) => asAdmin(`POST /staff/treatments/${id}/status`, { status, ...more }),
    outcomes: async () => (await read()).procedures.map(({ status }) => status),
  };
}

test('of two agents on one version, one is told of the conflict, and a resend is none', async () => {
  const { change, read } = await newTreatment({ status: 'in_progress' });
  const { version } = await read();
  const decide = (status) => change(status, { version, note: status });
  const answers = await Promise.all(['completed', 'cancelled'].map(decide));
  expect(answers.map(({ status, body }) => body.code ?? status).sort()).toEqual([200, 'stale_version']);

  const { status } = await read();
  expect((await decide(status)).status).toBe(200);
  expect((await change(status, { version, note: 'Outra' })).body.code).toBe('stale_version');
  expect((await change(status, { note: 'Outra' })).body.code).toBe('same_status');
  expect((await read()).history.map(({ note }) => note)).toEqual([null, status]);
});

test('an import overtakes an open page too, and a caller that sends no version is not held to one', async () => {
  const { change, read, sendRow } = await newTreatment({ status: 'authorized' });
  const { version } = await read();
  await sendRow({ status: 'in_progress' });
  expect((await change('cancelled', { version })).status).toBe(409);
  expect((await change('cancelled')).body).toMatchObject({ status: 'cancelled', version: version + 2 });
});

const MIXED = {
  status: 'in_progress',
  procedures: '85100196:36|85100196:36:cancelled|85100196:37:completed',
};

test("each procedure's own outcome survives any slip, and the same file sent after it", async () => {
  const { change, outcomes, sendRow } = await newTreatment(MIXED);
  for (const status of ['cancelled', 'completed', 'cancelled', 'authorized', 'completed', 'in_progress']) {
    await change(status);
    expect(await outcomes()).toEqual([status, 'cancelled', 'completed']);
    const report = await sendRow();
    expect(report).toMatchObject(counts(0, 0, 1));
    expect(report.outdated ?? 0).toBe(status === MIXED.status ? 0 : 1);
  }
});

test("own outcomes survive an import's slip, and a later file may correct them", async () => {
  const { change, outcomes, sendRow } = await newTreatment(MIXED);
  await sendRow({ status: 'cancelled' });
  await change('completed');
  await sendRow({ status: 'cancelled' });
  expect(await outcomes()).toEqual(['completed', 'cancelled', 'completed']);

  await sendRow({ procedures: '85100196:36|85100196:36|85100196:37' });
  await change('cancelled');
  await change('authorized');
  expect(await outcomes()).toEqual(['authorized', 'authorized', 'authorized']);
});

test.each([
  ['an agent', (treatment, status) => treatment.change(status)],
  ['an import', (treatment, status) => treatment.sendRow({ status })],
])('a rating stops counting when %s cancels its last treatment, until that is undone', async (_who, move) => {
  const { id: providerId, rate, mean, read } = await newProvider();
  const one = await newTreatment({ providerId, status: 'completed' });
  const other = await newTreatment({ providerId, status: 'completed' });
  await rate(2);
  await move(one, 'cancelled');
  expect(await mean()).toEqual([2, 1]);
  await move(other, 'cancelled');
  expect(await read()).toMatchObject({
    ratingAvg: 0,
    ratingCount: 0,
    canRate: false,
    myRating: { stars: 2 },
  });
  await move(other, 'completed');
  expect(await mean()).toEqual([2, 1]);
});

test('a rating follows a treatment that an import gives to another provider, and a new one', async () => {
  const { id: providerId, rate, mean } = await newProvider();
  const treatment = await newTreatment({ providerId, status: 'completed' });
  await rate(4);
  await treatment.sendRow({ providerId: (await newProvider()).id });
  expect(await mean()).toEqual([0, 0]);
  await newTreatment({ providerId, status: 'completed' });
  expect(await mean()).toEqual([4, 1]);
});

test("a child's treatment lets the parent rate nothing, and they are told why", async () => {
  const { id: providerId, rate, read } = await newProvider();
  await newTreatment({ providerId, memberId: child.id, status: 'completed' });
  expect(await read()).toMatchObject({ canRate: false, treatedDependent: 'Lia Exemplo' });
  expect(await rate(5)).toMatchObject({
    status: 403,
    body: { message: expect.stringMatching(/^Only the patient/) },
  });
});
