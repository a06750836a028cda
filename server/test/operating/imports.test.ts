import { parseCpf } from '@dental/domain/input/identifiers';
import { MAX_IMPORT_BYTES } from '@dental/domain/wire/imports';
import { eq } from 'drizzle-orm';
import { zipSync, strToU8 } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { signIn } from '../../src/cli/signIn';
import { members } from '../../src/db/schema/members';
import { notifications } from '../../src/db/schema/notifications';
import { createMemberAccount } from '../../src/auth/accounts';
import { CPFS, makeStorage, PASSWORD, startLive } from '../access/install';
import { signInNewStaff } from '../access/visitors';

const HEADER = 'id,cpf,name,birthDate,role,holderId,contractId,cardNumber,validUntil,cep';
const HOLDER = 'M1,00000010154,José Álvaro,1990-12-31,holder,,C1,900100,2027-12-31,04022020';
const DEPENDENT = 'M2,00000010235,Conceição,2010-03-04,dependent,M1,C1,900101,2027-12-31,04022020';
const STRANGER = 'M3,00000010316,Ana,1980-01-01,holder,,C1,900102,2027-12-31,';
const FROM_AN_OFFICE = [
  'Relação de beneficiários',
  '',
  'CÓDIGO;CPF;Nome;Data de Nascimento;Tipo;Titular;Contrato;Carteirinha;Validade;CEP;Obs.',
  'M1;10154; José  Álvaro ;31/12/1990;Titular;M1;C1;900100;31/12/2027;4022020;"a;b"',
  ';;;;',
  'M2;000.000.102-35;Conceição;4/3/2010;DEPENDENTE;M1;C1;900101;31/12/2027 00:00;04022-020;',
].join('\r\n');

let storage, server, admin;

async function send(kind, content, query = '') {
  const body = new FormData();
  body.set('file', new Blob([Array.isArray(content) ? content.join('\n') : content]), 'file');
  const headers = { authorization: `Bearer ${admin.token}`, 'accept-language': 'en' };
  const response = await fetch(`${server.url}/staff/imports/${kind}${query}`, {
    method: 'POST',
    headers,
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

const madeUpCpf = (n) =>
  Array.from({ length: 100 }, (_, check) => String((300_000_000 + n) * 100 + check)).find(parseCpf);

const counts = (created, updated, unchanged) => ({ status: 200, created, updated, unchanged });

beforeAll(async () => {
  storage = await makeStorage();
  server = await startLive(storage.settings);
  admin = await signInNewStaff(server, 'admin');
  await send('plans', ['id;nome;reembolso;teto', 'P1;Pleno;sim;1.850,00']);
  await send('contracts', ['id,segment,planId,status', 'C1,group,P1,active', 'C2,group,P1,active']);
});

afterAll(() => server.close().then(storage.remove));

test('a dry run saves nothing, and a dependent may come before their holder', async () => {
  const file = [HEADER, DEPENDENT, HOLDER];
  expect(await send('members', file, '?dryRun=true')).toEqual(counts(2, 0, 0));
  expect(await send('members', file)).toEqual(counts(2, 0, 0));
  expect(await send('members', file)).toEqual(counts(0, 0, 2));
});

test.each(['utf-8', 'windows-1252', 'utf-16'])(
  "an office's file in %s equals the clean one",
  async (encoding) => {
    expect(await send('members', iconv.encode(FROM_AN_OFFICE, encoding))).toEqual(counts(0, 0, 2));
  },
);

test.each(['BM Odonto', 'MZ Saúde'])('a title of "%s" does not pass for a binary file', async (title) => {
  expect(await send('members', [title, HEADER, HOLDER])).toEqual(counts(0, 0, 1));
});

test('a workbook with numbers and dates equals the clean file, unless it lost digits', async () => {
  const day = (date) => ({ value: new Date(date), format: 'dd/mm/yyyy' });
  const withCard = (card) =>
    writeWorkbook([
      HEADER.split(','),
      [
        'M1',
        10154,
        'José Álvaro',
        day('1990-12-31'),
        'titular',
        null,
        'C1',
        card,
        day('2027-12-31'),
        4022020,
      ],
    ]).toBuffer();
  expect(await send('members', await withCard(900100))).toEqual(counts(0, 0, 1));
  expect((await send('members', await withCard(1234567890123450))).rows).toMatchObject([
    { row: 2, column: 'cardNumber' },
  ]);
});

test.each([
  ['cardNumber', /scientific/, HOLDER.replace('900100', '"1,23E+15"')],
  ['cpf', /cannot change/, HOLDER.replace('10154', '10405')],
  ['cpf', /already on row 2/, STRANGER.replace('M3', 'M4')],
  ['cpf', /belongs to the record with id M1/, HOLDER.replace('M1', 'M4')],
  ['contractId', /dependents/, HOLDER.replace('C1', 'C2')],
  ['holderId', /another contract/, DEPENDENT.replace('C1', 'C2')],
  ['contractId', /No contract/, DEPENDENT.replace('dependent,M1,C1', 'holder,,C9')],
  ['name', /Fill in/, HOLDER.replace('José Álvaro', '')],
  ['', /quote/, HOLDER.replace('José', '"José')],
])('a fault in "%s" (%s) is named, and nothing is saved', async (column, cause, line) => {
  expect(await send('members', [HEADER, STRANGER, line])).toMatchObject({
    status: 422,
    rows: [{ row: 3, column, message: expect.stringMatching(cause) }],
  });
  expect(await server.context.db.$count(members)).toBe(2);
});

test('a code that a spreadsheet showed as a number is the same code', async () => {
  const header = 'id;planId;procedureCode;name;category;waitingDays;reimbursable;referenceValueBRL';
  expect(await send('coverage', [header, 'V1;P1;81000030;Consulta;Geral;0;true;1290.5'])).toEqual(
    counts(1, 0, 0),
  );
  expect(await send('coverage', [header, 'V1;P1;81.000.030;Consulta;Geral;0;sim;1.290,50'])).toEqual(
    counts(0, 0, 1),
  );

  const sendPlan = (number) => send('plans', ['id;nome;reembolso;registro ANS', `P1;Pleno;sim;${number}`]);
  expect(await sendPlan('499999990')).toEqual(counts(0, 1, 0));
  for (const shown of ['499999990.0', '499.999.990', '499 999 990'])
    expect(await sendPlan(shown)).toEqual(counts(0, 0, 1));
});

test('what a member edited survives', async () => {
  const { db } = server.context;
  await db
    .update(members)
    .set({ cep: '01001000', editedFields: ['cep'] })
    .where(eq(members.id, 'M1'));
  expect(await send('members', [HEADER, HOLDER.replace('2027', '2028')])).toEqual(counts(0, 1, 0));
  expect(await db.select().from(members).where(eq(members.id, 'M1'))).toMatchObject([
    { cep: '01001000', validUntil: '2028-12-31' },
  ]);
});

test('providers may lack coordinates, but not lie abroad', async () => {
  const file = [
    'id;type;name;lat;lng;city;cep',
    'D1;clinic;Sé;-23,55;-46,63',
    'D2;dentist;Ana;;;Ji-Paraná;76900-058',
  ];
  expect(await send('providers', file)).toEqual({ ...counts(2, 0, 0), withoutCoordinates: 1 });
  await createMemberAccount(server.context, { cpf: CPFS.holder, password: PASSWORD });
  const member = await signIn(server.url, CPFS.holder, PASSWORD);
  for (const query of ['city=ji-parana', 'cep=76900058', 'q=ana'])
    expect((await server.call(`GET /providers?${query}`, member)).body.items).toMatchObject([{ id: 'D2' }]);
  expect((await send('providers', [...file, 'D3;clinic;Rio;22,9;-43,2'])).rows).toMatchObject([
    { row: 4, column: 'lat' },
  ]);
});

test('only a newer status of a known treatment notifies, the holder too', async () => {
  const notified = async () =>
    (await server.context.db.select().from(notifications)).map((one) => one.memberId).sort();
  const sendAs = (status, day) =>
    send('treatments', [
      'id,memberId,providerId,procedures,status,startedAt,updatedAt',
      `T1,M2,D1,81000030|85100196:36,${status},01/03/2025,${day}/03/2025`,
    ]);
  expect(await sendAs('authorized', 10)).toEqual(counts(1, 0, 0));
  expect(await sendAs('cancelled', 5)).toEqual({ ...counts(0, 0, 1), outdated: 1 });
  expect(await notified()).toEqual([]);
  expect(await sendAs('completed', 20)).toEqual(counts(0, 1, 0));
  expect(await sendAs('completed', 20)).toEqual(counts(0, 0, 1));
  expect(await notified()).toEqual(['M1', 'M2']);
});

test('rows that span many batches see each other, and a late fault saves none', async () => {
  const terms = Array.from({ length: 1200 }, (_, n) => `T${n};Termo ${n};Definição`);
  const file = ['id;term;definition', ...terms];
  expect((await send('glossary', [...file, terms[0]])).rows).toMatchObject([{ row: 1202, column: 'id' }]);
  expect(await send('glossary', file)).toEqual(counts(1200, 0, 0));
  expect(await send('glossary', file.with(700, 'T699;Outro;Definição'))).toEqual(counts(0, 1, 1199));

  const rowOf = (n, family) => `N${n},${madeUpCpf(n)},Pessoa,2000-01-01,${family},C1,${n},2027-12-31,`;
  const dependents = Array.from({ length: 600 }, (_, n) => rowOf(n + 1, 'dependent,N0'));
  expect(await send('members', [HEADER, ...dependents, rowOf(0, 'holder,')])).toEqual(counts(601, 0, 0));
});

test('what is too large, or no table, is refused', async () => {
  const swollen = zipSync({ 'xl/worksheets/sheet1.xml': strToU8(' '.repeat(30e6)) });
  expect((await send('plans', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'))).status).toBe(413);
  expect((await send('plans', swollen)).status).toBe(413);
  expect((await send('plans', swollen.subarray(0, 500))).status).toBe(415);
  expect((await send('plans', '%PDF-1.7\n')).status).toBe(415);
  expect((await send('plans', '')).status).toBe(422);
  expect((await send('plans', Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)))).status).toBe(415);
});
