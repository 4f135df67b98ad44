// Predicts the server's result for queued mutations. The server's rows replace the prediction when they arrive.
import { LIMITS } from '../../api/generatedLimits';
import { ShardedMapDraft } from '../../utils/shardedMap';
import { findRow, isEntryHidden } from './entries';
import type {
  Board,
  CollectionData,
  CollectionEdit,
  CollectionEntry,
  CollectionMutation,
  Condition,
  OwnedRow,
} from './types';

type PinEdit = Extract<CollectionEdit, { pinId: string }>;
type BoardEdit = Extract<CollectionEdit, { boardId: string }>;

function getRowOrTombstone(entry: CollectionEntry, condition: Condition, editedAt: number): OwnedRow {
  return (
    findRow(entry, condition) ?? {
      pinId: entry.pinId,
      condition,
      quantity: 0,
      tradeQuantity: 0,
      reservedQuantity: 0,
      note: null,
      isHidden: isEntryHidden(entry),
      addedAt: editedAt,
    }
  );
}

function withRow(entry: CollectionEntry, row: OwnedRow): CollectionEntry {
  return { ...entry, rows: [...entry.rows.filter((other) => other.condition !== row.condition), row] };
}

function withQuantity(row: OwnedRow, requestedQuantity: number): OwnedRow {
  const quantity = Math.max(0, Math.min(LIMITS.ownedQuantity, requestedQuantity));
  return { ...row, quantity, tradeQuantity: Math.min(row.tradeQuantity, quantity) };
}

function withHidden(entry: CollectionEntry, isHidden: boolean): CollectionEntry {
  return { ...entry, rows: entry.rows.map((row) => ({ ...row, isHidden })) };
}

function applyPinEdit(entry: CollectionEntry, edit: PinEdit, editedAt: number): CollectionEntry {
  switch (edit.type) {
    case 'changeQuantity': {
      const row = getRowOrTombstone(entry, edit.condition, editedAt);
      const addedAt = row.quantity === 0 && edit.delta > 0 && !edit.isUndo ? editedAt : row.addedAt;
      return withRow(entry, { ...withQuantity(row, row.quantity + edit.delta), addedAt });
    }
    case 'changeCondition': {
      const source = getRowOrTombstone(entry, edit.condition, editedAt);
      const target = getRowOrTombstone(entry, edit.targetCondition, editedAt);
      const movedQuantity = Math.min(edit.quantity, source.quantity, LIMITS.ownedQuantity - target.quantity);
      if (movedQuantity === 0 || edit.condition === edit.targetCondition) return entry;
      const remainder = withQuantity(source, source.quantity - movedQuantity);
      return withRow(withRow(entry, remainder), {
        ...target,
        quantity: target.quantity + movedQuantity,
        tradeQuantity: target.tradeQuantity + source.tradeQuantity - remainder.tradeQuantity,
        addedAt: target.quantity === 0 && !edit.isUndo ? source.addedAt : target.addedAt,
      });
    }
    case 'setTradeQuantity': {
      const row = getRowOrTombstone(entry, edit.condition, editedAt);
      return withRow(entry, { ...row, tradeQuantity: Math.min(edit.tradeQuantity, row.quantity) });
    }
    case 'setNote':
      return withRow(entry, { ...getRowOrTombstone(entry, edit.condition, editedAt), note: edit.note });
    case 'setHidden':
      return withHidden(entry, edit.isHidden);
    case 'setWish':
      return {
        ...entry,
        wish: edit.priority && { priority: edit.priority, createdAt: entry.wish?.createdAt ?? editedAt },
      };
  }
}

function applyBoardEdit(board: Board | undefined, edit: BoardEdit, editedAt: number): Board | undefined {
  if (edit.type === 'createBoard') {
    return board ?? { id: edit.boardId, ...edit.fields, createdAt: editedAt, pinIds: [] };
  }
  if (!board) return undefined;
  switch (edit.type) {
    case 'updateBoard':
      return { ...board, ...edit.fields };
    case 'deleteBoard':
      return undefined;
    case 'addBoardPins':
      return { ...board, pinIds: [...new Set([...board.pinIds, ...edit.pinIds])] };
    case 'removeBoardPins': {
      const removedIds = new Set(edit.pinIds);
      return { ...board, pinIds: board.pinIds.filter((pinId) => !removedIds.has(pinId)) };
    }
    case 'reorderBoard': {
      const memberIds = new Set(board.pinIds);
      const orderedIds = edit.pinIds.filter((pinId) => memberIds.has(pinId));
      return { ...board, pinIds: [...new Set([...orderedIds, ...board.pinIds])] };
    }
  }
}

/** Putting a pin on a private board, or making its board private, hides the pin. */
function listPinIdsToHide(board: Board, edit: BoardEdit): readonly string[] {
  if (edit.type === 'addBoardPins' && !board.isPublic) return edit.pinIds;
  if (edit.type === 'updateBoard' && edit.fields.isPublic === false) return board.pinIds;
  return [];
}

export function applyMutations(
  data: CollectionData,
  mutations: readonly CollectionMutation[],
): CollectionData {
  const entries = new ShardedMapDraft(data.entries);
  const boards = new ShardedMapDraft(data.boards);

  for (const { edit, editedAt } of mutations) {
    if ('pinId' in edit) {
      const entry = entries.get(edit.pinId) ?? { pinId: edit.pinId, rows: [], wish: null };
      entries.set(edit.pinId, applyPinEdit(entry, edit, editedAt));
      continue;
    }
    const board = applyBoardEdit(boards.get(edit.boardId), edit, editedAt);
    if (!board) {
      boards.delete(edit.boardId);
      continue;
    }
    boards.set(board.id, board);
    for (const pinId of listPinIdsToHide(board, edit)) {
      const entry = entries.get(pinId);
      if (entry) entries.set(pinId, withHidden(entry, true));
    }
  }

  return { entries: entries.finish(), boards: boards.finish() };
}
