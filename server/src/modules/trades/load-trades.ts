// Reads a trade's terms for its card, and whole trades for their two sides.
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow, isAnyId } from '../../db/queries.ts';
import { requireFound } from '../../http/errors.ts';
import { definePageStatement, FIRST_ROW, type Page, type PageQuery } from '../../http/pagination.ts';
import { formatTime } from '../../http/schemas.ts';
import { attachPins } from '../catalog/load-pins.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import type { Trade, TradeOffer, TradeQuery, TradeSide } from './schemas.ts';
import { type TradeRow, trades, tradeSides, type TradeStatus, tradeStatusEnum } from './tables.ts';
import { getPartnerId, isTradeOf, listTradeItems } from './trade-rows.ts';
import { ACTIVE_STATUSES, getTradeDueTime } from './trade-transitions.ts';

/** Returns a function that describes any of the trades in `tradeIds`. */
async function loadTerms(executor: Executor, tradeIds: string[]): Promise<(trade: TradeRow) => TradeOffer> {
  const items = await attachPins(executor, await listTradeItems(executor, { tradeIds }));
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

const selectSides = defineStatement((executor, { tradeIds }: Placeholders<{ tradeIds: string[] }>) =>
  executor
    .select({ ...getTableColumns(tradeSides), collector: selectCollectorSummary(tradeSides.userId) })
    .from(tradeSides)
    .where(isAnyId(tradeSides.tradeId, tradeIds)),
);

/** Returns a function that describes either side of any of the trades in `tradeIds`. */
export async function loadSides(
  executor: Executor,
  tradeIds: string[],
): Promise<(tradeId: string, userId: string) => TradeSide> {
  const rows = await selectSides(executor, { tradeIds });
  return (tradeId, userId) => {
    const side = getOnlyRow(rows.filter((row) => row.tradeId === tradeId && row.userId === userId));
    return { ...side, sentAt: formatTime(side.sentAt), receivedAt: formatTime(side.receivedAt) };
  };
}

type TradeFilter = { viewerId: string; statuses?: TradeStatus[]; tradeId?: string };

const selectTradePage = definePageStatement(
  {
    direction: 'desc',
    keys: [
      [trades.updatedAt, 'timestamptz'],
      [trades.number, 'integer'],
    ],
  },
  (executor, keyset, { viewerId, statuses, tradeId }: Placeholders<TradeFilter>) =>
    executor
      .select({ ...getTableColumns(trades), sortKey: keyset.sortKey })
      .from(trades)
      .where(
        and(
          isTradeOf(viewerId),
          statuses && sql`${trades.status} = any(${statuses})`,
          tradeId && eq(trades.id, tradeId),
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

async function selectTrades(executor: Executor, query: PageQuery, filter: TradeFilter): Promise<Page<Trade>> {
  const { viewerId } = filter;
  const { items, nextCursor } = await selectTradePage(executor, query, filter);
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
  const statuses = tradeStatusEnum.enumValues.filter(
    (status) => ACTIVE_STATUSES.includes(status) === (query.list === 'active'),
  );
  return selectTrades(executor, query, { viewerId, statuses });
}

/** Throws not_found unless the viewer is one of its sides. */
export async function loadTrade(executor: Executor, viewerId: string, tradeId: string): Promise<Trade> {
  const { items } = await selectTrades(executor, FIRST_ROW, { viewerId, tradeId });
  return requireFound(items[0], `Trade ${tradeId}`);
}
