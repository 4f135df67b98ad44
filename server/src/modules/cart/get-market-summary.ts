// The currency and the counts that the Market tab shows as badges.
import { and, eq, sql } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow, SINGLE_ROW } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { wishItems } from '../collection/tables.ts';
import { isIsoMatch } from '../listings/filter-listings.ts';
import { listings } from '../listings/tables.ts';
import { orders } from '../orders/tables.ts';
import type { MarketSummary } from './schemas.ts';
import { cartItems } from './tables.ts';

const selectCounts = defineStatement((executor, { userId }: Placeholders<{ userId: string }>) =>
  executor
    .select({
      isoMatchCount: executor.$count(sql`${listings}, ${wishItems}`, isIsoMatch(userId)),
      cartItemCount: executor.$count(cartItems, eq(cartItems.userId, userId)),
      unshippedSaleCount: executor.$count(
        orders,
        and(eq(orders.sellerId, userId), eq(orders.status, 'paid')),
      ),
    })
    .from(SINGLE_ROW),
);

const GUEST_COUNTS = { isoMatchCount: 0, cartItemCount: 0, unshippedSaleCount: 0 };

export async function getMarketSummary(
  { database, config }: Dependencies,
  userId: string | undefined,
): Promise<MarketSummary> {
  const counts = userId ? getOnlyRow(await selectCounts(database, { userId })) : GUEST_COUNTS;
  return { currency: config.MARKET_CURRENCY, ...counts };
}
