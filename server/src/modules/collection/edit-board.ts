// Creates, updates and deletes boards. Each field keeps its latest edit; deletion is final.
import { and, eq, isNull } from 'drizzle-orm';
import { LIMITS } from '../../limits.ts';
import { type CollectionWriter, EditRejectedError } from './collection-writer.ts';
import { setPinsHidden } from './edit-pin-fields.ts';
import type { EditOfType } from './schemas.ts';
import { boardItems, type BoardRow, boards } from './tables.ts';

/** Returns the collector's board, deleted or not, and marks it as changed. */
export async function openBoard(writer: CollectionWriter, boardId: string): Promise<BoardRow> {
  const [board] = await writer.transaction
    .select()
    .from(boards)
    .where(and(eq(boards.id, boardId), eq(boards.userId, writer.userId)));
  if (!board) throw new EditRejectedError('board_not_found', `Board ${boardId} does not exist`);
  writer.changedBoardIds.add(boardId);
  return board;
}

export function listBoardItems({ transaction }: CollectionWriter, boardId: string) {
  return transaction
    .select()
    .from(boardItems)
    .where(eq(boardItems.boardId, boardId))
    .orderBy(boardItems.position);
}

export function isLatestEdit(
  board: BoardRow,
  field: keyof BoardRow['fieldEditTimes'],
  editedAt: Date,
): boolean {
  return (board.fieldEditTimes[field] ?? 0) <= editedAt.getTime();
}

export async function createBoard(
  writer: CollectionWriter,
  { boardId, fields }: EditOfType<'createBoard'>,
  editedAt: Date,
): Promise<void> {
  const { transaction, userId, revision } = writer;
  const boardCount = await transaction.$count(
    boards,
    and(eq(boards.userId, userId), isNull(boards.deletedAt)),
  );
  if (boardCount >= LIMITS.boardCount) {
    throw new EditRejectedError('board_limit', `A collector has at most ${LIMITS.boardCount} boards`);
  }
  await transaction
    .insert(boards)
    .values({ id: boardId, userId, ...fields, fieldEditTimes: {}, revision, createdAt: editedAt })
    .onConflictDoNothing();
  // Rejects an id that belongs to another collector's board.
  await openBoard(writer, boardId);
}

export async function updateBoard(
  writer: CollectionWriter,
  { boardId, fields }: EditOfType<'updateBoard'>,
  editedAt: Date,
): Promise<void> {
  const board = await openBoard(writer, boardId);
  const winningFields = (['name', 'isPublic', 'background'] as const).filter(
    (field) => fields[field] !== undefined && isLatestEdit(board, field, editedAt),
  );
  const editTimes = Object.fromEntries(winningFields.map((field) => [field, editedAt.getTime()]));
  await writer.transaction
    .update(boards)
    .set({
      ...Object.fromEntries(winningFields.map((field) => [field, fields[field]])),
      fieldEditTimes: { ...board.fieldEditTimes, ...editTimes },
    })
    .where(eq(boards.id, boardId));

  if (fields.isPublic === false) {
    // A pin that was removed after this edit was still on the board when it became private.
    const items = await listBoardItems(writer, boardId);
    const pinIds = items
      .filter((item) => !item.isRemoved || item.editedAt > editedAt)
      .map((item) => item.pinId);
    await setPinsHidden(writer, pinIds, true, editedAt);
  }
}

export async function deleteBoard(
  writer: CollectionWriter,
  { boardId }: EditOfType<'deleteBoard'>,
  editedAt: Date,
): Promise<void> {
  const board = await openBoard(writer, boardId);
  if (!board.deletedAt)
    await writer.transaction.update(boards).set({ deletedAt: editedAt }).where(eq(boards.id, boardId));
}
