// Reads a collector's activity list, marks it as read, and deletes old entries.
import { and, eq, isNull, lt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { definePageStatement, orderByTime, type Page, type PageQuery } from '../../http/pagination.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import type { Activity } from './schemas.ts';
import { notifications } from './tables.ts';

const RETENTION_MS = 90 * DAY_MS;

const isUnreadBy = (userId: string) => and(eq(notifications.userId, userId), isNull(notifications.readAt));

const selectActivityPage = definePageStatement(
  orderByTime('desc', notifications.createdAt, notifications.id),
  (executor, keyset, { userId }: Placeholders<{ userId: string }>) =>
    executor
      .select({
        row: notifications,
        actor: selectCollectorSummary(notifications.actorId),
        sortKey: keyset.sortKey,
      })
      .from(notifications)
      .where(and(eq(notifications.userId, userId), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export async function listActivity(
  executor: Executor,
  userId: string,
  query: PageQuery,
): Promise<Page<Activity>> {
  const { items, nextCursor } = await selectActivityPage(executor, query, { userId });
  return {
    items: items.map(({ row, actor }) => ({
      ...row,
      actor,
      createdAt: row.createdAt.toISOString(),
      isRead: row.readAt !== null,
    })),
    nextCursor,
  };
}

export async function countUnreadActivity(executor: Executor, userId: string): Promise<{ count: number }> {
  return { count: await executor.$count(notifications, isUnreadBy(userId)) };
}

/** With `groupKey`, only that entry, as when its conversation has been opened. */
export async function markActivityRead(
  executor: Executor,
  userId: string,
  now: Date,
  groupKey?: string,
): Promise<void> {
  await executor
    .update(notifications)
    .set({ readAt: now })
    .where(and(isUnreadBy(userId), groupKey ? eq(notifications.groupKey, groupKey) : undefined));
}

export const deleteOldActivityJob = defineCronJob({
  name: 'delete_old_activity',
  cron: '41 3 * * *',
  async run({ database, clock }) {
    await database
      .delete(notifications)
      .where(lt(notifications.createdAt, addMilliseconds(clock.now(), -RETENTION_MS)));
  },
});
