// Conversations between two collectors, each member's reading position, and the messages.
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { userIdColumn } from '../users/tables.ts';
import type { CardReference } from './schemas.ts';

export const conversations = pgTable(
  'conversations',
  {
    id: idColumn(),
    firstUserId: userIdColumn(),
    secondUserId: userIdColumn(),
    /** The sequence number of the latest message, or 0. */
    lastSequence: integer().notNull().default(0),
    lastMessageAt: timestampColumn().notNull(),
  },
  (table) => [
    unique('conversations_pair').on(table.firstUserId, table.secondUserId),
    check('conversations_pair_order', sql`${table.firstUserId} < ${table.secondUserId}`),
  ],
);

const conversationIdColumn = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' });

export const conversationMembers = pgTable(
  'conversation_members',
  {
    userId: userIdColumn(),
    conversationId: conversationIdColumn(),
    peerId: userIdColumn(),
    readSequence: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.conversationId] })],
);

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    conversationId: conversationIdColumn(),
    /** 1, 2, 3… within the conversation, in commit order and without gaps. */
    sequence: integer().notNull(),
    senderId: userIdColumn(),
    /** Chosen by the sender's device, so that a retry is recognised. */
    clientId: uuid().notNull().defaultRandom(),
    body: text().notNull(),
    card: jsonb().$type<CardReference>(),
    createdAt: timestampColumn().notNull(),
    deletedAt: timestampColumn(),
  },
  (table) => [
    unique('messages_sequence').on(table.conversationId, table.sequence),
    unique('messages_client_id').on(table.senderId, table.conversationId, table.clientId),
    index('messages_card')
      .on(table.card)
      .where(sql`${table.card} is not null`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
