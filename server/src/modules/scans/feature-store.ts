// Gives the matcher its stored vocabulary and features from PostgreSQL.
import { and, desc, eq, gt, inArray, lte, max } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { FEATURE_VERSION, type FeatureStore } from '../../matcher/feature-store.ts';
import { pinImages } from '../catalog/tables.ts';
import { matcherVocabularies, pinImageFeatures } from './tables.ts';

export function createFeatureStore(database: Database): FeatureStore {
  const { id, vocabularyId, records, template, pinImageId } = pinImageFeatures;
  return {
    async readRevision() {
      const [vocabulary] = await database
        .select({ id: matcherVocabularies.id })
        .from(matcherVocabularies)
        .where(eq(matcherVocabularies.featureVersion, FEATURE_VERSION))
        .orderBy(desc(matcherVocabularies.isComplete), desc(matcherVocabularies.id))
        .limit(1);
      if (!vocabulary) return null;
      const { lastImageId } = getOnlyRow(
        await database
          .select({ lastImageId: max(id) })
          .from(pinImageFeatures)
          .where(eq(vocabularyId, vocabulary.id)),
      );
      return { vocabularyId: vocabulary.id, lastImageId: lastImageId ?? 0 };
    },
    async readVocabulary(requestedId) {
      return getOnlyRow(
        await database.select().from(matcherVocabularies).where(eq(matcherVocabularies.id, requestedId)),
      ).content;
    },
    readRecords: (revision, afterImageId, limit) =>
      database
        .select({ id, records })
        .from(pinImageFeatures)
        .where(
          and(eq(vocabularyId, revision.vocabularyId), gt(id, afterImageId), lte(id, revision.lastImageId)),
        )
        .orderBy(id)
        .limit(limit),
    readTemplates: (imageIds) =>
      database
        .select({ id, pinId: pinImages.pinId, template })
        .from(pinImageFeatures)
        .innerJoin(pinImages, eq(pinImages.id, pinImageId))
        .where(inArray(id, imageIds)),
  };
}
