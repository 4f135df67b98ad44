// The identity providers' settings, and the providers that those settings turn on.
import { z } from 'zod';
import { type Environment, parseConfig } from '../config.ts';
import { createAppleIdentity } from './apple-identity.ts';
import { createGoogleIdentity } from './google-identity.ts';
import type { IdentityProvider } from './identity-provider.ts';

const appleConfigSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY'),
  APPLE_TOKEN_SECRET: z.string().min(32),
});

export function createConfiguredIdentityProviders(environment: Environment): IdentityProvider[] {
  const providers: IdentityProvider[] = [];
  if (environment.APPLE_CLIENT_ID) {
    const config = parseConfig(appleConfigSchema, environment);
    providers.push(
      createAppleIdentity({
        clientId: config.APPLE_CLIENT_ID,
        teamId: config.APPLE_TEAM_ID,
        keyId: config.APPLE_KEY_ID,
        privateKey: config.APPLE_PRIVATE_KEY,
        encryptionSecret: config.APPLE_TOKEN_SECRET,
      }),
    );
  }
  if (environment.GOOGLE_CLIENT_ID) providers.push(createGoogleIdentity(environment.GOOGLE_CLIENT_ID));
  return providers;
}
