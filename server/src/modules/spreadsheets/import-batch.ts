// Saves one batch of a collection file. What the collector already has is left as it is, so a repeat changes nothing.
import { randomUUID } from 'node:crypto';
import { and, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import { isAnyId } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { LIMITS } from '../../limits.ts';
import { pins } from '../catalog/tables.ts';
import { applyEdit } from '../collection/apply-edit.ts';
import {
  type CollectionWriter,
  EditRejectedError,
  writeCollection,
} from '../collection/collection-writer.ts';
import type { CollectionEdit } from '../collection/schemas.ts';
import { boards, ownedPins, wishItems } from '../collection/tables.ts';
import type { ImportBatch, ImportResult } from './schemas.ts';

/** One pin's copy, one wish or one board: the edits that add it, or why it is not added. */
type Step = CollectionEdit[] | 'skippedCount' | 'refusedCount';

const toIdSet = (rows: { id: string }[]) => new Set(rows.map(({ id }) => id));

async function findOwnedPinIds({ transaction, userId }: CollectionWriter, pinIds: string[]) {
  return toIdSet(
    await transaction
      .select({ id: ownedPins.pinId })
      .from(ownedPins)
      .where(and(eq(ownedPins.userId, userId), isAnyId(ownedPins.pinId, pinIds), gt(ownedPins.quantity, 0))),
  );
}

async function findCatalogPinIds({ transaction }: CollectionWriter, pinIds: string[]) {
  return toIdSet(await transaction.select({ id: pins.id }).from(pins).where(isAnyId(pins.id, pinIds)));
}

async function planCopies(
  writer: CollectionWriter,
  copies: NonNullable<ImportBatch['copies']>,
): Promise<Step[]> {
  const pinIds = copies.map(({ pinId }) => pinId);
  const [catalogPinIds, ownedPinIds] = [
    await findCatalogPinIds(writer, pinIds),
    await findOwnedPinIds(writer, pinIds),
  ];
  return copies.map(({ pinId, condition, quantity, tradeQuantity, note, isHidden }) => {
    if (!catalogPinIds.has(pinId)) return 'refusedCount';
    if (ownedPinIds.has(pinId)) return 'skippedCount';
    const edits: CollectionEdit[] = [{ type: 'changeQuantity', pinId, condition, delta: quantity }];
    if (tradeQuantity > 0) edits.push({ type: 'setTradeQuantity', pinId, condition, tradeQuantity });
    if (note) edits.push({ type: 'setNote', pinId, condition, note });
    if (isHidden) edits.push({ type: 'setHidden', pinId, isHidden });
    return edits;
  });
}

async function planWishes(
  writer: CollectionWriter,
  wishes: NonNullable<ImportBatch['wishes']>,
): Promise<Step[]> {
  const pinIds = wishes.map(({ pinId }) => pinId);
  const catalogPinIds = await findCatalogPinIds(writer, pinIds);
  const wishedPinIds = toIdSet(
    await writer.transaction
      .select({ id: wishItems.pinId })
      .from(wishItems)
      .where(
        and(
          eq(wishItems.userId, writer.userId),
          isAnyId(wishItems.pinId, pinIds),
          isNotNull(wishItems.priority),
        ),
      ),
  );
  return wishes.map((wish) => {
    if (!catalogPinIds.has(wish.pinId)) return 'refusedCount';
    return wishedPinIds.has(wish.pinId) ? 'skippedCount' : [{ type: 'setWish', ...wish }];
  });
}

async function planBoard(
  writer: CollectionWriter,
  { number, pinIds, ...fields }: NonNullable<ImportBatch['board']>,
): Promise<Step> {
  const hasSameName = and(
    eq(boards.userId, writer.userId),
    eq(boards.name, fields.name),
    isNull(boards.deletedAt),
  );
  if ((await writer.transaction.$count(boards, hasSameName)) >= number) return 'skippedCount';
  if (pinIds.length > LIMITS.boardPinCount) return 'refusedCount';
  const ownedPinIds = await findOwnedPinIds(writer, pinIds);
  // A board holds only owned pins. Refusing it whole lets a repeat succeed once they have been imported.
  if (pinIds.some((pinId) => !ownedPinIds.has(pinId))) return 'refusedCount';
  const boardId = randomUUID();
  return [
    { type: 'createBoard', boardId, fields },
    { type: 'addBoardPins', boardId, pinIds },
  ];
}

async function runStep(writer: CollectionWriter, step: Step, now: Date): Promise<keyof ImportResult> {
  if (typeof step === 'string') return step;
  try {
    for (const edit of step) await applyEdit(writer, edit, now);
    return 'addedCount';
  } catch (error) {
    if (error instanceof EditRejectedError) return 'refusedCount';
    throw error;
  }
}

export function importBatch(
  { database, clock }: Dependencies,
  userId: string,
  { copies, wishes, board }: ImportBatch,
): Promise<ImportResult> {
  return database.transaction((transaction) =>
    writeCollection(transaction, userId, async (writer) => {
      const steps = [
        ...(copies ? await planCopies(writer, copies) : []),
        ...(wishes ? await planWishes(writer, wishes) : []),
        ...(board ? [await planBoard(writer, board)] : []),
      ];
      const result = { addedCount: 0, skippedCount: 0, refusedCount: 0 };
      for (const step of steps) result[await runStep(writer, step, clock.now())] += 1;
      // Pins from a spreadsheet are not new finds, so followers' feeds do not show them.
      writer.additions = [];
      return result;
    }),
  );
}
