const countingBy = (step: number, names: string) =>
  names
    .split(' ')
    .flatMap((spellings, index) => spellings.split('|').map((name) => [name, step * (index + 1)] as const));

const NUMBERS = new Map([
  ...countingBy(
    1,
    'um|hum dois tres quatro cinco seis sete oito nove dez onze doze treze catorze|quatorze quinze dezesseis dezessete dezoito dezenove',
  ),
  ...countingBy(10, 'dez vinte trinta quarenta cinquenta sessenta setenta oitenta noventa'),
  ...countingBy(
    100,
    'cem|cento duzentos trezentos quatrocentos quinhentos seiscentos setecentos oitocentos novecentos',
  ),
]);

const WORD = `(?:${[...NUMBERS.keys(), 'mil'].join('|')})`;
export const SPELLED_NUMBER = String.raw`${WORD}(?:,?\s(?:e\s)?${WORD}){0,6}`;

/** An amount in words, whole: what follows "e" or a smudge may be the end of a larger one. */
export const SPELLED_AMOUNT = new RegExp(
  String.raw`(?<=(?:[a-z]{2}|[:,.)-]) |[(\t\n] ?)(?<reais>${SPELLED_NUMBER})\sreais(?:,?\s(?:e\s)?(?<centavos>${SPELLED_NUMBER})\scentavos?)?`,
  'g',
);

export const numberSpelled = (words = '') =>
  words
    .split(/\W+/)
    .reduce((sum, word) => (word === 'mil' ? (sum || 1) * 1000 : sum + (NUMBERS.get(word) ?? 0)), 0);

export const centavosSpelled = ({ reais, centavos }: Record<string, string | undefined>) =>
  numberSpelled(reais) * 100 + numberSpelled(centavos);
