import type { Page } from '@playwright/test';
import type { PinPage } from '../../api/generated';
import { getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle, type ApiClient } from '../support/apiClient';
import {
  chooseFromPinMenu,
  createBoardWith,
  dismissSheet,
  openPinMenu,
  ownPins,
  pushEdits,
} from '../support/collection';
import { test } from '../support/fixtures';
import { renderPinPhoto } from '../support/photos';
import { openCamera } from '../support/scanning';
import { captureScreen } from '../support/screenshots';
import { chooseCsv } from '../support/spreadsheets';

const DISPLAY_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
const BOARD_NAME = 'Grandmother’s unforgettable anniversary';
const SET_NAME = 'Twenty-Fifth Anniversary Passholder Commemorative Mystery Collection';
const LONG_PIN_NAME = /^Grand Opening/;

/** The sample catalog has no long set name, so the server's answers are given one. */
function lengthenSetName(page: Page) {
  return page.route(
    (url) => /^\/(sync|pins|sets)/.test(url.pathname),
    async (route) => {
      if (route.request().isNavigationRequest()) return route.fallback();
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: (await response.text()).replaceAll('Collector Archive', SET_NAME),
      });
    },
  );
}

async function listLongNamedPins(api: ApiClient) {
  const { items } = await api.get<PinPage>('/pins?query=Collector+Archive&sort=name');
  return items.filter((pin) => pin.name.length > 60);
}

async function createCollector(api: ApiClient) {
  const handle = createUniqueHandle('maximiliana_w');
  const client = await api.signIn(handle);
  await client.send('PUT', '/me/profile', { handle, displayName: DISPLAY_NAME, country: 'GB' });
  const pins = await listLongNamedPins(api);
  const boardId = await createBoardWith(client, BOARD_NAME, pins);
  await ownPins(client, [await api.findPin('Midnight Castle 2027')], 999);
  await pushEdits(
    client,
    pins.map((pin) => ({ type: 'setWish', pinId: pin.id, priority: 'grail' })),
  );
  return { client, boardId, pins };
}

test('collection', async ({ api, openApp }) => {
  const { client } = await createCollector(api);
  const page = await openApp({ as: client, path: '/collection', prepare: lengthenSetName });
  const tile = getButton(page, LONG_PIN_NAME);
  await captureScreen(page, 'long-text/owned', getVisibleText(page, 'est. value'));
  await openPinMenu(tile);
  await captureScreen(page, 'long-text/pin-menu', getButton(page, 'Add another'));
  await dismissSheet(page);
  await chooseFromPinMenu(page, tile, 'Add another');
  await captureScreen(page, 'long-text/add-to-collection', getButton(page, 'Add 1 pin'));
  await dismissSheet(page);
  await tapTab(page, 'Wishlist');
  await captureScreen(page, 'long-text/wishlist', getHeading(page, 'Grails'));
  await tapTab(page, 'Missing');
  await getButton(page, /^Twenty-Fifth/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-text/missing', getButton(page, /^Twenty-Fifth/));
  await tapTab(page, 'Boards');
  await captureScreen(page, 'long-text/boards', getButton(page, /^Grandmother/));
});

test('board', async ({ api, openApp }) => {
  const { client, boardId } = await createCollector(api);
  const page = await openApp({ as: client, path: `/collection/boards/${boardId}` });
  await captureScreen(page, 'long-text/board', getHeading(page, BOARD_NAME));
  await tapButton(page, 'Share board');
  await captureScreen(page, 'long-text/share-board', getButton(page, 'Share picture'));
  await dismissSheet(page);
  await tapButton(page, 'Board options');
  await tapButton(page, 'Delete board');
  await captureScreen(page, 'long-text/delete-board', getButton(page, 'Cancel'));
});

test('catalog', async ({ api, openApp }) => {
  const { client, pins } = await createCollector(api);
  const page = await openApp({ as: client, path: `/pins/${pins[0]?.id}`, prepare: lengthenSetName });
  await captureScreen(page, 'long-text/pin', getHeading(page, LONG_PIN_NAME));
  await page.goto(`/sets/${pins[0]?.set?.id}`);
  await captureScreen(page, 'long-text/set', getHeading(page, SET_NAME));
  await page.goto('/search?query=Collector');
  await captureScreen(page, 'long-text/search', getButton(page, /^Twenty-Fifth/));
});

test('scan', async ({ api, openApp }) => {
  const { client, pins } = await createCollector(api);
  const matches = pins.map((pin, index) => ({
    pinId: pin.id,
    score: 0.9 - 0.3 * index,
    pin: { ...pin, set: { ...pin.set, name: SET_NAME } },
  }));
  const page = await openCamera(openApp, client, await renderPinPhoto('carousel-waltz'));
  await page.route('**/scans', (route) =>
    route.fulfill({ json: { matches }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'long-text/scan-matches', getHeading(page, 'Other matches'));
});

test('settings and import', async ({ api, openApp }) => {
  const { client, pins } = await createCollector(api);
  const page = await openApp({ as: client, path: '/settings' });
  await captureScreen(page, 'long-text/settings', getButton(page, /Edit profile$/));
  await tapButton(page, /Edit profile$/);
  await captureScreen(page, 'long-text/edit-profile', getButton(page, 'Save'));
  await page.goto('/spreadsheets');
  await chooseCsv(page, ['Name', ...pins.map((pin) => pin.name)].join('\n'));
  await captureScreen(page, 'long-text/import', getButton(page, /^Import \d/));
});
