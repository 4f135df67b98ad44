// The perspective transform from a catalog image to the photo, and its first estimate from features.
import { Matrix, solve } from 'ml-matrix';
import { CATALOG_IMAGE_SIZE } from '../image/decode-image.ts';
import type { Correspondence } from '../search/pose-consensus.ts';

/** A row-major 3 x 3 matrix from normalised catalog coordinates to photo pixels. */
export type Homography = number[];

/** How far from its centre, in sigmas, a feature's scale and angle are trusted. */
const FRAME_RADIUS = 2;

/** Maps catalog pixels to the range -1 to 1, which keeps the equations well conditioned. */
export function normalizeCoordinate(catalogPixels: number): number {
  return (2 * catalogPixels) / CATALOG_IMAGE_SIZE - 1;
}

export function transformPoint(matrix: Homography, x: number, y: number): { x: number; y: number } {
  const depth = matrix[6]! * x + matrix[7]! * y + matrix[8]!;
  return {
    x: (matrix[0]! * x + matrix[1]! * y + matrix[2]!) / depth,
    y: (matrix[3]! * x + matrix[4]! * y + matrix[5]!) / depth,
  };
}

export function composeHomographies(outer: Homography, inner: Homography): Homography {
  return Matrix.from1DArray(3, 3, outer)
    .mmul(Matrix.from1DArray(3, 3, inner))
    .to1DArray();
}

/** Photo pixels per catalog pixel, at the centre of the catalog image. */
export function measureScale(matrix: Homography): number {
  const center = transformPoint(matrix, 0, 0);
  const right = transformPoint(matrix, 2 / CATALOG_IMAGE_SIZE, 0);
  const below = transformPoint(matrix, 0, 2 / CATALOG_IMAGE_SIZE);
  return Math.hypot(right.x - center.x + below.y - center.y, right.y - center.y - below.x + center.x) / 2;
}

/** A weighted least-squares affine fit. Each frame adds four points, so one correspondence is enough. */
export function estimateHomography(inliers: Correspondence[]): Homography {
  const sources: number[][] = [];
  const targets: number[][] = [];
  for (const { photo, catalog, weight } of inliers) {
    const rowWeight = Math.sqrt(weight) + 0.01;
    for (let quarter = 0; quarter < 4; quarter++) {
      const [source, target] = [catalog, photo].map(({ x, y, sigma, angle }) => [
        x + FRAME_RADIUS * sigma * Math.cos(angle + (quarter * Math.PI) / 2),
        y + FRAME_RADIUS * sigma * Math.sin(angle + (quarter * Math.PI) / 2),
      ]);
      sources.push([...source!.map(normalizeCoordinate), 1].map((value) => value * rowWeight));
      targets.push(target!.map((value) => value * rowWeight));
    }
  }
  return [...solve(sources, targets).transpose().to1DArray(), 0, 0, 1];
}
