// Routes that exist only in development: test logins and control of the clock.
import { z } from '@hono/zod-openapi';
import { MINUTE_MS } from '../src/clock.ts';
import { defineRoute, type Route } from '../src/http/define-route.ts';
import { timestampSchema } from '../src/http/schemas.ts';
import { runDueJobs } from '../src/jobs/job-runner.ts';
import { issueSessionToken } from '../src/modules/auth/sessions.ts';
import { handleSchema } from '../src/modules/users/schemas.ts';
import type { AdjustableClock } from './adjustable-clock.ts';
import { findOrCreateCollector, SAMPLE_COLLECTORS } from './sample-collectors.ts';

const loginSchema = z.object({ handle: z.string(), displayName: z.string(), description: z.string() });

export function createDevRoutes(clock: AdjustableClock): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/logins',
      operationId: 'listTestLogins',
      summary: 'List the sample collectors',
      access: 'guest',
      response: z.object({ items: z.array(loginSchema) }),
      handle: () => Promise.resolve({ items: SAMPLE_COLLECTORS }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/sessions',
      operationId: 'createTestSession',
      summary: 'Sign in as a collector, who is created if needed',
      access: 'guest',
      body: z.object({ handle: handleSchema }),
      response: z.object({ token: z.string() }),
      async handle(dependencies, { body }) {
        const userId = await findOrCreateCollector(dependencies, body.handle);
        return { token: await issueSessionToken(dependencies.database, userId, clock.now()) };
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/clock',
      operationId: 'advanceClock',
      summary: 'Advance the clock and run the due jobs',
      access: 'guest',
      body: z.object({ advanceMinutes: z.number().min(0).max(10_000_000) }),
      response: z.object({ now: timestampSchema }),
      async handle(dependencies, { body }) {
        clock.advance(body.advanceMinutes * MINUTE_MS);
        await runDueJobs(dependencies);
        return { now: clock.now().toISOString() };
      },
    }),
  ];
}
