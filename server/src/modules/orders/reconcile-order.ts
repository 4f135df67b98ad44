// Brings an order in line with its payment's current state at the processor. Webhooks, expiry and
// cancellation all call this, so their repetition and order do not matter.
import type { PaymentState } from '../../adapters/payment-processor.ts';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { fileReport } from '../moderation/file-report.ts';
import { applyOrderEvent } from './apply-order-event.ts';
import { callProcessor } from './call-processor.ts';
import { enqueueOrderEmails } from './order-emails.ts';
import { getOrderRow, lockOrder, updateOrder } from './order-rows.ts';
import { isOverdue, ORDER_TRANSITIONS } from './order-transitions.ts';
import { settleOrderJob } from './settle-order.ts';
import type { OrderRow } from './tables.ts';

async function refundLatePayment(transaction: Transaction, order: OrderRow): Promise<void> {
  if (order.settlement) return;
  await updateOrder(transaction, order.id, { settlement: 'refund' });
  await settleOrderJob.enqueue(transaction, { orderId: order.id });
  await enqueueOrderEmails(transaction, order.id, 'refund');
}

/** `state` may be stale, so it only ever moves an order forward. */
async function applyPaymentState(
  transaction: Transaction,
  lockedOrder: OrderRow,
  state: PaymentState,
  now: Date,
): Promise<void> {
  const isUnpaid = lockedOrder.status === 'pending_payment';
  if (state === 'open') return;
  if (state === 'expired') {
    if (isUnpaid) await applyOrderEvent(transaction, lockedOrder, 'cancel', now);
    return;
  }
  if (lockedOrder.status === 'cancelled') return refundLatePayment(transaction, lockedOrder);

  const order = isUnpaid ? await applyOrderEvent(transaction, lockedOrder, 'pay', now) : lockedOrder;
  if (state === 'refunded' && ORDER_TRANSITIONS.refund.from.includes(order.status)) {
    await applyOrderEvent(transaction, order, 'refund', now);
  } else if (state !== 'paid' && order.status !== 'refunded' && !order.heldAt) {
    // A chargeback, or a refund at the processor after completion, is for a moderator to decide.
    await updateOrder(transaction, order.id, { heldAt: now });
    const reason = `The payment was ${state} at the card processor`;
    await fileReport(transaction, { targetType: 'order', targetId: order.id, reason, createdAt: now });
  }
}

async function readPaymentState(
  dependencies: Dependencies,
  paymentRef: string | null,
  shouldClose: boolean,
): Promise<PaymentState> {
  if (!paymentRef) return shouldClose ? 'expired' : 'open';
  return callProcessor(dependencies, (processor) =>
    shouldClose ? processor.expirePayment(paymentRef) : processor.getPaymentState(paymentRef),
  );
}

/** An unpaid order that is overdue, or that `shouldCancel`, releases its stock once its payment page has closed. */
export async function reconcileOrder(
  dependencies: Dependencies,
  orderId: string,
  { shouldCancel = false } = {},
): Promise<void> {
  const { database, clock } = dependencies;
  const order = await getOrderRow(database, orderId);
  const shouldClose = order.status === 'pending_payment' && (shouldCancel || isOverdue(order, clock.now()));
  const state = await readPaymentState(dependencies, order.paymentRef, shouldClose);
  if (state === 'open') return;
  await database.transaction(async (transaction) =>
    applyPaymentState(transaction, await lockOrder(transaction, orderId), state, clock.now()),
  );
}
