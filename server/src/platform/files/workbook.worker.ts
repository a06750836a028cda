import writeExcelFile, { type Column } from 'write-excel-file/node';

type Row = (string | number | null | undefined)[];

export type Table = {
  name: string;
  /** A column holds text unless it has a `numberFormat`, such as `#,##0.00`. */
  columns: { title: string; width: number; numberFormat?: string }[];
  rows: Row[];
};

/** An xlsx text cell keeps its leading zeros and is never a formula, in any locale; a CSV promises neither. */
const toColumn = ({ title, width, numberFormat }: Table['columns'][number], index: number): Column<Row> => ({
  header: { value: title, fontWeight: 'bold', align: numberFormat ? 'right' : undefined },
  width,
  cell: (row) => ({
    value: row[index] ?? undefined,
    type: numberFormat ? Number : String,
    format: numberFormat ?? '@',
  }),
});

/** An xlsx file of one sheet: a header, and the rows. */
export const writeWorkbook = ({ name, columns, rows }: Table): Promise<Uint8Array> =>
  writeExcelFile(rows, {
    sheet: name,
    columns: columns.map(toColumn),
    orientation: 'landscape',
    stickyRowsCount: 1,
  }).toBuffer();
