// How a problem with an order is shown to a moderator. A report holds the order until it is refunded or dismissed.
import { sql } from 'drizzle-orm';
import { isAnyId } from '../../db/queries.ts';
import { formatMoney } from '../../format-money.ts';
import { applyOrderEvent } from '../orders/apply-order-event.ts';
import { lockOrder, updateOrder } from '../orders/order-rows.ts';
import { ORDER_TRANSITIONS } from '../orders/order-transitions.ts';
import { orderItems, orders } from '../orders/tables.ts';
import type { TargetHandler } from './target-handler.ts';

export const orderTarget: TargetHandler = {
  async loadTargets(executor, ids) {
    const rows = await executor
      .select({
        order: orders,
        itemList: sql<string>`string_agg(${orderItems.quantity} || ' × ' || ${orderItems.pinName}, ', ')`,
        imageUrl: sql<string>`min(${orderItems.photoUrl})`,
      })
      .from(orders)
      .innerJoin(orderItems, sql`${orderItems.orderId} = ${orders.id}`)
      .where(isAnyId(orders.id, ids))
      .groupBy(orders.id);
    return rows.map(({ order, itemList, imageUrl }) => ({
      id: order.id,
      title: `Order ${order.number} · ${formatMoney(order.totalCents, order.currency)} · ${order.status.replace('_', ' ')}`,
      text: [itemList, order.trackingNote && `Tracking: ${order.trackingNote}`].filter(Boolean).join('\n'),
      imageUrl,
      path: null,
      ownerId: order.sellerId,
      reporterIds: order.paidAt ? [order.buyerId, order.sellerId] : [],
      decisions: ORDER_TRANSITIONS.refund.from.includes(order.status) ? ['refund'] : [],
    }));
  },
  async onReport(transaction, { id }, now) {
    const order = await lockOrder(transaction, id);
    if (!order.settlement) await updateOrder(transaction, id, { heldAt: order.heldAt ?? now });
  },
  effects: {
    refund: async (transaction, { id }, now) =>
      applyOrderEvent(transaction, await lockOrder(transaction, id), 'refund', now),
    dismiss: (transaction, { id }) => updateOrder(transaction, id, { heldAt: null }),
  },
};
