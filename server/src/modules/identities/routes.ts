// Sign-in with Google and Apple.
import { html } from 'hono/html';
import { renderPage } from '../../html/render-page.ts';
import { defineRoute } from '../../http/define-route.ts';
import { sessionSchema } from '../auth/schemas.ts';
import { CALLBACK_PATH, createReturnUrl, startAttempt } from './attempts.ts';
import {
  attemptRequestSchema,
  attemptSchema,
  providerPageSchema,
  socialCredentialsSchema,
} from './schemas.ts';
import { signInWithProvider } from './sign-in-with-provider.ts';

const SOCIAL_SIGN_IN_LIMIT = { name: 'social_sign_ins_per_client', maxCount: 1_200, windowSeconds: 3_600 };

export const identityRoutes = [
  defineRoute({
    method: 'get',
    path: '/auth/social/providers',
    operationId: 'listIdentityProviders',
    summary: 'List the providers that this server is configured for',
    access: 'guest',
    response: providerPageSchema,
    handle: ({ identityProviders }) =>
      Promise.resolve({ items: identityProviders.map(({ id }) => id), nextCursor: null }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/social/attempts',
    operationId: 'startSignInAttempt',
    summary: 'Get a single-use nonce and the provider’s authorization URL',
    access: 'guest',
    rateLimit: SOCIAL_SIGN_IN_LIMIT,
    body: attemptRequestSchema,
    response: attemptSchema,
    handle: (dependencies, { body }) => startAttempt(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: CALLBACK_PATH,
    operationId: 'forwardProviderAnswer',
    summary: 'Receive the provider’s form post and redirect to the app',
    access: 'guest',
    responseMediaType: 'text/html',
    async handle(dependencies, { context }) {
      const returnUrl = await createReturnUrl(dependencies, new URLSearchParams(await context.req.text()));
      if (returnUrl) return context.redirect(returnUrl, 303);
      const title = 'This sign-in has expired';
      return renderPage({
        title,
        status: 400,
        content: html`<h1>${title}</h1>
          <p>Go back to Lanyard and try again.</p>`,
      });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/social/sessions',
    operationId: 'createSocialSession',
    summary: 'Exchange a provider’s ID token and the raw nonce for a session token',
    access: 'guest',
    rateLimit: SOCIAL_SIGN_IN_LIMIT,
    body: socialCredentialsSchema,
    response: sessionSchema,
    handle: (dependencies, { body }) => signInWithProvider(dependencies, body),
  }),
];
