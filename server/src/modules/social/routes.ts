// Profiles, follows, blocks, sharing, public boards and the feed.
import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { blockCollector, listBlockedCollectors, unblockCollector } from './blocks.ts';
import { getCollectorProfile } from './collectors.ts';
import { findCollectors } from './find-collectors.ts';
import { followCollector, listFollows, unfollowCollector } from './follows.ts';
import { listFeed } from './list-feed.ts';
import { getPublicBoard, listPublicBoards } from './public-boards.ts';
import * as schemas from './schemas.ts';
import { listSharedPins, listTraders } from './shared-pins.ts';
import { getSharingSettings, updateSharingSettings } from './sharing-settings.ts';

export const socialRoutes = [
  defineRoute({
    method: 'get',
    path: '/feed',
    operationId: 'listFeed',
    summary: 'List the additions and listings of those I follow',
    access: 'collector',
    query: pageQuerySchema,
    response: schemas.feedPageSchema,
    handle: ({ database }, { user, query }) => listFeed(database, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/collectors',
    operationId: 'listCollectors',
    summary: 'Search for collectors, or get suggestions',
    access: 'guest',
    query: schemas.collectorQuerySchema,
    response: schemas.collectorPageSchema,
    handle: ({ database }, { user, query }) => findCollectors(database, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/collectors/{collectorId}',
    operationId: 'getCollector',
    summary: "Get a collector's profile",
    access: 'guest',
    params: schemas.collectorParamsSchema,
    response: schemas.collectorProfileSchema,
    handle: ({ database }, { user, params }) => getCollectorProfile(database, user?.id, params.collectorId),
  }),
  defineRoute({
    method: 'get',
    path: '/collectors/{collectorId}/follows',
    operationId: 'listFollows',
    summary: "List a collector's followers, or those they follow",
    access: 'guest',
    params: schemas.collectorParamsSchema,
    query: schemas.followQuerySchema,
    response: schemas.collectorPageSchema,
    handle: ({ database }, { user, params, query }) =>
      listFollows(database, user?.id, params.collectorId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/collectors/{collectorId}/pins',
    operationId: 'listSharedPins',
    summary: 'List the pins that a collector offers, shares or wishes for',
    access: 'guest',
    params: schemas.collectorParamsSchema,
    query: schemas.sharedPinQuerySchema,
    response: schemas.sharedPinPageSchema,
    handle: ({ database }, { user, params, query }) =>
      listSharedPins(database, user?.id, params.collectorId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/pins/{pinId}/traders',
    operationId: 'listTraders',
    summary: 'List the other collectors who have a pin for trade',
    access: 'guest',
    params: z.object({ pinId: idSchema }),
    query: pageQuerySchema,
    response: schemas.traderPageSchema,
    handle: ({ database }, { user, params, query }) => listTraders(database, user?.id, params.pinId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/boards',
    operationId: 'listPublicBoards',
    summary: 'List public boards',
    access: 'guest',
    query: schemas.publicBoardQuerySchema,
    response: schemas.publicBoardPageSchema,
    handle: ({ database }, { user, query }) => listPublicBoards(database, user?.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/boards/{boardId}',
    operationId: 'getPublicBoard',
    summary: 'Get a public board',
    access: 'guest',
    params: schemas.boardParamsSchema,
    response: schemas.publicBoardSchema,
    handle: ({ database }, { user, params }) => getPublicBoard(database, user?.id, params.boardId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/following/{collectorId}',
    operationId: 'followCollector',
    summary: 'Follow a collector',
    access: 'collector',
    rateLimit: { name: 'follows', maxCount: 200, windowSeconds: 3_600 },
    params: schemas.collectorParamsSchema,
    handle: (dependencies, { user, params }) => followCollector(dependencies, user.id, params.collectorId),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/following/{collectorId}',
    operationId: 'unfollowCollector',
    summary: 'Stop following a collector',
    access: 'collector',
    params: schemas.collectorParamsSchema,
    handle: ({ database }, { user, params }) => unfollowCollector(database, user.id, params.collectorId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/blocks',
    operationId: 'listBlockedCollectors',
    summary: 'List the collectors whom I have blocked',
    access: 'collector',
    query: pageQuerySchema,
    response: schemas.collectorPageSchema,
    handle: ({ database }, { user, query }) => listBlockedCollectors(database, user.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/me/blocks/{collectorId}',
    operationId: 'blockCollector',
    summary: 'Block a collector',
    access: 'collector',
    params: schemas.collectorParamsSchema,
    handle: (dependencies, { user, params }) => blockCollector(dependencies, user.id, params.collectorId),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/blocks/{collectorId}',
    operationId: 'unblockCollector',
    summary: 'Unblock a collector',
    access: 'collector',
    params: schemas.collectorParamsSchema,
    handle: ({ database }, { user, params }) => unblockCollector(database, user.id, params.collectorId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/sharing',
    operationId: 'getSharingSettings',
    summary: 'Get what I share',
    access: 'collector',
    response: schemas.sharingSettingsSchema,
    handle: ({ database }, { user }) => getSharingSettings(database, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/sharing',
    operationId: 'updateSharingSettings',
    summary: 'Change what I share',
    access: 'collector',
    body: schemas.sharingChangesSchema,
    handle: ({ database }, { user, body }) => updateSharingSettings(database, user.id, body),
  }),
];
