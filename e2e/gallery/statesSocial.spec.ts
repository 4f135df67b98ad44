// The guest, error, not-found and empty states of the market, community, map and moderation that a link reaches.
import { randomUUID } from 'node:crypto';
import { getButton, getHeading, tapButton } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { test } from '../support/fixtures';
import { findListing } from '../support/market';
import { failRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';

const GUEST_PATHS = {
  'orders/cart-guest': '/cart',
  'community/activity-guest': '/activity',
  'moderation/my-suggestions-guest': '/suggestions',
  'moderation/guest': '/moderation',
};

const FAILING_PATHS = {
  'orders/cart-error': ['/cart', /^\/cart$/],
  'orders/error': ['/orders', /^\/orders$/],
  'messages/list-error': ['/conversations', /^\/conversations$/],
  'map/error': ['/map', /^\/locations$/],
  'moderation/error': ['/moderation', /^\/moderation\//],
} as const;

const NOT_FOUND_DIRECTORIES = {
  'orders/not-found': 'orders',
  'messages/not-found': 'conversations',
  'community/board-not-found': 'boards',
};

test('a guest', async ({ api, openApp }) => {
  const page = await openApp({ path: `/listings/${(await findListing(api, 'Pride Crest')).id}` });
  await captureScreen(page, 'market/listing-guest', getButton(page, 'Add to cart'));
  for (const [name, path] of Object.entries(GUEST_PATHS)) {
    await page.goto(path);
    await captureScreen(page, name, getButton(page, 'Sign in'));
  }
});

test('failed requests', async ({ openApp }) => {
  const page = await openApp({ as: 'robin' });
  for (const [name, [path, requestPattern]] of Object.entries(FAILING_PATHS)) {
    await failRequests(page, requestPattern);
    await page.goto(path);
    await captureScreen(page, name, getButton(page, /^(Try again|Retry)$/));
  }
});

test('unknown ids', async ({ openApp }) => {
  const page = await openApp({ as: 'maya' });
  for (const [name, directory] of Object.entries(NOT_FOUND_DIRECTORIES)) {
    await page.goto(`/${directory}/${randomUUID()}`);
    await captureScreen(page, name, getButton(page, 'Go back'));
  }
});

test('a new collector', async ({ api, openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/market' });
  await tapButton(page, 'List a pin');
  await captureScreen(page, 'market/choose-pin-empty', getButton(page, 'Search the catalog'));
  await page.goto(`/pins/${(await api.findPin('Sprinkle Donut')).id}/listings`);
  await captureScreen(page, 'market/pin-listings-empty', getHeading(page, 'Nobody has listed it yet'));
  await page.goto('/suggestions');
  await captureScreen(page, 'moderation/my-suggestions-empty', getButton(page, 'Suggest a pin'));
  await page.goto('/moderation');
  await captureScreen(page, 'moderation/forbidden', getButton(page, 'Go back'));
});
