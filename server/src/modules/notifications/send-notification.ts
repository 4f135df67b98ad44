// Adds an event to collectors' activity lists and queues its push notifications, in the caller's transaction.
import { and, eq, inArray, isNull, ne, notExists, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { createUpsertSet, isAnyId } from '../../db/queries.ts';
import { sessions } from '../auth/tables.ts';
import { isNotBlocked } from '../social/visibility.ts';
import { users } from '../users/tables.ts';
import { sendPushJob } from './send-push.ts';
import { type NotificationCategory, notificationMutes, notifications, pushTokens } from './tables.ts';

export interface NotificationEvent {
  /** The actor and deleted accounts are skipped. */
  recipientIds: string[];
  category: NotificationCategory;
  actorId?: string;
  /** Follows the actor's name ("commented on Tea Party"), or is a whole sentence without an actor. */
  summary: string;
  /** A collector's own words, such as a comment. */
  preview?: string;
  /** A path of the app's navigation/linking.ts. */
  path: string;
  imageUrl?: string | null;
  /** A recipient has one entry per key: a later event replaces the earlier one. */
  groupKey?: string;
}

/** A block silences these. Orders and trades that are under way still notify both sides. */
const SOCIAL_CATEGORIES: NotificationCategory[] = ['message', 'iso_match', 'comment', 'follower'];

/** Keeps a push payload far below the platforms' limit of 4,096 bytes. */
const MAX_PREVIEW_LENGTH = 140;

function shortenPreview(preview: string): string {
  const characters = Array.from(preview);
  return characters.length > MAX_PREVIEW_LENGTH
    ? `${characters.slice(0, MAX_PREVIEW_LENGTH).join('')}…`
    : preview;
}

/** With `blockCheckUserId`, recipients who have a block with that collector are skipped. */
type Delivery = NotificationEvent & { blockCheckUserId?: string; now: Date };

/** Returns one row for each device that should receive a push notification. */
const storeNotifications = defineStatement((executor, delivery: Placeholders<Delivery>) => {
  const { recipientIds, actorId, blockCheckUserId } = delivery;
  const castValue = (value: SQL | undefined, column: PgColumn) =>
    sql`${value ?? sql`null`}::${sql.raw(column.getSQLType())}`.as(column.name);
  const newRows = executor
    .select({
      id: castValue(sql`gen_random_uuid()`, notifications.id),
      userId: users.id,
      category: castValue(delivery.category, notifications.category),
      actorId: castValue(actorId, notifications.actorId),
      summary: castValue(delivery.summary, notifications.summary),
      preview: castValue(delivery.preview, notifications.preview),
      path: castValue(delivery.path, notifications.path),
      imageUrl: castValue(delivery.imageUrl, notifications.imageUrl),
      groupKey: castValue(delivery.groupKey, notifications.groupKey),
      createdAt: castValue(delivery.now, notifications.createdAt),
      readAt: castValue(undefined, notifications.readAt),
    })
    .from(users)
    .where(
      and(
        isAnyId(users.id, recipientIds),
        isNull(users.deletedAt),
        actorId && ne(users.id, actorId),
        isNotBlocked(users.id, blockCheckUserId),
      ),
    )
    .orderBy(users.id);
  const stored = executor.$with('stored').as(
    executor
      .insert(notifications)
      .select(newRows)
      .onConflictDoUpdate({
        target: [notifications.groupKey, notifications.userId],
        set: createUpsertSet(notifications, [
          'actorId',
          'summary',
          'preview',
          'path',
          'imageUrl',
          'createdAt',
          'readAt',
        ]),
      })
      .returning({ id: notifications.id, userId: notifications.userId }),
  );
  const selectMute = executor
    .select()
    .from(notificationMutes)
    .where(
      and(eq(notificationMutes.userId, stored.userId), eq(notificationMutes.category, delivery.category)),
    );
  return executor
    .with(stored)
    .select({ notificationId: stored.id, sessionId: pushTokens.sessionId })
    .from(stored)
    .innerJoin(sessions, eq(sessions.userId, stored.userId))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .where(notExists(selectMute));
});

export async function sendNotification(
  executor: Executor,
  event: NotificationEvent,
  now: Date,
): Promise<void> {
  const targets = await storeNotifications(executor, {
    ...event,
    preview: event.preview && shortenPreview(event.preview),
    blockCheckUserId: SOCIAL_CATEGORIES.includes(event.category) ? event.actorId : undefined,
    now,
  });
  for (const target of targets) await sendPushJob.enqueue(executor, target);
}

const deleteGroup = defineStatement((executor, { groupKey }: Placeholders<{ groupKey: string }>) =>
  executor.delete(notifications).where(eq(notifications.groupKey, groupKey)),
);

/** Removes the entries of an event that no longer stands, such as a deleted comment. */
export async function withdrawNotifications(executor: Executor, groupKey: string): Promise<void> {
  await deleteGroup(executor, { groupKey });
}

const deleteSocialEntries = defineStatement(
  (executor, { userId, actorId }: Placeholders<{ userId: string; actorId: string }>) =>
    executor
      .delete(notifications)
      .where(
        and(
          eq(notifications.userId, userId),
          eq(notifications.actorId, actorId),
          inArray(notifications.category, SOCIAL_CATEGORIES),
        ),
      ),
);

export async function withdrawSocialNotifications(
  executor: Executor,
  userId: string,
  actorId: string,
): Promise<void> {
  await deleteSocialEntries(executor, { userId, actorId });
}
