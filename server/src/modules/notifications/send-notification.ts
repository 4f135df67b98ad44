// Adds an event to collectors' activity lists and queues its push notifications, in the caller's transaction.
import { and, eq, inArray, isNull, ne, notExists } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createUpsertSet, isAnyId } from '../../db/queries.ts';
import { sessions } from '../auth/tables.ts';
import { isNotBlocked } from '../social/visibility.ts';
import { users } from '../users/tables.ts';
import { sendPushJob } from './send-push.ts';
import { type NotificationCategory, notificationMutes, notifications, pushTokens } from './tables.ts';

export interface NotificationEvent {
  /** The actor and deleted accounts are skipped. At most 5,000, which one statement can insert. */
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

function listPushTargets(executor: Executor, notificationIds: string[]) {
  const selectMute = executor
    .select()
    .from(notificationMutes)
    .where(
      and(
        eq(notificationMutes.userId, notifications.userId),
        eq(notificationMutes.category, notifications.category),
      ),
    );
  return executor
    .select({ notificationId: notifications.id, sessionId: pushTokens.sessionId })
    .from(notifications)
    .innerJoin(sessions, eq(sessions.userId, notifications.userId))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .where(and(isAnyId(notifications.id, notificationIds), notExists(selectMute)));
}

export async function sendNotification(
  executor: Executor,
  { recipientIds, preview, ...event }: NotificationEvent,
  now: Date,
): Promise<void> {
  const recipients = await executor
    .select({ userId: users.id })
    .from(users)
    .where(
      and(
        isAnyId(users.id, recipientIds),
        isNull(users.deletedAt),
        event.actorId ? ne(users.id, event.actorId) : undefined,
        SOCIAL_CATEGORIES.includes(event.category) ? isNotBlocked(users.id, event.actorId) : undefined,
      ),
    )
    .orderBy(users.id);
  if (recipients.length === 0) return;

  const stored = await executor
    .insert(notifications)
    .values(
      recipients.map(({ userId }) => ({
        ...event,
        userId,
        preview: preview && shortenPreview(preview),
        createdAt: now,
      })),
    )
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
    .returning({ id: notifications.id });
  const targets = await listPushTargets(
    executor,
    stored.map(({ id }) => id),
  );
  for (const target of targets) await sendPushJob.enqueue(executor, target);
}

/** Removes the entries of an event that no longer stands, such as a deleted comment. */
export async function withdrawNotifications(executor: Executor, groupKey: string): Promise<void> {
  await executor.delete(notifications).where(eq(notifications.groupKey, groupKey));
}

export async function withdrawSocialNotifications(
  executor: Executor,
  userId: string,
  actorId: string,
): Promise<void> {
  await executor
    .delete(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.actorId, actorId),
        inArray(notifications.category, SOCIAL_CATEGORIES),
      ),
    );
}
