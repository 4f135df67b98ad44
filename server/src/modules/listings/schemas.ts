// Request and response schemas of listings, comments and shipping fees.
import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  allowNull,
  countrySchema,
  createQueryIntegerSchema,
  createTextSchema,
  idSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { pinSchema } from '../catalog/schemas.ts';
import { conditionSchema } from '../collection/schemas.ts';
import { ratingSummarySchema } from '../ratings/schemas.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';
import { listingKindEnum, listingStatusEnum } from './tables.ts';

const listingKindSchema = z.enum(listingKindEnum.enumValues).openapi('ListingKind');
const listingStatusSchema = z.enum(listingStatusEnum.enumValues).openapi('ListingStatus');
const feeSchema = z.int().min(0).max(LIMITS.shippingCents);

export const shippingFeesSchema = z
  .object({ domesticCents: feeSchema, internationalCents: feeSchema.nullable() })
  .openapi('ShippingFees');

export const sellerSettingsSchema = z
  .object({
    currency: z.string(),
    canSell: z.boolean().openapi({ description: 'False where the processor cannot pay out' }),
    shipping: allowNull(shippingFeesSchema),
  })
  .openapi('SellerSettings');

export const listingSchema = z
  .object({
    id: idSchema,
    pin: pinSchema,
    seller: collectorSummarySchema,
    kind: listingKindSchema,
    status: listingStatusSchema,
    priceCents: z.int().nullable(),
    currency: z.string(),
    quantity: z.int(),
    availableQuantity: z.int().openapi({ description: 'Listed units that no order or trade has reserved' }),
    condition: conditionSchema,
    photoUrls: z.array(z.string()),
    thumbnailUrl: z.string(),
    description: z.string(),
    shipping: allowNull(shippingFeesSchema),
    createdAt: timestampSchema,
  })
  .openapi('Listing');

export const listingDetailSchema = listingSchema
  .extend({
    shareUrl: z.string(),
    sellerSaleCount: z.int(),
    sellerRating: ratingSummarySchema,
    cartQuantity: z.int(),
  })
  .openapi('ListingDetail');

export const listingPageSchema = createPageSchema('ListingPage', listingSchema);

export const listingInputSchema = z
  .object({
    pinId: idSchema,
    condition: conditionSchema,
    kind: listingKindSchema,
    priceCents: z.int().min(1).max(LIMITS.priceCents).nullable(),
    quantity: z.int().min(1).max(LIMITS.ownedQuantity),
    photoUrls: z.array(createTextSchema(200)).min(1).max(LIMITS.listingPhotoCount),
    description: createTextSchema(LIMITS.listingDescriptionLength),
  })
  .refine(({ kind, priceCents }) => (kind === 'trade') === (priceCents === null), {
    path: ['priceCents'],
    message: 'must be null for kind trade, and only then',
  })
  .openapi('ListingInput');

export const listingParamsSchema = z.object({ listingId: idSchema });

export const listingQuerySchema = pageQuerySchema.extend({
  segment: z.enum(['sale', 'trade', 'iso']).openapi('MarketSegment').optional(),
  query: searchQuerySchema.optional(),
  pinId: idSchema.optional(),
  sellerId: idSchema.optional(),
  minPriceCents: createQueryIntegerSchema(0, LIMITS.priceCents).optional(),
  maxPriceCents: createQueryIntegerSchema(0, LIMITS.priceCents).optional(),
  condition: conditionSchema.optional(),
  country: countrySchema.optional(),
  shipping: z.enum(['ships_to_me', 'free']).openapi('ShippingFilter').optional(),
  destination: countrySchema
    .optional()
    .openapi({ description: "For `shipping`; defaults to the caller's country" }),
  sort: z.enum(['newest', 'price_low', 'price_high']).openapi('ListingSort').optional(),
});

export const ownListingQuerySchema = pageQuerySchema.extend({
  status: z.enum(['active', 'paused', 'sold']).optional(),
  pinId: idSchema.optional(),
});

export const commentSchema = z
  .object({ id: idSchema, author: collectorSummarySchema, body: z.string(), createdAt: timestampSchema })
  .openapi('Comment');
export const commentPageSchema = createPageSchema('CommentPage', commentSchema);
export const commentInputSchema = z
  .object({ body: createTextSchema(LIMITS.commentLength).min(1) })
  .openapi('CommentInput');

export type ShippingFees = z.infer<typeof shippingFeesSchema>;
export type SellerSettings = z.infer<typeof sellerSettingsSchema>;
export type Listing = z.infer<typeof listingSchema>;
export type ListingDetail = z.infer<typeof listingDetailSchema>;
export type ListingInput = z.infer<typeof listingInputSchema>;
export type ListingQuery = z.infer<typeof listingQuerySchema>;
export type OwnListingQuery = z.infer<typeof ownListingQuerySchema>;
export type Comment = z.infer<typeof commentSchema>;
