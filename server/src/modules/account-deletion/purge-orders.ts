// Deletes orders 7 years after they ended, with what was kept of deleted sellers for their sake.
import dayjs from 'dayjs';
import { and, isNotNull, sql } from 'drizzle-orm';
import { isAnyId } from '../../db/queries.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { orders } from '../orders/tables.ts';
import { users } from '../users/tables.ts';
import { deleteAccountFilesJob } from './delete-files.ts';
import { deleteUnusedPayoutAccount } from './delete-rows.ts';

const RETENTION_YEARS = 7;

export const purgeOldOrdersJob = defineCronJob({
  name: 'purge_old_orders',
  cron: '7 4 * * *',
  run: ({ database, clock }) =>
    database.transaction(async (transaction) => {
      const threshold = dayjs(clock.now()).subtract(RETENTION_YEARS, 'year').toDate();
      const purged = await transaction
        .delete(orders)
        .where(
          sql`coalesce(${orders.completedAt}, ${orders.cancelledAt}, ${orders.refundedAt}) <= ${threshold}`,
        )
        .returning({ sellerId: orders.sellerId });
      const deletedSellers = await transaction
        .select({ userId: users.id })
        .from(users)
        .where(
          and(
            isAnyId(
              users.id,
              purged.map(({ sellerId }) => sellerId),
            ),
            isNotNull(users.deletedAt),
          ),
        );
      for (const { userId } of deletedSellers) {
        await deleteAccountFilesJob.enqueue(transaction, { userId });
        await deleteUnusedPayoutAccount(transaction, userId);
      }
    }),
});
