// Reads orders as their buyer or seller may see them.
import { and, eq, getTableColumns, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { requireFound } from '../../http/errors.ts';
import { definePageStatement, FIRST_ROW, type Page, type PageQuery } from '../../http/pagination.ts';
import { formatTime } from '../../http/schemas.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { listOrderItems } from './order-rows.ts';
import { getDueTime } from './order-transitions.ts';
import type { Order, OrderQuery } from './schemas.ts';
import { type OrderRow, orders } from './tables.ts';

/** A seller sees an order, and with it the address, only once it is paid. */
function filterByRole(role: Order['role'], userId: SQL): SQL | undefined {
  return role === 'buyer'
    ? eq(orders.buyerId, userId)
    : and(eq(orders.sellerId, userId), isNotNull(orders.paidAt));
}

function describeOrder(row: OrderRow & Pick<Order, 'buyer' | 'seller' | 'items'>, viewerId: string): Order {
  const isBuyer = row.buyerId === viewerId;
  return {
    ...row,
    role: isBuyer ? 'buyer' : 'seller',
    payoutCents: isBuyer ? null : row.totalCents - row.feeCents,
    paymentUrl: isBuyer && row.status === 'pending_payment' ? row.paymentUrl : null,
    isHeld: row.heldAt !== null,
    dueAt: formatTime(getDueTime(row)),
    createdAt: row.createdAt.toISOString(),
    paidAt: formatTime(row.paidAt),
    shippedAt: formatTime(row.shippedAt),
    completedAt: formatTime(row.completedAt),
    cancelledAt: formatTime(row.cancelledAt),
    refundedAt: formatTime(row.refundedAt),
    settledAt: formatTime(row.settledAt),
  };
}

/** An order matches if either id is its party in that role. */
type OrderFilter = { buyerId?: string; sellerId?: string; orderId?: string };

const selectOrderPage = definePageStatement(
  { direction: 'desc', keys: [[orders.number, 'integer']] },
  (executor, keyset, { buyerId, sellerId, orderId }: Placeholders<OrderFilter>) =>
    executor
      .select({
        ...getTableColumns(orders),
        buyer: selectCollectorSummary(orders.buyerId),
        seller: selectCollectorSummary(orders.sellerId),
        sortKey: keyset.sortKey,
      })
      .from(orders)
      .where(
        and(
          or(buyerId && filterByRole('buyer', buyerId), sellerId && filterByRole('seller', sellerId)),
          orderId && eq(orders.id, orderId),
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

async function selectOrders(
  executor: Executor,
  viewerId: string,
  query: PageQuery,
  { role, orderId }: { role?: Order['role']; orderId?: string },
): Promise<Page<Order>> {
  const { items: rows, nextCursor } = await selectOrderPage(executor, query, {
    buyerId: role === 'seller' ? undefined : viewerId,
    sellerId: role === 'buyer' ? undefined : viewerId,
    orderId,
  });
  const itemRows = await listOrderItems(executor, { orderIds: rows.map((row) => row.id) });
  return {
    items: rows.map((row) =>
      describeOrder({ ...row, items: itemRows.filter((item) => item.orderId === row.id) }, viewerId),
    ),
    nextCursor,
  };
}

export function listOrders(executor: Executor, viewerId: string, query: OrderQuery): Promise<Page<Order>> {
  return selectOrders(executor, viewerId, query, { role: query.role });
}

/** Throws not_found unless the viewer is a party to the order, in `role` if one is given. */
export async function loadOrder(
  executor: Executor,
  viewerId: string,
  orderId: string,
  role?: Order['role'],
): Promise<Order> {
  const { items } = await selectOrders(executor, viewerId, FIRST_ROW, { role, orderId });
  return requireFound(items[0], `Order ${orderId} of this ${role ?? 'user'}`);
}
