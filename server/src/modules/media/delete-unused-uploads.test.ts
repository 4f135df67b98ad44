import { expect, test } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import { createCollector, createImage, type TestCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { createPinDetails } from '../pin-suggestions/testing/pin-details.ts';
import { deleteUnusedUploadsJob } from './delete-unused-uploads.ts';
import type { Upload } from './schemas.ts';

const server = await startTestServer();
const market = createMarketFixtures(server);

const uploadPhoto = async (collector: TestCollector) =>
  (await collector.upload<Upload>('/media', await createImage().jpeg().toBuffer())).body.url;

async function getStatusAfter(dayCount: number, url: string): Promise<number> {
  server.clock.advance(dayCount * DAY_MS);
  await deleteUnusedUploadsJob.run(server.dependencies, {});
  return (await server.guest.get(url)).status;
}

test('an unused upload is kept for 30 days, and then deleted', async () => {
  const url = await uploadPhoto(await createCollector(server));
  expect([await getStatusAfter(29, url), await getStatusAfter(2, url)]).toEqual([200, 404]);
});

test('an avatar is kept', async () => {
  const collector = await createCollector(server);
  const avatarUrl = await uploadPhoto(collector);
  await collector.put('/me/profile', {
    handle: collector.handle,
    displayName: 'A',
    country: 'US',
    avatarUrl,
  });
  expect(await getStatusAfter(31, avatarUrl)).toBe(200);
});

test("a listing's photo is kept", async () => {
  const { seller } = await market.createListing();
  expect(await getStatusAfter(31, seller.photoUrl)).toBe(200);
});

test("a suggestion's photo is kept", async () => {
  const collector = await createCollector(server);
  const photoUrl = await uploadPhoto(collector);
  await collector.post('/pin-suggestions', { photoUrl, details: createPinDetails('Castle') });
  expect(await getStatusAfter(31, photoUrl)).toBe(200);
});

test("an order's photo is kept after its listing has replaced it", async () => {
  const { listing, seller } = await market.createOrder('pending_payment');
  await seller.put(listing.path, { ...listing.input, photoUrls: [await uploadPhoto(seller)] });
  expect((await listing.load()).photoUrls).not.toContain(seller.photoUrl);
  expect(await getStatusAfter(31, seller.photoUrl)).toBe(200);
});
