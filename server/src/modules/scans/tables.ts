// Collectors' scans, and the matcher's vocabulary and catalog features.
import { sql } from 'drizzle-orm';
import { boolean, customType, index, integer, jsonb, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import type { Match } from '../../matcher/matcher.ts';
import { pinImages } from '../catalog/tables.ts';
import { users } from '../users/tables.ts';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const scans = pgTable(
  'scans',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    matches: jsonb().$type<Match[]>().notNull(),
    hasImage: boolean().notNull().default(true),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index('scans_user').on(table.userId, table.createdAt, table.id),
    index('scans_with_image')
      .on(table.createdAt)
      .where(sql`${table.hasImage}`),
  ],
);

export const matcherVocabularies = pgTable('matcher_vocabularies', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** The matcher's FEATURE_VERSION, which also applies to the features made with this vocabulary. */
  featureVersion: integer().notNull(),
  trainingImageCount: integer().notNull(),
  content: bytea().notNull(),
  /** Set once every image has features. Until then, scans use the previous vocabulary. */
  isComplete: boolean().notNull().default(false),
});

export const pinImageFeatures = pgTable(
  'pin_image_features',
  {
    /** One indexer writes at a time, so ids become visible in ascending order. */
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    vocabularyId: integer()
      .notNull()
      .references(() => matcherVocabularies.id, { onDelete: 'cascade' }),
    pinImageId: uuid()
      .notNull()
      .references(() => pinImages.id, { onDelete: 'cascade' }),
    records: bytea().notNull(),
    template: bytea().notNull(),
  },
  (table) => [
    unique('pin_image_features_image_unique').on(table.pinImageId, table.vocabularyId),
    index('pin_image_features_vocabulary').on(table.vocabularyId, table.id),
  ],
);
