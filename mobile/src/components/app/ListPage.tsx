import type { ReactElement } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { ErrorState, Loaded, LoadingState, type Loadable } from '@/components/ui/States';
import { PAGE_COLUMN } from '@/theme/layout';
import { PageFrame, type FrameProps } from './PageFrame';
import { PageHeading, type HeadingProps } from './PageHeading';
import { useRefreshControl } from './useRefreshControl';

type ListQuery = Loadable<unknown> & {
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
};

type ListPageProps<Item> = FrameProps &
  HeadingProps & {
    /** Plain or infinite. It gives the spinner, the error, pull to refresh and further pages. */
    query: ListQuery;
    items: readonly Item[];
    keyOf: (item: Item) => string;
    renderItem: (item: Item, index: number) => ReactElement | null;
    empty: ReactElement;
    /** Points between items. */
    gap?: number;
  };

function NextPage({ query }: { query: ListQuery }) {
  if (query.isFetchingNextPage) return <LoadingState />;
  return query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={() => query.fetchNextPage?.()} />
  ) : null;
}

/** A screen around a long list. Its children, such as filters, stand between the heading and the list. */
export function ListPage<Item>({
  eyebrow,
  title,
  hint,
  action,
  query,
  items,
  keyOf,
  renderItem,
  empty,
  gap = 8,
  children,
  ...frame
}: ListPageProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <PageFrame {...frame}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
        )}
        tabIndex={0}
        initialNumToRender={8}
        contentContainerClassName={`${PAGE_COLUMN} px-16 pb-24`}
        keyboardShouldPersistTaps="handled"
        // A browser would also take it for the scroll that a shorter list causes.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        refreshControl={refreshControl}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && !query.isFetchNextPageError && query.fetchNextPage?.()
        }
        ListHeaderComponent={
          <View className="gap-16 pb-16">
            <PageHeading eyebrow={eyebrow} title={title} hint={hint} action={action} />
            {children}
          </View>
        }
        ListEmptyComponent={
          <View>
            <Loaded query={query}>{() => empty}</Loaded>
          </View>
        }
        ListFooterComponent={<NextPage query={query} />}
      />
    </PageFrame>
  );
}
