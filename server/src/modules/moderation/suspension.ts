// Suspends and reinstates a collector. While suspended, they keep their own collection and finish open orders.
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { applyListingEvent } from '../listings/change-listing-status.ts';
import { listings } from '../listings/tables.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { setSuspensionTime } from '../users/account-status.ts';
import { recordAuditEntry } from './audit-log.ts';

function notifyCollector(
  transaction: Transaction,
  userId: string,
  summary: string,
  now: Date,
): Promise<void> {
  return sendNotification(
    transaction,
    { recipientIds: [userId], category: 'moderation', summary, path: '/rules' },
    now,
  );
}

export async function suspendCollector(transaction: Transaction, userId: string, now: Date): Promise<void> {
  // The update takes the same row lock that guards the collector's listings.
  const user = await setSuspensionTime(transaction, userId, now);
  if (user?.role === 'moderator')
    throw new ApiError('forbidden', 'A moderator cannot be suspended; revoke the role first');
  const activeListings = await transaction
    .select()
    .from(listings)
    .where(and(eq(listings.sellerId, userId), eq(listings.status, 'active')));
  for (const listing of activeListings) await applyListingEvent(transaction, listing, 'pause', now);
  await notifyCollector(transaction, userId, 'Your account is suspended under the community rules', now);
}

export function reinstateCollector(
  { database, clock }: Dependencies,
  moderatorId: string,
  userId: string,
): Promise<void> {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    requireFound(await setSuspensionTime(transaction, userId, null), `Collector ${userId}`);
    await recordAuditEntry(transaction, {
      moderatorId,
      action: 'reinstate',
      targetType: 'profile',
      targetId: userId,
      subjectId: userId,
      createdAt: now,
    });
    await notifyCollector(transaction, userId, 'Your suspension has been lifted. Welcome back', now);
  });
}
