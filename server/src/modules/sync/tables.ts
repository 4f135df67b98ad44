// The outcome of every mutation received, so that a repeated mutation changes nothing and gets the same result.
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.ts';
import type { RejectionCode } from '../collection/schemas.ts';
import { userIdColumn } from '../users/tables.ts';

export const syncMutations = pgTable(
  'sync_mutations',
  {
    userId: userIdColumn(),
    mutationId: uuid().notNull(),
    rejectionCode: text().$type<RejectionCode>(),
    receivedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);
