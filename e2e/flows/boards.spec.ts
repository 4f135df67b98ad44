import type { Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import type { Pin, PinPage } from '../../api/generated';
import { fillField, getButton, getHeading, getVisibleText, tapButton, tapTab } from '../support/actions';
import { createUniqueHandle, type ApiClient } from '../support/apiClient';
import {
  createBoardWith,
  getCenter,
  getSegment,
  holdAndMove,
  listParkTreats,
  ownPins,
  pullCollection,
} from '../support/collection';
import { expect, test } from '../support/fixtures';

const SLOW_RESPONSE_MS = 2_000;
let handle: string;
let client: ApiClient;
let pins: Pin[];

test.beforeEach(async ({ api }) => {
  handle = createUniqueHandle();
  client = await api.signIn(handle);
  pins = (await listParkTreats(client)).slice(0, 5);
});

async function createBoardPath(boardPins = pins): Promise<string> {
  return `/collection/boards/${await createBoardWith(client, 'Treats', boardPins)}`;
}

/** The indexes in `pins` of the board's pins, in the order in which they are drawn. */
async function readOrder(page: Page): Promise<number[]> {
  const centers = await Promise.all(pins.map((pin) => getCenter(getButton(page, pin.name))));
  return centers
    .map((center, index) => ({ ...center, index }))
    .sort((first, second) => (Math.abs(first.y - second.y) > 40 ? first.y - second.y : first.x - second.x))
    .map(({ index }) => index);
}

const getPinButton = (page: Page, index: number) => getButton(page, pins[index]?.name ?? '');

test('acceptance 12: a board renamed offline has its new name on a second device after reconnecting', async ({
  openApp,
}) => {
  const path = await createBoardPath();
  const page = await openApp({ as: client, path });
  await expect(getHeading(page, 'Treats')).toBeVisible();

  await page.context().setOffline(true);
  await tapButton(page, 'Board options');
  await tapButton(page, /^Edit board/);
  await fillField(page, 'Board name', 'Snack run');
  await tapButton(page, 'Save');
  await expect(getHeading(page, 'Snack run')).toBeVisible();
  await expect(getVisibleText(page, '1 change waiting to sync')).toBeVisible();
  const secondPage = await openApp({ as: handle, path });
  await expect(getHeading(secondPage, 'Treats')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await pullCollection(client)).boards).toMatchObject([{ name: 'Snack run' }]);
  await secondPage.reload();
  await expect(getHeading(secondPage, 'Snack run')).toBeVisible();
});

test('a pin dragged from index 0 to 3 on a slow connection never snaps back, and survives a restart', async ({
  openApp,
}) => {
  const page = await openApp({ as: client, path: await createBoardPath() });
  await expect(getPinButton(page, 4)).toBeVisible();
  await page.route('**/sync/*', async (route) => {
    await setTimeout(SLOW_RESPONSE_MS);
    await route.fallback();
  });
  const pullResponse = page.waitForResponse('**/sync/pull');

  const release = await holdAndMove(page, getPinButton(page, 0), await getCenter(getPinButton(page, 3)));
  await release();
  const expectedOrder = [1, 2, 3, 0, 4];
  await expect.poll(() => readOrder(page)).toEqual(expectedOrder);
  let isSynced = false;
  void pullResponse.then(() => (isSynced = true));
  while (!isSynced) expect(await readOrder(page)).toEqual(expectedOrder);

  await page.reload();
  await expect(getPinButton(page, 4)).toBeVisible();
  await expect.poll(() => readOrder(page)).toEqual(expectedOrder);
  expect((await pullCollection(client)).boards[0]?.pinIds).toEqual(
    expectedOrder.map((index) => pins[index]?.id),
  );
});

test('a long board scrolls while a pin is held at its edge', async ({ openApp }) => {
  pins = (await client.get<PinPage>('/pins?limit=100')).items;
  const page = await openApp({ as: client, path: await createBoardPath() });
  const footer = await getCenter(getButton(page, 'Add pins'));
  const release = await holdAndMove(page, getPinButton(page, 1), { x: footer.x, y: footer.y - 60 });
  await expect(getPinButton(page, 30)).toBeInViewport();
  await release();
  await expect
    .poll(async () => (await pullCollection(client)).boards[0]?.pinIds.indexOf(pins[1]?.id ?? ''))
    .toBeGreaterThan(20);
});

test('a long board scrolls to its last pin', async ({ openApp }) => {
  pins = (await client.get<PinPage>('/pins?limit=100')).items;
  const page = await openApp({ as: client, path: await createBoardPath() });
  await getPinButton(page, 4).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(getPinButton(page, 99)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a tap on a board’s pin opens its detail', async ({ openApp }) => {
  const page = await openApp({ as: client, path: await createBoardPath() });
  await getPinButton(page, 1).tap();
  await expect(getHeading(page, 'Corner Dog')).toBeVisible();
});

test('a board is created, filled, trimmed, made public and deleted', async ({ openApp }) => {
  await ownPins(client, pins);
  const page = await openApp({ as: client, path: '/collection' });
  await tapTab(page, 'Boards');
  await tapButton(page, 'New board');
  await fillField(page, 'Board name', 'Sweets');
  await tapButton(page, 'Create board');
  await tapButton(page, 'Add pins');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Add 5 pins');
  await expect(getVisibleText(page, 'Private · 5 pins')).toBeVisible();

  await tapButton(page, 'Board options');
  await tapButton(page, 'Remove pins');
  await page.getByRole('checkbox', { name: /^Corner Dog/ }).click();
  await tapButton(page, 'Remove 1 pin');
  await tapButton(page, 'Board options');
  await tapButton(page, 'Make public');
  await expect(getVisibleText(page, 'Public · 4 pins')).toBeVisible();

  await tapButton(page, 'Board options');
  await tapButton(page, 'Delete board');
  await expect(getHeading(page, 'Delete Sweets?')).toBeVisible();
  await tapButton(page, 'Delete board');
  await expect(getSegment(page, 'Boards', 0)).toBeVisible();
  await expect(getSegment(page, 'Owned', 5)).toBeVisible();
});

test('a board is shared as a picture', async ({ openApp }) => {
  const page = await openApp({ as: client, path: await createBoardPath() });
  await tapButton(page, 'Share board');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share picture')]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'png' });
});
