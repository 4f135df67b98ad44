// A seller's payout account at the processor, and what they have earned.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import type { SessionUser } from '../auth/find-session-user.ts';
import { getSellerSettings } from '../listings/shipping.ts';
import { callProcessor } from './call-processor.ts';
import type { Payouts } from './schemas.ts';
import { orders, payoutAccounts, SOLD_STATUSES } from './tables.ts';

async function findPayoutAccount({ database }: Dependencies, userId: string) {
  return (await database.select().from(payoutAccounts).where(eq(payoutAccounts.userId, userId)))[0];
}

/** Returning from onboarding does not prove that it finished, so an incomplete account is checked each time. */
export async function getPayoutAccountStatus(
  dependencies: Dependencies,
  userId: string,
): Promise<Payouts['accountStatus']> {
  const account = await findPayoutAccount(dependencies, userId);
  if (!account) return (await getSellerSettings(dependencies, userId)).canSell ? 'missing' : 'unsupported';
  if (account.isReady) return 'ready';
  if (!(await callProcessor(dependencies, (processor) => processor.isPayoutAccountReady(account.accountRef))))
    return 'incomplete';
  await dependencies.database
    .update(payoutAccounts)
    .set({ isReady: true })
    .where(eq(payoutAccounts.userId, userId));
  return 'ready';
}

export async function getPayouts(dependencies: Dependencies, userId: string): Promise<Payouts> {
  const { database, config } = dependencies;
  const sumEarnings = (isSettled: boolean) =>
    sql`coalesce(sum(total_cents - fee_cents) filter (where (settled_at is not null) = ${isSettled}), 0)`.mapWith(
      Number,
    );
  const amounts = getOnlyRow(
    await database
      .select({ pendingCents: sumEarnings(false), paidOutCents: sumEarnings(true) })
      .from(orders)
      .where(and(eq(orders.sellerId, userId), inArray(orders.status, SOLD_STATUSES))),
  );
  return {
    ...amounts,
    accountStatus: await getPayoutAccountStatus(dependencies, userId),
    currency: config.MARKET_CURRENCY,
    feeBasisPoints: config.PLATFORM_FEE_BASIS_POINTS,
  };
}

export async function startPayoutOnboarding(
  dependencies: Dependencies,
  { id: userId, country }: Pick<SessionUser, 'id' | 'country'>,
): Promise<{ url: string }> {
  const { database, config, paymentProcessor } = dependencies;
  if (!country || !paymentProcessor.supportsPayoutCountry(country)) {
    throw new ApiError('payout_country_unsupported', `The processor cannot pay out to ${country}`);
  }
  const accountRef =
    (await findPayoutAccount(dependencies, userId))?.accountRef ??
    (await callProcessor(dependencies, (processor) => processor.createPayoutAccount({ userId, country })));
  await database.insert(payoutAccounts).values({ userId, accountRef }).onConflictDoNothing();
  const returnUrl = `${config.PUBLIC_URL}/return/payouts`;
  return {
    url: await callProcessor(dependencies, (processor) =>
      processor.createOnboardingUrl(accountRef, returnUrl),
    ),
  };
}
