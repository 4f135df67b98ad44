// Sign-in and sign-out. The per-IP limits leave room for a park's shared Wi-Fi.
import { defineRoute } from '../../http/define-route.ts';
import { requestEmailCode } from './email-codes.ts';
import {
  emailCodeReceiptSchema,
  emailCodeRequestSchema,
  emailCredentialsSchema,
  sessionSchema,
} from './schemas.ts';
import { revokeSession } from './sessions.ts';
import { signInWithEmail } from './sign-in-with-email.ts';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/email-codes',
    operationId: 'requestEmailCode',
    summary: 'Email a one-time sign-in code',
    access: 'guest',
    rateLimit: { name: 'email_codes_per_client', maxCount: 300, windowSeconds: 3_600 },
    body: emailCodeRequestSchema,
    response: emailCodeReceiptSchema,
    handle: (dependencies, { body }) => requestEmailCode(dependencies, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sessions',
    operationId: 'createSession',
    summary: 'Exchange an emailed code for a session token',
    access: 'guest',
    rateLimit: { name: 'code_attempts_per_client', maxCount: 600, windowSeconds: 3_600 },
    body: emailCredentialsSchema,
    response: sessionSchema,
    handle: (dependencies, { body }) => signInWithEmail(dependencies, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/sessions/current',
    operationId: 'deleteSession',
    summary: 'Revoke the current session token',
    access: 'account',
    handle: ({ database }, { user }) => revokeSession(database, user.sessionId),
  }),
];
