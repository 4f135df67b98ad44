import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { PinPage } from '../../api/generated';
import { getButton, getHeading, getSheet, getVisibleText, tapButton, tapTab } from '../support/actions';
import { test } from '../support/fixtures';
import { dropRequests, failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';

const CATALOG_PATHS = /^\/(pins|sets)/;

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('discover', async ({ openApp }) => {
  const page = await openApp({ as: 'maya' });
  await captureScreen(page, 'discover/home', getHeading(page, 'Almost complete'));
  await scrollDown(page, 620);
  await captureScreen(page, 'discover/home-scrolled', getHeading(page, 'All pins'));
  await tapButton(page, 'Newest, All pins');
  await captureScreen(page, 'discover/sort', getHeading(page, 'Sort by'));
  await page.getByRole('radio', { name: 'Most valuable' }).click();
  await tapButton(page, 'Series');
  await captureScreen(page, 'discover/filter-series', getSheet(page).getByRole('radio'));
  await page.getByRole('radio', { name: /^Flavors of the Park/ }).click();
  await captureScreen(page, 'discover/filtered', getHeading(page, 'Matching pins'));
  await tapButton(page, 'LE size');
  await captureScreen(page, 'discover/filter-size', getHeading(page, 'LE size'));
  await page.getByRole('radio', { name: 'LE 100 or fewer' }).click();
  await captureScreen(page, 'discover/filtered-empty', getHeading(page, 'No pins match'));
});

test('discover as a guest', async ({ openApp }) => {
  const page = await openApp({ isGuest: true });
  await captureScreen(page, 'discover/home-guest', getButton(page, /^Midnight Castle/));
  await tapButton(page, 'See all, New releases');
  await captureScreen(page, 'discover/new-releases', getButton(page, /^Midnight Castle/));
});

test('discover without an answer', async ({ openApp }) => {
  const loading = await openApp({ isGuest: true, prepare: (page) => stallRequests(page, CATALOG_PATHS) });
  await captureScreen(
    loading,
    'discover/home-loading',
    loading.getByRole('progressbar', { name: 'Loading' }),
  );
  const failed = await openApp({ isGuest: true, prepare: (page) => failRequests(page, CATALOG_PATHS) });
  await captureScreen(failed, 'discover/home-error', getHeading(failed, 'That didn’t load'));
  const offline = await openApp({ isGuest: true, prepare: (page) => dropRequests(page, CATALOG_PATHS) });
  await captureScreen(offline, 'discover/home-offline', getHeading(offline, 'You’re offline'));
});

test('search', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/search' });
  const field = page.getByRole('searchbox');
  await field.fill('castel');
  await field.press('Enter');
  await captureScreen(page, 'discover/search-results', getButton(page, /^Midnight Castle/));
  await field.fill('zzyzx');
  await captureScreen(page, 'discover/search-empty', getHeading(page, 'No pins found'));
  await tapButton(page, 'Clear search');
  await captureScreen(page, 'discover/search-recent', getHeading(page, 'Recent searches'));
});

test('browse', async ({ openApp }) => {
  const page = await openApp({ as: 'maya' });
  await tapButton(page, 'See all, Almost complete');
  await captureScreen(page, 'discover/almost-complete', getButton(page, /^Park Treats/));
  await page.goto('/browse');
  await captureScreen(page, 'discover/browse-sets', getButton(page, /^Castle Nights/));
  await tapTab(page, 'Series');
  await tapButton(page, /^Flavors of the Park/);
  await captureScreen(page, 'discover/series', getButton(page, /^Park Treats/));
  await tapButton(page, /^Park Treats/);
  await captureScreen(page, 'discover/set', getVisibleText(page, '7 of 10 owned'));
  await page.goto('/browse?kind=character');
  await captureScreen(page, 'discover/browse-characters', getButton(page, /pins?$|of \d+$/));
  await getButton(page, /pins?$|of \d+$/)
    .first()
    .click();
  await captureScreen(page, 'discover/character', getHeading(page, 'Pins'));
});

test('pin detail', async ({ openApp, api }) => {
  const { id } = await api.findPin('Midnight Castle 2027');
  const guest = await openApp({ isGuest: true, path: `/pins/${id}` });
  await captureScreen(guest, 'discover/pin', getVisibleText(guest, 'Median of'));
  await tapButton(guest, 'Zoom photo 1 of 2');
  await captureScreen(guest, 'discover/photo-viewer', guest.getByRole('tab', { name: 'Photo 2' }));
  const page = await openApp({ as: 'maya', path: `/pins/${id}` });
  await captureScreen(page, 'discover/pin-owned', getHeading(page, 'In your collection'));
  await page.getByRole('link', { name: /^Series/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'discover/pin-facts', getVisibleText(page, 'Release date'));
  await scrollDown(page, 4000);
  await captureScreen(page, 'discover/pin-scrolled', getHeading(page, /^More from/));
});

test('long names, missing images and photographs', async ({ openApp, api }) => {
  const { items } = await api.get<PinPage>('/pins?query=Collector+Archive');
  const page = await openApp({ as: 'theo', path: `/sets/${items[0]?.set?.id}` });
  await captureScreen(page, 'discover/set-awkward', getHeading(page, 'Collector Archive'));
  const pinsByName = {
    'pin-no-image': items.find((pin) => pin.thumbnailUrl === null),
    'pin-photograph': items.find((pin) => pin.isImageOpaque),
    'pin-long-name': items.find((pin) => pin.name.length > 60),
  };
  for (const [name, pin] of Object.entries(pinsByName)) {
    await page.goto(`/pins/${pin?.id}`);
    await captureScreen(page, `discover/${name}`, getVisibleText(page, 'Market value'));
  }
});

test('pin detail without a pin', async ({ openApp }) => {
  const path = `/pins/${randomUUID()}`;
  const missing = await openApp({ as: 'maya', path });
  await captureScreen(missing, 'discover/pin-not-found', getHeading(missing, 'We can’t find that pin'));
  const loading = await openApp({ as: 'maya', path, prepare: (page) => stallRequests(page, /^\/pins\//) });
  await captureScreen(loading, 'discover/pin-loading', getButton(loading, 'Back'));
});
