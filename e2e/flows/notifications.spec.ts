import type { NotificationPreferences } from '../../api/generated';
import { getButton, getHeading, tapButton } from '../support/actions';
import { createUniqueHandle } from '../support/apiClient';
import { pushEdits } from '../support/collection';
import { expect, test } from '../support/fixtures';
import { createListing } from '../support/market';

test('a listing of a wished-for pin appears in Activity and opens from there', async ({ openApp, api }) => {
  const collector = await api.signIn(createUniqueHandle());
  await pushEdits(collector, [
    { type: 'setWish', pinId: (await api.findPin('Ringed World')).id, priority: 'grail' },
  ]);
  await createListing(api, 'Ringed World');
  await expect.poll(() => collector.get('/activity/unread')).toEqual({ count: 1 });
  const page = await openApp({ as: collector, path: '/activity' });
  await tapButton(page, /listed Ringed World, which is on your wishlist/);
  await expect(getButton(page, 'Add to cart')).toBeVisible();
});

test('turning notifications on registers the device', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/activity' });
  const [response] = await Promise.all([
    page.waitForResponse('**/me/push-token'),
    tapButton(page, 'Turn on'),
  ]);
  expect(response.status()).toBe(204);
});

test('a tapped notification opens its screen', async ({ openApp }) => {
  const page = await openApp({ as: 'maya' });
  await getHeading(page, 'Discover').waitFor();
  await page.evaluate(() =>
    window.dispatchEvent(new CustomEvent('notificationtap', { detail: '/suggestions' })),
  );
  await expect(getHeading(page, 'My suggestions')).toBeVisible();
});

test('a switch in Settings mutes its category on the server', async ({ openApp, api }) => {
  const collector = await api.signIn(createUniqueHandle());
  const page = await openApp({ as: collector, path: '/settings' });
  await tapButton(page, 'Notifications');
  await page.getByRole('switch', { name: /^Followers/ }).click();
  await expect
    .poll(() => collector.get<NotificationPreferences>('/me/notification-preferences'))
    .toEqual({ mutedCategories: ['follower'] });
});
