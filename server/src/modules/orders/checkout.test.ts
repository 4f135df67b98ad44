import { expect, test, vi } from 'vitest';
import { createCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Cart } from '../cart/schemas.ts';
import { ADDRESS, createMarketFixtures } from './testing/market-fixtures.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { createListing, createBuyer, createOrder } = createMarketFixtures(server);

test('an order charges its items and one shipping fee', async () => {
  const first = await createListing();
  const buyer = await createBuyer([first, await createListing({ seller: first.seller, priceCents: 550 })]);
  expect((await buyer.checkOut()).body).toMatchObject({
    status: 'pending_payment',
    shippingCents: 400,
    totalCents: 2_950,
  });
});

test('50 buyers for one unit give one order, and the others are told', async () => {
  const listing = await createListing();
  const buyers = await Promise.all(Array.from({ length: 50 }, () => createBuyer([listing])));
  const responses = await Promise.all(buyers.map((buyer) => buyer.checkOut()));
  expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
  expect(responses.filter((response) => response.error?.code === 'stock_unavailable')).toHaveLength(49);
  expect(await listing.load()).toMatchObject({ status: 'active', availableQuantity: 0 });
});

test('carts in opposite order do not deadlock', async () => {
  const first = await createListing({ quantity: 10 });
  const second = await createListing({ seller: first.seller, quantity: 10 });
  const buyers = [];
  for (let index = 0; index < 10; index++) {
    const buyer = await createBuyer([index % 2 ? first : second]);
    server.clock.advance(1);
    buyers.push(await createBuyer([index % 2 ? second : first], buyer));
  }
  const responses = await Promise.all(buyers.map((buyer) => buyer.checkOut()));
  expect(responses.map((response) => response.status)).toEqual(Array(10).fill(200));
});

test('two collectors buying from each other at once do not deadlock', async () => {
  const [first, second] = [await createListing(), await createListing()];
  const buyers = [await createBuyer([first], second.seller), await createBuyer([second], first.seller)];
  const responses = await Promise.all(buyers.map((buyer) => buyer.checkOut()));
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

test('a double tap creates one order', async () => {
  const listing = await createListing({ quantity: 2 });
  const buyer = await createBuyer([listing]);
  const [first, second] = await Promise.all([buyer.checkOut(), buyer.checkOut()]);
  expect([first.status, second.body.id]).toEqual([200, first.body.id]);
  expect((await listing.load()).availableQuantity).toBe(1);
});

test("a buyer's own reservation of the last unit does not block them", async () => {
  const order = await createOrder('pending_payment');
  expect((await order.buyer.checkOut()).body.id).toBe(order.id);
});

test('a different checkout with the same seller waits for the unpaid order', async () => {
  const { buyer } = await createOrder('pending_payment');
  expect((await buyer.checkOut({ address: { ...ADDRESS, line2: 'Unit 2' } })).error?.code).toBe(
    'unpaid_order_exists',
  );
});

test('a changed price is returned for confirmation and reserves nothing', async () => {
  const listing = await createListing();
  const buyer = await createBuyer([listing]);
  await listing.seller.put(listing.path, { ...listing.input, priceCents: 2_500 });
  expect((await buyer.checkOut()).error).toMatchObject({ code: 'total_changed', totalCents: 2_900 });
  expect((await listing.load()).availableQuantity).toBe(1);
});

test('the cart explains a changed price and reduced stock', async () => {
  const listing = await createListing({ quantity: 3 });
  const buyer = await createCollector(server);
  await buyer.put(`/cart/items/${listing.id}`, { quantity: 3 });
  await listing.seller.put(listing.path, { ...listing.input, priceCents: 1_500, quantity: 2 });
  expect((await buyer.get<Cart>('/cart')).body.groups).toMatchObject([
    {
      totalCents: 3_400,
      items: [{ quantity: 3, purchaseQuantity: 2, unitCents: 1_500, previousUnitCents: 2_000 }],
    },
  ]);
});

test('the cart remembers the last address', async () => {
  const { buyer } = await createOrder('paid');
  expect((await buyer.get<Cart>('/cart')).body).toMatchObject({ groups: [], lastAddress: ADDRESS });
});

test('a trade-only listing cannot go in the cart', async () => {
  const { id } = await createListing({ kind: 'trade', priceCents: null });
  const buyer = await createCollector(server);
  expect((await buyer.put(`/cart/items/${id}`, { quantity: 1 })).error?.code).toBe('listing_not_purchasable');
});

test('my own listing cannot go in the cart', async () => {
  const { id, seller } = await createListing();
  expect((await seller.put(`/cart/items/${id}`, { quantity: 1 })).error?.code).toBe(
    'listing_not_purchasable',
  );
});

test.each([
  ['a country that the seller does not ship to', { country: 'FR' }, 'shipping_unavailable'],
  ['a malformed postal code', { postalCode: '928' }, 'validation_failed'],
  ['no state', { region: ' ' }, 'validation_failed'],
])('an address with %s is refused', async (_, changes, code) => {
  const buyer = await createBuyer([await createListing()]);
  expect((await buyer.checkOut({ address: { ...ADDRESS, ...changes } })).error?.code).toBe(code);
});

test("a total below the processor's minimum is refused", async () => {
  const listing = await createListing({ priceCents: 49 });
  await listing.seller.put('/me/shipping', { domesticCents: 0, internationalCents: null });
  expect((await (await createBuyer([listing])).checkOut()).error?.code).toBe('total_too_low');
});

test('a sixth unpaid order is refused', async () => {
  const buyer = await createCollector(server);
  for (let orderCount = 0; orderCount < 5; orderCount++)
    await createOrder('pending_payment', undefined, buyer);
  expect((await (await createBuyer([await createListing()], buyer)).checkOut()).error?.code).toBe(
    'unpaid_order_limit',
  );
});

test('a processor failure at checkout releases the units', async () => {
  const listing = await createListing();
  vi.spyOn(server.dependencies.paymentProcessor, 'createPayment').mockRejectedValueOnce(new Error('Timeout'));
  expect((await (await createBuyer([listing])).checkOut()).error?.code).toBe('payment_unavailable');
  expect((await listing.load()).availableQuantity).toBe(1);
});
