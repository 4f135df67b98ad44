// The compact records, and finding them again through the inverted index.
import { expect, it } from 'vitest';
import { DESCRIPTOR_LENGTH } from '../features/describe-keypoint.ts';
import { extractFeatures } from '../features/extract-features.ts';
import { convertToColorImage } from '../image/color-image.ts';
import { decodeSamplePin } from '../testing/sample-index.ts';
import { decodeFrame, encodeFeatures, measureRecordDistance, setQueryVector } from './feature-records.ts';
import { findNeighbors } from './find-neighbors.ts';
import { buildIndexSegment } from './index-segment.ts';
import { projectDescriptor, splitRows, trainVocabulary } from './vocabulary.ts';

const fox = extractFeatures(convertToColorImage(await decodeSamplePin('Finch the Fox')), 300);
const rocket = extractFeatures(convertToColorImage(await decodeSamplePin('Orbit Express')), 300);
const vocabulary = trainVocabulary(
  [fox, rocket].flatMap(({ descriptors }) => splitRows(descriptors, DESCRIPTOR_LENGTH)),
);
const foxRecords = encodeFeatures(vocabulary, fox);
const foxVector = projectDescriptor(vocabulary, fox.descriptors);

it('stores a position to the nearest pixel', () => {
  const { x, y } = fox.frames[0]!;
  expect(decodeFrame(foxRecords, 0)).toMatchObject({ x: Math.round(x), y: Math.round(y) });
});

it('stores a vector with little error', () => {
  setQueryVector(vocabulary, foxVector);
  expect(measureRecordDistance(foxRecords, 0)).toBeLessThan(0.05);
});

it('finds a feature in the segment that holds it', async () => {
  const segments = [
    await buildIndexSegment([{ id: 7, records: encodeFeatures(vocabulary, rocket) }]),
    await buildIndexSegment([{ id: 8, records: foxRecords }]),
  ];
  const { postings, offset } = findNeighbors(vocabulary, segments, foxVector)[0]!;
  expect([postings[offset], decodeFrame(postings, offset)]).toEqual([8, decodeFrame(foxRecords, 0)]);
});

it('gives no weight to a feature that many images share', async () => {
  const segment = await buildIndexSegment(
    Array.from({ length: 100 }, (_, id) => ({ id, records: foxRecords })),
  );
  expect(findNeighbors(vocabulary, [segment], foxVector)[0]?.weight).toBe(0);
});
