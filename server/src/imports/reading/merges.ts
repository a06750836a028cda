import type { Line } from './line';

export const MAX_COLUMNS = 500;

/** `AB12` is in column 27, counting from 0. */
export const columnOf = (address: string) =>
  [...address.replace(/\d/g, '')].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;

type Merge = { top: number; bottom: number; left: number; right: number };

const MERGE = /<(?:\w+:)?mergeCell\s[^<]*?ref=["']([A-Z]+)(\d+):([A-Z]+)(\d+)/g;

/** They are listed after the rows. A search of the text takes a tenth of the time of parsing the sheet twice. */
export async function readMerges(sheet: AsyncIterable<string>) {
  const merges: Merge[] = [];
  let unread = '';
  for await (const piece of sheet) {
    const end = piece.lastIndexOf('>') + 1;
    for (const [, left = '', top, right = '', bottom] of (unread + piece.slice(0, end)).matchAll(MERGE))
      merges.push({ top: Number(top), bottom: Number(bottom), left: columnOf(left), right: columnOf(right) });
    unread = piece.slice(end);
  }
  return merges;
}

/** Call on each row in turn. A value merged over several rows is each row's; one merged over columns is the first's. */
export function mergeFiller(merges: Merge[]) {
  const waiting = merges.toSorted((one, other) => other.top - one.top);
  let open: (Merge & { first?: Line })[] = [];
  return (line: Line) => {
    const starting = waiting.splice(waiting.findLastIndex(({ top }) => top > line.row) + 1);
    open = [
      ...open,
      ...starting.map((merge) => (merge.top === line.row ? { ...merge, first: line } : merge)),
    ].filter(({ bottom }) => bottom >= line.row);
    if (!line.cells.some(Boolean)) return;
    for (const { left, right, first } of open) {
      const text = first?.cells[left] ?? '';
      for (let column = left; column <= right && column < MAX_COLUMNS; column++) {
        line.cells[column] = text;
        const flaw = column > left && text ? 'cell.merged' : first?.flaws?.[left];
        if (flaw) (line.flaws ??= {})[column] = flaw;
      }
    }
  };
}
