// Stores a catalog image's renditions under the hash of its source, so that each is rendered once.
import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { decodeImage } from '../media/decode-image.ts';
import { pinImages } from './tables.ts';

const IMAGE_EDGE = 1_200;
const THUMBNAIL_EDGE = 360;

export interface CatalogImage {
  contentHash: string;
  isOpaque: boolean;
}

export function getRenditionKeys(contentHash: string) {
  return {
    imageKey: `catalog/${contentHash}.webp`,
    thumbnailKey: `catalog/${contentHash}-thumbnail.webp`,
    greyscaleThumbnailKey: `catalog/${contentHash}-greyscale.webp`,
  };
}

/** Throws the errors of `decodeImage`. With `isDryRun`, the image is checked and not stored. */
export async function storeCatalogImage(
  { database, mediaStore }: Pick<Dependencies, 'database' | 'mediaStore'>,
  content: Uint8Array,
  { isDryRun = false } = {},
): Promise<CatalogImage> {
  const contentHash = createHash('sha256').update(content).digest('hex');
  const keys = getRenditionKeys(contentHash);
  const [stored] = await database
    .select({ isOpaque: pinImages.isOpaque })
    .from(pinImages)
    .where(eq(pinImages.contentHash, contentHash))
    .limit(1);
  if (stored && (await mediaStore.get(keys.greyscaleThumbnailKey))) return { contentHash, ...stored };

  const image = (await decodeImage(content, IMAGE_EDGE)).webp({ quality: 86, effort: 2 });
  if (!isDryRun) {
    const thumbnail = image
      .clone()
      .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true });
    await mediaStore.put(keys.imageKey, await image.toBuffer());
    await mediaStore.put(keys.thumbnailKey, await thumbnail.toBuffer());
    await mediaStore.put(keys.greyscaleThumbnailKey, await thumbnail.modulate({ saturation: 0 }).toBuffer());
  }
  const { channels } = await image.metadata();
  const isOpaque =
    channels < 4 || (await image.extractChannel('alpha').raw().toBuffer()).every((alpha) => alpha === 255);
  return { contentHash, isOpaque };
}
