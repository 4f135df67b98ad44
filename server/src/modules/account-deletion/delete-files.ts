// Deletes a deleted account's scan photos and uploads, except the photos that retained orders show.
import { and, eq, notExists, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { defineQueuedJob } from '../../jobs/define-job.ts';
import { deleteUpload } from '../media/delete-unused-uploads.ts';
import { uploads } from '../media/tables.ts';
import { orderItems, orders } from '../orders/tables.ts';
import { deleteScanImages } from '../scans/scan-images.ts';
import { scans } from '../scans/tables.ts';

/** Files go before their rows, so that a run which is interrupted can be repeated. */
async function deleteAccountFiles(dependencies: Dependencies, userId: string): Promise<void> {
  const { database } = dependencies;
  await deleteScanImages(dependencies, eq(scans.userId, userId));
  await database.delete(scans).where(eq(scans.userId, userId));

  const selectOrderPhoto = database
    .select()
    .from(orderItems)
    .innerJoin(orders, eq(orders.id, orderItems.orderId))
    .where(and(eq(orders.sellerId, userId), sql`strpos(${orderItems.photoUrl}, ${uploads.id}::text) > 0`));
  const unusedUploads = await database
    .select()
    .from(uploads)
    .where(and(eq(uploads.userId, userId), notExists(selectOrderPhoto)));
  for (const { id } of unusedUploads) await deleteUpload(dependencies, id);
}

export const deleteAccountFilesJob = defineQueuedJob({
  name: 'delete_account_files',
  payload: z.object({ userId: z.string() }),
  run: (dependencies, { userId }) => deleteAccountFiles(dependencies, userId),
});
