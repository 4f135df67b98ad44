// Adds listings to a cart, changes their quantities and removes them.
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { requireVisibleListing } from '../listings/load-listings.ts';
import { listings } from '../listings/tables.ts';
import { getMaxQuantity, listUnpaidItems } from './get-cart.ts';
import { cartItems } from './tables.ts';

export async function setCartQuantity(
  { database, clock }: Dependencies,
  userId: string,
  listingId: string,
  quantity: number,
): Promise<void> {
  const listing = await requireVisibleListing(database, userId, listingId);
  if (listing.seller.id === userId || listing.priceCents === null) {
    throw new ApiError(
      'listing_not_purchasable',
      `Listing ${listingId} is for trade only, or is the caller's own`,
    );
  }
  const maxQuantity = getMaxQuantity(listing, await listUnpaidItems(database, { buyerId: userId }));
  if (quantity > maxQuantity) {
    throw new ApiError(
      'stock_unavailable',
      `quantity ${quantity} exceeds the ${maxQuantity} available units`,
    );
  }
  const otherItemCount = await database.$count(
    cartItems,
    and(eq(cartItems.userId, userId), ne(cartItems.listingId, listingId)),
  );
  if (otherItemCount >= LIMITS.cartItemCount) {
    throw new ApiError('cart_full', `A cart holds at most ${LIMITS.cartItemCount} listings`);
  }
  const values = { quantity, seenUnitCents: listing.priceCents };
  await database
    .insert(cartItems)
    .values({ userId, listingId, addedAt: clock.now(), ...values })
    .onConflictDoUpdate({ target: [cartItems.userId, cartItems.listingId], set: values });
}

export async function removeCartItems(
  executor: Executor,
  userId: string,
  listingIds: string[],
): Promise<void> {
  await executor
    .delete(cartItems)
    .where(and(eq(cartItems.userId, userId), isAnyId(cartItems.listingId, listingIds)));
}

export async function removeSellerFromCart(
  executor: Executor,
  userId: string,
  sellerId: string,
): Promise<void> {
  const listingIds = executor
    .select({ id: listings.id })
    .from(listings)
    .where(eq(listings.sellerId, sellerId));
  await executor
    .delete(cartItems)
    .where(and(eq(cartItems.userId, userId), inArray(cartItems.listingId, listingIds)));
}
