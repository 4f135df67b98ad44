// Handles the processor's webhook. An event only says which order to reconcile; its content is not trusted further.
import { WebhookSignatureError } from '../../adapters/payment-processor.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { idSchema } from '../../http/schemas.ts';
import { findOrderRow } from './order-rows.ts';
import { reconcileOrder } from './reconcile-order.ts';

export async function receiveWebhook(dependencies: Dependencies, request: Request): Promise<void> {
  const { paymentProcessor, database, clock } = dependencies;
  const eventOrderId = await paymentProcessor
    .readWebhookOrderId(await request.text(), request.headers, clock.now())
    .catch((error: unknown) => {
      throw error instanceof WebhookSignatureError
        ? new ApiError('webhook_signature_invalid', 'The signature is wrong or too old')
        : error;
    });
  // The processor account may also serve other systems, whose events are acknowledged and ignored.
  const orderId = idSchema.safeParse(eventOrderId).data;
  if (orderId && (await findOrderRow(database, orderId))) await reconcileOrder(dependencies, orderId);
}
