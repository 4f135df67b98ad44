// The one definition of the units that a collector has for trade: marked or listed for trade, and not reserved.
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import { ApiError } from '../../http/errors.ts';
import { createKeyset, type Page } from '../../http/pagination.ts';
import { attachPins } from '../catalog/load-pins.ts';
import { pins } from '../catalog/tables.ts';
import type { Condition } from '../collection/schemas.ts';
import { ownedPins, wishItems } from '../collection/tables.ts';
import type { Units } from '../inventory/reservations.ts';
import { listings } from '../listings/tables.ts';
import { isWishlistShared } from '../social/privacy.ts';
import { assertOtherCollector, requireVisibleCollector } from '../social/visibility.ts';
import type { TradablePin, TradablePinQuery } from './schemas.ts';

type UnitFilter = (columns: { userId: SQLWrapper; pinId: SQLWrapper }) => SQL | undefined;

/**
 * A subquery of `user_id, pin_id, condition, quantity, listing_id`. An owned row that is both marked and
 * listed appears twice. The filter is applied to each source, so that each can use its own index.
 */
export function selectTradableUnits(createFilter: UnitFilter): SQL {
  return sql`(
    select user_id, pin_id, condition, trade_quantity - reserved_quantity as quantity, null::uuid as listing_id
    from ${ownedPins}
    where trade_quantity > 0 and trade_quantity > reserved_quantity and ${createFilter(ownedPins)}
    union all
    select seller_id, pin_id, condition, available.quantity, id
    from ${listings}, lateral (
      select least(listings.quantity - listings.reserved_quantity, owned.quantity - owned.reserved_quantity)
      from ${ownedPins} as owned where owned.id = listings.owned_pin_id) as available (quantity)
    where status = 'active' and kind <> 'sale' and available.quantity > 0
      and ${createFilter({ userId: listings.sellerId, pinId: listings.pinId })})`;
}

/** Adds the trade listing that covers each item, if one does. Throws trade_pins_unavailable if nothing does. */
export async function requireTradableUnits(executor: Executor, items: Units[]): Promise<Units[]> {
  const userIds = items.map((item) => item.userId);
  const pinIds = items.map((item) => item.pinId);
  const { rows } = await executor.execute<Pick<Units, keyof Units>>(sql`
    select user_id as "userId", pin_id as "pinId", condition, quantity, listing_id as "listingId"
    from ${selectTradableUnits(({ userId, pinId }) => and(isAnyId(userId, userIds), isAnyId(pinId, pinIds)))} as unit
    order by listing_id nulls last`);
  return items.map(({ userId, pinId, condition, quantity }) => {
    const source = rows.find(
      (row) =>
        row.userId === userId &&
        row.pinId === pinId &&
        row.condition === condition &&
        row.quantity >= quantity,
    );
    if (!source) {
      throw new ApiError(
        'trade_pins_unavailable',
        `Collector ${userId} does not have ${quantity} units of pin ${pinId} (${condition}) for trade`,
      );
    }
    return { userId, pinId, condition, quantity, listingId: source.listingId };
  });
}

/** One side's pins for an offer, with those that the other side wishes for first. */
export async function listTradablePins(
  executor: Executor,
  viewerId: string,
  partnerId: string,
  query: TradablePinQuery,
): Promise<Page<TradablePin>> {
  assertOtherCollector(viewerId, partnerId);
  await requireVisibleCollector(executor, viewerId, partnerId);
  const giverId = query.side === 'own' ? viewerId : partnerId;
  const isReceiversWish =
    query.side === 'own'
      ? sql`wish.user_id = ${partnerId} and ${isWishlistShared(sql`wish.user_id`)}`
      : sql`wish.user_id = ${viewerId}`;
  const id = sql<string>`unit.pin_id || '/' || unit.condition`;
  const keyset = createKeyset(query, 'asc', [
    [sql`coalesce(array_position(enum_range(wish.priority), wish.priority), 4)`, 'integer'],
    [sql`pin.name`, 'text'],
    [id, 'text'],
  ]);
  const matchesQuery = query.query
    ? sql`strpos(normalize_search_text(pin.name), normalize_search_text(${query.query})) > 0`
    : undefined;
  const page = keyset.createPage(
    await executor
      .select({
        id,
        pinId: sql<string>`unit.pin_id`,
        condition: sql<Condition>`unit.condition`,
        quantity: sql<number>`unit.quantity`,
        priority: sql<TradablePin['priority']>`wish.priority`,
        sortKey: keyset.sortKey,
      })
      .from(
        sql`(
          select pin_id, condition, max(quantity) as quantity
          from ${selectTradableUnits(({ userId }) => eq(userId, giverId))} as source
          group by pin_id, condition) as unit
        join ${pins} as pin on pin.id = unit.pin_id
        left join ${wishItems} as wish on wish.pin_id = unit.pin_id and ${isReceiversWish}`,
      )
      .where(and(matchesQuery, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  return { ...page, items: await attachPins(executor, page.items) };
}
