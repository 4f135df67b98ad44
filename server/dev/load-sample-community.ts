// Gives the sample collectors follows, recent additions and conversations, dated relative to the clock.
import { and, desc, eq } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS } from '../src/clock.ts';
import { getOnlyRow } from '../src/db/queries.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { pins } from '../src/modules/catalog/tables.ts';
import { ownedPins } from '../src/modules/collection/tables.ts';
import { listings } from '../src/modules/listings/tables.ts';
import { markConversationRead } from '../src/modules/messages/conversations.ts';
import { startConversation } from '../src/modules/messages/start-conversation.ts';
import type { MessageInput } from '../src/modules/messages/schemas.ts';
import { sendMessage } from '../src/modules/messages/send-message.ts';
import { recordPinAdditions } from '../src/modules/social/feed-events.ts';
import { followCollector } from '../src/modules/social/follows.ts';
import { updateSharingSettings } from '../src/modules/social/sharing-settings.ts';
import { feedEvents, follows } from '../src/modules/social/tables.ts';
import { findOrCreateCollector } from './sample-collectors.ts';
import { shiftClock } from './shift-clock.ts';

const HOUR_MS = 60 * MINUTE_MS;

interface SampleMember {
  following: string[];
  /** The size and age of each burst, which together take the collector's newest pins. */
  bursts: [pinCount: number, ageMs: number][];
}

const MEMBERS: Record<string, SampleMember> = {
  maya: {
    following: ['theo', 'ines'],
    bursts: [
      [2, 5 * HOUR_MS],
      [6, 3 * DAY_MS],
    ],
  },
  theo: {
    following: ['maya', 'kenji'],
    bursts: [
      [3, 12 * MINUTE_MS],
      [9, 4 * DAY_MS],
    ],
  },
  ines: {
    following: ['maya', 'theo', 'kenji'],
    bursts: [
      [1, 3 * HOUR_MS],
      [5, 2 * DAY_MS],
    ],
  },
  kenji: {
    following: ['theo', 'maya'],
    bursts: [
      [1, DAY_MS],
      [4, 5 * DAY_MS],
    ],
  },
};

/** A pin's name becomes the other collector's listing where there is one, and otherwise a pin card. */
type SampleMessage = [sender: string, ageMs: number, body: string, pinName?: string];

/** Maya's conversations, by the other collector's handle. */
const CONVERSATIONS: Record<string, SampleMessage[]> = {
  kenji: [
    ['kenji', 4 * DAY_MS, 'Your Castles board is beautiful. How long did it take?'],
    ['maya', 4 * DAY_MS - 20 * MINUTE_MS, 'Thank you! About three years of weekends.'],
  ],
  ines: [
    ['maya', DAY_MS + HOUR_MS, 'Would you ever part with this one?', 'Moon Jelly'],
    ['ines', 2 * HOUR_MS, 'For Sleepy Moon, gladly. I can post it on Monday.'],
  ],
  theo: [
    ['maya', DAY_MS, 'Hi! Is the owl still up for trade?', 'Night Watch Owl'],
    ['theo', DAY_MS - 9 * MINUTE_MS, 'It is! I saw you have a spare Boo Crew.'],
    ['maya', 50 * MINUTE_MS, 'I do, still on its card.'],
    ['theo', 26 * MINUTE_MS, 'Perfect.'],
    ['theo', 25 * MINUTE_MS, 'I’m at the trading boards on Saturday if you want to swap in person.'],
  ],
};

async function loadMember(dependencies: Dependencies, handle: string, { following, bursts }: SampleMember) {
  const { database } = dependencies;
  const userId = await findOrCreateCollector(dependencies, handle);
  if (handle !== 'maya')
    await updateSharingSettings(database, userId, { isCollectionShared: true, isWishlistShared: true });
  for (const [index, followee] of following.entries()) {
    const followeeId = await findOrCreateCollector(dependencies, followee);
    await followCollector(shiftClock(dependencies, (6 + index) * DAY_MS), userId, followeeId);
  }

  // Loading the collection recorded all of it as one burst.
  await database
    .delete(feedEvents)
    .where(and(eq(feedEvents.actorId, userId), eq(feedEvents.type, 'pin_added')));
  const rows = await database
    .select()
    .from(ownedPins)
    .where(eq(ownedPins.userId, userId))
    .orderBy(desc(ownedPins.addedAt));
  for (const [pinCount, ageMs] of bursts) {
    const addedAt = shiftClock(dependencies, ageMs).clock.now();
    const additions = rows.splice(0, pinCount).map(({ pinId }) => ({ pinId, addedAt }));
    await recordPinAdditions(database, userId, additions);
  }
}

/** The sample listings predate the sample orders, which would leave all of them far down the feed. */
async function redateListingEvent(dependencies: Dependencies, handle: string, ageMs: number) {
  const { database } = dependencies;
  const sellerId = await findOrCreateCollector(dependencies, handle);
  const newestListingId = database
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.sellerId, sellerId), eq(listings.status, 'active')))
    .orderBy(desc(listings.createdAt))
    .limit(1);
  await database
    .update(feedEvents)
    .set({ createdAt: shiftClock(dependencies, ageMs).clock.now() })
    .where(eq(feedEvents.listingId, newestListingId));
}

async function findCard(
  { database }: Dependencies,
  sellerId: string,
  pinName: string,
): Promise<MessageInput['card']> {
  const { pinId, listingId } = getOnlyRow(
    await database
      .select({ pinId: pins.id, listingId: listings.id })
      .from(pins)
      .leftJoin(listings, and(eq(listings.pinId, pins.id), eq(listings.sellerId, sellerId)))
      .where(eq(pins.name, pinName)),
  );
  return listingId ? { type: 'listing', listingId } : { type: 'pin', pinId };
}

async function loadConversation(
  dependencies: Dependencies,
  userId: string,
  handle: string,
  samples: SampleMessage[],
) {
  const peerId = await findOrCreateCollector(dependencies, handle);
  const { id } = await startConversation(dependencies, userId, peerId);
  for (const [sender, ageMs, body, pinName] of samples) {
    const senderId = sender === handle ? peerId : userId;
    const card = pinName ? await findCard(dependencies, peerId, pinName) : undefined;
    const { sequence } = await sendMessage(shiftClock(dependencies, ageMs), senderId, id, { body, card });
    await markConversationRead(dependencies, senderId, id, sequence);
  }
}

/** Does nothing once anyone follows anyone. */
export async function loadSampleCommunity(dependencies: Dependencies): Promise<void> {
  if ((await dependencies.database.$count(follows)) > 0) return;
  for (const [handle, member] of Object.entries(MEMBERS)) await loadMember(dependencies, handle, member);
  await redateListingEvent(dependencies, 'ines', 2 * HOUR_MS);
  const userId = await findOrCreateCollector(dependencies, 'maya');
  for (const [handle, samples] of Object.entries(CONVERSATIONS))
    await loadConversation(dependencies, userId, handle, samples);
}
