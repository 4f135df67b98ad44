// Gives a keypoint its orientations and, for each, a RootSIFT descriptor followed by a colour layout.
import { samplePlane, type Plane } from '../image/plane.ts';
import { interpolatePeak, type Keypoint } from './detect-keypoints.ts';

const CELLS_PER_SIDE = 4;
const CELL_COUNT = CELLS_PER_SIDE ** 2;
const DIRECTION_COUNT = 8;
const GRADIENT_LENGTH = CELL_COUNT * DIRECTION_COUNT;
export const DESCRIPTOR_LENGTH = GRADIENT_LENGTH + 2 * CELL_COUNT;

const PATCH_SIDE = 16;
const ORIENTATION_PATCH_SIDE = 9;
const ORIENTATION_BIN_COUNT = 24;
/** A second direction at least this strong, relative to the first, gives a second feature. */
const SECOND_ORIENTATION_RATIO = 0.8;
/** In keypoint sigmas. A wider patch takes in the background, which differs between photos. */
const SAMPLE_STEP = 0.85;
const COLOR_SAMPLE_STEP = 2.55;
/** Relative to the gradient part, whose length is 1. Found by measuring retrieval on real pins. */
const COLOR_LAYOUT_WEIGHT = 0.5;
const MEAN_COLOR_WEIGHT = 0.04;
/** Colour differences below this are mostly noise, and are not amplified. */
const COLOR_NOISE = 0.15;

// Reused between calls: a photo has thousands of keypoints.
const patch = new Float64Array((PATCH_SIDE + 2) ** 2);
const magnitudes = new Float64Array(PATCH_SIDE ** 2);
const directions = new Float64Array(PATCH_SIDE ** 2);
const paddedHistogram = new Float64Array((CELLS_PER_SIDE + 2) ** 2 * DIRECTION_COUNT);

function createWindow(side: number, sigma: number): Float64Array {
  const center = (side - 1) / 2;
  return Float64Array.from({ length: side * side }, (_, index) =>
    Math.exp(-(((index % side) - center) ** 2 + (Math.floor(index / side) - center) ** 2) / (2 * sigma ** 2)),
  );
}

const ORIENTATION_WINDOW = createWindow(ORIENTATION_PATCH_SIDE, 2.2);
const DESCRIPTOR_WINDOW = createWindow(PATCH_SIDE, 7);

/** The direction of (x, y) in turns, from 0 to 1. Within 0.001 of Math.atan2 and several times faster. */
function getDirection(x: number, y: number): number {
  const absoluteX = Math.abs(x);
  const absoluteY = Math.abs(y);
  const ratio = (absoluteY - absoluteX) / (absoluteY + absoluteX + 1e-12);
  const firstQuadrant = 0.125 + ratio * (0.15625 - 0.03125 * ratio * ratio);
  const upperHalf = x < 0 ? 0.5 - firstQuadrant : firstQuadrant;
  return y < 0 ? 1 - upperHalf : upperHalf;
}

/** Fills `patch` with a square grid around (x, y), rotated by `angle`. */
function samplePatch(plane: Plane, x: number, y: number, step: number, angle: number, side: number): void {
  const stepX = step * Math.cos(angle);
  const stepY = step * Math.sin(angle);
  const center = (side - 1) / 2;
  for (let row = 0; row < side; row++) {
    const startX = x - center * stepX - (row - center) * stepY;
    const startY = y - center * stepY + (row - center) * stepX;
    for (let column = 0; column < side; column++) {
      patch[row * side + column] = samplePlane(plane, startX + column * stepX, startY + column * stepY);
    }
  }
}

/** Fills `magnitudes` and `directions` with the windowed gradients around the keypoint. */
function sampleGradients(keypoint: Keypoint, angle: number, side: number, window: Float64Array): void {
  const { octave, level, x, y, sigma } = keypoint;
  const stride = side + 2;
  samplePatch(octave.levels[level - 1]!, x, y, sigma * SAMPLE_STEP, angle, stride);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const center = (row + 1) * stride + column + 1;
      const gradientX = patch[center + 1]! - patch[center - 1]!;
      const gradientY = patch[center + stride]! - patch[center - stride]!;
      const index = row * side + column;
      magnitudes[index] = Math.sqrt(gradientX * gradientX + gradientY * gradientY) * window[index]!;
      directions[index] = getDirection(gradientX, gradientY);
    }
  }
}

/** The one or two dominant gradient directions, in radians. */
export function findOrientations(keypoint: Keypoint): number[] {
  sampleGradients(keypoint, 0, ORIENTATION_PATCH_SIDE, ORIENTATION_WINDOW);
  const binCount = ORIENTATION_BIN_COUNT;
  const histogram = new Array<number>(binCount).fill(0);
  for (let index = 0; index < ORIENTATION_WINDOW.length; index++) {
    const position = directions[index]! * binCount + binCount;
    // A triangular kernel six bins wide smooths the histogram.
    for (let bin = (position | 0) - 2; bin <= (position | 0) + 3; bin++) {
      histogram[bin % binCount]! += magnitudes[index]! * (3 - Math.abs(bin - position));
    }
  }
  const threshold = SECOND_ORIENTATION_RATIO * Math.max(...histogram);
  const peaks: { angle: number; height: number }[] = [];
  histogram.forEach((height, bin) => {
    const previous = histogram[(bin + binCount - 1) % binCount]!;
    const next = histogram[(bin + 1) % binCount]!;
    if (height < threshold || height <= previous || height < next) return;
    peaks.push({ angle: ((bin + interpolatePeak(previous, height, next)) / binCount) * 2 * Math.PI, height });
  });
  return peaks
    .sort((first, second) => second.height - first.height)
    .slice(0, 2)
    .map((peak) => peak.angle);
}

/** Shares each gradient between the two nearest rows, columns and directions of `paddedHistogram`. */
function accumulateGradients(): void {
  const rowStride = (CELLS_PER_SIDE + 2) * DIRECTION_COUNT;
  paddedHistogram.fill(0);
  for (let index = 0; index < PATCH_SIDE * PATCH_SIDE; index++) {
    const cellX = (((index % PATCH_SIDE) + 0.5) * CELLS_PER_SIDE) / PATCH_SIDE + 0.5;
    const cellY = ((((index / PATCH_SIDE) | 0) + 0.5) * CELLS_PER_SIDE) / PATCH_SIDE + 0.5;
    const direction = directions[index]! * DIRECTION_COUNT;
    const rightShare = cellX - (cellX | 0);
    const lowerShare = cellY - (cellY | 0);
    const nextShare = direction - (direction | 0);
    const cellOffset = (cellY | 0) * rowStride + (cellX | 0) * DIRECTION_COUNT;
    for (let step = 0; step < 2; step++) {
      const bin = cellOffset + (((direction | 0) + step) % DIRECTION_COUNT);
      const magnitude = magnitudes[index]! * (step ? nextShare : 1 - nextShare);
      const lower = magnitude * lowerShare;
      const upper = magnitude - lower;
      paddedHistogram[bin]! += upper * (1 - rightShare);
      paddedHistogram[bin + DIRECTION_COUNT]! += upper * rightShare;
      paddedHistogram[bin + rowStride]! += lower * (1 - rightShare);
      paddedHistogram[bin + rowStride + DIRECTION_COUNT]! += lower * rightShare;
    }
  }
}

function describeGradients(keypoint: Keypoint, angle: number, descriptor: Float32Array): void {
  sampleGradients(keypoint, angle, PATCH_SIDE, DESCRIPTOR_WINDOW);
  accumulateGradients();
  const rowLength = CELLS_PER_SIDE * DIRECTION_COUNT;
  let total = 1e-12;
  for (let index = 0; index < GRADIENT_LENGTH; index++) {
    const paddedRow = ((index / rowLength) | 0) + 1;
    const value =
      paddedHistogram[paddedRow * (rowLength + 2 * DIRECTION_COUNT) + DIRECTION_COUNT + (index % rowLength)]!;
    descriptor[index] = value;
    total += value;
  }
  for (let index = 0; index < GRADIENT_LENGTH; index++)
    descriptor[index] = Math.sqrt(descriptor[index]! / total);
}

/** Each cell's chromaticity relative to the patch's mean, which cancels a colour cast, plus a little of the mean. */
function describeColors({ octave, x, y, sigma }: Keypoint, angle: number, descriptor: Float32Array): void {
  const means = [0, 0];
  let squaredContrast = 0;
  for (let channel = 0; channel < means.length; channel++) {
    samplePatch(
      octave.chromaticity[channel]!,
      x / 2,
      y / 2,
      (sigma * COLOR_SAMPLE_STEP) / 2,
      angle,
      CELLS_PER_SIDE,
    );
    for (let cell = 0; cell < CELL_COUNT; cell++) means[channel]! += patch[cell]! / CELL_COUNT;
    for (let cell = 0; cell < CELL_COUNT; cell++) {
      const difference = patch[cell]! - means[channel]!;
      descriptor[GRADIENT_LENGTH + channel * CELL_COUNT + cell] = difference;
      squaredContrast += difference * difference;
    }
  }
  const layoutGain = COLOR_LAYOUT_WEIGHT / (Math.sqrt(squaredContrast) + COLOR_NOISE);
  const meanGain = MEAN_COLOR_WEIGHT / (Math.sqrt(means[0]! ** 2 + means[1]! ** 2) + COLOR_NOISE);
  for (let index = 0; index < 2 * CELL_COUNT; index++) {
    descriptor[GRADIENT_LENGTH + index] =
      layoutGain * descriptor[GRADIENT_LENGTH + index]! + meanGain * means[index < CELL_COUNT ? 0 : 1]!;
  }
}

/** Writes DESCRIPTOR_LENGTH values to `descriptor`. */
export function describeKeypoint(keypoint: Keypoint, angle: number, descriptor: Float32Array): void {
  describeGradients(keypoint, angle, descriptor);
  describeColors(keypoint, angle, descriptor);
}
