import { localized, type Language, type Localized } from '../text/language';
import type { ImportKind } from '../wire/imports';
import { HEADERS } from './headers';
import { cellSchemasOf } from './rows';
import { plainWord } from './spellings';

export type ImportColumn = {
  field: string;
  header: Localized<string>;
  example: string;
  isRequired: boolean;
  /** Every header that means this column, surest first, as `plainWord` spells them. */
  spellings: string[];
};

export function columnsOf(kind: ImportKind): ImportColumn[] {
  const cells = cellSchemasOf(kind);
  return Object.entries(HEADERS[kind]).map(([field, [example, portuguese, ...others]]) => ({
    field,
    header: localized(portuguese, field),
    example,
    isRequired: !cells[field]?.safeParse(undefined).success,
    spellings: [field, portuguese, ...others].map(plainWord),
  }));
}

/** A column's name, as the template and the console show it. */
export const headerOf = (kind: ImportKind, field: string | undefined, language: Language) =>
  columnsOf(kind).find((column) => column.field === field)?.header[language] ?? '';

/** Where each column stands in a row, if that row is the header. Of two that could be it, the surer wins. */
export function matchHeader(columns: ImportColumn[], cells: string[]) {
  const words = cells.map(plainWord);
  const found = columns.flatMap((column) => {
    const word = column.spellings.find((spelling) => words.includes(spelling));
    if (word === undefined) return [];
    const index = words.indexOf(word);
    return { ...column, index, isRepeated: index !== words.lastIndexOf(word) };
  });
  const missing = columns.filter(
    ({ field, isRequired }) => isRequired && !found.some((column) => column.field === field),
  );
  return { found, missing };
}

/** The titles of a header that takes two rows: `Endereço` over `CEP` is `CEP`, and `Titular` over `ID` is both. */
export const stackedTitles = (columns: ImportColumn[], upper: string[], lower: string[]) =>
  Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const [over = '', under = ''] = [upper[at], lower[at]];
    const joined = [`${over} ${under}`, `${under} ${over}`].find((title) =>
      columns.some(({ spellings }) => spellings.includes(plainWord(title))),
    );
    return joined?.trim() ?? (under || over);
  });

/** A header alone, as a Brazilian Excel opens it by a double click. */
export function templateOf(kind: ImportKind, language: Language) {
  const headers = columnsOf(kind).map(({ header }) => header[language]);
  return `\ufeff${headers.join(';')}\r\n`;
}
