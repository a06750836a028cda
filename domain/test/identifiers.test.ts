import { describe, expect, test } from 'vitest';
import { formatCep, formatCpf, formatPhone, formatTaxId } from '../src/input/display';
import * as read from '../src/input/identifiers';
import * as payout from '../src/input/payout';

/** `spellings` lists, under each stored form, the ways people type it. */
function describeParser(name, parse, spellings: Record<string, string[]>, refused: string[]) {
  describe(name, () => {
    const pairs = Object.entries(spellings).flatMap(([stored, all]) =>
      [stored, ...all].map((typed) => [typed, stored]),
    );
    test.each(pairs)('%j is %s', (typed, stored) => expect(String(parse(typed))).toBe(stored));
    test('reads the same when pasted with invisible marks and typographic dashes', () => {
      for (const [typed, stored] of pairs)
        expect(String(parse(`\u202a\u2066${typed.replaceAll('-', '\u2212')}\u200b\u202c\n`))).toBe(stored);
    });
    test.each(['', ...refused])('%j is refused', (typed) => expect(parse(typed)).toBeNull());
  });
}

describeParser(
  'CPF',
  read.parseCpf,
  {
    '00000010154': [
      '000.000.101-54',
      ' 000 000 101 54 ',
      '000.000.101 – 54',
      'CPF: 000.000.101-54',
      'CPF/MF nº 000.000.101-54,',
      '\u3164000.000.101\u034f-54\u200d\u200d',
      '００００００１０１５４',
    ],
  },
  ['000.000.101-55', '111.111.111-11', '10154'],
);

describeParser(
  'CPF or CNPJ',
  read.parseTaxId,
  { '12ABC34501DE35': ['12.ABC.345/01DE-35', '12abc34501de35'] },
  ['12.ABC.345/01DE-36'],
);

describeParser(
  'CEP',
  read.parseCep,
  { '04022020': ['04022-020', '04.022-020', ' 04022 020', '04022–020', 'CEP: 04022-020'] },
  ['00000-000', '4022020', '040220201', '0402202a'],
);

describeParser(
  'phone',
  read.parsePhone,
  {
    '11993740395': [
      '+55 11 99374-0395',
      '(11) 99374-0395',
      '5511993740395',
      '011 99374 0395',
      'Cel.: 11/99374-0395',
      '+55 011 99374-0395',
      '+55 (0)11 99374-0395',
      '(0xx11) 99374-0395',
      '0 15 11 99374-0395',
      '\u202a+55 11 99374\u20110395\u202c',
    ],
    '1133334444': [
      '(11) 3333-4444',
      '+55 (11) 3333-4444',
      '551133334444',
      '011 3333-4444',
      '021 11 3333-4444',
    ],
    '55999887766': ['(55) 99988-7766', '+55 55 99988-7766'],
  },
  ['99374-0395', '119937403955', '+1 415 555 0100', '(00) 99374-0395', '(11) 0000-0000', '(11) 3333-4444/5'],
);

describeParser(
  'e-mail',
  read.parseEmail,
  {
    'ana.lima+plano@example.com.br': [
      ' Ana.Lima+plano@Example.com.BR ',
      'mailto:ana.lima+plano@example.com.br',
      '<ana.lima+plano@example.com.br>',
    ],
  },
  [
    'ana@',
    'ana@example',
    'ana lima@example.com',
    'a@example.com, b@example.com',
    'joao..silva@example.test',
    '.ana@example.test',
    'ana.@example.test',
    'ana@-example.test',
    'ana@example..test',
    'ana@example.test@example.test',
  ],
);

describeParser(
  'CRO',
  read.parseCro,
  {
    'CRO-SP 12345': [
      '12345/SP',
      'sp12345',
      'CRO/SP nº 12.345',
      'crosp 12345',
      'SP-CD-12345',
      'CRO/SP n.º 12.345',
      'CRO-SP No. 12345',
      'C.R.O. SP nro 12 345',
      'CRO SP número 12345',
      'inscrita no CROSP sob o n° 12345',
      'CRO-SP N12345',
      'CRO-SP 12345/SP',
    ],
    'CRO-MG EPAO1234': ['MG-EPAO-1234'],
    'CRO-RO 987': ['ro 987'],
  },
  [
    '12345',
    'CRO-SP',
    'XX 12345',
    'SP RJ 12345',
    'SP 0',
    'Dra. Ana CRO-SP 12345',
    'SP 12345 / 67890',
    'SP 12345 678',
  ],
);

describeParser('tooth', read.parseTooth, { 11: [' 11'], 48: [], 51: [], 85: [] }, [
  '10',
  '19',
  '49',
  '56',
  '86',
  '1',
]);

test.each(['16-26-36', '16 – 26 – 36', '16, 26 e 36', 'dentes 16/26/36', '#16 #26 #36', '16+26+36.'])(
  '%j lists three teeth',
  (typed) => expect(read.splitTeeth(typed).map(read.parseTooth)).toEqual([16, 26, 36]),
);

test('what may be a range of teeth is not taken for its two ends', () => {
  expect(read.splitTeeth('14-17, 11-12').map(read.parseTooth)).toEqual([null, 11, 12]);
});

describeParser('bank code', payout.parseBankCode, { '001': ['1', ' 01 '], 341: ['0341', '341 - Itaú'] }, [
  '1234',
  'Itaú',
  '0',
  '000',
]);

describeParser(
  'branch',
  payout.parseBranch,
  {
    '0123': ['Ag. 0123', 'Agência: 0123'],
    '0123-X': ['0123x', '0123 - x'],
    '2664-18': ['2664.18', '2664 18'],
    '1425-P': ['1425p'],
  },
  ['0', '0000-0', '123456', 'X'],
);

describeParser(
  'account',
  payout.parseAccount,
  {
    '0012345-X': ['0012345x', '0012345-x', '0.012.345 X'],
    '000123-4': ['000123 4', '000123–4', '000123/4'],
    '0012348-P': ['0012348p'],
    '123456-7': ['123.456-7', '123 456 7', 'C/C 123456-7', 'Conta nº 123456-7.'],
    '123456789-0': ['1234.56789-0', '1234 56789 0'],
    '01-012345-6': [],
    '013-00012345-6': ['013 00012345-6', '013.00012345-6', '013/00012345-6', 'Op. 013 conta 00012345-6'],
    '1288-000123456789-0': ['1288 000123456789 0'],
  },
  ['12X45', '123-45', '123-456', '0', '00000-0', '013-00000000-0', '1-2-3'],
);

describe('Pix key', () => {
  test.each([
    ['cpf', '119.876.543-74', '11987654374'],
    ['phone', '11987654374', '+5511987654374'],
    ['phone', '+55 (11) 98765-4374', '+5511987654374'],
    ['cnpj', '12.abc.345/01de-35', '12ABC34501DE35'],
    ['email', ' Ana@Example.com ', 'ana@example.com'],
    ['random', '123E4567-E89B-42D3-A456-426614174000', '123e4567-e89b-42d3-a456-426614174000'],
    ['email', '11987654374', null],
    ['email', 'joao..silva@example.test', null],
    ['email', `${'a'.repeat(66)}@example.com`, null],
  ])('as %s, %j is %s', (type, typed, stored) => expect(payout.parsePixKey(type, typed)).toBe(stored));

  test('11987654374 is both a CPF and a phone', () => {
    expect(payout.possiblePixKeyTypes('11987654374')).toEqual(['cpf', 'phone']);
  });
});

test.each([
  [formatCpf('00000010154'), '000.000.101-54'],
  [formatTaxId('12ABC34501DE35'), '12.ABC.345/01DE-35'],
  [formatCep('04022020'), '04022-020'],
  [formatPhone('11993740395'), '(11) 99374-0395'],
  [formatPhone('1133334444'), '(11) 3333-4444'],
  [formatPhone('08007019656'), '0800 701 9656'],
])('%s is shown with its punctuation', (shown, expected) => expect(shown).toBe(expected));
