// Storing features, and scanning against them through the real matcher.
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { readSampleImage, renderSamplePhoto } from '../../../dev/sample-catalog/sample-photo.ts';
import { createCollector, createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { pinImages } from '../catalog/tables.ts';
import { indexCatalogImages } from './index-catalog-images.ts';
import type { Scan } from './schemas.ts';
import { startMatcher } from './start-matcher.ts';
import { matcherVocabularies } from './tables.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { dependencies, database } = server;
const matcher = (dependencies.matcher = startMatcher(database, 1, dependencies.logger));
const collector = await createCollector(server);
await vi.waitUntil(() => matcher.isReady(), { timeout: 20_000 });
afterAll(() => matcher.close());

const indexImages = () => indexCatalogImages(dependencies, { threadCount: 1 });

async function addSamplePin(name: string) {
  const pin = await createPin(server, { name });
  const imageKey = `catalog/${pin.id}.webp`;
  await dependencies.mediaStore.put(imageKey, await readSampleImage(name));
  await database.insert(pinImages).values({
    pinId: pin.id,
    position: 0,
    contentHash: name,
    imageKey,
    thumbnailKey: imageKey,
    greyscaleThumbnailKey: imageKey,
    isOpaque: false,
    createdAt: server.clock.now(),
  });
  return imageKey;
}

async function scanSamplePin(name: string): Promise<string[]> {
  const { body } = await collector.upload<Scan>('/scans', await renderSamplePhoto(name));
  return body.matches.map((match) => match.pin.name);
}

beforeEach(async () => {
  await database.delete(pinImages);
  await database.delete(matcherVocabularies);
  await addSamplePin('Carousel Waltz');
  await addSamplePin('Finch the Fox');
  await indexImages();
});

it('lets a running server find a newly indexed pin', async () => {
  await scanSamplePin('Orbit Express');
  await addSamplePin('Orbit Express');
  await indexImages();
  expect(await scanSamplePin('Orbit Express')).toEqual(['Orbit Express']);
});

it('computes features only for the images that have none', async () => {
  await addSamplePin('Orbit Express');
  expect(await indexImages()).toEqual({ indexedCount: 1, failedCount: 0 });
});

it('indexes each image once when two runs overlap', async () => {
  await addSamplePin('Orbit Express');
  const results = await Promise.all([indexImages(), indexImages()]);
  expect(results.map((result) => result.indexedCount).sort()).toEqual([0, 1]);
});

it('counts an unreadable image as failed', async () => {
  await dependencies.mediaStore.put(await addSamplePin('Orbit Express'), Buffer.from('not an image'));
  expect(await indexImages()).toEqual({ indexedCount: 0, failedCount: 1 });
});

it('replaces the vocabulary of a small catalog that has doubled', async () => {
  await addSamplePin('Orbit Express');
  await addSamplePin('Boo Crew');
  await indexImages();
  expect(await database.select().from(matcherVocabularies)).toMatchObject([{ trainingImageCount: 4 }]);
});

it('stops matching a deleted image', async () => {
  await scanSamplePin('Finch the Fox');
  await database.delete(pinImages).where(eq(pinImages.contentHash, 'Finch the Fox'));
  expect(await scanSamplePin('Finch the Fox')).toEqual([]);
});
