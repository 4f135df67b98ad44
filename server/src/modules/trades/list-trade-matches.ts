// Ranks the collectors who have for trade what the viewer wishes for, in three statements.
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createKeyset, type Page } from '../../http/pagination.ts';
import { loadPinsById } from '../catalog/load-pins.ts';
import { wishItems } from '../collection/tables.ts';
import { loadRatingSummaries } from '../ratings/rating-summary.ts';
import { isWishlistShared } from '../social/privacy.ts';
import { isVisibleUser } from '../social/visibility.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { users } from '../users/tables.ts';
import type { TradeMatch, TradeMatchQuery } from './schemas.ts';
import { selectTradableUnits } from './tradable-units.ts';

/** Aggregates rows of `user_id, pin_id, priority` into one per collector. */
function summarizeByCollector(rows: SQL): SQL {
  return sql`(
    select user_id, count(*)::integer as pin_count,
      (count(*) filter (where priority = 'grail'))::integer as grail_count,
      (array_agg(pin_id order by priority, pin_id))[1:4] as pin_ids
    from (${rows}) as matched group by user_id)`;
}

/** Starts from the viewer's wishes, so the work follows their matches and not the size of the tables. */
function selectPartnerPins(viewerId: string, collectorId: string | undefined): SQL {
  const wishes = sql`${wishItems} where user_id = ${viewerId} and priority is not null`;
  const units = selectTradableUnits(({ userId, pinId }) =>
    and(
      sql`${pinId} = any(array(select pin_id from ${wishes}))`,
      collectorId ? eq(userId, collectorId) : undefined,
    ),
  );
  return summarizeByCollector(sql`
    select distinct unit.user_id, unit.pin_id, wish.priority
    from ${units} as unit join (select pin_id, priority from ${wishes}) as wish using (pin_id)
    where unit.user_id <> ${viewerId}`);
}

/** An unshared wishlist is dropped here, before anything is counted or ranked. */
function selectOwnPins(viewerId: string, collectorId: string | undefined): SQL {
  const units = selectTradableUnits(({ userId }) => eq(userId, viewerId));
  return summarizeByCollector(sql`
    select wish.user_id, wish.pin_id, wish.priority from ${wishItems} as wish
    where wish.pin_id = any(array(select pin_id from ${units} as unit)) and wish.priority is not null
      and ${isWishlistShared(sql`wish.user_id`)} and ${collectorId ? sql`wish.user_id = ${collectorId}` : sql`true`}`);
}

export async function listTradeMatches(
  executor: Executor,
  viewerId: string,
  query: TradeMatchQuery,
): Promise<Page<TradeMatch>> {
  const partnerId = sql<string>`partner.user_id`;
  const partnerPinCount = sql<number>`partner.pin_count`;
  const grailCount = sql<number>`partner.grail_count`;
  const ownPinCount = sql<number>`coalesce(own.pin_count, 0)`;
  const keyset = createKeyset(query, 'desc', [
    [sql`least(${ownPinCount}, 1)`, 'integer'],
    [grailCount, 'integer'],
    [partnerPinCount, 'integer'],
    [ownPinCount, 'integer'],
    [partnerId, 'uuid'],
  ]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({
        id: partnerId,
        collector: selectCollectorSummary(partnerId),
        grailCount,
        partnerPinCount,
        ownPinCount,
        partnerPinIds: sql<string[]>`partner.pin_ids`,
        ownPinIds: sql<string[]>`coalesce(own.pin_ids, '{}')`,
        sortKey: keyset.sortKey,
      })
      .from(
        // A full join can only be hashed or merged, so a low row estimate cannot make it a nested loop.
        sql`${selectPartnerPins(viewerId, query.collectorId)} as partner
        full join ${selectOwnPins(viewerId, query.collectorId)} as own using (user_id)
        join ${users} on ${users.id} = user_id`,
      )
      .where(
        and(
          sql`coalesce(${partnerPinCount}, 0) > 0`,
          isVisibleUser(viewerId),
          query.country ? eq(users.country, query.country) : undefined,
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const pinsById = await loadPinsById(
    executor,
    items.flatMap((item) => [...item.partnerPinIds, ...item.ownPinIds]),
  );
  // In the ranking query, PostgreSQL would count the ratings of every match and not only of this page.
  const getRating = await loadRatingSummaries(
    executor,
    items.map(({ id }) => id),
  );
  const getPins = (pinIds: string[]) => pinIds.flatMap((pinId) => pinsById.get(pinId) ?? []);
  return {
    items: items.map((item) => ({
      ...item,
      rating: getRating(item.id),
      partnerPins: { count: item.partnerPinCount, previewPins: getPins(item.partnerPinIds) },
      ownPins: { count: item.ownPinCount, previewPins: getPins(item.ownPinIds) },
    })),
    nextCursor,
  };
}
