// Input schemas that many routes share.
import { z } from '@hono/zod-openapi';
import { countries } from 'countries-list';
import { LIMITS } from '../limits.ts';

export const idSchema = z.uuid().toLowerCase();

/** In responses: `date.toISOString()`. */
export const timestampSchema = z.iso.datetime();

export const formatTime = (time: Date | null) => time?.toISOString() ?? null;

/** Trimmed text that PostgreSQL can store: NUL and unpaired surrogates are refused. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character')
    .refine((text) => !/\p{Surrogate}/u.test(text), 'must not contain an unpaired surrogate');
}

export const searchQuerySchema = createTextSchema(LIMITS.searchQueryLength);

export const countrySchema = z
  .string()
  .toUpperCase()
  .refine((code) => Object.hasOwn(countries, code), 'must be an ISO 3166-1 alpha-2 country code');

/** An integer in a query string. */
export function createQueryIntegerSchema(minimum: number, maximum: number) {
  return z.coerce.number().int().min(minimum).max(maximum).openapi({ type: 'integer', minimum, maximum });
}

/** A named object, or null. `.nullable()` would instead make the named component itself nullable. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}
