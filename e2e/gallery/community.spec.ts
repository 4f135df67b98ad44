import { randomUUID } from 'node:crypto';
import { getButton, getHeading, getSheet, getVisibleText, tapButton, tapTab } from '../support/actions';
import { dismissSheet, ownPins, pushEdits } from '../support/collection';
import { signInCollector } from '../support/community';
import { test } from '../support/fixtures';
import { dropRequests, failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';

test('community tab', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/community' });
  await captureScreen(page, 'community/feed', getButton(page, /added 3 pins/));
  await tapTab(page, 'Collectors');
  await captureScreen(page, 'community/collectors', getHeading(page, 'Suggested for you'));
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'community/collectors-none', getHeading(page, 'Nobody by that name'));
  await tapTab(page, 'Boards');
  await captureScreen(page, 'community/boards', getButton(page, /^Festival lights/));
  await tapButton(page, /^By the water/);
  await captureScreen(page, 'community/board', getHeading(page, 'By the water'));
  await tapButton(page, 'Back');
  await tapButton(page, 'Country');
  await getSheet(page).getByRole('searchbox').fill('Iceland');
  await page.getByRole('radio', { name: 'Iceland' }).click();
  await captureScreen(page, 'community/boards-none', getHeading(page, 'No boards match'));
});

test('feed states', async ({ api, openApp }) => {
  const path = '/community';
  const emptyPage = await openApp({ as: (await signInCollector(api)).client, path });
  await captureScreen(emptyPage, 'community/feed-empty', getHeading(emptyPage, 'Collectors to follow'));
  const guestPage = await openApp({ path });
  await captureScreen(guestPage, 'community/feed-guest', getHeading(guestPage, 'Collectors to follow'));
  const loadingPage = await openApp({
    as: 'maya',
    path,
    prepare: (page) => stallRequests(page, /^\/(feed|collectors\/.+)$/),
  });
  await captureScreen(loadingPage, 'community/feed-loading', loadingPage.getByRole('progressbar'));
  await tapButton(loadingPage, 'Profile and settings');
  await captureScreen(loadingPage, 'community/profile-loading', getButton(loadingPage, 'Settings'));
  const errorPage = await openApp({ as: 'maya', path, prepare: (page) => failRequests(page, /^\/feed$/) });
  await captureScreen(errorPage, 'community/feed-error', getButton(errorPage, 'Try again'));
  await dropRequests(errorPage, /^\/feed$/);
  await tapButton(errorPage, 'Try again');
  await captureScreen(errorPage, 'community/feed-offline', getHeading(errorPage, 'You’re offline'));
});

test('another collector’s profile', async ({ api, openApp }) => {
  const { id } = await signInCollector(api, 'theo');
  const page = await openApp({ as: (await signInCollector(api)).client, path: `/collectors/${id}` });
  await captureScreen(page, 'community/profile', getButton(page, /^Launch pad/));
  for (const segment of ['For trade', 'Listings', 'Collection', 'Wishlist']) {
    await tapTab(page, segment);
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await captureScreen(
      page,
      `community/profile-${segment.toLowerCase().replace(' ', '-')}`,
      getHeading(page, 'Theo Brandt'),
    );
  }
  await tapButton(page, /followers$/);
  await captureScreen(page, 'community/followers', getButton(page, 'Follow Maya Okafor'));
  await tapButton(page, 'Back');
  await tapButton(page, 'More options');
  await captureScreen(page, 'community/profile-menu', getButton(page, 'Block'));
  await tapButton(page, 'Block');
  await captureScreen(page, 'community/block', getButton(page, 'Block collector'));
  await tapButton(page, 'Block collector');
  await tapButton(page, 'Profile and settings');
  await captureScreen(page, 'community/profile-empty', getHeading(page, 'No public boards'));
  await tapButton(page, 'Settings');
  await tapButton(page, 'Blocked collectors');
  await captureScreen(page, 'community/blocked', getButton(page, /^Unblock/));
  await tapButton(page, /^Unblock/);
  await captureScreen(page, 'community/blocked-empty', getHeading(page, 'Nobody is blocked'));
  await page.goto(`/collectors/${randomUUID()}`);
  await captureScreen(page, 'community/profile-not-found', getButton(page, 'Go back'));
});

test('my profile', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/community' });
  await tapButton(page, 'Profile and settings');
  await captureScreen(page, 'community/profile-own', getButton(page, /^Snack run/));
  await tapButton(page, 'View as others');
  await captureScreen(page, 'community/profile-preview', getButton(page, 'Done'));
  await tapButton(page, 'Done');
  await tapButton(page, 'Change');
  await captureScreen(page, 'community/sharing', page.getByRole('switch'));
});

test('a pin’s traders and privacy', async ({ api, openApp }) => {
  const { client } = await signInCollector(api);
  const pin = await api.findPin('Night Watch Owl');
  const page = await openApp({ as: client, path: `/pins/${pin.id}` });
  await tapButton(page, 'Add to collection');
  await captureScreen(page, 'community/add-private-pin', getVisibleText(page, 'followers won’t see this'));
  await dismissSheet(page);
  await ownPins(client, [pin]);
  await page.reload();
  await getButton(page, 'Share').waitFor();
  await getButton(page, 'Message Theo Brandt').evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'community/pin-traders', getButton(page, 'Share'));
  await tapButton(page, 'Share');
  await captureScreen(page, 'community/share-pin', getHeading(page, 'Share this pin'));
});

test('everyone who has a pin for trade', async ({ api, openApp }) => {
  const pin = await api.findPin('Sky Wheel');
  for (let index = 0; index < 4; index++) {
    const { client } = await signInCollector(api);
    await ownPins(client, [pin]);
    await pushEdits(client, [
      { type: 'setTradeQuantity', pinId: pin.id, condition: 'new', tradeQuantity: 1 },
    ]);
  }
  const page = await openApp({ path: `/pins/${pin.id}` });
  await tapButton(page, 'See everyone');
  await captureScreen(page, 'community/traders', getHeading(page, 'Sky Wheel for trade'));
});
