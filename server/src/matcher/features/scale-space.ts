// The Gaussian scale space in which keypoints are detected and described.
import type { ColorImage } from '../image/color-image.ts';
import { blurPlane, halvePlane, type Plane } from '../image/plane.ts';

export const LEVELS_PER_OCTAVE = 3;
const BASE_SIGMA = 1.4;
/** The blur that a resized image already has. */
const INPUT_SIGMA = 0.5;
const MINIMUM_OCTAVE_SIDE = 12;

export interface Octave {
  /** Image pixels per octave pixel. */
  pixelSize: number;
  /** Luminance at increasing blur. The first and last level only serve as neighbours in scale. */
  levels: Plane[];
  /** The chromaticity planes at half the octave's resolution. */
  chromaticity: Plane[];
}

/** The blur of a (possibly fractional) level, in octave pixels. */
export function getLevelSigma(level: number): number {
  return BASE_SIGMA * 2 ** (level / LEVELS_PER_OCTAVE);
}

export function buildScaleSpace([luminance, ...fullChromaticity]: ColorImage): Octave[] {
  const octaves: Octave[] = [];
  let base = blurPlane(luminance, Math.sqrt(BASE_SIGMA ** 2 - INPUT_SIGMA ** 2));
  let chromaticity: Plane[] = fullChromaticity;
  while (Math.min(base.width, base.height) >= MINIMUM_OCTAVE_SIDE) {
    const levels = [base];
    for (let level = 1; level < LEVELS_PER_OCTAVE + 2; level++) {
      const addedSigma = Math.sqrt(getLevelSigma(level) ** 2 - getLevelSigma(level - 1) ** 2);
      levels.push(blurPlane(levels[level - 1]!, addedSigma));
    }
    chromaticity = chromaticity.map((plane) => halvePlane(blurPlane(plane, 1.6)));
    octaves.push({ pixelSize: 2 ** octaves.length, levels, chromaticity });
    base = halvePlane(levels[LEVELS_PER_OCTAVE]!);
  }
  return octaves;
}
