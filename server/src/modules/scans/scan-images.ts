// Where scan photos are stored, and their deletion after 30 days.
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { isAnyId } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { scans } from './tables.ts';

const RETENTION_MS = 30 * DAY_MS;
const DELETION_BATCH_SIZE = 500;

export function getScanImageKey(scanId: string): string {
  return `scans/${scanId}.jpg`;
}

/** Deletes the photos of the scans that satisfy `condition`. The scans and their matches remain. */
export async function deleteScanImages(
  { database, mediaStore }: Dependencies,
  condition: SQL,
): Promise<void> {
  for (;;) {
    const rows = await database
      .select({ id: scans.id })
      .from(scans)
      .where(and(eq(scans.hasImage, true), condition))
      .limit(DELETION_BATCH_SIZE);
    if (rows.length === 0) return;
    const scanIds = rows.map((row) => row.id);
    // Files go first, so that an interrupted run leaves none that the next run would miss.
    for (const scanId of scanIds) await mediaStore.delete(getScanImageKey(scanId));
    await database.update(scans).set({ hasImage: false }).where(isAnyId(scans.id, scanIds));
  }
}

export const deleteExpiredScanImagesJob = defineCronJob({
  name: 'delete_expired_scan_images',
  cron: '41 * * * *',
  run: (dependencies) =>
    deleteScanImages(
      dependencies,
      lte(scans.createdAt, addMilliseconds(dependencies.clock.now(), -RETENTION_MS)),
    ),
});
