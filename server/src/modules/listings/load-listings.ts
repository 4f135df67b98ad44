// Loads listings in their one API shape, with two statements for any number of ids.
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { selectIsoTime, selectJsonObject } from '../../db/json-columns.ts';
import { isAnyId, toIdArray } from '../../db/queries.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { loadPinsById } from '../catalog/load-pins.ts';
import type { Pin } from '../catalog/schemas.ts';
import { getThumbnailUrl } from '../media/media-urls.ts';
import { canSeeCollector } from '../social/visibility.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { AVAILABLE_QUANTITY } from './listing-stock.ts';
import type { Listing } from './schemas.ts';
import { listings, shippingFees } from './tables.ts';

const { domesticCents, internationalCents } = shippingFees;

/** A column for a query that reads `listings`. Pass its values to `describeListings`. */
export const LISTING_JSON = selectJsonObject({
  id: listings.id,
  pinId: listings.pinId,
  seller: selectCollectorSummary(listings.sellerId),
  kind: listings.kind,
  status: listings.status,
  priceCents: listings.priceCents,
  currency: listings.currency,
  quantity: listings.quantity,
  availableQuantity: AVAILABLE_QUANTITY,
  condition: listings.condition,
  photoUrls: listings.photoUrls,
  description: listings.description,
  shipping: sql<Listing['shipping']>`(
    select ${selectJsonObject({ domesticCents, internationalCents })}
    from ${shippingFees} where ${eq(shippingFees.userId, listings.sellerId)})`,
  createdAt: selectIsoTime(listings.createdAt),
});

const selectListings = defineStatement(
  (executor, { listingIds }: Placeholders<{ listingIds: readonly string[] }>) =>
    executor
      .select({ listing: LISTING_JSON })
      .from(listings)
      .where(isAnyId(listings.id, listingIds))
      .orderBy(sql`array_position(${toIdArray(listingIds)}, ${listings.id})`),
);

export type ListingJson = Omit<Listing, 'pin' | 'thumbnailUrl'> & { pinId: string };

export function describeListing(listing: ListingJson, pinsById: Map<string, Pin>): Listing {
  return Object.assign(listing, {
    pin: requireFound(pinsById.get(listing.pinId), `Pin ${listing.pinId}`),
    thumbnailUrl: getThumbnailUrl(listing.photoUrls[0] ?? ''),
  });
}

export async function describeListings(
  executor: Executor,
  rows: { listing: ListingJson }[],
): Promise<Listing[]> {
  const pinsById = await loadPinsById(
    executor,
    rows.map(({ listing }) => listing.pinId),
  );
  return rows.map(({ listing }) => describeListing(listing, pinsById));
}

/** Returns the listings in the order of `listingIds`, whatever their status. */
export async function loadListings(executor: Executor, listingIds: readonly string[]): Promise<Listing[]> {
  if (listingIds.length === 0) return [];
  return describeListings(executor, await selectListings(executor, { listingIds }));
}

/** Throws not_found or listing_removed. */
export async function requireListing(executor: Executor, listingId: string): Promise<Listing> {
  const listing = requireFound((await loadListings(executor, [listingId]))[0], `Listing ${listingId}`);
  if (listing.status === 'removed') throw new ApiError('listing_removed', `Listing ${listingId} was removed`);
  return listing;
}

/** Like `requireListing`, and a listing whose seller the viewer cannot see does not exist. */
export async function requireVisibleListing(
  executor: Executor,
  viewerId: string | undefined,
  listingId: string,
): Promise<Listing> {
  const listing = await requireListing(executor, listingId);
  const isVisible = await canSeeCollector(executor, viewerId, listing.seller.id);
  return requireFound(isVisible ? listing : null, `Listing ${listingId}`);
}
