// Reads orders as their buyer or seller may see them.
import { and, eq, getTableColumns, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import { requireFound } from '../../http/errors.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { formatTime } from '../../http/schemas.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { getDueTime } from './order-transitions.ts';
import type { Order, OrderQuery } from './schemas.ts';
import { orderItems, type OrderRow, orders } from './tables.ts';

/** A seller sees an order, and with it the address, only once it is paid. */
function filterByRole(role: Order['role'], userId: string): SQL | undefined {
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

async function selectOrders(
  executor: Executor,
  viewerId: string,
  query: PageQuery,
  filter: SQL | undefined,
): Promise<Page<Order>> {
  const keyset = createKeyset(query, 'desc', [[orders.number, 'integer']]);
  const page = keyset.createPage(
    await executor
      .select({
        ...getTableColumns(orders),
        buyer: selectCollectorSummary(orders.buyerId),
        seller: selectCollectorSummary(orders.sellerId),
        sortKey: keyset.sortKey,
      })
      .from(orders)
      .where(and(filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const itemRows = await executor
    .select()
    .from(orderItems)
    .where(
      isAnyId(
        orderItems.orderId,
        page.items.map((row) => row.id),
      ),
    )
    .orderBy(orderItems.pinName, orderItems.listingId);
  return {
    items: page.items.map((row) =>
      describeOrder({ ...row, items: itemRows.filter((item) => item.orderId === row.id) }, viewerId),
    ),
    nextCursor: page.nextCursor,
  };
}

export function listOrders(executor: Executor, viewerId: string, query: OrderQuery): Promise<Page<Order>> {
  return selectOrders(executor, viewerId, query, filterByRole(query.role, viewerId));
}

/** Throws not_found unless the viewer is a party to the order, in `role` if one is given. */
export async function loadOrder(
  executor: Executor,
  viewerId: string,
  orderId: string,
  role?: Order['role'],
): Promise<Order> {
  const isParty = role
    ? filterByRole(role, viewerId)
    : or(filterByRole('buyer', viewerId), filterByRole('seller', viewerId));
  const { items } = await selectOrders(
    executor,
    viewerId,
    { limit: 1 },
    and(eq(orders.id, orderId), isParty),
  );
  return requireFound(items[0], `Order ${orderId} of this ${role ?? 'user'}`);
}
