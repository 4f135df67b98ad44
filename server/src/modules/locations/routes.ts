// The trading map's locations.
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { listLocations, suggestLocation } from './locations.ts';
import { locationInputSchema, locationPageSchema, locationSchema } from './schemas.ts';

export const locationRoutes = [
  defineRoute({
    method: 'get',
    path: '/locations',
    operationId: 'listLocations',
    summary: 'List the approved locations and my pending suggestions',
    access: 'guest',
    query: pageQuerySchema,
    response: locationPageSchema,
    handle: ({ database }, { user, query }) => listLocations(database, user?.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/locations',
    operationId: 'suggestLocation',
    summary: 'Suggest a location, which stays pending until a moderator approves it',
    access: 'collector',
    rateLimit: { name: 'location_suggestions', maxCount: 20, windowSeconds: 86_400 },
    body: locationInputSchema,
    response: locationSchema,
    handle: (dependencies, { user, body }) => suggestLocation(dependencies, user.id, body),
  }),
];
