// Sampling and filtering of planes.
import { expect, it } from 'vitest';
import { blurPlane, createPlane, halvePlane, mapValues, samplePlane } from './plane.ts';

const ramp = mapValues(createPlane(4, 3), (_, index) => index);

it('interpolates between pixels', () => {
  expect(samplePlane(ramp, 1.5, 0.5)).toBeCloseTo(3.5);
});

it('repeats the edge outside the plane', () => {
  expect(samplePlane(ramp, -20, 90)).toBeCloseTo(8, 1);
});

it('keeps every second pixel when halving', () => {
  expect([...halvePlane(ramp).data]).toEqual([0, 2, 8, 10]);
});

it('blurs an impulse to a Gaussian', () => {
  const impulse = mapValues(createPlane(21, 15), (_, index) => (index === 7 * 21 + 10 ? 1 : 0));
  expect(samplePlane(blurPlane(impulse, 1.5), 12, 6)).toBeCloseTo(Math.exp(-5 / 4.5) / (4.5 * Math.PI), 4);
});

it('leaves a constant plane that is smaller than the kernel unchanged', () => {
  const { data } = blurPlane(
    mapValues(createPlane(3, 2), () => 0.5),
    2,
  );
  expect([...data]).toEqual(Array(6).fill(0.5));
});
