// The PaymentProcessor on Stripe: Checkout takes the payment, and Connect transfers it to the seller.
import Stripe from 'stripe';
import { type PaymentProcessor, type PaymentState, WebhookSignatureError } from './payment-processor.ts';
import { STRIPE_RULES } from './stripe-rules.ts';

/** For each of two attempts, so that a call fails before the app stops waiting. */
const TIMEOUT_MS = 6_000;

async function findCharge(stripe: Stripe, paymentRef: string) {
  const session = await stripe.checkout.sessions.retrieve(paymentRef, {
    expand: ['payment_intent.latest_charge'],
  });
  const charge = typeof session.payment_intent === 'object' ? session.payment_intent?.latest_charge : null;
  return { session, charge: session.payment_status === 'paid' && typeof charge === 'object' ? charge : null };
}

async function requireCharge(stripe: Stripe, paymentRef: string): Promise<Stripe.Charge> {
  const { charge } = await findCharge(stripe, paymentRef);
  if (!charge) throw new Error(`Checkout session ${paymentRef} is not paid`);
  return charge;
}

async function getPaymentState(stripe: Stripe, paymentRef: string): Promise<PaymentState> {
  const { session, charge } = await findCharge(stripe, paymentRef);
  if (!charge) return session.status === 'expired' ? 'expired' : 'open';
  if (charge.refunded) return 'refunded';
  if (!charge.disputed) return 'paid';
  // `disputed` stays true after the dispute is decided.
  const statuses = (await stripe.disputes.list({ charge: charge.id })).data.map((dispute) => dispute.status);
  if (statuses.includes('lost')) return 'refunded';
  return statuses.every((status) => ['won', 'warning_closed', 'prevented'].includes(status))
    ? 'paid'
    : 'disputed';
}

async function findEventOrderId(stripe: Stripe, event: Stripe.Event): Promise<string | undefined> {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.expired':
    case 'charge.refunded':
      return event.data.object.metadata?.orderId;
    case 'charge.dispute.created':
    case 'charge.dispute.closed': {
      const { charge } = event.data.object;
      return (typeof charge === 'string' ? await stripe.charges.retrieve(charge) : charge).metadata.orderId;
    }
    default:
      return undefined;
  }
}

export function createStripeProcessor(
  settings: {
    apiUrl: string;
    secretKey: string;
    webhookSecret: string;
  },
  timeoutMs = TIMEOUT_MS,
): PaymentProcessor {
  const { hostname, port, protocol } = new URL(settings.apiUrl);
  const stripe = new Stripe(settings.secretKey, {
    host: hostname,
    port: port || undefined,
    protocol: protocol === 'http:' ? 'http' : 'https',
    timeout: timeoutMs,
    maxNetworkRetries: 1,
    telemetry: false,
  });

  return {
    ...STRIPE_RULES,

    async createPayment({ orderId, currency, lines, expiresAt, returnUrl }) {
      const session = await stripe.checkout.sessions.create(
        {
          mode: 'payment',
          origin_context: 'mobile_app',
          allowed_payment_method_types: ['card'],
          line_items: lines.map(({ name, unitCents, quantity }) => ({
            quantity,
            price_data: { currency: currency.toLowerCase(), unit_amount: unitCents, product_data: { name } },
          })),
          metadata: { orderId },
          payment_intent_data: { metadata: { orderId }, transfer_group: orderId },
          expires_at: Math.floor(expiresAt.getTime() / 1000),
          success_url: returnUrl,
          cancel_url: returnUrl,
        },
        { idempotencyKey: `payment:${orderId}` },
      );
      if (!session.url) throw new Error(`Checkout session ${session.id} has no url`);
      return { paymentRef: session.id, paymentUrl: session.url };
    },

    getPaymentState: (paymentRef) => getPaymentState(stripe, paymentRef),

    async expirePayment(paymentRef) {
      try {
        await stripe.checkout.sessions.expire(paymentRef);
        return 'expired';
      } catch (error) {
        // Stripe refuses to expire a session that is no longer open.
        if (error instanceof Stripe.errors.StripeInvalidRequestError)
          return getPaymentState(stripe, paymentRef);
        throw error;
      }
    },

    async refundPayment(paymentRef) {
      const charge = await requireCharge(stripe, paymentRef);
      if (charge.refunded) return;
      await stripe.refunds.create({ charge: charge.id }, { idempotencyKey: `refund:${paymentRef}` });
    },

    async readWebhookOrderId(body, headers, now) {
      const signature = headers.get('Stripe-Signature') ?? '';
      const event = await stripe.webhooks
        .constructEventAsync(body, signature, settings.webhookSecret, undefined, undefined, now.getTime())
        .catch((error: unknown) => {
          throw error instanceof Stripe.errors.StripeSignatureVerificationError
            ? new WebhookSignatureError()
            : error;
        });
      return (await findEventOrderId(stripe, event)) ?? null;
    },

    async createPayoutAccount({ userId, country }) {
      const account = await stripe.accounts.create(
        {
          country,
          metadata: { userId },
          capabilities: { transfers: { requested: true } },
          controller: {
            fees: { payer: 'application' },
            losses: { payments: 'application' },
            stripe_dashboard: { type: 'express' },
          },
        },
        { idempotencyKey: `account:${userId}:${country}` },
      );
      return account.id;
    },

    async createOnboardingUrl(accountRef, returnUrl) {
      const link = await stripe.accountLinks.create({
        account: accountRef,
        type: 'account_onboarding',
        return_url: returnUrl,
        refresh_url: returnUrl,
      });
      return link.url;
    },

    async isPayoutAccountReady(accountRef) {
      return (await stripe.accounts.retrieve(accountRef)).capabilities?.transfers === 'active';
    },

    async transferPayout({ orderId, paymentRef, accountRef, amountCents, currency }) {
      // An idempotency key lasts only 24 hours; the transfer group covers later retries.
      const transfers = await stripe.transfers.list({ transfer_group: orderId, limit: 1 });
      if (transfers.data.length > 0) return;
      const charge = await requireCharge(stripe, paymentRef);
      await stripe.transfers.create(
        {
          amount: amountCents,
          currency: currency.toLowerCase(),
          destination: accountRef,
          source_transaction: charge.id,
          transfer_group: orderId,
        },
        { idempotencyKey: `payout:${orderId}` },
      );
    },
  };
}
