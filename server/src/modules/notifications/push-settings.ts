// Which categories a collector has muted, and which device each session pushes to.
import { eq, or } from 'drizzle-orm';
import type { Database, Executor } from '../../db/database.ts';
import type { NotificationPreferences, PushToken } from './schemas.ts';
import { notificationMutes, pushTokens } from './tables.ts';

export async function getPreferences(executor: Executor, userId: string): Promise<NotificationPreferences> {
  const mutes = await executor.select().from(notificationMutes).where(eq(notificationMutes.userId, userId));
  return { mutedCategories: mutes.map(({ category }) => category) };
}

export function savePreferences(
  database: Database,
  userId: string,
  { mutedCategories }: NotificationPreferences,
): Promise<NotificationPreferences> {
  return database.transaction(async (transaction) => {
    await transaction.delete(notificationMutes).where(eq(notificationMutes.userId, userId));
    if (mutedCategories.length > 0) {
      await transaction
        .insert(notificationMutes)
        .values(mutedCategories.map((category) => ({ userId, category })))
        .onConflictDoNothing();
    }
    return getPreferences(transaction, userId);
  });
}

/** A device's token moves to its newest session, so an account that signed out offline stops pushing to it. */
export function savePushToken(database: Database, sessionId: string, device: PushToken): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .delete(pushTokens)
      .where(or(eq(pushTokens.sessionId, sessionId), eq(pushTokens.token, device.token)));
    await transaction
      .insert(pushTokens)
      .values({ sessionId, ...device })
      .onConflictDoNothing();
  });
}
