import type { MessagePage } from '../../api/generated';
import { getButton, getHeading, getSheet, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createBoardWith, ownPins, pushEdits } from '../support/collection';
import {
  createConversation,
  createSocketProxy,
  getComposer,
  sendMessage,
  signInCollector,
} from '../support/community';
import { expect, test } from '../support/fixtures';
import { createListing } from '../support/market';

test('acceptance 11: a board that is set to private is hidden from another collector', async ({
  api,
  openApp,
}) => {
  const [owner, visitor] = await Promise.all([signInCollector(api), signInCollector(api)]);
  const boardId = await createBoardWith(owner.client, 'Secret stash', [await api.findPin('Tea Party')]);
  await pushEdits(owner.client, [{ type: 'updateBoard', boardId, fields: { isPublic: true } }]);
  const visitorPage = await openApp({ as: visitor.client, path: `/collectors/${owner.id}` });
  await expect(getButton(visitorPage, /^Secret stash/)).toBeVisible();

  const ownerPage = await openApp({ as: owner.client, path: `/collection/boards/${boardId}` });
  await tapButton(ownerPage, 'Board options');
  await Promise.all([ownerPage.waitForResponse(/\/sync\/push$/), tapButton(ownerPage, 'Make private')]);

  await visitorPage.reload();
  await expect(getHeading(visitorPage, 'No public boards')).toBeVisible();
  await visitorPage.goto(`/boards/${boardId}`);
  await expect(getHeading(visitorPage, 'We can’t find that board')).toBeVisible();
});

test('two collectors chat live, with one disconnected part of the time', async ({ api, openApp }) => {
  const { first, second, path } = await createConversation(api);
  const proxy = createSocketProxy();
  const firstPage = await openApp({ as: first.client, path });
  const secondPage = await openApp({ as: second.client, path, prepare: proxy.prepare });
  await sendMessage(firstPage, 'Line 1');
  await expect(getVisibleText(secondPage, 'Line 1')).toBeVisible();

  proxy.isDown = true;
  await proxy.disconnect();
  await getComposer(secondPage).fill('Line 3');
  await expect(getVisibleText(secondPage, /^Reconnecting/)).toBeVisible();
  await expect(getButton(secondPage, 'Send')).toBeDisabled();
  await sendMessage(firstPage, 'Line 2');
  await expect(getVisibleText(firstPage, /· Sent$/)).toBeVisible();

  proxy.isDown = false;
  await expect(getVisibleText(secondPage, 'Line 2')).toBeVisible({ timeout: 30_000 });
  await tapButton(secondPage, 'Send');
  // The list is inverted, so the newest message comes first in the document.
  for (const page of [firstPage, secondPage])
    await expect(page.getByText(/^Line \d$/)).toHaveText(['Line 3', 'Line 2', 'Line 1']);
});

test('a message whose acknowledgement is lost is stored once', async ({ api, openApp }) => {
  const { first, path } = await createConversation(api);
  const proxy = createSocketProxy();
  const page = await openApp({ as: first.client, path, prepare: proxy.prepare });
  await getComposer(page).fill('Only once');
  await expect(getButton(page, 'Send')).toBeEnabled();
  proxy.dropsFrames = true;
  await tapButton(page, 'Send');
  const countMessages = async () => (await first.client.get<MessagePage>(`${path}/messages`)).items.length;
  await expect.poll(countMessages).toBe(1);

  proxy.dropsFrames = false;
  await proxy.disconnect();
  await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
  expect(await countMessages()).toBe(1);
});

test('the tab shows unread messages until the thread is read', async ({ api, openApp }) => {
  const { first, second, path } = await createConversation(api);
  const page = await openApp({ as: second.client, path: '/community' });
  await getButton(page, 'Messages').waitFor();
  await first.client.post(`${path}/messages`, { body: 'Hello' });
  await expect(page.getByRole('tab', { name: 'Community, 1 unread' })).toBeVisible();

  await tapButton(page, 'Messages, 1');
  await tapButton(page, /1 unread, Hello/);
  await expect.poll(() => second.client.get('/me/unread-messages')).toEqual({ count: 0 });
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Community', exact: true })).toBeVisible();
});

test('a trade-only listing leads to a message with its card', async ({ api, openApp }) => {
  const { listing } = await createListing(api, 'Tea Party', { kind: 'trade', priceCents: null });
  const buyer = await signInCollector(api);
  const page = await openApp({ as: buyer.client, path: `/listings/${listing.id}` });
  await getButton(page, 'Message seller').waitFor();
  await expect(getButton(page, 'Add to cart')).toHaveCount(0);
  await tapButton(page, 'Message seller');
  await sendMessage(page, 'Swap?');
  await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
  await expect(getButton(page, 'Tea Party, Trade only')).toBeVisible();
});

test('following a collector found by search fills the feed', async ({ api, openApp }) => {
  const page = await openApp({ as: (await signInCollector(api)).client, path: '/community' });
  await tapTab(page, 'Collectors');
  await page.getByRole('searchbox').fill('ines');
  await expect(getButton(page, 'Follow Theo Brandt')).toHaveCount(0);
  await tapButton(page, 'Follow Inès Moreau');
  await getVisibleText(page, 'You’re following').waitFor();
  await tapTab(page, 'Following');
  await expect(getButton(page, /^Inès Moreau (added|listed)/).first()).toBeVisible();
});

test('a private pin says why, and can be shared from its page', async ({ api, openApp }) => {
  const { client } = await signInCollector(api);
  const pin = await api.findPin('Tea Party');
  await ownPins(client, [pin]);
  const page = await openApp({ as: client, path: `/pins/${pin.id}` });
  await expect(getVisibleText(page, 'Your collection is private.')).toBeVisible();
  await tapButton(page, 'Share');
  await tapButton(getSheet(page), 'Share my collection');
  await page.getByRole('switch', { name: /^Share my collection/ }).click();
  await tapButton(page, 'Back');
  await expect(page.getByText('Only you can see that you own this')).toHaveCount(0);
});

test('a collector is blocked from their profile and unblocked in Settings', async ({ api, openApp }) => {
  const [blocker, blocked] = await Promise.all([signInCollector(api), signInCollector(api)]);
  const page = await openApp({ as: blocker.client, path: `/collectors/${blocked.id}` });
  await tapButton(page, 'More options');
  await tapButton(page, 'Block');
  await tapButton(page, 'Block collector');
  await tapButton(page, 'Profile and settings');
  await expect(blocked.client.get(`/collectors/${blocker.id}`)).rejects.toThrow('404');

  await tapButton(page, 'Settings');
  await tapButton(page, 'Blocked collectors');
  await tapButton(page, `Unblock ${blocked.handle}`);
  await expect(getHeading(page, 'Nobody is blocked')).toBeVisible();
});

test('the shared link of a pin, set, board or profile leads back to it', async ({ api, openApp }) => {
  const [theo, pin] = await Promise.all([signInCollector(api, 'theo'), api.findPin('Tea Party')]);
  const { items } = await api.get<{ items: { id: string }[] }>(`/boards?collectorId=${theo.id}`);
  const page = await openApp({ isGuest: true });
  for (const path of [
    `pins/${pin.id}`,
    `sets/${pin.set?.id}`,
    `boards/${items[0]?.id}`,
    `collectors/${theo.id}`,
  ]) {
    await page.goto(`/${path}`);
    const [sharePage] = await Promise.all([page.waitForEvent('popup'), tapButton(page, 'Share link')]);
    await expect(sharePage.getByRole('link', { name: 'Open in Lanyard' })).toHaveAttribute(
      'href',
      `lanyard://${path}`,
    );
    await sharePage.close();
  }
});
