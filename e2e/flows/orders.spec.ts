import { randomUUID } from 'node:crypto';
import type { Listing, Order } from '../../api/generated';
import { fillField, getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { getSegment, ownPins, pullCollection, pushEdits } from '../support/collection';
import { expect, test } from '../support/fixtures';
import {
  addToCart,
  createListing,
  createPaidOrder,
  createUnpaidOrder,
  fillAddress,
  openProcessorPage,
} from '../support/market';

test.use({ serverName: 'orders' });

test('acceptance 9: paying marks the order paid, takes the pin and sells the listing', async ({
  api,
  openApp,
}) => {
  const { seller, listing } = await createListing(api, 'Sky Wheel');
  const page = await openApp({ as: createUniqueHandle(), path: `/listings/${listing.id}` });
  await tapButton(page, 'Add to cart');
  await tapButton(page, 'View in cart');
  await tapButton(page, /^Check out with/);
  await fillAddress(page);
  const paymentPage = await openProcessorPage(page, 'Continue to pay $24.00');
  await tapButton(paymentPage, 'Pay $24.00');

  await expect(getHeading(page, 'Payment received')).toBeVisible();
  expect((await api.get<Listing>(`/listings/${listing.id}`)).status).toBe('sold');
  const ownedRows = (await pullCollection(seller)).entries.flatMap((entry) => entry.rows);
  expect(ownedRows.filter((row) => row.quantity > 0)).toEqual([]);
});

test('acceptance 10: an order unpaid for 30 minutes is cancelled and its stock restored', async ({
  api,
  openApp,
}) => {
  const { listing } = await createListing(api, 'Sky Wheel');
  const buyer = await api.signIn(createUniqueHandle());
  const order = await createUnpaidOrder(buyer, listing);
  const page = await openApp({ as: buyer, path: `/orders/${order.id}` });
  await getHeading(page, 'Waiting for payment').waitFor();
  expect((await api.get<Listing>(`/listings/${listing.id}`)).availableQuantity).toBe(0);

  await api.post('/dev/clock', { advanceMinutes: 30 });
  expect(await api.get<Listing>(`/listings/${listing.id}`)).toMatchObject({
    status: 'active',
    availableQuantity: 1,
  });
  await expect(getHeading(page, 'Order cancelled')).toBeVisible();
});

test('closing the payment page on the last unit resumes the same order', async ({ api, openApp }) => {
  const { listing } = await createListing(api, 'Sky Wheel');
  const buyer = await api.signIn(createUniqueHandle());
  await addToCart(buyer, listing);
  const page = await openApp({ as: buyer, path: '/cart' });
  await tapButton(page, /^Check out with/);
  await fillAddress(page);
  await (await openProcessorPage(page, 'Continue to pay $24.00')).close();
  await getHeading(page, 'Waiting for payment').waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Finish your unpaid order');
  await tapButton(await openProcessorPage(page, 'Pay $24.00'), 'Pay $24.00');

  await expect(getHeading(page, 'Payment received')).toBeVisible();
  expect((await buyer.get<{ items: Order[] }>('/orders?role=buyer')).items).toHaveLength(1);
});

test('a seller connects payouts and ships, and the buyer confirms and adds the pin', async ({
  api,
  openApp,
}) => {
  const { seller, listing } = await createListing(api, 'Sky Wheel');
  const buyer = await api.signIn(createUniqueHandle());
  const path = `/orders/${(await createPaidOrder(buyer, listing)).id}`;

  const sellerPage = await openApp({ as: seller, path });
  await tapButton(sellerPage, 'Set up payouts');
  const onboardingPage = await openProcessorPage(sellerPage, 'Connect a payout account');
  await tapButton(onboardingPage, 'Connect this account');
  await getHeading(onboardingPage, 'Back to the app').waitFor();
  await onboardingPage.close();
  await getVisibleText(sellerPage, 'Your payout account is connected.').waitFor();
  await tapButton(sellerPage, 'Back');
  await tapButton(sellerPage, 'Mark as shipped');
  await fillField(sellerPage, 'Tracking note (optional)', 'USPS 9400 1000');
  await tapButton(sellerPage, 'Confirm shipment');
  await getHeading(sellerPage, 'On its way').waitFor();

  const buyerPage = await openApp({ as: buyer, path });
  await expect(getVisibleText(buyerPage, 'USPS 9400 1000')).toBeVisible();
  await tapButton(buyerPage, 'My pins arrived');
  await tapButton(buyerPage, 'Yes, complete the order');
  await tapButton(buyerPage, 'Add to collection, Sky Wheel');
  await tapButton(buyerPage, 'Add 1 pin');
  await expect(getButton(buyerPage, /^You own 1/)).toBeVisible();
});

test('offline, the cart says so and disables checkout', async ({ api, openApp }) => {
  const { listing } = await createListing(api, 'Sky Wheel');
  const buyer = await api.signIn(createUniqueHandle());
  await addToCart(buyer, listing);
  const page = await openApp({ as: buyer, path: '/cart' });
  await getButton(page, /^Check out with/).waitFor();
  await page.context().setOffline(true);

  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(getButton(page, /^Check out with/)).toBeDisabled();
});

test('selling the only unit takes it out of Owned, For trade and its board, and makes it missing', async ({
  api,
  openApp,
}) => {
  const { seller, pin, listing } = await createListing(api, 'Sprinkle Donut');
  const boardId = randomUUID();
  await ownPins(seller, [await api.findPin('Salted Pretzel')]);
  await pushEdits(seller, [
    { type: 'setTradeQuantity', pinId: pin.id, condition: 'new', tradeQuantity: 1 },
    { type: 'createBoard', boardId, fields: { name: 'Snacks', isPublic: false, background: 'cork' } },
    { type: 'addBoardPins', boardId, pinIds: [pin.id] },
  ]);
  await createPaidOrder(await api.signIn(createUniqueHandle()), listing);

  const page = await openApp({ as: seller, path: '/collection' });
  await expect(getSegment(page, 'Owned', 1)).toBeVisible();
  await expect(getSegment(page, 'For trade', 0)).toBeVisible();
  await expect(getSegment(page, 'Missing', 9)).toBeVisible();
  await tapTab(page, 'Boards');
  await expect(getButton(page, /^Snacks.*0 pins/)).toBeVisible();
});
