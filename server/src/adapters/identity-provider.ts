// What the server needs from Google or Apple to sign a collector in, and the token verification that they share.
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';

export type IdentityProviderId = 'apple' | 'google';

export interface IdentityClaims {
  subject: string;
  nonceHash: string;
  /** Set only where the provider runs the mailbox, and so can vouch for who holds it today. */
  authoritativeEmail: string | null;
}

export interface IdentityProvider {
  id: IdentityProviderId;
  /** The provider posts its response to `redirectUrl`. */
  createAuthorizationUrl(request: AuthorizationRequest): string;
  /** Resolves to null where the signature, issuer, audience or expiry is wrong. */
  verifyIdToken(idToken: string, now: Date): Promise<IdentityClaims | null>;
  /** Present where the provider requires its grant to be revoked when the account is deleted. */
  grants?: {
    /** Resolves to the refresh token, encrypted for storage. */
    exchangeCode(code: string, redirectUrl: string, now: Date): Promise<string>;
    revoke(encryptedRefreshToken: string, now: Date): Promise<void>;
  };
}

export interface AuthorizationRequest {
  redirectUrl: string;
  state: string;
  nonceHash: string;
}

export interface OpenIdEndpoints {
  issuers: string[];
  authorizationUrl: string;
  keySetUrl: string;
}

interface OpenIdSettings extends OpenIdEndpoints {
  id: IdentityProviderId;
  clientId: string;
  parameters: { response_type: string; scope: string };
  isAuthoritative: (email: string, payload: JWTPayload) => boolean;
}

/** These mean that the provider's keys could not be fetched, which says nothing about the token. */
function isKeySetFailure(error: unknown): boolean {
  return (
    !(error instanceof errors.JOSEError) ||
    error instanceof errors.JWKSTimeout ||
    error.code === errors.JOSEError.code
  );
}

export function createOpenIdProvider(settings: OpenIdSettings): IdentityProvider {
  const { id, clientId, issuers, authorizationUrl, parameters, isAuthoritative } = settings;
  const keySet = createRemoteJWKSet(new URL(settings.keySetUrl));
  return {
    id,
    createAuthorizationUrl({ redirectUrl, state, nonceHash }) {
      const query = {
        ...parameters,
        client_id: clientId,
        redirect_uri: redirectUrl,
        response_mode: 'form_post',
        state,
        nonce: nonceHash,
      };
      return `${authorizationUrl}?${new URLSearchParams(query).toString().replaceAll('+', '%20')}`;
    },
    async verifyIdToken(idToken, now) {
      try {
        const { payload } = await jwtVerify<{ sub: string; nonce: string; email?: string }>(idToken, keySet, {
          issuer: issuers,
          audience: clientId,
          algorithms: ['RS256'],
          requiredClaims: ['sub', 'exp', 'nonce'],
          currentDate: now,
        });
        const email = payload.email?.toLowerCase();
        // Apple sends email_verified as a boolean or as a string.
        const isVerified = payload.email_verified === true || payload.email_verified === 'true';
        return {
          subject: payload.sub,
          nonceHash: payload.nonce,
          authoritativeEmail: email && isVerified && isAuthoritative(email, payload) ? email : null,
        };
      } catch (error) {
        if (isKeySetFailure(error)) throw error;
        return null;
      }
    },
  };
}
