// Reads, locks and updates one order's row, and reads orders' items.
import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow, isAnyId } from '../../db/queries.ts';
import { requireFound } from '../../http/errors.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { orderItems, type OrderRow, orders } from './tables.ts';

export async function findOrderRow(executor: Executor, orderId: string): Promise<OrderRow | undefined> {
  return (await executor.select().from(orders).where(eq(orders.id, orderId)))[0];
}

export async function getOrderRow(executor: Executor, orderId: string): Promise<OrderRow> {
  return requireFound(await findOrderRow(executor, orderId), `Order ${orderId}`);
}

/** Locks in the order that checkout does (both collectors, then the order), so that none can deadlock. */
export async function lockOrder(transaction: Transaction, orderId: string): Promise<OrderRow> {
  const { buyerId, sellerId } = await getOrderRow(transaction, orderId);
  await lockCollections(transaction, [buyerId, sellerId]);
  return getOnlyRow(
    await transaction.select().from(orders).where(eq(orders.id, orderId)).for('no key update'),
  );
}

export async function updateOrder(
  executor: Executor,
  orderId: string,
  values: Partial<Omit<OrderRow, 'number'>>,
): Promise<OrderRow> {
  return getOnlyRow(await executor.update(orders).set(values).where(eq(orders.id, orderId)).returning());
}

export const listOrderItems = defineStatement(
  (executor, { orderIds }: Placeholders<{ orderIds: string[] }>) =>
    executor
      .select()
      .from(orderItems)
      .where(isAnyId(orderItems.orderId, orderIds))
      .orderBy(orderItems.pinName, orderItems.listingId),
);
