// Photographs for the fake camera and the gallery, composed from the sample art.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { CAMERA_FILE } from './chromium';

const SAMPLE_IMAGE_DIRECTORY = path.resolve(__dirname, '../../server/dev/sample-catalog/images');
const WIDTH = 720;
const HEIGHT = 1280;

function renderSurface(color: string, grainOpacity: number) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <filter id="grain"><feTurbulence baseFrequency="0.012 0.22" numOctaves="3"/><feColorMatrix values="0 0 0 0 0.1 0 0 0 0 0.05 0 0 0 0 0 1.6 0 0 0 -0.4"/></filter>
      <radialGradient id="light"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/></radialGradient>
      <rect width="100%" height="100%" fill="${color}"/>
      <rect width="100%" height="100%" filter="url(#grain)" opacity="${grainOpacity}"/>
      <rect width="100%" height="100%" fill="url(#light)"/>
    </svg>`),
  );
}

/** The sample pin whose image is `slug`.webp, rotated on a wooden table. */
export async function renderPinPhoto(slug: string, degrees = 24): Promise<Buffer> {
  const pin = await sharp(path.join(SAMPLE_IMAGE_DIRECTORY, `${slug}.webp`))
    .resize(330)
    .rotate(degrees, { background: 'transparent' })
    .png()
    .toBuffer();
  return renderSurface('#8A6238', 0.6)
    .composite([{ input: pin }])
    .jpeg()
    .toBuffer();
}

export function renderWallPhoto(): Promise<Buffer> {
  return renderSurface('#D8D2C6', 0.04).jpeg().toBuffer();
}

/** Call this before the page opens the camera. */
export function setCameraPhoto(jpeg: Buffer): Promise<void> {
  return writeFile(CAMERA_FILE, jpeg);
}

export function createPhotoFile(jpeg: Buffer) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg };
}
