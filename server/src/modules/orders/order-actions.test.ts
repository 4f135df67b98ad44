import { describe, expect, test, vi } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import { createCollector, createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { getPin } from '../catalog/load-pins.ts';
import { saveMarketValues } from '../catalog/market-values.ts';
import { changeQuantity } from '../sync/testing/sync-client.ts';
import type { Order, Payouts } from './schemas.ts';
import { ADDRESS, createMarketFixtures } from './testing/market-fixtures.ts';

const server = await startTestServer({ PLATFORM_FEE_BASIS_POINTS: '500', LOG_LEVEL: 'silent' });
const { createSeller, createListing, createOrder } = createMarketFixtures(server);
const { listTransferAmounts } = server.fakeProcessor;

test('completion pays the seller the total less the fee', async () => {
  const { id, path, buyer, seller } = await createOrder('shipped');
  expect((await seller.get<Payouts>('/me/payouts')).body).toMatchObject({
    pendingCents: 2_280,
    paidOutCents: 0,
  });
  await buyer.post(`${path}/completion`);
  await server.runDueJobs();
  expect(await listTransferAmounts(id)).toEqual([2_280]);
  expect((await seller.get<Payouts>('/me/payouts')).body).toMatchObject({
    pendingCents: 0,
    paidOutCents: 2_280,
  });
});

test.each([
  ['paid', 13, 'paid'],
  ['paid', 14, 'refunded'],
  ['shipped', 20, 'shipped'],
  ['shipped', 21, 'completed'],
] as const)('a %s order after %i days is %s', async (status, days, expectedStatus) => {
  const order = await createOrder(status);
  server.clock.advance(days * DAY_MS);
  await server.runDueJobs();
  expect((await order.load()).status).toBe(expectedStatus);
});

test('a refund racing completion ends refunded or paid out, never both', async () => {
  const orders = await Promise.all(Array.from({ length: 8 }, () => createOrder('shipped')));
  await Promise.all(
    orders.flatMap(({ path, buyer, seller }, index) => {
      const actions = [() => seller.post(`${path}/refund`), () => buyer.post(`${path}/completion`)];
      return [...(index % 2 ? actions : actions.toReversed()), ...actions].map((action) => action());
    }),
  );
  await Promise.all([server.runDueJobs(), server.runDueJobs()]);
  for (const order of orders) {
    const outcome = [
      (await order.load()).status,
      await order.getPaymentState(),
      await listTransferAmounts(order.id),
      await order.listing.getOwnedQuantity(),
    ];
    expect([
      ['refunded', 'refunded', [], 1],
      ['completed', 'paid', [2_280], 0],
    ]).toContainEqual(outcome);
  }
});

test('a refund that the processor fails is retried', async () => {
  const order = await createOrder('paid');
  const refundSpy = vi
    .spyOn(server.dependencies.paymentProcessor, 'refundPayment')
    .mockRejectedValue(new Error('Timeout'));
  await order.seller.post(`${order.path}/refund`);
  await server.runDueJobs();
  expect(await order.getPaymentState()).toBe('paid');
  refundSpy.mockRestore();
  await server.runDueJobs();
  expect(await order.getPaymentState()).toBe('refunded');
});

test('shipping requires a payout account', async () => {
  const listing = await createListing({ seller: await createSeller({ hasPayoutAccount: false }) });
  const { path, seller } = await createOrder('paid', listing);
  expect((await seller.put(`${path}/shipment`, { trackingNote: '' })).error?.code).toBe(
    'payout_account_required',
  );
});

test('the buyer and the seller each get one email about a payment', async () => {
  const { buyer, seller } = await createOrder('paid');
  await server.runDueJobs();
  const listTexts = (email: string | null) =>
    server.sentEmails.filter(({ to }) => to === email).map(({ text }) => text);
  expect(listTexts(buyer.email)).toEqual([expect.stringMatching(/Your receipt[^]*Total: \$24\.00/)]);
  expect(listTexts(seller.email)).toEqual([expect.stringContaining('You made a sale')]);
});

describe('access', () => {
  test('the seller sees nothing of an unpaid order', async () => {
    const { path, seller } = await createOrder('pending_payment');
    expect((await seller.get(path)).error?.code).toBe('not_found');
  });

  test('only the parties see a paid order and its address', async () => {
    const { path, seller } = await createOrder('paid');
    expect((await seller.get<Order>(path)).body.address).toEqual(ADDRESS);
    expect((await (await createCollector(server)).get(path)).error?.code).toBe('not_found');
  });

  test.each([
    ['buyer', 'refund'],
    ['seller', 'completion'],
  ] as const)('the %s cannot request the %s', async (role, action) => {
    const order = await createOrder('shipped');
    expect((await order[role].post(`${order.path}/${action}`)).error?.code).toBe('not_found');
  });

  test('a moderator can refund', async () => {
    const order = await createOrder('shipped');
    await (await createCollector(server, { role: 'moderator' })).post(`${order.path}/refund`);
    expect((await order.load()).status).toBe('refunded');
  });
});

describe("the seller's collection", () => {
  test('selling the only unit takes it out of For trade', async () => {
    const listing = await createListing();
    await listing.seller.push([
      { type: 'setTradeQuantity', pinId: listing.pinId, condition: 'new', tradeQuantity: 1 },
    ]);
    await createOrder('paid', listing);
    expect((await listing.seller.getRow(listing.pinId))?.tradeQuantity ?? 0).toBe(0);
  });

  test('owning 3 and tapping + offline while one sells ends at 3', async () => {
    const listing = await createListing({ quantity: 3 });
    server.clock.advance(60_000);
    await createOrder('paid', listing);
    await listing.seller.push([changeQuantity(listing.pinId, 1)], 30_000);
    expect(await listing.getOwnedQuantity()).toBe(3);
  });

  test('a reserved unit cannot be removed', async () => {
    const { listing } = await createOrder('pending_payment');
    expect(await listing.seller.push([changeQuantity(listing.pinId, -1)])).toEqual(['units_reserved']);
  });
});

describe('market value', () => {
  const IMPORTED_VALUE = {
    medianCents: 9_900,
    lowCents: 9_900,
    highCents: 9_900,
    currency: 'USD',
    sampleCount: 7,
  };

  async function sellAtPrices(pinId: string, prices: number[]) {
    const orders = [];
    for (const priceCents of prices)
      orders.push(await createOrder('paid', await createListing({ pinId, priceCents })));
    return orders;
  }

  async function getValue(pinId: string) {
    await server.runDueJobs();
    return (await getPin(server.database, pinId)).marketValue;
  }

  test('an imported value stands until there are three sales', async () => {
    const { id: pinId } = await createPin(server);
    await server.database.transaction((transaction) =>
      saveMarketValues(transaction, 'import', [{ pinId, value: IMPORTED_VALUE }], server.clock.now()),
    );
    await sellAtPrices(pinId, [1_000, 5_000]);
    expect(await getValue(pinId)).toEqual(IMPORTED_VALUE);
    await sellAtPrices(pinId, [1_200]);
    expect(await getValue(pinId)).toEqual({
      medianCents: 1_200,
      lowCents: 1_000,
      highCents: 5_000,
      currency: 'USD',
      sampleCount: 3,
    });
  });

  test('repeated sales between the same two collectors count once', async () => {
    const { listing, buyer } = await createOrder('paid', await createListing({ quantity: 2 }));
    await createOrder('paid', listing, buyer);
    expect((await getValue(listing.pinId))?.sampleCount).toBe(1);
  });

  test('a refunded sale does not count', async () => {
    const { listing, path, seller } = await createOrder('paid');
    await server.runDueJobs();
    await seller.post(`${path}/refund`);
    expect(await getValue(listing.pinId)).toBeNull();
  });

  test('a sale stops counting after 24 months', async () => {
    const { listing } = await createOrder('shipped');
    expect(await getValue(listing.pinId)).not.toBeNull();
    server.clock.advance(732 * DAY_MS);
    expect(await getValue(listing.pinId)).toBeNull();
  });
});
