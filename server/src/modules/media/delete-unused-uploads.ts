// Deletes the uploads that are older than 30 days and that no row refers to, such as a replaced avatar.
import { and, eq, lt, sql } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { listings } from '../listings/tables.ts';
import { notifications } from '../notifications/tables.ts';
import { orderItems } from '../orders/tables.ts';
import { pinSuggestions } from '../pin-suggestions/tables.ts';
import { users } from '../users/tables.ts';
import { getUploadKeys } from './media-urls.ts';
import { uploads } from './tables.ts';

const RETENTION_MS = 30 * DAY_MS;

/** Every column that can hold the URL of an upload or of its thumbnail. */
const USED_URLS = sql`
  select ${users.avatarUrl} from ${users}
  union all select unnest(${listings.photoUrls}) from ${listings}
  union all select ${orderItems.photoUrl} from ${orderItems}
  union all select ${pinSuggestions.photoUrl} from ${pinSuggestions}
  union all select ${notifications.imageUrl} from ${notifications}`;

/** The files go before the row, so that a run which is interrupted can be repeated. */
export async function deleteUpload({ database, mediaStore }: Dependencies, uploadId: string): Promise<void> {
  for (const key of Object.values(getUploadKeys(uploadId))) await mediaStore.delete(key);
  await database.delete(uploads).where(eq(uploads.id, uploadId));
}

export const deleteUnusedUploadsJob = defineCronJob({
  name: 'delete_unused_uploads',
  cron: '53 3 * * *',
  async run(dependencies) {
    const { database, clock } = dependencies;
    const isUnused = sql`not exists (
      select from (${USED_URLS}) as used (url) where left(split_part(url, '/', 4), 36) = ${uploads.id}::text)`;
    const unusedUploads = await database
      .select({ id: uploads.id })
      .from(uploads)
      .where(and(lt(uploads.createdAt, addMilliseconds(clock.now(), -RETENTION_MS)), isUnused));
    for (const { id } of unusedUploads) await deleteUpload(dependencies, id);
  },
});
