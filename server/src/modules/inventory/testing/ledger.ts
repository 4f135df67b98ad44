// Recomputes some collectors' stock from their orders and trades, independently of the inventory module.
import { eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../../db/database.ts';
import { type OwnedPinRow, ownedPins } from '../../collection/tables.ts';
import { listings } from '../../listings/tables.ts';
import { orderItems, orders, SOLD_STATUSES } from '../../orders/tables.ts';
import { tradeItems, trades } from '../../trades/tables.ts';

const sumQuantities = (rows: { quantity: number }[]) => rows.reduce((sum, { quantity }) => sum + quantity, 0);

export async function loadLedger(executor: Executor, userIds: string[]) {
  const isOrder = inArray(orders.sellerId, userIds);
  const isTrade = inArray(trades.proposerId, userIds);
  const rows = await executor.select().from(ownedPins).where(inArray(ownedPins.userId, userIds));
  const orderLines = await executor
    .select({ order: orders, item: orderItems })
    .from(orders)
    .innerJoin(orderItems, eq(orderItems.orderId, orders.id))
    .where(isOrder);
  const tradeLines = await executor
    .select({ trade: trades, item: tradeItems })
    .from(trades)
    .innerJoin(tradeItems, eq(tradeItems.tradeId, trades.id))
    .where(isTrade);
  const movements = [
    ...orderLines.map(({ order, item }) => ({
      ...item,
      userId: order.sellerId,
      // A buyer adds a purchase to their collection themselves.
      receiverId: null,
      wasReserved: true,
      isReturned: order.status === 'refunded',
      isPromised: order.status === 'pending_payment',
      isDone: SOLD_STATUSES.includes(order.status),
    })),
    ...tradeLines.map(({ trade, item }) => ({
      ...item,
      receiverId: item.userId === trade.proposerId ? trade.recipientId : trade.proposerId,
      wasReserved: trade.acceptedAt !== null,
      isReturned: false,
      isPromised: ['accepted', 'in_progress', 'in_review'].includes(trade.status),
      isDone: trade.status === 'completed',
    })),
  ];

  const listOwnedRows = (userId: string, pinId: string) =>
    rows.filter((row) => row.userId === userId && row.pinId === pinId);

  return {
    rows,
    listOwnedRows,
    listings: await executor
      .select()
      .from(listings)
      .where(inArray(listings.sellerId, userIds))
      .orderBy(listings.id),
    orders: await executor.select().from(orders).where(isOrder).orderBy(orders.number),
    trades: await executor.select().from(trades).where(isTrade).orderBy(trades.number),
    countOwnedUnits: (userId: string, pinId: string) => sumQuantities(listOwnedRows(userId, pinId)),
    countPromisedUnits: (source: OwnedPinRow | { listingId: string }) =>
      sumQuantities(
        movements.filter(
          ({ isPromised, listingId, userId, pinId, condition }) =>
            isPromised &&
            ('listingId' in source
              ? listingId === source.listingId
              : userId === source.userId && pinId === source.pinId && condition === source.condition),
        ),
      ),
    /** How often orders and trades have reserved, released, taken, returned or delivered units of the pin. */
    countAdjustments(userId: string, pinId: string): number {
      const reserved = movements.filter((movement) => movement.wasReserved && movement.pinId === pinId);
      const outgoing = reserved.filter((movement) => movement.userId === userId);
      return (
        outgoing.length +
        outgoing.filter(({ isPromised }) => !isPromised).length +
        outgoing.filter(({ isReturned }) => isReturned).length +
        reserved.filter(({ isDone, receiverId }) => isDone && receiverId === userId).length
      );
    },
    /** Units received, less units sold and given. */
    countTransferredUnits(userId: string, pinId: string): number {
      const done = movements.filter((movement) => movement.isDone && movement.pinId === pinId);
      return (
        sumQuantities(done.filter(({ receiverId }) => receiverId === userId)) -
        sumQuantities(done.filter((movement) => movement.userId === userId))
      );
    },
  };
}
