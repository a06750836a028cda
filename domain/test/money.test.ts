import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatMoney,
  formatReais,
  isWholeCentavos,
  parseMoney,
  toCentavos,
  toReais,
} from '../src/input/money';
import { typedAmountBRL } from '../src/wire/fields';
import { anyCentavos } from './support/records';

test.each([
  '1850',
  '1.850',
  '1850,00',
  '1850.00',
  'R$ 1.850,00',
  'R$\u00a01.850,00',
  'r$1850',
  '1,850.00',
  ' 1 850,0 ',
  '\u202aR$ 1.850,00\u202c',
  '1850 reais',
])('%j is R$ 1.850,00', (typed) => expect(parseMoney(typed)).toBe(185_000));

test.each(['', 'R$', 'abc', '-10', '1,850', '18 50', '1.85.0', '10,999', '1e3', '0.850', '9'.repeat(30)])(
  '%j is no amount, or is ambiguous',
  (typed) => expect(parseMoney(typed)).toBeNull(),
);

test('19,99 is 1,999 centavos at every step', () => {
  expect(parseMoney('19,99')).toBe(1999);
  expect(typedAmountBRL.parse('19,99')).toBe(19.99);
  expect(toCentavos(19.99)).toBe(1999);
  expect(formatReais(19.99)).toBe('R$\u00a019,99');
});

test.each([
  ['0,00', 'amount.positive'],
  ['0,01', undefined],
  ['50.000,00', undefined],
  ['50.000,01', 'amount.tooHigh'],
])('the amount %s has the problem %s', (typed, problem) => {
  expect(typedAmountBRL.safeParse(typed).error?.issues[0].message).toBe(problem);
});

test('no centavo is lost in JSON, and a fraction of one is noticed', () => {
  fc.assert(
    fc.property(anyCentavos, (centavos) => {
      const reais = JSON.parse(JSON.stringify(toReais(centavos)));
      expect(toCentavos(reais)).toBe(centavos);
      expect(isWholeCentavos(reais)).toBe(true);
      expect(isWholeCentavos(reais + 0.004)).toBe(false);
    }),
  );
});

test('amounts are written as Intl writes them, and read back from either language', () => {
  const inBrazil = new Intl.NumberFormat('pt-BR', { style: 'currency', currency: 'BRL' });
  const inEnglish = new Intl.NumberFormat('en', { style: 'currency', currency: 'BRL' });
  fc.assert(
    fc.property(anyCentavos, (centavos) => {
      const reais = centavos / 100;
      expect(formatMoney(centavos)).toBe(inBrazil.format(reais));
      for (const typed of [inBrazil.format(reais), inEnglish.format(reais), String(reais)]) {
        expect(parseMoney(typed)).toBe(centavos);
      }
    }),
  );
});
