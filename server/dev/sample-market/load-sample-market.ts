// Gives the sample collectors listings, comments and past orders, through the server's own operations.
import { and, eq, gt } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { getOnlyRow } from '../../src/db/queries.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { setCartQuantity } from '../../src/modules/cart/edit-cart.ts';
import { loadCartGroups } from '../../src/modules/cart/get-cart.ts';
import { pins } from '../../src/modules/catalog/tables.ts';
import { ownedPins } from '../../src/modules/collection/tables.ts';
import { changeListingStatus } from '../../src/modules/listings/change-listing-status.ts';
import { createComment } from '../../src/modules/listings/comments.ts';
import { createListing } from '../../src/modules/listings/save-listing.ts';
import { saveShippingFees } from '../../src/modules/listings/shipping.ts';
import { shippingFees } from '../../src/modules/listings/tables.ts';
import { storeUpload } from '../../src/modules/media/uploads.ts';
import { createOrder } from '../../src/modules/orders/create-order.ts';
import { completeOrder, shipOrder } from '../../src/modules/orders/order-actions.ts';
import { startPayoutOnboarding } from '../../src/modules/orders/payouts.ts';
import { reconcileOrder } from '../../src/modules/orders/reconcile-order.ts';
import { settleOrder } from '../../src/modules/orders/settle-order.ts';
import { type FakeProcessor, getFakeAccountRef, getFakePaymentRef } from '../payments/fake-processor.ts';
import { findOrCreateCollector } from '../sample-collectors.ts';
import { shiftClock } from '../shift-clock.ts';
import { renderListingPhoto, restoreListingPhotos } from './listing-photos.ts';
import {
  SAMPLE_ADDRESSES,
  SAMPLE_LISTINGS,
  SAMPLE_ORDERS,
  SAMPLE_SHIPPING,
  type SampleListing,
  type SampleOrder,
} from './sample-listings.ts';

const PHOTO_INDEXES = [0, 1];
const OLDEST_ORDER_AGE_MS = 13 * DAY_MS;

/** Returns null if the seller no longer owns the pin. */
async function loadListing(
  dependencies: Dependencies,
  sample: SampleListing,
  index: number,
): Promise<string | null> {
  const { seller, pinName, kind, priceCents, quantity = 1, description = '', comments = [] } = sample;
  const sellerId = await findOrCreateCollector(dependencies, seller);
  const [row] = await dependencies.database
    .select({ pinId: ownedPins.pinId, condition: ownedPins.condition })
    .from(ownedPins)
    .innerJoin(pins, eq(pins.id, ownedPins.pinId))
    .where(and(eq(ownedPins.userId, sellerId), eq(pins.name, pinName), gt(ownedPins.quantity, quantity - 1)));
  if (!row) return null;

  const photos = await Promise.all(
    PHOTO_INDEXES.map(async (photoIndex) =>
      storeUpload(dependencies, sellerId, await renderListingPhoto(pinName, index, photoIndex)),
    ),
  );
  const input = {
    ...row,
    kind,
    priceCents,
    quantity,
    description,
    photoUrls: photos.map((photo) => photo.url),
  };
  const { id } = await createListing(
    shiftClock(dependencies, OLDEST_ORDER_AGE_MS + index * DAY_MS),
    sellerId,
    input,
  );
  if (sample.isPaused) await changeListingStatus(dependencies, sellerId, id, 'pause');
  for (const [commentIndex, [author, body]] of comments.entries()) {
    const ageMs = (comments.length - commentIndex) * 95 * MINUTE_MS;
    await createComment(
      shiftClock(dependencies, ageMs),
      await findOrCreateCollector(dependencies, author),
      id,
      body,
    );
  }
  return id;
}

async function loadOrder(
  dependencies: Dependencies,
  fake: FakeProcessor,
  sample: SampleOrder,
  listingIds: string[],
): Promise<void> {
  const onDay = (day: number) => shiftClock(dependencies, (sample.ageDays - day) * DAY_MS);
  const buyerId = await findOrCreateCollector(dependencies, sample.buyer);
  const sellerId = await findOrCreateCollector(dependencies, sample.seller);
  const address = SAMPLE_ADDRESSES[sample.buyer];
  if (!address || listingIds.length === 0) return;

  for (const listingId of listingIds) await setCartQuantity(dependencies, buyerId, listingId, 1);
  const { totalCents } = getOnlyRow(await loadCartGroups(dependencies.database, buyerId, address.country));
  const { id } = await createOrder(onDay(0), buyerId, { sellerId, address, expectedTotalCents: totalCents });
  await fake.changeState(getFakePaymentRef(id), 'open', 'paid');
  await reconcileOrder(onDay(0), id);
  if (sample.status !== 'paid') await shipOrder(onDay(1), sellerId, id, 'Tracked letter, LX 204 881');
  if (sample.status === 'completed') await completeOrder(onDay(5), buyerId, id);
  await settleOrder(dependencies, id);
}

/** Once anyone has set shipping fees, it only restores missing photos. */
export async function loadSampleMarket(dependencies: Dependencies, fake: FakeProcessor): Promise<void> {
  if ((await dependencies.database.$count(shippingFees)) > 0) return restoreListingPhotos(dependencies);
  for (const [handle, fees] of Object.entries(SAMPLE_SHIPPING)) {
    const id = await findOrCreateCollector(dependencies, handle);
    await saveShippingFees(dependencies.database, id, fees);
    await startPayoutOnboarding(dependencies, { id, country: SAMPLE_ADDRESSES[handle]?.country ?? null });
    await fake.completeOnboarding(getFakeAccountRef(id));
  }
  const listingIds = await Promise.all(
    SAMPLE_LISTINGS.map((sample, index) => loadListing(dependencies, sample, index)),
  );
  for (const order of SAMPLE_ORDERS) {
    const orderedIds = SAMPLE_LISTINGS.flatMap(({ seller, pinName }, index) =>
      seller === order.seller && order.pinNames.includes(pinName) ? (listingIds[index] ?? []) : [],
    );
    await loadOrder(dependencies, fake, order, orderedIds);
  }
}
