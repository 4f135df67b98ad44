// Request and response schemas of notifications.
import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import { allowNull, idSchema, timestampSchema } from '../../http/schemas.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';
import { notificationCategoryEnum, pushPlatformEnum } from './tables.ts';

const MAX_DEVICE_TOKEN_LENGTH = 1_000;

const categorySchema = z.enum(notificationCategoryEnum.enumValues).openapi('NotificationCategory');

const activitySchema = z
  .object({
    id: idSchema,
    category: categorySchema,
    actor: allowNull(collectorSummarySchema),
    summary: z.string().openapi({ description: 'Follows the actor’s name where there is an actor' }),
    preview: z.string().nullable(),
    path: z.string().openapi({ description: 'The app link to open' }),
    imageUrl: z.string().nullable(),
    createdAt: timestampSchema,
    isRead: z.boolean(),
  })
  .openapi('Activity');

export const activityPageSchema = createPageSchema('ActivityPage', activitySchema);

export const unreadActivitySchema = z.object({ count: z.int() }).openapi('UnreadActivity');

export const preferencesSchema = z
  .object({ mutedCategories: z.array(categorySchema).max(notificationCategoryEnum.enumValues.length) })
  .openapi('NotificationPreferences');

export const pushTokenSchema = z
  .object({
    platform: z.enum(pushPlatformEnum.enumValues),
    token: z
      .string()
      .max(MAX_DEVICE_TOKEN_LENGTH)
      .regex(/^[\w:.-]+$/),
  })
  .openapi('PushToken');

export type Activity = z.infer<typeof activitySchema>;
export type NotificationPreferences = z.infer<typeof preferencesSchema>;
export type PushToken = z.infer<typeof pushTokenSchema>;
