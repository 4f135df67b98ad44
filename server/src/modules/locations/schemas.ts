// Request and response schemas of trading locations.
import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema, idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { locationStatusEnum, locationTypeEnum } from './tables.ts';

export const locationInputSchema = z
  .object({
    name: createTextSchema(LIMITS.locationNameLength).min(1),
    type: z.enum(locationTypeEnum.enumValues).openapi('LocationType'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    hoursNote: createTextSchema(LIMITS.locationNoteLength),
    pinsNote: createTextSchema(LIMITS.locationNoteLength),
  })
  .openapi('LocationInput');

export const locationSchema = z
  .object({ id: idSchema, ...locationInputSchema.shape, status: z.enum(locationStatusEnum.enumValues) })
  .openapi('TradingLocation');

export const locationPageSchema = createPageSchema('TradingLocationPage', locationSchema);

export type LocationInput = z.infer<typeof locationInputSchema>;
export type TradingLocation = z.infer<typeof locationSchema>;
