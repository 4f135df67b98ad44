// The matcher in its worker threads: readiness, the queue's limit, and changes to the catalog.
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { readSampleImage, renderSamplePhoto } from '../../dev/sample-catalog/sample-photo.ts';
import { createImageMatcher, SCANS_PER_THREAD } from './image-matcher.ts';
import { MatcherBusyError } from './matcher.ts';
import { createSampleStore } from './testing/sample-index.ts';
import { createWorkerPool } from './worker-pool.ts';

const { store, addImage } = await createSampleStore([
  'Carousel Waltz',
  'Finch the Fox',
  'Midnight Castle 2027',
]);
const pool = createWorkerPool(1);
const matcher = createImageMatcher(store, pool);
await matcher.refreshIndex();
afterAll(() => matcher.close());

const createBlankPhoto = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();

it('refuses scans until its index is loaded', async () => {
  await expect(createImageMatcher(store, pool).findMatches(await createBlankPhoto(8, 8))).rejects.toThrow(
    MatcherBusyError,
  );
});

it('refuses only the scans beyond the limit of its queue', async () => {
  const photo = await createBlankPhoto(400, 20);
  const results = await Promise.allSettled(
    Array.from({ length: SCANS_PER_THREAD + 1 }, () => matcher.findMatches(photo)),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: expect.any(MatcherBusyError) as unknown },
  ]);
});

it.each([
  [1, 1],
  [1_000, 1],
  [2, 1_000],
])('finds nothing in a photo of %i x %i pixels', async (width, height) => {
  expect(await matcher.findMatches(await createBlankPhoto(width, height))).toEqual([]);
});

it('finds a pin that was indexed after it started', async () => {
  await addImage('Orbit Express', await readSampleImage('Orbit Express'));
  const [match] = await matcher.findMatches(await renderSamplePhoto('Orbit Express'));
  expect(match?.pinId).toBe('Orbit Express');
});

it('finds a pin by its second image', async () => {
  await addImage('Midnight Castle 2027', await readSampleImage('Midnight Castle 2027 back'));
  const [match] = await matcher.findMatches(await renderSamplePhoto('Midnight Castle 2027 back'));
  expect(match?.pinId).toBe('Midnight Castle 2027');
});
