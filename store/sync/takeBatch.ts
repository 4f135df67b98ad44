// Chooses the mutations of the next push: always a prefix of the queue, so a retry repeats the lost request.
import { LIMITS } from '../../api/generatedLimits';
import type { QueuedMutation } from '../collection/types';

/** Keeps a request of board orders well under the server's limit on JSON bodies. */
const MAX_BATCH_PIN_ID_COUNT = 5_000;

export function takeBatch(queue: readonly QueuedMutation[]): QueuedMutation[] {
  const batch: QueuedMutation[] = [];
  let pinIdCount = 0;
  for (const queued of queue.slice(0, LIMITS.pushMutationCount)) {
    const { edit } = queued.mutation;
    pinIdCount += 'pinIds' in edit ? edit.pinIds.length : 1;
    if (batch.length > 0 && pinIdCount > MAX_BATCH_PIN_ID_COUNT) break;
    batch.push(queued);
  }
  return batch;
}
