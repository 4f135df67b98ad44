// One channel of an image as floats, with the filters and sampling that the stages share.

export interface Plane {
  width: number;
  height: number;
  data: Float32Array;
}

export function createPlane(width: number, height: number): Plane {
  return { width, height, data: new Float32Array(width * height) };
}

/** Bilinear interpolation. Coordinates outside the plane take the value of the nearest edge. */
export function samplePlane({ width, height, data }: Plane, x: number, y: number): number {
  const clampedX = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x;
  const clampedY = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const fractionX = clampedX - column;
  const index = row * width + column;
  const top = data[index]! + (data[index + 1]! - data[index]!) * fractionX;
  const bottom = data[index + width]! + (data[index + width + 1]! - data[index + width]!) * fractionX;
  return top + (bottom - top) * (clampedY - row);
}

/** Fixed, so that the convolution can be unrolled, which makes it several times faster. */
const KERNEL_RADIUS = 5;

/** The weights at distance 0 to KERNEL_RADIUS of a symmetric kernel that sums to 1. */
function createGaussianKernel(sigma: number): number[] {
  const weights = [];
  for (let distance = 0; distance <= KERNEL_RADIUS; distance++) {
    weights.push(Math.exp((-distance * distance) / (2 * sigma * sigma)));
  }
  const total = 2 * weights.reduce((sum, weight) => sum + weight) - 1;
  return weights.map((weight) => weight / total);
}

/** Convolves one row of `source` and writes it as a column of `target`. */
function convolveRow(source: Plane, row: number, kernel: number[], target: Float32Array): void {
  const { width, height, data } = source;
  const first = row * width;
  const last = first + width - 1;
  const weight0 = kernel[0]!,
    weight1 = kernel[1]!,
    weight2 = kernel[2]!;
  const weight3 = kernel[3]!,
    weight4 = kernel[4]!,
    weight5 = kernel[5]!;
  // A sliding window in local variables; the edge pixels repeat beyond the row.
  let center = data[first]!;
  let left5 = center,
    left4 = center,
    left3 = center,
    left2 = center,
    left1 = center;
  let right1 = center,
    right2 = center,
    right3 = center,
    right4 = center;
  for (let x = -KERNEL_RADIUS; x < width; x++) {
    const right5 = data[Math.min(first + x + KERNEL_RADIUS, last)]!;
    if (x >= 0) {
      target[x * height + row] =
        weight0 * center +
        weight1 * (left1 + right1) +
        weight2 * (left2 + right2) +
        (weight3 * (left3 + right3) + weight4 * (left4 + right4) + weight5 * (left5 + right5));
    }
    left5 = left4;
    left4 = left3;
    left3 = left2;
    left2 = left1;
    left1 = center;
    center = right1;
    right1 = right2;
    right2 = right3;
    right3 = right4;
    right4 = right5;
  }
}

function convolveAndTranspose(plane: Plane, kernel: number[]): Plane {
  const output = createPlane(plane.height, plane.width);
  for (let row = 0; row < plane.height; row++) convolveRow(plane, row, kernel, output.data);
  return output;
}

/** Accurate for `sigma` up to about 2.2 pixels. */
export function blurPlane(plane: Plane, sigma: number): Plane {
  const kernel = createGaussianKernel(sigma);
  return convolveAndTranspose(convolveAndTranspose(plane, kernel), kernel);
}

/** Keeps every second pixel, so (x, y) moves to (x / 2, y / 2). The caller blurs first. */
export function halvePlane({ width, height, data }: Plane): Plane {
  const output = createPlane(Math.ceil(width / 2), Math.ceil(height / 2));
  for (let y = 0; y < output.height; y++) {
    for (let x = 0; x < output.width; x++) output.data[y * output.width + x] = data[2 * (y * width + x)]!;
  }
  return output;
}

/** Halves the resolution without aliasing. */
export function reducePlane(plane: Plane): Plane {
  return halvePlane(blurPlane(plane, 1));
}

export function mapValues(
  { width, height, data }: Plane,
  transform: (value: number, index: number) => number,
): Plane {
  const output = createPlane(width, height);
  for (let index = 0; index < data.length; index++) output.data[index] = transform(data[index]!, index);
  return output;
}

/** 0 if all weights are 0. */
export function computeWeightedMean({ data: values }: Plane, { data: weights }: Plane): number {
  let sum = 0;
  let totalWeight = 1e-6;
  for (let index = 0; index < values.length; index++) {
    sum += values[index]! * weights[index]!;
    totalWeight += weights[index]!;
  }
  return sum / totalWeight;
}
