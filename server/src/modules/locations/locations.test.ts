import { describe, expect, test } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { createCollector } from '../../testing/fixtures.ts';
import type { TestClient } from '../../testing/test-client.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { loadCuratedLocations } from './load-curated-locations.ts';
import type { TradingLocation } from './schemas.ts';

const server = await startTestServer();
await loadCuratedLocations(server.dependencies);

const INPUT = {
  name: 'Library meetup',
  type: 'event',
  lat: 28.5,
  lng: -81.4,
  hoursNote: 'First Sundays',
  pinsNote: '',
};

async function listLocations(client: TestClient) {
  return (await client.get<Page<TradingLocation>>('/locations?limit=100')).body.items;
}

describe('curated locations', () => {
  test('a guest sees all 52', async () => {
    expect(await listLocations(server.guest)).toHaveLength(52);
  });

  test('loading them again keeps a moderator’s edit', async () => {
    const moderator = await createCollector(server, { role: 'moderator' });
    const epcot = (await listLocations(moderator)).find(({ name }) => name === 'EPCOT');
    await moderator.put(`/moderation/locations/${epcot?.id}`, { ...epcot, name: 'Epcot' });
    await loadCuratedLocations(server.dependencies);
    const names = (await listLocations(server.guest)).map(({ name }) => name);
    expect(names.filter((name) => name.toLowerCase() === 'epcot')).toEqual(['Epcot']);
  });
});

describe('a suggestion', () => {
  test('is listed as pending for its author', async () => {
    const author = await createCollector(server);
    const { body } = await author.post<TradingLocation>('/locations', INPUT);
    expect(await listLocations(author)).toContainEqual({ ...INPUT, id: body.id, status: 'pending' });
  });

  test('is hidden from other collectors', async () => {
    const { body } = await (await createCollector(server)).post<TradingLocation>('/locations', INPUT);
    expect(await listLocations(await createCollector(server))).not.toContainEqual(body);
  });

  test('cannot be edited by a collector', async () => {
    const author = await createCollector(server);
    const { body } = await author.post<TradingLocation>('/locations', INPUT);
    expect((await author.put(`/moderation/locations/${body.id}`, INPUT)).status).toBe(403);
  });

  test('with a latitude past the pole is refused by field', async () => {
    const { error } = await (await createCollector(server)).post('/locations', { ...INPUT, lat: 91 });
    expect(error?.fields).toHaveProperty('lat');
  });
});
