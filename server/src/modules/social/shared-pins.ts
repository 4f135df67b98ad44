// The pins that a profile shows, and the collectors who offer one pin for trade.
import { and, eq, isNotNull, ne, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { definePageStatement, orderByTime, type Page, type PageQuery } from '../../http/pagination.ts';
import { attachPins } from '../catalog/load-pins.ts';
import { IS_FOR_TRADE, OFFERED_QUANTITY, rankPriority } from '../collection/fragments.ts';
import { ownedPins, wishItems } from '../collection/tables.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { isSharedPin, isWishlistShared } from './privacy.ts';
import type { SharedPin, SharedPinQuery, Trader } from './schemas.ts';
import { isVisibleCollector, requireVisibleCollector } from './visibility.ts';

/** Selects one row of each pin, whatever the number of its conditions. */
const IS_FIRST_ROW_OF_PIN = sql`${ownedPins.quantity} > 0 and not exists (
  select from ${ownedPins} as other
  where other.user_id = ${ownedPins.userId} and other.pin_id = ${ownedPins.pinId}
    and other.condition < ${ownedPins.condition} and other.quantity > 0)`;

const NEWEST_FIRST = orderByTime('desc', ownedPins.addedAt, ownedPins.id);

function defineOwnedPage(filter: SQL, offer: SQL<SharedPin['offer']>) {
  return definePageStatement(
    NEWEST_FIRST,
    (executor, keyset, { collectorId }: Placeholders<{ collectorId: string }>) =>
      executor
        .select({
          id: ownedPins.id,
          pinId: ownedPins.pinId,
          offer,
          priority: sql<null>`null`,
          sortKey: keyset.sortKey,
        })
        .from(ownedPins)
        .where(and(eq(ownedPins.userId, collectorId), filter, keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit),
  );
}

const SHARED_PAGES = {
  trade: defineOwnedPage(
    IS_FOR_TRADE,
    sql`json_build_object('condition', condition, 'quantity', ${OFFERED_QUANTITY})`,
  ),
  collection: defineOwnedPage(
    // As a scalar subquery this stops when the page is full. As a join it would check the whole collection.
    sql`(select ${IS_FIRST_ROW_OF_PIN} and ${isSharedPin(ownedPins.userId, ownedPins.pinId)})`,
    sql`null`,
  ),
  wishlist: definePageStatement(
    {
      direction: 'asc',
      keys: [
        [rankPriority(wishItems.priority), 'integer'],
        [wishItems.pinId, 'uuid'],
      ],
    },
    (executor, keyset, { collectorId }: Placeholders<{ collectorId: string }>) =>
      executor
        .select({
          id: wishItems.pinId,
          pinId: wishItems.pinId,
          offer: sql<null>`null`,
          priority: wishItems.priority,
          sortKey: keyset.sortKey,
        })
        .from(wishItems)
        .where(
          and(
            eq(wishItems.userId, collectorId),
            isNotNull(wishItems.priority),
            isWishlistShared(collectorId),
            keyset.where,
          ),
        )
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit),
  ),
};

export async function listSharedPins(
  executor: Executor,
  viewerId: string | undefined,
  collectorId: string,
  query: SharedPinQuery,
): Promise<Page<SharedPin>> {
  await requireVisibleCollector(executor, viewerId, collectorId);
  const selectPage = SHARED_PAGES[query.list];
  const page: Page<Omit<SharedPin, 'pin'> & { pinId: string }> = await selectPage(executor, query, {
    collectorId,
  });
  return { ...page, items: await attachPins(executor, page.items) };
}

const selectTraderPage = definePageStatement(
  NEWEST_FIRST,
  (executor, keyset, { viewerId, pinId }: Placeholders<{ viewerId?: string; pinId: string }>) =>
    executor
      .select({
        id: ownedPins.id,
        collector: selectCollectorSummary(ownedPins.userId),
        condition: ownedPins.condition,
        quantity: OFFERED_QUANTITY,
        sortKey: keyset.sortKey,
      })
      .from(ownedPins)
      .where(
        and(
          eq(ownedPins.pinId, pinId),
          IS_FOR_TRADE,
          isVisibleCollector(ownedPins.userId, viewerId),
          viewerId && ne(ownedPins.userId, viewerId),
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export function listTraders(
  executor: Executor,
  viewerId: string | undefined,
  pinId: string,
  query: PageQuery,
): Promise<Page<Trader>> {
  return selectTraderPage(executor, query, { viewerId, pinId });
}
