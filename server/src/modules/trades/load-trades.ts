// Reads a trade's terms for its card, and whole trades for their two sides.
import { and, eq, getTableColumns, inArray, notInArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { getOnlyRow, isAnyId } from '../../db/queries.ts';
import { requireFound } from '../../http/errors.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { formatTime } from '../../http/schemas.ts';
import { attachPins } from '../catalog/load-pins.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import type { Trade, TradeOffer, TradeQuery, TradeSide } from './schemas.ts';
import { tradeItems, type TradeRow, trades, tradeSides } from './tables.ts';
import { getPartnerId, isTradeOf } from './trade-rows.ts';
import { ACTIVE_STATUSES, getTradeDueTime } from './trade-transitions.ts';

/** Returns a function that describes any of the trades in `tradeIds`. */
async function loadTerms(executor: Executor, tradeIds: string[]): Promise<(trade: TradeRow) => TradeOffer> {
  const items = await attachPins(
    executor,
    await executor
      .select()
      .from(tradeItems)
      .where(isAnyId(tradeItems.tradeId, tradeIds))
      .orderBy(tradeItems.pinId, tradeItems.condition),
  );
  return (trade) => ({
    id: trade.id,
    status: trade.status,
    method: trade.method,
    proposerId: trade.proposerId,
    recipientId: trade.recipientId,
    dueAt: formatTime(getTradeDueTime(trade)),
    items: items
      .filter((item) => item.tradeId === trade.id)
      .map(({ userId, pin, condition, quantity }) => ({ giverId: userId, pin, condition, quantity })),
  });
}

/** The caller authorises the reader. */
export async function loadTradeOffers(executor: Executor, tradeIds: string[]): Promise<TradeOffer[]> {
  if (tradeIds.length === 0) return [];
  const rows = await executor.select().from(trades).where(isAnyId(trades.id, tradeIds));
  return rows.map(await loadTerms(executor, tradeIds));
}

/** Returns a function that describes either side of any of the trades in `tradeIds`. */
export async function loadSides(
  executor: Executor,
  tradeIds: string[],
): Promise<(tradeId: string, userId: string) => TradeSide> {
  const rows = await executor
    .select({ ...getTableColumns(tradeSides), collector: selectCollectorSummary(tradeSides.userId) })
    .from(tradeSides)
    .where(isAnyId(tradeSides.tradeId, tradeIds));
  return (tradeId, userId) => {
    const side = getOnlyRow(rows.filter((row) => row.tradeId === tradeId && row.userId === userId));
    return { ...side, sentAt: formatTime(side.sentAt), receivedAt: formatTime(side.receivedAt) };
  };
}

async function selectTrades(
  executor: Executor,
  viewerId: string,
  query: PageQuery,
  filter: SQL,
): Promise<Page<Trade>> {
  const keyset = createKeyset(query, 'desc', [
    [trades.updatedAt, 'timestamptz'],
    [trades.number, 'integer'],
  ]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({ ...getTableColumns(trades), sortKey: keyset.sortKey })
      .from(trades)
      .where(and(isTradeOf(viewerId), filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const tradeIds = items.map((trade) => trade.id);
  const describeTerms = await loadTerms(executor, tradeIds);
  const describeSide = await loadSides(executor, tradeIds);
  return {
    items: items.map((trade) => ({
      ...describeTerms(trade),
      number: trade.number,
      conversationId: trade.conversationId,
      ownSide: describeSide(trade.id, viewerId),
      partnerSide: describeSide(trade.id, getPartnerId(trade, viewerId)),
      createdAt: trade.createdAt.toISOString(),
      acceptedAt: formatTime(trade.acceptedAt),
      updatedAt: trade.updatedAt.toISOString(),
    })),
    nextCursor,
  };
}

export function listTrades(executor: Executor, viewerId: string, query: TradeQuery): Promise<Page<Trade>> {
  const filterByStatus = query.list === 'active' ? inArray : notInArray;
  return selectTrades(executor, viewerId, query, filterByStatus(trades.status, ACTIVE_STATUSES));
}

/** Throws not_found unless the viewer is one of its sides. */
export async function loadTrade(executor: Executor, viewerId: string, tradeId: string): Promise<Trade> {
  const { items } = await selectTrades(executor, viewerId, { limit: 1 }, eq(trades.id, tradeId));
  return requireFound(items[0], `Trade ${tradeId}`);
}
