// The currency and the counts that the Market tab shows as badges.
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { isIsoMatch } from '../listings/list-listings.ts';
import { listings } from '../listings/tables.ts';
import { orders } from '../orders/tables.ts';
import type { MarketSummary } from './schemas.ts';
import { cartItems } from './tables.ts';

export async function getMarketSummary(
  { database, config }: Dependencies,
  userId: string | undefined,
): Promise<MarketSummary> {
  const [isoMatchCount, cartItemCount, unshippedSaleCount] = userId
    ? await Promise.all([
        database.$count(listings, isIsoMatch(userId)),
        database.$count(cartItems, eq(cartItems.userId, userId)),
        database.$count(orders, and(eq(orders.sellerId, userId), eq(orders.status, 'paid'))),
      ])
    : [0, 0, 0];
  return { currency: config.MARKET_CURRENCY, isoMatchCount, cartItemCount, unshippedSaleCount };
}
