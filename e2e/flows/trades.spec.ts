import type { Page } from '@playwright/test';
import type { ListingDetail } from '../../api/generated';
import { fillField, getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import { createPaidOrder, fillAddress, findListing } from '../support/market';
import {
  applyTradeAction,
  confirmReceipt,
  createTrader,
  getPinCheckbox,
  sendOffer,
  sendPositiveRating,
} from '../support/trades';

test.use({ serverName: 'trades' });

async function addAddress(page: Page): Promise<void> {
  await tapButton(page, 'Add my address');
  await fillAddress(page);
  await tapButton(page, 'Save address');
}

async function markSent(page: Page, trackingNote: string): Promise<void> {
  await tapButton(page, 'Mark my pins sent');
  await fillField(page, 'Tracking note (optional)', trackingNote);
  await tapButton(page, 'Confirm shipment');
}

test('two collectors go from a match through a counter-offer to swapped collections and ratings', async ({
  api,
  openApp,
}) => {
  test.slow();
  const ada = await createTrader(api, 'Ada', {
    forTrade: ['Sprinkle Donut', 'Salted Pretzel'],
    wishes: ['Forest Prince'],
  });
  const ben = await createTrader(api, 'Ben', {
    forTrade: ['Forest Prince'],
    wishes: ['Sprinkle Donut'],
    isWishlistShared: true,
  });
  const adaPage = await openApp({ as: ada.client, path: '/community' });
  const benPage = await openApp({ as: ben.client, path: '/conversations' });
  const pages = [adaPage, benPage];

  await tapTab(adaPage, 'Trade matches');
  await tapButton(adaPage, /^Ben has 1 you want\. You have 1 they want/);
  await tapButton(adaPage, /^You two could trade/);
  await getPinCheckbox(adaPage, 'Forest Prince').click();
  await tapButton(adaPage, 'Pick what you give');
  await getPinCheckbox(adaPage, 'Sprinkle Donut').click();
  await tapButton(adaPage, 'Review offer');
  await tapButton(adaPage, 'Send offer');
  await expect(getButton(adaPage, /^Trade offer, Waiting for reply/)).toBeVisible();

  await tapButton(benPage, /^Ada/);
  await tapButton(benPage, 'Counter');
  await expect(getPinCheckbox(benPage, 'Sprinkle Donut')).toBeChecked();
  await getPinCheckbox(benPage, 'Salted Pretzel').click();
  await tapButton(benPage, 'Review offer');
  await tapButton(benPage, 'Send counter-offer');

  await expect(getButton(adaPage, /^Trade offer, Countered/)).toBeVisible();
  await tapButton(adaPage, 'Accept');
  await tapButton(benPage, 'View trade');
  for (const page of pages) await addAddress(page);
  await markSent(adaPage, 'USPS 9400 1');
  await markSent(benPage, 'USPS 9400 2');
  await expect(getVisibleText(adaPage, 'USPS 9400 2')).toBeVisible();
  for (const page of pages) await confirmReceipt(page);

  for (const page of pages) {
    await sendPositiveRating(page);
    await expect(getVisibleText(page, /a positive rating\.$/)).toBeVisible();
  }
  for (const page of pages) {
    await tapButton(page, /, view profile$/);
    await expect(getVisibleText(page, '100% positive · 1 rating')).toBeVisible();
    await page.goto('/collection');
  }
  await expect(getButton(adaPage, /^Forest Prince/)).toBeVisible();
  await expect(getButton(adaPage, /^(Sprinkle Donut|Salted Pretzel)/)).toHaveCount(0);
  await expect(getButton(benPage, /^(Sprinkle Donut|Salted Pretzel)/)).toHaveCount(2);
  await expect(getButton(benPage, /^Forest Prince/)).toHaveCount(0);
});

test('a moderator cancels a trade that a side has reported', async ({ api, openApp }) => {
  const cleo = await createTrader(api, 'Cleo', { forTrade: ['Rainbow Pop'] });
  const dev = await createTrader(api, 'Dev', { forTrade: ['Warm Cookie'] });
  const trade = await sendOffer(cleo, dev, 'in_person');
  await applyTradeAction(dev, trade, 'accept');
  await dev.client.post(`/trades/${trade.id}/receipt`);
  const page = await openApp({ as: cleo.client, path: `/trades/${trade.id}` });
  await tapButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'Not as described' }).click();
  await tapButton(page, 'Send report');
  await expect(getHeading(page, 'With a moderator')).toBeVisible();

  const moderatorPage = await openApp({ as: 'robin', path: '/moderation' });
  await tapButton(moderatorPage, /^Cancel trade/);
  await tapButton(moderatorPage.getByRole('dialog'), 'Cancel trade');
  await expect(getHeading(page, 'Trade cancelled')).toBeVisible();
});

test('a buyer’s rating of a completed order shows on the seller’s card', async ({ api, openApp }) => {
  const seller = await api.signIn('theo');
  const listing = await findListing(api, 'Tea Party');
  const { count } = (await api.get<ListingDetail>(`/listings/${listing.id}`)).sellerRating;
  const buyer = await api.signIn(createUniqueHandle());
  const order = await createPaidOrder(buyer, listing);
  await seller.send('PUT', `/orders/${order.id}/shipment`, { trackingNote: '' });
  await buyer.post(`/orders/${order.id}/completion`);

  const page = await openApp({ as: buyer, path: `/orders/${order.id}` });
  await sendPositiveRating(page);
  await expect(getVisibleText(page, /a positive rating\.$/)).toBeVisible();
  await page.goto(`/listings/${listing.id}`);
  await expect(getVisibleText(page, `100% positive · ${count + 1} ratings`)).toBeVisible();
});
