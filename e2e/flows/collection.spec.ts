import type { Page } from '@playwright/test';
import {
  fillField,
  getButton,
  getHeading,
  getSheet,
  getVisibleText,
  tapButton,
  tapTab,
} from '../support/actions';
import { createUniqueHandle, type ApiClient } from '../support/apiClient';
import {
  chooseFromPinMenu,
  dismissSheet,
  getSegment,
  listParkTreats,
  ownPins,
  pullCollection,
} from '../support/collection';
import { expect, test } from '../support/fixtures';
import { dropRequests, restoreRequests, stallRequests } from '../support/network';

const path = '/collection';
let client: ApiClient;

test.beforeEach(async ({ api }) => {
  client = await api.signIn(createUniqueHandle());
});

/** Berry Cupcake, Corner Dog and Pineapple Float. */
async function ownThreeTreats(): Promise<void> {
  await ownPins(client, (await listParkTreats(client)).slice(0, 3));
}

const getTile = (page: Page, name: string) => getButton(page, new RegExp(`^${name}, `));

test('acceptance 1: a new account has an empty collection and all counts are 0', async ({ openApp }) => {
  const page = await openApp({ as: client });
  await tapTab(page, 'Collection');
  await expect(getVisibleText(page, 'Scan or browse to add your first pin.')).toBeVisible();
  for (const name of ['Owned', 'Boards', 'Wishlist', 'For trade', 'Missing']) {
    await expect(getSegment(page, name, 0)).toBeVisible();
  }
  for (const total of ['0 pins', '0 sets complete']) await expect(page.getByLabel(total)).toBeVisible();
});

test('acceptance 2: a pin added from its detail appears in Owned, and set progress rises by 1', async ({
  openApp,
}) => {
  await ownThreeTreats();
  const pin = await client.findPin('Warm Cookie');
  const page = await openApp({ as: client, path: `/sets/${pin.set?.id}` });
  const progress = page.getByRole('progressbar', { name: 'Park Treats progress' });
  await expect(progress).toHaveAttribute('aria-valuenow', '3');

  await getTile(page, 'Warm Cookie').click();
  await tapButton(page, 'Add to collection');
  await tapButton(getSheet(page), 'Increase quantity');
  await getSheet(page).getByRole('radio', { name: 'New', exact: true }).click();
  await tapButton(page, 'Add 2 pins');
  await tapButton(page, 'Back');
  await expect(progress).toHaveAttribute('aria-valuenow', '4');

  await tapButton(page, 'Back');
  await tapTab(page, 'Collection');
  await expect(getTile(page, 'Warm Cookie')).toContainText('×2');
  await expect
    .poll(async () => (await pullCollection(client)).entries.find((entry) => entry.pinId === pin.id)?.rows)
    .toMatchObject([{ condition: 'new', quantity: 2 }]);
});

test('acceptance 6: Missing lists 7 pins, and "Add missing to wishlist" creates 7 wish items', async ({
  openApp,
}) => {
  await ownThreeTreats();
  const page = await openApp({ as: client, path });
  await tapTab(page, 'Missing');
  await expect(getButton(page, /, Missing$/)).toHaveCount(7);
  await tapButton(page, 'Add missing to wishlist');
  await expect(getSegment(page, 'Wishlist', 7)).toBeVisible();
  await expect
    .poll(async () => (await pullCollection(client)).entries.filter((entry) => entry.wish))
    .toHaveLength(7);
});

test('the add sheet remembers the condition and a board created in it', async ({ openApp }) => {
  await ownThreeTreats();
  const page = await openApp({ as: client, path });
  await tapTab(page, 'Missing');
  await chooseFromPinMenu(page, getTile(page, 'Rainbow Pop'), 'Add to collection');
  await page.getByRole('radio', { name: 'Used' }).click();
  await tapButton(page, 'New board');
  await fillField(page, 'Board name', 'Sweets');
  await tapButton(page, 'Create board');
  await tapButton(page, 'Add 1 pin');

  await chooseFromPinMenu(page, getTile(page, 'Salted Pretzel'), 'Add to collection');
  await expect(page.getByRole('radio', { name: 'Used' })).toBeChecked();
  await tapButton(page, 'Add 1 pin');
  await tapTab(page, 'Boards');
  await expect(getButton(page, 'Sweets, Private · 2 pins')).toBeVisible();
});

test('a copy’s quantity, condition and note are edited, and typed text is not lost without a question', async ({
  openApp,
}) => {
  await ownThreeTreats();
  const page = await openApp({ as: client, path });
  await chooseFromPinMenu(page, getTile(page, 'Corner Dog'), 'Edit your copy');
  await tapButton(page, 'Increase quantity');
  await page.getByRole('radio', { name: 'Like new' }).click();
  await fillField(page, 'Note', 'From the churro cart');
  await dismissSheet(page);
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Save');
  await expect
    .poll(async () => (await pullCollection(client)).entries.flatMap((entry) => entry.rows))
    .toContainEqual(
      expect.objectContaining({ condition: 'like_new', quantity: 2, note: 'From the churro cart' }),
    );
});

test('selected pins are marked for trade, removed, and brought back with Undo', async ({ openApp }) => {
  await ownThreeTreats();
  const page = await openApp({ as: client, path });
  await tapButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^Corner Dog/ }).click();
  await page.getByRole('checkbox', { name: /^Berry Cupcake/ }).click();
  await tapButton(page, 'Mark for trade');
  await expect(getSegment(page, 'For trade', 2)).toBeVisible();

  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Remove');
  await expect(getSegment(page, 'Owned', 0)).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getSegment(page, 'Owned', 3)).toBeVisible();
  await expect(getSegment(page, 'For trade', 2)).toBeVisible();
});

test('a wish changes priority in place', async ({ openApp }) => {
  await ownThreeTreats();
  const page = await openApp({ as: client, path });
  await tapTab(page, 'Missing');
  await tapButton(page, 'Add missing to wishlist');
  await tapTab(page, 'Wishlist');
  await getButton(page, 'Normal').first().click();
  await page.getByRole('radio', { name: /^Grail/ }).click();
  await expect(getHeading(page, 'Grails')).toBeVisible();
});

test('a cold start with no server shows the collection, searches it and opens a missing pin', async ({
  openApp,
}) => {
  await ownThreeTreats();
  const page = await openApp({ as: client, path });
  await expect(getSegment(page, 'Missing', 7)).toBeVisible();
  await dropRequests(page, /./);
  await page.reload();
  await expect(getTile(page, 'Corner Dog')).toBeVisible();
  await expect(getVisibleText(page, 'Offline · showing your saved collection')).toBeVisible();

  await tapButton(page, 'Search your collection');
  await page.getByRole('searchbox').fill('pop');
  await tapButton(page, 'Rainbow Pop, Missing');
  await expect(getHeading(page, 'Rainbow Pop')).toBeVisible();
});

test('a connection that stalls behaves like offline, and the edit arrives afterwards', async ({
  openApp,
}) => {
  await ownThreeTreats();
  const page = await openApp({ as: client, path });
  await expect(getSegment(page, 'Owned', 3)).toBeVisible();
  await stallRequests(page, /^\/sync/);
  await chooseFromPinMenu(page, getTile(page, 'Corner Dog'), 'Remove from collection');
  await expect(getSegment(page, 'Owned', 2)).toBeVisible();
  await expect(getVisibleText(page, 'Syncing 1 change…')).toBeVisible();
  await expect(getVisibleText(page, 'Offline · 1 change waiting to sync')).toBeVisible();
  await restoreRequests(page);
  await expect(page.getByText(/waiting to sync/)).toHaveCount(0);
  expect((await pullCollection(client)).entries.filter((entry) => entry.rows[0]?.quantity)).toHaveLength(2);
});

test('an empty collection shows its value in the market’s currency', async ({ openApp }) => {
  const page = await openApp({ as: createUniqueHandle(), path: '/collection' });
  await expect(page.getByLabel('$0 est. value')).toBeVisible();
});
