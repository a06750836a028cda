import type { ImportProblem } from '@dental/domain/imports/problems';
import type { Line } from './line';
import type { HeadedTable } from './table';

const TOTALS = /^(?:(?:sub)?tota(?:l|is|ls)|total (?:geral|de .*)|grand total|soma)(?::.*)?$/i;

/** What a database's client prints after the rows, and the mark with which DOS ends a file. */
const SIGN_OFF =
  /^(?:\(?[\d.,]+ (?:row|record|linha|registro)(?:s|\(s\))?(?: [\w ().,]+|\))?|(?:completion time|(?:hora|horário) de conclusão):.*|\p{Cc})$/iu;

/** A blank row, a rule, a sign-off, the header again on a new page, or a note in a column that is not read. */
function isNoRecord({ cells, flaws }: Line, { titles, found }: HeadedTable) {
  if (found.some(({ index }) => flaws?.[index] === 'cell.noResult')) return false;
  const first = cells.find((cell) => /[^\s|+=-]/.test(cell))?.trim();
  return (
    !first ||
    (SIGN_OFF.test(first) && cells.every((cell) => [first, ''].includes(cell.trim()))) ||
    found.every(({ index }) => [titles[index], ''].includes(cells[index]?.trim() ?? ''))
  );
}

/** With so many columns, no line of a cell's own text has a row's separators by chance. */
const MANY_COLUMNS = 8;

/** Two stray quotes may pair up, and make one cell of the rows between them. */
function swallowsRows(cells: string[], separator: string, width: number) {
  if (!cells.some((cell) => /[\r\n]/.test(cell))) return false;
  const asInFile = cells.map((cell) => (/[\r\n]/.test(cell) ? cell : '')).join(separator);
  const [first, ...later] = asInFile.split(/[\r\n]/).map((line) => line.split(separator).length === width);
  return later.filter(Boolean).length > (first || width >= MANY_COLUMNS ? 0 : 1);
}

function shapeProblem({ cells }: Line, { text, titles }: HeadedTable): ImportProblem | undefined {
  if (TOTALS.test(cells[0]?.trim() ?? '')) return 'row.total';
  if (!text) return;
  if (swallowsRows(cells, text.separator, titles.length)) return 'row.strayQuote';
  // A bar also parts the values in a cell, so with it even an empty cell too many means that values have shifted.
  const isTooWide =
    (text.separator === '|' && cells.length > titles.length) ||
    cells.slice(titles.findLastIndex(Boolean) + 1).some((cell) => cell.trim());
  return isTooWide ? 'row.tooWide' : undefined;
}

/** The lines below the header that are meant as records, each with what is wrong with its shape. */
export async function* dataLines(table: HeadedTable): AsyncGenerator<Line> {
  const { text, titles } = table;
  const isShort = ({ cells }: Line) => cells.length <= titles.findLastIndex(Boolean);
  let last: Line | undefined;
  let hasShortRows = false;
  let rowsInFile = 0;

  for await (const line of table.lines()) {
    rowsInFile = line.row;
    if (line.row <= table.row || (!line.problem && isNoRecord(line, table))) continue;
    if (last) {
      hasShortRows ||= isShort(last);
      yield last;
    }
    last = { ...line, problem: line.problem ?? shapeProblem(line, table) };
  }
  if (!last) return;

  const endsInMidLine = text && last.row === rowsInFile && !/[\r\n]/.test(text.lastCharacter);
  // Some writers leave out a row's last empty cells, but they do so all along, and end their last line.
  const isCut = text && isShort(last) && (endsInMidLine || !hasShortRows);
  yield {
    ...last,
    problem: last.problem ?? (isCut ? 'row.cutShort' : undefined),
    isOpenEnded: endsInMidLine && text.lastCharacter !== '"',
  };
}
