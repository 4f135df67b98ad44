import { expect, test } from 'vitest';
import { createCollector, createImage } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Upload } from '../media/schemas.ts';
import type { CurrentUser, HandleAvailability } from './schemas.ts';

const server = await startTestServer();
const PROFILE = { handle: 'robin', displayName: 'Robin', country: 'GB' };

test('a saved profile is normalized and returned by GET /me', async () => {
  const collector = await createCollector(server, { handle: null });
  await collector.put('/me/profile', { handle: ' Wren_1 ', displayName: ' Wren ', country: 'fr' });
  expect((await collector.get<CurrentUser>('/me')).body.profile).toEqual({
    handle: 'wren_1',
    displayName: 'Wren',
    country: 'FR',
    avatarUrl: null,
    bio: '',
  });
});

test('two people claiming one handle get one success and one handle_taken', async () => {
  const collectors = [await createCollector(server), await createCollector(server)];
  const responses = await Promise.all(collectors.map((collector) => collector.put('/me/profile', PROFILE)));
  expect(responses.map((response) => response.error?.code).sort()).toEqual(['handle_taken', undefined]);
});

test.each([
  ['handle', 'no spaces'],
  ['displayName', 'a\0b'],
  ['country', 'XX'],
  ['bio', 'x'.repeat(301)],
])('an invalid %s is named in the error', async (field, value) => {
  const collector = await createCollector(server);
  expect((await collector.put('/me/profile', { ...PROFILE, [field]: value })).error?.fields).toHaveProperty(
    field,
  );
});

test("another collector's upload cannot be an avatar", async () => {
  const [owner, other] = [await createCollector(server), await createCollector(server)];
  const avatarUrl = (await owner.upload<Upload>('/media', await createImage().jpeg().toBuffer())).body.url;
  expect((await other.put('/me/profile', { ...PROFILE, handle: other.handle, avatarUrl })).status).toBe(400);
  expect((await owner.put('/me/profile', { ...PROFILE, handle: owner.handle, avatarUrl })).status).toBe(200);
});

test('a taken handle comes with free suggestions', async () => {
  await createCollector(server, { handle: 'finch' });
  const collector = await createCollector(server);
  await createCollector(server, { handle: 'finch_pins' });
  const { body } = await collector.get<HandleAvailability>('/handles/finch');
  expect(body).toEqual({
    isAvailable: false,
    suggestions: ['finch_trades', 'finch_collects', expect.any(String)],
  });
});

test('my own handle is available to me', async () => {
  const collector = await createCollector(server);
  expect((await collector.get<HandleAvailability>(`/handles/${collector.handle}`)).body.isAvailable).toBe(
    true,
  );
});
