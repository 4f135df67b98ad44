// The collection's actions and reducer. Immer is bypassed: it would traverse and freeze every restored pin.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { CollectionChanges, PullResult, PushResult } from '../../api/generated';
import { ShardedMapDraft, type ShardedMap } from '../../utils/shardedMap';
import { applyMutations } from './applyMutations';
import type { CollectionData, CollectionState, Pin, QueuedMutation, StoredCollection } from './types';

const EMPTY_DATA: CollectionData = { entries: {}, boards: {} };

export const EMPTY_COLLECTION: StoredCollection = {
  position: { cursor: null, isComplete: false, clockOffsetMs: null, serverTime: 0 },
  confirmed: EMPTY_DATA,
  pins: {},
  queue: [],
};

const INITIAL_STATE: CollectionState = { ...EMPTY_COLLECTION, accountId: null, current: EMPTY_DATA };

export const collectionOpened = createAction<{ accountId: string; stored: StoredCollection }>(
  'collection/opened',
);
export const collectionClosed = createAction('collection/closed');
export const mutationsQueued = createAction<QueuedMutation[]>('collection/mutationsQueued');
export const mutationDiscarded = createAction<string>('collection/mutationDiscarded');
export const clockMeasured = createAction<{ serverTime: number; deviceTime: number }>(
  'collection/clockMeasured',
);
export const pushReceived = createAction<PushResult>('collection/pushReceived');
export const pullReceived = createAction<PullResult>('collection/pullReceived');

/** Keeps the identity of a pin that is unchanged, so that its tiles do not render again. */
function mergePins(pins: ShardedMap<Pin>, receivedPins: readonly Pin[]): ShardedMap<Pin> {
  const draft = new ShardedMapDraft(pins);
  for (const pin of receivedPins) {
    const cachedPin = draft.get(pin.id);
    if (!cachedPin || JSON.stringify(cachedPin) !== JSON.stringify(pin)) draft.set(pin.id, pin);
  }
  return draft.finish();
}

function mergeQueuedPins(pins: ShardedMap<Pin>, queue: readonly QueuedMutation[]): ShardedMap<Pin> {
  const draft = new ShardedMapDraft(pins);
  for (const { pin } of queue) if (pin && !draft.get(pin.id)) draft.set(pin.id, pin);
  return draft.finish();
}

function mergeChanges(data: CollectionData, changes: CollectionChanges): CollectionData {
  const entries = new ShardedMapDraft(data.entries);
  const boards = new ShardedMapDraft(data.boards);
  for (const entry of changes.entries) entries.set(entry.pinId, entry);
  for (const board of changes.boards) boards.set(board.id, board);
  for (const boardId of changes.deletedBoardIds) boards.delete(boardId);
  return { entries: entries.finish(), boards: boards.finish() };
}

function applyQueue(data: CollectionData, queue: readonly QueuedMutation[]): CollectionData {
  const mutations = queue.map(({ mutation }) => mutation);
  return applyMutations(data, mutations);
}

/** Recomputes `current` from `confirmed` and `queue`, which also rolls back whatever left the queue unapplied. */
function rebaseQueue(state: Omit<CollectionState, 'current'>): CollectionState {
  return {
    ...state,
    pins: mergeQueuedPins(state.pins, state.queue),
    current: applyQueue(state.confirmed, state.queue),
  };
}

function removeFromQueue(queue: readonly QueuedMutation[], mutationIds: string[]): QueuedMutation[] {
  const removedIds = new Set(mutationIds);
  return queue.filter(({ mutation }) => !removedIds.has(mutation.id));
}

export function collectionReducer(
  state: CollectionState = INITIAL_STATE,
  action: UnknownAction,
): CollectionState {
  if (collectionOpened.match(action)) {
    return rebaseQueue({ ...action.payload.stored, accountId: action.payload.accountId });
  }
  if (collectionClosed.match(action)) return INITIAL_STATE;

  if (mutationsQueued.match(action)) {
    return {
      ...state,
      queue: state.queue.concat(action.payload),
      pins: mergeQueuedPins(state.pins, action.payload),
      current: applyQueue(state.current, action.payload),
    };
  }
  if (mutationDiscarded.match(action)) {
    return rebaseQueue({ ...state, queue: removeFromQueue(state.queue, [action.payload]) });
  }
  if (clockMeasured.match(action)) {
    const { serverTime, deviceTime } = action.payload;
    return { ...state, position: { ...state.position, clockOffsetMs: serverTime - deviceTime, serverTime } };
  }
  if (pushReceived.match(action)) {
    const { results, changes } = action.payload;
    const settledIds = results.map((result) => result.mutationId);
    return rebaseQueue({
      ...state,
      confirmed: mergeChanges(state.confirmed, changes),
      queue: removeFromQueue(state.queue, settledIds),
    });
  }
  if (pullReceived.match(action)) {
    const { isReset, changes, pins, cursor, hasMore } = action.payload;
    const base = isReset ? EMPTY_COLLECTION : state;
    return rebaseQueue({
      ...state,
      position: { ...state.position, cursor, isComplete: base.position.isComplete || !hasMore },
      confirmed: mergeChanges(base.confirmed, changes),
      pins: mergePins(base.pins, pins),
    });
  }
  return state;
}
