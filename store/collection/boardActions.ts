// Creates, changes and deletes boards.
import type { AppThunk } from '../rootReducer';
import { commitEdits } from './commitEdits';
import { selectBoard, selectBoardPinIds } from './selectors';
import type { Board } from './types';

export type BoardFields = Pick<Board, 'name' | 'isPublic' | 'background'>;

export const DEFAULT_BOARD_FIELDS: BoardFields = { name: '', isPublic: false, background: 'cork' };

export function createBoard({ name, isPublic, background }: BoardFields): AppThunk<Board> {
  return (dispatch, getState, { services }) => {
    const boardId = services.createId();
    dispatch(
      commitEdits([{ type: 'createBoard', boardId, fields: { name: name.trim(), isPublic, background } }]),
    );
    const board = selectBoard(getState(), boardId);
    if (!board) throw new Error(`Board ${boardId} is absent after its createBoard edit.`);
    return board;
  };
}

/** Sends only the fields that differ from `board`, so that another device's edits of the others are kept. */
export function updateBoard(board: Board, { name, isPublic, background }: BoardFields): AppThunk {
  const fields = {
    ...(name.trim() !== board.name && { name: name.trim() }),
    ...(isPublic !== board.isPublic && { isPublic }),
    ...(background !== board.background && { background }),
  };
  return commitEdits(
    Object.keys(fields).length > 0 ? [{ type: 'updateBoard', boardId: board.id, fields }] : [],
  );
}

export function deleteBoard(boardId: string): AppThunk {
  return commitEdits([{ type: 'deleteBoard', boardId }]);
}

/** Moves a pin to `toIndex` among the pins that the board shows. */
export function moveBoardPin(boardId: string, pinId: string, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    const memberIds = selectBoard(getState(), boardId)?.pinIds ?? [];
    const displacedId = selectBoardPinIds(getState(), boardId)[toIndex];
    if (!memberIds.includes(pinId) || displacedId === undefined || displacedId === pinId) return;
    const pinIds = memberIds.filter((id) => id !== pinId).toSpliced(memberIds.indexOf(displacedId), 0, pinId);
    dispatch(commitEdits([{ type: 'reorderBoard', boardId, pinIds }]));
  };
}
