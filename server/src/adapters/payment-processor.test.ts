// One contract for every PaymentProcessor, and what is particular to Stripe.
import { randomUUID } from 'node:crypto';
import Stripe from 'stripe';
import { afterAll, describe, expect, test } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../clock.ts';
import { startTestServer } from '../testing/test-server.ts';
import { type PaymentProcessor, WebhookSignatureError } from './payment-processor.ts';
import { createStripeProcessor } from './stripe-processor.ts';
import { startStripeMock } from './testing/stripe-mock.ts';

const WEBHOOK_SECRET = 'whsec_test';
const { fakeProcessor } = await startTestServer();
const stripeMock = await startStripeMock();
const stripeProcessor = createStripeProcessor({
  apiUrl: stripeMock.url,
  secretKey: 'sk_test_mock',
  webhookSecret: WEBHOOK_SECRET,
});
afterAll(stripeMock.close);

function signStripeEvent(type: string, object: object) {
  const body = JSON.stringify({ object: 'event', type, data: { object } });
  const signature = Stripe.webhooks.generateTestHeaderString({ payload: body, secret: WEBHOOK_SECRET });
  return { body, headers: new Headers({ 'Stripe-Signature': signature }) };
}

async function createPayment(processor: PaymentProcessor, orderId = randomUUID()) {
  const lines = [{ name: 'Fox', unitCents: 1_250, quantity: 2 }];
  const expiresAt = addMilliseconds(new Date(), 60 * MINUTE_MS);
  return {
    orderId,
    ...(await processor.createPayment({
      orderId,
      currency: 'USD',
      lines,
      expiresAt,
      returnUrl: 'https://example.com/return',
    })),
  };
}

describe.each([
  {
    name: 'Stripe',
    processor: stripeProcessor,
    pay: (paymentRef: string): Promise<unknown> => Promise.resolve(stripeMock.paySession(paymentRef)),
    completeOnboarding: (accountRef: string) => Promise.resolve(void stripeMock.activateAccount(accountRef)),
    createWebhook: (orderId: string) =>
      signStripeEvent('checkout.session.completed', { metadata: { orderId } }),
    expireIdempotencyKeys: stripeMock.expireIdempotencyKeys,
    listTransferAmounts: (orderId: string) =>
      Promise.resolve(
        stripeMock.transfers
          .filter((transfer) => transfer.transfer_group === orderId)
          .map(({ amount }) => Number(amount)),
      ),
  },
  {
    name: 'the fake',
    ...fakeProcessor,
    pay: (paymentRef: string) => fakeProcessor.changeState(paymentRef, 'open', 'paid'),
    expireIdempotencyKeys: () => {},
  },
])(
  '$name',
  ({ processor, pay, completeOnboarding, createWebhook, expireIdempotencyKeys, listTransferAmounts }) => {
    test('an order has one payment', async () => {
      const payment = await createPayment(processor);
      expect(await createPayment(processor, payment.orderId)).toEqual(payment);
    });

    test('a payment is open until it is paid', async () => {
      const { paymentRef } = await createPayment(processor);
      expect(await processor.getPaymentState(paymentRef)).toBe('open');
      await pay(paymentRef);
      expect(await processor.getPaymentState(paymentRef)).toBe('paid');
    });

    test('expiring can be repeated', async () => {
      const { paymentRef } = await createPayment(processor);
      expect([await processor.expirePayment(paymentRef), await processor.expirePayment(paymentRef)]).toEqual([
        'expired',
        'expired',
      ]);
    });

    test('expiring a paid payment reports it as paid', async () => {
      const { paymentRef } = await createPayment(processor);
      await pay(paymentRef);
      expect(await processor.expirePayment(paymentRef)).toBe('paid');
    });

    test('refunding can be repeated, even days later', async () => {
      const { paymentRef } = await createPayment(processor);
      await pay(paymentRef);
      await processor.refundPayment(paymentRef);
      expireIdempotencyKeys();
      await processor.refundPayment(paymentRef);
      expect(await processor.getPaymentState(paymentRef)).toBe('refunded');
    });

    test('an unpaid payment cannot be refunded', async () => {
      await expect(processor.refundPayment((await createPayment(processor)).paymentRef)).rejects.toThrow();
    });

    test('a signed webhook names its order', async () => {
      const { body, headers } = createWebhook('order-1');
      expect(await processor.readWebhookOrderId(body, headers, new Date())).toBe('order-1');
    });

    test('an altered webhook is refused', async () => {
      const { body, headers } = createWebhook('order-1');
      await expect(
        processor.readWebhookOrderId(body.replace('order-1', 'order-2'), headers, new Date()),
      ).rejects.toThrow(WebhookSignatureError);
    });

    test('a payout account is ready only after onboarding', async () => {
      const accountRef = await processor.createPayoutAccount({ userId: randomUUID(), country: 'US' });
      expect(await processor.createOnboardingUrl(accountRef, 'https://example.com/return')).toContain(
        accountRef,
      );
      expect(await processor.isPayoutAccountReady(accountRef)).toBe(false);
      await completeOnboarding(accountRef);
      expect(await processor.isPayoutAccountReady(accountRef)).toBe(true);
    });

    test('an order is paid out once, even when retried days later', async () => {
      const { orderId, paymentRef } = await createPayment(processor);
      const accountRef = await processor.createPayoutAccount({ userId: randomUUID(), country: 'US' });
      await Promise.all([pay(paymentRef), completeOnboarding(accountRef)]);
      const payout = { orderId, paymentRef, accountRef, amountCents: 2_400, currency: 'USD' };
      await processor.transferPayout(payout);
      expireIdempotencyKeys();
      await processor.transferPayout(payout);
      expect(await listTransferAmounts(orderId)).toEqual([2_400]);
    });
  },
);

describe('Stripe only', () => {
  test("a session carries the order's amounts", async () => {
    const { paymentRef } = await createPayment(stripeProcessor);
    expect(stripeMock.sessions.get(paymentRef)?.parameters).toMatchObject({
      'line_items[0][price_data][currency]': 'usd',
      'line_items[0][price_data][unit_amount]': '1250',
      'line_items[0][quantity]': '2',
    });
  });

  test.each([
    ['needs_response', 'disputed'],
    ['won', 'paid'],
    ['lost', 'refunded'],
  ])('a dispute with status %s makes the payment %s', async (disputeStatus, expectedState) => {
    const { paymentRef } = await createPayment(stripeProcessor);
    Object.assign(stripeMock.paySession(paymentRef), { disputed: true, disputeStatus });
    expect(await stripeProcessor.getPaymentState(paymentRef)).toBe(expectedState);
  });

  test('a dispute event names the order of its charge', async () => {
    const { orderId, paymentRef } = await createPayment(stripeProcessor);
    const { body, headers } = signStripeEvent('charge.dispute.created', {
      charge: stripeMock.paySession(paymentRef).id,
    });
    expect(await stripeProcessor.readWebhookOrderId(body, headers, new Date())).toBe(orderId);
  });

  test('a webhook older than five minutes is refused', async () => {
    const { body, headers } = signStripeEvent('charge.refunded', {});
    const later = addMilliseconds(new Date(), 6 * MINUTE_MS);
    await expect(stripeProcessor.readWebhookOrderId(body, headers, later)).rejects.toThrow(
      WebhookSignatureError,
    );
  });
});
