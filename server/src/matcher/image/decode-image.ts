// Decodes photos and catalog images to RGB at the resolution that feature extraction expects.
import sharp, { type Sharp } from 'sharp';
import { measureColorDifference, type RgbImage } from './color-image.ts';

/** Larger photos cost more time and, on real pins, gained no accuracy. */
const PHOTO_SIZE = 512;
export const CATALOG_IMAGE_SIZE = 208;
/** The largest channel difference from the corner colour that still counts as an empty margin. */
const MARGIN_TOLERANCE = 28;
/** Kept around the content, as a share of its longer side, so that the pin's outline gives features. */
const MARGIN_SHARE = 0.04;
/** Content smaller than this, in pixels, is a speck and not a pin. */
const MINIMUM_SIDE = 16;
const DARK_BACKGROUND = '#333';

async function readRgbImage(pipeline: Sharp, background = 'white'): Promise<RgbImage> {
  const { data, info } = await pipeline
    .flatten({ background })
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
  const isContent = (x: number, y: number) =>
    measureColorDifference(pixels, y * width + x, 0) > MARGIN_TOLERANCE;
  let left = width;
  let top = height;
  let right = -1;
  let bottom = -1;
  for (let y = 0; y < height; y++) {
    let first = 0;
    while (first < width && !isContent(first, y)) first++;
    if (first === width) continue;
    let last = width - 1;
    while (!isContent(last, y)) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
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

/**
 * Crops away a uniform margin, so that every pin is indexed at about the same size. `image` shows any
 * transparency as white; `imageOnDark` exists only if the top left corner is transparent.
 */
export async function decodeCatalogImage(
  encodedImage: Uint8Array,
): Promise<{ image: RgbImage; imageOnDark?: RgbImage }> {
  const source = sharp(encodedImage)
    .autoOrient()
    .resize(2 * CATALOG_IMAGE_SIZE, 2 * CATALOG_IMAGE_SIZE, { fit: 'inside', withoutEnlargement: true });
  const onWhite = await readRgbImage(source);
  const contentBox = findContentBox(onWhite);
  const cropToContent = (image: RgbImage) =>
    readRgbImage(
      openRgbImage(image)
        .extract(contentBox)
        .resize(CATALOG_IMAGE_SIZE, CATALOG_IMAGE_SIZE, { fit: 'inside' }),
    );

  const image = await cropToContent(onWhite);
  const onDark = (await source.metadata()).hasAlpha ? await readRgbImage(source, DARK_BACKGROUND) : onWhite;
  return onDark.pixels[0] === onWhite.pixels[0]
    ? { image }
    : { image, imageOnDark: await cropToContent(onDark) };
}
