import { columnsOf, matchHeader, stackedTitles, type ImportColumn } from '@dental/domain/imports/columns';
import { tidyCell } from '@dental/domain/imports/tidying';
import { IMPORT_KINDS, type ImportKind } from '@dental/domain/wire/imports';
import { fileTypeFromFile } from 'file-type';
import { notATable } from '../refusals';
import { csvSheets } from './csv';
import type { Sheet, Table } from './line';
import { xlsxSheets } from './xlsx';

const MAX_ROWS_ABOVE_HEADER = 50;

const WORKBOOK_KINDS = ['xlsx', 'xlsm', 'zip'];

/** A table with the row, or the last of two, that is most like its header. */
export type HeadedTable = Table &
  ReturnType<typeof matchHeader> & { name: string; row: number; titles: string[] };

/** Undefined for a sheet with nothing to read. */
async function findHeader(columns: ImportColumn[], { name, tables }: Sheet) {
  let best: HeadedTable | undefined;
  for (const table of tables) {
    let above: string[] = [];
    let looked = 0;
    for await (const { row, cells } of table.lines()) {
      const wasWhole = best?.missing.length === 0;
      const own = cells.map((cell) => tidyCell(cell) ?? '');
      for (const titles of own.some(Boolean) ? [own, stackedTitles(columns, above, own)] : []) {
        const match = { ...table, ...matchHeader(columns, titles), name, row, titles };
        if (
          !best ||
          (best.missing.length - match.missing.length || match.found.length - best.found.length) > 0
        )
          best = match;
      }
      above = own;
      if (wasWhole || looked++ > MAX_ROWS_ABOVE_HEADER) break;
    }
    if (best?.missing.length === 0) break;
  }
  return best;
}

/** A sheet that lacks a column is refused, not ignored, unless it is plainly about something else. */
function isMeant({ found, missing, titles }: HeadedTable) {
  const isOfSomeKind = () =>
    IMPORT_KINDS.some((kind) => !matchHeader(columnsOf(kind), titles).missing.length);
  return (
    !missing.length ||
    (found.filter(({ isRequired }) => isRequired).length > missing.length && !isOfSomeKind())
  );
}

/** Every sheet of this kind, or else the nearest to one, and the names of the others. */
export async function findTables(kind: ImportKind, file: string) {
  // By content, whatever the file is called.
  const { ext = '', mime = '' } = (await fileTypeFromFile(file)) ?? {};
  const isWorkbook = WORKBOOK_KINDS.includes(ext);
  const sheets = await (isWorkbook ? xlsxSheets : csvSheets)(file);
  const headed: HeadedTable[] = [];
  for (const sheet of sheets) {
    const table = await findHeader(columnsOf(kind), sheet);
    if (table) headed.push(table);
  }

  const nearest = headed.toSorted((one, other) => other.found.length - one.found.length).slice(0, 1);
  // Asked last, since text may start like another kind of file: a title of "BM Odonto" like a bitmap.
  if (!isWorkbook && !nearest[0]?.found.length && /^(?:application|image)\//.test(mime)) throw notATable();
  const tables = headed.some(isMeant) ? headed.filter(isMeant) : nearest;
  const ignored = [
    ...headed.filter((table) => !tables.includes(table)),
    ...sheets.filter((sheet) => !sheet.tables.length),
  ];
  return { tables, ignoredSheets: ignored.map(({ name }) => name) };
}
