// Scanning a photo, and a collector's recent scans.
import { defineRoute, imageFormSchema } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { createScan } from './create-scan.ts';
import { getScan, getScanImage, listScans } from './read-scans.ts';
import { scanPageSchema, scanParamsSchema, scanSchema } from './schemas.ts';

export const scanRoutes = [
  defineRoute({
    method: 'post',
    path: '/scans',
    operationId: 'createScan',
    summary: 'Find the catalog pins that match a photo',
    access: 'account',
    rateLimit: { name: 'scans', maxCount: 30, windowSeconds: 60 },
    body: imageFormSchema,
    response: scanSchema,
    handle: async (dependencies, { user, body }) =>
      createScan(dependencies, user.id, new Uint8Array(await body.file.arrayBuffer())),
  }),
  defineRoute({
    method: 'get',
    path: '/scans',
    operationId: 'listScans',
    summary: 'List my scans, newest first',
    access: 'account',
    query: pageQuerySchema,
    response: scanPageSchema,
    handle: ({ database }, { user, query }) => listScans(database, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/scans/{scanId}',
    operationId: 'getScan',
    summary: 'Get one of my scans',
    access: 'account',
    params: scanParamsSchema,
    response: scanSchema,
    handle: ({ database }, { user, params }) => getScan(database, user.id, params.scanId),
  }),
  defineRoute({
    method: 'get',
    path: '/scans/{scanId}/image',
    operationId: 'getScanImage',
    summary: 'Get the photo of one of my scans',
    access: 'account',
    params: scanParamsSchema,
    responseMediaType: 'image/jpeg',
    handle: async (dependencies, { user, params, context }) =>
      context.body(await getScanImage(dependencies, user.id, params.scanId), 200, {
        'Content-Type': 'image/jpeg',
        'Cache-Control': 'private, max-age=86400',
        Vary: 'Authorization',
      }),
  }),
];
