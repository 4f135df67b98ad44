// What a buyer, a seller or a moderator does to an existing order.
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import type { SessionUser } from '../auth/find-session-user.ts';
import { applyOrderEvent } from './apply-order-event.ts';
import { loadOrder } from './load-orders.ts';
import { lockOrder, updateOrder } from './order-rows.ts';
import { getPayoutAccountStatus } from './payouts.ts';
import { reconcileOrder } from './reconcile-order.ts';
import type { Order } from './schemas.ts';

/** An unpaid order is checked at the processor, so that its status is right even if the webhook is late. */
export async function getOrder(
  dependencies: Dependencies,
  viewerId: string,
  orderId: string,
): Promise<Order> {
  const order = await loadOrder(dependencies.database, viewerId, orderId);
  if (order.status !== 'pending_payment') return order;
  await reconcileOrder(dependencies, orderId).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'payment_unavailable')) throw error;
  });
  return loadOrder(dependencies.database, viewerId, orderId);
}

/** Throws invalid_transition if the payment got there first. */
export async function cancelOrder(
  dependencies: Dependencies,
  buyerId: string,
  orderId: string,
): Promise<void> {
  await loadOrder(dependencies.database, buyerId, orderId, 'buyer');
  await reconcileOrder(dependencies, orderId, { shouldCancel: true });
  const { status } = await loadOrder(dependencies.database, buyerId, orderId);
  if (status !== 'cancelled')
    throw new ApiError('invalid_transition', `An order with status ${status} cannot be cancelled`);
}

/** Repeating it on a shipped order replaces the tracking note. */
export async function shipOrder(
  dependencies: Dependencies,
  sellerId: string,
  orderId: string,
  trackingNote: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await loadOrder(database, sellerId, orderId, 'seller');
  if ((await getPayoutAccountStatus(dependencies, sellerId)) !== 'ready') {
    throw new ApiError('payout_account_required', 'Shipping an order requires a connected payout account');
  }
  await database.transaction(async (transaction) => {
    await applyOrderEvent(transaction, await lockOrder(transaction, orderId), 'ship', clock.now());
    await updateOrder(transaction, orderId, { trackingNote: trackingNote || null });
  });
}

export async function completeOrder(
  { database, clock }: Dependencies,
  buyerId: string,
  orderId: string,
): Promise<void> {
  await loadOrder(database, buyerId, orderId, 'buyer');
  await database.transaction(async (transaction) =>
    applyOrderEvent(transaction, await lockOrder(transaction, orderId), 'complete', clock.now()),
  );
}

export async function refundOrder(
  { database, clock }: Dependencies,
  user: Pick<SessionUser, 'id' | 'role'>,
  orderId: string,
): Promise<void> {
  if (user.role !== 'moderator') await loadOrder(database, user.id, orderId, 'seller');
  await database.transaction(async (transaction) =>
    applyOrderEvent(transaction, await lockOrder(transaction, orderId), 'refund', clock.now()),
  );
}
