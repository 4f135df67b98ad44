// Selects an image's most useful keypoints and describes them.
import type { ColorImage } from '../image/color-image.ts';
import { describeKeypoint, DESCRIPTOR_LENGTH, findOrientations } from './describe-keypoint.ts';
import { detectKeypoints, type Keypoint } from './detect-keypoints.ts';
import { buildScaleSpace } from './scale-space.ts';

export const CATALOG_FEATURE_COUNT = 320;
export const PHOTO_FEATURE_COUNT = 1100;
/** Coarse features survive blur, and a pin that is small in the photo; fine ones do not. */
const SCALE_PREFERENCE = 0.9;
/** The pin is near the centre; the lettering of its backer card is near the edges. */
const CENTER_PREFERENCE = 2;

/** A feature's position and size in image pixels, and its orientation in radians. */
export interface Frame {
  x: number;
  y: number;
  sigma: number;
  angle: number;
}

export interface Features {
  frames: Frame[];
  /** DESCRIPTOR_LENGTH values for each frame. */
  descriptors: Float32Array;
}

/** The squared distance of a point from the image's centre: 1 at the middle of an edge. */
export function measureSquaredRadius(size: { width: number; height: number }, x: number, y: number): number {
  return ((2 * x) / size.width - 1) ** 2 + ((2 * y) / size.height - 1) ** 2;
}

export function extractFeatures(image: ColorImage, maximumCount: number): Features {
  const getPriority = ({ octave: { pixelSize }, x, y, sigma, response }: Keypoint) => {
    const squaredRadius = measureSquaredRadius(image[0], x * pixelSize, y * pixelSize);
    return (
      Math.log(response) + SCALE_PREFERENCE * Math.log(sigma * pixelSize) - CENTER_PREFERENCE * squaredRadius
    );
  };
  const rankedKeypoints = buildScaleSpace(image)
    .flatMap(detectKeypoints)
    .map((keypoint) => ({ keypoint, priority: getPriority(keypoint) }))
    .sort((first, second) => second.priority - first.priority);

  const frames: Frame[] = [];
  const descriptors = new Float32Array(maximumCount * DESCRIPTOR_LENGTH);
  for (const { keypoint } of rankedKeypoints) {
    if (frames.length === maximumCount) break;
    const { pixelSize } = keypoint.octave;
    for (const angle of findOrientations(keypoint).slice(0, maximumCount - frames.length)) {
      describeKeypoint(keypoint, angle, descriptors.subarray(frames.length * DESCRIPTOR_LENGTH));
      frames.push({
        x: keypoint.x * pixelSize,
        y: keypoint.y * pixelSize,
        sigma: keypoint.sigma * pixelSize,
        angle,
      });
    }
  }
  return { frames, descriptors: descriptors.subarray(0, frames.length * DESCRIPTOR_LENGTH) };
}
