// Pauses, resumes and removes a listing.
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { getNextStatus } from '../../state-machine.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { getOwnedQuantity } from './listing-stock.ts';
import { LISTING_TRANSITIONS, type ListingEvent } from './listing-transitions.ts';
import { type ListingRow, listings } from './tables.ts';

const selectOwnListing = defineStatement(
  (executor, { sellerId, listingId }: Placeholders<{ sellerId: string; listingId: string }>) =>
    executor
      .select()
      .from(listings)
      .where(and(eq(listings.id, listingId), eq(listings.sellerId, sellerId))),
);

/** The seller's collection lock guards all of their listings. */
export async function lockOwnListing(
  transaction: Transaction,
  sellerId: string,
  listingId: string,
): Promise<ListingRow> {
  await lockCollections(transaction, [sellerId]);
  const [listing] = await selectOwnListing(transaction, { sellerId, listingId });
  return requireFound(listing, `Listing ${listingId} of this seller`);
}

/** Repeating an event changes nothing. An unpaid order keeps its reservation and can still be paid. */
export async function applyListingEvent(
  transaction: Transaction,
  listing: ListingRow,
  event: Exclude<ListingEvent, 'sellOut'>,
  now: Date,
): Promise<void> {
  if (listing.status === LISTING_TRANSITIONS[event].to) return;
  const status = getNextStatus(LISTING_TRANSITIONS, listing.status, event);
  let { quantity } = listing;
  if (event === 'resume') {
    quantity = Math.min(quantity, await getOwnedQuantity(transaction, listing.ownedPinId));
    if (quantity === 0)
      throw new ApiError('quantity_exceeds_owned', 'The seller no longer owns this pin in this condition');
  }
  await transaction
    .update(listings)
    .set({ status, quantity, updatedAt: now })
    .where(eq(listings.id, listing.id));
}

export function changeListingStatus(
  { database, clock }: Dependencies,
  sellerId: string,
  listingId: string,
  event: Exclude<ListingEvent, 'sellOut'>,
): Promise<void> {
  return database.transaction(async (transaction) =>
    applyListingEvent(
      transaction,
      await lockOwnListing(transaction, sellerId, listingId),
      event,
      clock.now(),
    ),
  );
}
