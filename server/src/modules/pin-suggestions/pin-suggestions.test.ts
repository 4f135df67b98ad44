import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { createCollector, createImage, createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Pin } from '../catalog/schemas.ts';
import type { Upload } from '../media/schemas.ts';
import type { PinSuggestion } from './schemas.ts';
import { createPinDetails } from './testing/pin-details.ts';

const server = await startTestServer();
const moderator = await createCollector(server, { role: 'moderator' });

async function suggestPin(subject: object = { details: createPinDetails(randomUUID()) }) {
  const collector = await createCollector(server);
  const photo = await collector.upload<Upload>('/media', await createImage().jpeg().toBuffer());
  const response = await collector.post('/pin-suggestions', { photoUrl: photo.body.url, ...subject });
  const loadSuggestion = async () =>
    (await collector.get<Page<PinSuggestion>>('/pin-suggestions')).body.items[0];
  return {
    collector,
    response,
    loadSuggestion,
    path: `/moderation/pin-suggestions/${(await loadSuggestion())?.id}`,
  };
}

const searchPins = async (query: string) =>
  (await server.guest.get<Page<Pin>>(`/pins?query=${query}`)).body.items;

describe('a suggested pin', () => {
  test('is not in the catalog while pending', async () => {
    await suggestPin({ details: createPinDetails('Quokka') });
    expect(await searchPins('Quokka')).toEqual([]);
  });

  test('is searchable on approval, with the moderator’s corrections and the photo', async () => {
    const { path } = await suggestPin();
    await moderator.post(`${path}/approval`, {
      details: { ...createPinDetails('Lighthouse'), setName: 'Harbor' },
    });
    expect(await searchPins('Lighthouse')).toMatchObject([
      { set: { name: 'Harbor' }, imageUrls: [expect.any(String)] },
    ]);
  });

  test('is created once when approved twice at the same time', async () => {
    const { path } = await suggestPin({ details: createPinDetails('Zeppelin') });
    await Promise.all([moderator.post(`${path}/approval`, {}), moderator.post(`${path}/approval`, {})]);
    expect(await searchPins('Zeppelin')).toHaveLength(1);
  });

  test('tells its collector of the approval', async () => {
    const { path, collector } = await suggestPin();
    await moderator.post(`${path}/approval`, {});
    expect((await collector.get('/activity')).body).toMatchObject({
      items: [{ category: 'moderation', path: '/suggestions' }],
    });
  });

  test('rejected as a duplicate points its collector to the catalog pin', async () => {
    const [{ path, loadSuggestion }, pin] = [await suggestPin(), await createPin(server)];
    await moderator.post(`${path}/rejection`, { duplicatePinId: pin.id });
    expect(await loadSuggestion()).toMatchObject({ status: 'rejected', pin: { id: pin.id } });
  });

  test('with February 30 as its date is refused', async () => {
    const { response } = await suggestPin({
      details: { ...createPinDetails('Leap'), releaseDate: '2026-02-30' },
    });
    expect(response.error?.fields).toHaveProperty(['details.releaseDate']);
  });
});

test('an approved photo becomes the image of a pin that had none', async () => {
  const pin = await createPin(server, { name: 'Unphotographed', editionSize: 500 });
  await moderator.post(`${(await suggestPin({ pinId: pin.id })).path}/approval`, {});
  expect(await searchPins('Unphotographed')).toMatchObject([
    { id: pin.id, editionSize: 500, imageUrls: [expect.any(String)] },
  ]);
});
