// Keypoints follow the image's content, and descriptors do not depend on its rotation.
import { expect, it } from 'vitest';
import { convertToColorImage } from '../image/color-image.ts';
import { decodeImage, openRgbImage } from '../image/decode-image.ts';
import { createPlane, mapValues } from '../image/plane.ts';
import { splitRows } from '../search/vocabulary.ts';
import { decodeSamplePin } from '../testing/sample-index.ts';
import { DESCRIPTOR_LENGTH } from './describe-keypoint.ts';
import { extractFeatures } from './extract-features.ts';

const blank = createPlane(100, 100);

it('finds no features in a blank image', () => {
  expect(extractFeatures([blank, blank, blank], 10).frames).toEqual([]);
});

it('finds a blob at its position and size', () => {
  const blob = mapValues(blank, (_, index) =>
    Math.exp(-(((index % 100) - 40) ** 2 + (Math.floor(index / 100) - 56) ** 2) / (2 * 5 ** 2)),
  );
  const { x, y, sigma } = extractFeatures([blob, blank, blank], 1).frames[0]!;
  expect([x, y, sigma].map(Math.round)).toEqual([40, 56, 5]);
});

it('gives most features of a rotated pin a nearly equal descriptor', async () => {
  const upright = await decodeSamplePin('Carousel Waltz');
  const rotated = await decodeImage(
    await openRgbImage(upright).rotate(37, { background: 'white' }).png().toBuffer(),
  );
  const expected = splitRows(
    extractFeatures(convertToColorImage(upright), 50).descriptors,
    DESCRIPTOR_LENGTH,
  );
  const actual = splitRows(extractFeatures(convertToColorImage(rotated), 400).descriptors, DESCRIPTOR_LENGTH);
  const repeated = expected.filter((descriptor) =>
    actual.some((other) => Math.hypot(...descriptor.map((value, index) => value - other[index]!)) < 0.25),
  );
  expect(repeated.length).toBeGreaterThan(expected.length / 2);
});
