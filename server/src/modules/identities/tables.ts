// Accounts' Google and Apple identities, and the sign-in attempts that are under way.
import { index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { userIdColumn } from '../users/tables.ts';

export const identityProviderEnum = pgEnum('identity_provider', ['apple', 'google']);

export const identities = pgTable(
  'identities',
  {
    provider: identityProviderEnum().notNull(),
    subject: text().notNull(),
    userId: userIdColumn(),
    encryptedRefreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);

export const signInAttempts = pgTable('sign_in_attempts', {
  /** Sent to the provider as the OAuth `state`. */
  id: idColumn(),
  provider: identityProviderEnum().notNull(),
  nonceHash: text().notNull().unique('sign_in_attempts_nonce_hash_unique'),
  returnUrl: text().notNull(),
  expiresAt: timestampColumn().notNull(),
});
