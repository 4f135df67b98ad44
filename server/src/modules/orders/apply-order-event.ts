// Moves a locked order to its next status, with the stock changes and jobs that belong to that event.
import type { Transaction } from '../../db/database.ts';
import { getNextStatus } from '../../state-machine.ts';
import { removeCartItems } from '../cart/edit-cart.ts';
import { releaseUnits, returnUnits, takeReservedUnits } from '../inventory/reservations.ts';
import { notifyOrderEvent } from './notify-order-event.ts';
import { enqueueOrderEmails } from './order-emails.ts';
import { listOrderItems, updateOrder } from './order-rows.ts';
import { ORDER_TRANSITIONS, type OrderEvent } from './order-transitions.ts';
import { refreshSaleValuesJob } from './sale-values.ts';
import { settleOrderJob } from './settle-order.ts';
import type { OrderRow } from './tables.ts';

interface EventEffects {
  timeColumn: keyof OrderRow & `${string}At`;
  changeStock?: typeof releaseUnits;
  settlement?: OrderRow['settlement'];
  changesMarketValue?: boolean;
}

const EVENT_EFFECTS: Record<OrderEvent, EventEffects> = {
  pay: { timeColumn: 'paidAt', changeStock: takeReservedUnits, changesMarketValue: true },
  cancel: { timeColumn: 'cancelledAt', changeStock: releaseUnits },
  ship: { timeColumn: 'shippedAt' },
  complete: { timeColumn: 'completedAt', settlement: 'payout' },
  refund: {
    timeColumn: 'refundedAt',
    changeStock: returnUnits,
    settlement: 'refund',
    changesMarketValue: true,
  },
};

/** `order` comes from `lockOrder`. Repeating an event changes nothing; an illegal one throws invalid_transition. */
export async function applyOrderEvent(
  transaction: Transaction,
  order: OrderRow,
  event: OrderEvent,
  now: Date,
): Promise<OrderRow> {
  if (order.status === ORDER_TRANSITIONS[event].to) return order;
  const status = getNextStatus(ORDER_TRANSITIONS, order.status, event);
  const { timeColumn, changeStock, settlement, changesMarketValue } = EVENT_EFFECTS[event];
  const items = await listOrderItems(transaction, { orderIds: [order.id] });

  for (const item of items) await changeStock?.(transaction, { ...item, userId: order.sellerId }, now);
  if (event === 'pay')
    await removeCartItems(
      transaction,
      order.buyerId,
      items.map((item) => item.listingId),
    );
  if (settlement) await settleOrderJob.enqueue(transaction, { orderId: order.id });
  if (changesMarketValue)
    await refreshSaleValuesJob.enqueue(transaction, { pinIds: items.map((item) => item.pinId) });
  await enqueueOrderEmails(transaction, order.id, event);
  await notifyOrderEvent(transaction, { ...order, items }, event, now);
  return updateOrder(transaction, order.id, { status, settlement, [timeColumn]: now });
}
