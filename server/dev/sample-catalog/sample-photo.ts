// Renders seeded, photo-like images for tests: a sample pin at any rotation on a textured surface.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createSeededRandom } from '../seeded-random.ts';
import { createSlug } from './designs.ts';
import { SAMPLE_IMAGE_DIRECTORY } from './paths.ts';

const WIDTH = 720;
const HEIGHT = 960;
/** Wood, cork, felt, denim, stone and plaster: a colour and the grain's frequency on each axis. */
const SURFACES = [
  ['#9A6B42', '.004 .12'],
  ['#D2AC79', '.12'],
  ['#2C5443', '.3'],
  ['#34486E', '.35 .08'],
  ['#9C9A96', '.02'],
  ['#E6E0D4', '.05'],
] as const;

type Random = ReturnType<typeof createSeededRandom>;

function renderScene(random: Random, subject: string): Promise<Buffer> {
  const [color, frequency] = SURFACES[Math.floor(random(0, SURFACES.length))]!;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2" seed="${Math.floor(random(0, 1000))}"/>
      <feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 .9 0 0 0 -.25"/></filter>
    <filter id="shadow" filterUnits="userSpaceOnUse" x="0" y="0" width="100%" height="100%"><feDropShadow dx="5" dy="9" stdDeviation="7" flood-opacity=".5"/></filter>
    <radialGradient id="light" cx="${random(0.2, 0.8)}" cy="${random(0.2, 0.8)}" r=".9">
      <stop stop-color="#FFE9C4" stop-opacity=".2"/><stop offset="1" stop-opacity="${random(0.2, 0.5)}"/></radialGradient>
    <rect width="100%" height="100%" fill="${color}"/><rect width="100%" height="100%" filter="url(#grain)"/>
    ${subject}<rect width="100%" height="100%" fill="url(#light)"/></svg>`;
  return sharp(Buffer.from(svg)).blur(random(0.5, 1.3)).jpeg({ quality: 80 }).toBuffer();
}

export function readSampleImage(pinName: string): Promise<Buffer> {
  return readFile(path.join(SAMPLE_IMAGE_DIRECTORY, `${createSlug(pinName)}.webp`));
}

/** A 720 x 960 JPEG. The seed decides the surface, light, size, tilt and, unless given, the rotation. */
export async function renderSamplePhoto(
  pinName: string,
  options: { seed?: number; rotationDegrees?: number } = {},
): Promise<Buffer> {
  const random = createSeededRandom(`${pinName}:${options.seed ?? 0}`);
  const pin = await sharp(await readSampleImage(pinName))
    .png()
    .toBuffer();
  const size = random(0.4, 0.75) * WIDTH;
  const seededRotation = random(0, 360);
  const transform = `translate(${random(0.42, 0.58) * WIDTH} ${random(0.42, 0.58) * HEIGHT})
    scale(1 ${random(0.85, 1)}) rotate(${options.rotationDegrees ?? seededRotation})`;
  return renderScene(
    random,
    `<g filter="url(#shadow)"><image transform="${transform}" x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"
      href="data:image/png;base64,${pin.toString('base64')}"/></g>`,
  );
}

/** The same kind of photo without a pin: a wall or a table. */
export function renderBlankPhoto(seed = 0): Promise<Buffer> {
  return renderScene(createSeededRandom(`blank:${seed}`), '');
}
