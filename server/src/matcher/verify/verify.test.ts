// Alignment, comparison and scoring, on sample pins that share a frame.
import { describe, expect, it } from 'vitest';
import { buildPyramid, convertToColorImage } from '../image/color-image.ts';
import { decodeSamplePin } from '../testing/sample-index.ts';
import { alignTemplate } from './align-template.ts';
import { estimateHomography, transformPoint } from './homography.ts';
import { scoreMatches } from './score-matches.ts';
import { decodeTemplate, encodeTemplate } from './template.ts';
import { verifyCandidate } from './verify-candidate.ts';
import { PHOTO_PYRAMID_LEVEL_COUNT } from './warp-photo.ts';

// The photo is the catalog image itself, so the true transform maps each pixel to itself.
const carousel = await decodeSamplePin('Carousel Waltz');
const pyramid = buildPyramid(convertToColorImage(carousel), PHOTO_PYRAMID_LEVEL_COUNT);
const carouselTemplate = await encodeTemplate(carousel);
const catalog = { x: 104, y: 104, sigma: 5, angle: 0 };
const inliers = [{ catalog, photo: { x: 108, y: 101, sigma: 5.2, angle: 0.05 }, weight: 1 }];
const samePin = await verifyCandidate(pyramid, { inliers, score: 10 }, carouselTemplate);
const otherPin = await verifyCandidate(
  pyramid,
  { inliers, score: 10 },
  await encodeTemplate(await decodeSamplePin('Pineapple Float')),
);

describe('alignment', () => {
  it('estimates a transform from one correspondence', () => {
    const { x, y } = transformPoint(estimateHomography(inliers), 0, 0);
    expect([x, y].map(Math.round)).toEqual([108, 101]);
  });

  it('corrects an estimate to within a pixel', async () => {
    const homography = alignTemplate(
      pyramid,
      await decodeTemplate(carouselTemplate),
      estimateHomography(inliers),
    );
    const { x, y } = transformPoint(homography, 0.5, -0.5);
    expect(Math.hypot(x - 156, y - 52)).toBeLessThan(1);
  });
});

describe('scoring', () => {
  it('is confident of the same pin', () => {
    expect(scoreMatches([{ pinId: 'same', evidence: samePin }])[0]?.score).toBeGreaterThanOrEqual(0.8);
  });

  it('is not confident of another pin in the same frame', () => {
    expect(scoreMatches([{ pinId: 'other', evidence: otherPin }])[0]?.score).toBeLessThan(0.8);
  });

  it('lists a pin once, with the score of its best image', () => {
    const best = { pinId: 'same', evidence: samePin };
    expect(scoreMatches([{ pinId: 'same', evidence: otherPin }, best, best])).toEqual(scoreMatches([best]));
  });

  it('is confident of neither of two pins that look the same', () => {
    const matches = scoreMatches(['first', 'second'].map((pinId) => ({ pinId, evidence: samePin })));
    expect(matches.map(({ score }) => score < 0.8)).toEqual([true, true]);
  });
});
