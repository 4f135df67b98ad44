// Applies edits of a note, a pin's visibility and a wish item. For each, the later edit time wins.
import { and, eq, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isAnyId } from '../../db/queries.ts';
import { LIMITS } from '../../limits.ts';
import { type CollectionWriter, EditRejectedError } from './collection-writer.ts';
import { describeNewRow, lockOwnedRows } from './owned-rows.ts';
import type { EditOfType } from './schemas.ts';
import { ownedPins, wishItems } from './tables.ts';

function isNotEditedAfter(editTimeColumn: PgColumn, editedAt: Date): SQL | undefined {
  return or(isNull(editTimeColumn), lte(editTimeColumn, editedAt));
}

export async function setNote(
  writer: CollectionWriter,
  edit: EditOfType<'setNote'>,
  editedAt: Date,
): Promise<void> {
  const { pinId, condition } = edit;
  const rows = await lockOwnedRows(writer, pinId);
  const values = { note: edit.note || null, noteEditedAt: editedAt };
  await writer.transaction
    .insert(ownedPins)
    .values({ ...describeNewRow(writer.userId, pinId, condition, rows), ...values, addedAt: editedAt })
    .onConflictDoUpdate({
      target: ownedPins.id,
      set: values,
      setWhere: isNotEditedAfter(ownedPins.noteEditedAt, editedAt),
    });
  writer.changedPinIds.add(pinId);
}

export async function setPinsHidden(
  writer: CollectionWriter,
  pinIds: readonly string[],
  isHidden: boolean,
  editedAt: Date,
): Promise<void> {
  const changedRows = await writer.transaction
    .update(ownedPins)
    .set({ isHidden, hiddenEditedAt: editedAt })
    .where(
      and(
        eq(ownedPins.userId, writer.userId),
        isAnyId(ownedPins.pinId, pinIds),
        isNotEditedAfter(ownedPins.hiddenEditedAt, editedAt),
      ),
    )
    .returning({ pinId: ownedPins.pinId });
  for (const { pinId } of changedRows) writer.changedPinIds.add(pinId);
}

async function claimWishItems(writer: CollectionWriter, addedCount: number): Promise<void> {
  if (addedCount === 0) return;
  writer.rowCounts.wishes ??= await writer.transaction.$count(
    wishItems,
    and(eq(wishItems.userId, writer.userId), isNotNull(wishItems.priority)),
  );
  if (addedCount > 0 && writer.rowCounts.wishes >= LIMITS.wishItemCount) {
    throw new EditRejectedError('wish_limit', `A wishlist holds at most ${LIMITS.wishItemCount} items`);
  }
  writer.rowCounts.wishes += addedCount;
}

export async function setWish(
  writer: CollectionWriter,
  edit: EditOfType<'setWish'>,
  editedAt: Date,
): Promise<void> {
  const { transaction, userId } = writer;
  const { pinId, priority } = edit;
  const [item] = await transaction
    .select()
    .from(wishItems)
    .where(and(eq(wishItems.userId, userId), eq(wishItems.pinId, pinId)));
  if (item && item.editedAt > editedAt) return;

  await claimWishItems(writer, (priority ? 1 : 0) - (item?.priority ? 1 : 0));
  const values = { priority, editedAt, createdAt: item?.priority ? item.createdAt : editedAt };
  await transaction
    .insert(wishItems)
    .values({ userId, pinId, ...values })
    .onConflictDoUpdate({ target: [wishItems.userId, wishItems.pinId], set: values });
  writer.changedPinIds.add(pinId);
}
