// Tells the collectors who wish for a pin that it has been listed.
import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { defineQueuedJob } from '../../jobs/define-job.ts';
import { wishItems } from '../collection/tables.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { loadListings } from './load-listings.ts';

export const notifyIsoMatchesJob = defineQueuedJob({
  name: 'notify_iso_matches',
  payload: z.object({ listingId: z.string() }),
  async run({ database, clock }, { listingId }) {
    const [listing] = await loadListings(database, [listingId]);
    if (listing?.status !== 'active') return;
    const wishes = await database
      .select({ userId: wishItems.userId })
      .from(wishItems)
      .where(and(eq(wishItems.pinId, listing.pin.id), isNotNull(wishItems.priority)));
    const event = {
      recipientIds: wishes.map(({ userId }) => userId),
      category: 'iso_match',
      actorId: listing.seller.id,
      summary: `listed ${listing.pin.name}, which is on your wishlist`,
      path: `/listings/${listingId}`,
      imageUrl: listing.pin.thumbnailUrl,
      groupKey: `listing:${listingId}`,
    } as const;
    await database.transaction((transaction) => sendNotification(transaction, event, clock.now()));
  },
});
