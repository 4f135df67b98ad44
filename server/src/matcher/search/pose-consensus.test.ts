// Agreement on a pose, and the discount for bursts of features.
import { expect, it } from 'vitest';
import { findConsensus, type Correspondence } from './pose-consensus.ts';

/** The photo shows the catalog image at twice the size, turned by a quarter. */
function createCorrespondence(x: number, y: number): Correspondence {
  return {
    catalog: { x, y, sigma: 3, angle: 0 },
    photo: { x: 400 - 2 * y, y: 2 * x, sigma: 6, angle: Math.PI / 2 },
    weight: 1,
  };
}

const inliers = [createCorrespondence(20, 20), createCorrespondence(150, 40), createCorrespondence(90, 170)];

it.each([{ x: 10 }, { sigma: 15 }, { angle: Math.PI }])(
  'rejects a correspondence that disagrees: %o',
  (change) => {
    const outlier = createCorrespondence(60, 60);
    Object.assign(outlier.photo, change);
    expect(findConsensus([outlier, ...inliers]).inliers).toEqual(inliers);
  },
);

it('counts a second vote from one detail as half', () => {
  expect(findConsensus([...inliers, createCorrespondence(21, 21)]).score).toBe(3.5);
});
