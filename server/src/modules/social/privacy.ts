// The one definition of which pins other collectors can see, and the settings that widen it.
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { boardItems, boards, ownedPins } from '../collection/tables.ts';
import { listings } from '../listings/tables.ts';
import type { SharingSettings } from './schemas.ts';
import { sharingSettings } from './tables.ts';

/** True while the collector owns the pin and it is for trade, listed, on a public board, or shared with the collection. */
export function isSharedPin(userId: SQLWrapper, pinId: SQLWrapper): SQL {
  return sql`exists (
    select from ${ownedPins} as owned
    where owned.user_id = ${sql`${userId}`} and owned.pin_id = ${sql`${pinId}`} and owned.quantity > 0 and (
      owned.trade_quantity > 0
      or (not owned.is_hidden and (select is_collection_shared from ${sharingSettings} where user_id = owned.user_id))
      or (select true from ${listings} as listing where listing.owned_pin_id = owned.id and listing.status = 'active')
      or (
        select true from ${ownedPins} as placed
        join ${boardItems} as item on item.owned_pin_id = placed.id and not item.is_removed
        join ${boards} as board on board.id = item.board_id and board.is_public and board.deleted_at is null
        where placed.user_id = owned.user_id and placed.pin_id = owned.pin_id limit 1)))`;
}

export function isWishlistShared(userId: SQLWrapper): SQL {
  return sql`exists (
    select from ${sharingSettings} as sharing where sharing.user_id = ${sql`${userId}`} and sharing.is_wishlist_shared)`;
}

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
