import { chooseFile, getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { expect, test } from '../support/fixtures';
import { dropRequests, failRequests, restoreRequests, stallRequests } from '../support/network';
import { createPhotoFile, renderPinPhoto, renderWallPhoto } from '../support/photos';
import { denyCamera } from '../support/permissions';
import { openCamera } from '../support/scanning';

const SCAN_PATH = /^\/scans$/;

test('acceptance 3: a photographed pin is matched with its score, and added to the wishlist', async ({
  openApp,
}) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderPinPhoto('carousel-waltz', 140));
  await tapButton(page, 'Take photo');
  await expect(getButton(page, /^Carousel Waltz · Confident · \d+%/)).toBeVisible();
  await expect(getVisibleText(page, 'It doesn’t prove that a pin is authentic')).toBeInViewport();
  await tapButton(page, 'Add to wishlist');
  await page.getByRole('radio', { name: /^Grail/ }).click();
  await tapButton(page, /^Scan again/);
  await tapTab(page, 'Collection');
  await tapTab(page, 'Wishlist');
  await expect(getButton(page, /^Carousel Waltz/)).toBeVisible();
});

test('acceptance 4: a blank wall gives "No confident match" with a link to the catalog search', async ({
  openApp,
}) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderWallPhoto());
  await tapButton(page, 'Take photo');
  await expect(getHeading(page, 'No confident match')).toBeVisible();
  await tapButton(page, 'Search the catalog');
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('acceptance 5: with the camera denied, Scan offers the gallery and Settings', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/scan', prepare: denyCamera });
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await chooseFile(
    page,
    () => tapButton(page, 'Choose from gallery'),
    createPhotoFile(await renderPinPhoto('night-watch-owl')),
  );
  await expect(getButton(page, /^Night Watch Owl · Confident/)).toBeVisible();
});

test('confirming an addition returns to the camera, and the next one has the same condition', async ({
  openApp,
}) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderPinPhoto('orbit-express'));
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Add to collection');
  await page.getByRole('radio', { name: 'Used' }).click();
  await tapButton(page, 'Add 1 pin');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Add to collection');
  await expect(page.getByRole('radio', { name: 'Used' })).toBeChecked();
});

test('a cropped photo is searched again', async ({ openApp }) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderPinPhoto('royal-crest'));
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Crop photo');
  await tapButton(page, 'Zoom in');
  await Promise.all([page.waitForResponse('**/scans'), tapButton(page, 'Search again')]);
  await expect(getButton(page, /^Royal Crest · Confident/)).toBeVisible();
});

test('cancelling a search returns to the camera', async ({ openApp }) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderWallPhoto());
  await stallRequests(page, SCAN_PATH);
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Cancel');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('a scan that lost its connection is retried with the same photo', async ({ openApp }) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderPinPhoto('tea-party'));
  await dropRequests(page, SCAN_PATH);
  await tapButton(page, 'Take photo');
  await getHeading(page, 'You’re offline').waitFor();
  await restoreRequests(page);
  await tapButton(page, 'Try again');
  await expect(getButton(page, /^Tea Party · Confident/)).toBeVisible();
});

test('a busy scanner is retried without a tap', async ({ openApp }) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderPinPhoto('tea-party'));
  await failRequests(page, SCAN_PATH, { status: 503, code: 'scanner_busy', retryAfterSeconds: 1 });
  await Promise.all([
    page.waitForResponse((response) => response.status() === 503),
    tapButton(page, 'Take photo'),
  ]);
  await restoreRequests(page);
  await expect(getButton(page, /^Tea Party · Confident/)).toBeVisible();
});

test('offline, the shutter is disabled', async ({ openApp }) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderWallPhoto());
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeDisabled();
});

test('a file that is not an image is refused in plain words', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/scan' });
  await chooseFile(
    page,
    () => tapButton(page, 'Choose from gallery'),
    createPhotoFile(Buffer.from('not an image')),
  );
  await expect(getVisibleText(page, 'That photo couldn’t be opened')).toBeVisible();
});

test('an earlier scan reopens with its matches', async ({ openApp }) => {
  const page = await openCamera(openApp, createUniqueHandle(), await renderPinPhoto('boo-crew'));
  await tapButton(page, 'Take photo');
  await tapButton(page, /^Scan again/);
  await tapButton(page, 'Recent scans');
  await tapButton(page, /^Boo Crew, Confident/);
  await expect(getButton(page, /^Boo Crew · Confident/)).toBeVisible();
});
