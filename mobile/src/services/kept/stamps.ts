import type { InfiniteData } from '@tanstack/react-query';

// A stamp belongs to the very object that came with it. Whatever else is put in the cache has none, and is sent anew.

const stamps = new WeakMap<object, string>();

/** What a query's stamp stands for: its data or, of a list in pages, the first page. */
export const stampedPartOf = (data: unknown) =>
  (data as Partial<InfiniteData<object>> | undefined)?.pages?.[0] ?? (data as object | undefined);

export function stampOf(data: unknown) {
  const part = stampedPartOf(data);
  return part && stamps.get(part);
}

export function setStamp(data: unknown, stamp: string | undefined) {
  const part = stampedPartOf(data);
  if (part && stamp) stamps.set(part, stamp);
}
