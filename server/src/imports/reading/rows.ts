import { damageTo, tidyCell } from '@dental/domain/imports/cells';
import { problemWords, repeatsRow } from '@dental/domain/imports/problems';
import { ROW_SCHEMAS, type ImportRow } from '@dental/domain/imports/rows';
import { MAX_IMPORT_ROWS, type ImportKind } from '@dental/domain/wire/imports';
import type { z } from 'zod';
import { noRows, type Faults } from '../faults';
import { tooBig } from '../refusals';
import { findTable } from './table';

const TOTALS = /^(?:(?:sub)?tota(?:l|is|ls)|total geral|grand total|soma)(?::.*)?$/i;

/** A row's values, and where in the file they stand. */
export type Numbered<Values> = { row: number; values: Values };

type Cells = Record<string, string | null>;

function parseRow<Values>(schema: z.ZodType<Values>, row: number, cells: Cells, faults: Faults) {
  const named = new Set<string>();
  for (const [field, cell] of Object.entries(cells)) {
    const damage = cell && damageTo(cell);
    if (damage && named.add(field)) faults.add(row, field, damage, cell);
  }
  const { data, error } = schema.safeParse(cells);
  for (const { path, code, message } of error?.issues ?? []) {
    const field = String(path[0]);
    if (named.has(field)) continue;
    named.add(field);
    const isBlank = code === 'invalid_type' && !cells[field];
    faults.add(row, field, problemWords(isBlank ? 'required' : message), cells[field]);
  }
  return data;
}

/** Hands over the file's sound rows, one at a time. The others go to `faults`. */
export async function readRows<Kind extends ImportKind>(
  kind: Kind,
  file: string,
  faults: Faults,
  onRow: (row: Numbered<ImportRow<Kind>>) => void,
) {
  const { columns, header, lines, hasSeparators } = await findTable(kind, file, faults);
  const titles = header.cells.map((cell) => tidyCell(cell) ?? '');
  for (const { field, index, isRepeated } of columns) {
    faults.headers.set(field, titles[index] ?? field);
    if (isRepeated) faults.add(header.row, field, 'column.repeated');
  }

  const schema = ROW_SCHEMAS[kind] as z.ZodType as z.ZodType<ImportRow<Kind>>;
  const rowsById = new Map<string, number>();
  const width = titles.findLastIndex(Boolean) + 1;

  for await (const { row, cells } of lines) {
    const first = cells.find((cell) => cell.trim());
    if (!first) continue;
    if (hasSeparators && cells.slice(width).some((cell) => cell.trim())) {
      faults.add(row, '', 'row.tooWide');
    } else if (TOTALS.test(cells[0]?.trim() ?? '')) {
      faults.add(row, 'id', 'row.total', first);
    } else {
      const given = Object.fromEntries(
        columns.map(({ field, index }) => [field, tidyCell(cells[index] ?? '')]),
      );
      const values = parseRow(schema, row, given, faults);
      if (!values) continue;
      const earlier = rowsById.get(values.id);
      if (earlier) faults.add(row, 'id', repeatsRow(earlier), values.id);
      else if (rowsById.set(values.id, row).size > MAX_IMPORT_ROWS) throw tooBig();
      else onRow({ row, values });
    }
  }

  faults.refuseIfAny();
  if (!rowsById.size) throw noRows(header.row + 1);
  const ignoredColumns = titles.filter((title, at) => title && !columns.some(({ index }) => index === at));
  return { idsInFile: rowsById, ignoredColumns };
}
