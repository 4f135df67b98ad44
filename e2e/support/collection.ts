// Arranges collections through the sync routes, and drags pins with a finger.
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { CollectionEdit, Pin, PinPage, PullResult } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { getButton, getSheet } from './actions';
import type { ApiClient } from './apiClient';

/** Longer than the app's long press. */
const HOLD_MS = 700;
const DRAG_STEP_COUNT = 12;
const DRAG_STEP_MS = 30;

export async function pushEdits(client: ApiClient, edits: CollectionEdit[]): Promise<void> {
  const mutations = edits.map((edit) => ({ id: randomUUID(), editedAt: Date.now(), edit }));
  for (let start = 0; start < mutations.length; start += LIMITS.pushMutationCount) {
    await client.post('/sync/push', { mutations: mutations.slice(start, start + LIMITS.pushMutationCount) });
  }
}

export async function pullCollection(client: ApiClient): Promise<PullResult['changes']> {
  return (await client.post<PullResult>('/sync/pull', { cursor: null })).changes;
}

export function ownPins(client: ApiClient, pins: Pin[], quantity = 1): Promise<void> {
  return pushEdits(
    client,
    pins.map((pin) => ({ type: 'changeQuantity', pinId: pin.id, condition: 'new', delta: quantity })),
  );
}

/** Owns `pins` and puts them on a new private board. Returns the board's id. */
export async function createBoardWith(client: ApiClient, name: string, pins: Pin[]): Promise<string> {
  const boardId = randomUUID();
  await ownPins(client, pins);
  await pushEdits(client, [
    { type: 'createBoard', boardId, fields: { name, isPublic: false, background: 'cork' } },
    { type: 'addBoardPins', boardId, pinIds: pins.map((pin) => pin.id) },
  ]);
  return boardId;
}

/** The ten pins of the sample set Park Treats, by name. */
export async function listParkTreats(client: ApiClient): Promise<Pin[]> {
  const { set } = await client.findPin('Sprinkle Donut');
  return (await client.get<PinPage>(`/pins?setId=${set?.id}&sort=name`)).items;
}

export async function getCenter(target: Locator): Promise<{ x: number; y: number }> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target.toString()} is not visible.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses `source` long and moves the finger to `destination`. The returned function lifts the finger. */
export async function holdAndMove(
  page: Page,
  source: Locator,
  destination: { x: number; y: number },
): Promise<() => Promise<unknown>> {
  await source.hover();
  const start = await getCenter(source);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(HOLD_MS);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = {
      x: start.x + (destination.x - start.x) * fraction,
      y: start.y + (destination.y - start.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(DRAG_STEP_MS);
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Uses the mouse: Chromium follows an emulated long touch with a click, which would close the menu again. */
export function openPinMenu(tile: Locator): Promise<void> {
  return tile.click({ delay: HOLD_MS });
}

export async function chooseFromPinMenu(page: Page, tile: Locator, action: string): Promise<void> {
  await openPinMenu(tile);
  await page.getByRole('button', { name: action }).click();
}

/** Taps the scrim above the topmost sheet. */
export function dismissSheet(page: Page): Promise<void> {
  return getButton(getSheet(page), 'Close').click({ position: { x: 20, y: 20 } });
}

export function getSegment(page: Page, name: string, count: number): Locator {
  return page.getByRole('tab', { name: `${name} · ${count}`, exact: true });
}
