import { MAX_IMPORT_BYTES } from '@dental/domain/wire/imports';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { counts, csvOf, dependentOf, fault, openOffice, person, tableOf } from './office';
import { workbookOf } from './workbooks';

const { send, stored } = await openOffice();

const HEADER = 'id,cpf,name,birthDate,role,holderId,contractId,cardNumber,validUntil,cep';
const HOLDER = 'M1,00000010154,José Álvaro,1990-12-31,holder,,C1,900100,2027-12-31,04022020';
const DEPENDENT = 'M2,00000010235,Conceição,2010-03-04,dependent,M1,C1,900101,2027-12-31,04022020';
const CLEAN = [HEADER, HOLDER, DEPENDENT].join('\n');
const FROM_AN_OFFICE = [
  'Relação de beneficiários',
  '',
  'CÓDIGO;CPF;Nome;Data de Nascimento;Tipo;Titular;Contrato;Carteirinha;Validade;CEP;Obs.',
  'M1;10154; José  Álvaro ;31/12/1990;Titular;M1;C1;900100;31/12/2027;4022020;"a;b\nc ""d"""',
  ';;;;',
  'M2;000.000.102-35;"Conceição" ;4/3/2010;DEPENDENTE;M1;C1;900101;31/12/2027 00:00;04022-020;',
].join('\r\n');

await send('members', CLEAN);

describe('text', () => {
  test.each([
    ['utf-8', false],
    ['utf-8', true],
    ['windows-1252', false],
    ['utf-16le', true],
    ['utf-16be', true],
    ['utf-16le', false],
  ])(
    "an office's file in %s (BOM: %s) equals the clean one, however late its first accent",
    async (encoding, addBOM) => {
      for (const titles of ['', `${'a'.repeat(9999)}\r\n`.repeat(30)])
        expect(
          await send('members', iconv.encode(titles + FROM_AN_OFFICE, encoding, { addBOM })),
        ).toMatchObject(counts(0, 0, 2));
    },
  );

  test.each([
    ['a title that starts like a bitmap', `BM Odonto\n${CLEAN}`],
    ['a title that starts like a program', `MZ Saúde\n${CLEAN}`],
    ['bars', CLEAN.replaceAll(',', '|')],
    ["sqlcmd's rule and count", [HEADER, '--,---,----', HOLDER, DEPENDENT, '', '(2 rows affected)', '']],
    [
      "psql's rule and count",
      [HEADER, '---+---', HOLDER, DEPENDENT, '(2 linhas)'].join('\n').replaceAll(',', ' | '),
    ],
    ['a count and a time', `${CLEAN}\n(2 linha(s) afetadas)\n\nCompletion time: 2027-01-06T10:00:00\n\x1a`],
    ['the header on each page', [HEADER, HOLDER, HEADER, DEPENDENT]],
    [
      'a header of two rows',
      [
        'ID,Pessoa,,,Tipo,Titular,Contrato,Carteirinha,Validade,Endereço',
        ',CPF,Nome,Nascimento,,ID,,,,CEP',
        HOLDER,
        DEPENDENT,
      ],
    ],
  ])('a file with %s equals the clean one', async (_, file) => {
    expect(await send('members', file)).toMatchObject({ ...counts(0, 0, 2), ignoredColumns: [] });
  });

  const withNotes = (...notes) => notes.map((complement) => person({ complement }));

  test.each(['plano "top"', '"fundos"', '"A" e B', ''])(
    'a stray quote swallows no row, with %s further on',
    async (later) => {
      const five = withNotes('"ver com o RH', '', '', later, 'casa');
      expect(await send('members', csvOf(...five))).toMatchObject(counts(5, 0, 0));
      expect((await stored(five[0])).complement).toBe('"ver com o RH');
    },
  );

  test.each([[['"ver com o RH', '']], [['"ver; com o RH']]])(
    'two stray quotes that pair up after %j are named',
    async (notes) => {
      const { rows } = await send('members', csvOf(...withNotes(...notes, 'tela de 15"', '')));
      expect(rows).toMatchObject([fault(2, '', /swallowing/)]);
    },
  );

  test('a file cut in its last row is refused', async () => {
    const contacts = { street: '"Rua Pelotas"', email: 'a@example.test', complement: '"casa 2"' };
    const file = csvOf(person(contacts), person(contacts));
    for (const [rest, cause] of [
      [';a@ex', /cut short/],
      ['ample.test', /cut short/],
      ['otas"', /quote/],
      [' 2"', /quote/],
    ])
      expect((await send('members', file.slice(0, file.lastIndexOf(rest)))).rows).toMatchObject([
        fault(3, '', cause),
      ]);
  });

  test('rows may all leave out their last empty cells', async () => {
    const file = ['id;term;definition;related', 'a;Um;Primeiro', 'b;Dois;Segundo', ''];
    expect(await send('glossary', file)).toMatchObject(counts(2, 0, 0));
  });

  test('with bars, a list of values shifts no column unnoticed', async () => {
    const file = (list) => ['id|type|name|specialties|complement', `D1|clinic|Sé|${list}|`];
    expect((await send('providers', file('Endodontia|Ortodontia'))).rows).toMatchObject([
      fault(2, '', /quotes/),
    ]);
    expect(await send('providers', file('"Endodontia|Ortodontia"'))).toMatchObject(counts(1, 0, 0));
  });

  test.each(['cp850', 'cp860', 'macintosh'])('%s is refused as garbled', async (encoding) => {
    for (const name of ['José Conceição', 'Antônio Simões', 'JOSÉ DA CONCEIÇÃO', 'André', 'Márcia'])
      expect(
        (await send('members', iconv.encode(csvOf(person({ name })), encoding))).rows,
        name,
      ).toMatchObject([fault(2, 'name', /garbled/)]);
  });

  test.each([
    ['DOS', (file) => iconv.encode(file, 'cp850')],
    ['UTF-8 read as Windows-1252', (file) => iconv.decode(Buffer.from(file), 'windows-1252')],
  ])('one accent is enough to tell %s', async (_, garble) => {
    const names = ['Luís', 'Otávio', 'Tomás', 'INÊS', 'GUIMARÃES', 'MÜLLER', 'Ênio', 'ANTÔNIO', 'Loja nº 2'];
    const { rows } = await send('members', garble(csvOf(...names.map((name) => person({ name })))));
    expect(rows).toMatchObject(names.map((_name, at) => fault(at + 2, 'name', /garbled/)));
  });
});

describe('cells', () => {
  test.each([
    [
      'socialName',
      ['-', '—', '---', 'N/A', 'n/d', 'NULL', '(null)', '\\N', 'nan', 'Não informado', '.'],
      null,
    ],
    ['socialName', ['Sem nome social', 'XXX', 'N/C', 'NAO DECLARADO', 'não há', 'sem informacao'], null],
    ['email', ['-', 'sem e-mail', 'não possui'], null],
    ['cep', ['00000-000', '00000000'], null],
    ['cardNumber', ['731483.0'], '731483'],
    ['mobile', ['(  )     -    ', '(00) 00000-0000'], null],
    ['endedOn', ['0000-00-00', '  /  /    ', '31/12/9999'], null],
    ['socialName', ['Nan'], 'Nan'],
    ['complement', ['desça à loja Kjær 👩‍🔧'], 'desça à loja Kjær 👩‍🔧'],
    ['name', ['JOÃO D’ÁVILA “JÔ” GONÇALVES MÜLLER'], 'JOÃO D’ÁVILA “JÔ” GONÇALVES MÜLLER'],
    ['name', ['JOSé KÖHLER NICOLÒ Öztürk'], 'JOSé KÖHLER NICOLÒ Öztürk'],
    ['name', ['IRMÃ\u00a0Ana\u00a0da\u00a0Silva\u00a0'], 'IRMÃ Ana da Silva'],
    ['number', ['S/N'], 'S/N'],
    ['number', ['="000451"', '"=""000451"""', "'000451", '´000451', '=“000451”', '\t000451'], '000451'],
    ['mobile', ['+55 011 98765-4321', "'+55 11 98765–4321"], '11987654321'],
    [
      'birthDate',
      [
        '19901231',
        '19901231.0',
        '31121990',
        '31DEC1990:00:00:00',
        '1990-12-31 02:00:00 GMT',
        '1990-12-31T02:00:00.000Z',
        '1990-12-31 02:00:00+00',
        '1990-12-31T00:00:00-02:00',
        '1990-12-31T03:00:00Z',
        '1990-12-31T00:00:00Z',
      ],
      '1990-12-31',
    ],
    ['validUntil', ['31/12/27', '2028-01-01T02:59:59.999Z', '2027-12-31T23:59:59-04:00'], '2027-12-31'],
  ])('%s written as %j is %j', async (field, spellings, value) => {
    const people = spellings.map((cell) => person({ [field]: cell }));
    expect(await send('members', csvOf(...people))).toMatchObject(counts(people.length, 0, 0));
    for (const one of people) expect((await stored(one))[field], one[field]).toBe(value);
  });

  test.each([
    ['cardNumber', '1,23E+15', /scientific/],
    ['birthDate', '06/01/25', /four digits/],
    ['coverageStart', '01/03/98', /four digits/],
    ['endedOn', '1900-01-01', /before the birth/],
    ['status', 'suspenso', /active or cancelled/],
    ['socialName', '0', /not a name/],
    ['socialName', 'Não', /not a name/],
    ['cardNumber', '0', /not all zeros/],
    ['city', '=I2', /formula/],
    ['city', "='Plan 1'!I2", /formula/],
    ['email', 'joao..silva@example.test', /e-mail/],
    ['name', '-', /Fill in/],
  ])('%s written as %j is refused', async (field, cell, cause) => {
    expect((await send('members', csvOf(person({ [field]: cell })))).rows).toMatchObject([
      fault(2, field, cause),
    ]);
  });

  test('numbers are the same however a spreadsheet or a database shows them', async () => {
    const header = 'id;planId;procedureCode;name;category;waitingDays;reimbursable;referenceValueBRL';
    const sendAs = (code, amount) =>
      send('coverage', [header, `V1;P1;${code};Consulta;Geral;0;sim;${amount}`]);
    expect(await sendAs('81000030', '1290.5')).toMatchObject(counts(1, 0, 0));
    for (const amount of ['1.290,50', '1290.5000', '1290,500', '1.290,5000', '1290.4999999999998'])
      expect(await sendAs('81.000.030', amount), amount).toMatchObject(counts(0, 0, 1));
    expect((await sendAs('81000030', '1290.5049')).status).toBe(422);
    expect(
      (await send('coverage', [header, 'V1;P1;81000030;Consulta;Geral;30.000;sim;1'])).rows,
    ).toMatchObject([fault(2, 'waitingDays', /whole number/)]);

    const sendPlan = (number) =>
      send('plans', ['id;nome;reembolso;teto;registro ANS', `P1;Pleno;sim;1850.0000;${number}`]);
    expect((await sendPlan('499999990')).fields).toMatchObject([{ field: 'ansProductNumber', changed: 1 }]);
    for (const shown of ['499999990.0', '499.999.990', '499 999 990'])
      expect(await sendPlan(shown)).toMatchObject(counts(0, 0, 1));
  });
});

describe('workbooks', () => {
  const sendSheet = (sheet, options?) => send('members', workbookOf([sheet], options));

  test('one with numbers and dates equals the clean file, unless it lost digits', async () => {
    const day = (date) => ({ value: new Date(date), format: 'dd/mm/yyyy' });
    const start = ['M1', 10154, 'José Álvaro', day('1990-12-31'), 'titular', null, 'C1'];
    const withCard = (card) =>
      writeWorkbook([HEADER.split(','), [...start, card, day('2027-12-31'), 4022020]]).toBuffer();
    expect(await send('members', await withCard(900100))).toMatchObject(counts(0, 0, 1));
    expect((await send('members', await withCard(1234567890123450))).rows).toMatchObject([
      fault(2, 'cardNumber', /lost digits/),
    ]);
  });

  test.each([{ prefix: 'ns2' }, { main: 'workbook2.xml' }])('one written with %j opens', async (options) => {
    expect(await sendSheet({ rows: tableOf(person()) }, options)).toMatchObject(counts(1, 0, 0));
  });

  test('every sheet of members is read, each by its own header, and the others are named', async () => {
    const holder = person({ email: 'titular@example.test' });
    const dependent = dependentOf(holder, { city: 'Recife' });
    const withDependents = (rows) =>
      send(
        'members',
        workbookOf([
          { name: 'Leia-me', rows: [['Preencha as duas abas']] },
          { name: 'Titulares', rows: tableOf(holder) },
          { name: 'Dependentes', rows },
          { name: 'Antigos', rows: tableOf(person()), state: 'hidden' },
          { name: 'Vazia', rows: [] },
        ]),
      );
    const { validUntil, ...undated } = dependent;
    expect((await withDependents(tableOf({ ...undated, cpf: holder.cpf }))).rows).toMatchObject([
      { sheet: 'Dependentes', ...fault(1, 'validUntil', /missing/) },
      { sheet: 'Dependentes', ...fault(2, 'cpf', /row 2 \(Titulares\)/) },
    ]);
    expect(await withDependents(tableOf(dependent))).toMatchObject({
      ...counts(2, 0, 0),
      ignoredSheets: ['Leia-me', 'Antigos'],
    });
    expect(await stored(dependent)).toMatchObject({ holderId: holder.id, city: 'Recife', email: null });
  });

  test('CDATA, a saved result and a format of zeros are read as shown', async () => {
    const one = person({
      cardNumber: { style: 1, xml: '<v>731482</v>' },
      number: { style: 2, xml: '<v>7</v>' },
      street: '<![CDATA[Rua A & B]]> &amp; C',
      city: { type: 'str', xml: '<f>Z9</f><v>Recife</v>' },
      district: { type: 'str', xml: '<f>""</f><v></v>' },
    });
    await sendSheet({ rows: tableOf(one) }, { formats: ['0000\\ 0000\\ 0000', '"L0-"000'] });
    expect(await stored(one)).toMatchObject({
      cardNumber: '000000731482',
      number: 'L0-007',
      street: 'Rua A & B & C',
      city: 'Recife',
      district: null,
    });
  });

  test.each(['00000;@', '00000;\\-0;;@', '##\\ 00000'])('the format %s keeps its zeros', async (format) => {
    const one = person({ number: { style: 1, xml: '<v>7</v>' } });
    await sendSheet({ rows: tableOf(one) }, { formats: [format] });
    expect((await stored(one)).number).toBe('00007');
  });

  test.each([{ xml: '<f>I2</f>' }, { xml: '<f>I2</f><v/>' }, { type: 'str', xml: '<f t="shared" si="0"/>' }])(
    'the formula %j, with no result, is no blank',
    async (city) => {
      expect((await sendSheet({ rows: tableOf(person({ city })) })).rows).toMatchObject([
        fault(2, 'city', /no saved result/),
      ]);
    },
  );

  test("a city merged over two rows is each row's, and one merged over two columns is refused", async () => {
    const two = [person({ city: 'Recife', district: null }), person({ city: null, district: null })];
    expect((await sendSheet({ rows: tableOf(...two), merges: ['J2:K2'] })).rows).toMatchObject([
      fault(2, 'district', /merged/),
    ]);
    await sendSheet({ rows: tableOf(...two), merges: ['J2:J3'] });
    expect(await stored(two[1])).toMatchObject({ city: 'Recife', district: null });
  });

  test('a header may be merged over two rows', async () => {
    const one = person({ Logradouro: 'Rua Nova', Cidade: 'Recife' });
    const [titles, cells] = tableOf(one);
    const rows = [
      [...titles.slice(0, 9), 'Endereço'],
      titles.map((title, at) => (at < 9 ? null : title)),
      cells,
    ];
    const merges = [...[...'ABCDEFGHI'].map((column) => `${column}1:${column}2`), 'J1:K1'];
    expect(await sendSheet({ rows, merges })).toMatchObject(counts(1, 0, 0));
    expect(await stored(one)).toMatchObject({ street: 'Rua Nova', city: 'Recife' });
  });
});

test('what is too large, or no table, is refused for what it is', async () => {
  const swollen = zipSync({ 'xl/worksheets/sheet1.xml': strToU8(' '.repeat(30e6)) });
  expect((await send('plans', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'))).status).toBe(413);
  expect((await send('plans', swollen)).status).toBe(413);
  expect((await send('plans', swollen.subarray(0, 500))).status).toBe(415);
  expect((await send('plans', '%PDF-1.7\n')).status).toBe(415);
  expect((await send('plans', '')).rows).toMatchObject([fault(1, '', /no rows/)]);
  expect((await send('plans', Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)))).status).toBe(415);
  for (const page of [
    '<html><body><table><tr><td>id</td></tr></table>',
    '\n<TABLE border=1>',
    '<?xml version="1.0"?><Workbook><ss:Table/></Workbook>',
  ])
    expect(await send('plans', page)).toMatchObject({ status: 415, message: expect.stringMatching(/HTML/) });
});
