// Reads, locks and updates one trade's rows.
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { requireFound } from '../../http/errors.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import {
  type TradeItemRow,
  tradeItems,
  type TradeRow,
  trades,
  type TradeSideRow,
  tradeSides,
} from './tables.ts';

export function isTradeOf(userId: string): SQL | undefined {
  return or(eq(trades.proposerId, userId), eq(trades.recipientId, userId));
}

export function getPartnerId({ proposerId, recipientId }: TradeRow, userId: string): string {
  return userId === proposerId ? recipientId : proposerId;
}

/**
 * Locks both collections in id order, which guards the trade's rows too.
 * With `userId`, throws not_found unless that collector is one of its sides.
 */
export async function lockTrade(
  transaction: Transaction,
  tradeId: string,
  userId?: string,
): Promise<TradeRow> {
  const selectTrade = () =>
    transaction
      .select()
      .from(trades)
      .where(and(eq(trades.id, tradeId), userId ? isTradeOf(userId) : undefined));
  const { proposerId, recipientId } = requireFound((await selectTrade())[0], `Trade ${tradeId}`);
  await lockCollections(transaction, [proposerId, recipientId]);
  return getOnlyRow(await selectTrade());
}

export function listTradeItems(executor: Executor, tradeId: string): Promise<TradeItemRow[]> {
  return executor.select().from(tradeItems).where(eq(tradeItems.tradeId, tradeId));
}

const isSide = (tradeId: string, userId: string) =>
  and(eq(tradeSides.tradeId, tradeId), eq(tradeSides.userId, userId));

export async function getSide(executor: Executor, tradeId: string, userId: string): Promise<TradeSideRow> {
  return getOnlyRow(await executor.select().from(tradeSides).where(isSide(tradeId, userId)));
}

export async function updateSide(
  executor: Executor,
  { tradeId, userId }: TradeSideRow,
  values: Partial<TradeSideRow>,
): Promise<void> {
  await executor.update(tradeSides).set(values).where(isSide(tradeId, userId));
}
