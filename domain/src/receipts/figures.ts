import { hasWords, labelsOf, sentenceAround } from './labels';
import {
  agreed,
  cellAbove,
  cellBelow,
  cellBeside,
  findAll,
  type Cell,
  type Found,
  type Sheet,
} from './layout';

export type Figure<Value> = Found & {
  value: Value;
  /** The words to its left, over its column, and to its right. */
  before: string;
  heading: string;
  after: string;
  /** The nearest of those to its left, and its heading, both squeezed. */
  labels: string[];
  /** Its heading is that of other figures too. */
  isListed: boolean;
};

/** Letters and digits alone, since PDFs and OCR both drop and add spaces. `R$` is often read as `RS`. */
const squeezed = (label: string) => label.replace(/\bbrl|\br[$s5]\$?(?![a-z])|[^a-z0-9]/g, '');

/** A narrow column breaks its heading in two: "Valor" over "Serviço". */
function headingIn(sheet: Sheet, cell: Cell) {
  const start = cellAbove(sheet, cell)?.plain ?? '';
  return /^(?:valor|vlr?\.?|total|data)(?: total| e hora)?(?: d[aeo]s?)?$/.test(start)
    ? `${start} ${cell.plain}`
    : cell.plain;
}

const FOOT_OF_LIST = /total|liquido|desconto|base/;

/** The heading of each figure that stands alone in its cell. Down a list, all have the first one's. */
function headingsOf(sheet: Sheet, figures: (Found & ReturnType<typeof labelsOf>)[]) {
  const bare = figures.flatMap(({ cell, before, above }) => (above ? { cell, before, above } : []));
  const bareCells = new Set<Cell | undefined>(bare.map(({ cell }) => cell));
  const cells = new Set(figures.map(({ cell }) => cell));
  const headings = new Map<Cell | undefined, string>();
  for (const { cell, before, above } of bare) {
    // A label with a figure at its side heads nothing.
    const own =
      bareCells.has(cellBeside(sheet, above, 1)) &&
      (sheet.rows[above.row]?.length === 2 || cell.row - above.row > 1)
        ? ''
        : headingIn(sheet, above);
    const inherited = FOOT_OF_LIST.test(before) ? '' : headings.get(above);
    headings.set(cell, cells.has(above) ? (inherited ?? '') : own);
  }
  return headings;
}

/** The figures of one kind, each with its labels. One that OCR doubts counts only if it is printed twice. */
export function figuresOf<Value>(sheet: Sheet, pattern: RegExp, parse: (found: Found) => Value | null) {
  const all = findAll(sheet, pattern).map((found) => ({
    ...found,
    ...labelsOf(sheet, found),
    value: parse(found),
  }));
  const counts = new Map<Value | null, number>();
  for (const { value } of all) counts.set(value, (counts.get(value) ?? 0) + 1);
  const headings = headingsOf(sheet, all);
  return all.flatMap(({ value, above, ...found }): Figure<Value>[] => {
    if (!value || (sheet.isDoubtful(found) && counts.get(value) === 1)) return [];
    const { lead, rest: after } = sentenceAround(sheet, found);
    const heading = headings.get(found.cell) ?? '';
    const labels = [found.before, heading].map(squeezed);
    const isListed = headings.has(above) || headings.has(cellBelow(sheet, found.cell));
    const words = hasWords(lead) ? { before: lead, heading: '' } : { heading };
    return [{ ...found, ...words, after, value, labels, isListed }];
  });
}

export const labelled = <Value>(figures: Figure<Value>[], label: RegExp) =>
  figures.filter(({ labels }) => labels.some((text) => label.test(text)));

export const valuesOf = <Value>(figures: { value: Value }[]) => figures.map(({ value }) => value);

/** The values under the first of these labels that has any. */
export const bestLabelled = <Value>(figures: Figure<Value>[], labels: RegExp[]) =>
  valuesOf(labels.map((label) => labelled(figures, label)).find((found) => found.length) ?? []);

const SERIAL = /(?<![\w.,/:-])\d[\d.]{0,14}(?:[/-]\d{1,8})?(?![\w,/:-])/g;
const SERIAL_LABELS = [
  /^(?:numero|nro|no?)(?:d[ao])?(?:nota(?:fiscal)?|nfs?e|recibo)$|(?:nota(?:fiscal)?|nfs?e|recibo|^recibo[a-z]*?)(?:numero|nro|no?)$/,
  /^numeroserie$/,
];

/** The number that the issuer gave the invoice or receipt. */
export function serialOf(sheet: Sheet) {
  const numbers = figuresOf(sheet, SERIAL, ({ text }) => text.replace(/^[0.]+|\./g, ''));
  return agreed(bestLabelled(numbers, SERIAL_LABELS));
}
