import { expect, test } from 'vitest';
import { rangesOfState } from '../src/rules/cep';

// A CEP of each capital, then the places whose range lies inside another state's.
// prettier-ignore
const PLACES = [
  'SP 01310', 'RJ 20040', 'ES 29010', 'MG 30130', 'BA 40020', 'SE 49010', 'PE 50030', 'AL 57020', 'PB 58010',
  'RN 59012', 'CE 60025', 'PI 64000', 'MA 65010', 'PA 66010', 'AP 68900', 'AM 69005', 'RR 69301', 'AC 69900',
  'DF 70040', 'GO 74003', 'RO 76801', 'TO 77001', 'MT 78005', 'MS 79002', 'PR 80010', 'SC 88010', 'RS 90010',
  'AM 69400', 'GO 72800', 'DF 73000',
].map((place) => place.split(' '));

test('a CEP tells its state', () => {
  expect(PLACES.map(([, start]) => [rangesOfState(`${start}000`)[0]?.uf, start])).toEqual(PLACES);
  expect(rangesOfState('00999999')).toEqual([]);
});
