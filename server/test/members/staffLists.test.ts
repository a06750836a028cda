import { fold } from '@dental/domain/text/search';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { chats } from '../../src/db/schema/chat';
import { members } from '../../src/db/schema/members';
import { requests } from '../../src/db/schema/requests';
import { startDemo } from './demoServer';

const { context, agent } = await startDemo();
const { db } = context;

const NAMES = ['Zélia Quirino', 'Ana Zélia Quirino', 'Zélia Uchoa', 'Beto Quirino'];
const STATUSES = ['submitted', 'paid', 'in_review'];
const [{ searchName, ...marina }] = await db.select().from(members).where(eq(members.id, 'marina'));
const [model] = await db.select().from(requests).where(eq(requests.status, 'submitted'));
const day = (n) => `2030-01-${10 + (n % 7)}`;

const people = Array.from({ length: 240 }, (_, n) => ({
  ...marina,
  id: `person-${100 + n}`,
  cpf: `99999999${100 + n}`,
  name: NAMES[n % NAMES.length],
}));
const filed = people.map(({ id }, n) => ({
  ...model,
  id: crypto.randomUUID(),
  memberId: id,
  reanalysisOf: null,
  protocol: String(n).padStart(20, '0'),
  status: STATUSES[n % STATUSES.length],
  dueDate: day(n),
}));
await db.insert(members).values(people);
await db.insert(requests).values(filed);

async function allPages(path, query = {}) {
  const items = [];
  let cursor = '';
  do {
    const { body } = await agent.call(`GET ${path}?${new URLSearchParams({ ...query, cursor })}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

const idsOf = (rows) => rows.map(({ id }) => id);
const named = (name) => idsOf(people.filter((person) => person.name === name));

test('a name search gives each member once, first those whose name starts with it', async () => {
  expect(idsOf(await allPages('/staff/members', { q: 'ZELIA' }))).toEqual(
    ['Zélia Quirino', 'Zélia Uchoa', 'Ana Zélia Quirino'].flatMap(named),
  );
  expect(await allPages('/staff/members', { q: '%' })).toEqual([]);
});

test('so does a search that finds less than a page', async () => {
  const few = ['Ana Xênia', 'Xênia Lopes', 'Xênia Abreu'].map((name, n) => ({
    ...marina,
    id: `few-${n}`,
    cpf: `8888888888${n}`,
    name,
  }));
  await db.insert(members).values(few);
  expect(idsOf(await allPages('/staff/members', { q: 'xenia' }))).toEqual(['few-2', 'few-1', 'few-0']);
});

test.each(['quirino', 'uchoa', 'nobody'])(
  'the queue for "%s" runs in due order across statuses and pages',
  async (q) => {
    const expected = filed
      .filter(({ status }, n) => status !== 'paid' && fold(people[n].name).includes(q))
      .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
    expect(idsOf(await allPages('/staff/requests', { q, status: 'submitted,in_review' }))).toEqual(
      idsOf(expected),
    );
  },
);

test('the inbox lists the longest wait first, then answered chats from the newest', async () => {
  const rows = people.slice(0, 120).map(({ id }, n) => {
    const lastAt = new Date(Date.UTC(2030, 0, 1) + n).toISOString();
    return { memberId: id, lastText: 'Olá', lastAt, waitingSince: n % 2 ? lastAt : null };
  });
  await db.delete(chats);
  await db.insert(chats).values(rows);
  const expected = [
    ...rows.filter((row) => row.waitingSince),
    ...rows.filter((row) => !row.waitingSince).reverse(),
  ];
  const memberIds = (list) => list.map(({ memberId }) => memberId);
  expect(memberIds(await allPages('/staff/chats'))).toEqual(memberIds(expected));
});

test.each(['\u202a000.000.101\u201354\u202c', 'CPF: 000.000.101-54', '\u200eMarina Albuquerque'])(
  'a member is found by %j, as it was pasted',
  async (pasted) => {
    const { body } = await agent.call(`GET /staff/members?q=${encodeURIComponent(pasted)}`);
    expect(body.items).toMatchObject([{ id: 'marina' }]);
  },
);

test('a card is found whatever its punctuation', async () => {
  await db.update(members).set({ cardNumber: '0042.AB17-3' }).where(eq(members.id, people[0].id));
  expect((await agent.call('GET /staff/members?q=42ab173')).body.items).toMatchObject([{ id: people[0].id }]);
});
