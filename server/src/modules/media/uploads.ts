// Stores collectors' photos, re-encoded without metadata, and checks who may use them.
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { isAnyId } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError } from '../../http/errors.ts';
import { decodeImage, limitImageWork } from './decode-image.ts';
import { getMediaUrl, getUploadKeys, parseUploadId } from './media-urls.ts';
import type { Upload } from './schemas.ts';
import { uploads } from './tables.ts';

const IMAGE_EDGE = 1_600;
const THUMBNAIL_EDGE = 480;

async function encodeUpload(content: Uint8Array) {
  const pixels = (await decodeImage(content, IMAGE_EDGE))
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 });
  const image = await pixels.toBuffer();
  const thumbnail = await pixels
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'outside', withoutEnlargement: true })
    .toBuffer();
  return { image, thumbnail };
}

export async function storeUpload(
  { database, mediaStore, clock }: Dependencies,
  userId: string,
  content: Uint8Array,
): Promise<Upload> {
  const { image, thumbnail } = await limitImageWork(encodeUpload, content);
  const id = randomUUID();
  const { imageKey, thumbnailKey } = getUploadKeys(id);
  // The row comes first, so that every stored file can be found from its owner.
  await database.insert(uploads).values({ id, userId, createdAt: clock.now() });
  await mediaStore.put(imageKey, image);
  await mediaStore.put(thumbnailKey, thumbnail);
  return { url: getMediaUrl(imageKey), thumbnailUrl: getMediaUrl(thumbnailKey) };
}

const selectOwnUploads = defineStatement(
  (executor, { userId, uploadIds }: Placeholders<{ userId: string; uploadIds: string[] }>) =>
    executor
      .select({ id: uploads.id })
      .from(uploads)
      .where(and(eq(uploads.userId, userId), isAnyId(uploads.id, uploadIds))),
);

/** Throws validation_failed for `field` unless the user uploaded every URL. */
export async function requireOwnUploads(
  executor: Executor,
  userId: string,
  field: string,
  urls: string[],
): Promise<void> {
  const uploadIds = urls.flatMap((url) => parseUploadId(url) ?? []);
  const ownUploads = await selectOwnUploads(executor, { userId, uploadIds });
  if (ownUploads.length !== new Set(urls).size) {
    throw createValidationError({ [field]: 'must be a url that POST /media returned to this user' });
  }
}
