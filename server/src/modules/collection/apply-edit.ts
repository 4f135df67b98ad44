// Routes one of a collector's edits to its operation.
import type { CollectionWriter } from './collection-writer.ts';
import { addBoardPins, removeBoardPins, reorderBoard } from './edit-board-items.ts';
import { createBoard, deleteBoard, updateBoard } from './edit-board.ts';
import { setNote, setPinsHidden } from './edit-pin-fields.ts';
import { editStock } from './edit-stock.ts';
import { setWish } from './edit-wish.ts';
import type { CollectionEdit } from './schemas.ts';

/** Throws `EditRejectedError` if the edit cannot be applied. The pin that it names must exist. */
export function applyEdit(writer: CollectionWriter, edit: CollectionEdit, editedAt: Date): Promise<void> {
  switch (edit.type) {
    case 'changeQuantity':
    case 'changeCondition':
    case 'setTradeQuantity':
      return editStock(writer, edit, editedAt);
    case 'setNote':
      return setNote(writer, edit, editedAt);
    case 'setHidden':
      return setPinsHidden(writer, [edit.pinId], edit.isHidden, editedAt);
    case 'setWish':
      return setWish(writer, edit, editedAt);
    case 'createBoard':
      return createBoard(writer, edit, editedAt);
    case 'updateBoard':
      return updateBoard(writer, edit, editedAt);
    case 'deleteBoard':
      return deleteBoard(writer, edit, editedAt);
    case 'addBoardPins':
      return addBoardPins(writer, edit, editedAt);
    case 'removeBoardPins':
      return removeBoardPins(writer, edit, editedAt);
    case 'reorderBoard':
      return reorderBoard(writer, edit, editedAt);
  }
}
