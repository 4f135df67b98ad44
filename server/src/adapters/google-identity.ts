// Sign in with Google.
import { createOpenIdProvider, type IdentityProvider, type OpenIdEndpoints } from './identity-provider.ts';

const GOOGLE_ENDPOINTS: OpenIdEndpoints = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function createGoogleIdentity(clientId: string, endpoints = GOOGLE_ENDPOINTS): IdentityProvider {
  return createOpenIdProvider({
    id: 'google',
    clientId,
    ...endpoints,
    parameters: { response_type: 'id_token', scope: 'openid email' },
    // `hd` marks a Google Workspace domain. Any other address may have changed hands since Google verified it.
    isAuthoritative: (email, payload) => email.endsWith('@gmail.com') || typeof payload.hd === 'string',
  });
}
