// Arranges traders and trades through the API, and drives the offer composer.
import type { Page } from '@playwright/test';
import type { CollectionEdit, CurrentUser, Pin, Trade, TradeAction, TradeMethod } from '../../api/generated';
import { tapButton } from './actions';
import { createUniqueHandle, type ApiClient } from './apiClient';
import { ownPins, pushEdits } from './collection';

interface TraderOptions {
  /** One unit of each is owned and for trade. */
  forTrade: string[];
  /** The first is a grail. */
  wishes?: string[];
  isWishlistShared?: boolean;
}

export async function createTrader(
  api: ApiClient,
  displayName: string,
  { forTrade, wishes = [], isWishlistShared = false }: TraderOptions,
) {
  const handle = createUniqueHandle(displayName.toLowerCase());
  const client = await api.signIn(handle);
  const findPins = (names: string[]) => Promise.all(names.map((name) => api.findPin(name)));
  const pins = await findPins(forTrade);
  await client.send('PUT', '/me/profile', { handle, displayName, bio: '', country: 'US', avatarUrl: null });
  await client.send('PATCH', '/me/sharing', { isWishlistShared });
  await ownPins(client, pins);
  await pushEdits(client, [
    ...pins.map(({ id }): CollectionEdit => ({
      type: 'setTradeQuantity',
      pinId: id,
      condition: 'new',
      tradeQuantity: 1,
    })),
    ...(await findPins(wishes)).map(({ id }, index): CollectionEdit => ({
      type: 'setWish',
      pinId: id,
      priority: index === 0 ? 'grail' : 'normal',
    })),
  ]);
  return { client, pins, id: (await client.get<CurrentUser>('/me')).id };
}

export type Trader = Awaited<ReturnType<typeof createTrader>>;

/** Offers all of the proposer's pins for all of the recipient's. */
export function sendOffer(proposer: Trader, recipient: Trader, method: TradeMethod): Promise<Trade> {
  const toItems = (pins: Pin[]) => pins.map(({ id }) => ({ pinId: id, condition: 'new', quantity: 1 }));
  return proposer.client.post('/trades', {
    recipientId: recipient.id,
    method,
    givenItems: toItems(proposer.pins),
    requestedItems: toItems(recipient.pins),
  });
}

export function applyTradeAction({ client }: Trader, trade: Trade, action: TradeAction): Promise<void> {
  return client.post(`/trades/${trade.id}/actions`, { action });
}

export function getPinCheckbox(page: Page, pinName: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${pinName},`) });
}

export async function confirmReceipt(page: Page, buttonName = 'Their pins arrived'): Promise<void> {
  await tapButton(page, buttonName);
  await tapButton(page, 'Yes, I have the pins');
}

export async function sendPositiveRating(page: Page): Promise<void> {
  await tapButton(page, 'Positive');
  await tapButton(page, 'Send rating');
}
