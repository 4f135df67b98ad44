// Cropping and backgrounds of catalog images.
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { CATALOG_IMAGE_SIZE, decodeCatalogImage } from './decode-image.ts';

function renderRectangle(background: string): Promise<Buffer> {
  const svg = `<svg width="400" height="400"><rect width="400" height="400" fill="${background}"/>
    <rect x="50" y="200" width="200" height="100" fill="red"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

it('crops a uniform margin', async () => {
  const { image } = await decodeCatalogImage(await renderRectangle('black'));
  expect([image.width, image.height]).toEqual([CATALOG_IMAGE_SIZE, 112]);
});

it('shows a transparent image on white and on dark', async () => {
  const { image, imageOnDark } = await decodeCatalogImage(await renderRectangle('none'));
  expect([image.pixels[0], imageOnDark?.pixels[0]]).toEqual([0xff, 0x33]);
});

it('shows an opaque image once', async () => {
  expect((await decodeCatalogImage(await renderRectangle('white'))).imageOnDark).toBeUndefined();
});
