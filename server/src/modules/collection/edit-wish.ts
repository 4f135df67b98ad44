// Applies an edit of a wish item. The later edit time wins.
import { and, count, eq, isNotNull } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { createUpsertSet, getOnlyRow } from '../../db/queries.ts';
import { LIMITS } from '../../limits.ts';
import { type CollectionWriter, EditRejectedError } from './collection-writer.ts';
import type { EditOfType } from './schemas.ts';
import { wishItems } from './tables.ts';

const selectWish = defineStatement(
  (executor, { userId, pinId }: Placeholders<{ userId: string; pinId: string }>) =>
    executor
      .select()
      .from(wishItems)
      .where(and(eq(wishItems.userId, userId), eq(wishItems.pinId, pinId))),
);

const selectWishCount = defineStatement((executor, { userId }: Placeholders<{ userId: string }>) =>
  executor
    .select({ count: count() })
    .from(wishItems)
    .where(and(eq(wishItems.userId, userId), isNotNull(wishItems.priority))),
);

const upsertWish = defineStatement((executor, row: Placeholders<typeof wishItems.$inferInsert>) =>
  executor
    .insert(wishItems)
    .values(row)
    .onConflictDoUpdate({
      target: [wishItems.userId, wishItems.pinId],
      set: createUpsertSet(wishItems, ['priority', 'editedAt', 'createdAt']),
    }),
);

async function claimWishItems(writer: CollectionWriter, addedCount: number): Promise<void> {
  if (addedCount === 0) return;
  writer.rowCounts.wishes ??= getOnlyRow(
    await selectWishCount(writer.transaction, { userId: writer.userId }),
  ).count;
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
  const [item] = await selectWish(transaction, { userId, pinId });
  if (item && item.editedAt > editedAt) return;

  await claimWishItems(writer, (priority ? 1 : 0) - (item?.priority ? 1 : 0));
  const createdAt = item?.priority ? item.createdAt : editedAt;
  await upsertWish(transaction, { userId, pinId, priority, editedAt, createdAt });
  writer.changedPinIds.add(pinId);
}
