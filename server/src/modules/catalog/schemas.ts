// Request and response schemas of the catalog.
import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { allowNull, createQueryIntegerSchema, idSchema, searchQuerySchema } from '../../http/schemas.ts';
import { editionTypeEnum } from './tables.ts';

export const editionTypeSchema = z.enum(editionTypeEnum.enumValues).openapi('EditionType');

export const marketValueSchema = z
  .object({
    medianCents: z.int(),
    lowCents: z.int(),
    highCents: z.int(),
    currency: z.string(),
    sampleCount: z.int(),
  })
  .openapi('MarketValue');

const referenceShape = { id: idSchema, name: z.string() };
const namedReferenceSchema = z.object(referenceShape).openapi('NamedReference');

export const pinSchema = z
  .object({
    id: idSchema,
    externalId: z.string().nullable(),
    name: z.string(),
    imageUrls: z.array(z.string()),
    thumbnailUrl: z.string().nullable(),
    greyscaleThumbnailUrl: z.string().nullable(),
    isImageOpaque: z.boolean(),
    releaseDate: z.string().nullable().openapi({ description: '2026, 2026-01 or 2026-01-08' }),
    editionType: editionTypeSchema,
    editionSize: z.int().nullable(),
    origin: z.string().nullable(),
    description: z.string().nullable(),
    set: allowNull(z.object({ ...referenceShape, pinCount: z.int() }).openapi('PinSetReference')),
    series: allowNull(namedReferenceSchema),
    characters: z.array(namedReferenceSchema),
    marketValue: allowNull(marketValueSchema),
  })
  .openapi('Pin');

const { id, name, thumbnailUrl, isImageOpaque } = pinSchema.shape;
export const pinPreviewSchema = z
  .object({ id, name, thumbnailUrl, isImageOpaque })
  .openapi('PinPreview', { description: 'Enough of a pin to draw it' });

const groupShape = { ...referenceShape, pinCount: z.int(), previewPins: z.array(pinPreviewSchema) };

export const pinSetSchema = z
  .object({ ...groupShape, series: allowNull(namedReferenceSchema), year: z.int().nullable() })
  .openapi('PinSet');
export const seriesSchema = z.object(groupShape).openapi('Series');
export const characterSchema = z.object(groupShape).openapi('Character');

export const pinPageSchema = createPageSchema('PinPage', pinSchema);
export const pinSetPageSchema = createPageSchema('PinSetPage', pinSetSchema);
export const seriesPageSchema = createPageSchema('SeriesPage', seriesSchema);
export const characterPageSchema = createPageSchema('CharacterPage', characterSchema);
export const releaseYearPageSchema = createPageSchema('ReleaseYearPage', z.int());

export const groupQuerySchema = pageQuerySchema.extend({ query: searchQuerySchema.optional() });
export const pinSetQuerySchema = groupQuerySchema.extend({ seriesId: idSchema.optional() });

export const pinQuerySchema = pinSetQuerySchema.extend({
  setId: idSchema.optional(),
  characterId: idSchema.optional(),
  year: createQueryIntegerSchema(1000, 9998).optional(),
  editionType: editionTypeSchema.optional(),
  maxEditionSize: createQueryIntegerSchema(1, 1_000_000_000).optional(),
  sort: z.enum(['newest', 'oldest', 'name', 'value']).openapi('PinSort').optional(),
});

export type EditionType = z.infer<typeof editionTypeSchema>;
export type MarketValue = z.infer<typeof marketValueSchema>;
export type Pin = z.infer<typeof pinSchema>;
export type PinSet = z.infer<typeof pinSetSchema>;
export type PinGroup = z.infer<typeof seriesSchema>;
export type GroupQuery = z.infer<typeof groupQuerySchema>;
export type PinSetQuery = z.infer<typeof pinSetQuerySchema>;
export type PinQuery = z.infer<typeof pinQuerySchema>;
