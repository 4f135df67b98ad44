// What the market needs from a card processor. Every method may be repeated safely.

/** `disputed`: paid, with an undecided chargeback. A lost chargeback counts as `refunded`. */
export type PaymentState = 'open' | 'expired' | 'paid' | 'disputed' | 'refunded';

export interface PaymentRequest {
  orderId: string;
  currency: string;
  lines: { name: string; unitCents: number; quantity: number }[];
  expiresAt: Date;
  /** Where the payment page sends the buyer, whether or not they paid. */
  returnUrl: string;
}

export interface PayoutRequest {
  orderId: string;
  paymentRef: string;
  accountRef: string;
  amountCents: number;
  currency: string;
}

export class WebhookSignatureError extends Error {}

export interface PaymentProcessor {
  getChargeLimits(currency: string): { minimumCents: number; maximumCents: number };
  supportsPayoutCountry(country: string): boolean;

  /** Returns the same payment for the same `orderId`. */
  createPayment(request: PaymentRequest): Promise<{ paymentRef: string; paymentUrl: string }>;
  getPaymentState(paymentRef: string): Promise<PaymentState>;
  /** Closes the payment page if it is still open, and returns the resulting state. */
  expirePayment(paymentRef: string): Promise<PaymentState>;
  refundPayment(paymentRef: string): Promise<void>;
  /** Returns the order that the event concerns, if any. Throws WebhookSignatureError. */
  readWebhookOrderId(body: string, headers: Headers, now: Date): Promise<string | null>;

  createPayoutAccount(seller: { userId: string; country: string }): Promise<string>;
  createOnboardingUrl(accountRef: string, returnUrl: string): Promise<string>;
  isPayoutAccountReady(accountRef: string): Promise<boolean>;
  transferPayout(request: PayoutRequest): Promise<void>;
}
