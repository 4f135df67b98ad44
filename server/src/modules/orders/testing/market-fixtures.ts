// Arranges sellers, listings and orders through the API, for tests.
import { getFakeAccountRef, getFakePaymentRef } from '../../../../dev/payments/fake-processor.ts';
import { createCollector, createImage, createPin, type TestCollector } from '../../../testing/fixtures.ts';
import type { TestServer } from '../../../testing/test-server.ts';
import type { Cart } from '../../cart/schemas.ts';
import type { Listing, ListingDetail, ListingInput } from '../../listings/schemas.ts';
import type { Upload } from '../../media/schemas.ts';
import { changeQuantity, createSyncClient } from '../../sync/testing/sync-client.ts';
import type { Address, Order } from '../schemas.ts';

export const ADDRESS: Address = {
  name: 'Test Buyer',
  line1: '1 Main Street',
  line2: '',
  city: 'Anaheim',
  region: 'CA',
  postalCode: '92802',
  country: 'US',
};

export function createMarketFixtures(server: TestServer) {
  /** Charges 400 cents for shipping, within the US only. */
  async function createSeller({ hasPayoutAccount = true } = {}) {
    const seller = await createSyncClient(server);
    await seller.put('/me/shipping', { domesticCents: 400, internationalCents: null });
    if (hasPayoutAccount) {
      await seller.post('/me/payouts/onboarding');
      await server.fakeProcessor.completeOnboarding(getFakeAccountRef(seller.id));
    }
    const { url } = (await seller.upload<Upload>('/media', await createImage().jpeg().toBuffer())).body;
    return { ...seller, photoUrl: url };
  }

  type Seller = Awaited<ReturnType<typeof createSeller>>;

  /** One unit at 2,000 cents, unless `overrides` says otherwise. The seller owns as many as are listed. */
  async function createListing(overrides: Partial<ListingInput> & { seller?: Seller } = {}) {
    const {
      seller = await createSeller(),
      pinId = (await createPin(server)).id,
      quantity = 1,
      ...fields
    } = overrides;
    await seller.push([changeQuantity(pinId, quantity)]);
    const input: ListingInput = {
      pinId,
      quantity,
      condition: 'new',
      kind: 'sale',
      priceCents: 2_000,
      photoUrls: [seller.photoUrl],
      description: '',
      ...fields,
    };
    const { id } = (await seller.post<Listing>('/listings', input)).body;
    return {
      id,
      seller,
      pinId,
      input,
      path: `/listings/${id}`,
      load: async () => (await server.guest.get<ListingDetail>(`/listings/${id}`)).body,
      getOwnedQuantity: async () => (await seller.getRow(pinId))?.quantity ?? 0,
    };
  }

  type TestListing = Awaited<ReturnType<typeof createListing>>;

  /** A new buyer with one unit of each listing in their cart, and the checkout that they would send. */
  async function createBuyer(listings: TestListing[], existingBuyer?: TestCollector) {
    const buyer = existingBuyer ?? (await createCollector(server));
    for (const { id } of listings) await buyer.put(`/cart/items/${id}`, { quantity: 1 });
    const sellerId = listings[0]?.seller.id;
    const group = (await buyer.get<Cart>('/cart')).body.groups.find(({ seller }) => seller.id === sellerId);
    const checkout = { sellerId, address: ADDRESS, expectedTotalCents: group?.totalCents };
    return {
      ...buyer,
      checkOut: (overrides = {}) => buyer.post<Order>('/orders', { ...checkout, ...overrides }),
    };
  }

  async function createOrder(
    status: 'pending_payment' | 'paid' | 'shipped',
    existingListing?: TestListing,
    existingBuyer?: TestCollector,
  ) {
    const listing = existingListing ?? (await createListing());
    const buyer = await createBuyer([listing], existingBuyer);
    const { id } = (await buyer.checkOut()).body;
    const path = `/orders/${id}`;
    const paymentRef = getFakePaymentRef(id);
    if (status !== 'pending_payment') {
      await server.fakeProcessor.changeState(paymentRef, 'open', 'paid');
      await server.fakeProcessor.sendWebhook(id);
    }
    if (status === 'shipped') await listing.seller.put(`${path}/shipment`, { trackingNote: 'USPS 9400' });
    return {
      id,
      path,
      paymentRef,
      listing,
      buyer,
      seller: listing.seller,
      load: async () => (await buyer.get<Order>(path)).body,
      getPaymentState: () => server.fakeProcessor.processor.getPaymentState(paymentRef),
    };
  }

  return { createSeller, createListing, createBuyer, createOrder };
}
