// Adds, removes and orders a board's pins. Membership is decided per pin; the order never changes it.
import { and, eq, lte, sql } from 'drizzle-orm';
import { isAnyId } from '../../db/queries.ts';
import { LIMITS } from '../../limits.ts';
import { type CollectionWriter, EditRejectedError } from './collection-writer.ts';
import { isLatestEdit, listBoardItems, openBoard } from './edit-board.ts';
import { setPinsHidden } from './edit-pin-fields.ts';
import type { EditOfType } from './schemas.ts';
import { boardItems, boards, ownedPins } from './tables.ts';

/** A pin that the collector has never owned is absent from the result. */
async function findOwnedPinIds(writer: CollectionWriter, pinIds: string[]): Promise<Map<string, string>> {
  const rows = await writer.transaction
    .select({ id: ownedPins.id, pinId: ownedPins.pinId })
    .from(ownedPins)
    .where(and(eq(ownedPins.userId, writer.userId), isAnyId(ownedPins.pinId, pinIds)))
    .orderBy(ownedPins.quantity);
  return new Map(rows.map((row) => [row.pinId, row.id]));
}

export async function addBoardPins(
  writer: CollectionWriter,
  { boardId, pinIds }: EditOfType<'addBoardPins'>,
  editedAt: Date,
): Promise<void> {
  const board = await openBoard(writer, boardId);
  const items = await listBoardItems(writer, boardId);
  const itemsByPinId = new Map(items.map((item) => [item.pinId, item]));
  const ownedPinIds = await findOwnedPinIds(writer, pinIds);
  const nextPosition = (items.at(-1)?.position ?? -1) + 1;

  const addedItems = [...new Set(pinIds)].flatMap((pinId, index) => {
    const item = itemsByPinId.get(pinId);
    const ownedPinId = ownedPinIds.get(pinId);
    if (!ownedPinId || (item && item.editedAt > editedAt)) return [];
    // A later order has already set the position of a pin that this edit restores.
    const keepsPosition = item && (!item.isRemoved || !isLatestEdit(board, 'order', editedAt));
    const position = keepsPosition ? item.position : nextPosition + index;
    return [{ boardId, pinId, ownedPinId, position, isRemoved: false, editedAt }];
  });
  const memberIds = new Set(
    [...items, ...addedItems].filter((item) => !item.isRemoved).map((item) => item.pinId),
  );
  if (memberIds.size > LIMITS.boardPinCount) {
    throw new EditRejectedError('board_full', `A board holds at most ${LIMITS.boardPinCount} pins`);
  }

  if (addedItems.length > 0) {
    await writer.transaction
      .insert(boardItems)
      .values(addedItems)
      .onConflictDoUpdate({
        target: [boardItems.boardId, boardItems.pinId],
        set: { position: sql`excluded.position`, isRemoved: false, editedAt },
      });
  }
  if (!board.isPublic) {
    // If the board became private after this edit, the pins were hidden at that later time.
    const hiddenAt = new Date(Math.max(editedAt.getTime(), board.fieldEditTimes.isPublic ?? 0));
    await setPinsHidden(writer, pinIds, true, hiddenAt);
  } else if (!isLatestEdit(board, 'isPublic', editedAt)) {
    // The board became public after this edit, so it was private when the pins were put on it.
    await setPinsHidden(writer, pinIds, true, editedAt);
  }
}

export async function removeBoardPins(
  writer: CollectionWriter,
  { boardId, pinIds }: EditOfType<'removeBoardPins'>,
  editedAt: Date,
): Promise<void> {
  await openBoard(writer, boardId);
  await writer.transaction
    .update(boardItems)
    .set({ isRemoved: true, editedAt })
    .where(
      and(
        eq(boardItems.boardId, boardId),
        isAnyId(boardItems.pinId, pinIds),
        lte(boardItems.editedAt, editedAt),
      ),
    );
}

/** Pins that the edit does not list, such as those added on another device, follow the listed ones. */
export async function reorderBoard(
  writer: CollectionWriter,
  { boardId, pinIds }: EditOfType<'reorderBoard'>,
  editedAt: Date,
): Promise<void> {
  const board = await openBoard(writer, boardId);
  if (!isLatestEdit(board, 'order', editedAt)) return;

  const items = await listBoardItems(writer, boardId);
  const orderedIds = [...new Set([...pinIds, ...items.map((item) => item.pinId)])];
  await writer.transaction
    .update(boardItems)
    .set({ position: sql`array_position(${sql.param(orderedIds)}::uuid[], ${boardItems.pinId}) - 1` })
    .where(eq(boardItems.boardId, boardId));
  await writer.transaction
    .update(boards)
    .set({ fieldEditTimes: { ...board.fieldEditTimes, order: editedAt.getTime() } })
    .where(eq(boards.id, boardId));
}
