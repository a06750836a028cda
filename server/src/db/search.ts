import { and, sql, type SQLWrapper } from 'drizzle-orm';

/** A folded column holds every word of the query. The words are text: `%` and `_` match only themselves. */
export const holdsWords = (column: SQLWrapper, query: string) =>
  and(
    ...query
      .split(/\s+/)
      .map((word) => sql`${column} like public.fold(${`%${word.replace(/[\\%_]/g, '\\$&')}%`})`),
  );

/** A CPF, card number or protocol without its punctuation; undefined for a query that holds no digit. */
export const asNumber = (query: string) => (/\d/.test(query) ? query.replace(/[\s./-]/g, '') : undefined);
