// Accounts. The profile columns are null until profile setup is complete.
import { sql, type SQLWrapper } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';

export const roleEnum = pgEnum('role', ['collector', 'moderator']);

/** An account that other collectors cannot see or reach. Queries must use this to match its index. */
export function isInactiveAccount(table: Record<'handle' | 'deletedAt' | 'suspendedAt', SQLWrapper>) {
  return sql`(${table.handle} is null or ${table.deletedAt} is not null or ${table.suspendedAt} is not null)`;
}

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
    index('users_inactive').on(table.id).where(isInactiveAccount(table)),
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
