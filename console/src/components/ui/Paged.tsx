import type { ReactNode } from 'react';
import type { Pages } from '@/hooks/usePages';
import { COMMON_WORDS } from '@/locales/common';
import { Button } from './Button';
import { ErrorState, LoadingState } from './States';

type PagedProps = { pages: Pages<unknown>; empty: ReactNode; children: ReactNode };

/** A paged list with its loading, empty and error states, and the way to its next page. */
export function Paged({ pages: { query, items }, empty, children }: PagedProps) {
  if (query.isPending) return <LoadingState />;
  return (
    <>
      {query.error && <ErrorState message={query.error.message} onRetry={() => query.refetch()} />}
      {items.length ? children : !query.error && empty}
      {query.hasNextPage && (
        <Button
          label={COMMON_WORDS.more}
          variant="soft"
          className="self-center"
          isBusy={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
