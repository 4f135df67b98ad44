// The one definition of which pins other collectors can see, and of a shared wishlist.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { boardItems, boards, ownedPins } from '../collection/tables.ts';
import { listings } from '../listings/tables.ts';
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
        select true from ${ownedPins} as board_owned
        join ${boardItems} as item on item.owned_pin_id = board_owned.id and not item.is_removed
        join ${boards} as board on board.id = item.board_id and board.is_public and board.deleted_at is null
        where board_owned.user_id = owned.user_id and board_owned.pin_id = owned.pin_id limit 1)))`;
}

export function isWishlistShared(userId: SQLWrapper): SQL {
  return sql`exists (
    select from ${sharingSettings} as sharing where sharing.user_id = ${sql`${userId}`} and sharing.is_wishlist_shared)`;
}
