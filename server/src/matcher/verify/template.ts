// The small copy of a catalog image that is stored with its features and compared with photos.
import { buildPyramid, convertToColorImage, type ColorImage, type RgbImage } from '../image/color-image.ts';
import { decodeImage, openRgbImage } from '../image/decode-image.ts';
import { blurPlane, createPlane, halvePlane, type Plane } from '../image/plane.ts';
import { normalizeCoordinate } from './homography.ts';

/** Catalog pixels per template pixel. */
const TEMPLATE_PIXEL_SIZE = 2;
/** The largest channel difference from a corner's colour that still counts as background. */
const BACKGROUND_TOLERANCE = 24;

export interface TemplateLevel {
  image: ColorImage;
  /** 1 on the pin, 0 on a plain background. */
  foreground: Plane;
  /** Catalog pixels per pixel of this level. */
  pixelSize: number;
}

export type Template = Record<'fine' | 'medium' | 'coarse', TemplateLevel>;

/** The normalised catalog coordinate of a level's row or column. */
export function getTemplateCoordinate({ pixelSize }: TemplateLevel, index: number): number {
  return normalizeCoordinate(index * pixelSize + (TEMPLATE_PIXEL_SIZE - 1) / 2);
}

export function encodeTemplate(catalogImage: RgbImage): Promise<Buffer> {
  const [width, height] = [catalogImage.width, catalogImage.height].map((side) =>
    Math.ceil(side / TEMPLATE_PIXEL_SIZE),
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
      const difference = Math.max(
        Math.abs(pixels[3 * index]! - pixels[3 * corner]!),
        Math.abs(pixels[3 * index + 1]! - pixels[3 * corner + 1]!),
        Math.abs(pixels[3 * index + 2]! - pixels[3 * corner + 2]!),
      );
      if (difference > BACKGROUND_TOLERANCE) continue;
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
  let foreground = findForeground(rgbImage);
  const [fine, medium, coarse] = buildPyramid(convertToColorImage(rgbImage), 3).map((image, level) => {
    if (level > 0) foreground = halvePlane(blurPlane(foreground, 1));
    return { image, foreground, pixelSize: TEMPLATE_PIXEL_SIZE * 2 ** level };
  });
  return { fine: fine!, medium: medium!, coarse: coarse! };
}
