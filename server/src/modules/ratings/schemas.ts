// Request and response schemas of ratings.
import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.ts';
import { ratingSubjectEnum } from './tables.ts';

export const ratingSubjectSchema = z.object({
  subjectType: z.enum(ratingSubjectEnum.enumValues).openapi('RatingSubjectType'),
  subjectId: idSchema,
});

export const ratingInputSchema = z.object({ isPositive: z.boolean() }).openapi('RatingInput');

export const ownRatingSchema = z
  .object({ isPositive: z.boolean().nullable().openapi({ description: 'Null until I have rated' }) })
  .openapi('OwnRating');

export const ratingSummarySchema = z
  .object({ count: z.int(), positiveCount: z.int() })
  .openapi('RatingSummary');

export type RatingSubject = z.infer<typeof ratingSubjectSchema>;
export type OwnRating = z.infer<typeof ownRatingSchema>;
export type RatingSummary = z.infer<typeof ratingSummarySchema>;
