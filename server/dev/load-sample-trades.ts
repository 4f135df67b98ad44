// Gives the sample collectors trades and ratings, through the server's own operations.
import { and, eq, lt } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS } from '../src/clock.ts';
import { getOnlyRow } from '../src/db/queries.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { pins } from '../src/modules/catalog/tables.ts';
import { adjustOwnedPin } from '../src/modules/collection/adjust-owned-pin.ts';
import { getConversation, markConversationRead } from '../src/modules/messages/conversations.ts';
import { notifications } from '../src/modules/notifications/tables.ts';
import { orders } from '../src/modules/orders/tables.ts';
import { ratePartner } from '../src/modules/ratings/rate-partner.ts';
import { createOffer } from '../src/modules/trades/create-offer.ts';
import type { OfferInput } from '../src/modules/trades/schemas.ts';
import { trades } from '../src/modules/trades/tables.ts';
import {
  applyTradeAction,
  confirmTradeReceipt,
  markTradeSent,
  setTradeAddress,
} from '../src/modules/trades/trade-actions.ts';
import { findOrCreateCollector } from './sample-collectors.ts';
import { SAMPLE_ADDRESSES } from './sample-market/sample-listings.ts';
import { shiftClock } from './shift-clock.ts';

interface SampleTrade {
  /** Each side's handle and the pin that it gives, the proposer first. */
  sides: [[string, string], [string, string]];
  method: OfferInput['method'];
  status: 'offered' | 'in_progress' | 'completed';
  ageDays: number;
}

const UNREAD_AGE_MS = 4.5 * DAY_MS;

/** Oldest first, and older than the sample conversations, which continue them. */
const SAMPLE_TRADES: SampleTrade[] = [
  {
    sides: [
      ['theo', 'Pride Crest'],
      ['kenji', 'Torii Gate'],
    ],
    method: 'in_person',
    status: 'completed',
    ageDays: 40,
  },
  {
    sides: [
      ['kenji', 'Cherry Blossom Walk'],
      ['ines', 'Swan Lake Glide'],
    ],
    method: 'in_person',
    status: 'completed',
    ageDays: 31,
  },
  {
    sides: [
      ['maya', 'Stardust'],
      ['theo', 'Midnight Castle 2027'],
    ],
    method: 'postal',
    status: 'completed',
    ageDays: 24,
  },
  {
    sides: [
      ['ines', 'Pineapple Float'],
      ['maya', 'Sky Wheel'],
    ],
    method: 'postal',
    status: 'in_progress',
    ageDays: 6,
  },
  {
    sides: [
      ['kenji', 'Shaved Ice'],
      ['maya', 'Corner Dog'],
    ],
    method: 'postal',
    status: 'offered',
    ageDays: 4.1,
  },
];

/** The giver gets one more unit, for trade, so the trade takes nothing from the sample collection. */
async function prepareSide(dependencies: Dependencies, [handle, pinName]: [string, string]) {
  const { database, clock } = dependencies;
  const userId = await findOrCreateCollector(dependencies, handle);
  const { pinId } = getOnlyRow(
    await database.select({ pinId: pins.id }).from(pins).where(eq(pins.name, pinName)),
  );
  const units = { pinId, condition: 'new' } as const;
  await database.transaction((transaction) =>
    adjustOwnedPin(transaction, { ...units, userId, quantityDelta: 1, tradeDelta: 1 }, clock.now()),
  );
  return { userId, address: SAMPLE_ADDRESSES[handle], items: [{ ...units, quantity: 1 }] };
}

async function loadTrade(
  dependencies: Dependencies,
  { sides, method, status, ageDays }: SampleTrade,
): Promise<void> {
  const onDay = (day: number) => shiftClock(dependencies, (ageDays - day) * DAY_MS - day * 47 * MINUTE_MS);
  const proposer = await prepareSide(onDay(0), sides[0]);
  const recipient = await prepareSide(onDay(0), sides[1]);
  const { id, conversationId } = await createOffer(onDay(0), proposer.userId, {
    recipientId: recipient.userId,
    method,
    givenItems: proposer.items,
    requestedItems: recipient.items,
  });
  const { lastMessage } = await getConversation(dependencies.database, recipient.userId, conversationId);
  await markConversationRead(dependencies, recipient.userId, conversationId, lastMessage?.sequence ?? 0);
  if (status === 'offered') return;

  await applyTradeAction(onDay(1), recipient.userId, id, 'accept');
  if (method === 'postal' && proposer.address && recipient.address) {
    await setTradeAddress(onDay(1), proposer.userId, id, proposer.address);
    await setTradeAddress(onDay(1), recipient.userId, id, recipient.address);
    await markTradeSent(onDay(2), proposer.userId, id, 'Tracked letter, LX 318 540');
    if (status === 'completed') await markTradeSent(onDay(3), recipient.userId, id, '');
  }
  if (status !== 'completed') return;
  for (const { userId } of [proposer, recipient]) await confirmTradeReceipt(onDay(6), userId, id);
  for (const { userId } of [proposer, recipient])
    await ratePartner(onDay(7), userId, { subjectType: 'trade', subjectId: id }, true);
}

/** Does nothing once there is a trade. */
export async function loadSampleTrades(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  if ((await database.$count(trades)) > 0) return;
  for (const sample of SAMPLE_TRADES) await loadTrade(dependencies, sample);
  const readAt = shiftClock(dependencies, UNREAD_AGE_MS).clock.now();
  await database
    .update(notifications)
    .set({ readAt })
    .where(and(eq(notifications.category, 'trade'), lt(notifications.createdAt, readAt)));
  // Only buyers have rated, which leaves each seller a rating to give.
  for (const { id, buyerId } of await database.select().from(orders).where(eq(orders.status, 'completed'))) {
    await ratePartner(dependencies, buyerId, { subjectType: 'order', subjectId: id }, true);
  }
}
