// Sessions and pending sign-in codes. Both secrets are stored as hashes.
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { userIdColumn } from '../users/tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: userIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const emailCodes = pgTable('email_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull().default(0),
  createdAt: timestampColumn().notNull(),
});
