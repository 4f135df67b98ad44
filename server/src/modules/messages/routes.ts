// Conversations and their history. New messages also travel over the socket.
import { defineRoute } from '../../http/define-route.ts';
import { createValidationError } from '../../http/errors.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { collectorParamsSchema } from '../social/schemas.ts';
import {
  countUnreadMessages,
  getConversation,
  listConversations,
  markConversationRead,
} from './conversations.ts';
import { listMessages } from './load-messages.ts';
import * as schemas from './schemas.ts';
import { sendMessage } from './send-message.ts';
import { startConversation } from './start-conversation.ts';

export const messageRoutes = [
  // Describes the socket in openapi.json. An upgrade request goes to socket-server.ts instead.
  defineRoute({
    method: 'get',
    path: '/socket',
    operationId: 'openSocket',
    summary:
      'Open the WebSocket, with the subprotocols "lanyard" and the session token; it accepts ClientFrame',
    access: 'collector',
    response: schemas.serverFrameSchema,
    handle() {
      throw createValidationError({ Upgrade: 'must be websocket' });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/conversations',
    operationId: 'listConversations',
    summary: 'List my conversations, latest first',
    access: 'collector',
    query: pageQuerySchema,
    response: schemas.conversationPageSchema,
    handle: ({ database }, { user, query }) => listConversations(database, user.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations',
    operationId: 'startConversation',
    summary: 'Find or create my conversation with a collector',
    access: 'collector',
    rateLimit: { name: 'conversations', maxCount: 200, windowSeconds: 3_600 },
    body: collectorParamsSchema,
    response: schemas.conversationSchema,
    handle: (dependencies, { user, body }) => startConversation(dependencies, user.id, body.collectorId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/unread-messages',
    operationId: 'countUnreadMessages',
    summary: 'Count my unread messages',
    access: 'collector',
    response: schemas.unreadMessagesSchema,
    handle: ({ database }, { user }) => countUnreadMessages(database, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{conversationId}',
    operationId: 'getConversation',
    summary: 'Get one of my conversations',
    access: 'collector',
    params: schemas.conversationParamsSchema,
    response: schemas.conversationSchema,
    handle: ({ database }, { user, params }) => getConversation(database, user.id, params.conversationId),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{conversationId}/messages',
    operationId: 'listMessages',
    summary: "List a conversation's messages, newest first",
    access: 'collector',
    params: schemas.conversationParamsSchema,
    query: pageQuerySchema,
    response: schemas.messagePageSchema,
    handle: ({ database }, { user, params, query }) =>
      listMessages(database, user.id, params.conversationId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/{conversationId}/messages',
    operationId: 'sendMessage',
    summary: "Send a message, as the socket's message frame does",
    access: 'collector',
    params: schemas.conversationParamsSchema,
    body: schemas.messageInputSchema,
    response: schemas.messageSchema,
    handle: (dependencies, { user, params, body }) =>
      sendMessage(dependencies, user.id, params.conversationId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/conversations/{conversationId}/read',
    operationId: 'markConversationRead',
    summary: 'Mark a conversation as read up to a message',
    access: 'collector',
    allowsSuspended: true,
    params: schemas.conversationParamsSchema,
    body: schemas.readPositionSchema,
    handle: (dependencies, { user, params, body }) =>
      markConversationRead(dependencies, user.id, params.conversationId, body.sequence),
  }),
];
