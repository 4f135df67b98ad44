// A seeded accuracy check on the sample art: photos at any rotation, on textured surfaces.
import { afterAll, expect, it } from 'vitest';
import { readPinDesigns } from '../../dev/sample-catalog/designs.ts';
import { renderBlankPhoto, renderSamplePhoto } from '../../dev/sample-catalog/sample-photo.ts';
import { createImageMatcher } from './image-matcher.ts';
import { createSampleStore } from './testing/sample-index.ts';
import { createWorkerPool } from './worker-pool.ts';

// The first four sets, so that most pins share their frame with several others.
const pinNames = readPinDesigns()
  .slice(0, 34)
  .map((design) => design.name);
const matcher = createImageMatcher((await createSampleStore(pinNames)).store, createWorkerPool(2));
await matcher.refreshIndex();
afterAll(() => matcher.close());

async function findTopMatch(photo: Promise<Buffer>) {
  const [match] = await matcher.findMatches(await photo);
  return match ?? { pinId: undefined, score: 0 };
}

it.each(pinNames.filter((_, index) => index % 3 === 0))('is confident of %s', async (pinName) => {
  const { pinId, score } = await findTopMatch(renderSamplePhoto(pinName));
  expect([pinId, score >= 0.8]).toEqual([pinName, true]);
});

it.each([90, 180, 270])('finds a pin rotated by %i degrees', async (rotationDegrees) => {
  expect((await findTopMatch(renderSamplePhoto('Carousel Waltz', { rotationDegrees }))).pinId).toBe(
    'Carousel Waltz',
  );
});

it.each(['Boo Crew', 'Tulip Time', 'High Lookout'])(
  'is not confident of %s, which is not indexed',
  async (pinName) => {
    expect((await findTopMatch(renderSamplePhoto(pinName))).score).toBeLessThan(0.8);
  },
);

it.each([0, 1, 2, 3])('scores blank surface %i below 0.60', async (seed) => {
  expect((await findTopMatch(renderBlankPhoto(seed))).score).toBeLessThan(0.6);
});
