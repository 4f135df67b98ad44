// The listings that match a request and the filter chips above them.
import type { ReactNode } from 'react';
import { View } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useGetMarketSummaryQuery, type ListListingsApiArg } from '../../api/generated';
import { useListingPagesInfiniteQuery } from '../../api/marketPages';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListingCard } from '../../components/ListingCard';
import { OfflineNotice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { useDestination } from '../../hooks/useDestination';
import { selectIsOnline } from '../../store/connectivity';
import { useAppSelector } from '../../store/hooks';
import type { MarketFilters } from '../../store/preferences';
import { MarketFilterBar } from './MarketFilterBar';

interface ListingGridProps {
  args: Pick<ListListingsApiArg, 'segment' | 'query' | 'pinId'>;
  filters: MarketFilters;
  onFiltersChange: (filters: MarketFilters) => void;
  /** Shown when nothing is listed, as opposed to when the filters exclude everything. */
  empty: ReactNode;
}

export function ListingGrid({ args, filters, onFiltersChange, empty }: ListingGridProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const summary = useGetMarketSummaryQuery();
  const hasPrices = args.segment !== 'trade';
  const { sort, ...activeFilters } = hasPrices
    ? filters
    : { ...filters, minPriceCents: undefined, maxPriceCents: undefined };
  const destination = useDestination();
  const query = useListingPagesInfiniteQuery(
    { ...args, ...activeFilters, sort, destination },
    ALWAYS_REFETCH,
  );
  const isFiltered = Object.values(activeFilters).some((value) => value !== undefined);

  return (
    <>
      <MarketFilterBar
        filters={filters}
        currency={hasPrices ? summary.data?.currency : undefined}
        onChange={onFiltersChange}
      />
      <PagedList
        key={JSON.stringify([args, filters])}
        query={query}
        numColumns={2}
        renderItem={(listing) => <ListingCard listing={listing} />}
        onRefresh={() => Promise.all([query.refetch(), summary.refetch()])}
        header={
          <View paddingHorizontal="$lg" paddingBottom={isOnline ? '$xs' : '$sm'}>
            {query.currentData && <OfflineNotice detail="These listings may have changed." />}
          </View>
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon="funnel-outline"
              pin="popcorn"
              title="No listings match"
              message="Your filters rule out everything here."
            >
              <Button label="Clear filters" variant="secondary" onPress={() => onFiltersChange({ sort })} />
            </EmptyState>
          ) : (
            empty
          )
        }
      />
    </>
  );
}
