import type { ListingPage } from '../../api/generated';
import { fillField, getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { pushEdits } from '../support/collection';
import { expect, test } from '../support/fixtures';
import { addListingPhoto, createListing, createSeller, startListing } from '../support/market';
import { dropRequests, restoreRequests } from '../support/network';

test('acceptance 7: a wished-for pin is an ISO match for everyone but its seller', async ({
  api,
  openApp,
}) => {
  const { seller, pin } = await createSeller(api, 'Silver Bell');
  const collector = await api.signIn(createUniqueHandle());
  for (const client of [seller, collector])
    await pushEdits(client, [{ type: 'setWish', pinId: pin.id, priority: 'grail' }]);

  const sellerPage = await openApp({ as: seller, path: '/market' });
  await startListing(sellerPage, 'Silver Bell');
  await addListingPhoto(sellerPage, 'silver-bell');
  await getButton(sellerPage, 'Photo 1').waitFor();
  await fillField(sellerPage, 'Price', '12,50');
  await tapButton(sellerPage, 'Save listing');
  await getButton(sellerPage, 'Edit').waitFor();
  await tapButton(sellerPage, 'Back');
  await tapTab(sellerPage, 'My ISO matches');
  await expect(getHeading(sellerPage, 'No matches yet')).toBeVisible();

  const collectorPage = await openApp({ as: collector, path: '/market' });
  await tapTab(collectorPage, 'My ISO matches · 1');
  await expect(getButton(collectorPage, /^Silver Bell, \$12\.50.*Your grail/)).toBeVisible();
});

test('acceptance 8: listing more than I own shows an error and saves nothing', async ({ api, openApp }) => {
  const { seller } = await createSeller(api, 'Royal Crest');
  const page = await openApp({ as: seller, path: '/market' });
  await startListing(page, 'Royal Crest');
  await addListingPhoto(page, 'royal-crest');
  await getButton(page, 'Photo 1').waitFor();
  await fillField(page, 'Price', '15');
  await fillField(page, 'Quantity', '2');
  await tapButton(page, 'Save listing');

  await expect(getVisibleText(page, 'You only own 1.')).toBeVisible();
  expect((await seller.get<ListingPage>('/me/listings')).items).toEqual([]);
});

test('a draft survives a failed upload and a restart, and its photo can be retried', async ({
  api,
  openApp,
}) => {
  const { seller } = await createSeller(api, 'Royal Crest');
  const page = await openApp({ as: seller, path: '/market' });
  await startListing(page, 'Royal Crest');
  await fillField(page, 'Price', '15');
  await dropRequests(page, /^\/media$/);
  await addListingPhoto(page, 'royal-crest');
  await tapButton(page, 'Photo 1, Not uploaded');
  await restoreRequests(page);
  await tapButton(page, 'Retry upload');
  await getButton(page, 'Photo 1').waitFor();

  await page.goto('/market');
  await startListing(page, 'Royal Crest');
  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('15');
  await expect(getButton(page, 'Photo 1')).toBeVisible();
});

test('a seller edits the price and then deletes the listing', async ({ api, openApp }) => {
  const { seller, listing } = await createListing(api, 'Sky Wheel');
  const page = await openApp({ as: seller, path: `/listings/${listing.id}` });
  await tapButton(page, 'Edit');
  await fillField(page, 'Price', '18');
  await tapButton(page, 'Save changes');
  await expect(getVisibleText(page, '$18.00')).toBeVisible();

  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete listing');
  await expect(getVisibleText(page, 'Listing deleted')).toBeVisible();
  expect((await seller.get<ListingPage>('/me/listings')).items).toEqual([]);
});

test('a collector posts a comment and deletes it', async ({ api, openApp }) => {
  const { listing } = await createListing(api, 'Sky Wheel');
  const page = await openApp({ as: createUniqueHandle(), path: `/listings/${listing.id}` });
  await fillField(page, 'Add a comment', 'Any scratches?');
  await tapButton(page, 'Post');
  await tapButton(page, 'Delete my comment');
  await expect(getVisibleText(page, 'Any scratches?')).toBeVisible();
  await tapButton(page, 'Delete');
  await expect(getVisibleText(page, 'No comments yet')).toBeVisible();
});

test('a filter is remembered after a restart', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/market' });
  await tapButton(page, 'Shipping');
  await page.getByRole('radio', { name: 'Free shipping' }).click();
  await page.reload();
  await expect(getButton(page, /^Vanilla Swirl/)).toBeVisible();
  await expect(getButton(page, /^Night Watch Owl/)).toHaveCount(0);
});

test('a listing photo shows how much of it has been uploaded', async ({ api, openApp }) => {
  const { seller } = await createSeller(api, 'Royal Crest');
  const page = await openApp({ as: seller, path: '/market' });
  await startListing(page, 'Royal Crest');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 10_000,
  });
  await addListingPhoto(page, 'royal-crest');
  await expect(getButton(page, /^Photo 1, Uploading [1-9]\d?%$/)).toBeVisible();
});
