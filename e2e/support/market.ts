// Arranges sellers, listings and orders through the API, and fills the market's forms.
import type { Page } from '@playwright/test';
import type { Cart, Listing, ListingInput, ListingPage, Order, Upload } from '../../api/generated';
import { chooseFile, fillField, tapButton } from './actions';
import { createUniqueHandle, type ApiClient } from './apiClient';
import { ownPins } from './collection';
import { createPhotoFile, renderPinPhoto } from './photos';

const ADDRESS = {
  name: 'Test Buyer',
  line1: '1 Main Street',
  line2: '',
  city: 'Anaheim',
  region: 'CA',
  postalCode: '92802',
  country: 'US',
};

/** A new collector who owns `quantity` of the pin and charges $4.00 for shipping. */
export async function createSeller(api: ApiClient, pinName: string, quantity = 1) {
  const seller = await api.signIn(createUniqueHandle('seller'));
  const pin = await api.findPin(pinName);
  await ownPins(seller, [pin], quantity);
  await seller.send('PUT', '/me/shipping', { domesticCents: 400, internationalCents: null });
  return { seller, pin };
}

/** A new seller's listing at $20.00. */
export async function createListing(api: ApiClient, pinName: string, overrides: Partial<ListingInput> = {}) {
  const { seller, pin } = await createSeller(api, pinName, overrides.quantity);
  const form = new FormData();
  form.set(
    'file',
    new Blob([new Uint8Array(await renderPinPhoto(pinName.toLowerCase().replaceAll(' ', '-')))]),
    'photo.jpg',
  );
  const { url } = await seller.post<Upload>('/media', form);
  const input: ListingInput = {
    pinId: pin.id,
    condition: 'new',
    kind: 'sale',
    priceCents: 2000,
    quantity: 1,
    photoUrls: [url],
    description: '',
    ...overrides,
  };
  return { seller, pin, input, listing: await seller.post<Listing>('/listings', input) };
}

export async function findListing(api: ApiClient, pinName: string): Promise<Listing> {
  const [listing] = (await api.get<ListingPage>(`/listings?query=${encodeURIComponent(pinName)}`)).items;
  if (!listing) throw new Error(`No active listing matches "${pinName}".`);
  return listing;
}

export function addToCart(buyer: ApiClient, listing: Listing, quantity = 1): Promise<void> {
  return buyer.send('PUT', `/cart/items/${listing.id}`, { quantity });
}

export async function createUnpaidOrder(
  buyer: ApiClient,
  listing: Listing,
  address = ADDRESS,
): Promise<Order> {
  await addToCart(buyer, listing);
  const group = (await buyer.get<Cart>('/cart')).groups.find(({ seller }) => seller.id === listing.seller.id);
  return buyer.post('/orders', {
    sellerId: listing.seller.id,
    address,
    expectedTotalCents: group?.totalCents,
  });
}

export async function createPaidOrder(buyer: ApiClient, listing: Listing, address = ADDRESS): Promise<Order> {
  const order = await createUnpaidOrder(buyer, listing, address);
  await fetch(String(order.paymentUrl), { method: 'POST', body: new URLSearchParams({ outcome: 'pay' }) });
  return order;
}

export async function fillAddress(page: Page): Promise<void> {
  await fillField(page, 'Full name', ADDRESS.name);
  await fillField(page, 'Street address', ADDRESS.line1);
  await fillField(page, 'City', ADDRESS.city);
  await fillField(page, 'State or province', ADDRESS.region);
  await fillField(page, 'Postal code', ADDRESS.postalCode);
}

/** Taps the button and returns the processor's page that it opens. */
export async function openProcessorPage(page: Page, buttonName: string | RegExp): Promise<Page> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tapButton(page, buttonName)]);
  // Chromium can lose a request to close a page that is still navigating.
  await popup.waitForLoadState();
  return popup;
}

export async function startListing(page: Page, pinName: string): Promise<void> {
  await page.getByRole('button', { name: 'List a pin' }).first().click();
  await page.getByRole('searchbox', { name: 'Search your pins' }).fill(pinName);
  await tapButton(page, new RegExp(`^${pinName}, You own`));
}

export async function addListingPhoto(page: Page, slug: string): Promise<void> {
  await tapButton(page, /^Add (the front|the back|a photo)$/);
  await chooseFile(
    page,
    () => tapButton(page, 'Choose from gallery'),
    createPhotoFile(await renderPinPhoto(slug)),
  );
}
