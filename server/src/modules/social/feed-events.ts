// Records what feeds show. A burst of additions, however large, is one event.
import { and, between, desc, eq, lt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.ts';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { LIMITS } from '../../limits.ts';
import { feedEvents } from './tables.ts';

const BURST_MS = 60 * MINUTE_MS;
const RETENTION_MS = 90 * DAY_MS;

export interface PinAddition {
  pinId: string;
  addedAt: Date;
}

const selectBurst = defineStatement(
  (executor, { actorId, from, to }: Placeholders<{ actorId: string; from: Date; to: Date }>) =>
    executor
      .select({ id: feedEvents.id, pinIds: feedEvents.pinIds })
      .from(feedEvents)
      .where(
        and(
          eq(feedEvents.actorId, actorId),
          eq(feedEvents.type, 'pin_added'),
          between(feedEvents.createdAt, from, to),
        ),
      )
      .orderBy(desc(feedEvents.createdAt))
      .limit(1),
);

const updateBurst = defineStatement(
  (executor, { id, pinIds }: Placeholders<{ id: string; pinIds: string[] }>) =>
    executor.update(feedEvents).set({ pinIds }).where(eq(feedEvents.id, id)),
);

const insertEvent = defineStatement((executor, event: Placeholders<typeof feedEvents.$inferInsert>) =>
  executor.insert(feedEvents).values(event),
);

/** `additions` are oldest first. The caller holds the lock of the collection. */
export async function recordPinAdditions(
  executor: Executor,
  actorId: string,
  additions: PinAddition[],
): Promise<void> {
  const addedAt = additions.at(-1)?.addedAt;
  if (!addedAt) return;
  const [burst] = await selectBurst(executor, {
    actorId,
    from: addMilliseconds(addedAt, -BURST_MS),
    to: addMilliseconds(addedAt, BURST_MS),
  });
  const addedIds = additions.map(({ pinId }) => pinId).reverse();
  const pinIds = [...new Set([...addedIds, ...(burst?.pinIds ?? [])])].slice(0, LIMITS.feedBurstPinCount);
  if (burst) await updateBurst(executor, { id: burst.id, pinIds });
  else await insertEvent(executor, { actorId, type: 'pin_added', pinIds, createdAt: addedAt });
}

export async function recordListing(
  executor: Executor,
  actorId: string,
  listingId: string,
  now: Date,
): Promise<void> {
  await insertEvent(executor, { actorId, type: 'listing_created', listingId, createdAt: now });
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
