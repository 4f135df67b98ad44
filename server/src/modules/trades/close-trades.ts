// What a block and an account deletion do to open trades.
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { applyTradeEvent, escalateTrade } from './apply-trade-event.ts';
import { trades, tradeSides } from './tables.ts';
import { isTradeOf, lockTrade } from './trade-rows.ts';
import { ACTIVE_STATUSES, canApplyEvent } from './trade-transitions.ts';

export const listOpenTrades = defineStatement((executor, { userId }: Placeholders<{ userId: string }>) =>
  executor
    .select()
    .from(trades)
    .where(and(isTradeOf(userId), inArray(trades.status, ACTIVE_STATUSES))),
);

/** The caller has locked both collections. A trade in which pins have been sent or received is left to finish. */
export async function abortProposedTrades(
  transaction: Transaction,
  proposerId: string,
  recipientId: string,
  now: Date,
): Promise<void> {
  for (const trade of await listOpenTrades(transaction, { userId: proposerId })) {
    if (trade.recipientId === recipientId && canApplyEvent(trade, 'abort')) {
      await applyTradeEvent(transaction, trade, 'abort', now);
    }
  }
}

/** Runs before the account's rows are deleted. The partner keeps the record, without this side's own text. */
export async function closeTradesOfAccount(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  for (const { id } of await listOpenTrades(transaction, { userId })) {
    const trade = await lockTrade(transaction, id);
    if (canApplyEvent(trade, 'abort')) await applyTradeEvent(transaction, trade, 'abort', now);
    if (canApplyEvent(trade, 'escalate'))
      await escalateTrade(transaction, trade, 'One side deleted their account', now);
  }
  await transaction
    .update(tradeSides)
    .set({ address: null, trackingNote: null })
    .where(eq(tradeSides.userId, userId));
}
