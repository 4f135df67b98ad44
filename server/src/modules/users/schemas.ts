// Request and response schemas of accounts and profiles.
import { z } from '@hono/zod-openapi';
import { allowNull, countrySchema, createTextSchema, idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { roleEnum } from './tables.ts';

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(LIMITS.handleMinLength)
  .max(LIMITS.handleMaxLength)
  .regex(new RegExp(LIMITS.handlePattern), 'may contain only a-z, 0-9 and _');

const profileSchema = z
  .object({
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    bio: z.string(),
    country: z.string(),
  })
  .openapi('Profile');

export const currentUserSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    role: z.enum(roleEnum.enumValues).openapi('Role'),
    profile: allowNull(profileSchema),
    isSuspended: z.boolean(),
  })
  .openapi('CurrentUser');

export const profileInputSchema = z
  .object({
    handle: handleSchema,
    displayName: createTextSchema(LIMITS.displayNameLength).min(1),
    avatarUrl: createTextSchema(200).nullable().default(null),
    bio: createTextSchema(LIMITS.bioLength).default(''),
    country: countrySchema,
  })
  .openapi('ProfileInput');

export const handleAvailabilitySchema = z
  .object({ isAvailable: z.boolean(), suggestions: z.array(z.string()) })
  .openapi('HandleAvailability');

export type CurrentUser = z.infer<typeof currentUserSchema>;
export type ProfileInput = z.infer<typeof profileInputSchema>;
export type HandleAvailability = z.infer<typeof handleAvailabilitySchema>;
