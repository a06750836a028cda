/** A row of a table, with the number that a spreadsheet shows beside it. */
export type Line = { row: number; cells: string[] };

/** One way to read a file as a table: a sheet of a workbook, or text split at one separator. */
export type Table = { lines: () => AsyncGenerator<Line>; hasSeparators: boolean };
