// The scheduled job that expires unanswered offers and puts stalled trades before a moderator.
import { and, eq, lte, or } from 'drizzle-orm';
import { addMilliseconds } from '../../clock.ts';
import type { Transaction } from '../../db/database.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { applyTradeEvent, escalateTrade } from './apply-trade-event.ts';
import { trades } from './tables.ts';
import { lockTrade } from './trade-rows.ts';
import { isTradeOverdue, TRADE_TIMEOUTS_MS } from './trade-transitions.ts';

/** The trade is checked again under its lock, since a side may have acted meanwhile. */
async function advanceOverdueTrade(transaction: Transaction, tradeId: string, now: Date): Promise<void> {
  const trade = await lockTrade(transaction, tradeId);
  if (!isTradeOverdue(trade, now)) return;
  if (trade.status === 'offered') await applyTradeEvent(transaction, trade, 'expire', now);
  else await escalateTrade(transaction, trade, 'No progress for 30 days', now);
}

export const advanceOverdueTradesJob = defineCronJob({
  name: 'advance_overdue_trades',
  cron: '*/5 * * * *',
  async run({ database, clock, logger }) {
    const now = clock.now();
    const filterOverdue = (status: keyof typeof TRADE_TIMEOUTS_MS) =>
      and(eq(trades.status, status), lte(trades.updatedAt, addMilliseconds(now, -TRADE_TIMEOUTS_MS[status])));
    const overdueTrades = await database
      .select({ id: trades.id })
      .from(trades)
      .where(or(filterOverdue('offered'), filterOverdue('in_progress')));
    for (const { id } of overdueTrades) {
      await database
        .transaction((transaction) => advanceOverdueTrade(transaction, id, now))
        .catch((error: unknown) => logger.error({ error, tradeId: id }, 'Advancing an overdue trade failed'));
    }
  },
});
