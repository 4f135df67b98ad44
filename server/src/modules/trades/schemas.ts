// Request and response schemas of trade matches, offers and trades.
import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  allowNull,
  countrySchema,
  idSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { pinPreviewSchema, pinSchema } from '../catalog/schemas.ts';
import { conditionSchema, wishPrioritySchema } from '../collection/schemas.ts';
import { addressInputSchema, addressSchema } from '../orders/schemas.ts';
import { ratingSummarySchema } from '../ratings/schemas.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';
import { tradeMethodEnum, tradeStatusEnum } from './tables.ts';

const methodSchema = z.enum(tradeMethodEnum.enumValues).openapi('TradeMethod');
const unitsShape = { pin: pinSchema, condition: conditionSchema, quantity: z.int() };

export const tradeOfferSchema = z
  .object({
    id: idSchema,
    status: z.enum(tradeStatusEnum.enumValues).openapi('TradeStatus'),
    method: methodSchema,
    proposerId: idSchema,
    recipientId: idSchema,
    items: z.array(z.object({ ...unitsShape, giverId: idSchema }).openapi('TradeItem')),
    dueAt: timestampSchema
      .nullable()
      .openapi({ description: 'When the offer expires, or the stalled trade goes to a moderator' }),
  })
  .openapi('TradeOffer', { description: 'The terms of a trade, the same for both sides' });

const tradeSideSchema = z
  .object({
    collector: collectorSummarySchema,
    address: allowNull(addressSchema),
    trackingNote: z.string().nullable(),
    sentAt: timestampSchema.nullable(),
    receivedAt: timestampSchema.nullable(),
  })
  .openapi('TradeSide');

export const tradeSchema = z
  .object({
    ...tradeOfferSchema.shape,
    number: z.int(),
    conversationId: idSchema,
    ownSide: tradeSideSchema,
    partnerSide: tradeSideSchema,
    createdAt: timestampSchema,
    acceptedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .openapi('Trade');

export const tradePageSchema = createPageSchema('TradePage', tradeSchema);
export const tradeParamsSchema = z.object({ tradeId: idSchema });
export const tradeQuerySchema = pageQuerySchema.extend({
  list: z.enum(['active', 'past']).openapi('TradeList'),
});

const offerItemsSchema = z
  .array(
    z
      .object({
        pinId: idSchema,
        condition: conditionSchema,
        quantity: z.int().min(1).max(LIMITS.ownedQuantity),
      })
      .openapi('OfferItemInput'),
  )
  .min(1)
  .max(LIMITS.tradeItemCount)
  .refine(
    (items) => new Set(items.map(({ pinId, condition }) => `${pinId}/${condition}`)).size === items.length,
    'must not repeat a pin in the same condition',
  );

export const offerInputSchema = z
  .object({
    clientId: idSchema.optional().openapi({ description: 'Sending the same clientId again stores nothing' }),
    recipientId: idSchema,
    method: methodSchema,
    givenItems: offerItemsSchema,
    requestedItems: offerItemsSchema,
    counteredTradeId: idSchema
      .optional()
      .openapi({ description: "The recipient's offer that this one declines" }),
  })
  .openapi('OfferInput');

export const tradeActionSchema = z
  .object({ action: z.enum(['accept', 'decline', 'withdraw', 'cancel']).openapi('TradeAction') })
  .openapi('TradeActionInput');

export const tradeAddressSchema = z.object({ address: addressInputSchema }).openapi('TradeAddressInput');

const tradablePinSchema = z
  .object({ id: z.string(), ...unitsShape, priority: allowNull(wishPrioritySchema) })
  .openapi('TradablePin', { description: '`priority` is the wish of the side that would receive the pin' });

export const tradablePinPageSchema = createPageSchema('TradablePinPage', tradablePinSchema);
export const tradablePinQuerySchema = pageQuerySchema.extend({
  side: z.enum(['own', 'partner']).openapi('TradeSideName'),
  query: searchQuerySchema.optional(),
});

const matchedPinsSchema = z
  .object({
    count: z.int(),
    previewPins: z.array(pinPreviewSchema).openapi({ description: 'Up to four, most wished-for first' }),
  })
  .openapi('MatchedPins');

const tradeMatchSchema = z
  .object({
    id: idSchema,
    collector: collectorSummarySchema,
    rating: ratingSummarySchema,
    grailCount: z.int(),
    partnerPins: matchedPinsSchema,
    ownPins: matchedPinsSchema,
  })
  .openapi('TradeMatch', {
    description: '`partnerPins` are theirs that I wish for; `ownPins` are mine on their shared wishlist',
  });

export const tradeMatchPageSchema = createPageSchema('TradeMatchPage', tradeMatchSchema);
export const tradeMatchQuerySchema = pageQuerySchema.extend({
  country: countrySchema.optional(),
  collectorId: idSchema.optional(),
});

export type TradeOffer = z.infer<typeof tradeOfferSchema>;
export type TradeSide = z.infer<typeof tradeSideSchema>;
export type Trade = z.infer<typeof tradeSchema>;
export type TradeQuery = z.infer<typeof tradeQuerySchema>;
export type OfferInput = z.infer<typeof offerInputSchema>;
export type TradeAction = z.infer<typeof tradeActionSchema>['action'];
export type TradablePin = z.infer<typeof tradablePinSchema>;
export type TradablePinQuery = z.infer<typeof tradablePinQuerySchema>;
export type TradeMatch = z.infer<typeof tradeMatchSchema>;
export type TradeMatchQuery = z.infer<typeof tradeMatchQuerySchema>;
