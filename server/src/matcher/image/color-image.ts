// An image as luminance and two chromaticity planes, which depend little on exposure.
import { createPlane, reducePlane, type Plane } from './plane.ts';

export interface RgbImage {
  width: number;
  height: number;
  /** Interleaved 8-bit red, green and blue. */
  pixels: Uint8Array;
}

export type ColorImage = [luminance: Plane, redGreen: Plane, yellowBlue: Plane];

/** Added to the sum of the channels, so that noise in dark pixels does not read as strong colour. */
const DARK_OFFSET = 90;

export function convertToColorImage({ width, height, pixels }: RgbImage): ColorImage {
  const luminance = createPlane(width, height);
  const redGreen = createPlane(width, height);
  const yellowBlue = createPlane(width, height);
  for (let index = 0; index < width * height; index++) {
    const red = pixels[3 * index]!;
    const green = pixels[3 * index + 1]!;
    const blue = pixels[3 * index + 2]!;
    const total = red + green + blue + DARK_OFFSET;
    luminance.data[index] = (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
    redGreen.data[index] = (red - green) / total;
    yellowBlue.data[index] = ((red + green) / 2 - blue) / total;
  }
  return [luminance, redGreen, yellowBlue];
}

export function mapPlanes(
  [luminance, redGreen, yellowBlue]: ColorImage,
  transform: (plane: Plane) => Plane,
): ColorImage {
  return [transform(luminance), transform(redGreen), transform(yellowBlue)];
}

/** Each level has half the resolution of the one before. */
export function buildPyramid(image: ColorImage, levelCount: number): ColorImage[] {
  const levels = [image];
  while (levels.length < levelCount) {
    levels.push(mapPlanes(levels.at(-1)!, reducePlane));
  }
  return levels;
}

/** The largest difference in any channel between two pixels. */
export function measureColorDifference(pixels: Uint8Array, firstIndex: number, secondIndex: number): number {
  return Math.max(
    Math.abs(pixels[3 * firstIndex]! - pixels[3 * secondIndex]!),
    Math.abs(pixels[3 * firstIndex + 1]! - pixels[3 * secondIndex + 1]!),
    Math.abs(pixels[3 * firstIndex + 2]! - pixels[3 * secondIndex + 2]!),
  );
}
