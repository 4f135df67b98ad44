// A listing with what its own screen adds: the seller's sales and rating, its link and the viewer's cart quantity.
import { and, eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { cartItems } from '../cart/tables.ts';
import { orders, SOLD_STATUSES } from '../orders/tables.ts';
import { loadRatingSummaries } from '../ratings/rating-summary.ts';
import { requireVisibleListing } from './load-listings.ts';
import type { ListingDetail } from './schemas.ts';

export async function getListingDetail(
  { database, config }: Dependencies,
  viewerId: string | undefined,
  listingId: string,
): Promise<ListingDetail> {
  const listing = await requireVisibleListing(database, viewerId, listingId);
  const [getRating, sellerSaleCount, [cartItem]] = await Promise.all([
    loadRatingSummaries(database, [listing.seller.id]),
    database.$count(
      orders,
      and(eq(orders.sellerId, listing.seller.id), inArray(orders.status, SOLD_STATUSES)),
    ),
    viewerId
      ? database
          .select()
          .from(cartItems)
          .where(and(eq(cartItems.userId, viewerId), eq(cartItems.listingId, listingId)))
      : [],
  ]);
  return {
    ...listing,
    sellerSaleCount,
    sellerRating: getRating(listing.seller.id),
    cartQuantity: cartItem?.quantity ?? 0,
    shareUrl: `${config.PUBLIC_URL}/share/listings/${listingId}`,
  };
}
