// Entry of `npm run sample:render`: writes catalog.csv, images/ and the app's illustrations and icons.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { stringify } from 'csv-stringify/sync';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { createSeededRandom } from '../seeded-random.ts';
import { ADAPTIVE_ICON_SVG, APP_ICON_SVG, NOTIFICATION_ICON_SVG, SPLASH_ICON_SVG } from './app-icon.ts';
import { createCatalogRow, listImageFileNames } from './catalog-row.ts';
import { readPinDesigns, type PinDesign } from './designs.ts';
import { SAMPLE_CATALOG_FILE, SAMPLE_IMAGE_DIRECTORY } from './paths.ts';
import { drawPinBack, drawPinFront, drawPinOnCard, getIconMarkup, type PinArt } from './pin-art.ts';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../../assets', import.meta.url));
const DARK_ENAMELS = ['#243B80', '#4A2A73', '#1F5B45', '#8E1F3F', '#17707A', '#1B3654', '#5B2C47', '#14508A'];
const BRIGHT_ENAMELS = [
  '#C93F6E',
  '#55AEDB',
  '#3F9B6A',
  '#F4C24F',
  '#8A5CC0',
  '#E0624A',
  '#74C7BC',
  '#2F69B3',
];
const ILLUSTRATIONS: Record<string, string | undefined> = {
  'Midnight Castle 2027': 'castle',
  'Finch the Fox': 'fox',
  'Orbit Express': 'rocket',
  'Carousel Waltz': 'carousel',
  'Popcorn Bucket': 'popcorn',
  'Boo Crew': 'ghost',
  'Vanilla Swirl': 'swirl',
  'Night Watch Owl': 'owl',
};

function loadSvg(svg: string) {
  return sharp(Buffer.from(svg));
}

/** Picks one of the four enamels that differ most from the artwork's mean colour. */
async function pickEnamelColor(design: PinDesign): Promise<string> {
  const artwork = loadSvg(`<svg viewBox="4 4 24 24">${getIconMarkup(design.icon)}</svg>`);
  const meanColor = await artwork.resize(1, 1).raw().toBuffer();
  const getDistance = (color: string) =>
    Math.hypot(...[...Buffer.from(color.slice(1), 'hex')].map((value, index) => value - meanColor[index]!));
  const enamels = design.pattern === 'stars' ? DARK_ENAMELS : BRIGHT_ENAMELS;
  const ranked = enamels.toSorted((first, second) => getDistance(second) - getDistance(first));
  return ranked[Math.floor(createSeededRandom(design.name)(0, 4))]!;
}

async function renderPin(design: PinDesign): Promise<void> {
  const [frontFileName, backFileName] = listImageFileNames(design);
  if (!frontFileName) return;
  const art: PinArt = { ...design, color: design.color ?? (await pickEnamelColor(design)) };
  const front = await loadSvg(drawPinFront(art)).png().toBuffer();
  const writeImage = (image: ReturnType<typeof sharp>, fileName: string) =>
    image.webp({ quality: 78, alphaQuality: 80 }).toFile(path.join(SAMPLE_IMAGE_DIRECTORY, fileName));

  const isOnCard = design.image === 'on-card';
  await writeImage(isOnCard ? loadSvg(drawPinOnCard(front, art.color)) : sharp(front), frontFileName);
  if (backFileName) {
    const stampLines = ['OFFICIAL PARK PIN', 'LIMITED EDITION', `1 OF ${design.edition_size}`];
    await writeImage(loadSvg(drawPinBack(art, stampLines)), backFileName);
  }
  const illustrationName = ILLUSTRATIONS[design.name];
  if (illustrationName) {
    const file = path.join(ASSET_DIRECTORY, 'pins', `${illustrationName}.png`);
    await sharp(front).resize(384).png({ palette: true }).toFile(file);
  }
}

const designs = readPinDesigns();
await rm(SAMPLE_IMAGE_DIRECTORY, { recursive: true, force: true });
await mkdir(SAMPLE_IMAGE_DIRECTORY);
await mkdir(path.join(ASSET_DIRECTORY, 'pins'), { recursive: true });
await writeFile(SAMPLE_CATALOG_FILE, stringify(designs.map(createCatalogRow), { header: true }));
await pLimit(4).map(designs, renderPin);
await loadSvg(APP_ICON_SVG).removeAlpha().toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
await loadSvg(ADAPTIVE_ICON_SVG).toFile(path.join(ASSET_DIRECTORY, 'adaptive-icon.png'));
await loadSvg(SPLASH_ICON_SVG).toFile(path.join(ASSET_DIRECTORY, 'splash-icon.png'));
await loadSvg(NOTIFICATION_ICON_SVG).toFile(path.join(ASSET_DIRECTORY, 'notification-icon.png'));
console.log(`Rendered ${designs.length} pins`);
