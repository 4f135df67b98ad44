// Keeps a listing's quantities in step with its owned row. Callers hold the seller's collection lock.
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { ownedPins } from '../collection/tables.ts';
import { LISTING_TRANSITIONS, OPEN_STATUSES } from './listing-transitions.ts';
import { listings } from './tables.ts';

/** The units of a `listings` row that no order or trade has reserved, through this listing or otherwise. */
export const AVAILABLE_QUANTITY = sql<number>`(
  select least(listings.quantity - listings.reserved_quantity, owned.quantity - owned.reserved_quantity)
  from ${ownedPins} as owned where owned.id = listings.owned_pin_id)`;

const selectOwnedQuantity = defineStatement(
  (executor, { ownedPinId }: Placeholders<{ ownedPinId: string }>) =>
    executor.select({ quantity: ownedPins.quantity }).from(ownedPins).where(eq(ownedPins.id, ownedPinId)),
);

export async function getOwnedQuantity(transaction: Transaction, ownedPinId: string): Promise<number> {
  const [row] = await selectOwnedQuantity(transaction, { ownedPinId });
  return row?.quantity ?? 0;
}

/** Lowers the row's listing to `ownedQuantity`. With no units left it is paused, and keeps its quantity for Undo. */
export async function clampListing(
  transaction: Transaction,
  ownedPinId: string,
  ownedQuantity: number,
): Promise<void> {
  await transaction
    .update(listings)
    .set(ownedQuantity === 0 ? { status: LISTING_TRANSITIONS.pause.to } : { quantity: ownedQuantity })
    .where(
      and(
        eq(listings.ownedPinId, ownedPinId),
        inArray(listings.status, OPEN_STATUSES),
        gt(listings.quantity, ownedQuantity),
      ),
    );
}

export async function adjustListingStock(
  transaction: Transaction,
  listingId: string,
  { quantityDelta = 0, reservedDelta = 0 },
  now: Date,
): Promise<void> {
  const listing = getOnlyRow(await transaction.select().from(listings).where(eq(listings.id, listingId)));
  const quantity = listing.quantity + quantityDelta;
  const { from, to } = LISTING_TRANSITIONS.sellOut;
  await transaction
    .update(listings)
    .set({
      quantity,
      reservedQuantity: listing.reservedQuantity + reservedDelta,
      status: quantity === 0 && from.includes(listing.status) ? to : listing.status,
      updatedAt: now,
    })
    .where(eq(listings.id, listingId));
}
