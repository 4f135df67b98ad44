// Request and response schemas of pin suggestions.
import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { allowNull, createTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { pinSchema } from '../catalog/schemas.ts';
import { scanMatchSchema } from '../scans/schemas.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';
import { pinDetailsSchema } from './pin-details.ts';
import { suggestionStatusEnum } from './tables.ts';

const MAX_URL_LENGTH = 200;

export const suggestionInputSchema = z
  .object({
    photoUrl: createTextSchema(MAX_URL_LENGTH),
    details: pinDetailsSchema.optional(),
    pinId: idSchema.optional(),
  })
  .refine(({ details, pinId }) => !details !== !pinId, 'must have either details or pinId')
  .openapi('PinSuggestionInput');

export const suggestionSchema = z
  .object({
    id: idSchema,
    collector: collectorSummarySchema,
    photoUrl: z.string(),
    details: allowNull(pinDetailsSchema),
    pin: allowNull(pinSchema),
    status: z.enum(suggestionStatusEnum.enumValues),
    createdAt: timestampSchema,
  })
  .openapi('PinSuggestion');

export const suggestionPageSchema = createPageSchema('PinSuggestionPage', suggestionSchema);
export const duplicatePageSchema = createPageSchema('LikelyDuplicatePage', scanMatchSchema);

export const approvalSchema = z.object({ details: pinDetailsSchema.optional() }).openapi('PinApproval');
export const rejectionSchema = z.object({ duplicatePinId: idSchema.optional() }).openapi('PinRejection');

export type PinSuggestionInput = z.infer<typeof suggestionInputSchema>;
export type PinSuggestion = z.infer<typeof suggestionSchema>;
