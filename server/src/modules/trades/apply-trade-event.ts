// Moves a locked trade to its next status, with the stock changes and notifications that belong to that event.
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { getNextStatus } from '../../state-machine.ts';
import { fileReport } from '../moderation/file-report.ts';
import { announceTrade } from './announce-trade.ts';
import { type TradeRow, trades, tradeSides } from './tables.ts';
import { exchangeTradeUnits, releaseTradeUnits, reserveTradeUnits } from './trade-stock.ts';
import {
  ACTIVE_STATUSES,
  RESERVED_STATUSES,
  TRADE_TRANSITIONS,
  type TradeEvent,
} from './trade-transitions.ts';

/** A counter-offer, a shipment and a receipt send notifications of their own. */
const SUMMARIES: Partial<Record<TradeEvent, string>> = {
  accept: 'accepted your trade offer',
  decline: 'declined your trade offer',
  withdraw: 'withdrew a trade offer',
  cancel: 'cancelled your trade',
  expire: 'A trade offer expired',
  abort: 'A trade was cancelled',
  escalate: 'A moderator will look at your trade',
  resume: 'A moderator looked at your trade, and it continues',
  complete: 'Your trade is complete, and the pins are in your collection',
  annul: 'A moderator cancelled your trade',
};

type StatusChange = Pick<TradeRow, 'id' | 'status' | 'updatedAt' | 'acceptedAt'>;

const updateStatus = defineStatement((executor, { id, ...values }: Placeholders<StatusChange>) =>
  executor.update(trades).set(values).where(eq(trades.id, id)).returning(),
);

/** `trade` comes from `lockTrade`. `actorId` is the side that caused the event. Throws invalid_transition. */
export async function applyTradeEvent(
  transaction: Transaction,
  trade: TradeRow,
  event: TradeEvent,
  now: Date,
  actorId?: string,
): Promise<TradeRow> {
  const status = getNextStatus(TRADE_TRANSITIONS, trade.status, event);
  const isClosing = !ACTIVE_STATUSES.includes(status);

  if (status === 'accepted') await reserveTradeUnits(transaction, trade, now);
  else if (status === 'completed') await exchangeTradeUnits(transaction, trade, now);
  else if (isClosing && RESERVED_STATUSES.includes(trade.status))
    await releaseTradeUnits(transaction, trade, now);
  if (isClosing)
    await transaction.update(tradeSides).set({ address: null }).where(eq(tradeSides.tradeId, trade.id));

  const acceptedAt = status === 'accepted' ? now : trade.acceptedAt;
  const updatedTrade = getOnlyRow(
    await updateStatus(transaction, { id: trade.id, status, updatedAt: now, acceptedAt }),
  );
  const summary = SUMMARIES[event];
  await announceTrade(transaction, updatedTrade, summary ? { summary, actorId } : undefined, now);
  return updatedTrade;
}

/** Puts a trade before a moderator when no collector has reported it. */
export async function escalateTrade(
  transaction: Transaction,
  trade: TradeRow,
  reason: string,
  now: Date,
): Promise<void> {
  await applyTradeEvent(transaction, trade, 'escalate', now);
  await fileReport(transaction, { targetType: 'trade', targetId: trade.id, reason, createdAt: now });
}
