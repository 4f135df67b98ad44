// The small copy of a catalog image that is stored with its features and compared with photos.
import {
  mapPlanes,
  convertToColorImage,
  measureColorDifference,
  type ColorImage,
  type RgbImage,
} from '../image/color-image.ts';
import { decodeImage, openRgbImage } from '../image/decode-image.ts';
import { createPlane, reducePlane, type Plane } from '../image/plane.ts';
import { normalizeCoordinate } from './homography.ts';

/** Catalog pixels per template pixel. Comparing at a finer resolution gained no accuracy. */
export const TEMPLATE_PIXEL_SIZE = 4;
/** Stored at twice that resolution, at which a thin rim still separates the pin from its background. */
const STORED_PIXEL_SIZE = TEMPLATE_PIXEL_SIZE / 2;
/** The largest channel difference from a corner's colour that still counts as background. */
const BACKGROUND_TOLERANCE = 24;

export interface Template {
  image: ColorImage;
  /** 1 on the pin, 0 on a plain background. */
  foreground: Plane;
}

/** The normalised catalog coordinate of a template's row or column. */
export function getTemplateCoordinate(index: number): number {
  return normalizeCoordinate(index * TEMPLATE_PIXEL_SIZE + (STORED_PIXEL_SIZE - 1) / 2);
}

export function encodeTemplate(catalogImage: RgbImage): Promise<Buffer> {
  const [width, height] = [catalogImage.width, catalogImage.height].map((side) =>
    Math.ceil(side / STORED_PIXEL_SIZE),
  );
  return openRgbImage(catalogImage).resize(width, height, { fit: 'fill' }).jpeg({ quality: 85 }).toBuffer();
}

/** Flood-fills the background from the four corners. */
function findForeground({ width, height, pixels }: RgbImage): Plane {
  const foreground = createPlane(width, height);
  foreground.data.fill(1);
  for (const corner of [0, width - 1, (height - 1) * width, height * width - 1]) {
    const stack = [corner];
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (foreground.data[index] !== 1) continue;
      if (measureColorDifference(pixels, index, corner) > BACKGROUND_TOLERANCE) continue;
      foreground.data[index] = 0;
      if (index >= width) stack.push(index - width);
      if (index < (height - 1) * width) stack.push(index + width);
      if (index % width > 0) stack.push(index - 1);
      if (index % width < width - 1) stack.push(index + 1);
    }
  }
  return foreground;
}

export async function decodeTemplate(encodedTemplate: Uint8Array): Promise<Template> {
  const rgbImage = await decodeImage(encodedTemplate);
  return {
    image: mapPlanes(convertToColorImage(rgbImage), reducePlane),
    foreground: reducePlane(findForeground(rgbImage)),
  };
}
