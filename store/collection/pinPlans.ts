// Turns a collector's changes to owned pins and wishes into edits, with the edits that undo them.
import { getValue } from '../../utils/shardedMap';
import { canFitOnBoard, planAddToBoard } from './boardPlans';
import { combinePlans, type EditPlan } from './commitEdits';
import { findRow, isUnlisted, listOwnedRows } from './entries';
import type { CollectionData, CollectionEdit, Condition, OwnedRow, WishPriority } from './types';

export interface CopyAddition {
  pinId: string;
  condition: Condition;
  quantity: number;
  boardIds?: readonly string[];
}

export type CopyValues = Pick<OwnedRow, 'condition' | 'quantity' | 'tradeQuantity' | 'note' | 'isHidden'>;

export function planSetWish(data: CollectionData, pinId: string, priority: WishPriority | null): EditPlan {
  const previousPriority = getValue(data.entries, pinId)?.wish?.priority ?? null;
  if (priority === previousPriority) return combinePlans([]);
  return {
    edits: [{ type: 'setWish', pinId, priority }],
    undoEdits: [{ type: 'setWish', pinId, priority: previousPriority }],
  };
}

/** Lists the pins that are neither owned nor wished for, so that a bulk wish changes no existing priority. */
export function listUnlistedPinIds(data: CollectionData, pins: readonly { id: string }[]): string[] {
  return pins.map((pin) => pin.id).filter((pinId) => isUnlisted(getValue(data.entries, pinId)));
}

export function planAddWishes(data: CollectionData, pinIds: readonly string[]): EditPlan {
  return combinePlans(pinIds.map((pinId) => planSetWish(data, pinId, 'normal')));
}

/** Adding a wished-for pin removes it from the wishlist. */
export function planAddCopies(data: CollectionData, addition: CopyAddition): EditPlan {
  const { pinId, condition, quantity, boardIds = [] } = addition;
  const boards = boardIds
    .flatMap((boardId) => getValue(data.boards, boardId) ?? [])
    .filter((board) => canFitOnBoard(data, board, [pinId]));
  return combinePlans([
    {
      edits: [{ type: 'changeQuantity', pinId, condition, delta: quantity }],
      undoEdits: [{ type: 'changeQuantity', pinId, condition, delta: -quantity }],
    },
    planSetWish(data, pinId, null),
    ...boards.map((board) => planAddToBoard(data, board, [pinId])),
  ]);
}

export function planSetTradeQuantity(row: OwnedRow, tradeQuantity: number): EditPlan {
  if (tradeQuantity === row.tradeQuantity) return combinePlans([]);
  const { pinId, condition } = row;
  return {
    edits: [{ type: 'setTradeQuantity', pinId, condition, tradeQuantity }],
    undoEdits: [{ type: 'setTradeQuantity', pinId, condition, tradeQuantity: row.tradeQuantity }],
  };
}

export function planRemoveRow({ pinId, condition, quantity, tradeQuantity }: OwnedRow): EditPlan {
  const undoEdits: CollectionEdit[] = [
    { type: 'changeQuantity', pinId, condition, delta: quantity, isUndo: true },
  ];
  if (tradeQuantity > 0) undoEdits.push({ type: 'setTradeQuantity', pinId, condition, tradeQuantity });
  return { edits: [{ type: 'changeQuantity', pinId, condition, delta: -quantity }], undoEdits };
}

function listRowsOfPins(data: CollectionData, pinIds: readonly string[]): OwnedRow[] {
  return pinIds.flatMap((pinId) => listOwnedRows(getValue(data.entries, pinId)));
}

export function planRemovePins(data: CollectionData, pinIds: readonly string[]): EditPlan {
  return combinePlans(listRowsOfPins(data, pinIds).map(planRemoveRow));
}

/** Offers one unit of each pin that has none for trade yet. */
export function planMarkForTrade(data: CollectionData, pinIds: readonly string[]): EditPlan {
  return combinePlans(
    pinIds.flatMap((pinId) => {
      const rows = listRowsOfPins(data, [pinId]);
      const isOffered = rows.some((row) => row.tradeQuantity > 0);
      return isOffered ? [] : rows.slice(0, 1).map((row) => planSetTradeQuantity(row, 1));
    }),
  );
}

export function planStopTrading(data: CollectionData, pinIds: readonly string[]): EditPlan {
  return combinePlans(listRowsOfPins(data, pinIds).map((row) => planSetTradeQuantity(row, 0)));
}

function planIfChanged(isChanged: boolean, edit: CollectionEdit, ...undoEdits: CollectionEdit[]): EditPlan {
  return isChanged ? { edits: [edit], undoEdits } : combinePlans([]);
}

function planSetNote(
  { pinId, condition }: Pick<OwnedRow, 'pinId' | 'condition'>,
  previousNote: string | null,
  note: string | null,
): EditPlan {
  const edit = { type: 'setNote', pinId, condition } as const;
  return planIfChanged(note !== previousNote, { ...edit, note }, { ...edit, note: previousNote });
}

/** Changes only the fields in which `values` differs from `row`, the row as the collector saw it. */
export function planEditCopy(data: CollectionData, row: OwnedRow, values: CopyValues): EditPlan {
  const { pinId, condition } = row;
  const { quantity, isHidden, note, condition: targetCondition } = values;
  const delta = quantity - row.quantity;
  const quantityEdit = { type: 'changeQuantity', pinId, condition } as const;
  const fieldPlans = [
    // Before a fall in quantity, so that Undo restores the units before it offers them again.
    planSetTradeQuantity(row, delta < 0 ? values.tradeQuantity : row.tradeQuantity),
    planIfChanged(delta !== 0, { ...quantityEdit, delta }, { ...quantityEdit, delta: -delta }),
    planSetTradeQuantity(row, delta < 0 ? row.tradeQuantity : values.tradeQuantity),
    planIfChanged(
      isHidden !== row.isHidden,
      { type: 'setHidden', pinId, isHidden },
      { type: 'setHidden', pinId, isHidden: row.isHidden },
    ),
    planSetNote(row, row.note, note),
  ];
  if (targetCondition === condition) return combinePlans(fieldPlans);

  const target = { pinId, condition: targetCondition };
  const targetRow = findRow(getValue(data.entries, pinId), targetCondition);
  const movePlan: EditPlan = {
    edits: [{ type: 'changeCondition', pinId, condition, targetCondition, quantity }],
    undoEdits: [
      { type: 'changeCondition', ...target, targetCondition: condition, quantity, isUndo: true },
      { type: 'setTradeQuantity', ...target, tradeQuantity: targetRow?.tradeQuantity ?? 0 },
      { type: 'setTradeQuantity', pinId, condition, tradeQuantity: values.tradeQuantity },
    ],
  };
  return combinePlans([
    ...fieldPlans,
    movePlan,
    planSetNote(target, targetRow?.note ?? null, getMovedNote(targetRow, note)),
  ]);
}

/** Units that join an owned row add their note to that row's note. */
export function getMovedNote(targetRow: OwnedRow | undefined, note: string | null): string | null {
  const targetNote = targetRow && targetRow.quantity > 0 ? targetRow.note : null;
  return [...new Set([targetNote, note])].filter(Boolean).join('\n') || null;
}
