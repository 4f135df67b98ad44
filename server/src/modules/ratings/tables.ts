// Each side's rating of the other, for a completed trade or order.
import { boolean, index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.ts';
import { userIdColumn } from '../users/tables.ts';

export const ratingSubjectEnum = pgEnum('rating_subject', ['trade', 'order']);

export const ratings = pgTable(
  'ratings',
  {
    subjectType: ratingSubjectEnum().notNull(),
    subjectId: uuid().notNull(),
    raterId: userIdColumn(),
    rateeId: userIdColumn(),
    isPositive: boolean().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectType, table.subjectId, table.raterId] }),
    index('ratings_ratee').on(table.rateeId, table.isPositive),
  ],
);
