// Accounts. The profile columns are null until profile setup is complete.
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';

export const roleEnum = pgEnum('role', ['collector', 'moderator']);

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    email: text().unique(),
    role: roleEnum().notNull().default('collector'),
    handle: text().unique(),
    displayName: text(),
    avatarUrl: text(),
    bio: text().notNull().default(''),
    country: text(),
    searchText: text().generatedAlwaysAs(sql`normalize_search_text(handle || ' ' || display_name)`),
    createdAt: timestampColumn().notNull(),
    suspendedAt: timestampColumn(),
    deletedAt: timestampColumn(),
  },
  (table) => [
    index('users_search').using('gin', table.searchText.op('gin_trgm_ops')),
    check(
      'users_profile_complete',
      sql`${table.handle} is null or (${table.displayName} is not null and ${table.country} is not null)`,
    ),
  ],
);

export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export type UserRow = typeof users.$inferSelect;
