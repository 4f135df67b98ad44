// The two routes through which a device keeps its collection in step with the server.
import { defineRoute } from '../../http/define-route.ts';
import { pullChanges } from './pull-changes.ts';
import { pushMutations } from './push-mutations.ts';
import { pullRequestSchema, pullResultSchema, pushRequestSchema, pushResultSchema } from './schemas.ts';

/** Leaves room for the largest import and a full pull in the same minute. */
const SYNC_RATE_LIMIT = { name: 'sync', maxCount: 3_000, windowSeconds: 60 };

export const syncRoutes = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    operationId: 'pushMutations',
    summary: 'Apply queued edits to my collection, wishlist and boards',
    access: 'collector',
    allowsSuspended: true,
    rateLimit: SYNC_RATE_LIMIT,
    body: pushRequestSchema,
    response: pushResultSchema,
    handle: (dependencies, { user, body }) => pushMutations(dependencies, user.id, body.mutations),
  }),
  defineRoute({
    method: 'post',
    path: '/sync/pull',
    operationId: 'pullChanges',
    summary: 'Get the changes to my collection, and to its catalog pins, after a cursor',
    access: 'collector',
    allowsSuspended: true,
    rateLimit: SYNC_RATE_LIMIT,
    body: pullRequestSchema,
    response: pullResultSchema,
    handle: (dependencies, { user, body }) => pullChanges(dependencies, user.id, body.cursor),
  }),
];
