// The way from the Market tab to payment on a phone preset, with canned responses in place of a server.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Cart, ListingDetail, Order } from '../../api/generated';
import { App } from '../../App';
import { createPin, createSignedInStore } from '../../dev/collectionFixtures';
import { createMemoryServices } from '../../dev/createMemoryServices';
import { commitEdits } from '../../store/collection/commitEdits';
import { AccountSync } from '../../store/sync/AccountSync';

const TIME = '2026-01-08T12:00:00.000Z';
const PIN = createPin({ name: 'Harbor Fox' });
const SELLER = { id: 'seller', handle: 'robin', displayName: 'Robin', avatarUrl: null, country: 'US' };
const ADDRESS = {
  name: 'A Buyer',
  line1: '1 Main Street',
  line2: '',
  city: 'Anaheim',
  region: 'CA',
  postalCode: '92802',
  country: 'US',
};
const AMOUNTS = { currency: 'USD', shippingCents: 400, totalCents: 2400 };

const LISTING: ListingDetail = {
  id: 'listing',
  pin: PIN,
  seller: SELLER,
  kind: 'both',
  status: 'active',
  priceCents: 2000,
  currency: 'USD',
  quantity: 1,
  availableQuantity: 1,
  condition: 'new',
  photoUrls: ['/media/photo.jpg'],
  thumbnailUrl: '/media/photo.jpg',
  description: '',
  shipping: { domesticCents: 400, internationalCents: null },
  createdAt: TIME,
  shareUrl: 'https://example.com/share',
  sellerRating: { count: 0, positiveCount: 0 },
  sellerSaleCount: 0,
  cartQuantity: 1,
};

const CART: Cart = {
  destination: 'US',
  lastAddress: ADDRESS,
  groups: [
    {
      ...AMOUNTS,
      seller: SELLER,
      unpaidOrderId: null,
      items: [
        {
          listing: LISTING,
          quantity: 1,
          maxQuantity: 1,
          purchaseQuantity: 1,
          unitCents: 2000,
          previousUnitCents: null,
        },
      ],
    },
  ],
};

const ORDER: Order = {
  ...AMOUNTS,
  id: 'order',
  number: 1001,
  role: 'buyer',
  status: 'pending_payment',
  buyer: { ...SELLER, id: 'buyer' },
  seller: SELLER,
  items: [
    {
      listingId: LISTING.id,
      pinId: PIN.id,
      pinName: PIN.name,
      photoUrl: LISTING.thumbnailUrl,
      condition: 'new',
      quantity: 1,
      unitCents: 2000,
    },
  ],
  payoutCents: null,
  address: ADDRESS,
  paymentUrl: 'https://example.com/pay',
  trackingNote: null,
  isHeld: false,
  settlement: null,
  dueAt: TIME,
  createdAt: TIME,
  paidAt: null,
  shippedAt: null,
  completedAt: null,
  cancelledAt: null,
  refundedAt: null,
  settledAt: null,
};

const RESPONSES: Record<string, unknown> = {
  '/listings': { items: [LISTING], nextCursor: null },
  '/listings/listing': LISTING,
  '/cart': CART,
  '/orders': ORDER,
  '/orders/order': ORDER,
  '/me/seller-settings': { currency: 'USD', canSell: true, shipping: LISTING.shipping },
};

beforeEach(() => jest.useFakeTimers());

async function tapButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openMarket() {
  jest.spyOn(AccountSync.prototype, 'sync').mockResolvedValue(true);
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    const body = RESPONSES[new URL((request as Request).url).pathname];
    if (!body) throw new TypeError('This test has no response for the request.');
    return new Response(JSON.stringify(body));
  });
  const openPage = jest.fn(async () => {});
  const services = createMemoryServices({ browser: { openPage } });
  createSignedInStore([], services).dispatch(
    commitEdits([{ type: 'changeQuantity', pinId: PIN.id, condition: 'new', delta: 1 }], [PIN]),
  );
  render(<App services={services} />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Market' }));
  return { openPage };
}

test('checkout opens the payment page over Order status', async () => {
  const { openPage } = await openMarket();
  await tapButton(/^Harbor Fox, \$20\.00/);
  await tapButton('View in cart');
  await tapButton('Check out with Robin');
  await tapButton('Continue to pay $24.00');

  expect(await screen.findByText('Waiting for payment')).toBeTruthy();
  await waitFor(() => expect(openPage).toHaveBeenCalledWith(ORDER.paymentUrl));
});

test('a listing without a photo is not saved', async () => {
  await openMarket();
  await tapButton('List a pin');
  await tapButton('Harbor Fox, You own 1');
  await tapButton('Save listing');

  expect(await screen.findByText('Add at least one photo.')).toBeTruthy();
});
