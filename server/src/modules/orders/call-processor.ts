// Reports any failure of the payment processor as payment_unavailable. Never call it inside a transaction.
import type { PaymentProcessor } from '../../adapters/payment-processor.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';

export async function callProcessor<Result>(
  { paymentProcessor, logger }: Dependencies,
  call: (processor: PaymentProcessor) => Promise<Result>,
): Promise<Result> {
  try {
    return await call(paymentProcessor);
  } catch (error) {
    logger.error({ error }, 'Payment processor call failed');
    throw new ApiError('payment_unavailable', 'The payment processor did not accept the request');
  }
}
