// Carries out an order's settlement at the processor: the buyer's refund or the seller's payout.
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineQueuedJob } from '../../jobs/define-job.ts';
import { getOrderRow, updateOrder } from './order-rows.ts';
import { type OrderRow, payoutAccounts } from './tables.ts';

/** Returns false while a chargeback keeps the money from being refunded. */
async function refundBuyer({ paymentProcessor }: Dependencies, paymentRef: string): Promise<boolean> {
  const state = await paymentProcessor.getPaymentState(paymentRef);
  if (state === 'paid') await paymentProcessor.refundPayment(paymentRef);
  return state !== 'disputed';
}

/** Returns false while the order is held, or if the buyer has taken the money back at the processor. */
async function paySeller(
  { database, paymentProcessor }: Dependencies,
  order: OrderRow,
  paymentRef: string,
): Promise<boolean> {
  if (order.heldAt || (await paymentProcessor.getPaymentState(paymentRef)) !== 'paid') return false;
  const { accountRef } = getOnlyRow(
    await database.select().from(payoutAccounts).where(eq(payoutAccounts.userId, order.sellerId)),
  );
  await paymentProcessor.transferPayout({
    orderId: order.id,
    paymentRef,
    accountRef,
    amountCents: order.totalCents - order.feeCents,
    currency: order.currency,
  });
  return true;
}

export async function settleOrder(dependencies: Dependencies, orderId: string): Promise<void> {
  const order = await getOrderRow(dependencies.database, orderId);
  const { settlement, settledAt, paymentRef } = order;
  if (!settlement || settledAt || !paymentRef) return;
  const isSettled = await (settlement === 'refund'
    ? refundBuyer(dependencies, paymentRef)
    : paySeller(dependencies, order, paymentRef));
  if (isSettled) await updateOrder(dependencies.database, orderId, { settledAt: dependencies.clock.now() });
}

export const settleOrderJob = defineQueuedJob({
  name: 'settle_order',
  payload: z.object({ orderId: z.string() }),
  run: (dependencies, { orderId }) => settleOrder(dependencies, orderId),
});
