// Scheduled jobs that move overdue orders on and retry unfinished settlements.
import { and, eq, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import { addMilliseconds } from '../../clock.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { applyOrderEvent } from './apply-order-event.ts';
import { lockOrder } from './order-rows.ts';
import { isOverdue, ORDER_TIMEOUTS } from './order-transitions.ts';
import { reconcileOrder } from './reconcile-order.ts';
import { settleOrder } from './settle-order.ts';
import { orders } from './tables.ts';

type OrderAction = (dependencies: Dependencies, orderId: string) => Promise<void>;

/** One order's failure is logged and does not stop the others; the next run tries it again. */
async function processOrders(
  dependencies: Dependencies,
  filter: SQL | undefined,
  action: OrderAction,
): Promise<void> {
  for (const { id } of await dependencies.database.select({ id: orders.id }).from(orders).where(filter)) {
    await action(dependencies, id).catch((error: unknown) =>
      dependencies.logger.error({ error, orderId: id }, 'Processing an order failed'),
    );
  }
}

function filterOverdue(status: keyof typeof ORDER_TIMEOUTS, now: Date): SQL | undefined {
  const { startColumn, durationMs } = ORDER_TIMEOUTS[status];
  return and(eq(orders.status, status), lte(orders[startColumn], addMilliseconds(now, -durationMs)));
}

/** The order is checked again under its lock, since someone may have acted on it meanwhile. */
const finishOverdueOrder: OrderAction = ({ database, clock }, orderId) =>
  database.transaction(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (!isOverdue(order, clock.now())) return;
    await applyOrderEvent(transaction, order, order.status === 'paid' ? 'refund' : 'complete', clock.now());
  });

export const cancelUnpaidOrdersJob = defineCronJob({
  name: 'cancel_unpaid_orders',
  cron: '* * * * *',
  run: (dependencies) =>
    processOrders(dependencies, filterOverdue('pending_payment', dependencies.clock.now()), reconcileOrder),
});

export const finishOverdueOrdersJob = defineCronJob({
  name: 'finish_overdue_orders',
  cron: '*/15 * * * *',
  async run(dependencies) {
    const now = dependencies.clock.now();
    await processOrders(dependencies, filterOverdue('paid', now), finishOverdueOrder);
    await processOrders(dependencies, filterOverdue('shipped', now), finishOverdueOrder);
    await processOrders(
      dependencies,
      and(isNotNull(orders.settlement), isNull(orders.settledAt)),
      settleOrder,
    );
  },
});
