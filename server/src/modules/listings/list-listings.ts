// Browses the market, and a seller's own listings.
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import {
  definePageStatement,
  orderByTime,
  type Ordering,
  type Page,
  type SortKey,
} from '../../http/pagination.ts';
import type { SessionUser } from '../auth/find-session-user.ts';
import { prepareSearch } from '../catalog/search.ts';
import { rankPriority } from '../collection/fragments.ts';
import { wishItems } from '../collection/tables.ts';
import {
  createListingFilter,
  filterListings,
  isIsoMatch,
  type ListingFilter,
  SELECTIVE_FILTERS,
} from './filter-listings.ts';
import { describeListings, LISTING_JSON } from './load-listings.ts';
import type { Listing, ListingQuery, OwnListingQuery } from './schemas.ts';
import { getPriceSortKeys, listings } from './tables.ts';

function defineMarketPages(direction: Ordering['direction'], key: SortKey) {
  const keys: SortKey[] = [key, [listings.id, 'uuid']];
  const rank = rankPriority(wishItems.priority);
  const options = { replanFor: SELECTIVE_FILTERS };
  return {
    selectAll: definePageStatement(
      { direction, keys },
      (executor, keyset, filter: Placeholders<ListingFilter>) =>
        executor
          .select({ listing: LISTING_JSON, sortKey: keyset.sortKey })
          .from(listings)
          .where(and(filterListings(filter), keyset.where))
          .orderBy(...keyset.orderBy)
          .limit(keyset.limit),
      options,
    ),
    selectIsoMatches: definePageStatement(
      { direction, keys: [[direction === 'asc' ? rank : sql`-${rank}`, 'integer'], ...keys] },
      (executor, keyset, filter: Placeholders<ListingFilter>) =>
        executor
          .select({ listing: LISTING_JSON, sortKey: keyset.sortKey })
          .from(listings)
          .innerJoin(wishItems, isIsoMatch(sql`${filter.viewerId}`))
          .where(and(filterListings(filter), keyset.where))
          .orderBy(...keyset.orderBy)
          .limit(keyset.limit),
      options,
    ),
  };
}

const MARKET_PAGES = {
  newest: defineMarketPages('desc', [listings.createdAt, 'timestamptz']),
  price_low: defineMarketPages('asc', [getPriceSortKeys(listings).asc, 'integer']),
  price_high: defineMarketPages('desc', [getPriceSortKeys(listings).desc, 'integer']),
};

/** ISO matches come in the order of their wish priority, grails first. */
export async function listListings(
  executor: Executor,
  viewer: SessionUser | null,
  query: ListingQuery,
): Promise<Page<Listing>> {
  const search = await prepareSearch(executor, query.query);
  const { selectAll, selectIsoMatches } = MARKET_PAGES[query.sort ?? 'newest'];
  const selectPage = query.segment === 'iso' ? selectIsoMatches : selectAll;
  const { items, nextCursor } = await selectPage(
    executor,
    query,
    createListingFilter(query, viewer, search?.prefixQuery),
  );
  return { items: await describeListings(executor, items), nextCursor };
}

type OwnListingFilter = Pick<OwnListingQuery, 'status' | 'pinId'> & { sellerId: string };

const selectOwnPage = definePageStatement(
  orderByTime('desc', listings.createdAt, listings.id),
  (executor, keyset, { sellerId, status, pinId }: Placeholders<OwnListingFilter>) =>
    executor
      .select({ listing: LISTING_JSON, sortKey: keyset.sortKey })
      .from(listings)
      .where(
        and(
          eq(listings.sellerId, sellerId),
          status ? eq(listings.status, status) : ne(listings.status, 'removed'),
          pinId && eq(listings.pinId, pinId),
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export async function listOwnListings(
  executor: Executor,
  sellerId: string,
  query: OwnListingQuery,
): Promise<Page<Listing>> {
  const { items, nextCursor } = await selectOwnPage(executor, query, {
    sellerId,
    status: query.status,
    pinId: query.pinId,
  });
  return { items: await describeListings(executor, items), nextCursor };
}
