// Reads collectors as others see them: a profile, and the rows of a list.
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { requireFound } from '../../http/errors.ts';
import { selectRatingSummary } from '../ratings/rating-summary.ts';
import { users } from '../users/tables.ts';
import type { CollectorProfile } from './schemas.ts';
import { follows, sharingSettings } from './tables.ts';
import { isVisibleCollector, isVisibleUser } from './visibility.ts';

type UserReference = SQLWrapper | undefined;

export function isFollowing(followerId: UserReference, followeeId: UserReference): SQL<boolean> {
  if (!followerId || !followeeId) return sql`false`;
  return sql`exists (
    select from ${follows} as follow
    where follow.follower_id = ${sql`${followerId}`} and follow.followee_id = ${sql`${followeeId}`})`;
}

/** The select list of a `Collector`, for a query that reads active `users`. */
export function selectCollector(viewerId: SQL | undefined) {
  return {
    id: users.id,
    handle: sql<string>`${users.handle}`,
    displayName: sql<string>`${users.displayName}`,
    avatarUrl: users.avatarUrl,
    country: sql<string>`${users.country}`,
    bio: users.bio,
    isFollowing: isFollowing(viewerId, users.id),
  };
}

const selectProfile = defineStatement(
  (executor, { viewerId, collectorId }: Placeholders<{ viewerId?: string; collectorId: string }>) => {
    const countFollows = (ownColumn: SQLWrapper, otherColumn: SQLWrapper) =>
      executor.$count(follows, and(eq(ownColumn, collectorId), isVisibleCollector(otherColumn, viewerId)));
    return executor
      .select({
        ...selectCollector(viewerId),
        isFollower: isFollowing(users.id, viewerId),
        followerCount: countFollows(follows.followeeId, follows.followerId),
        followingCount: countFollows(follows.followerId, follows.followeeId),
        rating: selectRatingSummary(users.id),
        isCollectionShared: sql<boolean>`${sharingSettings.isCollectionShared} is true`,
        isWishlistShared: sql<boolean>`${sharingSettings.isWishlistShared} is true`,
      })
      .from(users)
      .leftJoin(sharingSettings, eq(sharingSettings.userId, users.id))
      .where(and(eq(users.id, collectorId), isVisibleUser(viewerId)));
  },
);

export async function findCollectorProfile(
  executor: Executor,
  viewerId: string | undefined,
  collectorId: string,
): Promise<CollectorProfile | undefined> {
  return (await selectProfile(executor, { viewerId, collectorId }))[0];
}

/** The owner receives the same profile as everyone else, which makes it an exact preview. */
export async function getCollectorProfile(
  executor: Executor,
  viewerId: string | undefined,
  collectorId: string,
): Promise<CollectorProfile> {
  return requireFound(
    await findCollectorProfile(executor, viewerId, collectorId),
    `Collector ${collectorId}`,
  );
}
