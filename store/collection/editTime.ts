// Edit times on the server's clock, so that a device with a wrong clock neither always wins nor always loses.
import type { CollectionMutation, QueuedMutation, StoredCollection, SyncPosition } from './types';

export function toServerMutation(queued: QueuedMutation, position: SyncPosition): CollectionMutation {
  const { mutation, isClockCorrected } = queued;
  if (isClockCorrected) return mutation;
  return { ...mutation, editedAt: Math.max(0, mutation.editedAt + (position.clockOffsetMs ?? 0)) };
}

/** Returns a time later than every edit that this device has made or received, even if its clock went back. */
export function getNextEditTime({ position, queue }: StoredCollection, deviceTime: number): number {
  const lastQueued = queue.at(-1);
  const lastEditTime = lastQueued ? toServerMutation(lastQueued, position).editedAt : 0;
  return Math.max(deviceTime + (position.clockOffsetMs ?? 0), position.serverTime + 1, lastEditTime + 1);
}
