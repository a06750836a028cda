import { shortName } from '@/utils/names';

test.each([
  [
    ['Ana Lima', 'Rui Lima'],
    ['Ana', 'Rui'],
  ],
  [
    ['Maria da Conceição Lima', 'MARIA CLARA LIMA', 'Maria de Fátima Lima'],
    ['Maria Conceição', 'MARIA CLARA', 'Maria Fátima'],
  ],
  [
    ['José da Silva', 'José da Silva Filho', 'José da Silva Neto'],
    ['José (1950)', 'José Filho', 'José Neto'],
  ],
  [
    ['Maria Lima', 'Maria Lima'],
    ['Maria (1950)', 'Maria (1975)'],
  ],
])('%j go by %j', (names, shown) => {
  const family = names.map((name, at) => ({
    id: at,
    name,
    socialName: null,
    birthDate: `${1950 + 25 * at}-01-01`,
  }));
  expect(family.map((person) => shortName(person, family))).toEqual(shown);
});
