// Request and response schemas of sign-in.
import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../limits.ts';
import { currentUserSchema } from '../users/schemas.ts';

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).check(z.email());

export const emailCodeRequestSchema = z.object({ email: emailSchema }).openapi('EmailCodeRequest');

export const emailCodeReceiptSchema = z.object({ resendAfterSeconds: z.int() }).openapi('EmailCodeReceipt');

export const emailCredentialsSchema = z
  .object({ email: emailSchema, code: z.string().trim().length(LIMITS.signInCodeLength).regex(/^\d+$/) })
  .openapi('EmailCredentials');

export const sessionSchema = z.object({ token: z.string(), user: currentUserSchema }).openapi('Session');

export type EmailCredentials = z.infer<typeof emailCredentialsSchema>;
export type Session = z.infer<typeof sessionSchema>;
