// A List over a paged request, with its skeleton, empty and error states, pull to refresh and load more.
import { useMemo, type ReactNode } from 'react';
import { View } from 'tamagui';
import type { Page } from '../api/paging';
import { ErrorState } from './ErrorState';
import { List, type ListProps } from './List';
import { ErrorNotice } from './Notice';
import { GridSkeleton, RowsSkeleton } from './Skeleton';

export interface PagedQuery<Item> {
  /** While new arguments load, this still holds the pages of the previous ones, so the list does not blank. */
  data?: { pages: Page<Item>[] };
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data' | 'footer'> {
  query: PagedQuery<Item>;
  /** Defaults to tiles for a grid and to rows for a list. */
  skeleton?: ReactNode;
}

export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  empty,
  ...listProps
}: PagedListProps<Item>) {
  const { error, isFetching, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    query;
  const hasFailed = Boolean(error) && !isFetching;
  const pages = (hasFailed ? query.currentData : query.data)?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const columnCount = listProps.numColumns ?? 1;

  function renderSkeleton(rowCount?: number) {
    return columnCount > 1 ? (
      <GridSkeleton columnCount={columnCount} rowCount={rowCount} />
    ) : (
      <RowsSkeleton rowCount={rowCount} />
    );
  }

  function renderEmpty() {
    if (hasFailed) return <ErrorState error={error} onRetry={refetch} />;
    return query.currentData ? empty : (skeleton ?? renderSkeleton());
  }

  function renderFooter() {
    if (isFetchingNextPage) return renderSkeleton(1);
    if (!hasFailed || items.length === 0) return null;
    return (
      <View padding="$lg">
        <ErrorNotice error={error} onRetry={isFetchNextPageError ? fetchNextPage : refetch} />
      </View>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      empty={renderEmpty()}
      footer={renderFooter()}
      onRefresh={refetch}
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage && !hasFailed) fetchNextPage();
      }}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}
