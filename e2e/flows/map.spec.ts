import type { TradingLocationPage } from '../../api/generated';
import { fillField, getButton, getHeading, getVisibleText, tapButton } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import { dropRequests } from '../support/network';
import { AT_MAGIC_KINGDOM, denyLocation } from '../support/permissions';

test('with location allowed, "Near me" starts with the nearest spot, in miles', async ({ openApp }) => {
  const page = await openApp({ isGuest: true, ...AT_MAGIC_KINGDOM });
  await tapButton(page, 'Trading spots');
  await expect(getHeading(page, 'Near me')).toBeVisible();
  await expect(getButton(page, / mi$/).first()).toHaveAccessibleName(
    'The Emporium (Magic Kingdom), Store · 0.2 mi',
  );
});

test('a French locale gets kilometres', async ({ openApp }) => {
  const page = await openApp({ path: '/map', locale: 'fr-FR', ...AT_MAGIC_KINGDOM });
  await expect(getButton(page, 'Magic Kingdom, Park · 0.5 km')).toBeVisible();
});

test('with location denied, the map shows the default region and explains, without "Near me"', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/map', prepare: denyLocation });
  await expect(getVisibleText(page, 'Location is off')).toBeVisible();
  await expect(getHeading(page, 'Around Orlando')).toBeVisible();
  await tapButton(page, /^Change area/);
  await expect(page.getByRole('radio', { name: 'Paris' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Near me' })).toBeHidden();
});

test('the device’s position is in no request', async ({ openApp }) => {
  const requests: string[] = [];
  const page = await openApp({
    as: 'maya',
    path: '/map',
    ...AT_MAGIC_KINGDOM,
    prepare: async (newPage) =>
      newPage.on('request', (request) => requests.push(request.url() + request.postData())),
  });
  await getButton(page, /^Magic Kingdom, Park · /).waitFor();
  expect(requests.filter((request) => request.includes('28.41'))).toEqual([]);
});

test('a marker at another resort opens its notes', async ({ openApp }) => {
  const page = await openApp({ path: '/map' });
  await tapButton(page, /^Change area/);
  await page.getByRole('radio', { name: 'Tokyo' }).click();
  await tapButton(page, 'Marker: Tokyo Disneyland');
  await expect(getVisibleText(page, 'reported as suspended')).toBeVisible();
});

test('a marker for several spots zooms in on them', async ({ openApp }) => {
  const page = await openApp({ path: '/map', ...AT_MAGIC_KINGDOM });
  await tapButton(page, /^Marker: 4 spots/);
  await expect(getButton(page, 'Marker: Magic Kingdom')).toBeVisible();
});

test('the type filter applies to the markers', async ({ openApp }) => {
  const page = await openApp({ path: '/map' });
  await getButton(page, /^Marker: \d+ spots/)
    .first()
    .waitFor();
  await page.getByRole('radio', { name: 'Parks' }).click();
  await expect(getButton(page, /^Marker: /)).toHaveCount(4);
});

test('Directions hands the coordinates to the maps app', async ({ openApp }) => {
  const page = await openApp({ path: '/map', ...AT_MAGIC_KINGDOM });
  const message = new Promise<string>((resolve) =>
    page.once('dialog', (dialog) => {
      resolve(dialog.message());
      void dialog.dismiss();
    }),
  );
  await tapButton(page, 'Directions to Magic Kingdom');
  expect(await message).toContain('geo:0,0?q=28.4195,-81.5812');
});

test('the list opens offline after one visit', async ({ openApp }) => {
  const page = await openApp({ path: '/map' });
  await getButton(page, 'EPCOT, Park').waitFor();
  await dropRequests(page, /^\/locations/);
  await page.reload();
  await expect(getButton(page, 'EPCOT, Park')).toBeVisible();
});

test('a suggestion is saved where the marker was placed, as pending', async ({ openApp, api }) => {
  const collector = await api.signIn(createUniqueHandle());
  const page = await openApp({ as: collector, path: '/map' });
  await tapButton(page, 'Suggest a spot');
  await fillField(page, 'Name', 'Lakeside swap');
  await page.mouse.move(120, 200);
  await page.mouse.down();
  await page.mouse.move(120, 280, { steps: 5 });
  await page.mouse.up();
  await tapButton(page, 'Send suggestion');
  await getHeading(page, 'Trading spots').waitFor();
  const { items } = await collector.get<TradingLocationPage>('/locations?limit=100');
  const suggestion = items.find(({ name }) => name === 'Lakeside swap');
  expect(suggestion?.status).toBe('pending');
  expect(suggestion?.lat).toBeGreaterThan(28.4);
});
