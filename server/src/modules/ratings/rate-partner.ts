// Stores and reads one side's rating. It is final, so it cannot be changed in retaliation.
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { loadOrder } from '../orders/load-orders.ts';
import { loadTrade } from '../trades/load-trades.ts';
import { users } from '../users/tables.ts';
import type { OwnRating, RatingSubject } from './schemas.ts';
import { ratings } from './tables.ts';

/** Throws not_found unless `userId` is one of the subject's sides. */
async function loadSubject(executor: Executor, userId: string, { subjectType, subjectId }: RatingSubject) {
  if (subjectType === 'trade') {
    const { status, partnerSide } = await loadTrade(executor, userId, subjectId);
    return { status, partnerId: partnerSide.collector.id };
  }
  const { status, role, buyer, seller } = await loadOrder(executor, userId, subjectId);
  return { status, partnerId: role === 'buyer' ? seller.id : buyer.id };
}

async function findRating(executor: Executor, raterId: string, { subjectType, subjectId }: RatingSubject) {
  const [rating] = await executor
    .select()
    .from(ratings)
    .where(
      and(
        eq(ratings.subjectType, subjectType),
        eq(ratings.subjectId, subjectId),
        eq(ratings.raterId, raterId),
      ),
    );
  return rating;
}

export async function getOwnRating(
  executor: Executor,
  raterId: string,
  subject: RatingSubject,
): Promise<OwnRating> {
  await loadSubject(executor, raterId, subject);
  return { isPositive: (await findRating(executor, raterId, subject))?.isPositive ?? null };
}

/** A block does not prevent it, since blocking would otherwise avoid a negative rating. */
export function ratePartner(
  { database, clock }: Dependencies,
  raterId: string,
  subject: RatingSubject,
  isPositive: boolean,
): Promise<void> {
  const description = `${subject.subjectType} ${subject.subjectId}`;
  return database.transaction(async (transaction) => {
    const { status, partnerId } = await loadSubject(transaction, raterId, subject);
    if (status !== 'completed') {
      throw new ApiError(
        'invalid_transition',
        `Rating requires status completed, but ${description} is ${status}`,
      );
    }
    // Serialises this rating with a repeat of it, and with the partner's account deletion.
    await lockCollections(transaction, [raterId, partnerId]);
    const existing = await findRating(transaction, raterId, subject);
    if (existing?.isPositive === isPositive) return;
    if (existing) throw new ApiError('already_rated', `The caller has already rated ${description}`);
    if ((await transaction.$count(users, and(eq(users.id, partnerId), isNull(users.deletedAt)))) === 0) {
      throw new ApiError('collector_unavailable', `Collector ${partnerId} is not available`);
    }
    await transaction
      .insert(ratings)
      .values({ ...subject, raterId, rateeId: partnerId, isPositive, createdAt: clock.now() });
  });
}
