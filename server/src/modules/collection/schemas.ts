// The rows of a collection as devices hold them, and the edits that devices make. Times are epoch milliseconds.
import { z } from '@hono/zod-openapi';
import { allowNull, createTextSchema, idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { boardBackgroundEnum, conditionEnum, wishPriorityEnum } from './tables.ts';

export const conditionSchema = z.enum(conditionEnum.enumValues).openapi('Condition');
export const wishPrioritySchema = z.enum(wishPriorityEnum.enumValues).openapi('WishPriority');
export const boardBackgroundSchema = z.enum(boardBackgroundEnum.enumValues).openapi('BoardBackground');

const ownedRowSchema = z
  .object({
    pinId: idSchema,
    condition: conditionSchema,
    quantity: z.int(),
    tradeQuantity: z.int(),
    reservedQuantity: z.int(),
    note: z.string().nullable(),
    isHidden: z.boolean(),
    addedAt: z.int(),
  })
  .openapi('OwnedRow');

const collectionEntrySchema = z
  .object({
    pinId: idSchema,
    rows: z.array(ownedRowSchema),
    wish: z.object({ priority: wishPrioritySchema, createdAt: z.int() }).nullable(),
  })
  .openapi('CollectionEntry');

export const boardFieldsSchema = z.object({
  name: createTextSchema(LIMITS.boardNameLength).min(1),
  isPublic: z.boolean(),
  background: boardBackgroundSchema,
});

const boardSchema = boardFieldsSchema
  .extend({ id: idSchema, createdAt: z.int(), pinIds: z.array(idSchema) })
  .openapi('Board');

export const collectionChangesSchema = z
  .object({
    entries: z.array(collectionEntrySchema),
    boards: z.array(boardSchema),
    deletedBoardIds: z.array(idSchema),
  })
  .openapi('CollectionChanges');

function defineEdit<const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), ...shape });
}

const quantitySchema = z.int().min(0).max(LIMITS.ownedQuantity);
const isUndoSchema = z
  .boolean()
  .optional()
  .openapi({ description: 'Restored units keep the date on which they were added' });
const rowKey = { pinId: idSchema, condition: conditionSchema };
const boardPins = { boardId: idSchema, pinIds: z.array(idSchema).max(LIMITS.boardPinCount) };

export const collectionEditSchema = z
  .discriminatedUnion('type', [
    defineEdit('changeQuantity', {
      ...rowKey,
      delta: z.int().min(-LIMITS.ownedQuantity).max(LIMITS.ownedQuantity),
      isUndo: isUndoSchema,
    }),
    defineEdit('changeCondition', {
      ...rowKey,
      targetCondition: conditionSchema,
      quantity: quantitySchema,
      isUndo: isUndoSchema,
    }),
    defineEdit('setTradeQuantity', { ...rowKey, tradeQuantity: quantitySchema }),
    defineEdit('setNote', { ...rowKey, note: createTextSchema(LIMITS.ownedNoteLength).nullable() }),
    defineEdit('setHidden', { pinId: idSchema, isHidden: z.boolean() }),
    defineEdit('setWish', { pinId: idSchema, priority: allowNull(wishPrioritySchema) }),
    defineEdit('createBoard', { boardId: idSchema, fields: boardFieldsSchema }),
    defineEdit('updateBoard', { boardId: idSchema, fields: boardFieldsSchema.partial() }),
    defineEdit('deleteBoard', { boardId: idSchema }),
    defineEdit('addBoardPins', boardPins),
    defineEdit('removeBoardPins', boardPins),
    defineEdit('reorderBoard', boardPins),
  ])
  .openapi('CollectionEdit');

export const rejectionCodeSchema = z
  .enum([
    'pin_not_found',
    'board_not_found',
    'units_reserved',
    'quantity_limit',
    'owned_limit',
    'wish_limit',
    'board_limit',
    'board_full',
  ])
  .openapi('RejectionCode');

export type Condition = z.infer<typeof conditionSchema>;
export type BoardFields = z.infer<typeof boardFieldsSchema>;
export type CollectionChanges = z.infer<typeof collectionChangesSchema>;
export type CollectionEdit = z.infer<typeof collectionEditSchema>;
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;
export type EditOfType<Type extends CollectionEdit['type']> = Extract<CollectionEdit, { type: Type }>;
export type StockEdit = EditOfType<'changeQuantity' | 'changeCondition' | 'setTradeQuantity'>;
