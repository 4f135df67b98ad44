// The one definition of the units that a collector has for trade: marked or listed for trade, and not reserved.
import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { isAnyId } from '../../db/queries.ts';
import { ApiError } from '../../http/errors.ts';
import { IS_FOR_TRADE, OFFERED_QUANTITY } from '../collection/fragments.ts';
import type { Condition } from '../collection/schemas.ts';
import { ownedPins } from '../collection/tables.ts';
import type { Units } from '../inventory/reservations.ts';
import { AVAILABLE_QUANTITY } from '../listings/listing-stock.ts';
import { listings } from '../listings/tables.ts';

type UnitFilter = (columns: { userId: SQLWrapper; pinId: SQLWrapper }) => SQL | undefined;

/**
 * A subquery of `user_id, pin_id, condition, quantity, listing_id`. An owned row that is both marked and
 * listed appears twice. The filter is applied to each source, so that each can use its own index.
 */
export function selectTradableUnits(createFilter: UnitFilter): SQL {
  return sql`(
    select user_id, pin_id, condition, ${OFFERED_QUANTITY} as quantity, null::uuid as listing_id
    from ${ownedPins} where ${IS_FOR_TRADE} and ${createFilter(ownedPins)}
    union all
    select seller_id, pin_id, condition, ${AVAILABLE_QUANTITY}, id
    from ${listings} where status = 'active' and kind <> 'sale' and ${AVAILABLE_QUANTITY} > 0
      and ${createFilter({ userId: listings.sellerId, pinId: listings.pinId })})`;
}

const selectSources = defineStatement(
  (executor, { userIds, pinIds }: Placeholders<{ userIds: string[]; pinIds: string[] }>) =>
    executor
      .select({
        userId: sql<string>`user_id`,
        pinId: sql<string>`pin_id`,
        condition: sql<Condition>`condition`,
        quantity: sql<number>`quantity`,
        listingId: sql<string | null>`listing_id`,
      })
      .from(
        sql`${selectTradableUnits(({ userId, pinId }) => and(isAnyId(userId, userIds), isAnyId(pinId, pinIds)))} as unit`,
      )
      .orderBy(sql`listing_id nulls last`),
);

/** Adds the trade listing that covers each item, if one does. Throws trade_pins_unavailable if nothing does. */
export async function requireTradableUnits(executor: Executor, items: Units[]): Promise<Units[]> {
  const userIds = items.map((item) => item.userId);
  const pinIds = items.map((item) => item.pinId);
  const rows = await selectSources(executor, { userIds, pinIds });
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
