import { isOneSlipApart } from '../procedures/terms';

export type Box = { left: number; top: number; right: number; bottom: number };

/** `isDoubtful` tells whether OCR may have misread it. A PDF's own words have none. */
export type Word = Box & { text: string; isDoubtful?: boolean };

/** `stamps` holds the letters that run across the page at an angle. */
export type PrintedPage = { words: Word[]; stamps: string };

/** A stretch of a sheet's text. */
export type Span = { start: number; end: number };

/** Words that follow each other closely: a label, a value, both, or a line of prose. */
export type Cell = Box & Span & { row: number; plain: string };

export type Sheet = {
  /** In reading order: a tab parts cells, and a line break parts rows. */
  printed: string;
  /** The same, letter for letter, in lower case and without accents. */
  plain: string;
  rows: Cell[][];
  cellAt: (offset: number) => Cell;
  isDoubtful: (span: Span) => boolean;
  /** A PDF's own text, from which no word or comma is missing. */
  isExact: boolean;
};

export const heightOf = (box: Box) => box.bottom - box.top;
const middleOf = (box: Box) => (box.top + box.bottom) / 2;

const areLevel = (one: Box, other: Box) =>
  Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) >
  Math.max(Math.min(heightOf(one), heightOf(other)) / 2, Math.max(heightOf(one), heightOf(other)) / 3);

// No page is wider, and finding a label takes longer the more a row holds.
const MOST_COLUMNS = 30;
const MOST_WORDS_IN_CELL = 60;

// In heights of the print.
const WORD_GAP = 0.9;
const CURRENCY_GAP = 20;

type Run = Box & { words: Word[]; last: Word };

/** Accounts put `R$` at a box's left and its amount at the right. */
const follows = (word: Word, { last, words }: Run) =>
  areLevel(last, word) &&
  (word.left - last.right < heightOf(last) * WORD_GAP ||
    (words.length === 1 && /^[\d.]+,\d\d$/.test(word.text)));

function runsOf(words: Word[]) {
  const runs: Run[] = [];
  let open: Run[] = [];
  for (const word of [...words].sort((one, other) => one.left - other.left)) {
    open = open.filter(
      ({ last }) => word.left - last.right < heightOf(last) * (last.text === 'R$' ? CURRENCY_GAP : WORD_GAP),
    );
    const run = open.find((each) => follows(word, each) && each.words.length < MOST_WORDS_IN_CELL);
    if (run) Object.assign(run, { right: word.right, last: word }).words.push(word);
    else {
      const started = { ...word, words: [word], last: word };
      runs.push(started);
      open.push(started);
    }
  }
  return runs;
}

function rowsOf({ words }: PrintedPage) {
  const rows: [Run, ...Run[]][] = [];
  for (const run of runsOf(words).sort((one, other) => middleOf(one) - middleOf(other))) {
    const row = rows.at(-1);
    if (row && areLevel(row[0], run)) row.push(run);
    else rows.push([run]);
  }
  return rows.map((row) => row.sort((one, other) => one.left - other.left).slice(0, MOST_COLUMNS));
}

export const plainOf = (text: string) =>
  text.replace(/[^\0-~]/g, (letter) => letter.normalize('NFD').charAt(0)).toLowerCase();

const LABEL_WORDS = 'valor total nota emissao servico prestador tomador recibo importancia paciente'.split(
  ' ',
);

/** The dots that lead to a value, and the line on which it is typed. */
const FILLER = /\.{3,}|…+|(?<=[^_])_+|^_+(?=[^_])/g;

/** A doubtful word that is one letter away from a label is that label. */
function textOf({ text, isDoubtful }: Word) {
  const label =
    isDoubtful && !text.endsWith(':') && LABEL_WORDS.find((word) => isOneSlipApart(word, plainOf(text)));
  return (
    label ||
    text
      .normalize()
      .replace(/[\u00ad\u2010-\u2015\u2212\ufffe]/g, '-')
      .replace(/\p{C}/gu, '')
      .replace(FILLER, ' ')
      .trim()
  );
}

export function sheetOf(pages: PrintedPage[]): Sheet {
  let printed = '';
  const cellsByOffset: Cell[] = [];
  const doubts: boolean[] = [];
  const rows = pages.flatMap(rowsOf).map((runs, row) =>
    runs.map(({ words, left, top, right, bottom }, column) => {
      const texts = words.map(textOf);
      const text = texts.join(' ');
      const start = printed.length;
      const cell = { left, top, right, bottom, row, start, end: start + text.length, plain: plainOf(text) };
      printed += text + (column < runs.length - 1 ? '\t' : '\n');
      texts.forEach(({ length }, index) => {
        for (let letter = 0; letter <= length; letter++) {
          cellsByOffset.push(cell);
          doubts.push(words[index]?.isDoubtful ?? false);
        }
      });
      return cell;
    }),
  );
  return {
    printed,
    plain: plainOf(printed),
    rows,
    cellAt: (offset) => cellsByOffset[offset]!,
    isDoubtful: ({ start, end }) => doubts.slice(start, end).includes(true),
    isExact: pages.every(({ words }) => words.every(({ isDoubtful }) => isDoubtful === undefined)),
  };
}

export type Found = Span & { text: string; groups: Record<string, string | undefined>; cell: Cell };

const MOST_MATCHES = 500;

/** Each match of a global pattern in the sheet's plain text. */
export const findAll = (sheet: Sheet, pattern: RegExp): Found[] =>
  [...sheet.plain.matchAll(pattern)].slice(0, MOST_MATCHES).map(({ 0: text, index: start, groups = {} }) => ({
    text,
    groups,
    start,
    end: start + text.length,
    cell: sheet.cellAt(start),
  }));

export function cellBeside({ rows }: Sheet, cell: Cell, side: -1 | 1) {
  const row = rows[cell.row] ?? [];
  return row[row.indexOf(cell) + side];
}

/** In heights of the print. */
const MAX_LABEL_DISTANCE = 3;

function cellsNear({ rows }: Sheet, cell: Cell, side: -1 | 1) {
  const isNear = (other: Cell) =>
    Math.abs(middleOf(other) - middleOf(cell)) <
    MAX_LABEL_DISTANCE * Math.max(heightOf(cell), heightOf(other));
  return [1, 2, 3].flatMap((step) => rows[cell.row + side * step] ?? []).filter(isNear);
}

export const shareColumn = (one: Box, other: Box) => one.left < other.right && other.left < one.right;

export const cellBelow = (sheet: Sheet, cell: Cell) =>
  cellsNear(sheet, cell, 1).find((other) => shareColumn(cell, other));

/** A form's box may have its label in the left corner and its figure in the right, so the two need not overlap. */
export function cellAbove(sheet: Sheet, cell: Cell) {
  const near = cellsNear(sheet, cell, -1);
  const boxStart = cellBeside(sheet, cell, -1)?.right ?? -Infinity;
  const inCorner = near.filter(({ left }) => left > boxStart && left < cell.left);
  return (
    near.find((other) => shareColumn(cell, other)) ?? inCorner.sort((one, other) => other.left - one.left)[0]
  );
}

/** One pattern out of several, so that a long one can be written a kind to a line. */
export const anyOf = (patterns: RegExp[], flags = '') =>
  new RegExp(patterns.map(({ source }) => source).join('|'), flags);

/** A global pattern whose matches tell their kind, by a group of its name. */
export const anyKindOf = (kinds: Record<string, RegExp>) =>
  anyOf(
    Object.entries(kinds).map(([kind, { source }]) => new RegExp(`(?<${kind}>${source})`)),
    'g',
  );

/** The value that all agree on, or null. */
export const agreed = <Value>(values: Value[]) => (new Set(values).size === 1 ? (values[0] ?? null) : null);
