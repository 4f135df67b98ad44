import { LIMITS } from '../../api/generatedLimits';
import { createPin } from '../../dev/collectionFixtures';
import type { QueuedMutation } from '../collection/types';
import { takeBatch } from './takeBatch';

test('a batch of the largest board orders fits in a request body', () => {
  const { id } = createPin();
  const edit = {
    type: 'reorderBoard' as const,
    boardId: id,
    pinIds: Array<string>(LIMITS.boardPinCount).fill(id),
  };
  const queued: QueuedMutation = { sequence: 1, isClockCorrected: true, mutation: { id, editedAt: 0, edit } };
  const batch = takeBatch(Array<QueuedMutation>(LIMITS.pushMutationCount).fill(queued));
  expect(batch.length).toBeGreaterThan(0);
  expect(JSON.stringify(batch).length).toBeLessThan(LIMITS.jsonBodyBytes);
});
