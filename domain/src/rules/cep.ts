// A CEP narrows from the left: region, subregion, sector, subsector, its division, and then the street.

/** The Correios' ranges, by a CEP's first three digits. Amazonas, Goiás and the Federal District have two each. */
// prettier-ignore
const STATE_RANGES = [
  ['SP', '010', '199'], ['RJ', '200', '289'], ['ES', '290', '299'], ['MG', '300', '399'], ['BA', '400', '489'],
  ['SE', '490', '499'], ['PE', '500', '569'], ['AL', '570', '579'], ['PB', '580', '589'], ['RN', '590', '599'],
  ['CE', '600', '639'], ['PI', '640', '649'], ['MA', '650', '659'], ['PA', '660', '688'], ['AP', '689', '689'],
  ['AM', '690', '692'], ['RR', '693', '693'], ['AM', '694', '698'], ['AC', '699', '699'], ['DF', '700', '727'],
  ['GO', '728', '729'], ['DF', '730', '736'], ['GO', '737', '767'], ['RO', '768', '769'], ['TO', '770', '779'],
  ['MT', '780', '788'], ['MS', '790', '799'], ['PR', '800', '879'], ['SC', '880', '899'], ['RS', '900', '999'],
] as const;

const RANGES = STATE_RANGES.map(([uf, from, to]) => ({ uf, first: `${from}00000`, last: `${to}99999` }));

/** The ranges of a CEP's state, in order. A CEP that no state has gives none. */
export function rangesOfState(cep: string) {
  const own = RANGES.find(({ first, last }) => first <= cep && cep <= last);
  return RANGES.filter(({ uf }) => uf === own?.uf);
}

function sharedDigits(one: string, other: string) {
  const firstDifferent = [...one].findIndex((digit, place) => digit !== other[place]);
  return firstDifferent < 0 ? one.length : firstDifferent;
}

/** Orders CEPs by how much of its start they share with `cep`, then by how little they differ from it. */
export function byClosenessTo(cep: string) {
  const gap = (other: string) => Math.abs(Number(other) - Number(cep));
  return (one: string, other: string) =>
    sharedDigits(cep, other) - sharedDigits(cep, one) || gap(one) - gap(other);
}

/** A small town has five digits to itself, so CEPs that share fewer may lie in different cities. */
export const mayBeOtherCity = (cep: string, other: string) => sharedDigits(cep, other) < 5;
