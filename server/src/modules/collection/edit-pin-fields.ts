// Applies edits of a note and of a pin's visibility. For each, the later edit time wins.
import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isAnyId } from '../../db/queries.ts';
import type { CollectionWriter } from './collection-writer.ts';
import { describeNewRow, lockOwnedRows } from './owned-rows.ts';
import type { EditOfType } from './schemas.ts';
import { ownedPins } from './tables.ts';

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
