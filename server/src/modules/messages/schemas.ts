// Schemas of conversations and messages, and the frames of the socket.
import { z } from '@hono/zod-openapi';
import { errorCodeSchema } from '../../http/errors.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { allowNull, createTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { LIMITS } from '../../limits.ts';
import { pinSchema } from '../catalog/schemas.ts';
import { listingSchema } from '../listings/schemas.ts';
import { tradeOfferSchema } from '../trades/schemas.ts';
import { collectorSummarySchema } from '../users/collector-summary.ts';

/** The cards that a collector can attach. */
const cardInputSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('pin'), pinId: idSchema }),
    z.object({ type: z.literal('listing'), listingId: idSchema }),
  ])
  .openapi('MessageCardInput');

const cardSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('pin'), pin: pinSchema }),
    z.object({ type: z.literal('listing'), listing: listingSchema }),
    z.object({ type: z.literal('trade'), trade: tradeOfferSchema }),
    z.object({ type: z.literal('unavailable') }),
  ])
  .openapi('MessageCard');

export const messageInputSchema = z
  .object({
    clientId: idSchema.optional().openapi({ description: 'Sending the same clientId again stores nothing' }),
    body: createTextSchema(LIMITS.messageLength),
    card: cardInputSchema.optional(),
  })
  .openapi('MessageInput');

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    sequence: z.int(),
    senderId: idSchema,
    clientId: idSchema,
    body: z.string(),
    card: allowNull(cardSchema),
    createdAt: timestampSchema,
    isRemoved: z.boolean(),
  })
  .openapi('Message');

export const conversationSchema = z
  .object({
    id: idSchema,
    peer: collectorSummarySchema,
    canSend: z.boolean(),
    unreadCount: z.int(),
    lastMessage: allowNull(messageSchema),
  })
  .openapi('Conversation');

export const messagePageSchema = createPageSchema('MessagePage', messageSchema);
export const conversationPageSchema = createPageSchema('ConversationPage', conversationSchema);
export const conversationParamsSchema = z.object({ conversationId: idSchema });
export const readPositionSchema = z.object({ sequence: z.int32().min(0) });
export const unreadMessagesSchema = z.object({ count: z.int() }).openapi('UnreadMessages');

export const clientFrameSchema = z
  .object({ type: z.literal('message'), conversationId: idSchema, ...messageInputSchema.shape })
  .openapi('ClientFrame');

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('heartbeat') }),
    z.object({ type: z.literal('message'), ...messageSchema.shape }),
    z.object({ type: z.literal('read'), conversationId: idSchema }),
    z.object({
      type: z.literal('error'),
      clientId: idSchema.optional(),
      code: errorCodeSchema,
      message: z.string(),
    }),
  ])
  .openapi('ServerFrame');

/** What a message stores of its card. */
export type CardReference = z.infer<typeof cardInputSchema> | { type: 'trade'; tradeId: string };
export type MessageCard = z.infer<typeof cardSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type Message = z.infer<typeof messageSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
