// Lists one side's pins for an offer, with those that the other side wishes for first.
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { definePageStatement, type Page } from '../../http/pagination.ts';
import { attachPins } from '../catalog/load-pins.ts';
import { pins } from '../catalog/tables.ts';
import { rankPriority } from '../collection/fragments.ts';
import type { Condition } from '../collection/schemas.ts';
import { wishItems } from '../collection/tables.ts';
import { isWishlistShared } from '../social/privacy.ts';
import { assertOtherCollector, requireVisibleCollector } from '../social/visibility.ts';
import type { TradablePin, TradablePinQuery } from './schemas.ts';
import { selectTradableUnits } from './tradable-units.ts';

const UNIT_ID = sql<string>`unit.pin_id || '/' || unit.condition`;
/** A pin that is not wished for ranks after the three priorities. */
const WISH_RANK = sql`coalesce(${rankPriority(sql`wish.priority`)}, 4)`;

type Sides = { viewerId: string; giverId: string; receiverId: string; text?: string };

const selectTradablePage = definePageStatement(
  {
    direction: 'asc',
    keys: [
      [WISH_RANK, 'integer'],
      [sql`pin.name`, 'text'],
      [UNIT_ID, 'text'],
    ],
  },
  (executor, keyset, { viewerId, giverId, receiverId, text }: Placeholders<Sides>) =>
    executor
      .select({
        id: UNIT_ID,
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
        left join ${wishItems} as wish on wish.pin_id = unit.pin_id and wish.user_id = ${receiverId}
          and (wish.user_id = ${viewerId} or ${isWishlistShared(receiverId)})`,
      )
      .where(and(text && sql`strpos(pin.sort_name, normalize_search_text(${text})) > 0`, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export async function listTradablePins(
  executor: Executor,
  viewerId: string,
  partnerId: string,
  query: TradablePinQuery,
): Promise<Page<TradablePin>> {
  assertOtherCollector(viewerId, partnerId);
  await requireVisibleCollector(executor, viewerId, partnerId);
  const [giverId, receiverId] = query.side === 'own' ? [viewerId, partnerId] : [partnerId, viewerId];
  const page = await selectTradablePage(executor, query, {
    viewerId,
    giverId,
    receiverId,
    text: query.query,
  });
  return { ...page, items: await attachPins(executor, page.items) };
}
