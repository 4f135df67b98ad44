import { getButton, getHeading, getVisibleText, tapButton } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { test } from '../support/fixtures';
import { dropRequests, failRequests, restoreRequests, stallRequests } from '../support/network';
import { renderPinPhoto, renderWallPhoto } from '../support/photos';
import { denyCamera } from '../support/permissions';
import { openCamera } from '../support/scanning';
import { captureScreen } from '../support/screenshots';

const SCAN_PATH = /^\/scans$/;

test('camera and matches', async ({ openApp }) => {
  const page = await openCamera(openApp, 'maya', await renderPinPhoto('carousel-waltz'));
  await captureScreen(page, 'scan/camera', page.getByRole('button', { name: 'Take photo', disabled: false }));
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'scan/matches', getHeading(page, 'Is this your pin?'));
  await tapButton(page, 'Crop photo');
  await captureScreen(page, 'scan/crop', getHeading(page, 'Frame one pin'));
  await tapButton(page, 'Search again');
  await getHeading(page, 'Searching…').waitFor();
  await tapButton(page, 'Add to collection');
  await captureScreen(page, 'scan/add', getButton(page, 'Add 1 pin'));
  await tapButton(page, 'Add 1 pin');
  await captureScreen(page, 'scan/added', getButton(page, 'Undo'));
  await tapButton(page, 'Recent scans');
  await captureScreen(page, 'scan/recent', getButton(page, /^Carousel Waltz/));
  await getButton(page, /^Carousel Waltz/)
    .first()
    .click();
  await captureScreen(page, 'scan/earlier-scan', getHeading(page, 'Is this your pin?'));
});

test('several matches', async ({ openApp, api }) => {
  const scoreByName = {
    'Carousel Waltz': 0.94,
    'Pineapple Float': 0.64,
    'Sprinkle Donut': 0.47,
    'Salted Pretzel': 0.42,
  };
  const matches = await Promise.all(
    Object.entries(scoreByName).map(async ([name, score]) => {
      const pin = await api.findPin(name);
      return { pinId: pin.id, score, pin };
    }),
  );
  const page = await openCamera(openApp, 'maya', await renderPinPhoto('carousel-waltz'));
  await page.route('**/scans', (route) =>
    route.fulfill({ json: { matches }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'scan/matches-several', getHeading(page, 'Other matches'));
  await getButton(page, /^Salted Pretzel/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'scan/matches-scrolled', getHeading(page, 'Other matches'));
});

test('no confident match', async ({ openApp }) => {
  const page = await openCamera(openApp, 'maya', await renderWallPhoto());
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'scan/no-match', getHeading(page, 'No confident match'));
});

test('a scan without an answer', async ({ openApp }) => {
  const page = await openCamera(openApp, 'maya', await renderPinPhoto('night-watch-owl'));
  await stallRequests(page, SCAN_PATH);
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'scan/searching', getHeading(page, 'Searching…'));
  await tapButton(page, 'Cancel');
  await restoreRequests(page);
  await dropRequests(page, SCAN_PATH);
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'scan/failed-offline', getHeading(page, 'You’re offline'));
  await failRequests(page, SCAN_PATH);
  await tapButton(page, 'Try again');
  await captureScreen(page, 'scan/failed', getHeading(page, 'The scan didn’t finish'));
  await failRequests(page, SCAN_PATH, { status: 429, code: 'rate_limited', retryAfterSeconds: 20 });
  await tapButton(page, 'Try again');
  await captureScreen(page, 'scan/rate-limited', getHeading(page, 'One moment'));
  await tapButton(page, /^Scan again/);
  await page.context().setOffline(true);
  await captureScreen(page, 'scan/camera-offline', getVisibleText(page, 'Scanning needs a connection'));
});

test('camera permission', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/scan' });
  await captureScreen(page, 'scan/permission', getButton(page, 'Allow camera'));
  await tapButton(page, 'Recent scans');
  await captureScreen(page, 'scan/recent-empty', getHeading(page, 'No scans yet'));
  const denied = await openApp({ as: 'maya', path: '/scan', prepare: denyCamera });
  await captureScreen(denied, 'scan/permission-denied', getButton(denied, 'Open Settings'));
});
