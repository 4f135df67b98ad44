// Collections out to, and in from, spreadsheets.
import { z } from '@hono/zod-openapi';
import { defineRoute, spreadsheetFormSchema } from '../../http/define-route.ts';
import { exportList } from './export-list.ts';
import { importBatch } from './import-batch.ts';
import { previewImport } from './preview-import.ts';
import {
  csvFileSchema,
  importBatchSchema,
  importResultSchema,
  listKindSchema,
  previewSchema,
} from './schemas.ts';

const FILE_LIMIT = { name: 'collection_files', maxCount: 120, windowSeconds: 3_600 };

export const spreadsheetRoutes = [
  defineRoute({
    method: 'get',
    path: '/collection/export',
    operationId: 'exportList',
    summary: 'Write my owned pins, wishlist or boards as CSV',
    access: 'collector',
    rateLimit: FILE_LIMIT,
    query: z.object({ kind: listKindSchema }),
    response: csvFileSchema,
    handle: ({ database }, { user, query }) => exportList(database, user.id, query.kind),
  }),
  defineRoute({
    method: 'post',
    path: '/collection/import-previews',
    operationId: 'previewImport',
    summary: 'Match a CSV file’s rows against the catalog, without saving',
    access: 'collector',
    allowsSuspended: true,
    rateLimit: FILE_LIMIT,
    body: spreadsheetFormSchema,
    response: previewSchema,
    handle: async ({ database }, { body }) =>
      previewImport(database, new Uint8Array(await body.file.arrayBuffer())),
  }),
  defineRoute({
    method: 'post',
    path: '/collection/import-batches',
    operationId: 'importBatch',
    summary: 'Add previewed rows that I do not have yet',
    access: 'collector',
    allowsSuspended: true,
    rateLimit: { name: 'import_batches', maxCount: 2_000, windowSeconds: 3_600 },
    body: importBatchSchema,
    response: importResultSchema,
    handle: (dependencies, { user, body }) => importBatch(dependencies, user.id, body),
  }),
];
