import { fold } from '../text/search';

// Nearly every procedure is on a tooth, so that word tells none apart.
const FILLERS = new Set(
  'a o as os e ou de da do das dos em na no nas nos ao com para pra por que um uma meu minha fazer fiz dente dentes the of an in on my tooth teeth'.split(
    ' ',
  ),
);

const SPELLINGS: [RegExp, string][] = [
  // Receipts often print a code with dots: 8.100.006-5.
  [/\b(8)\.?(\d)\.?(\d\d)\.?(\d{3}) ?(\d)\b/g, '$1$2$3$4$5'],
  [/\b(?:raios? ?x|rx|x ?rays?)\b/g, 'raiox'],
  [
    /\b(semi|supra|sub|intra|extra|metalo|pre) (?=inclus|gengiv|numer|oral|bucal|ceram|plast|molar|fabric)/g,
    '$1',
  ],
  [/\b(?:uma?|01) (?=face|raiz|conduto|canal)/g, '1 '],
  [/\b(?:duas|dois|02) (?=face|raiz|conduto|canais)/g, '2 '],
  [/\b(?:tres|03) (?=face|raiz|conduto|canais)/g, '3 '],
  [/\b(?:quatro|04) (?=face)/g, '4 '],
];

// Plurals, then letters that sound alike, then the ending that marks gender.
const STEM_STEPS: [RegExp, string][] = [
  [/[oa]es$/, 'ao'],
  [/(..[aeo])is$/, '$1l'],
  [/ns$/, 'm'],
  [/(..[rz])es$/, '$1'],
  [/(...)s$/, '$1'],
  [/ss|z|c(?=ao$|[ei])/g, 's'],
  [/(.{4})[ao]$/, '$1'],
];

const rewrite = (text: string, steps: [RegExp, string][]) =>
  steps.reduce((written, [pattern, replacement]) => written.replace(pattern, replacement), text);

/** The words that carry a text's meaning, in lower case and without accents. */
export const wordsOf = (text: string) =>
  (rewrite(fold(text), SPELLINGS).match(/[a-z0-9]+/g) ?? []).filter((word) => !FILLERS.has(word));

/** What a word shares with its plural and its usual misspellings: `obturações` and `obturassão` have one stem. */
export const stemOf = (word: string) => rewrite(word, STEM_STEPS);

export const termsOf = (text: string) => wordsOf(text).map(stemOf);

/** The terms of each phrase in a list parted by commas. */
export const phrasesOf = (list = '') =>
  list
    .split(',')
    .map(termsOf)
    .filter((terms) => terms.length);

/** Whether one letter added, dropped, changed or swapped with the next turns one word into the other. */
export function isOneSlipApart(one: string, other: string) {
  let at = 0;
  while (at < one.length && one[at] === other[at]) at += 1;
  const restsAgree = (skipped: number, otherSkipped: number) =>
    one.slice(at + skipped) === other.slice(at + otherSkipped);
  const isSwapped = one[at] === other[at + 1] && one[at + 1] === other[at];
  return restsAgree(1, 1) || restsAgree(1, 0) || restsAgree(0, 1) || (isSwapped && restsAgree(2, 2));
}
