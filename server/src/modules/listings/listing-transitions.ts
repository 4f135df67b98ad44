// The listing state machine.
import type { TransitionTable } from '../../state-machine.ts';
import type { ListingRow } from './tables.ts';

export type ListingEvent = 'pause' | 'resume' | 'sellOut' | 'remove';

export const LISTING_TRANSITIONS: TransitionTable<ListingRow['status'], ListingEvent> = {
  pause: { from: ['active'], to: 'paused' },
  resume: { from: ['paused'], to: 'active' },
  // A buyer who was already paying can still buy the last unit of a paused listing.
  sellOut: { from: ['active', 'paused'], to: 'sold' },
  remove: { from: ['active', 'paused', 'sold'], to: 'removed' },
};

/** An owned row has at most one listing with one of these statuses. */
export const OPEN_STATUSES: ListingRow['status'][] = ['active', 'paused'];
