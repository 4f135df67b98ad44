import sharp from 'sharp';
import {
  chooseFile,
  fillField,
  getButton,
  getHeading,
  getSheet,
  getVisibleText,
  tapButton,
  tapTab,
} from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import { createListing, createPaidOrder } from '../support/market';
import { createPhotoFile, renderPinPhoto } from '../support/photos';
import { openCamera } from '../support/scanning';

// Approvals change the catalog and the map.
test.use({ serverName: 'moderation' });

/** Two pins on top of each other, in colours that no catalog pin has. */
async function renderUncataloguedPin(): Promise<Buffer> {
  const overlay = await sharp(await renderPinPhoto('finch-the-fox', 200))
    .flop()
    .toBuffer();
  return sharp(await renderPinPhoto('orbit-express', 70))
    .composite([{ input: overlay, blend: 'difference' }])
    .modulate({ hue: 120, brightness: 1.6 })
    .jpeg()
    .toBuffer();
}

test('a suggested pin is approved, added with one tap, and then found by a scan', async ({
  openApp,
  api,
}) => {
  const collector = await api.signIn(createUniqueHandle());
  const page = await openCamera(openApp, collector, await renderUncataloguedPin());
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Not in the catalog? Suggest it');
  await fillField(page, 'Name', 'Neon foxx');
  await tapButton(page, 'Send suggestion');
  await getVisibleText(page, 'We’ll tell you').waitFor();

  const moderator = await openApp({ as: 'robin', path: '/settings' });
  await tapButton(moderator, 'Moderation');
  await tapTab(moderator, 'Pins');
  await tapButton(moderator, /^Neon foxx/);
  await fillField(moderator, 'Name', 'Neon Fox');
  await tapButton(moderator, 'Approve');
  await getVisibleText(moderator, 'Added to the catalog').waitFor();

  await page.goto('/activity');
  await tapButton(page, /Neon Fox is now in the catalog/);
  await tapButton(page, 'Add Neon Fox to collection');
  await expect(getVisibleText(page, 'Owned')).toBeVisible();
  const scanner = await openCamera(openApp, collector, await renderUncataloguedPin());
  await tapButton(scanner, 'Take photo');
  await expect(getButton(scanner, /^Neon Fox · /)).toBeVisible();
});

test('an empty search leads to a suggestion that carries the typed name', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/search?query=Zzyzx' });
  await tapButton(page, 'Suggest this pin');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Zzyzx');
});

test('a photo is suggested for a pin that has none', async ({ openApp, api }) => {
  const pin = await api.findPin('Opening Day Name Tag');
  const page = await openApp({ as: createUniqueHandle(), path: `/pins/${pin.id}` });
  await tapButton(page, 'Add the first photo');
  await chooseFile(
    page,
    () => tapButton(page, 'Choose a photo'),
    createPhotoFile(await renderPinPhoto('tea-party')),
  );
  await tapButton(page, 'Use photo');
  await page.getByRole('img', { name: 'Your photo' }).waitFor();
  await tapButton(page, 'Send suggestion');
  await getVisibleText(page, 'We’ll tell you').waitFor();
  await page.goto('/suggestions');
  await expect(getButton(page, 'Photo of Opening Day Name Tag, Waiting for a moderator')).toBeVisible();
});

test('a reported listing is removed by a moderator', async ({ openApp, api }) => {
  const { listing } = await createListing(api, 'Boo Crew');
  const page = await openApp({ as: createUniqueHandle(), path: `/listings/${listing.id}` });
  await tapButton(page, 'Report this listing');
  await page.getByRole('radio', { name: 'Counterfeit or scrapper' }).click();
  await tapButton(page, 'Send report');
  await getVisibleText(page, 'A moderator will look into it').waitFor();

  const moderator = await openApp({ as: 'robin', path: '/moderation' });
  await tapButton(moderator.getByRole('group', { name: 'Report: Counterfeit or scrapper' }), 'Remove');
  await tapButton(getSheet(moderator), 'Remove');
  await getVisibleText(moderator, 'Report closed').waitFor();
  await page.reload();
  await expect(getHeading(page, 'This listing was removed')).toBeVisible();
});

test('a problem with an order puts it on hold', async ({ openApp, api }) => {
  const buyer = await api.signIn(createUniqueHandle());
  const order = await createPaidOrder(buyer, (await createListing(api, 'Tea Party')).listing);
  const page = await openApp({ as: buyer, path: `/orders/${order.id}` });
  await tapButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'It hasn’t arrived' }).click();
  await tapButton(page, 'Send report');
  await expect(getVisibleText(page, 'A moderator is looking into this order')).toBeVisible();
});

test('a rejected spot leaves the queue once the moderator confirms', async ({ openApp, api }) => {
  const name = 'Parking lot swap';
  const collector = await api.signIn(createUniqueHandle());
  await collector.post('/locations', {
    name,
    type: 'other',
    lat: 28.4,
    lng: -81.5,
    hoursNote: '',
    pinsNote: '',
  });
  const moderator = await openApp({ as: 'robin', path: '/moderation' });
  await tapTab(moderator, 'Spots');
  await tapButton(moderator.getByRole('group', { name }), 'Reject');
  await tapButton(getSheet(moderator), 'Reject spot');
  await getVisibleText(moderator, 'Spot rejected').waitFor();
  await expect(moderator.getByRole('group', { name })).toBeHidden();
});

test('an approved spot appears on everyone’s map', async ({ openApp }) => {
  const moderator = await openApp({ as: 'robin', path: '/moderation' });
  await tapTab(moderator, 'Spots');
  await tapButton(moderator.getByRole('group', { name: 'Lakeside swap meet' }), 'Approve');
  await getVisibleText(moderator, 'Spot approved').waitFor();
  const page = await openApp({ path: '/map' });
  await page.getByRole('radio', { name: 'Events' }).click();
  await expect(getButton(page, 'Lakeside swap meet, Event')).toBeVisible();
});

test('a suggestion is rejected as a duplicate once the moderator confirms', async ({ openApp }) => {
  const moderator = await openApp({ as: 'robin', path: '/moderation' });
  await tapTab(moderator, 'Pins');
  await tapButton(moderator, /^Blue sailboat/);
  await getButton(moderator, /^Reject as a duplicate/)
    .first()
    .click();
  await getSheet(moderator)
    .getByText(/already in the catalog as/)
    .waitFor();
  await tapButton(getSheet(moderator), 'Reject suggestion');
  await getVisibleText(moderator, 'Suggestion rejected').waitFor();
  await expect(getButton(moderator, /^Blue sailboat/)).toBeHidden();
});
