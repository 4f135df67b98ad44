// Reserves, releases and exchanges a locked trade's units, through the inventory module.
import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import {
  receiveTradedUnits,
  releaseUnits,
  reserveUnits,
  takeTradedUnits,
} from '../inventory/reservations.ts';
import { users } from '../users/tables.ts';
import { tradeItems, type TradeRow } from './tables.ts';
import { requireTradableUnits } from './tradable-units.ts';
import { getPartnerId, listTradeItems } from './trade-rows.ts';

/** A deleted account has no collection: nothing is taken from it, released in it or added to it. */
async function listUndeletedSideIds(transaction: Transaction, trade: TradeRow): Promise<string[]> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(isAnyId(users.id, [trade.proposerId, trade.recipientId]), isNull(users.deletedAt)));
  return rows.map(({ id }) => id);
}

export async function reserveTradeUnits(transaction: Transaction, trade: TradeRow, now: Date): Promise<void> {
  const items = await listTradeItems(transaction, { tradeIds: [trade.id] });
  for (const units of await requireTradableUnits(transaction, items)) {
    await reserveUnits(transaction, units, now);
    if (!units.listingId) continue;
    await transaction
      .update(tradeItems)
      .set({ listingId: units.listingId })
      .where(
        and(
          eq(tradeItems.tradeId, trade.id),
          eq(tradeItems.userId, units.userId),
          eq(tradeItems.pinId, units.pinId),
          eq(tradeItems.condition, units.condition),
        ),
      );
  }
}

export async function releaseTradeUnits(transaction: Transaction, trade: TradeRow, now: Date): Promise<void> {
  const sideIds = await listUndeletedSideIds(transaction, trade);
  for (const item of await listTradeItems(transaction, { tradeIds: [trade.id] })) {
    if (sideIds.includes(item.userId)) await releaseUnits(transaction, item, now);
  }
}

export async function exchangeTradeUnits(
  transaction: Transaction,
  trade: TradeRow,
  now: Date,
): Promise<void> {
  const sideIds = await listUndeletedSideIds(transaction, trade);
  const items = await listTradeItems(transaction, { tradeIds: [trade.id] });
  for (const item of items) {
    if (sideIds.includes(item.userId)) await takeTradedUnits(transaction, item, now);
  }
  for (const item of items) {
    const receiverId = getPartnerId(trade, item.userId);
    if (sideIds.includes(receiverId))
      await receiveTradedUnits(transaction, { ...item, userId: receiverId }, now);
  }
}
