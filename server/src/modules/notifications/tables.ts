// Each collector's activity list, the categories that they have muted, and their devices' push tokens.
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { sessions } from '../auth/tables.ts';
import { userIdColumn, users } from '../users/tables.ts';

export const notificationCategoryEnum = pgEnum('notification_category', [
  'message',
  'iso_match',
  'comment',
  'follower',
  'order',
  'trade',
  'moderation',
]);
export const pushPlatformEnum = pgEnum('push_platform', ['ios', 'android']);

export type NotificationCategory = (typeof notificationCategoryEnum.enumValues)[number];

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: userIdColumn(),
    category: notificationCategoryEnum().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    summary: text().notNull(),
    preview: text(),
    path: text().notNull(),
    imageUrl: text(),
    groupKey: text(),
    createdAt: timestampColumn().notNull(),
    readAt: timestampColumn(),
  },
  (table) => [
    index('notifications_user').on(table.userId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    index('notifications_actor').on(table.actorId),
    unique('notifications_group').on(table.groupKey, table.userId),
  ],
);

export const notificationMutes = pgTable(
  'notification_mutes',
  { userId: userIdColumn(), category: notificationCategoryEnum().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.category] })],
);

/** One per session, so that revoking a session drops its token. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: pushPlatformEnum().notNull(),
  token: text().notNull().unique(),
});
