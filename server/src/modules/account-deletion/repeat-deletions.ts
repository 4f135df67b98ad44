// Repeats recent deletions, because a request that was authenticated before one commits can write after it.
import { gt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { users } from '../users/tables.ts';
import { deleteAccountFilesJob } from './delete-files.ts';
import { deleteAccountRows } from './delete-rows.ts';

export const repeatRecentDeletionsJob = defineCronJob({
  name: 'repeat_recent_deletions',
  cron: '11 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    const deletedUsers = await database
      .select({ userId: users.id, deletedAt: users.deletedAt })
      .from(users)
      .where(gt(users.deletedAt, addMilliseconds(now, -DAY_MS)));
    for (const { userId, deletedAt } of deletedUsers) {
      await database.transaction(async (transaction) => {
        await deleteAccountRows(transaction, userId, deletedAt ?? now);
        await deleteAccountFilesJob.enqueue(transaction, { userId });
      });
    }
  },
});
