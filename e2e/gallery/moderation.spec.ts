import { getButton, getHeading, getSheet, getVisibleText, tapButton, tapTab } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test.use({ serverName: 'moderation' });

test('suggesting and reporting', async ({ openApp }) => {
  const page = await openApp({ as: 'kenji', path: '/suggestions' });
  await captureScreen(page, 'moderation/my-suggestions', getButton(page, /^Blue sailboat/));
  await tapButton(page, 'Suggest a new pin');
  await tapButton(page, 'Send suggestion');
  await captureScreen(page, 'moderation/suggest-pin', getVisibleText(page, 'Add a photo of the pin.'));
  await page.goto('/map');
  await tapButton(page, 'EPCOT, Park');
  await tapButton(page, 'Report this spot');
  await page.getByRole('radio', { name: 'Wrong position' }).click();
  await captureScreen(page, 'moderation/report', getButton(page, 'Send report'));
});

test('the queues', async ({ openApp }) => {
  const page = await openApp({ as: 'robin', path: '/moderation' });
  await captureScreen(page, 'moderation/reports', getButton(page, 'Dismiss'));
  await tapButton(page, 'Suspend');
  await captureScreen(page, 'moderation/confirm', getHeading(page, 'Suspend?'));
  await tapButton(getSheet(page), 'Suspend');
  await captureScreen(page, 'moderation/reports-empty', getHeading(page, 'All clear'));
  await tapTab(page, 'Spots');
  await captureScreen(page, 'moderation/spots', getButton(page, 'Approve'));
  await tapButton(page, /^See on the map/);
  await captureScreen(page, 'moderation/edit-spot', getButton(page, 'Save'));
  await tapButton(page, 'Back');
  await tapButton(page, 'Reject');
  await captureScreen(page, 'moderation/reject-spot', getHeading(page, 'Reject this spot?'));
  await tapButton(getSheet(page), 'Cancel');
  await tapTab(page, 'Log');
  await captureScreen(page, 'moderation/log', getButton(page, /^Lift/));
  await tapTab(page, 'Pins');
  await captureScreen(page, 'moderation/pins', getButton(page, /^Blue sailboat/));
  await tapButton(page, /^Blue sailboat/);
  await captureScreen(page, 'moderation/review-pin', getButton(page, /^Reject as a duplicate/));
  const suspended = await openApp({ as: 'ines', path: '/settings' });
  await captureScreen(
    suspended,
    'moderation/suspended',
    getVisibleText(suspended, 'Your account is suspended'),
  );
});
