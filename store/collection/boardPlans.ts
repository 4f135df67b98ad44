// Turns a collector's changes to a board's pins into edits, with the edits that undo them.
import { LIMITS } from '../../api/generatedLimits';
import { getValue } from '../../utils/shardedMap';
import { combinePlans, type EditPlan } from './commitEdits';
import { getOwnedQuantity, isEntryHidden } from './entries';
import type { Board, CollectionData, CollectionEdit } from './types';

/** A board keeps the position of a pin that is no longer owned, but does not show it. */
export function listVisiblePinIds(entries: CollectionData['entries'], board: Board): string[] {
  return board.pinIds.filter((pinId) => getOwnedQuantity(getValue(entries, pinId)) > 0);
}

export function canFitOnBoard({ entries }: CollectionData, board: Board, pinIds: readonly string[]): boolean {
  return new Set([...listVisiblePinIds(entries, board), ...pinIds]).size <= LIMITS.boardPinCount;
}

export function planRemoveFromBoard(board: Board, pinIds: string[]): EditPlan {
  if (pinIds.length === 0) return combinePlans([]);
  return {
    edits: [{ type: 'removeBoardPins', boardId: board.id, pinIds }],
    undoEdits: [
      { type: 'addBoardPins', boardId: board.id, pinIds },
      { type: 'reorderBoard', boardId: board.id, pinIds: board.pinIds },
    ],
  };
}

/** On a full board, pins that are no longer owned give up their positions first. */
export function planAddToBoard(
  { entries }: CollectionData,
  board: Board,
  pinIds: readonly string[],
): EditPlan {
  const memberIds = new Set(board.pinIds);
  const newIds = pinIds.filter((pinId) => !memberIds.has(pinId));
  if (newIds.length === 0) return combinePlans([]);

  const keptIds = new Set([...listVisiblePinIds(entries, board), ...pinIds]);
  const isOverLimit = memberIds.size + newIds.length > LIMITS.boardPinCount;
  const evictedIds = isOverLimit ? board.pinIds.filter((pinId) => !keptIds.has(pinId)) : [];
  const unhideEdits = newIds
    .filter((pinId) => !board.isPublic && !isEntryHidden(getValue(entries, pinId)))
    .map((pinId): CollectionEdit => ({ type: 'setHidden', pinId, isHidden: false }));

  return combinePlans([
    planRemoveFromBoard(board, evictedIds),
    {
      edits: [{ type: 'addBoardPins', boardId: board.id, pinIds: newIds }],
      undoEdits: [{ type: 'removeBoardPins', boardId: board.id, pinIds: newIds }, ...unhideEdits],
    },
  ]);
}
