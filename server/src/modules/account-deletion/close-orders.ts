// Ends the open orders of an account that is being deleted. Shipped ones run to completion.
import { and, eq, inArray, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../db/database.ts';
import { defineQueuedJob } from '../../jobs/define-job.ts';
import { applyOrderEvent } from '../orders/apply-order-event.ts';
import { lockOrder } from '../orders/order-rows.ts';
import { orders } from '../orders/tables.ts';

/** The deletion does not wait for the processor. A payment that beats this job is refunded, as for any cancelled order. */
export const expirePaymentPageJob = defineQueuedJob({
  name: 'expire_payment_page',
  payload: z.object({ paymentRef: z.string() }),
  run: async ({ paymentProcessor }, { paymentRef }) =>
    void (await paymentProcessor.expirePayment(paymentRef)),
});

export function listOpenOrders(transaction: Transaction, userId: string) {
  return transaction
    .select()
    .from(orders)
    .where(
      and(
        or(eq(orders.buyerId, userId), eq(orders.sellerId, userId)),
        inArray(orders.status, ['pending_payment', 'paid']),
      ),
    );
}

export async function closeOpenOrders(transaction: Transaction, userId: string, now: Date): Promise<void> {
  for (const { id } of await listOpenOrders(transaction, userId)) {
    const order = await lockOrder(transaction, id);
    if (order.status === 'paid') await applyOrderEvent(transaction, order, 'refund', now);
    if (order.status !== 'pending_payment') continue;
    await applyOrderEvent(transaction, order, 'cancel', now);
    if (order.paymentRef) await expirePaymentPageJob.enqueue(transaction, { paymentRef: order.paymentRef });
  }
}
