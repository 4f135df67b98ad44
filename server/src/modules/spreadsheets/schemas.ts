// Request and response schemas of collection files.
import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { pinSchema } from '../catalog/schemas.ts';
import { boardFieldsSchema, conditionSchema, wishPrioritySchema } from '../collection/schemas.ts';

export const listKindSchema = z.enum(['owned', 'wishlist', 'boards']).openapi('ListKind');

export const csvFileSchema = z.object({ fileName: z.string(), content: z.string() }).openapi('CsvFile');

const copySchema = z.object({
  condition: conditionSchema,
  quantity: z.int32().min(1),
  tradeQuantity: z.int32().min(0),
  note: createTextSchema(LIMITS.ownedNoteLength),
  isHidden: z.boolean(),
});

const boardSchema = boardFieldsSchema.extend({
  number: z
    .int32()
    .min(1)
    .openapi({ description: 'Tells boards of one name apart: 1 for the first, 2 for the second' }),
});

const importRowSchema = z
  .object({
    rowNumber: z.int(),
    label: z.string().openapi({ description: 'How the file names the pin' }),
    pinId: idSchema
      .nullable()
      .openapi({ description: 'Null for an ambiguous row, and for the row of an empty board' }),
    candidateIds: z.array(idSchema).openapi({ description: 'Not empty for an ambiguous row' }),
    copy: copySchema,
    priority: wishPrioritySchema,
    board: boardSchema.nullable(),
  })
  .openapi('ImportRow');

export const previewSchema = z
  .object({
    suggestedKind: listKindSchema,
    rows: z.array(importRowSchema),
    pins: z.array(pinSchema).openapi({ description: 'Every candidate, and the first few matched pins' }),
    unknownRows: z.array(z.object({ rowNumber: z.int(), label: z.string(), problem: z.string() })),
    unknownRowsFile: csvFileSchema,
    ignoredHeaders: z.array(z.string()),
  })
  .openapi('ImportPreview');

export const importBatchSchema = z
  .object({
    copies: z
      .array(copySchema.extend({ pinId: idSchema }))
      .max(LIMITS.importBatchSize * conditionSchema.options.length)
      .optional(),
    wishes: z
      .array(z.object({ pinId: idSchema, priority: wishPrioritySchema }))
      .max(LIMITS.importBatchSize)
      .optional(),
    board: boardSchema.extend({ pinIds: z.array(idSchema).max(LIMITS.collectionFileRows) }).optional(),
  })
  .openapi('ImportBatch', { description: 'All the copies of one pin must be in one batch' });

export const importResultSchema = z
  .object({
    addedCount: z.int(),
    skippedCount: z.int().openapi({ description: 'Already there, and left as they are' }),
    refusedCount: z.int().openapi({ description: 'Past a limit, or not in the catalog' }),
  })
  .openapi('ImportResult');

export type ListKind = z.infer<typeof listKindSchema>;
export type CsvFile = z.infer<typeof csvFileSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportPreview = z.infer<typeof previewSchema>;
export type ImportBatch = z.infer<typeof importBatchSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
