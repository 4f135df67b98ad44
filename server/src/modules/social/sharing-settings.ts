// Reads and changes whether a collector shares their collection and their wishlist.
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { SharingSettings } from './schemas.ts';
import { sharingSettings } from './tables.ts';

export async function getSharingSettings(executor: Executor, userId: string): Promise<SharingSettings> {
  const [row] = await executor.select().from(sharingSettings).where(eq(sharingSettings.userId, userId));
  return {
    isCollectionShared: row?.isCollectionShared ?? false,
    isWishlistShared: row?.isWishlistShared ?? false,
  };
}

export async function updateSharingSettings(
  executor: Executor,
  userId: string,
  changes: Partial<SharingSettings>,
): Promise<void> {
  const values = { userId, ...changes };
  await executor
    .insert(sharingSettings)
    .values(values)
    .onConflictDoUpdate({ target: sharingSettings.userId, set: values });
}
