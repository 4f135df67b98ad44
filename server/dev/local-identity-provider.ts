// A local OpenID provider that stands in for Google and Apple. The real adapters verify its tokens.
import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { html } from 'hono/html';
import {
  type CryptoKey,
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  type JWTPayload,
  jwtVerify,
  SignJWT,
} from 'jose';
import { createAppleIdentity } from '../src/adapters/apple-identity.ts';
import { createGoogleIdentity } from '../src/adapters/google-identity.ts';
import type { Clock } from '../src/clock.ts';
import { renderPage } from '../src/html/render-page.ts';
import { listenForHttp } from '../src/http/http-server.ts';

const HOSTNAME = '127.0.0.1';
const CLIENT_ID = 'app.lanyard.dev';
const TEAM_ID = 'DEVTEAM';
const TOKEN_LIFETIME_SECONDS = 3_600;

/** A Workspace domain, so that Google vouches for these addresses and they link to the sample collectors. */
const SAMPLE_DOMAIN = 'example.com';

/** Listens on loopback only. The dev server also serves `authorizationPages`, for a phone. */
export async function startLocalIdentityProvider(clock: Clock) {
  const httpServer = await listenForHttp(0, HOSTNAME);
  const origin = `http://${HOSTNAME}:${httpServer.port}`;
  const tokenKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const activeRefreshTokens = new Set<string>();

  function signIdToken(claims: JWTPayload, signingKey: CryptoKey = tokenKeys.privateKey): Promise<string> {
    const exp = Math.floor(clock.now().getTime() / 1000) + TOKEN_LIFETIME_SECONDS;
    return new SignJWT({ iss: origin, aud: CLIENT_ID, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(signingKey);
  }

  function renderAnswerForm(
    request: Record<string, string>,
    label: string,
    fields: Record<string, string>,
    style = '',
  ) {
    return html`<form method="post" action="${request.redirect_uri}">
      ${Object.entries({ ...fields, state: request.state }).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
      <button class="button ${style}">${label}</button>
    </form>`;
  }

  async function renderAuthorizationPage(
    providerName: string,
    request: Record<string, string>,
    accounts: Record<string, JWTPayload>,
  ) {
    const title = `Sign in with ${providerName}`;
    const accountForms = Object.entries(accounts).map(async ([label, claims]) => {
      const idToken = await signIdToken({ ...claims, email_verified: true, nonce: request.nonce });
      return renderAnswerForm(request, label, { id_token: idToken, code: randomUUID() });
    });
    const content = html`<h1>${title}</h1>
      <p class="secondary">This page stands in for ${providerName} during development.</p>
      ${await Promise.all(accountForms)}
      ${await renderAnswerForm(request, 'Cancel', { error: 'access_denied' }, 'outline')}`;
    return renderPage({ title, content });
  }

  /** Returns the form of a request that carries a valid client secret, as Apple requires. */
  async function readClientForm(request: Request): Promise<URLSearchParams> {
    const form = new URLSearchParams(await request.text());
    const expectedClaims = {
      issuer: TEAM_ID,
      subject: CLIENT_ID,
      audience: origin,
      currentDate: clock.now(),
    };
    await jwtVerify(form.get('client_secret') ?? '', clientKeys.publicKey, expectedClaims);
    return form;
  }

  const authorizationPages = new Hono()
    .get('/google/authorize', ({ req }) =>
      renderAuthorizationPage('Google', req.query(), {
        'Continue as Maya': { sub: 'maya', email: `maya@${SAMPLE_DOMAIN}`, hd: SAMPLE_DOMAIN },
        'Continue as a new collector': {
          sub: randomUUID(),
          email: `${randomUUID().slice(0, 8)}@${SAMPLE_DOMAIN}`,
          hd: SAMPLE_DOMAIN,
        },
      }),
    )
    .get('/auth/authorize', ({ req }) =>
      renderAuthorizationPage('Apple', req.query(), {
        'Continue as a returning collector': { sub: 'returning' },
        'Continue as a new collector': { sub: randomUUID() },
      }),
    );

  httpServer.serve(
    new Hono()
      .get('/auth/keys', async (context) => context.json({ keys: [await exportJWK(tokenKeys.publicKey)] }))
      .route('/', authorizationPages)
      .post('/auth/token', async (context) => {
        await readClientForm(context.req.raw);
        const refreshToken = randomUUID();
        activeRefreshTokens.add(refreshToken);
        return context.json({ refresh_token: refreshToken });
      })
      .post('/auth/revoke', async (context) => {
        activeRefreshTokens.delete((await readClientForm(context.req.raw)).get('token') ?? '');
        return context.body(null);
      }),
  );

  const privateKey = await exportPKCS8(clientKeys.privateKey);
  const adapters = [
    createAppleIdentity(
      {
        clientId: CLIENT_ID,
        teamId: TEAM_ID,
        keyId: 'dev',
        privateKey,
        encryptionSecret: 'development only',
      },
      origin,
    ),
    createGoogleIdentity(CLIENT_ID, {
      issuers: [origin],
      authorizationUrl: `${origin}/google/authorize`,
      keySetUrl: `${origin}/auth/keys`,
    }),
  ];
  return { origin, authorizationPages, adapters, signIdToken, activeRefreshTokens, close: httpServer.close };
}
