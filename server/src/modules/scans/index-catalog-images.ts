// Computes and stores the matcher's features for every catalog image that has none yet.
import { availableParallelism } from 'node:os';
import { and, desc, eq, inArray, ne, notExists } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { FEATURE_VERSION } from '../../matcher/feature-store.ts';
import { createWorkerPool, type WorkerPool } from '../../matcher/worker-pool.ts';
import { pinImages } from '../catalog/tables.ts';
import { matcherVocabularies, pinImageFeatures } from './tables.ts';

const INDEXING_LOCK_NAME = 'index_catalog_images';
const BATCH_SIZE = 96;
const TRAINING_IMAGE_COUNT = 400;
const TRAINING_DESCRIPTOR_COUNT = 24_000;
/** A vocabulary trained on a catalog smaller than this is replaced once the catalog has doubled. */
const REPRESENTATIVE_IMAGE_COUNT = 1_000;

type Vocabulary = typeof matcherVocabularies.$inferSelect;
type Storage = Pick<Dependencies, 'database' | 'mediaStore' | 'logger'>;

export interface IndexingOptions {
  threadCount?: number;
  onProgress?: (processedCount: number, totalCount: number) => void;
}

export interface IndexingResult {
  indexedCount: number;
  /** Images that could not be read. They are logged, and tried again by the next run. */
  failedCount: number;
}

/** Runs `task` on each image, a few more at once than there are workers, and leaves out the failures. */
async function mapImages<Result>(
  { mediaStore, logger }: Storage,
  pool: WorkerPool,
  rows: { id: string; imageKey: string }[],
  task: (image: Uint8Array, pinImageId: string) => Promise<Result>,
): Promise<Result[]> {
  const results = await pLimit(2 * pool.threadCount).map(rows, async ({ id, imageKey }) => {
    try {
      const image = await mediaStore.get(imageKey);
      if (!image) throw new Error('The file is not in the media store');
      return [await task(image, id)];
    } catch (error) {
      logger.warn({ error, imageKey }, 'Catalog image was not indexed');
      return [];
    }
  });
  return results.flat();
}

async function findUsableVocabulary(database: Database, imageCount: number): Promise<Vocabulary | undefined> {
  const [latest] = await database
    .select()
    .from(matcherVocabularies)
    .where(eq(matcherVocabularies.featureVersion, FEATURE_VERSION))
    .orderBy(desc(matcherVocabularies.id))
    .limit(1);
  const needsRetraining =
    latest &&
    latest.trainingImageCount < REPRESENTATIVE_IMAGE_COUNT &&
    imageCount >= 2 * latest.trainingImageCount;
  return needsRetraining ? undefined : latest;
}

/** Returns undefined if the catalog's images have too little detail to train on. */
async function trainVocabulary(
  storage: Storage,
  pool: WorkerPool,
  imageCount: number,
): Promise<Vocabulary | undefined> {
  // Ordering by hash gives a random sample that is the same for the same catalog.
  const rows = await storage.database
    .select()
    .from(pinImages)
    .orderBy(pinImages.contentHash)
    .limit(TRAINING_IMAGE_COUNT);
  const count = TRAINING_DESCRIPTOR_COUNT / rows.length;
  const descriptors = (
    await mapImages(storage, pool, rows, (image) => pool.run('sampleDescriptors', { image, count }))
  ).flat();
  if (descriptors.length < 2) return undefined;
  const content = await pool.run('createVocabulary', descriptors);
  return getOnlyRow(
    await storage.database
      .insert(matcherVocabularies)
      .values({ featureVersion: FEATURE_VERSION, trainingImageCount: imageCount, content })
      .returning(),
  );
}

function listUnindexedImages(database: Database, vocabularyId: number) {
  const features = database
    .select({ id: pinImageFeatures.id })
    .from(pinImageFeatures)
    .where(
      and(eq(pinImageFeatures.pinImageId, pinImages.id), eq(pinImageFeatures.vocabularyId, vocabularyId)),
    );
  return database
    .select({ id: pinImages.id, imageKey: pinImages.imageKey })
    .from(pinImages)
    .where(notExists(features))
    .orderBy(pinImages.id);
}

/** Skips the images that an import has deleted meanwhile. */
function storeFeatures(
  database: Database,
  features: (typeof pinImageFeatures.$inferInsert)[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    const existing = await transaction
      .select({ id: pinImages.id })
      .from(pinImages)
      .where(
        inArray(
          pinImages.id,
          features.map((row) => row.pinImageId),
        ),
      )
      .for('key share');
    const rows = features.filter((row) => existing.some(({ id }) => id === row.pinImageId));
    if (rows.length > 0) await transaction.insert(pinImageFeatures).values(rows);
  });
}

/** Switches scans to the vocabulary, and deletes the others with their features. */
function completeVocabulary(database: Database, vocabularyId: number): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .update(matcherVocabularies)
      .set({ isComplete: true })
      .where(eq(matcherVocabularies.id, vocabularyId));
    await transaction.delete(matcherVocabularies).where(ne(matcherVocabularies.id, vocabularyId));
  });
}

async function indexImages(
  storage: Storage,
  pool: WorkerPool,
  onProgress: IndexingOptions['onProgress'],
): Promise<IndexingResult> {
  const { database } = storage;
  const imageCount = await database.$count(pinImages);
  const vocabulary =
    (await findUsableVocabulary(database, imageCount)) ?? (await trainVocabulary(storage, pool, imageCount));
  if (!vocabulary) return { indexedCount: 0, failedCount: imageCount };

  const rows = await listUnindexedImages(database, vocabulary.id);
  let indexedCount = 0;
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    const features = await mapImages(storage, pool, batch, async (image, pinImageId) => ({
      pinImageId,
      vocabularyId: vocabulary.id,
      ...(await pool.run('encodeCatalogImage', { image, vocabulary: vocabulary.content })),
    }));
    await storeFeatures(database, features);
    indexedCount += features.length;
    onProgress?.(start + batch.length, rows.length);
  }
  await completeVocabulary(database, vocabulary.id);
  return { indexedCount, failedCount: rows.length - indexedCount };
}

/** Each batch is committed, so a run that is interrupted resumes. Concurrent runs take turns. */
export async function indexCatalogImages(
  storage: Storage,
  { threadCount = availableParallelism(), onProgress }: IndexingOptions = {},
): Promise<IndexingResult> {
  const lockConnection = await storage.database.$client.connect();
  const pool = createWorkerPool(threadCount);
  try {
    await lockConnection.query('select pg_advisory_lock(hashtext($1))', [INDEXING_LOCK_NAME]);
    return await indexImages(storage, pool, onProgress);
  } finally {
    // Destroying the connection releases its lock.
    lockConnection.release(true);
    await pool.close();
  }
}
