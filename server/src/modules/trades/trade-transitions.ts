// The trade state machine, and how long a trade may stay in each status.
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import type { TransitionTable } from '../../state-machine.ts';
import type { TradeRow, TradeStatus } from './tables.ts';

export type TradeEvent =
  | 'accept'
  | 'decline'
  | 'counter'
  | 'withdraw'
  | 'expire'
  | 'cancel'
  | 'abort'
  | 'progress'
  | 'escalate'
  | 'resume'
  | 'complete'
  | 'annul';

export const TRADE_TRANSITIONS: TransitionTable<TradeStatus, TradeEvent> = {
  accept: { from: ['offered'], to: 'accepted' },
  decline: { from: ['offered'], to: 'declined' },
  counter: { from: ['offered'], to: 'countered' },
  withdraw: { from: ['offered'], to: 'withdrawn' },
  expire: { from: ['offered'], to: 'expired' },
  cancel: { from: ['accepted'], to: 'cancelled' },
  // A block or an account deletion.
  abort: { from: ['offered', 'accepted'], to: 'cancelled' },
  // A side has sent its pins or confirmed receipt.
  progress: { from: ['accepted', 'in_progress'], to: 'in_progress' },
  escalate: { from: ['in_progress'], to: 'in_review' },
  complete: { from: ['in_progress', 'in_review'], to: 'completed' },
  // A moderator's dismissal and cancellation.
  resume: { from: ['in_review'], to: 'in_progress' },
  annul: { from: ['in_review'], to: 'cancelled' },
};

/** In these statuses both sides' units are reserved. */
export const RESERVED_STATUSES: TradeStatus[] = ['accepted', 'in_progress', 'in_review'];
export const ACTIVE_STATUSES: TradeStatus[] = ['offered', ...RESERVED_STATUSES];

export const TRADE_TIMEOUTS_MS = { offered: 7 * DAY_MS, in_progress: 30 * DAY_MS };

export function canApplyEvent({ status }: Pick<TradeRow, 'status'>, event: TradeEvent): boolean {
  return TRADE_TRANSITIONS[event].from.includes(status);
}

/** When an offer expires or a stalled trade goes to a moderator; otherwise null. */
export function getTradeDueTime({ status, updatedAt }: TradeRow): Date | null {
  if (status !== 'offered' && status !== 'in_progress') return null;
  return addMilliseconds(updatedAt, TRADE_TIMEOUTS_MS[status]);
}

export function isTradeOverdue(trade: TradeRow, now: Date): boolean {
  const dueTime = getTradeDueTime(trade);
  return dueTime !== null && dueTime <= now;
}
