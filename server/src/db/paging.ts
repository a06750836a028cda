import { PAGE_SIZE } from '@dental/domain/rules/limits';
import type { Page } from '@dental/domain/wire/common';
import { z } from 'zod';
import { invalid } from '../platform/refusal';

// A cursor is the sort key of a page's last row, so rows added meanwhile neither skip nor repeat others.

/** One row more than a page tells whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export function toPage<Row, Item>(
  rows: Row[],
  keyOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export const wholePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'cursor.invalid' });
  }
}

/** Where a list that runs newest first starts. */
export const END_OF_TIME = '9999-01-01T00:00:00Z';

export const textKey = z.string().refine((text) => !text.includes('\0'));
export const serialKey = z.int().nonnegative();

/** ISO 8601 has a year 0000, and PostgreSQL has none. */
const isOfOurEra = (date: string) => !date.startsWith('0000');
export const dateKey = z.iso.date().refine(isOfOurEra);
export const instantKey = z.iso.datetime().max(30).refine(isOfOurEra);
