import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LIMITS } from '../../limits.ts';
import { createCollector, createImage } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Upload } from './schemas.ts';

const server = await startTestServer();
const collector = await createCollector(server);
const jpeg = await createImage(400, 200).jpeg().toBuffer();

test('a rotated JPEG with a GPS position is served upright and without metadata', async () => {
  const photo = await createImage(400, 200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '28/1 25/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { url } = (await collector.upload<Upload>('/media', photo)).body;
  const { width, height, exif } = await sharp((await server.guest.get<Buffer>(url)).body).metadata();
  expect({ width, height, exif }).toEqual({ width: 200, height: 400, exif: undefined });
});

test('a thumbnail is served with immutable caching', async () => {
  const { thumbnailUrl } = (await collector.upload<Upload>('/media', jpeg)).body;
  expect((await server.guest.get(thumbnailUrl)).headers.get('Cache-Control')).toContain('immutable');
});

test('a HEIC file gets a 415 that names the formats', async () => {
  const { status, error } = await collector.upload(
    '/media',
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  );
  expect(status).toBe(415);
  expect(error?.message).toContain('JPEG, PNG or WebP');
});

test('a truncated image is refused', async () => {
  expect((await collector.upload('/media', jpeg.subarray(0, -200))).error?.code).toBe('image_corrupt');
});

test('a file over the size limit is refused', async () => {
  expect((await collector.upload('/media', Buffer.alloc(LIMITS.imageBytes + 1))).error?.code).toBe(
    'image_too_large',
  );
});

test('an image over the pixel limit is refused', async () => {
  const image = await createImage(8_001, 8_000).jpeg({ quality: 1, optimiseCoding: false }).toBuffer();
  expect((await collector.upload('/media', image)).error?.code).toBe('image_too_large');
});

test('an upload without Content-Length is accepted', async () => {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(jpeg)]), 'photo.jpg');
  const { body, headers } = new Request(server.url, { method: 'POST', body: form });
  const options = {
    method: 'POST',
    body,
    duplex: 'half',
    headers: { ...Object.fromEntries(headers), Authorization: `Bearer ${collector.token}` },
  };
  expect((await fetch(`${server.url}/media`, options)).status).toBe(200);
});

test('a guest cannot upload', async () => {
  expect((await server.guest.upload('/media', jpeg)).error?.code).toBe('unauthorized');
});

test('a file outside the public directories is not served', async () => {
  await server.dependencies.mediaStore.put('scans/private.jpg', jpeg);
  expect((await server.guest.get('/media/scans/private.jpg')).status).toBe(400);
  expect((await server.guest.get('/media/uploads/..%2Fscans%2Fprivate.jpg')).status).toBe(400);
});
