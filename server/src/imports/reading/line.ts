import type { ImportProblem } from '@dental/domain/imports/problems';

/** A row of a table, with the number that a spreadsheet shows beside it. */
export type Line = {
  row: number;
  cells: string[];
  /** By position, why a cell's text is not its value. */
  flaws?: Record<number, ImportProblem>;
  /** Why the row could not be split into cells. */
  problem?: ImportProblem;
  /** Nothing closes its last cell: no quote and no line break. */
  isOpenEnded?: boolean;
};

/** One way to read a sheet. Text has one for each separator that it might use. */
export type Table = {
  lines: () => AsyncGenerator<Line>;
  text?: { separator: string; lastCharacter: string };
};

/** A text file is one sheet with no name. A hidden sheet has no tables. */
export type Sheet = { name: string; tables: Table[] };
