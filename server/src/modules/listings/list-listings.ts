// Browses the market, and a seller's own listings.
import { and, eq, gte, inArray, isNotNull, lte, ne, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { createKeyset, type Page, type SortKey } from '../../http/pagination.ts';
import type { SessionUser } from '../auth/find-session-user.ts';
import { prepareSearch } from '../catalog/search.ts';
import { pins } from '../catalog/tables.ts';
import { wishItems } from '../collection/tables.ts';
import { isNotBlocked, isVisibleCollector } from '../social/visibility.ts';
import { users } from '../users/tables.ts';
import { loadListings } from './load-listings.ts';
import type { Listing, ListingQuery, OwnListingQuery } from './schemas.ts';
import { getPriceSortKeys, listings, shippingFees } from './tables.ts';

const ID_KEY: SortKey = [listings.id, 'uuid'];
const NEWEST_KEY: SortKey = [listings.createdAt, 'timestamptz'];

const selectWishes = (userId: string) =>
  sql`from ${wishItems} where user_id = ${userId} and priority is not null`;

/** An active listing, by someone else, of a pin on the user's wishlist. */
export function isIsoMatch(userId: string): SQL | undefined {
  return and(
    eq(listings.status, 'active'),
    ne(listings.sellerId, userId),
    isNotBlocked(listings.sellerId, userId),
    sql`${listings.pinId} in (select pin_id ${selectWishes(userId)})`,
  );
}

function filterSegment(segment: ListingQuery['segment'], viewer: SessionUser | null): SQL | undefined {
  if (segment === 'iso') {
    if (!viewer) throw new ApiError('unauthorized', 'segment iso requires a session');
    return isIsoMatch(viewer.id);
  }
  return segment && inArray(listings.kind, [segment, 'both']);
}

function filterSeller(
  { country, shipping, destination }: ListingQuery,
  viewer: SessionUser | null,
): SQL | undefined {
  if (!country && !shipping) return undefined;
  const destinationCountry = destination ?? viewer?.country;
  if (shipping && !destinationCountry)
    throw createValidationError({ destination: 'is required with shipping' });
  // The planner can estimate these conditions, and cannot estimate a `case` that selects the fee.
  const isAccepted = (fee: SQL) => (shipping === 'free' ? eq(fee, 0) : isNotNull(fee));
  const [atHome, abroad] = [isAccepted(sql`domestic_cents`), isAccepted(sql`international_cents`)];
  const conditions = country
    ? and(eq(users.country, country), shipping && (country === destinationCountry ? atHome : abroad))
    : sql`country = ${destinationCountry} and ${atHome} or country <> ${destinationCountry} and ${abroad}`;
  return sql`${listings.sellerId} in (
    select id from ${users} left join ${shippingFees} on user_id = id where ${conditions})`;
}

function createListingKeyset(query: ListingQuery, viewer: SessionUser | null) {
  const direction = query.sort === 'price_low' ? 'asc' : 'desc';
  const price = getPriceSortKeys(listings)[direction];
  const keys: SortKey[] = [!query.sort || query.sort === 'newest' ? NEWEST_KEY : [price, 'integer'], ID_KEY];
  if (query.segment === 'iso' && viewer) {
    const rank = sql`(
      select array_position(enum_range(priority), priority) ${selectWishes(viewer.id)} and pin_id = ${listings.pinId})`;
    keys.unshift([direction === 'asc' ? rank : sql`-${rank}`, 'integer']);
  }
  return createKeyset(query, direction, keys);
}

async function selectPage(
  executor: Executor,
  keyset: ReturnType<typeof createKeyset>,
  filter: SQL | undefined,
) {
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({ id: listings.id, sortKey: keyset.sortKey })
      .from(listings)
      .where(and(filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  return {
    items: await loadListings(
      executor,
      items.map((item) => item.id),
    ),
    nextCursor,
  };
}

/** ISO matches come in the order of their wish priority, grails first. */
export async function listListings(
  executor: Executor,
  viewer: SessionUser | null,
  query: ListingQuery,
): Promise<Page<Listing>> {
  const { pinId, sellerId, condition, minPriceCents, maxPriceCents } = query;
  const search = await prepareSearch(executor, query.query);
  const filter = and(
    eq(listings.status, 'active'),
    isVisibleCollector(listings.sellerId, viewer?.id),
    filterSegment(query.segment, viewer),
    filterSeller(query, viewer),
    pinId ? eq(listings.pinId, pinId) : undefined,
    sellerId ? eq(listings.sellerId, sellerId) : undefined,
    condition && eq(listings.condition, condition),
    minPriceCents === undefined ? undefined : gte(listings.priceCents, minPriceCents),
    maxPriceCents === undefined ? undefined : lte(listings.priceCents, maxPriceCents),
    search
      ? sql`${listings.pinId} in (select id from ${pins} where ${search.matches(pins.searchVector)})`
      : undefined,
  );
  return selectPage(executor, createListingKeyset(query, viewer), filter);
}

export function listOwnListings(
  executor: Executor,
  sellerId: string,
  query: OwnListingQuery,
): Promise<Page<Listing>> {
  const filter = and(
    eq(listings.sellerId, sellerId),
    query.status ? eq(listings.status, query.status) : ne(listings.status, 'removed'),
    query.pinId ? eq(listings.pinId, query.pinId) : undefined,
  );
  return selectPage(executor, createKeyset(query, 'desc', [NEWEST_KEY, ID_KEY]), filter);
}
