// Who uploaded each public image, so that a profile or listing can use only its owner's uploads.
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { users } from '../users/tables.ts';

export const uploads = pgTable(
  'uploads',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index('uploads_user').on(table.userId)],
);
