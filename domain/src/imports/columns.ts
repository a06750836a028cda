import type { z } from 'zod';
import { localized, type Language, type Localized } from '../text/language';
import type { ImportKind } from '../wire/imports';
import { HEADERS } from './headers';
import { ROW_SCHEMAS } from './rows';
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
  const schema = ROW_SCHEMAS[kind];
  const cells: Record<string, z.ZodType> = ('shape' in schema ? schema : schema.in).shape;
  return Object.entries(HEADERS[kind]).map(([field, [example, portuguese, ...others]]) => ({
    field,
    header: localized(portuguese, field),
    example,
    isRequired: !cells[field]?.safeParse(undefined).success,
    spellings: [field, portuguese, ...others].map(plainWord),
  }));
}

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

/** A header alone, as a Brazilian Excel opens it by a double click. */
export function templateOf(kind: ImportKind, language: Language) {
  const headers = columnsOf(kind).map(({ header }) => header[language]);
  return `\ufeff${headers.join(';')}\r\n`;
}
