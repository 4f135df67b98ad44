// Ranks the collectors who have for trade what the viewer wishes for, in two statements.
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { selectJsonObject } from '../../db/json-columns.ts';
import { definePageStatement, type Page } from '../../http/pagination.ts';
import { loadPinsById, pickPins } from '../catalog/load-pins.ts';
import { wishItems } from '../collection/tables.ts';
import { selectRatingSummary } from '../ratings/rating-summary.ts';
import { isWishlistShared } from '../social/privacy.ts';
import { isVisibleCollector } from '../social/visibility.ts';
import { isFromCountry, selectCollectorSummary } from '../users/collector-summary.ts';
import type { TradeMatch, TradeMatchQuery } from './schemas.ts';
import { selectTradableUnits } from './tradable-units.ts';

type MatchFilter = { viewerId: string; collectorId?: string; country?: string };

/** Aggregates rows of `user_id, pin_id, priority` into one per collector. */
function summarizeByCollector(rows: SQL): SQL {
  return sql`(
    select user_id, count(*)::integer as pin_count,
      (count(*) filter (where priority = 'grail'))::integer as grail_count,
      (array_agg(pin_id order by priority, pin_id))[1:4] as pin_ids
    from (${rows}) as matched group by user_id)`;
}

/** Starts from the viewer's wishes, so the work follows their matches and not the size of the tables. */
function selectPartnerPins({ viewerId, collectorId }: Placeholders<MatchFilter>): SQL {
  const wishes = sql`${wishItems} where user_id = ${viewerId} and priority is not null`;
  const units = selectTradableUnits(({ userId, pinId }) =>
    and(sql`${pinId} = any(array(select pin_id from ${wishes}))`, collectorId && eq(userId, collectorId)),
  );
  return summarizeByCollector(sql`
    select distinct unit.user_id, unit.pin_id, wish.priority
    from ${units} as unit join (select pin_id, priority from ${wishes}) as wish using (pin_id)
    where unit.user_id <> ${viewerId}`);
}

/** An unshared wishlist is dropped here, before anything is ranked. */
function selectOwnPins({ viewerId, collectorId }: Placeholders<MatchFilter>): SQL {
  const units = selectTradableUnits(({ userId }) => eq(userId, viewerId));
  const summaries = summarizeByCollector(sql`
    select user_id, pin_id, priority from ${wishItems}
    where pin_id = any(array(select pin_id from ${units} as unit)) and priority is not null
      and ${collectorId ? sql`user_id = ${collectorId}` : sql`true`}`);
  // `offset 0` keeps the check outside the aggregate: once for each collector, not for each wish.
  return sql`(
    select * from (select * from ${summaries} as summary offset 0) as summary
    where ${isWishlistShared(sql`summary.user_id`)})`;
}

const PARTNER_ID = sql<string>`partner.user_id`;
const PARTNER_PIN_COUNT = sql<number>`partner.pin_count`;
const GRAIL_COUNT = sql<number>`partner.grail_count`;
const OWN_PIN_COUNT = sql<number>`coalesce(own.pin_count, 0)`;

const selectMatchPage = definePageStatement(
  {
    direction: 'desc',
    keys: [
      [sql`least(${OWN_PIN_COUNT}, 1)`, 'integer'],
      [GRAIL_COUNT, 'integer'],
      [PARTNER_PIN_COUNT, 'integer'],
      [OWN_PIN_COUNT, 'integer'],
      [PARTNER_ID, 'uuid'],
    ],
  },
  (executor, keyset, filter: Placeholders<MatchFilter>) =>
    executor
      .select({
        match: selectJsonObject({
          id: PARTNER_ID,
          collector: selectCollectorSummary(PARTNER_ID),
          rating: selectRatingSummary(PARTNER_ID),
          grailCount: GRAIL_COUNT,
          partnerPinCount: PARTNER_PIN_COUNT,
          ownPinCount: OWN_PIN_COUNT,
          partnerPinIds: sql<string[]>`partner.pin_ids`,
          ownPinIds: sql<string[]>`coalesce(own.pin_ids, '{}')`,
        }),
        sortKey: keyset.sortKey,
      })
      .from(
        // A full join can only be hashed or merged, so a low row estimate cannot make it a nested loop.
        sql`${selectPartnerPins(filter)} as partner full join ${selectOwnPins(filter)} as own using (user_id)`,
      )
      .where(
        and(
          sql`coalesce(${PARTNER_PIN_COUNT}, 0) > 0`,
          isVisibleCollector(sql`user_id`, filter.viewerId),
          filter.country && isFromCountry(sql`user_id`, filter.country),
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export async function listTradeMatches(
  executor: Executor,
  viewerId: string,
  query: TradeMatchQuery,
): Promise<Page<TradeMatch>> {
  const { collectorId, country } = query;
  const { items, nextCursor } = await selectMatchPage(executor, query, { viewerId, collectorId, country });
  const pinsById = await loadPinsById(
    executor,
    items.flatMap(({ match }) => [...match.partnerPinIds, ...match.ownPinIds]),
  );
  return {
    items: items.map(({ match }) =>
      Object.assign(match, {
        partnerPins: { count: match.partnerPinCount, previewPins: pickPins(pinsById, match.partnerPinIds) },
        ownPins: { count: match.ownPinCount, previewPins: pickPins(pinsById, match.ownPinIds) },
      }),
    ),
    nextCursor,
  };
}
