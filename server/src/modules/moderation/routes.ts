// Reporting, and the moderators' queues, decisions and log.
import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { locationInputSchema, locationPageSchema, locationSchema } from '../locations/schemas.ts';
import { listAuditEntries } from './audit-log.ts';
import { createReport } from './create-report.ts';
import { decideReport } from './decide-report.ts';
import { listOpenReports } from './list-reports.ts';
import { editLocation, listPendingLocations, reviewLocation } from './moderate-locations.ts';
import { countQueues } from './queue-counts.ts';
import {
  auditPageSchema,
  decisionInputSchema,
  queueCountsSchema,
  reportInputSchema,
  reportPageSchema,
  reviewInputSchema,
} from './schemas.ts';
import { reinstateCollector } from './suspension.ts';

const locationParams = z.object({ locationId: idSchema });

export const moderationRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report content, a collector or a problem to the moderators',
    access: 'collector',
    allowsSuspended: true,
    rateLimit: { name: 'reports', maxCount: 30, windowSeconds: 3_600 },
    body: reportInputSchema,
    handle: (dependencies, { user, body }) => createReport(dependencies, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/counts',
    operationId: 'getModerationCounts',
    summary: 'Count what is waiting in each queue',
    access: 'moderator',
    response: queueCountsSchema,
    handle: ({ database }) => countQueues(database),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/reports',
    operationId: 'listReports',
    summary: 'List the open reports, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: reportPageSchema,
    handle: ({ database }, { query }) => listOpenReports(database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/reports/{reportId}/decision',
    operationId: 'decideReport',
    summary: 'Act on a report or dismiss it',
    access: 'moderator',
    params: z.object({ reportId: idSchema }),
    body: decisionInputSchema,
    handle: (dependencies, { user, params, body }) =>
      decideReport(dependencies, user.id, params.reportId, body.decision),
  }),
  defineRoute({
    method: 'delete',
    path: '/moderation/suspensions/{userId}',
    operationId: 'reinstateCollector',
    summary: 'Lift a suspension',
    access: 'moderator',
    params: z.object({ userId: idSchema }),
    handle: (dependencies, { user, params }) => reinstateCollector(dependencies, user.id, params.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/locations',
    operationId: 'listPendingLocations',
    summary: 'List the suggested locations, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: locationPageSchema,
    handle: ({ database }, { query }) => listPendingLocations(database, query),
  }),
  defineRoute({
    method: 'put',
    path: '/moderation/locations/{locationId}',
    operationId: 'updateLocation',
    summary: 'Edit a location',
    access: 'moderator',
    params: locationParams,
    body: locationInputSchema,
    response: locationSchema,
    handle: (dependencies, { user, params, body }) =>
      editLocation(dependencies, user.id, params.locationId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/locations/{locationId}/review',
    operationId: 'reviewLocation',
    summary: 'Approve or reject a suggested location',
    access: 'moderator',
    params: locationParams,
    body: reviewInputSchema,
    handle: (dependencies, { user, params, body }) =>
      reviewLocation(dependencies, user.id, params.locationId, body.isApproved),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/audit-entries',
    operationId: 'listAuditEntries',
    summary: 'List moderators’ actions, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: auditPageSchema,
    handle: ({ database }, { query }) => listAuditEntries(database, query),
  }),
];
