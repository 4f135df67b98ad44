// The market, trades, community and moderation with long names, long messages and the largest amounts.
import type { Locator, Page } from '@playwright/test';
import type { Conversation, Listing, PinSuggestionPage, TradingLocation, Upload } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle, type ApiClient } from '../support/apiClient';
import { createBoardWith, pushEdits } from '../support/collection';
import { test } from '../support/fixtures';
import { addToCart, createPaidOrder } from '../support/market';
import { renderPinPhoto } from '../support/photos';
import { captureScreen } from '../support/screenshots';
import { applyTradeAction, createTrader, sendOffer } from '../support/trades';

test.use({ serverName: 'long_text_social' });
test.slow();

const FIRST_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const SECOND_NAME = 'Bartholomew Wolfeschlegelsteinhausen the Third';
const PARAGRAPH =
  'Bought on opening day and kept on its card ever since. Close-ups are at https://example.com/albums/fiftieth-anniversary-jumbo-front-and-back, and I can take more.';
const ADDRESS = {
  name: FIRST_NAME,
  line1: '12345 North Grand Floridian Boulevard Extension',
  line2: 'Building 14, Apartment 2207, care of the front desk',
  city: 'Rancho Santa Margarita',
  region: 'California',
  postalCode: '92688-1234',
  country: 'US',
};

async function uploadPhoto(client: ApiClient): Promise<string> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await renderPinPhoto('royal-crest'))]), 'photo.jpg');
  return (await client.post<Upload>('/media', form)).url;
}

/** Returns the id of the pending suggestion. */
async function suggestPin(client: ApiClient, name: string): Promise<string | undefined> {
  const details = {
    name,
    setName: 'Fiftieth Anniversary Cast Member Exclusive Mystery Collection',
    seriesName: null,
    characterNames: [],
    releaseDate: null,
    editionType: 'limited',
    editionSize: 12_500,
    origin: null,
  };
  await client.post('/pin-suggestions', { photoUrl: await uploadPhoto(client), details });
  return (await client.get<PinSuggestionPage>('/pin-suggestions')).items[0]?.id;
}

async function createCatalogPin(api: ApiClient, prefix: string): Promise<string> {
  const name = `${prefix} Castle Fireworks Spectacular Super Jumbo Stained Glass Artist Proof`;
  const moderator = await api.signIn('robin');
  await moderator.post(`/moderation/pin-suggestions/${await suggestPin(moderator, name)}/approval`, {});
  return name;
}

/** The handle has the maximum length. */
async function createCollector(api: ApiClient, displayName: string, forTrade: string[], wishes?: string[]) {
  const trader = await createTrader(api, 'Long', { forTrade, wishes, isWishlistShared: true });
  const handle = createUniqueHandle('worldwidemoms');
  const profile = { handle, displayName, bio: PARAGRAPH, country: 'US', avatarUrl: null };
  await trader.client.send('PUT', '/me/profile', profile);
  return trader;
}

async function createLongListing(api: ApiClient, prefix: string) {
  const seller = await createCollector(api, SECOND_NAME, [await createCatalogPin(api, prefix)]);
  const fees = { domesticCents: LIMITS.shippingCents, internationalCents: null };
  await seller.client.send('PUT', '/me/shipping', fees);
  const listing = await seller.client.post<Listing>('/listings', {
    pinId: seller.pins[0]?.id,
    condition: 'new',
    kind: 'both',
    priceCents: LIMITS.priceCents - 1,
    quantity: 1,
    photoUrls: [await uploadPhoto(seller.client)],
    description: PARAGRAPH,
  });
  return { seller, listing };
}

async function captureScrolledTo(page: Page, name: string, content: Locator): Promise<void> {
  await content.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name, content);
}

test('market and orders', async ({ api, openApp }) => {
  const { seller, listing } = await createLongListing(api, 'Golden');
  const buyer = await createCollector(api, FIRST_NAME, []);
  await buyer.client.post(`/listings/${listing.id}/comments`, { body: PARAGRAPH });
  await seller.client.post(`/listings/${listing.id}/comments`, { body: 'Yes, it is still available.' });
  const page = await openApp({ as: buyer.client, path: '/market' });
  await captureScreen(page, 'market/long-grid', getButton(page, /^Golden/));
  await tapButton(page, /^Golden/);
  await captureScreen(page, 'market/long-listing', getButton(page, 'Add to cart'));
  await captureScrolledTo(page, 'market/long-comments', getButton(page, 'Delete my comment'));
  await addToCart(buyer.client, listing);
  await page.goto('/cart');
  await captureScreen(page, 'orders/long-cart', getButton(page, /^Check out/));
  await tapButton(page, /^Check out/);
  await captureScrolledTo(page, 'orders/long-checkout', getVisibleText(page, /^Total$/));
  await createPaidOrder(buyer.client, listing, ADDRESS);

  const sellerPage = await openApp({ as: seller.client, path: '/orders?role=seller' });
  await captureScreen(sellerPage, 'orders/long-sales', getButton(sellerPage, /^Golden/));
  await tapButton(sellerPage, /^Golden/);
  await captureScreen(sellerPage, 'orders/long-order', getButton(sellerPage, 'Set up payouts'));
  await captureScrolledTo(sellerPage, 'orders/long-address', getVisibleText(sellerPage, ADDRESS.line1));
  await tapButton(sellerPage, 'Set up payouts');
  await captureScreen(sellerPage, 'orders/long-payouts', getVisibleText(sellerPage, 'From open orders'));
  await sellerPage.goto('/activity');
  await captureScreen(sellerPage, 'community/long-activity', getButton(sellerPage, /bought/));
});

test('trades', async ({ api, openApp }) => {
  const pinName = await createCatalogPin(api, 'Silver');
  const ownPinNames = ['Royal Crest', 'Stardust', 'Popcorn Bucket', 'Night Watch Owl', 'Boo Crew'];
  const partner = await createCollector(api, SECOND_NAME, [pinName], ownPinNames);
  const own = await createCollector(api, FIRST_NAME, ownPinNames, [pinName]);
  const page = await openApp({ as: own.client, path: '/community?segment=matches' });
  await captureScrolledTo(page, 'trades/long-match', getButton(page, /^Bartholomew has 1/));
  const trade = await sendOffer(partner, own, 'postal');
  await page.goto('/trades');
  await captureScreen(page, 'trades/long-list', getButton(page, /^Trade with/));
  await page.goto(`/conversations/${trade.conversationId}`);
  await captureScreen(page, 'trades/long-offer', getButton(page, 'Accept'));
  await applyTradeAction(own, trade, 'accept');
  for (const { client } of [own, partner]) {
    await client.send('PUT', `/trades/${trade.id}/address`, { address: ADDRESS });
  }
  await page.goto(`/trades/${trade.id}`);
  await captureScreen(page, 'trades/long-address', getHeading(page, 'Ready to send'));
});

test('community and messages', async ({ api, openApp }) => {
  const own = await createCollector(api, FIRST_NAME, []);
  const { seller, listing } = await createLongListing(api, 'Crystal');
  const boardId = await createBoardWith(seller.client, 'Anniversary jumbos and artist proofs', seller.pins);
  await pushEdits(seller.client, [{ type: 'updateBoard', boardId, fields: { isPublic: true } }]);
  await own.client.send('PUT', `/me/following/${seller.id}`);
  await seller.client.send('PUT', `/me/following/${own.id}`);
  const { id } = await own.client.post<Conversation>('/conversations', { collectorId: seller.id });
  const card = { type: 'listing', listingId: listing.id };
  await own.client.post(`/conversations/${id}/messages`, { body: 'Is this the artist proof?', card });
  await seller.client.post(`/conversations/${id}/messages`, { body: PARAGRAPH });

  const page = await openApp({ as: own.client, path: '/community' });
  await captureScreen(page, 'community/long-feed', getButton(page, /^Crystal/));
  await tapButton(page, /listed a pin/);
  await captureScreen(page, 'community/long-profile', getButton(page, 'Message'));
  await tapButton(page, '1 following');
  await tapTab(page, 'Followers');
  await captureScreen(page, 'community/long-followers', getButton(page, /^Maximiliana/));
  await page.goto(`/boards/${boardId}`);
  await captureScreen(page, 'community/long-board', getHeading(page, /^Anniversary/));
  await page.goto('/conversations');
  await captureScreen(page, 'messages/long-list', getButton(page, /^Bartholomew/));
  await tapButton(page, /^Bartholomew/);
  await captureScreen(page, 'messages/long-thread', getButton(page, /^Crystal/));
});

test('map and moderation', async ({ api, openApp }) => {
  const { listing } = await createLongListing(api, 'Emerald');
  const { client } = await createCollector(api, FIRST_NAME, []);
  await client.post('/reports', { targetType: 'listing', targetId: listing.id, reason: PARAGRAPH });
  await suggestPin(client, 'Ruby Carousel Grand Reopening Passholder Preview Hinged Jumbo Spinner');
  const location = await client.post<TradingLocation>('/locations', {
    name: 'Grand Lakeside Convention Center Collectors’ Breakfast and Swap Meet',
    type: 'event',
    lat: 28.385,
    lng: -81.563,
    hoursNote: 'First and third Saturday of the month from 7:30 am until noon, except in December',
    pinsNote: PARAGRAPH,
  });
  const moderator = await api.signIn('robin');
  const page = await openApp({ as: moderator, path: '/moderation' });
  await captureScrolledTo(page, 'moderation/long-report', getButton(page, /^Open Emerald/));
  await tapTab(page, 'Pins');
  await captureScreen(page, 'moderation/long-pins', getButton(page, /^Ruby/));
  await tapTab(page, 'Spots');
  await captureScrolledTo(page, 'moderation/long-spot', getVisibleText(page, location.hoursNote));
  await moderator.post(`/moderation/locations/${location.id}/review`, { isApproved: true });
  await page.goto('/map');
  await page.getByRole('radio', { name: 'Events' }).click();
  await captureScreen(page, 'map/long-list', getButton(page, /^Grand Lakeside.*, Event/));
  await tapButton(page, /^Grand Lakeside.*, Event/);
  await captureScreen(page, 'map/long-location', getVisibleText(page, 'Trading hours'));
});
