import type { OrderPage } from '../../api/generated';
import { fillField, getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { test } from '../support/fixtures';
import { fillAddress } from '../support/market';
import { failRequests, restoreRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import {
  applyTradeAction,
  confirmReceipt,
  createTrader,
  getPinCheckbox,
  sendOffer,
  sendPositiveRating,
} from '../support/trades';

test.use({ serverName: 'trades' });
test.slow();

test('matches and the composer', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/community?segment=matches' });
  await captureScreen(page, 'trades/matches', getButton(page, /^Make an offer to Theo/));
  await tapButton(page, 'My trades');
  await captureScreen(page, 'trades/list-active', getButton(page, /^Trade with/));
  await tapTab(page, 'Past');
  await captureScreen(page, 'trades/list-past', getButton(page, /^Trade with Theo/));
  await tapButton(page, 'Back');
  await tapButton(page, /^Theo Brandt has/);
  await captureScreen(page, 'trades/profile', getButton(page, /^You two could trade/));
  await tapButton(page, /^You two could trade/);
  await captureScreen(page, 'trades/composer-start', getPinCheckbox(page, 'Night Watch Owl'));
  await getPinCheckbox(page, 'Night Watch Owl').click();
  await tapButton(page, 'Pick what you give');
  await getPinCheckbox(page, 'Boo Crew').click();
  await getPinCheckbox(page, 'Vanilla Swirl').click();
  await captureScreen(page, 'trades/composer', getButton(page, 'Review offer'));
  await tapButton(page, 'Review offer');
  await captureScreen(page, 'trades/review', getButton(page, 'Send offer'));
  await failRequests(page, /^\/trades$/, { status: 409, code: 'trade_pins_unavailable' });
  await tapButton(page, 'Send offer');
  await captureScreen(page, 'trades/review-refused', page.getByRole('alert'));
  await restoreRequests(page);
  await tapButton(page, 'Send offer');
  await captureScreen(page, 'trades/thread-sent', getButton(page, 'Withdraw offer'));

  const theoPage = await openApp({ as: 'theo', path: new URL(page.url()).pathname });
  await captureScreen(theoPage, 'trades/thread-received', getButton(theoPage, 'Accept'));
  await tapButton(theoPage, 'Counter');
  await captureScreen(theoPage, 'trades/counter', getPinCheckbox(theoPage, 'Boo Crew'));
});

test('a postal trade', async ({ api, openApp }) => {
  const noor = await createTrader(api, 'Noor', { forTrade: ['Finch the Fox', 'Orbit Express'] });
  const sam = await createTrader(api, 'Sam', { forTrade: ['Carousel Waltz'] });
  const path = `/trades/${(await sendOffer(noor, sam, 'postal')).id}`;
  const page = await openApp({ as: sam.client, path });
  await captureScreen(page, 'trades/offer', getHeading(page, 'New offer'));
  await tapButton(page, 'Accept');
  await captureScreen(page, 'trades/accepted', getButton(page, 'Add my address'));
  await tapButton(page, 'Add my address');
  await fillAddress(page);
  await captureScreen(page, 'trades/address', getButton(page, 'Save address'));
  await tapButton(page, 'Save address');
  const address = {
    name: 'Noor Haddad',
    line1: '9 Sample Row',
    line2: '',
    city: 'Tampa',
    region: 'FL',
    postalCode: '33602',
    country: 'US',
  };
  await noor.client.send('PUT', `${path}/address`, { address });
  await captureScreen(page, 'trades/ready-to-send', getHeading(page, 'Ready to send'));
  await tapButton(page, 'Mark my pins sent');
  await fillField(page, 'Tracking note (optional)', 'USPS 9400 1118 9922');
  await captureScreen(page, 'trades/tracking', getButton(page, 'Confirm shipment'));
  await tapButton(page, 'Confirm shipment');
  await noor.client.send('PUT', `${path}/shipment`, { trackingNote: 'Tracked letter, LX 204 881' });
  await getHeading(page, 'On its way').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trades/in-progress', getHeading(page, 'On its way'));
  await getButton(page, 'Report a problem').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trades/timeline', getButton(page, 'Edit tracking'));
  await page.context().setOffline(true);
  await captureScreen(page, 'trades/offline', getVisibleText(page, 'You’re offline'));
  await page.context().setOffline(false);
  await noor.client.post(`${path}/receipt`);
  await confirmReceipt(page);
  await getHeading(page, 'Trade complete').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trades/completed', getButton(page, 'Positive'));
  await sendPositiveRating(page);
  await captureScreen(page, 'trades/rated', getVisibleText(page, 'You gave Noor'));
});

test('an in-person trade that goes wrong', async ({ api, openApp }) => {
  const lou = await createTrader(api, 'Lou', { forTrade: ['Royal Crest', 'Stardust', 'Popcorn Bucket'] });
  const pat = await createTrader(api, 'Pat', { forTrade: ['Pride Crest'] });
  const declined = await sendOffer(lou, pat, 'in_person');
  await applyTradeAction(pat, declined, 'decline');
  const page = await openApp({ as: lou.client, path: `/trades/${declined.id}` });
  await captureScreen(page, 'trades/declined', getHeading(page, 'Offer declined'));
  const trade = await sendOffer(lou, pat, 'in_person');
  await applyTradeAction(pat, trade, 'accept');
  await tapButton(page, 'Open conversation');
  await captureScreen(page, 'trades/thread-accepted', getButton(page, 'View trade'));
  await tapButton(page, 'View trade');
  await captureScreen(page, 'trades/in-person', getButton(page, 'We’ve swapped'));
  await pat.client.post(`/trades/${trade.id}/receipt`);
  await lou.client.post('/reports', { targetType: 'trade', targetId: trade.id, reason: 'Not as described' });
  await captureScreen(page, 'trades/in-review', getHeading(page, 'With a moderator'));

  const moderatorPage = await openApp({ as: 'robin', path: '/moderation' });
  await getButton(moderatorPage, /^Cancel trade/).scrollIntoViewIfNeeded();
  await captureScreen(moderatorPage, 'trades/moderation', getButton(moderatorPage, /^Cancel trade/));
  await tapButton(moderatorPage, /^Cancel trade/);
  await tapButton(moderatorPage.getByRole('dialog'), 'Cancel trade');
  await captureScreen(page, 'trades/cancelled', getHeading(page, 'Trade cancelled'));
});

test('ratings in the market', async ({ api, openApp }) => {
  const theo = await api.signIn('theo');
  const { items } = await theo.get<OrderPage>('/orders?role=seller');
  const order = items.find(({ status }) => status === 'completed');
  const page = await openApp({ as: theo, path: `/orders/${order?.id}` });
  await captureScreen(page, 'trades/order-rating', getButton(page, 'Positive'));
  await page.goto(`/listings/${items[0]?.items[0]?.listingId}`);
  await getVisibleText(page, '% positive').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trades/seller-card', getVisibleText(page, '% positive'));
});

test('empty, loading, error, not-found and guest states', async ({ api, openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/community?segment=matches' });
  await captureScreen(page, 'trades/matches-empty', getHeading(page, 'No matches yet'));
  await tapButton(page, 'My trades');
  await captureScreen(page, 'trades/list-empty', getHeading(page, 'No active trades'));
  const partner = await createTrader(api, 'Kit', { forTrade: [] });
  await page.goto(`/collectors/${partner.id}`);
  await tapButton(page, 'More options');
  await tapButton(page, 'Offer a trade');
  await tapTab(page, 'Your pins');
  await captureScreen(page, 'trades/composer-empty', getHeading(page, 'You have nothing for trade'));
  await page.goto(`/trades/${partner.id}`);
  await captureScreen(page, 'trades/not-found', getHeading(page, /trade/));
  await stallRequests(page, /^\/trade-matches$/);
  await page.goto('/community?segment=matches');
  await captureScreen(page, 'trades/matches-loading', getButton(page, 'My trades'));
  await failRequests(page, /^\/trade-matches$/);
  await page.reload();
  await captureScreen(page, 'trades/matches-error', getButton(page, /^(Try again|Retry)$/));

  const guestPage = await openApp({ isGuest: true, path: '/community?segment=matches' });
  await captureScreen(guestPage, 'trades/matches-guest', getHeading(guestPage, 'Find your next trade'));
  await guestPage.goto('/trades');
  await captureScreen(guestPage, 'trades/list-guest', getHeading(guestPage, 'Sign in to trade'));
});
