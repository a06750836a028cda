import { once } from 'node:events';
import { addDays, dayOf } from '@dental/domain/input/dates';
import { KEPT_SUBJECTS } from '@dental/domain/rules/refresh';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { io } from 'socket.io-client';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../src/demo/logins';
import { loadStarterGlossary } from '../../src/services/glossary';
import { startDemo } from './demoServer';

const { context, url, holder, dependent, agent, admin } = await startDemo({ RATE_LIMIT_PER_MINUTE: '0' });
const run = (text) => context.db.execute(sql.raw(text));
const today = () => dayOf(Date.now());

await loadStarterGlossary(context);
await run(`update auth_tokens set expires_at = '2999-01-01'`);
afterEach(() => vi.useRealTimers());

/** Moves the server's clock, and the embedded database's with it. */
function passDays(days) {
  const now = Date.now() + days * 86_400_000;
  vi.useRealTimers();
  vi.useFakeTimers({ toFake: ['Date'], now, shouldAdvanceTime: true });
}

/** A phone that learns of the server through `POST /changes` alone. `ask` gives the names of what was sent. */
function phoneOf(client, cpf) {
  const kept = new Map();
  async function ask(subjects = KEPT_SUBJECTS) {
    const held = [...kept.values()].map(({ stamp }) => stamp);
    const { parts } = (await client.call('POST /changes', { subjects, held })).body;
    const before = new Map(kept);
    for (const [name, { subject }] of kept) if (subjects.includes(subject)) kept.delete(name);
    const nameOf = ({ subject, memberId }) => (memberId ? `${subject} ${memberId}` : subject);
    for (const part of parts) kept.set(nameOf(part), { ...before.get(nameOf(part)), ...part });
    return parts.filter(({ data }) => data).map(nameOf);
  }

  async function readEverything() {
    const get = async (path) => (await client.call(`GET ${path}`)).body;
    const membership = (await client.call('POST /session/match', { cpf })).body;
    const self = membership.member.id;
    const everything = {
      membership: membership,
      insurer: await get('/insurer'),
      coverage: (await get(`/members/${self}/coverage`)).items,
      glossary: (await get('/glossary')).items,
      notifications: await get('/notifications/latest'),
      requests: [],
    };
    for (const { id } of membership.beneficiaries) {
      everything.requests.push({ memberId: id, ...(await get(`/members/${id}/requests`)) });
      everything[`treatments ${id}`] = (await get(`/members/${id}/treatments`)).items;
      everything[`usage ${id}`] = (await get(`/members/${id}/usage`)).items;
    }
    return everything;
  }

  async function expectUpToDate() {
    await ask();
    const shown = Object.fromEntries([...kept].map(([name, { data }]) => [name, data]));
    expect(shown).toEqual(await readEverything());
  }
  return { ask, expectUpToDate };
}

const holdersPhone = () => phoneOf(holder, DEMO_LOGINS.holder.login);
const review = ({ id, version }) =>
  agent.call(`POST /staff/requests/${id}/status`, { version, status: 'in_review' });

test('only what changed is sent', async () => {
  const phone = holdersPhone();
  expect(await phone.ask()).toHaveLength(10);
  await holder.call('PATCH /members/marina', { pushToken: 'unseen by members' });
  expect(await phone.ask()).toEqual([]);

  expect((await review((await holder.file()).body)).status).toBe(200);
  expect(await phone.ask()).toEqual(['notifications', 'requests']);
  await run(`update coverage set waiting_days = 7 where procedure_code = '81000030'`);
  expect(await phone.ask(['requests'])).toEqual([]);
  expect(await phone.ask()).toEqual(['coverage']);
});

test('a long answer is compressed for a caller who can read that, and a login page never is', async () => {
  const token = await signIn(url, DEMO_LOGINS.holder.login, DEMO_PASSWORD);
  async function encodingOf(path, accepted) {
    const headers = { authorization: `Bearer ${token}`, 'accept-encoding': accepted };
    const response = await fetch(url + path, { headers });
    expect((await response.text()).length).toBeGreaterThan(2000);
    return response.headers.get('content-encoding');
  }
  expect(await encodingOf('/glossary', 'gzip')).toBe('gzip');
  expect(await encodingOf('/glossary', 'identity')).toBeNull();
  const login = { redirectUri: 'dentalmember://signed-in', codeChallenge: 'a'.repeat(43), state: 'any' };
  expect(await encodingOf(`/session/authorize?${new URLSearchParams(login)}`, 'gzip')).toBeNull();
});

test("an import is told to the open apps on its contracts and plans, however many, and to nobody else's", async () => {
  async function openApps({ login }, count) {
    const auth = { token: await signIn(url, login, DEMO_PASSWORD) };
    const heard = vi.fn();
    const sockets = Array.from({ length: count }, () =>
      io(url, { auth, transports: ['websocket'], forceNew: true }).on('changed', heard),
    );
    onTestFinished(() => sockets.forEach((socket) => socket.close()));
    await Promise.all(sockets.map((socket) => once(socket, 'connect')));
    return heard;
  }
  async function importCsv(kind, text) {
    const form = new FormData();
    form.append('file', new Blob([text]), `${kind}.csv`);
    expect((await admin.call(`POST /staff/imports/${kind}`, form)).status).toBe(200);
  }
  const { contract, plan } = (await holder.call('POST /session/match', { cpf: DEMO_LOGINS.holder.login }))
    .body;
  const concerned = await openApps(DEMO_LOGINS.holder, 25);
  const bystander = await openApps(DEMO_LOGINS.noReimbursement, 1);

  await importCsv('contracts', `id,segment,planId,status\nnobody,group,${plan.id},active\n`);
  await importCsv(
    'contracts',
    `id,segment,planId,status,number\n${contract.id},group,${plan.id},active,77\n`,
  );
  await importCsv('plans', `id,name,reimbursementCovered\n${plan.id},Pleno Mais,sim\n`);
  await vi.waitFor(() => expect(concerned).toHaveBeenCalledTimes(50), 20_000);
  expect(bystander).not.toHaveBeenCalled();
});

/** Copies every table, and gives the statement that puts the copies and the sequences back, as a restore does. */
async function backUp() {
  const forEachTable = (statement) => `
    for item in select attrelid::regclass as name, string_agg(quote_ident(attname), ', ') as columns
      from pg_attribute join pg_tables on attrelid = format('%I.%I', schemaname, tablename)::regclass
      where schemaname = 'public' and attnum > 0 and not attisdropped and attgenerated = '' group by attrelid
    loop execute format('${statement}', item.name, item.columns); end loop;`;
  const block = (body) => `do $$ declare item record; begin ${body} end $$`;
  await run(
    block(`create schema saved; ${forEachTable('create table saved.%1$s as table %1$s')}
      create table saved.sequences as select sequencename::text, last_value from pg_sequences where schemaname = 'public';`),
  );
  return block(`set local session_replication_role = replica;
    ${forEachTable('delete from %1$s; insert into %1$s (%2$s) overriding system value select %2$s from saved.%1$s')}
    perform setval(sequencename, last_value) from saved.sequences;`);
}

// Few values, so that records often return to a state that a phone has seen.
const WRITES = {
  contract: (n) => `update contracts set status = '${['active', 'suspended', 'active'][n]}'`,
  otherPlan: (n) =>
    `update contracts set plan_id = (select id from plans order by id offset ${n % 2} limit 1)`,
  plan: (n) => `update plans set cap_centavos = ${n + 1}00000`,
  name: (n) => `update members set social_name = 'Nome ${n}' where id = 'marina'`,
  family: (n) => `update members set holder_id = '${n ? 'marina' : 'joao'}' where id = 'rafael'`,
  leaving: (n) =>
    `update members set ended_on = ${n ? `'${addDays(today(), n)}'` : null} where id = 'rafael'`,
  procedures: (n) => `update coverage set name = procedure_code || ' ${n}'`,
  term: (n) =>
    n
      ? `insert into glossary values ('${n}', 'Termo', 'Texto', '{}') on conflict do nothing`
      : `delete from glossary where term = 'Termo'`,
  dentists: (n) =>
    `update providers set name = 'Clínica ${n}' where id in (select provider_id from treatments)`,
  treatments: (n) => `update treatments set status = '${['authorized', 'cancelled', 'completed'][n]}'`,
  sameVersion: (n) => `update requests set provider_name = 'Dentista ${n}'`,
  read: (n) => `update notifications set read = id % 3 = ${n}`,
};

const write = fc.tuple(fc.constantFrom(...Object.keys(WRITES)), fc.nat(2));
const step = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.constant('write'), write) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('ask'), fc.subarray([...KEPT_SUBJECTS])) },
  fc.tuple(fc.constant('writeWhileAsking'), write),
  fc.tuple(fc.constant('commitLate'), write),
  fc.tuple(fc.constant('fileAndReview'), fc.constantFrom('marina', 'rafael')),
  fc.tuple(fc.constant('passDays'), fc.constantFrom(1, 3)),
  fc.tuple(fc.constant('restore')),
);

test('no change is missed, whatever is written, in whatever order it commits, through restores and new days', async () => {
  const restore = await backUp();
  onTestFinished(() => run(restore));
  // The phones live through every run, so each run's first restore is one more change for them.
  const phones = [holdersPhone(), phoneOf(dependent, DEMO_LOGINS.dependent.login)];
  const askAll = (subjects?) => Promise.all(phones.map((phone) => phone.ask(subjects)));
  const actions = {
    write: ([name, n]) => run(WRITES[name](n)),
    ask: askAll,
    writeWhileAsking: (change) =>
      Promise.all([askAll(), holder.call('GET /health').then(() => actions.write(change))]),
    /** A write that starts first and commits last. The embedded database runs one transaction at a time. */
    commitLate: ([name, n]) =>
      context.db.transaction(async (tx) => {
        await tx.execute(sql.raw(WRITES[name](n)));
        if (!context.database.pool) return;
        await actions.write([name === 'read' ? 'plan' : 'read', n]);
        await askAll();
      }),
    fileAndReview: async (memberId) => review((await holder.file({ memberId })).body),
    passDays,
    restore: () => run(restore),
  };
  const property = fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 8 }), async (steps) => {
    await run(restore);
    for (const [action, value] of steps) await actions[action](value);
    for (const phone of phones) await phone.expectUpToDate();
  });
  await fc.assert(property, { seed: 2027, numRuns: 30, endOnFailure: true });
});

test.skipIf(context.database.pool)('a change that comes with the date alone is sent', async () => {
  await run(WRITES.leaving(1));
  const phone = holdersPhone();
  await phone.ask();
  passDays(1);
  expect(await phone.ask()).toEqual([]);
  passDays(1);
  expect(await phone.ask()).toEqual(['membership', 'requests']);
});
