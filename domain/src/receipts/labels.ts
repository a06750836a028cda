import { cellAbove, cellBelow, cellBeside, type Cell, type Found, type Sheet } from './layout';

export const hasWords = (text: string) => /\b(?!brl)[a-z]{3}/.test(text);
const LONGEST_LABEL = 60;

/** What may name a value: the words that lead up to it or, where it stands alone, the cells to its left and above. */
export function labelsOf(sheet: Sheet, { start, cell }: Found): { before: string; above?: Cell } {
  const lead = sheet.plain.slice(Math.max(cell.start, start - LONGEST_LABEL), start);
  if (hasWords(lead)) return { before: lead };
  const above = cellAbove(sheet, cell);
  const isProse = hasWords(sheet.plain.slice(start, Math.min(cell.end, start + LONGEST_LABEL)));
  const previous =
    cellBeside(sheet, cell, -1) ?? (isProse && !above?.plain.endsWith('.') ? above : undefined);
  // What comes before another figure is that figure's label.
  const label = previous?.plain.slice(-LONGEST_LABEL).replace(/.*\d/, '') ?? '';
  return { before: `${label} ${lead}`, above };
}

export const FULL_LINE = 40;
const OPEN_END = /(?:,|r\$| (?:d[aeo]|em|e|[ao]|n[ao]|por|para|ate|dia))$/;

/** Whether a line of prose runs on into the next, which is then no box of a form. */
function wraps(sheet: Sheet, line: Cell, next: Cell) {
  if (cellBeside(sheet, next, -1) && !hasWords(next.plain)) return false;
  const isFull = line.plain.length > FULL_LINE && !/[.:]$/.test(line.plain);
  const goesOn = /^(?:[\p{Ll}(\d]|R\$)/u.test(sheet.printed.slice(next.start, next.end));
  return OPEN_END.test(line.plain) || (isFull && goesOn);
}

const LONGEST_SENTENCE = 200;
/** A full stop after a short word only shortens it, as in "Desc. R$ 10,00". */
const SENTENCE_BREAK = /(?<=[a-z]{6}|\d|\w\w\))\. |[;|·•]/;

/** The rest of a value's sentence, on each side of it. */
export function sentenceAround(sheet: Sheet, { start, end, cell }: Found) {
  const last = sheet.cellAt(end - 1);
  const [above, below] = [cellAbove(sheet, cell), cellBelow(sheet, last)];
  const earlier = above && wraps(sheet, above, cell) ? `${above.plain} ` : '';
  const later = below && wraps(sheet, last, below) ? ` ${below.plain}` : '';
  const lead = (earlier + sheet.plain.slice(cell.start, start)).slice(-LONGEST_SENTENCE);
  const rest = (sheet.plain.slice(end, last.end) + later).slice(0, LONGEST_SENTENCE);
  return { lead: lead.split(SENTENCE_BREAK).at(-1) ?? '', rest: rest.split(/^\.|[;|·•]/)[0] ?? '' };
}
