import { getButton, getHeading, tapButton } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('settings', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/settings' });
  await captureScreen(page, 'settings/home', getButton(page, 'Sign out'));
  await tapButton(page, /Edit profile$/);
  await captureScreen(page, 'settings/edit-profile', getButton(page, 'Save'));
  await tapButton(page, 'Back');
  await tapButton(page, /^Appearance/);
  await captureScreen(page, 'settings/appearance', getHeading(page, 'Appearance'));
  await page.getByRole('radio', { name: 'Automatic' }).click();
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out', getHeading(page, 'Sign out?'));
});

test('about', async ({ openApp }) => {
  const page = await openApp({ path: '/about' });
  await captureScreen(page, 'settings/about', getHeading(page, 'Credits'));
  await tapButton(page, 'Community rules');
  await captureScreen(page, 'settings/community-rules', getHeading(page, 'Community rules'));
});

test('notifications', async ({ openApp }) => {
  const page = await openApp({ as: 'theo', path: '/activity' });
  await captureScreen(page, 'settings/activity', getButton(page, /bought/));
  await tapButton(page, 'Notification settings');
  await captureScreen(page, 'settings/notifications', page.getByRole('switch'));
  const newcomer = await openApp({ as: createUniqueHandle(), path: '/activity' });
  await captureScreen(newcomer, 'settings/activity-empty', getHeading(newcomer, 'All quiet'));
});

test('account deletion', async ({ openApp, server }) => {
  const page = await openApp({ as: 'maya', path: '/settings' });
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'settings/delete-account', getButton(page, 'Delete my account'));
  await page.goto(`${server.url}/delete-account`);
  await captureScreen(page, 'settings/delete-account-web', getButton(page, 'Send me a code'));
});

test('guest', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });
  await captureScreen(page, 'settings/guest', getButton(page, /^Appearance/));
  await page.goto('/suggestions');
  await captureScreen(page, 'settings/suggestions-guest', getButton(page, 'Sign in'));
});
