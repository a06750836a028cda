import { and, sql, type SQLWrapper } from 'drizzle-orm';

/** The words are text: `%` and `_` match only themselves. */
const patternsOf = (query: string) => query.split(/\s+/).map((word) => word.replace(/[\\%_]/g, '\\$&'));

const isLike = (column: SQLWrapper, pattern: string) => sql`(${column} like public.fold(${pattern}))`;

/** A folded column holds every word of the query. */
export const holdsWords = (column: SQLWrapper, query: string) =>
  and(...patternsOf(query).map((word) => isLike(column, `%${word}%`)));

export const startsWithFirstWord = (column: SQLWrapper, query: string) =>
  isLike(column, `${patternsOf(query)[0]}%`);

/** A CPF, card number or protocol without its punctuation; undefined for a query that holds no digit. */
export const asNumber = (query: string) => (/\d/.test(query) ? query.replace(/[\s./-]/g, '') : undefined);

/** One parameter, however many values. */
export const isAmong = (text: SQLWrapper, values: string[]) =>
  sql`${text} = any(${sql.param(values)}::text[])`;
