// A PaymentProcessor that moves no money, with controls that stand in for a buyer and a seller at the processor.
import { createHmac, randomBytes } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import {
  type PaymentProcessor,
  type PaymentState,
  WebhookSignatureError,
} from '../../src/adapters/payment-processor.ts';
import { STRIPE_RULES } from '../../src/adapters/stripe-rules.ts';
import type { Database } from '../../src/db/database.ts';
import { requireFound } from '../../src/http/errors.ts';
import { createLedgerTables, fakeAccounts, fakePayments, fakeTransfers } from './fake-ledger.ts';

const SIGNATURE_HEADER = 'Fake-Signature';

export const getFakePaymentRef = (orderId: string) => `payment-${orderId}`;
export const getFakeAccountRef = (userId: string) => `account-${userId}`;

/** `publicUrl` is where a browser reaches the pages, and `serverUrl` is where webhooks go. */
export async function createFakeProcessor(database: Database, publicUrl: string, serverUrl: string) {
  await createLedgerTables(database);
  const webhookSecret = randomBytes(32);
  const signBody = (body: string) => createHmac('sha256', webhookSecret).update(body).digest('hex');

  async function getPayment(paymentRef: string) {
    const [payment] = await database
      .select()
      .from(fakePayments)
      .where(eq(fakePayments.paymentRef, paymentRef));
    return requireFound(payment, `Payment ${paymentRef}`);
  }

  /** Changes the state only if it is `from`, and returns the resulting state. */
  async function changeState(
    paymentRef: string,
    from: PaymentState,
    to: PaymentState,
  ): Promise<PaymentState> {
    await database
      .update(fakePayments)
      .set({ state: to })
      .where(and(eq(fakePayments.paymentRef, paymentRef), eq(fakePayments.state, from)));
    return (await getPayment(paymentRef)).state;
  }

  async function isPayoutAccountReady(accountRef: string): Promise<boolean> {
    return (
      (await database.$count(
        fakeAccounts,
        and(eq(fakeAccounts.accountRef, accountRef), eq(fakeAccounts.isReady, true)),
      )) > 0
    );
  }

  function createWebhook(orderId: string) {
    const body = JSON.stringify({ orderId });
    return { body, headers: new Headers({ [SIGNATURE_HEADER]: signBody(body) }) };
  }

  const processor: PaymentProcessor = {
    ...STRIPE_RULES,
    isPayoutAccountReady,
    async createPayment({ expiresAt, ...request }) {
      const paymentRef = getFakePaymentRef(request.orderId);
      await database
        .insert(fakePayments)
        .values({ paymentRef, state: 'open', request })
        .onConflictDoNothing();
      return { paymentRef, paymentUrl: `${publicUrl}/dev/payments/${paymentRef}` };
    },
    getPaymentState: async (paymentRef) => (await getPayment(paymentRef)).state,
    expirePayment: (paymentRef) => changeState(paymentRef, 'open', 'expired'),
    async refundPayment(paymentRef) {
      const state = await changeState(paymentRef, 'paid', 'refunded');
      if (state !== 'refunded')
        throw new Error(`Payment ${paymentRef} with state ${state} cannot be refunded`);
    },
    readWebhookOrderId(body, headers) {
      if (headers.get(SIGNATURE_HEADER) !== signBody(body))
        return Promise.reject(new WebhookSignatureError());
      return Promise.resolve((JSON.parse(body) as { orderId: string }).orderId);
    },
    async createPayoutAccount({ userId }) {
      const accountRef = getFakeAccountRef(userId);
      await database.insert(fakeAccounts).values({ accountRef, isReady: false }).onConflictDoNothing();
      return accountRef;
    },
    createOnboardingUrl: (accountRef) => Promise.resolve(`${publicUrl}/dev/payout-accounts/${accountRef}`),
    async transferPayout({ orderId, accountRef, amountCents }) {
      if (!(await isPayoutAccountReady(accountRef)))
        throw new Error(`Account ${accountRef} cannot receive transfers`);
      await database.insert(fakeTransfers).values({ orderId, amountCents }).onConflictDoNothing();
    },
  };

  return {
    processor,
    getPayment,
    changeState,
    createWebhook,
    sendWebhook: (orderId: string) =>
      fetch(`${serverUrl}/webhooks/payments`, { method: 'POST', ...createWebhook(orderId) }),
    completeOnboarding: async (accountRef: string): Promise<void> => {
      await database
        .update(fakeAccounts)
        .set({ isReady: true })
        .where(eq(fakeAccounts.accountRef, accountRef));
    },
    listTransferAmounts: async (orderId: string): Promise<number[]> => {
      const rows = await database.select().from(fakeTransfers).where(eq(fakeTransfers.orderId, orderId));
      return rows.map((row) => row.amountCents);
    },
  };
}

export type FakeProcessor = Awaited<ReturnType<typeof createFakeProcessor>>;
