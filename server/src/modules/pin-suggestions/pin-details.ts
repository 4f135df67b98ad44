// What a collector says about a suggested pin, and a moderator may correct.
import { z } from '@hono/zod-openapi';
import { createTextSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { editionTypeSchema } from '../catalog/schemas.ts';

const MAX_CHARACTER_COUNT = 20;

const nameSchema = createTextSchema(LIMITS.catalogNameLength).min(1);

/** A year, a month or a day. The first day of a year or month stands for it in the calendar check. */
const releaseDateSchema = z
  .string()
  .regex(new RegExp(LIMITS.releaseDatePattern))
  .refine((date) => z.iso.date().safeParse(`${date}-01-01`.slice(0, 10)).success, 'must be a calendar date');

export const pinDetailsSchema = z
  .object({
    name: nameSchema,
    setName: nameSchema.nullable(),
    seriesName: nameSchema.nullable(),
    characterNames: z.array(nameSchema).max(MAX_CHARACTER_COUNT),
    releaseDate: releaseDateSchema.nullable(),
    editionType: editionTypeSchema,
    editionSize: z.int32().min(1).nullable(),
    origin: nameSchema.nullable(),
  })
  .openapi('PinDetails');

export type PinDetails = z.infer<typeof pinDetailsSchema>;
