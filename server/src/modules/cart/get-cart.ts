// Prices a cart by seller, against current stock. Checkout charges exactly what this computes.
import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import type { SessionUser } from '../auth/find-session-user.ts';
import { loadListings } from '../listings/load-listings.ts';
import type { Listing } from '../listings/schemas.ts';
import { getShippingCents } from '../listings/shipping.ts';
import { orderItems, orders } from '../orders/tables.ts';
import type { Cart, CartGroup, CartItem } from './schemas.ts';
import { cartItems } from './tables.ts';

type Buyer = Placeholders<{ buyerId: string }>;

export const listUnpaidItems = defineStatement((executor, { buyerId }: Buyer) =>
  executor
    .select({
      orderId: orders.id,
      sellerId: orders.sellerId,
      listingId: orderItems.listingId,
      quantity: orderItems.quantity,
    })
    .from(orders)
    .innerJoin(orderItems, eq(orderItems.orderId, orders.id))
    .where(and(eq(orders.buyerId, buyerId), eq(orders.status, 'pending_payment'))),
);

const selectCartItems = defineStatement((executor, { buyerId }: Buyer) =>
  executor
    .select()
    .from(cartItems)
    .where(eq(cartItems.userId, buyerId))
    .orderBy(cartItems.addedAt, cartItems.listingId),
);

const selectLastOrder = defineStatement((executor, { buyerId }: Buyer) =>
  executor
    .select({ address: orders.address })
    .from(orders)
    .where(eq(orders.buyerId, buyerId))
    .orderBy(desc(orders.number))
    .limit(1),
);

/** A buyer's own reservation does not count against them. */
export function getMaxQuantity(
  listing: Listing,
  unpaidItems: { listingId: string; quantity: number }[],
): number {
  if (listing.status !== 'active' || listing.priceCents === null) return 0;
  return (
    listing.availableQuantity + (unpaidItems.find((item) => item.listingId === listing.id)?.quantity ?? 0)
  );
}

function describeItem(row: typeof cartItems.$inferSelect, listing: Listing, maxQuantity: number): CartItem {
  const unitCents = listing.priceCents ?? row.seenUnitCents;
  return {
    listing,
    quantity: row.quantity,
    maxQuantity,
    purchaseQuantity: Math.min(row.quantity, maxQuantity),
    unitCents,
    previousUnitCents: unitCents === row.seenUnitCents ? null : row.seenUnitCents,
  };
}

export async function loadCartGroups(
  executor: Executor,
  buyerId: string,
  destination: string,
): Promise<CartGroup[]> {
  const rows = await selectCartItems(executor, { buyerId });
  const listings = await loadListings(
    executor,
    rows.map((row) => row.listingId),
  );
  const unpaidItems = await listUnpaidItems(executor, { buyerId });
  const groupsBySellerId = new Map<string, CartGroup>();

  for (const row of rows) {
    const listing = listings.find((candidate) => candidate.id === row.listingId);
    if (!listing) continue;
    const { seller, currency } = listing;
    const shippingCents = getShippingCents(listing, destination);
    const group = groupsBySellerId.get(seller.id) ?? {
      seller,
      currency,
      items: [],
      shippingCents,
      totalCents: shippingCents ?? 0,
      unpaidOrderId: unpaidItems.find((item) => item.sellerId === seller.id)?.orderId ?? null,
    };
    const item = describeItem(row, listing, getMaxQuantity(listing, unpaidItems));
    group.items.push(item);
    group.totalCents += item.unitCents * item.purchaseQuantity;
    groupsBySellerId.set(seller.id, group);
  }
  return [...groupsBySellerId.values()];
}

/** The destination defaults to the country of the buyer's last order, and then of their profile. */
export async function getCart(
  executor: Executor,
  buyer: SessionUser,
  requestedDestination?: string,
): Promise<Cart> {
  const [lastOrder] = await selectLastOrder(executor, { buyerId: buyer.id });
  const destination = requestedDestination ?? lastOrder?.address.country ?? buyer.country ?? '';
  return {
    groups: await loadCartGroups(executor, buyer.id, destination),
    destination,
    lastAddress: lastOrder?.address ?? null,
  };
}
