import { fillField, getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { chooseFromPinMenu, dismissSheet, openPinMenu, listParkTreats, ownPins } from '../support/collection';
import { test } from '../support/fixtures';
import { dropRequests, restoreRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';

const path = '/collection';

test('segments', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path });
  await captureScreen(page, 'collection/owned', getButton(page, /^Finch the Fox/));
  await tapTab(page, 'Wishlist');
  await captureScreen(page, 'collection/wishlist', getHeading(page, 'Grails'));
  await tapTab(page, 'For trade');
  await captureScreen(page, 'collection/for-trade', getButton(page, /^Boo Crew/));
  await tapTab(page, 'Missing');
  await captureScreen(page, 'collection/missing', getButton(page, 'Add missing to wishlist'));
  await page.getByRole('radio', { name: 'All sets' }).click();
  await captureScreen(page, 'collection/missing-all-sets', getVisibleText(page, /of 8 missing/));
});

test('filters and selection', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path });
  await tapButton(page, 'Recently added');
  await captureScreen(page, 'collection/sort', getHeading(page, 'Sort by'));
  await page.getByRole('radio', { name: 'Name', exact: true }).click();
  await tapButton(page, 'Set');
  await captureScreen(page, 'collection/filter-set', page.getByRole('radio', { name: /^Collector Archive/ }));
  await page.getByRole('radio', { name: /^Collector Archive/ }).click();
  await captureScreen(page, 'collection/owned-long-names-and-photographs', getButton(page, /^Grand Opening/));
  await page.getByRole('checkbox', { name: 'Doubles' }).click();
  await captureScreen(page, 'collection/filter-no-matches', getHeading(page, 'No pins match'));
  await tapButton(page, 'Clear filters');
  await tapButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^Boo Crew/ }).click();
  await page.getByRole('checkbox', { name: /^Belfry Bat/ }).click();
  await captureScreen(page, 'collection/selection', getVisibleText(page, '2 selected'));
  await tapButton(page, 'Add to board');
  await captureScreen(page, 'collection/board-picker', getHeading(page, 'Add to board'));
});

test('search', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path });
  await tapButton(page, 'Search your collection');
  await captureScreen(page, 'collection/search-start', getHeading(page, 'Do I have this one?'));
  await page.getByRole('searchbox').fill('woodland');
  await captureScreen(page, 'collection/search', getHeading(page, 'Owned'));
  await page.getByRole('searchbox').fill('submarine');
  await captureScreen(page, 'collection/search-no-matches', getHeading(page, 'Not in your collection'));
});

test('sheets', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path });
  const tile = getButton(page, /^Midnight Castle/);
  await openPinMenu(tile);
  await captureScreen(page, 'collection/pin-menu', getButton(page, 'Add another'));
  await tapButton(page, /^Edit your copy/);
  await captureScreen(page, 'collection/edit-copy', getHeading(page, 'Your copy'));
  await fillField(page, 'Note', 'A new note');
  await dismissSheet(page);
  await captureScreen(page, 'collection/discard-changes', getButton(page, 'Discard'));
  await tapButton(page, 'Discard');

  await chooseFromPinMenu(page, tile, 'Mark for trade');
  await captureScreen(page, 'collection/mark-for-trade', getButton(page, 'Offer 1 pin'));
  await dismissSheet(page);
  await chooseFromPinMenu(page, tile, 'Add to wishlist');
  await captureScreen(page, 'collection/add-to-wishlist', getHeading(page, 'Add to wishlist'));
  await dismissSheet(page);

  await tapTab(page, 'Wishlist');
  await chooseFromPinMenu(page, getButton(page, /^Night Watch Owl/), 'Add to collection');
  await tapButton(page, 'Increase quantity');
  await page.getByRole('checkbox', { name: 'Castles' }).click();
  await captureScreen(page, 'collection/add-to-collection', getButton(page, 'Add 2 pins'));
});

test('set completed', async ({ api, openApp }) => {
  const client = await api.signIn(createUniqueHandle());
  await ownPins(client, (await listParkTreats(api)).slice(1));
  const page = await openApp({ as: client, path });
  await tapTab(page, 'Missing');
  await chooseFromPinMenu(page, getButton(page, /^Berry Cupcake/), 'Add to collection');
  await tapButton(page, 'Add 1 pin');
  await captureScreen(page, 'collection/set-completed', getVisibleText(page, 'Set complete!'));
});

test('offline and rejected edits', async ({ api, openApp }) => {
  const client = await api.signIn(createUniqueHandle());
  const pins = await listParkTreats(api);
  await ownPins(client, pins.slice(0, 5));
  const page = await openApp({ as: client, path });
  const tile = getButton(page, /^Berry Cupcake/);
  await tile.waitFor();
  await dropRequests(page, /^\/sync/);
  await chooseFromPinMenu(page, tile, 'Add another');
  await ownPins(client, pins.slice(0, 1), 998);
  await tapButton(page, 'Add 1 pin');
  await captureScreen(page, 'collection/offline-pending', getVisibleText(page, '1 change waiting'));
  await restoreRequests(page);
  await captureScreen(page, 'collection/edit-rejected', getHeading(page, '1 change was undone'));
});

test('empty', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path });
  await captureScreen(page, 'collection/empty-owned', getHeading(page, 'Your board is waiting'));
  await tapTab(page, 'Boards');
  await captureScreen(page, 'collection/empty-boards', getHeading(page, 'Make your first board'));
  await tapTab(page, 'Wishlist');
  await captureScreen(page, 'collection/empty-wishlist', getHeading(page, 'What are you hunting for?'));
  await tapTab(page, 'For trade');
  await captureScreen(page, 'collection/empty-for-trade', getHeading(page, 'Nothing for trade yet'));
  await tapTab(page, 'Missing');
  await captureScreen(page, 'collection/empty-missing', getHeading(page, 'No gaps to fill'));
});

test('before the first sync', async ({ openApp }) => {
  const guestPage = await openApp({ isGuest: true });
  await tapTab(guestPage, 'Collection');
  await captureScreen(guestPage, 'collection/guest', getHeading(guestPage, 'Keep your pins in your pocket'));
  const loadingPage = await openApp({ as: 'maya', path, prepare: (page) => stallRequests(page, /^\/sync/) });
  await captureScreen(loadingPage, 'collection/loading', getHeading(loadingPage, 'Collection'));
  const offlinePage = await openApp({ as: 'maya', path, prepare: (page) => dropRequests(page, /^\/sync/) });
  await captureScreen(offlinePage, 'collection/offline-first-start', getButton(offlinePage, 'Try again'));
});
