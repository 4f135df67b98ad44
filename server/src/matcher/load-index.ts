// Builds the in-memory index from stored features, reusing what an earlier load has built.
import { deserialize } from 'node:v8';
import type { FeatureStore, IndexRevision } from './feature-store.ts';
import { buildIndexSegment, type IndexSegment } from './search/index-segment.ts';
import type { Vocabulary } from './search/vocabulary.ts';

/** Larger segments are faster to search, but the last one is rebuilt whenever images are added. */
const SEGMENT_IMAGE_COUNT = 10_000;
const READ_BATCH_SIZE = 250;

export interface CatalogIndex extends IndexRevision {
  vocabulary: Vocabulary;
  segments: (IndexSegment & { lastImageId: number; isFull: boolean })[];
}

async function loadSegment(store: FeatureStore, revision: IndexRevision, afterImageId: number) {
  const images: { id: number; records: Int32Array }[] = [];
  let lastImageId = afterImageId;
  while (images.length < SEGMENT_IMAGE_COUNT && lastImageId < revision.lastImageId) {
    const rows = await store.readRecords(revision, lastImageId, READ_BATCH_SIZE);
    // The copy aligns the bytes.
    for (const { id, records } of rows)
      images.push({ id, records: new Int32Array(new Uint8Array(records).buffer) });
    lastImageId = rows.at(-1)?.id ?? revision.lastImageId;
  }
  return { ...(await buildIndexSegment(images)), lastImageId, isFull: images.length >= SEGMENT_IMAGE_COUNT };
}

/** Returns `previous` if it is current, and null if nothing has been indexed. */
export async function loadIndex(
  store: FeatureStore,
  previous: CatalogIndex | null,
): Promise<CatalogIndex | null> {
  const revision = await store.readRevision();
  if (!revision) return null;
  const reusable = previous?.vocabularyId === revision.vocabularyId ? previous : null;
  if (reusable && reusable.lastImageId >= revision.lastImageId) return reusable;

  const vocabulary =
    reusable?.vocabulary ?? (deserialize(await store.readVocabulary(revision.vocabularyId)) as Vocabulary);
  const segments = reusable?.segments.filter((segment) => segment.isFull) ?? [];
  const getLastImageId = () => segments.at(-1)?.lastImageId ?? 0;
  while (getLastImageId() < revision.lastImageId)
    segments.push(await loadSegment(store, revision, getLastImageId()));
  return { ...revision, vocabulary, segments };
}
