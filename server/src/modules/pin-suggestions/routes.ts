// Suggesting pins for the catalog, and the moderators' review.
import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { approveSuggestion, findLikelyDuplicates, rejectSuggestion } from './review-suggestion.ts';
import {
  approvalSchema,
  duplicatePageSchema,
  rejectionSchema,
  suggestionInputSchema,
  suggestionPageSchema,
} from './schemas.ts';
import { createSuggestion, listOwnSuggestions, listPendingSuggestions } from './suggestions.ts';

const suggestionParams = z.object({ suggestionId: idSchema });

export const suggestionRoutes = [
  defineRoute({
    method: 'post',
    path: '/pin-suggestions',
    operationId: 'suggestPin',
    summary: 'Suggest a pin, or a photo for a pin that has none',
    access: 'collector',
    rateLimit: { name: 'pin_suggestions', maxCount: 100, windowSeconds: 86_400 },
    body: suggestionInputSchema,
    handle: (dependencies, { user, body }) => createSuggestion(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/pin-suggestions',
    operationId: 'listMySuggestions',
    summary: 'List my suggestions, newest first',
    access: 'collector',
    query: pageQuerySchema,
    response: suggestionPageSchema,
    handle: ({ database }, { user, query }) => listOwnSuggestions(database, user.id, query),
  }),
];

export const suggestionReviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/moderation/pin-suggestions',
    operationId: 'listPendingSuggestions',
    summary: 'List the pending suggestions, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: suggestionPageSchema,
    handle: ({ database }, { query }) => listPendingSuggestions(database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/pin-suggestions/{suggestionId}/duplicates',
    operationId: 'listLikelyDuplicates',
    summary: 'Match a suggestion’s photo against the catalog',
    access: 'moderator',
    params: suggestionParams,
    response: duplicatePageSchema,
    handle: (dependencies, { params }) => findLikelyDuplicates(dependencies, params.suggestionId),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/pin-suggestions/{suggestionId}/approval',
    operationId: 'approveSuggestion',
    summary: 'Add the suggested pin or photo to the catalog',
    access: 'moderator',
    params: suggestionParams,
    body: approvalSchema,
    handle: (dependencies, { user, params, body }) =>
      approveSuggestion(dependencies, user.id, params.suggestionId, body.details),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/pin-suggestions/{suggestionId}/rejection',
    operationId: 'rejectSuggestion',
    summary: 'Reject a suggestion, optionally as a duplicate of a catalog pin',
    access: 'moderator',
    params: suggestionParams,
    body: rejectionSchema,
    handle: (dependencies, { user, params, body }) =>
      rejectSuggestion(dependencies, user.id, params.suggestionId, body.duplicatePinId),
  }),
];
