// Applies a quantity, condition or trade edit at its edit time: later edits of the pin are replayed after it.
import { and, eq, gt } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { LIMITS } from '../../limits.ts';
import { type CollectionWriter, EditRejectedError } from './collection-writer.ts';
import { assertReservationsKept, claimOwnedRows, lockOwnedRows, saveStock, toStock } from './owned-rows.ts';
import type { StockEdit } from './schemas.ts';
import { applyStockEdit } from './stock.ts';
import { stockEdits } from './tables.ts';

type StockEditRow = typeof stockEdits.$inferInsert;

const selectLaterEdits = defineStatement(
  (
    executor,
    { userId, pinId, editedAt }: Placeholders<Pick<StockEditRow, 'userId' | 'pinId' | 'editedAt'>>,
  ) =>
    executor
      .select()
      .from(stockEdits)
      .where(
        and(eq(stockEdits.userId, userId), eq(stockEdits.pinId, pinId), gt(stockEdits.editedAt, editedAt)),
      )
      .orderBy(stockEdits.editedAt, stockEdits.id),
);

const insertEdit = defineStatement((executor, row: Placeholders<StockEditRow>) =>
  executor.insert(stockEdits).values(row),
);

export async function editStock(writer: CollectionWriter, edit: StockEdit, editedAt: Date): Promise<void> {
  const { transaction, userId } = writer;
  const { pinId } = edit;
  const rows = await lockOwnedRows(writer, pinId);
  const laterEdits = await selectLaterEdits(transaction, { userId, pinId, editedAt });

  const stockBefore = laterEdits[0]?.stockBefore ?? toStock(rows);
  const quantityBefore = stockBefore[edit.condition]?.quantity ?? 0;
  if (edit.type === 'changeQuantity' && quantityBefore + edit.delta > LIMITS.ownedQuantity) {
    throw new EditRejectedError('quantity_limit', `quantity must be at most ${LIMITS.ownedQuantity}`);
  }

  let stock = applyStockEdit(stockBefore, edit, editedAt.getTime());
  for (const laterEdit of laterEdits) {
    laterEdit.stockBefore = stock;
    stock = applyStockEdit(stock, laterEdit.edit, laterEdit.editedAt.getTime());
  }
  assertReservationsKept(rows, stock);
  await claimOwnedRows(writer, toStock(rows), stock);

  await insertEdit(transaction, { userId, pinId, editedAt, edit, stockBefore });
  for (const laterEdit of laterEdits) {
    await transaction
      .update(stockEdits)
      .set({ stockBefore: laterEdit.stockBefore })
      .where(eq(stockEdits.id, laterEdit.id));
  }
  await saveStock(writer, pinId, rows, stock);

  const isAddition = edit.type === 'changeQuantity' && edit.delta > 0 && !edit.isUndo;
  if (isAddition && rows.every((row) => row.quantity === 0))
    writer.additions.push({ pinId, addedAt: editedAt });
}
