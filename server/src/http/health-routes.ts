// The readiness check for load balancers and scripts.
import { z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { defineRoute } from './define-route.ts';
import { ApiError } from './errors.ts';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server is ready',
    access: 'guest',
    response: z.object({ status: z.literal('ok') }).openapi('Health'),
    async handle({ database, matcher }) {
      await database.execute(sql`select 1`).catch(() => {
        throw new ApiError('service_unavailable', 'The database is unreachable');
      });
      if (!matcher.isReady())
        throw new ApiError('service_unavailable', "The matcher's index is still loading");
      return { status: 'ok' as const };
    },
  }),
];
