// Reads, locks and updates one trade's rows.
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/database.ts';
import { defineStatement, type Operand, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow, isAnyId } from '../../db/queries.ts';
import { requireFound } from '../../http/errors.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { tradeItems, type TradeRow, trades, type TradeSideRow, tradeSides } from './tables.ts';

export function isTradeOf(userId: Operand<string>): SQL | undefined {
  return or(eq(trades.proposerId, userId), eq(trades.recipientId, userId));
}

export function getPartnerId({ proposerId, recipientId }: TradeRow, userId: string): string {
  return userId === proposerId ? recipientId : proposerId;
}

const selectTrade = defineStatement(
  (executor, { tradeId, userId }: Placeholders<{ tradeId: string; userId?: string }>) =>
    executor
      .select()
      .from(trades)
      .where(and(eq(trades.id, tradeId), userId && isTradeOf(userId))),
);

/**
 * Locks both collections in id order, which guards the trade's rows too.
 * With `userId`, throws not_found unless that collector is one of its sides.
 */
export async function lockTrade(
  transaction: Transaction,
  tradeId: string,
  userId?: string,
): Promise<TradeRow> {
  const [trade] = await selectTrade(transaction, { tradeId, userId });
  const { proposerId, recipientId } = requireFound(trade, `Trade ${tradeId}`);
  await lockCollections(transaction, [proposerId, recipientId]);
  return getOnlyRow(await selectTrade(transaction, { tradeId }));
}

export const listTradeItems = defineStatement(
  (executor, { tradeIds }: Placeholders<{ tradeIds: string[] }>) =>
    executor
      .select()
      .from(tradeItems)
      .where(isAnyId(tradeItems.tradeId, tradeIds))
      .orderBy(tradeItems.pinId, tradeItems.condition),
);

export const listSides = defineStatement((executor, { tradeId }: Placeholders<{ tradeId: string }>) =>
  executor.select().from(tradeSides).where(eq(tradeSides.tradeId, tradeId)),
);

type SideChanges = Pick<TradeSideRow, 'tradeId' | 'userId'> & Partial<TradeSideRow>;

const updateSideRow = defineStatement((executor, { tradeId, userId, ...values }: Placeholders<SideChanges>) =>
  executor
    .update(tradeSides)
    .set(values)
    .where(and(eq(tradeSides.tradeId, tradeId), eq(tradeSides.userId, userId))),
);

export async function updateSide(
  executor: Executor,
  { tradeId, userId }: TradeSideRow,
  values: Partial<TradeSideRow>,
): Promise<void> {
  await updateSideRow(executor, { ...values, tradeId, userId });
}
