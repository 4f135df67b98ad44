import { afterEach, expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../clock.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { createMarketFixtures } from './testing/market-fixtures.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { createListing, createOrder } = createMarketFixtures(server);
const { changeState, sendWebhook, listTransferAmounts, processor } = server.fakeProcessor;

afterEach(() => vi.restoreAllMocks());

test('payment takes the last unit and sells the listing', async () => {
  const { listing, load } = await createOrder('paid');
  expect((await load()).status).toBe('paid');
  expect(await listing.load()).toMatchObject({ status: 'sold', quantity: 0 });
  expect(await listing.getOwnedQuantity()).toBe(0);
});

test('a webhook repeated in parallel changes stock once', async () => {
  const order = await createOrder('pending_payment', await createListing({ quantity: 3 }));
  await changeState(order.paymentRef, 'open', 'paid');
  const responses = await Promise.all(Array.from({ length: 10 }, () => sendWebhook(order.id)));
  expect(responses.map((response) => response.status)).toEqual(Array(10).fill(204));
  expect(await order.listing.getOwnedQuantity()).toBe(2);
});

test('paid, refunded, then paid again leaves the order refunded and the unit returned once', async () => {
  const order = await createOrder('paid');
  await changeState(order.paymentRef, 'paid', 'refunded');
  await sendWebhook(order.id);
  vi.spyOn(processor, 'getPaymentState').mockResolvedValueOnce('paid');
  await sendWebhook(order.id);
  expect((await order.load()).status).toBe('refunded');
  expect(await order.listing.getOwnedQuantity()).toBe(1);
});

test('a refund event that arrives before the payment event ends refunded', async () => {
  const order = await createOrder('pending_payment');
  await changeState(order.paymentRef, 'open', 'refunded');
  await sendWebhook(order.id);
  await sendWebhook(order.id);
  expect((await order.load()).status).toBe('refunded');
  expect(await order.listing.getOwnedQuantity()).toBe(1);
});

test('a webhook with a wrong signature is refused', async () => {
  const { id } = await createOrder('pending_payment');
  expect((await server.guest.post('/webhooks/payments', { orderId: id })).error?.code).toBe(
    'webhook_signature_invalid',
  );
});

test('an order is paid for its buyer even if the webhook is late', async () => {
  const order = await createOrder('pending_payment');
  await changeState(order.paymentRef, 'open', 'paid');
  expect((await order.load()).status).toBe('paid');
});

test.each([
  [29, 0],
  [30, 1],
])('after %i unpaid minutes, %i units are available', async (minutes, availableQuantity) => {
  const { listing } = await createOrder('pending_payment');
  server.clock.advance(minutes * MINUTE_MS);
  await server.runDueJobs();
  expect((await listing.load()).availableQuantity).toBe(availableQuantity);
});

test('stock stays reserved while the payment page cannot be closed', async () => {
  const { listing } = await createOrder('pending_payment');
  vi.spyOn(processor, 'expirePayment').mockRejectedValue(new Error('Timeout'));
  server.clock.advance(31 * MINUTE_MS);
  await server.runDueJobs();
  expect((await listing.load()).availableQuantity).toBe(0);
});

test('a payment at minute 31, after another buyer took the unit, is refunded', async () => {
  const late = await createOrder('pending_payment');
  server.clock.advance(31 * MINUTE_MS);
  await server.runDueJobs();
  const other = await createOrder('paid', late.listing);
  await changeState(late.paymentRef, 'expired', 'paid');
  await sendWebhook(late.id);
  await server.runDueJobs();
  expect([(await late.load()).status, await late.getPaymentState()]).toEqual(['cancelled', 'refunded']);
  expect([(await other.load()).status, await late.listing.getOwnedQuantity()]).toEqual(['paid', 0]);
});

test('a payment racing expiry is never lost', async () => {
  const orders = await Promise.all(Array.from({ length: 12 }, () => createOrder('pending_payment')));
  server.clock.advance(30 * MINUTE_MS);
  await Promise.all([
    server.runDueJobs(),
    ...orders.map(async (order, index) => {
      if (index % 2) await order.listing.load();
      await Promise.all([changeState(order.paymentRef, 'open', 'paid'), sendWebhook(order.id)]);
    }),
  ]);
  for (const order of orders) {
    const outcome = [
      await order.getPaymentState(),
      (await order.load()).status,
      await order.listing.getOwnedQuantity(),
    ];
    expect([
      ['paid', 'paid', 0],
      ['expired', 'cancelled', 1],
    ]).toContainEqual(outcome);
  }
});

test('cancelling closes the payment page and releases the unit', async () => {
  const order = await createOrder('pending_payment');
  await order.buyer.post(`${order.path}/cancellation`);
  expect(await order.getPaymentState()).toBe('expired');
  expect((await order.listing.load()).availableQuantity).toBe(1);
});

test('cancelling after an unreported payment leaves the order paid', async () => {
  const order = await createOrder('pending_payment');
  await changeState(order.paymentRef, 'open', 'paid');
  expect((await order.buyer.post(`${order.path}/cancellation`)).error?.code).toBe('invalid_transition');
  expect((await order.load()).status).toBe('paid');
});

test('a chargeback pauses automatic completion', async () => {
  const order = await createOrder('shipped');
  await changeState(order.paymentRef, 'paid', 'disputed');
  await sendWebhook(order.id);
  server.clock.advance(22 * DAY_MS);
  await server.runDueJobs();
  expect(await order.load()).toMatchObject({ status: 'shipped', isHeld: true, dueAt: null });
});

test('an order refunded at the processor is not also paid out', async () => {
  const order = await createOrder('shipped');
  await changeState(order.paymentRef, 'paid', 'refunded');
  await order.buyer.post(`${order.path}/completion`);
  await server.runDueJobs();
  expect(await listTransferAmounts(order.id)).toEqual([]);
});
