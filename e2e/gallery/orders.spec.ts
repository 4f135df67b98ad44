import { getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { test } from '../support/fixtures';
import {
  addToCart,
  createListing,
  createPaidOrder,
  createUnpaidOrder,
  fillAddress,
  findListing,
  openProcessorPage,
} from '../support/market';
import { captureScreen } from '../support/screenshots';

test.use({ serverName: 'market' });

test('cart and checkout', async ({ api, openApp }) => {
  const buyer = await api.signIn(createUniqueHandle());
  const page = await openApp({ as: buyer, path: '/cart' });
  await captureScreen(page, 'orders/cart-empty', getHeading(page, 'Your cart is empty'));
  await addToCart(buyer, await findListing(api, 'Pride Crest'));
  await addToCart(buyer, await findListing(api, 'Tea Party'), 2);
  await addToCart(buyer, await findListing(api, 'Moon Jelly'));
  await page.reload();
  await captureScreen(page, 'orders/cart', getButton(page, /^Check out with Theo/));
  await tapButton(page, /^Edit Tea Party/);
  await captureScreen(page, 'orders/cart-item', getButton(page, 'Save'));
  await tapButton(page, 'Save');
  await tapButton(page, /^Check out with Theo/);
  await tapButton(page, /^Continue to pay \$/);
  await captureScreen(page, 'orders/checkout-invalid', page.getByRole('alert'));
  await fillAddress(page);
  const paymentPage = await openProcessorPage(page, /^Continue to pay/);
  await captureScreen(page, 'orders/unpaid', getHeading(page, 'Waiting for payment'));
  await tapButton(paymentPage, 'Decline the card');
  await captureScreen(paymentPage, 'orders/payment-page', paymentPage.getByRole('alert'));
  await tapButton(paymentPage, /^Pay /);
  await captureScreen(page, 'orders/paid', getHeading(page, 'Payment received'));
  await tapButton(page, 'Back');
  await tapButton(page, /^Check out with Inès/);
  await captureScreen(page, 'orders/checkout', getButton(page, /^Change/));
  await page.context().setOffline(true);
  await captureScreen(page, 'orders/checkout-offline', getVisibleText(page, 'You’re offline'));
});

test('a cart that has changed', async ({ api, openApp }) => {
  const buyer = await api.signIn(createUniqueHandle());
  const repriced = await createListing(api, 'Sky Wheel', { quantity: 3 });
  const taken = await createListing(api, 'Royal Crest');
  await addToCart(buyer, repriced.listing, 3);
  await addToCart(buyer, taken.listing);
  await repriced.seller.send('PUT', `/listings/${repriced.listing.id}`, {
    ...repriced.input,
    priceCents: 1800,
    quantity: 2,
  });
  await createPaidOrder(await api.signIn(createUniqueHandle()), taken.listing);
  const page = await openApp({ as: buyer, path: '/cart' });
  await captureScreen(page, 'orders/cart-changed', getVisibleText(page, 'The price dropped'));
});

test('purchases', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/orders' });
  await captureScreen(page, 'orders/purchases', getButton(page, /Shipped$/));
  await tapButton(page, /Shipped$/);
  await captureScreen(page, 'orders/shipped', getButton(page, 'My pins arrived'));
  await tapButton(page, 'Back');
  await tapButton(page, /Completed$/);
  await captureScreen(page, 'orders/completed', getButton(page, /^Add to collection/));
});

test('sales', async ({ openApp }) => {
  const page = await openApp({ as: 'theo', path: '/orders' });
  await tapTab(page, 'Sales');
  await captureScreen(page, 'orders/sales', getButton(page, /^Ringed World/));
  await tapButton(page, /^Ringed World/);
  await captureScreen(page, 'orders/to-ship', getButton(page, 'Mark as shipped'));
  await tapButton(page, 'Mark as shipped');
  await captureScreen(page, 'orders/ship', getButton(page, 'Confirm shipment'));
});

test('a first sale, refunded', async ({ api, openApp }) => {
  const { seller, listing } = await createListing(api, 'Sky Wheel');
  const order = await createPaidOrder(await api.signIn(createUniqueHandle()), listing);
  const page = await openApp({ as: seller, path: `/orders/${order.id}` });
  await tapButton(page, 'Set up payouts');
  await captureScreen(page, 'orders/payouts-missing', getButton(page, 'Connect a payout account'));
  await tapButton(page, 'Back');
  await tapButton(page, 'Refund');
  await tapButton(page, 'Refund in full');
  await captureScreen(page, 'orders/refunded', getHeading(page, 'Refunded'));
});

test('a cancelled order, and no orders', async ({ api, openApp }) => {
  const buyer = await api.signIn(createUniqueHandle());
  const page = await openApp({ as: buyer, path: '/orders' });
  await captureScreen(page, 'orders/empty', getHeading(page, 'No purchases yet'));
  const order = await createUnpaidOrder(buyer, await findListing(api, 'Tea Party'));
  await page.goto(`/orders/${order.id}`);
  await tapButton(page, 'Cancel order');
  await tapButton(page, 'Yes, cancel it');
  await captureScreen(page, 'orders/cancelled', getHeading(page, 'Order cancelled'));
  const guest = await openApp({ path: '/orders' });
  await captureScreen(guest, 'orders/guest', getHeading(guest, 'Sign in to buy and sell'));
});
