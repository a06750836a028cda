import { expect, test } from 'vitest';
import { bankName, searchBanks } from '../src/input/banks';

test.each([
  ['itau', 'Itaú'],
  ['341', 'Itaú'],
  ['nu pagamentos', 'Nubank'],
  ['NUBANK', 'Nubank'],
  ['cef', 'Caixa Econômica Federal'],
  ['brasil', 'Banco do Brasil'],
  ['safra', expect.stringContaining('Safra')],
])('"%s" finds its bank first', (typed, name) => {
  expect(searchBanks(typed)[0].name).toEqual(name);
});

test('the middle of a word finds no bank', () => {
  expect(searchBanks('ita').filter(({ name }) => !/\bita/i.test(name))).toEqual([]);
});

test('an unlisted code has no name', () => {
  expect([bankName('001'), bankName('000')]).toEqual(['Banco do Brasil', undefined]);
});
