// Checkout: turns one seller's part of a cart into an order that reserves its units, and opens a payment.
import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { addMilliseconds, MINUTE_MS } from '../../clock.ts';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { loadCartGroups } from '../cart/get-cart.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { reserveUnits } from '../inventory/reservations.ts';
import { requireVisibleCollector } from '../social/visibility.ts';
import { callProcessor } from './call-processor.ts';
import { loadOrder } from './load-orders.ts';
import { listOrderItems, lockOrder, updateOrder } from './order-rows.ts';
import { applyOrderEvent } from './apply-order-event.ts';
import type { Checkout, Order } from './schemas.ts';
import { orderItems, type OrderRow, orders } from './tables.ts';

/** The server closes the page after 30 minutes. This limit only applies if it fails to. */
const PAYMENT_PAGE_LIFETIME_MS = 65 * MINUTE_MS;
const BASIS_POINTS = 10_000;

async function priceCheckout(
  transaction: Transaction,
  buyerId: string,
  { sellerId, address, expectedTotalCents }: Checkout,
) {
  const groups = await loadCartGroups(transaction, buyerId, address.country);
  const group = groups.find((candidate) => candidate.seller.id === sellerId);
  const cartItems = group?.items.filter((item) => item.purchaseQuantity > 0) ?? [];
  if (!group || cartItems.length === 0)
    throw new ApiError('stock_unavailable', `The cart has nothing available from seller ${sellerId}`);
  const { shippingCents, totalCents, currency } = group;
  if (shippingCents === null)
    throw new ApiError('shipping_unavailable', `The seller does not ship to ${address.country}`);
  if (totalCents !== expectedTotalCents) {
    throw new ApiError(
      'total_changed',
      `The total is ${totalCents}, not expectedTotalCents ${expectedTotalCents}`,
      { totalCents },
    );
  }
  const items = cartItems.map(({ listing, purchaseQuantity, unitCents }) => ({
    listingId: listing.id,
    pinId: listing.pin.id,
    pinName: listing.pin.name,
    photoUrl: listing.thumbnailUrl,
    condition: listing.condition,
    quantity: purchaseQuantity,
    unitCents,
  }));
  return { items, amounts: { shippingCents, totalCents, currency } };
}

function checkChargeLimits({ paymentProcessor }: Dependencies, totalCents: number, currency: string): void {
  const { minimumCents, maximumCents } = paymentProcessor.getChargeLimits(currency);
  if (totalCents < minimumCents)
    throw new ApiError('total_too_low', `The total must be at least ${minimumCents} cents`);
  if (totalCents > maximumCents)
    throw new ApiError('total_too_high', `The total must be at most ${maximumCents} cents`);
}

const listQuantities = (items: { listingId: string; quantity: number }[]) =>
  items.map((item) => `${item.listingId}:${item.quantity}`).sort();

async function reserveOrder(
  dependencies: Dependencies,
  transaction: Transaction,
  buyerId: string,
  checkout: Checkout,
): Promise<OrderRow> {
  const { sellerId, address } = checkout;
  const now = dependencies.clock.now();
  await lockCollections(transaction, [buyerId, sellerId]);
  await requireVisibleCollector(transaction, buyerId, sellerId);
  const { items, amounts } = await priceCheckout(transaction, buyerId, checkout);

  const unpaidOrders = await transaction
    .select()
    .from(orders)
    .where(and(eq(orders.buyerId, buyerId), eq(orders.status, 'pending_payment')));
  const previous = unpaidOrders.find((order) => order.sellerId === sellerId);
  if (previous) {
    const previousItems = await listOrderItems(transaction, { orderIds: [previous.id] });
    const isSameOrder = isDeepStrictEqual(
      [previous.totalCents, previous.address, listQuantities(previousItems)],
      [amounts.totalCents, address, listQuantities(items)],
    );
    if (isSameOrder) return previous;
    throw new ApiError(
      'unpaid_order_exists',
      `Order ${previous.id} with this seller must be paid or cancelled first`,
    );
  }
  if (unpaidOrders.length >= LIMITS.unpaidOrderCount) {
    throw new ApiError('unpaid_order_limit', `A buyer has at most ${LIMITS.unpaidOrderCount} unpaid orders`);
  }
  checkChargeLimits(dependencies, amounts.totalCents, amounts.currency);

  for (const item of items) await reserveUnits(transaction, { ...item, userId: sellerId }, now);
  const feeCents = Math.floor(
    (amounts.totalCents * dependencies.config.PLATFORM_FEE_BASIS_POINTS) / BASIS_POINTS,
  );
  const order = getOnlyRow(
    await transaction
      .insert(orders)
      .values({ buyerId, sellerId, address, ...amounts, feeCents, status: 'pending_payment', createdAt: now })
      .returning(),
  );
  await transaction.insert(orderItems).values(items.map((item) => ({ ...item, orderId: order.id })));
  return order;
}

/** Every parameter derives from the stored order, so that a retry is the same request to the processor. */
async function openPayment(dependencies: Dependencies, order: OrderRow): Promise<void> {
  const items = await listOrderItems(dependencies.database, { orderIds: [order.id] });
  const lines = items.map(({ pinName, unitCents, quantity }) => ({ name: pinName, unitCents, quantity }));
  if (order.shippingCents > 0) lines.push({ name: 'Shipping', unitCents: order.shippingCents, quantity: 1 });
  const payment = await callProcessor(dependencies, (processor) =>
    processor.createPayment({
      orderId: order.id,
      currency: order.currency,
      lines,
      expiresAt: addMilliseconds(order.createdAt, PAYMENT_PAGE_LIFETIME_MS),
      returnUrl: `${dependencies.config.PUBLIC_URL}/return/orders/${order.id}`,
    }),
  );
  await updateOrder(dependencies.database, order.id, payment);
}

/** Nobody can pay an order that has no payment page, so its units are released at once. */
function cancelIfUnpayable({ database, clock }: Dependencies, orderId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (!order.paymentRef) await applyOrderEvent(transaction, order, 'cancel', clock.now());
  });
}

/** Repeating a checkout returns the same unpaid order. */
export async function createOrder(
  dependencies: Dependencies,
  buyerId: string,
  checkout: Checkout,
): Promise<Order> {
  const order = await dependencies.database.transaction((transaction) =>
    reserveOrder(dependencies, transaction, buyerId, checkout),
  );
  try {
    if (!order.paymentRef) await openPayment(dependencies, order);
  } catch (error) {
    await cancelIfUnpayable(dependencies, order.id);
    throw error;
  }
  return loadOrder(dependencies.database, buyerId, order.id);
}
