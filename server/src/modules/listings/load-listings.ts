// Loads listings in their one API shape, with two statements for any number of ids.
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { memoizeByExecutor } from '../../db/queries.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { attachPins } from '../catalog/load-pins.ts';
import { ownedPins } from '../collection/tables.ts';
import { getThumbnailUrl } from '../media/media-urls.ts';
import { canSeeCollector } from '../social/visibility.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import type { Listing } from './schemas.ts';
import { listings, shippingFees } from './tables.ts';

const LISTING_IDS = sql`${sql.placeholder('listingIds')}::uuid[]`;

const getListingQuery = memoizeByExecutor((executor) =>
  executor
    .select({
      id: listings.id,
      pinId: listings.pinId,
      seller: selectCollectorSummary(listings.sellerId),
      kind: listings.kind,
      status: listings.status,
      priceCents: listings.priceCents,
      currency: listings.currency,
      quantity: listings.quantity,
      availableQuantity: sql<number>`least(
        ${listings.quantity} - ${listings.reservedQuantity}, ${ownedPins.quantity} - ${ownedPins.reservedQuantity})`,
      condition: listings.condition,
      photoUrls: listings.photoUrls,
      description: listings.description,
      shipping: {
        domesticCents: shippingFees.domesticCents,
        internationalCents: shippingFees.internationalCents,
      },
      createdAt: listings.createdAt,
    })
    .from(listings)
    .innerJoin(ownedPins, eq(ownedPins.id, listings.ownedPinId))
    .leftJoin(shippingFees, eq(shippingFees.userId, listings.sellerId))
    .where(sql`${listings.id} = any(${LISTING_IDS})`)
    .orderBy(sql`array_position(${LISTING_IDS}, ${listings.id})`)
    .prepare('load_listings'),
);

/** Returns the listings in the order of `listingIds`, whatever their status. */
export async function loadListings(executor: Executor, listingIds: readonly string[]): Promise<Listing[]> {
  if (listingIds.length === 0) return [];
  const rows = await getListingQuery(executor).execute({ listingIds });
  return (await attachPins(executor, rows)).map((row) => ({
    ...row,
    thumbnailUrl: getThumbnailUrl(row.photoUrls[0] ?? ''),
    createdAt: row.createdAt.toISOString(),
  }));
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
