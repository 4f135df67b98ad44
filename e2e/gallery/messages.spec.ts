import { getButton, getHeading, getSheet, getVisibleText, tapButton } from '../support/actions';
import { createConversation, createSocketProxy, getComposer, sendMessage } from '../support/community';
import { test } from '../support/fixtures';
import { stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';

test('conversations and a thread', async ({ openApp }) => {
  const page = await openApp({ as: 'maya', path: '/conversations' });
  await captureScreen(page, 'messages/list', getButton(page, /^Theo Brandt/));
  await tapButton(page, /^Theo Brandt/);
  await captureScreen(page, 'messages/thread', getButton(page, /^Night Watch Owl/));
  await tapButton(page, 'Perfect.');
  await captureScreen(page, 'messages/report-link', getButton(page, /^Report/));
  await tapButton(page, 'Perfect.');
  await tapButton(page, 'Attach');
  await captureScreen(page, 'messages/attach', getButton(page, 'A pin'));
  await tapButton(page, 'A pin');
  await page.getByRole('searchbox', { name: 'Search pins' }).fill('Boo Crew');
  await captureScreen(page, 'messages/attach-pin', getButton(getSheet(page), /^Boo Crew/));
  await tapButton(getSheet(page), /^Boo Crew/);
  await getComposer(page).fill('This is the one. Saturday works for me, any time after lunch.');
  await captureScreen(page, 'messages/draft', getButton(page, 'Remove attachment'));
  await page.context().setOffline(true);
  await captureScreen(page, 'messages/offline', getVisibleText(page, 'You’re offline'));
});

test('sending states', async ({ api, openApp }) => {
  const { first, second, path } = await createConversation(api);
  const proxy = createSocketProxy();
  const page = await openApp({ as: first.client, path: '/conversations', prepare: proxy.prepare });
  await captureScreen(page, 'messages/list-empty', getHeading(page, 'No messages yet'));
  await page.goto(path);
  await captureScreen(page, 'messages/thread-empty', getHeading(page, /^Say hello/));
  await sendMessage(page, 'Hello!');
  await captureScreen(page, 'messages/sent', getVisibleText(page, /· Sent$/));
  proxy.dropsFrames = true;
  await sendMessage(page, 'Are you at the park today?');
  await captureScreen(page, 'messages/sending', getVisibleText(page, 'Sending…'));
  proxy.isDown = true;
  await proxy.disconnect();
  await captureScreen(page, 'messages/reconnecting', getVisibleText(page, /^Reconnecting/));

  Object.assign(proxy, { isDown: false, dropsFrames: false });
  await page.reload();
  await getVisibleText(page, /· Sent$/).waitFor();
  await getComposer(page).fill('Still there?');
  await page.waitForLoadState('networkidle');
  await second.client.send('PUT', `/me/blocks/${first.id}`);
  await tapButton(page, 'Send');
  await captureScreen(page, 'messages/failed', getButton(page, 'Retry'));
});

test('a long thread, loading and a guest', async ({ api, openApp }) => {
  const { first, second, path } = await createConversation(api);
  for (let index = 1; index <= 45; index++) {
    await (index % 3 === 0 ? first : second).client.post(`${path}/messages`, { body: `Message ${index}` });
  }
  const page = await openApp({ as: first.client, path });
  await page
    .getByText('Message 28', { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'messages/jump-to-latest', getButton(page, 'Jump to latest'));
  await stallRequests(page, /\/messages$/);
  await page.reload();
  await captureScreen(page, 'messages/loading', getComposer(page));
  const guestPage = await openApp({ path });
  await captureScreen(guestPage, 'messages/guest', getHeading(guestPage, 'Talk pins'));
});
