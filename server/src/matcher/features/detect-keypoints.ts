// Finds blobs and saddles: the extrema in position and scale of the Hessian determinant.
import { createPlane, type Plane } from '../image/plane.ts';
import { getLevelSigma, LEVELS_PER_OCTAVE, type Octave } from './scale-space.ts';

/** Low enough for a dark pin in poor light; a blank wall stays below it. */
const MINIMUM_RESPONSE = 2e-5;

/** `x`, `y` and `sigma` are in the pixels of `octave`. */
export interface Keypoint {
  octave: Octave;
  level: number;
  x: number;
  y: number;
  sigma: number;
  response: number;
}

function computeResponse({ width, height, data }: Plane, sigma: number): Float32Array {
  const response = createPlane(width, height).data;
  const scaleNormalization = sigma ** 4;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const above = index - width;
      const below = index + width;
      const xx = data[index - 1]! + data[index + 1]! - 2 * data[index]!;
      const yy = data[above]! + data[below]! - 2 * data[index]!;
      const xy = (data[above - 1]! + data[below + 1]! - data[above + 1]! - data[below - 1]!) / 4;
      response[index] = Math.abs(xx * yy - xy * xy) * scaleNormalization;
    }
  }
  return response;
}

function exceedsNeighborhood(value: number, response: Float32Array, index: number, width: number): boolean {
  for (let center = index - width; center <= index + width; center += width) {
    if (response[center - 1]! > value || response[center]! > value || response[center + 1]! > value) {
      return false;
    }
  }
  return true;
}

/** The offset, from -0.5 to 0.5, of the peak of the parabola through three equally spaced values. */
export function interpolatePeak(previous: number, peak: number, next: number): number {
  const curvature = previous - 2 * peak + next;
  return curvature < 0 ? (previous - next) / (2 * curvature) : 0;
}

function findPeakIndexes(
  finer: Float32Array,
  current: Float32Array,
  coarser: Float32Array,
  width: number,
): number[] {
  const peakIndexes: number[] = [];
  for (let index = 2 * width; index < current.length - 2 * width; index++) {
    const response = current[index]!;
    const isPeak =
      response > MINIMUM_RESPONSE &&
      response > current[index + 1]! &&
      response > current[index - 1]! &&
      response > finer[index]! &&
      response > coarser[index]! &&
      exceedsNeighborhood(response, current, index, width);
    if (isPeak) peakIndexes.push(index);
  }
  return peakIndexes;
}

export function detectKeypoints(octave: Octave): Keypoint[] {
  const { width } = octave.levels[0]!;
  const responses = octave.levels.map((plane, level) => computeResponse(plane, getLevelSigma(level)));
  const keypoints: Keypoint[] = [];
  for (let level = 1; level <= LEVELS_PER_OCTAVE; level++) {
    const finer = responses[level - 1]!;
    const current = responses[level]!;
    const coarser = responses[level + 1]!;
    for (const index of findPeakIndexes(finer, current, coarser, width)) {
      const response = current[index]!;
      keypoints.push({
        octave,
        level,
        x: (index % width) + interpolatePeak(current[index - 1]!, response, current[index + 1]!),
        y:
          Math.floor(index / width) +
          interpolatePeak(current[index - width]!, response, current[index + width]!),
        sigma: getLevelSigma(level + interpolatePeak(finer[index]!, response, coarser[index]!)),
        response,
      });
    }
  }
  return keypoints;
}
