import { addDays, dayOf } from '@dental/domain/input/dates';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { endLastImport } from '../../src/db/imports/last';
import { notifications } from '../../src/db/schema/notifications';
import { counts, csvOf, dependentOf, fault, openOffice, person } from './office';

const { server, send, stored, signInAs, asAdmin } = await openOffice();

const load = (...people) => send('members', csvOf(...people));
const loadClearing = (...people) => send('members', csvOf(...people), '?clearBlanks=true');
const fieldsWith = (fate, { fields }) => fields.filter((counted) => counted[fate]).map(({ field }) => field);
const yesterday = () => addDays(dayOf(Date.now()), -1);

const HOME = {
  cep: '04022020',
  street: 'Rua Pelotas',
  number: '120',
  complement: 'conj. 31',
  district: 'Vila Mariana',
  city: 'São Paulo',
  uf: 'SP',
};
const NEW_HOME = { street: 'Rua Nova', number: '900', city: 'Recife' };

test('a dry run saves nothing, and says what the import then does', async () => {
  const holder = person();
  const file = csvOf(dependentOf(holder), holder);
  const checked = await send('members', file, '?dryRun=true');
  expect(checked).toMatchObject({ ...counts(2, 0, 0), omitted: 0 });
  expect(await send('members', file)).toEqual(checked);
  expect(await load({ ...holder, name: 'Outro Nome' })).toMatchObject({
    ...counts(0, 1, 0),
    omitted: 1,
    fields: [{ field: 'name', changed: 1, cleared: 0, blank: 0, own: 0 }],
  });
});

describe('faults', () => {
  const [holder, newcomer] = [person(), person()];
  const dependent = dependentOf(holder);

  test.each([
    ['cpf', /cannot change/, { ...holder, cpf: person().cpf }],
    ['cpf', /already on row 2/, person({ cpf: newcomer.cpf })],
    ['cpf', /belongs to the record/, person({ cpf: holder.cpf })],
    ['cardNumber', /already on row 2/, person({ cardNumber: newcomer.cardNumber.replace('0', ' 0') })],
    ['cardNumber', /belongs to the record/, person({ cardNumber: holder.cardNumber })],
    ['cardNumber', /already on row 2/, person({ cardNumber: `00.${newcomer.cardNumber}` })],
    ['cardNumber', /belongs to the record/, person({ cardNumber: holder.cardNumber.replace('0', '-0') })],
    ['contractId', /dependents/, { ...holder, contractId: 'C2' }],
    ['holderId', /another contract/, { ...dependent, contractId: 'C2' }],
    ['holderId', /No holder/, dependentOf(dependent)],
    ['contractId', /No contract/, person({ contractId: 'C9' })],
  ])('one in "%s" (%s) is named, and nothing is saved', async (column, cause, faulty) => {
    await load(holder, dependent);
    expect(await load(newcomer, faulty)).toMatchObject({ status: 422, rows: [fault(3, column, cause)] });
    expect(await stored(newcomer)).toBeUndefined();
  });

  test('all come in one answer, and a missing column has the name that the page shows', async () => {
    const first = person({ cpf: '123' });
    const people = [
      first,
      dependentOf(first),
      person({ role: 'dependent', birthDate: 'ontem', contractId: 'C9', cardNumber: first.cardNumber }),
    ];
    const { rows } = await send(
      'members',
      csvOf(...people.map(({ validUntil, ...cells }) => cells)),
      '',
      'pt-BR',
    );
    expect(rows.map(({ row, column }) => `${row} ${column}`)).toEqual([
      '1 Validade',
      '2 cpf',
      '4 birthDate',
      '4 holderId',
      '4 cardNumber',
      '4 contractId',
    ]);
  });
});

test('two members may swap cards, and a card that lost its zeros stays', async () => {
  const [one, other] = [person({ cardNumber: '000451' }), person()];
  await load(one, other);
  expect(await load({ ...one, cardNumber: '451' })).toMatchObject(counts(0, 0, 1));
  expect(
    await load({ ...one, cardNumber: other.cardNumber }, { ...other, cardNumber: '000451' }),
  ).toMatchObject(counts(0, 2, 0));
});

test('blank cells clear values only when asked to, and absent columns never do', async () => {
  const one = person();
  const filled = { coverageStart: '2025-03-01', city: 'Recife', email: 'ana@example.test' };
  const blanks = { ...one, coverageStart: '', city: '', email: '-' };
  await load({ ...one, ...filled, socialName: 'Ana' });

  const kept = await load(blanks);
  expect(kept).toMatchObject(counts(0, 0, 1));
  expect(fieldsWith('blank', kept)).toEqual(Object.keys(filled));
  expect(await stored(one)).toMatchObject(filled);

  expect(fieldsWith('cleared', await loadClearing(blanks))).toEqual(Object.keys(filled));
  expect(await stored(one)).toMatchObject({
    coverageStart: null,
    city: null,
    email: null,
    socialName: 'Ana',
  });
});

test('with neverClear, neither a new address nor a return clears a value', async () => {
  const one = person();
  await load({ ...one, ...HOME, endedOn: '2026-01-31' });
  for (const [cells, cleared] of [
    [NEW_HOME, /complement \(1\)/],
    [{ status: 'ativo' }, /endedOn \(1\)/],
  ])
    expect(await send('members', csvOf({ ...one, ...cells }), '?neverClear=true')).toMatchObject({
      status: 409,
      message: expect.stringMatching(cleared),
    });
  expect(await stored(one)).toMatchObject({ ...HOME, endedOn: '2026-01-31' });
});

test('a file cut inside its last cell is refused, and the same value is taken when its line ends', async () => {
  const file = csvOf(person({ email: 'ana@example.com.br' }));
  await send('members', file);
  const cut = file.slice(0, -'.br'.length);
  expect((await send('members', cut)).rows).toMatchObject([fault(2, 'email', /cut short/)]);
  expect(await send('members', `${cut}\n(1 row affected)`)).toMatchObject(counts(0, 1, 0));
});

describe('an address is one value', () => {
  test('one that the member edited stays whole', async () => {
    const one = person();
    await load({ ...one, ...HOME });
    await (
      await signInAs(one)
    )(`PATCH /members/${one.id}`, { number: '77' });
    const report = await loadClearing({ ...one, ...NEW_HOME, complement: '', validUntil: '2098-12-31' });
    expect(fieldsWith('own', report)).toEqual(['street', 'number', 'complement', 'city']);
    expect(await stored(one)).toMatchObject({ ...HOME, number: '77', validUntil: '2098-12-31' });
  });

  test.each([
    [
      'another replaces it whole',
      NEW_HOME,
      { ...NEW_HOME, cep: null, complement: null, district: null, uf: null },
    ],
    ['a piece of another waits for a yes', { city: 'Recife' }, HOME],
    [
      'a correction keeps the rest',
      { street: 'RUA PELOTAS', number: '120', cep: '04012000' },
      { ...HOME, street: 'RUA PELOTAS', cep: '04012000' },
    ],
  ])('%s', async (_, given, expected) => {
    const one = person();
    await load({ ...one, ...HOME });
    const report = await load({ ...one, ...given });
    expect(await stored(one)).toMatchObject(expected);
    expect(fieldsWith('blank', report).includes('street')).toBe(expected === HOME);
  });
});

describe('leaving and moving', () => {
  test('a date or a status ends a member, the check names them, and "ativo" takes them back', async () => {
    const [dated, cancelled, staying] = [person(), person(), person()];
    await load(dated, cancelled, staying);
    const row = (one, date, status) => ({ ...one, 'Data de exclusão': date, Situação: status });
    const rows = [row(dated, '30/06/2026', ''), row(cancelled, '', 'Cancelada'), row(staying, '', 'ativo')];
    const ending = [
      { id: dated.id, endedOn: '2026-06-30' },
      { id: cancelled.id, endedOn: yesterday() },
    ];
    expect(await send('members', csvOf(...rows), '?dryRun=true')).toMatchObject({
      ...counts(0, 2, 1),
      ended: 2,
      ending,
    });
    await load(...rows);
    expect([await stored(dated), await stored(cancelled)]).toMatchObject(ending);

    expect(await load(row(dated, '', 'excluído'), row(cancelled, '', ''))).toMatchObject(counts(0, 0, 2));
    await load(row(cancelled, '', 'ativo'));
    expect((await stored(cancelled)).endedOn).toBeNull();
  });

  test('"cancelado" ends someone whose stored last day is still to come', async () => {
    const one = person();
    await load({ ...one, endedOn: '2098-01-01' });
    await load({ ...one, status: 'Cancelado a pedido' });
    expect((await stored(one)).endedOn).toBe(yesterday());
  });

  test("on a group contract, dependents who are left out follow their holder's last day", async () => {
    const holder = person();
    const [child, student, gone, staying] = ['', '2098-01-01', '2025-01-31', ''].map((endedOn) =>
      dependentOf(holder, { endedOn }),
    );
    const lastDays = () =>
      Promise.all([child, student, gone, staying].map(async (one) => (await stored(one)).endedOn));
    await load({ ...holder, endedOn: '' }, child, student, gone, staying);

    const report = await load({ ...holder, endedOn: '2026-06-30' }, staying);
    expect(report).toMatchObject({ ...counts(0, 3, 1), ended: 3 });
    expect(report.ending.map(({ id }) => id).sort()).toEqual([holder.id, child.id, student.id].sort());
    expect(await lastDays()).toEqual(['2026-06-30', '2026-06-30', '2025-01-31', null]);

    await load({ ...holder, endedOn: '2026-07-31' });
    expect(await lastDays()).toEqual(['2026-07-31', '2026-07-31', '2025-01-31', null]);
    await load({ ...holder, status: 'ativo' });
    expect(await lastDays()).toEqual([null, null, '2025-01-31', null]);
  });

  test('on an individual contract, dependents outlast their holder', async () => {
    await send('contracts', ['id,segment,planId,status', 'C3,individual,P1,active']);
    const holder = person({ contractId: 'C3' });
    await load(holder, dependentOf(holder, { contractId: 'C3' }));
    expect(await load({ ...holder, status: 'óbito' })).toMatchObject({ ...counts(0, 1, 0), ended: 1 });
  });

  test("a dependent moves to another family, then heads their own, and leaves each holder's sight", async () => {
    const [first, second] = [person(), person({ contractId: 'C2' })];
    const mover = dependentOf(first);
    await load(first, second, mover);
    const calls = [await signInAs(first), await signInAs(second)];
    const sight = () =>
      Promise.all(calls.map(async (call) => (await call(`GET /members/${mover.id}/coverage`)).status));
    expect(await sight()).toEqual([200, 404]);
    await load({ ...mover, holderId: second.id, contractId: 'C2' });
    expect(await sight()).toEqual([404, 200]);
    await load({ ...mover, role: 'holder', holderId: '' });
    expect(await sight()).toEqual([404, 404]);
  });

  test('a dependent who has left does not hold their holder back', async () => {
    const holder = person();
    const gone = dependentOf(holder, { endedOn: '2026-01-31' });
    await load(holder);
    await load(gone);
    expect(await load({ ...holder, contractId: 'C2' })).toMatchObject(counts(0, 1, 0));
    expect(await load(gone)).toMatchObject(counts(0, 0, 1));
  });

  test('a procedure is taken out of a plan, and put back', async () => {
    const one = person();
    await load(one);
    const call = await signInAs(one);
    const listedAfter = async (covered) => {
      await send('coverage', [
        'id;planId;procedureCode;name;category;waitingDays;reimbursable;Coberto',
        `V1;P1;81000030;Consulta;Geral;0;sim;${covered}`,
      ]);
      return (await call(`GET /members/${one.id}/coverage`)).body.items.length;
    };
    for (const [covered, listed] of [
      ['', 1],
      ['não', 0],
      ['', 0],
      ['sim', 1],
      ['excluído', 0],
    ])
      expect(await listedAfter(covered)).toBe(listed);
  });
});

test('providers may lack coordinates, lose them on moving, and cannot lie abroad', async () => {
  const header = 'id;type;name;cro;lat;lng;city;cep';
  const file = [
    header,
    'D1;clinic;Sé;;-23,55;-46,63;São Paulo;',
    'D2;dentist;Ana;CRO/SP n.º 12.345;;;Ji-Paraná;76900-058',
  ];
  expect(await send('providers', file)).toMatchObject({ ...counts(2, 0, 0), withoutCoordinates: 1 });
  const one = person();
  await load(one);
  const call = await signInAs(one);
  for (const query of ['city=ji-parana', 'cep=76900058', 'q=ana'])
    expect((await call(`GET /providers?${query}`)).body.items).toMatchObject([
      { id: 'D2', cro: 'CRO-SP 12345' },
    ]);
  expect(await send('providers', [header, 'D1;clinic;Sé;;;;Recife;'])).toMatchObject({
    updated: 1,
    withoutCoordinates: 1,
  });
  expect(
    (await send('providers', [...file, 'D3;clinic;Rio;;22,9;-43,2;;', 'D4;clinic;Rio;;-22,9;;;'])).rows,
  ).toMatchObject([fault(4, 'lat', /outside Brazil/), { row: 5, column: 'lng' }]);
});

describe('treatments', () => {
  async function treat() {
    const holder = person();
    const patient = dependentOf(holder);
    await load(holder, patient);
    await send('providers', ['id;type;name', 'D9;clinic;Sorriso']);
    const id = `T-${patient.id}`;
    const facts = {
      id,
      memberId: patient.id,
      providerId: 'D9',
      procedures: '81000030|85100196:36',
      startedAt: '01/03/2025',
    };
    return {
      family: [holder.id, patient.id].sort(),
      sendAs: (status, cells?) => send('treatments', csvOf({ ...facts, status, ...cells })),
      edit: (status) => asAdmin(`POST /staff/treatments/${id}/status`, { status }),
      read: async () => (await asAdmin(`GET /staff/members/${patient.id}/treatments`)).body.items[0],
      notified: async () =>
        (await server.context.db.select().from(notifications).where(eq(notifications.refId, id)))
          .map(({ memberId }) => memberId)
          .sort(),
    };
  }

  test('only a newer status of a known one notifies, the holder too', async () => {
    const { sendAs, notified, family } = await treat();
    expect(await sendAs('authorized', { updatedAt: '10/03/2025' })).toMatchObject(counts(1, 0, 0));
    expect(await sendAs('cancelled', { updatedAt: '05/03/2025' })).toMatchObject({
      ...counts(0, 0, 1),
      outdated: 1,
    });
    expect(await notified()).toEqual([]);
    expect(await sendAs('completed', { updatedAt: '20/03/2025' })).toMatchObject(counts(0, 1, 0));
    expect(await sendAs('completed', { updatedAt: '20/03/2025' })).toMatchObject(counts(0, 0, 1));
    expect(await notified()).toEqual(family);
  });

  test.each([{}, { updatedAt: dayOf(Date.now()) }])(
    "with %j, the same file leaves an agent's edit, and news replaces it",
    async (date) => {
      const { sendAs, edit, read } = await treat();
      await sendAs('authorized', date);
      await edit('in_progress');
      expect(await sendAs('authorized', date)).toMatchObject({ ...counts(0, 0, 1), outdated: 1 });
      await sendAs('authorized', { ...date, procedures: '81000030' });
      expect(await read()).toMatchObject({ status: 'in_progress', procedures: [{ status: 'in_progress' }] });
      expect(await sendAs('completed', date)).toMatchObject(counts(0, 1, 0));
      expect(await sendAs('completed', date)).toMatchObject(counts(0, 0, 1));
      expect((await read()).history.map(({ status }) => status)).toEqual([
        'authorized',
        'in_progress',
        'completed',
      ]);
    },
  );
});

test('rows that span many batches see each other, and a late fault saves none', async () => {
  const terms = Array.from({ length: 1200 }, (_, n) => `T${n};Termo ${n};Definição`);
  const file = ['id;term;definition', ...terms];
  expect((await send('glossary', [...file, terms[0]])).rows).toMatchObject([{ row: 1202, column: 'id' }]);
  expect(await send('glossary', file)).toMatchObject(counts(1200, 0, 0));
  const changed = file.with(700, 'T699;Outro;Definição').with(701, 'T700;Termo 700;Outra');
  expect(await send('glossary', changed)).toMatchObject(counts(0, 2, 1198));
  expect(await send('glossary', changed)).toMatchObject(counts(0, 0, 1200));

  const holder = person();
  expect(await load(...Array.from({ length: 600 }, () => dependentOf(holder)), holder)).toMatchObject(
    counts(601, 0, 0),
  );
});

test('the last import is on record with its outcome, and in the audit log with its file', async () => {
  const last = async () => (await asAdmin('GET /staff/imports/last')).body;
  await load(person());
  await send('plans', 'id', '?dryRun=true');
  expect(await last()).toMatchObject({
    kind: 'members',
    fileName: 'relação.csv',
    isRunning: false,
    report: { created: 1 },
  });
  expect(
    (await asAdmin('GET /staff/audit')).body.items.find(({ action }) => action === 'import.run'),
  ).toMatchObject({
    target: 'members',
    details: { fileName: 'relação.csv', created: 1, updated: 0 },
  });

  await send('members', csvOf(person({ cpf: '1' })), '', 'pt-BR');
  expect(await last()).toMatchObject({
    report: null,
    refusal: { rows: [fault(2, 'cpf', /Check the 11 digits/)] },
  });

  // What a killed process leaves.
  await endLastImport(server.context.db, { refusal: null });
  expect(await last()).toMatchObject({ isRunning: false, report: null, refusal: null });
});
