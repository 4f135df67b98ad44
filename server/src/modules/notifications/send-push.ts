// Pushes one notification to one device. The payload holds ids only, so no text waits in the job queue.
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { defineQueuedJob } from '../../jobs/define-job.ts';
import { users } from '../users/tables.ts';
import { notifications, pushTokens } from './tables.ts';

export const sendPushJob = defineQueuedJob({
  name: 'send_push',
  payload: z.object({ notificationId: z.string(), sessionId: z.string() }),
  async run({ database, pushSenders }, { notificationId, sessionId }) {
    const [row] = await database
      .select({ notification: notifications, device: pushTokens, actorName: users.displayName })
      .from(notifications)
      .innerJoin(pushTokens, eq(pushTokens.sessionId, sessionId))
      .leftJoin(users, eq(users.id, notifications.actorId))
      .where(and(eq(notifications.id, notificationId), isNull(notifications.readAt)));
    if (!row) return;

    const { id, summary, preview, path } = row.notification;
    const sentence = row.actorName ? `${row.actorName} ${summary}` : summary;
    const text = preview ? { title: sentence, body: preview } : { title: 'Lanyard', body: sentence };
    const outcome = await pushSenders[row.device.platform]?.send(row.device.token, { id, path, ...text });
    if (outcome === 'unregistered')
      await database.delete(pushTokens).where(eq(pushTokens.token, row.device.token));
  },
});
