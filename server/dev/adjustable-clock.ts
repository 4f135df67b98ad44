// The system time plus an offset that POST /dev/clock raises.
import type { Clock } from '../src/clock.ts';

export interface AdjustableClock extends Clock {
  advance(milliseconds: number): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
  };
}
