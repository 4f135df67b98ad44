// Records what feeds show. A burst of additions, however large, is one event.
import { and, between, desc, eq, lt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.ts';
import type { Executor } from '../../db/database.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { LIMITS } from '../../limits.ts';
import { feedEvents } from './tables.ts';

const BURST_MS = 60 * MINUTE_MS;
const RETENTION_MS = 90 * DAY_MS;

export interface PinAddition {
  pinId: string;
  addedAt: Date;
}

/** `additions` are oldest first. The caller holds the lock of the collection. */
export async function recordPinAdditions(
  executor: Executor,
  actorId: string,
  additions: PinAddition[],
): Promise<void> {
  const addedAt = additions.at(-1)?.addedAt;
  if (!addedAt) return;
  const [burst] = await executor
    .select()
    .from(feedEvents)
    .where(
      and(
        eq(feedEvents.actorId, actorId),
        eq(feedEvents.type, 'pin_added'),
        between(
          feedEvents.createdAt,
          addMilliseconds(addedAt, -BURST_MS),
          addMilliseconds(addedAt, BURST_MS),
        ),
      ),
    )
    .orderBy(desc(feedEvents.createdAt))
    .limit(1);
  const addedIds = additions.map(({ pinId }) => pinId).reverse();
  const pinIds = [...new Set([...addedIds, ...(burst?.pinIds ?? [])])].slice(0, LIMITS.feedBurstPinCount);
  if (burst) await executor.update(feedEvents).set({ pinIds }).where(eq(feedEvents.id, burst.id));
  else await executor.insert(feedEvents).values({ actorId, type: 'pin_added', pinIds, createdAt: addedAt });
}

export async function recordListing(
  executor: Executor,
  actorId: string,
  listingId: string,
  now: Date,
): Promise<void> {
  await executor.insert(feedEvents).values({ actorId, type: 'listing_created', listingId, createdAt: now });
}

export const deleteOldFeedEventsJob = defineCronJob({
  name: 'delete_old_feed_events',
  cron: '47 3 * * *',
  async run({ database, clock }) {
    await database
      .delete(feedEvents)
      .where(lt(feedEvents.createdAt, addMilliseconds(clock.now(), -RETENTION_MS)));
  },
});
