import { fillField, getButton, getHeading, getVisibleText, tapButton } from '../support/actions';
import { test } from '../support/fixtures';
import { dropRequests, stallRequests } from '../support/network';
import { AT_MAGIC_KINGDOM, denyLocation } from '../support/permissions';
import { captureScreen } from '../support/screenshots';

test('near me', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/map', ...AT_MAGIC_KINGDOM });
  await captureScreen(page, 'map/near-me', getButton(page, / mi$/));
  await tapButton(page, /^Magic Kingdom, Park/);
  await captureScreen(page, 'map/location', getVisibleText(page, 'Trading hours'));
  await tapButton(page, 'Suggest a spot');
  await fillField(page, 'Name', 'Lakeside swap');
  await captureScreen(page, 'map/suggest', getButton(page, 'Send suggestion'));
  await tapButton(page, 'Back');
  await captureScreen(page, 'map/suggest-discard', getHeading(page, 'Discard your changes?'));
});

test('without a position', async ({ openApp }) => {
  const page = await openApp({ path: '/map' });
  await captureScreen(page, 'map/permission', getButton(page, 'Allow'));
  await tapButton(page, /^Change area/);
  await captureScreen(page, 'map/areas', getHeading(page, 'Jump to'));
  const denied = await openApp({ path: '/map', prepare: denyLocation });
  await captureScreen(denied, 'map/permission-denied', getVisibleText(denied, 'Location is off'));
});

test('without an answer', async ({ openApp }) => {
  const loading = await openApp({ path: '/map', prepare: (page) => stallRequests(page, /^\/locations/) });
  await captureScreen(loading, 'map/loading', loading.getByRole('progressbar'));
  const offline = await openApp({ path: '/map', prepare: (page) => dropRequests(page, /^\/locations/) });
  await captureScreen(offline, 'map/offline', getVisibleText(offline, 'You’re offline'));
});
