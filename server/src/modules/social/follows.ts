// Follows and unfollows a collector, and lists both directions.
import { and, eq, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import type { Dependencies } from '../../dependencies.ts';
import { definePageStatement, orderByTime, type Page } from '../../http/pagination.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { sendNotification, withdrawNotifications } from '../notifications/send-notification.ts';
import { users } from '../users/tables.ts';
import { selectCollector } from './collectors.ts';
import type { Collector, FollowQuery } from './schemas.ts';
import { follows } from './tables.ts';
import { assertOtherCollector, isVisibleUser, requireVisibleCollector } from './visibility.ts';

const getGroupKey = (followerId: string, followeeId: string) => `follow:${followerId}:${followeeId}`;

export function followCollector(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  followerId: string,
  followeeId: string,
): Promise<void> {
  assertOtherCollector(followerId, followeeId);
  return database.transaction(async (transaction) => {
    // Blocking takes the same lock, so no follow outlives a concurrent block.
    await lockCollections(transaction, [followerId, followeeId]);
    await requireVisibleCollector(transaction, followerId, followeeId);
    const [follow] = await transaction
      .insert(follows)
      .values({ followerId, followeeId, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!follow) return;
    await sendNotification(
      transaction,
      {
        recipientIds: [followeeId],
        category: 'follower',
        actorId: followerId,
        summary: 'started following you',
        path: `/collectors/${followerId}`,
        groupKey: getGroupKey(followerId, followeeId),
      },
      follow.createdAt,
    );
  });
}

export async function unfollowCollector(
  executor: Executor,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await executor
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
  await withdrawNotifications(executor, getGroupKey(followerId, followeeId));
}

function defineFollowPage(ownColumn: SQLWrapper, otherColumn: SQLWrapper) {
  return definePageStatement(
    orderByTime('desc', follows.createdAt, otherColumn),
    (executor, keyset, { viewerId, collectorId }: Placeholders<{ viewerId?: string; collectorId: string }>) =>
      executor
        .select({ ...selectCollector(viewerId), sortKey: keyset.sortKey })
        .from(follows)
        .innerJoin(users, eq(users.id, otherColumn))
        .where(and(eq(ownColumn, collectorId), isVisibleUser(viewerId), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit),
  );
}

const FOLLOW_PAGES = {
  followers: defineFollowPage(follows.followeeId, follows.followerId),
  following: defineFollowPage(follows.followerId, follows.followeeId),
};

export async function listFollows(
  executor: Executor,
  viewerId: string | undefined,
  collectorId: string,
  query: FollowQuery,
): Promise<Page<Collector>> {
  await requireVisibleCollector(executor, viewerId, collectorId);
  return FOLLOW_PAGES[query.relation](executor, query, { viewerId, collectorId });
}
