// A seller's shipping fees, and whether they can sell at all.
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { users } from '../users/tables.ts';
import type { Listing, SellerSettings, ShippingFees } from './schemas.ts';
import { shippingFees } from './tables.ts';

/** Null if the seller does not ship to `destination`. */
export function getShippingCents(
  { shipping, seller }: Pick<Listing, 'shipping' | 'seller'>,
  destination: string,
): number | null {
  if (!shipping) return null;
  return seller.country === destination ? shipping.domesticCents : shipping.internationalCents;
}

const selectSeller = defineStatement((executor, { userId }: Placeholders<{ userId: string }>) =>
  executor
    .select({ country: users.country, shipping: shippingFees })
    .from(users)
    .leftJoin(shippingFees, eq(shippingFees.userId, users.id))
    .where(eq(users.id, userId)),
);

export async function getSellerSettings(
  { database, config, paymentProcessor }: Dependencies,
  userId: string,
): Promise<SellerSettings> {
  const { country, shipping } = getOnlyRow(await selectSeller(database, { userId }));
  const canSell = country !== null && paymentProcessor.supportsPayoutCountry(country);
  return { currency: config.MARKET_CURRENCY, canSell, shipping };
}

export async function saveShippingFees(
  executor: Executor,
  userId: string,
  fees: ShippingFees,
): Promise<void> {
  await executor
    .insert(shippingFees)
    .values({ userId, ...fees })
    .onConflictDoUpdate({ target: shippingFees.userId, set: fees });
}
