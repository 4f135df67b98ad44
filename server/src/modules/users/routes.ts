// The signed-in account and its profile.
import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/define-route.ts';
import { getCurrentUser } from './current-user.ts';
import { getHandleAvailability } from './handles.ts';
import { saveProfile } from './save-profile.ts';
import { currentUserSchema, handleAvailabilitySchema, handleSchema, profileInputSchema } from './schemas.ts';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in account',
    access: 'account',
    response: currentUserSchema,
    handle: ({ database }, { user }) => getCurrentUser(database, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/me/profile',
    operationId: 'saveProfile',
    summary: 'Create or replace my profile',
    access: 'account',
    body: profileInputSchema,
    response: currentUserSchema,
    handle: ({ database }, { user, body }) => saveProfile(database, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/handles/{handle}',
    operationId: 'getHandleAvailability',
    summary: 'Check whether a handle is free',
    access: 'account',
    params: z.object({ handle: handleSchema }),
    response: handleAvailabilitySchema,
    handle: ({ database }, { user, params }) => getHandleAvailability(database, user.id, params.handle),
  }),
];
