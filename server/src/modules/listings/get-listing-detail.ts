// A listing with what its own screen adds: the seller's sales and rating, its link and the viewer's cart quantity.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow, SINGLE_ROW } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { cartItems } from '../cart/tables.ts';
import { orders, SOLD_STATUSES } from '../orders/tables.ts';
import { selectRatingSummary } from '../ratings/rating-summary.ts';
import { requireVisibleListing } from './load-listings.ts';
import type { ListingDetail } from './schemas.ts';

const selectDetails = defineStatement(
  (
    executor,
    {
      viewerId,
      listingId,
      sellerId,
    }: Placeholders<{ viewerId: string | null; listingId: string; sellerId: string }>,
  ) =>
    executor
      .select({
        sellerRating: selectRatingSummary(sellerId),
        sellerSaleCount: executor.$count(
          orders,
          and(eq(orders.sellerId, sellerId), inArray(orders.status, SOLD_STATUSES)),
        ),
        cartQuantity: sql<number>`coalesce(
          (select quantity from ${cartItems} where user_id = ${viewerId} and listing_id = ${listingId}), 0)`,
      })
      .from(SINGLE_ROW),
);

export async function getListingDetail(
  { database, config }: Dependencies,
  viewerId: string | undefined,
  listingId: string,
): Promise<ListingDetail> {
  const listing = await requireVisibleListing(database, viewerId, listingId);
  const details = await selectDetails(database, {
    viewerId: viewerId ?? null,
    listingId,
    sellerId: listing.seller.id,
  });
  return { ...listing, ...getOnlyRow(details), shareUrl: `${config.PUBLIC_URL}/share/listings/${listingId}` };
}
