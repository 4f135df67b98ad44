// Request and response schemas of profiles, public boards and the feed.
import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  allowNull,
  countrySchema,
  idSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { pinPreviewSchema, pinSchema } from '../catalog/schemas.ts';
import { boardBackgroundSchema, conditionSchema, wishPrioritySchema } from '../collection/schemas.ts';
import { listingSchema } from '../listings/schemas.ts';
import { ratingSummarySchema } from '../ratings/schemas.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';

export const collectorParamsSchema = z.object({ collectorId: idSchema });
export const boardParamsSchema = z.object({ boardId: idSchema });

export const sharingSettingsSchema = z
  .object({ isCollectionShared: z.boolean(), isWishlistShared: z.boolean() })
  .openapi('SharingSettings');

export const sharingChangesSchema = z.object(sharingSettingsSchema.shape).partial();

const collectorSchema = z
  .object({
    ...collectorSummarySchema.shape,
    bio: z.string(),
    isFollowing: z.boolean().openapi({ description: 'The caller follows this collector' }),
  })
  .openapi('Collector');

export const collectorProfileSchema = z
  .object({
    ...collectorSchema.shape,
    ...sharingSettingsSchema.shape,
    isFollower: z.boolean().openapi({ description: 'This collector follows the caller' }),
    followerCount: z.int(),
    followingCount: z.int(),
    rating: ratingSummarySchema,
  })
  .openapi('CollectorProfile');

export const collectorPageSchema = createPageSchema('CollectorPage', collectorSchema);

export const collectorQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional().openapi({ description: 'Without it, the list has suggestions' }),
});

export const followQuerySchema = pageQuerySchema.extend({ relation: z.enum(['followers', 'following']) });

export const sharedPinQuerySchema = pageQuerySchema.extend({
  list: z.enum(['trade', 'collection', 'wishlist']),
});

const sharedPinSchema = z
  .object({
    id: idSchema,
    pin: pinSchema,
    offer: z.object({ condition: conditionSchema, quantity: z.int() }).nullable(),
    priority: allowNull(wishPrioritySchema),
  })
  .openapi('SharedPin', { description: '`offer` is set in the trade list, and `priority` in the wishlist' });

export const sharedPinPageSchema = createPageSchema('SharedPinPage', sharedPinSchema);

const traderSchema = z
  .object({ id: idSchema, collector: collectorSummarySchema, condition: conditionSchema, quantity: z.int() })
  .openapi('Trader');

export const traderPageSchema = createPageSchema('TraderPage', traderSchema);

const boardShape = {
  id: idSchema,
  name: z.string(),
  background: boardBackgroundSchema,
  owner: collectorSummarySchema,
  pinCount: z.int(),
};

export const publicBoardSchema = z.object({ ...boardShape, pins: z.array(pinSchema) }).openapi('PublicBoard');

const publicBoardSummarySchema = z
  .object({ ...boardShape, pins: z.array(pinPreviewSchema).openapi({ description: 'The first four' }) })
  .openapi('PublicBoardSummary');

export const publicBoardPageSchema = createPageSchema('PublicBoardPage', publicBoardSummarySchema);

export const publicBoardQuerySchema = pageQuerySchema.extend({
  collectorId: idSchema.optional(),
  setId: idSchema.optional(),
  seriesId: idSchema.optional(),
  characterId: idSchema.optional(),
  country: countrySchema.optional(),
});

const feedEventShape = { id: idSchema, actor: collectorSummarySchema, createdAt: timestampSchema };

const feedItemSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('pin_added'),
      ...feedEventShape,
      pinCount: z.int().openapi({ description: 'At most the feedBurstPinCount limit' }),
      pins: z.array(pinSchema).openapi({ description: 'The newest six' }),
    }),
    z.object({ type: z.literal('listing_created'), ...feedEventShape, listing: listingSchema }),
  ])
  .openapi('FeedItem');

export const feedPageSchema = createPageSchema('FeedPage', feedItemSchema);

export type SharingSettings = z.infer<typeof sharingSettingsSchema>;
export type Collector = z.infer<typeof collectorSchema>;
export type CollectorProfile = z.infer<typeof collectorProfileSchema>;
export type CollectorQuery = z.infer<typeof collectorQuerySchema>;
export type FollowQuery = z.infer<typeof followQuerySchema>;
export type SharedPin = z.infer<typeof sharedPinSchema>;
export type SharedPinQuery = z.infer<typeof sharedPinQuerySchema>;
export type Trader = z.infer<typeof traderSchema>;
export type PublicBoard = z.infer<typeof publicBoardSchema>;
export type PublicBoardQuery = z.infer<typeof publicBoardQuerySchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
