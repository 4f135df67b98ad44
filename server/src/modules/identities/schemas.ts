// Request and response schemas of social sign-in.
import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema } from '../../http/schemas.ts';
import { identityProviderEnum } from './tables.ts';

const MAX_URL_LENGTH = 500;
const MAX_TOKEN_LENGTH = 8_000;

const providerSchema = z.enum(identityProviderEnum.enumValues).openapi('IdentityProviderId');

export const providerPageSchema = createPageSchema('IdentityProviderPage', providerSchema);

export const attemptRequestSchema = z
  .object({ provider: providerSchema, returnUrl: createTextSchema(MAX_URL_LENGTH).check(z.url()) })
  .openapi('SignInAttemptRequest');

export const attemptSchema = z
  .object({ authorizationUrl: z.string(), state: z.string(), nonce: z.string() })
  .openapi('SignInAttempt');

export const socialCredentialsSchema = z
  .object({
    provider: providerSchema,
    idToken: createTextSchema(MAX_TOKEN_LENGTH),
    nonce: createTextSchema(MAX_TOKEN_LENGTH),
    /** Apple's authorization code. */
    code: createTextSchema(MAX_TOKEN_LENGTH).optional(),
  })
  .openapi('SocialCredentials');

export type AttemptRequest = z.infer<typeof attemptRequestSchema>;
export type SocialCredentials = z.infer<typeof socialCredentialsSchema>;
