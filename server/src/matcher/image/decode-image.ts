// Decodes photos and catalog images to RGB at the resolution that feature extraction expects.
import sharp, { type Sharp } from 'sharp';
import type { RgbImage } from './color-image.ts';

/** A pin that spans a third of the photo still has about the resolution of its catalog image. */
export const PHOTO_SIZE = 576;
export const CATALOG_IMAGE_SIZE = 208;
/** The largest channel difference from the corner colour that still counts as an empty margin. */
const MARGIN_TOLERANCE = 28;
/** Kept around the content, as a share of its longer side, so that the pin's outline gives features. */
const MARGIN_SHARE = 0.04;
/** Filters need a few pixels on both axes, whatever the aspect ratio. */
const MINIMUM_SIDE = 16;

async function readRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .flatten({ background: '#fff' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

export function openRgbImage({ width, height, pixels }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** The bounding box of everything that differs from the top left pixel, with a margin. */
function findContentBox({ width, height, pixels }: RgbImage) {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let index = 0; index < pixels.length; index++) {
    if (Math.abs(pixels[index]! - pixels[index % 3]!) <= MARGIN_TOLERANCE) continue;
    const x = ((index / 3) | 0) % width;
    const y = (index / 3 / width) | 0;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = y;
  }
  if (Math.min(right - left, bottom - top) < MINIMUM_SIDE) return { left: 0, top: 0, width, height };
  const margin = Math.round(MARGIN_SHARE * Math.max(right - left, bottom - top));
  left = Math.max(0, left - margin);
  top = Math.max(0, top - margin);
  return {
    left,
    top,
    width: Math.min(width, right + margin + 1) - left,
    height: Math.min(height, bottom + margin + 1) - top,
  };
}

export function decodeImage(encodedImage: Uint8Array): Promise<RgbImage> {
  return readRgbImage(sharp(encodedImage));
}

export function decodePhoto(encodedImage: Uint8Array): Promise<RgbImage> {
  return readRgbImage(sharp(encodedImage).autoOrient().resize(PHOTO_SIZE, PHOTO_SIZE, { fit: 'inside' }));
}

/** Crops away a uniform margin, so that every pin is indexed at about the same size. */
export async function decodeCatalogImage(encodedImage: Uint8Array): Promise<RgbImage> {
  const image = await readRgbImage(
    sharp(encodedImage)
      .autoOrient()
      .resize(2 * CATALOG_IMAGE_SIZE, 2 * CATALOG_IMAGE_SIZE, { fit: 'inside', withoutEnlargement: true }),
  );
  return readRgbImage(
    openRgbImage(image)
      .extract(findContentBox(image))
      .resize(CATALOG_IMAGE_SIZE, CATALOG_IMAGE_SIZE, { fit: 'inside' }),
  );
}
