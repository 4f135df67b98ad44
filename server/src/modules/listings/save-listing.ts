// Creates and edits a listing, under its seller's collection lock.
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { getOwnedPinId } from '../collection/owned-rows.ts';
import { requireOwnUploads } from '../media/uploads.ts';
import { recordListing } from '../social/feed-events.ts';
import { lockOwnListing } from './change-listing-status.ts';
import { getOwnedQuantity } from './listing-stock.ts';
import { OPEN_STATUSES } from './listing-transitions.ts';
import { requireListing } from './load-listings.ts';
import { notifyIsoMatchesJob } from './notify-iso-matches.ts';
import type { Listing, ListingInput } from './schemas.ts';
import { getSellerSettings } from './shipping.ts';
import { listings } from './tables.ts';

const selectOpenListing = defineStatement((executor, { ownedPinId }: Placeholders<{ ownedPinId: string }>) =>
  executor
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.ownedPinId, ownedPinId), inArray(listings.status, OPEN_STATUSES))),
);

const insertListing = defineStatement((executor, listing: Placeholders<typeof listings.$inferInsert>) =>
  executor.insert(listings).values(listing).returning({ id: listings.id }),
);

async function checkSeller(dependencies: Dependencies, sellerId: string, input: ListingInput): Promise<void> {
  await requireOwnUploads(dependencies.database, sellerId, 'photoUrls', input.photoUrls);
  if (input.kind === 'trade') return;
  const { canSell, shipping } = await getSellerSettings(dependencies, sellerId);
  if (!canSell)
    throw new ApiError('payout_country_unsupported', "kind must be trade in the seller's country");
  if (!shipping)
    throw new ApiError('shipping_required', 'A sale listing requires shipping fees; call PUT /me/shipping');
}

/** Returns the id of the owned row that `input` lists. `listingId` is the listing being edited. */
async function claimOwnedRow(
  transaction: Transaction,
  sellerId: string,
  input: ListingInput,
  listingId?: string,
): Promise<string> {
  const ownedPinId = getOwnedPinId(sellerId, input.pinId, input.condition);
  const ownedQuantity = await getOwnedQuantity(transaction, ownedPinId);
  if (input.quantity > ownedQuantity) {
    throw new ApiError(
      'quantity_exceeds_owned',
      `quantity ${input.quantity} exceeds the owned quantity ${ownedQuantity}`,
      {
        fields: { quantity: `must be at most ${ownedQuantity}` },
      },
    );
  }
  const [openListing] = await selectOpenListing(transaction, { ownedPinId });
  if (openListing && openListing.id !== listingId) {
    throw new ApiError(
      'already_listed',
      `Listing ${openListing.id} already offers this pin in this condition`,
    );
  }
  return ownedPinId;
}

export async function createListing(
  dependencies: Dependencies,
  sellerId: string,
  input: ListingInput,
): Promise<Listing> {
  const { database, clock, config } = dependencies;
  await checkSeller(dependencies, sellerId, input);
  return database.transaction(async (transaction) => {
    await lockCollections(transaction, [sellerId]);
    const ownedPinId = await claimOwnedRow(transaction, sellerId, input);
    const now = clock.now();
    const { id } = getOnlyRow(
      await insertListing(transaction, {
        ...input,
        sellerId,
        ownedPinId,
        currency: config.MARKET_CURRENCY,
        status: 'active',
        createdAt: now,
        updatedAt: now,
      }),
    );
    await recordListing(transaction, sellerId, id, now);
    await notifyIsoMatchesJob.enqueue(transaction, { listingId: id });
    return requireListing(transaction, id);
  });
}

export async function updateListing(
  dependencies: Dependencies,
  sellerId: string,
  listingId: string,
  input: ListingInput,
): Promise<Listing> {
  await checkSeller(dependencies, sellerId, input);
  return dependencies.database.transaction(async (transaction) => {
    const listing = await lockOwnListing(transaction, sellerId, listingId);
    if (!OPEN_STATUSES.includes(listing.status)) {
      throw new ApiError('invalid_transition', `A listing with status ${listing.status} cannot be edited`);
    }
    if (input.pinId !== listing.pinId) throw createValidationError({ pinId: 'cannot change' });
    const { reservedQuantity } = listing;
    if (
      input.quantity < reservedQuantity ||
      (reservedQuantity > 0 && input.condition !== listing.condition)
    ) {
      throw new ApiError('units_reserved', `${reservedQuantity} units of this listing are reserved`);
    }
    const ownedPinId = await claimOwnedRow(transaction, sellerId, input, listingId);
    await transaction
      .update(listings)
      .set({ ...input, ownedPinId, updatedAt: dependencies.clock.now() })
      .where(eq(listings.id, listingId));
    return requireListing(transaction, listingId);
  });
}
