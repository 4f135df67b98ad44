// Request and response schemas of the sync protocol. Times are epoch milliseconds.
import { z } from '@hono/zod-openapi';
import { allowNull, idSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { pinSchema } from '../catalog/schemas.ts';
import { collectionChangesSchema, collectionEditSchema, rejectionCodeSchema } from '../collection/schemas.ts';

const mutationSchema = z
  .object({ id: idSchema, editedAt: z.int().min(0), edit: collectionEditSchema })
  .openapi('CollectionMutation');

export const pushRequestSchema = z
  .object({ mutations: z.array(mutationSchema).min(1).max(LIMITS.pushMutationCount) })
  .openapi('PushRequest');

export const pushResultSchema = z
  .object({
    results: z.array(z.object({ mutationId: idSchema, rejectionCode: allowNull(rejectionCodeSchema) })),
    changes: collectionChangesSchema,
    serverTime: z.int(),
  })
  .openapi('PushResult');

export const pullRequestSchema = z.object({ cursor: z.string().nullable() }).openapi('PullRequest');

export const pullResultSchema = z
  .object({
    isReset: z
      .boolean()
      .openapi({ description: 'The device must discard its cache before it applies this page' }),
    changes: collectionChangesSchema,
    pins: z.array(pinSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
    serverTime: z.int(),
  })
  .openapi('PullResult');

export type CollectionMutation = z.infer<typeof mutationSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PullResult = z.infer<typeof pullResultSchema>;
