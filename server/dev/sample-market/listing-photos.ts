// Renders a sample listing's photo: its pin on a board.
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { Dependencies } from '../../src/dependencies.ts';
import { pins } from '../../src/modules/catalog/tables.ts';
import { listings } from '../../src/modules/listings/tables.ts';
import { getUploadKeys, parseUploadId } from '../../src/modules/media/media-urls.ts';
import { users } from '../../src/modules/users/tables.ts';
import { readSampleImage } from '../sample-catalog/sample-photo.ts';
import { SAMPLE_LISTINGS } from './sample-listings.ts';

const EDGE = 800;
const PIN_EDGE = 460;
const ROTATION_STEP_DEGREES = -14;
/** A board's colour and the colour of its pinholes. */
const BOARDS = [
  ['#D9B585', '#B98D55'],
  ['#22345C', '#3A5083'],
  ['#2C5443', '#447360'],
  ['#EFE7D8', '#DDD2BC'],
  ['#5B2C47', '#7D4664'],
] as const;

export async function renderListingPhoto(
  pinName: string,
  boardIndex: number,
  photoIndex: number,
): Promise<Buffer> {
  const [color, holeColor] = BOARDS[boardIndex % BOARDS.length] ?? BOARDS[0];
  const board = `<svg xmlns="http://www.w3.org/2000/svg" width="${EDGE}" height="${EDGE}">
    <pattern id="holes" width="26" height="26" patternUnits="userSpaceOnUse">
      <rect width="26" height="26" fill="${color}"/><circle cx="13" cy="13" r="2.2" fill="${holeColor}"/></pattern>
    <rect width="100%" height="100%" fill="url(#holes)"/></svg>`;
  const pin = await sharp(await readSampleImage(pinName))
    .resize(PIN_EDGE)
    .rotate(photoIndex * ROTATION_STEP_DEGREES, { background: 'transparent' })
    .png({ compressionLevel: 1 })
    .toBuffer();
  return sharp(Buffer.from(board))
    .composite([{ input: pin }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** A new clone has an empty media directory, and may still find the development database seeded. */
export async function restoreListingPhotos({ database, mediaStore }: Dependencies): Promise<void> {
  const rows = await database
    .select({ seller: users.handle, pinName: pins.name, photoUrls: listings.photoUrls })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .innerJoin(pins, eq(pins.id, listings.pinId));
  for (const [index, { seller, pinName }] of SAMPLE_LISTINGS.entries()) {
    const photoUrls = rows.find((row) => row.seller === seller && row.pinName === pinName)?.photoUrls ?? [];
    for (const [photoIndex, uploadId] of photoUrls.flatMap((url) => parseUploadId(url) ?? []).entries()) {
      const { imageKey, thumbnailKey } = getUploadKeys(uploadId);
      if (await mediaStore.get(thumbnailKey)) continue;
      const photo = await renderListingPhoto(pinName, index, photoIndex);
      await mediaStore.put(imageKey, photo);
      await mediaStore.put(thumbnailKey, photo);
    }
  }
}
