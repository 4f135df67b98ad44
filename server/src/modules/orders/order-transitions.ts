// The order state machine, and how long an order may stay in each status.
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.ts';
import type { TransitionTable } from '../../state-machine.ts';
import type { OrderRow } from './tables.ts';

export type OrderEvent = 'pay' | 'cancel' | 'ship' | 'complete' | 'refund';

export const ORDER_TRANSITIONS: TransitionTable<OrderRow['status'], OrderEvent> = {
  pay: { from: ['pending_payment'], to: 'paid' },
  cancel: { from: ['pending_payment'], to: 'cancelled' },
  ship: { from: ['paid'], to: 'shipped' },
  complete: { from: ['shipped'], to: 'completed' },
  refund: { from: ['paid', 'shipped'], to: 'refunded' },
};

export const ORDER_TIMEOUTS = {
  pending_payment: { startColumn: 'createdAt', durationMs: 30 * MINUTE_MS },
  paid: { startColumn: 'paidAt', durationMs: 14 * DAY_MS },
  shipped: { startColumn: 'shippedAt', durationMs: 21 * DAY_MS },
} as const;

/** When the order leaves its status automatically, or null if it never does. */
export function getDueTime(order: OrderRow): Date | null {
  const { status } = order;
  if (status !== 'pending_payment' && status !== 'paid' && status !== 'shipped') return null;
  if (status === 'shipped' && order.heldAt) return null;
  const startTime = order[ORDER_TIMEOUTS[status].startColumn];
  return startTime && addMilliseconds(startTime, ORDER_TIMEOUTS[status].durationMs);
}

export function isOverdue(order: OrderRow, now: Date): boolean {
  const dueTime = getDueTime(order);
  return dueTime !== null && dueTime <= now;
}
