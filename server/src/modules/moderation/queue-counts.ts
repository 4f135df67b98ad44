// How much is waiting in each of the moderators' queues.
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { tradingLocations } from '../locations/tables.ts';
import { pinSuggestions } from '../pin-suggestions/tables.ts';
import { reports } from './tables.ts';

export async function countQueues(executor: Executor) {
  const [reportCount, pinCount, locationCount] = await Promise.all([
    executor.$count(reports, eq(reports.status, 'open')),
    executor.$count(pinSuggestions, eq(pinSuggestions.status, 'pending')),
    executor.$count(tradingLocations, eq(tradingLocations.status, 'pending')),
  ]);
  return { reportCount, pinCount, locationCount };
}
