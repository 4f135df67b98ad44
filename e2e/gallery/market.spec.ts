import { randomUUID } from 'node:crypto';
import type { ListingDetail, ListingPage } from '../../api/generated';
import { fillField, getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { test } from '../support/fixtures';
import {
  addListingPhoto,
  createListing,
  createUnpaidOrder,
  findListing,
  startListing,
} from '../support/market';
import { dropRequests, failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';

test.use({ serverName: 'market' });

test('market', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/market' });
  await captureScreen(page, 'market/for-sale', getButton(page, /^Night Watch Owl/));
  await tapTab(page, 'For trade');
  await captureScreen(page, 'market/for-trade', getButton(page, /^Fuji Morning/));
  await tapTab(page, 'My ISO matches');
  await captureScreen(page, 'market/iso', getButton(page, /^The Kraken/));
  await tapButton(page, 'Price');
  await fillField(page, 'Highest', '2');
  await captureScreen(page, 'market/filter-price', getHeading(page, 'Price'));
  await tapButton(page, 'Show listings');
  await captureScreen(page, 'market/filtered-empty', getHeading(page, 'No listings match'));
  await tapButton(page, 'Clear filters');
  await getButton(page, /^The Kraken/).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'market/offline', getVisibleText(page, 'You’re offline'));
});

test('market without content', async ({ openApp }) => {
  const loading = await openApp({
    as: 'maya',
    path: '/market',
    prepare: (page) => stallRequests(page, /^\/listings/),
  });
  await captureScreen(loading, 'market/loading', loading.getByRole('progressbar'));
  const failed = await openApp({
    as: 'maya',
    path: '/market',
    prepare: (page) => failRequests(page, /^\/listings/),
  });
  await captureScreen(failed, 'market/error', getHeading(failed, 'That didn’t load'));
  const guest = await openApp({ isGuest: true });
  await tapTab(guest, 'Market');
  await tapTab(guest, 'My ISO matches');
  await captureScreen(guest, 'market/iso-guest', getButton(guest, 'Sign in'));
  const page = await openApp({ as: createUniqueHandle(), path: '/market' });
  await tapTab(page, 'My ISO matches');
  await captureScreen(page, 'market/iso-empty', getHeading(page, 'No matches yet'));
  await tapButton(page, 'My listings');
  await captureScreen(page, 'market/my-listings-empty', getHeading(page, 'No active listings'));
  await tapButton(page, /^Shipping fees/);
  await page.getByRole('switch').click();
  await tapButton(page, 'Save fees');
  await captureScreen(page, 'market/shipping-invalid', page.getByRole('alert'));
});

test('listing', async ({ api, openApp }) => {
  const owl = await findListing(api, 'Night Watch Owl');
  const page = await openApp({ as: 'ines', path: `/listings/${owl.id}` });
  await captureScreen(page, 'market/listing', getButton(page, 'Add to cart'));
  await getVisibleText(page, 'original rubber back').scrollIntoViewIfNeeded();
  await captureScreen(page, 'market/listing-comments', getButton(page, 'Delete my comment'));
  await tapButton(page, 'Share listing');
  await captureScreen(page, 'market/listing-share', getButton(page, 'Share link'));
  await page.goto(`/listings/${(await findListing(api, 'Fuji Morning')).id}`);
  await captureScreen(page, 'market/listing-trade-only', getHeading(page, 'Comments'));
  await page.goto(`/pins/${(await api.findPin('Midnight Castle 2027')).id}`);
  await tapButton(page, /^See listings/);
  await captureScreen(page, 'market/pin-listings', getButton(page, /^Midnight Castle 2027, \$/));
  await page.goto(`/listings/${randomUUID()}`);
  await captureScreen(page, 'market/listing-not-found', getButton(page, 'Go back'));
  await page.goto((await api.get<ListingDetail>(`/listings/${owl.id}`)).shareUrl);
  await captureScreen(page, 'market/share-page', page.getByRole('link', { name: 'Open in Lanyard' }));
});

test('unavailable listings', async ({ api, openApp }) => {
  const { seller, listing } = await createListing(api, 'Sky Wheel');
  await createUnpaidOrder(await api.signIn(createUniqueHandle()), listing);
  const page = await openApp({ as: 'maya', path: `/listings/${listing.id}` });
  await captureScreen(page, 'market/listing-reserved', getButton(page, 'Other listings'));
  await seller.send('PUT', `/listings/${listing.id}/status`, { status: 'paused' });
  await page.reload();
  await captureScreen(page, 'market/listing-paused', getButton(page, 'Other listings'));
  await seller.send('DELETE', `/listings/${listing.id}`);
  await page.reload();
  await captureScreen(page, 'market/listing-removed', getHeading(page, 'This listing was removed'));
  const { items } = await (await api.signIn('theo')).get<ListingPage>('/me/listings?status=sold');
  await page.goto(`/listings/${items[0]?.id}`);
  await captureScreen(page, 'market/listing-sold', getButton(page, 'Other listings'));
});

test('selling', async ({ openApp }) => {
  const page = await openApp({ as: 'theo', path: '/my-listings' });
  await captureScreen(page, 'market/my-listings', getButton(page, /^Night Watch Owl/));
  await tapButton(page, /^Night Watch Owl/);
  await captureScreen(page, 'market/listing-own', getButton(page, 'Edit'));
  await tapButton(page, 'Edit');
  await captureScreen(page, 'market/edit-listing', getButton(page, 'Save changes'));
  await tapButton(page, 'Photo 2');
  await captureScreen(page, 'market/photo-menu', getButton(page, 'Make it the cover'));
  await page.goto('/market');
  await tapButton(page, 'List a pin');
  await captureScreen(page, 'market/choose-pin', getButton(page, /You own/));
  await tapButton(page, 'Back');
  await startListing(page, 'Berry Cupcake');
  await captureScreen(page, 'market/new-listing', getButton(page, 'Save listing'));
  await dropRequests(page, /^\/media$/);
  await addListingPhoto(page, 'berry-cupcake');
  await getButton(page, 'Photo 1, Not uploaded').waitFor();
  await stallRequests(page, /^\/media$/);
  await addListingPhoto(page, 'berry-cupcake');
  await fillField(page, 'Quantity', '5');
  await tapButton(page, 'Save listing');
  await captureScreen(page, 'market/new-listing-invalid', getButton(page, /^Photo 2, Uploading/));
  await page.goto('/shipping');
  await captureScreen(page, 'market/shipping', getButton(page, 'Save fees'));
  await page.goto('/payouts');
  await captureScreen(page, 'market/payouts', getVisibleText(page, 'is connected'));
});

test('selling where payouts are unavailable', async ({ openApp }) => {
  const page = await openApp({ as: 'kenji', path: '/market' });
  await startListing(page, 'Shaved Ice');
  await captureScreen(page, 'market/new-listing-trade-only', getVisibleText(page, 'for trade only'));
});
