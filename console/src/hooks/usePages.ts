import type { Page } from '@dental/domain/wire/common';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

type Reading = { enabled?: boolean; gcTime?: number; staleTime?: number };

/** A list that the server gives a page at a time. */
export function usePages<Answer extends Page<unknown>>(
  queryKey: QueryKey,
  readPage: (cursor?: string) => Promise<Answer>,
  reading?: Reading,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...reading,
  });
  const items = query.data?.pages.flatMap<Answer['items'][number]>((page) => page.items) ?? [];
  return { query, items };
}

export type Pages<Item> = ReturnType<typeof usePages<Page<Item>>>;
