import writeExcelFile, { type Cell } from 'write-excel-file/node';

type Row = (string | number | null | undefined)[];

export type Table = {
  name: string;
  /** A column holds text unless it has a `numberFormat`, such as `#,##0.00`. */
  columns: { title: string; width: number; numberFormat?: string }[];
  rows: Row[];
};

type Column = Table['columns'][number];

const headerOf = ({ title, numberFormat }: Column): Cell => ({
  value: title,
  fontWeight: 'bold',
  align: numberFormat ? 'right' : undefined,
});

/** An xlsx text cell keeps its leading zeros and is never a formula, in any locale; a CSV promises neither. */
const cellOf = ({ numberFormat }: Column, value: Row[number]): Cell => ({
  value: value ?? undefined,
  type: numberFormat ? Number : String,
  format: numberFormat ?? '@',
});

const cellsOf = ({ columns, rows }: Table) => [
  columns.map(headerOf),
  ...rows.map((row) => columns.map((column, index) => cellOf(column, row[index]))),
];

/** An xlsx file of one sheet: a header, and the rows. */
export const writeWorkbook = (table: Table): Promise<Uint8Array> =>
  writeExcelFile(cellsOf(table), {
    sheet: table.name,
    columns: table.columns.map(({ width }) => ({ width })),
    orientation: 'landscape',
    stickyRowsCount: 1,
  }).toBuffer();
