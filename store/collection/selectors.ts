// Selectors for one pin, the boards and the queue. totals.ts, setProgress.ts and pinLists.ts cover the aggregates.
import { createSelector } from '@reduxjs/toolkit';
import { getValue, listValues } from '../../utils/shardedMap';
import { listVisiblePinIds } from './boardPlans';
import { getOwnedQuantity, getTradeQuantity, listOwnedRows } from './entries';
import type { CollectionRoot } from './incrementalSelector';
import type { Board, CollectionEntry, Condition, Pin, WishPriority } from './types';

const CONDITIONS = ['new', 'like_new', 'used', 'damaged'] as const satisfies Condition[];
export const WISH_PRIORITIES = ['grail', 'high', 'normal'] as const satisfies WishPriority[];

export interface PinStatus {
  ownedQuantity: number;
  tradeQuantity: number;
  wishPriority: WishPriority | null;
}

export function selectCachedPin({ collection }: CollectionRoot, pinId: string): Pin | undefined {
  return getValue(collection.pins, pinId);
}

export function selectEntry({ collection }: CollectionRoot, pinId: string): CollectionEntry | undefined {
  return getValue(collection.current.entries, pinId);
}

/** Returns a new object each time; compare results with `shallowEqual`. */
export function selectPinStatus(state: CollectionRoot, pinId: string): PinStatus {
  const entry = selectEntry(state, pinId);
  return {
    ownedQuantity: getOwnedQuantity(entry),
    tradeQuantity: getTradeQuantity(entry),
    wishPriority: entry?.wish?.priority ?? null,
  };
}

/** My copies of a pin, best condition first. */
export const selectOwnedRows = createSelector([selectEntry], (entry) =>
  listOwnedRows(entry).sort(
    (first, second) => CONDITIONS.indexOf(first.condition) - CONDITIONS.indexOf(second.condition),
  ),
);

/** Oldest first. */
export const selectBoards = createSelector(
  [({ collection }: CollectionRoot) => collection.current.boards],
  (boards) =>
    listValues(boards).sort(
      (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
    ),
);

export function selectBoard({ collection }: CollectionRoot, boardId: string): Board | undefined {
  return getValue(collection.current.boards, boardId);
}

/** The board's pins that are still owned, in order. Compare results with `shallowEqual`. */
export const selectBoardPinIds = createSelector(
  [({ collection }: CollectionRoot) => collection.current.entries, selectBoard],
  (entries, board) => (board ? listVisiblePinIds(entries, board) : []),
);

export function selectBoardPinCount(state: CollectionRoot, boardId: string): number {
  return selectBoardPinIds(state, boardId).length;
}

/** Returns a new array each time; compare results with `shallowEqual`. */
export function selectBoardPins(state: CollectionRoot, boardId: string, maxCount: number): Pin[] {
  return selectBoardPinIds(state, boardId)
    .slice(0, maxCount)
    .flatMap((pinId) => selectCachedPin(state, pinId) ?? []);
}

export function selectBoardCoverPin(state: CollectionRoot, boardId: string): Pin | undefined {
  return selectBoardPins(state, boardId, 1)[0];
}

export function selectPendingEditCount({ collection }: CollectionRoot): number {
  return collection.queue.length;
}

/** False until this device has received the whole collection once. */
export function selectIsCollectionLoaded({ collection }: CollectionRoot): boolean {
  return collection.position.isComplete;
}
