// The pins that a profile shows, and the collectors who offer one pin for trade.
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { attachPins } from '../catalog/load-pins.ts';
import { ownedPins, wishItems } from '../collection/tables.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { isSharedPin, isWishlistShared } from './privacy.ts';
import type { SharedPin, SharedPinQuery, Trader } from './schemas.ts';
import { isVisibleCollector, requireVisibleCollector } from './visibility.ts';

const IS_FOR_TRADE = sql`${ownedPins.tradeQuantity} > 0`;

/** Selects one row of each pin, whatever the number of its conditions. */
const IS_FIRST_ROW_OF_PIN = sql`${ownedPins.quantity} > 0 and not exists (
  select from ${ownedPins} as other
  where other.user_id = ${ownedPins.userId} and other.pin_id = ${ownedPins.pinId}
    and other.condition < ${ownedPins.condition} and other.quantity > 0)`;

const createNewestKeyset = (query: PageQuery) =>
  createKeyset(query, 'desc', [
    [ownedPins.addedAt, 'timestamptz'],
    [ownedPins.id, 'uuid'],
  ]);

async function selectOwnedPage(executor: Executor, collectorId: string, query: SharedPinQuery) {
  const isTradeList = query.list === 'trade';
  const keyset = createNewestKeyset(query);
  const rows = await executor
    .select({
      id: ownedPins.id,
      pinId: ownedPins.pinId,
      offer: { condition: ownedPins.condition, quantity: ownedPins.tradeQuantity },
      sortKey: keyset.sortKey,
    })
    .from(ownedPins)
    .where(
      and(
        eq(ownedPins.userId, collectorId),
        isTradeList ? IS_FOR_TRADE : and(IS_FIRST_ROW_OF_PIN, isSharedPin(ownedPins.userId, ownedPins.pinId)),
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return keyset.createPage(
    rows.map((row) => ({ ...row, offer: isTradeList ? row.offer : null, priority: null })),
  );
}

async function selectWishPage(executor: Executor, collectorId: string, query: PageQuery) {
  const keyset = createKeyset(query, 'asc', [
    [sql`array_position(enum_range(${wishItems.priority}), ${wishItems.priority})`, 'integer'],
    [wishItems.pinId, 'uuid'],
  ]);
  const rows = await executor
    .select({ pinId: wishItems.pinId, priority: wishItems.priority, sortKey: keyset.sortKey })
    .from(wishItems)
    .where(
      and(
        eq(wishItems.userId, collectorId),
        isNotNull(wishItems.priority),
        isWishlistShared(wishItems.userId),
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return keyset.createPage(rows.map((row) => ({ ...row, id: row.pinId, offer: null })));
}

export async function listSharedPins(
  executor: Executor,
  viewerId: string | undefined,
  collectorId: string,
  query: SharedPinQuery,
): Promise<Page<SharedPin>> {
  await requireVisibleCollector(executor, viewerId, collectorId);
  const selectPage = query.list === 'wishlist' ? selectWishPage : selectOwnedPage;
  const page: Page<Omit<SharedPin, 'pin'> & { pinId: string }> = await selectPage(
    executor,
    collectorId,
    query,
  );
  return { ...page, items: await attachPins(executor, page.items) };
}

export async function listTraders(
  executor: Executor,
  viewerId: string | undefined,
  pinId: string,
  query: PageQuery,
): Promise<Page<Trader>> {
  const keyset = createNewestKeyset(query);
  return keyset.createPage(
    await executor
      .select({
        id: ownedPins.id,
        collector: selectCollectorSummary(ownedPins.userId),
        condition: ownedPins.condition,
        quantity: ownedPins.tradeQuantity,
        sortKey: keyset.sortKey,
      })
      .from(ownedPins)
      .where(
        and(
          eq(ownedPins.pinId, pinId),
          IS_FOR_TRADE,
          isVisibleCollector(ownedPins.userId, viewerId),
          viewerId ? ne(ownedPins.userId, viewerId) : undefined,
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
}
