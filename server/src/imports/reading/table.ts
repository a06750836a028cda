import { columnsOf, matchHeader } from '@dental/domain/imports/columns';
import type { ImportKind } from '@dental/domain/wire/imports';
import { fileTypeFromFile } from 'file-type';
import { FaultyRows, noRows, type Faults } from '../faults';
import { notATable } from '../refusals';
import { csvTables } from './csv';
import { xlsxTables } from './xlsx';

const MAX_ROWS_ABOVE_HEADER = 50;

const WORKBOOK_KINDS = ['xlsx', 'xlsm', 'zip'];

/** The first table with a header for this kind, left open at the line below that header. */
export async function findTable(kind: ImportKind, file: string, faults: Faults) {
  // By content, whatever the file is called.
  const { ext = '', mime = '' } = (await fileTypeFromFile(file)) ?? {};
  const isWorkbook = WORKBOOK_KINDS.includes(ext);
  const columns = columnsOf(kind);
  let nearest: (ReturnType<typeof matchHeader> & { row: number }) | undefined;
  let unreadable: FaultyRows | undefined;

  for (const { lines: open, hasSeparators } of await (isWorkbook ? xlsxTables : csvTables)(file)) {
    const lines = open();
    try {
      for (let looked = 0; looked <= MAX_ROWS_ABOVE_HEADER; looked++) {
        const { done, value: header } = await lines.next();
        if (done) break;
        const match = matchHeader(columns, header.cells);
        if (!match.missing.length) return { columns: match.found, header, lines, hasSeparators };
        if (!nearest || match.found.length > nearest.found.length) nearest = { ...match, row: header.row };
      }
      await lines.return(undefined);
    } catch (error) {
      // The wrong separator can make sound quotes look broken.
      if (!(error instanceof FaultyRows)) throw error;
      unreadable ??= error;
    }
  }

  // Asked last, since text may start like another kind of file: a title of "BM Odonto" like a bitmap.
  if (!isWorkbook && !nearest?.found.length && /^(?:application|image)\//.test(mime)) throw notATable();
  if (unreadable && !nearest?.found.length) throw unreadable;
  const { row, missing = [] } = nearest ?? { row: 1 };
  for (const { field } of missing) faults.add(row, field, 'column.missing');
  faults.refuseIfAny();
  throw noRows(row);
}
